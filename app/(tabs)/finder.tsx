import type { ReactElement } from 'react';

import { FinderScreen } from '@/components/finder/finder-screen';

export default function FinderRoute(): ReactElement {
  return <FinderScreen />;
}
