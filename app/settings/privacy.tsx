import type { ReactElement } from 'react';

import { PrivacyScreen } from '@/components/settings/privacy-screen';

export default function PrivacyRoute(): ReactElement {
  return <PrivacyScreen />;
}
