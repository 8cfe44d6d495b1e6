import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportScreen } from '@/components/reports/report-screen';

export default function ReportRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportScreen key={id} reportId={id} />;
}
