import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useColors } from '@/hooks/use-colors';
import { MAX_CONTENT_WIDTH } from '@/lib/theme/metrics';

const TABS = [
  { routeName: 'index', key: 'calculator', icon: 'calculator' },
  { routeName: 'finder', key: 'finder', icon: 'options' },
  { routeName: 'reports', key: 'reports', icon: 'document-text' },
  { routeName: 'settings', key: 'settings', icon: 'settings' },
] as const;

// VoiceOver has no tab role; it announces a button inside a tab bar as a tab.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

function Tab({ tab: { routeName, key, icon }, isSelected, navigation }: TabProps): ReactElement {
  const { t } = useTranslation();
  const color = isSelected ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role={TAB_ROLE}
      label={t(`tabs.${key}`)}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(routeName)}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text variant="small" color={color} align="center">
        {t(`tabs.${key}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View accessibilityRole={BAR_ROLE} style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab
            key={tab.key}
            tab={tab}
            isSelected={tab.routeName === selectedRouteName}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 3 },
});
