import type { ReactElement } from 'react';

import { TransferScreen } from '@/components/settings/transfer-screen';
import { useRestore } from '@/hooks/use-restore';

export default function RestoreRoute(): ReactElement {
  const transfer = useRestore();
  return <TransferScreen kind="restore" transfer={transfer} />;
}
