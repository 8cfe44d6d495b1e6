import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/shell/tab-bar';
import { useReopenEditor } from '@/hooks/use-reopen-editor';

export default function TabsLayout(): ReactElement {
  useReopenEditor();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
