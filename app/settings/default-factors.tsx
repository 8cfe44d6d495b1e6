import type { ReactElement } from 'react';

import { DefaultFactorsScreen } from '@/components/settings/default-factors-screen';

export default function DefaultFactorsRoute(): ReactElement {
  return <DefaultFactorsScreen />;
}
