import type { ReactElement } from 'react';

import { ReportsScreen } from '@/components/reports/reports-screen';

export default function ReportsRoute(): ReactElement {
  return <ReportsScreen />;
}
