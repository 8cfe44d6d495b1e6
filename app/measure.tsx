import { Redirect, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { InstallGate, NoticeGate, PermissionGate } from '@/components/ar/gates';
import { MeasureScreen } from '@/components/ar/measure-screen';
import { useGoBack } from '@/hooks/use-go-back';
import { useServices } from '@/hooks/use-services';

export default function MeasureRoute(): ReactElement {
  const { requests } = useServices().arMeter;
  const navigation = useNavigation();
  const goBack = useGoBack();
  // A link can open this route, but then no field is waiting for the length.
  const [wasRequested] = useState(() => requests.isPending());

  useEffect(
    () => navigation.addListener('beforeRemove', () => requests.resolve({ status: 'cancelled' })),
    [navigation, requests],
  );

  function submitLength(lengthMm: number): void {
    // A second tap on "Use" must not also close the screen below.
    if (!requests.isPending()) return;
    requests.resolve({ status: 'measured', lengthMm });
    goBack();
  }

  if (!wasRequested) return <Redirect href="/" />;
  return (
    <NoticeGate>
      <InstallGate>
        <PermissionGate>
          <MeasureScreen onSubmit={submitLength} />
        </PermissionGate>
      </InstallGate>
    </NoticeGate>
  );
}
