import type { ReactElement } from 'react';

import { FormulasScreen } from '@/components/settings/formulas-screen';

export default function FormulasRoute(): ReactElement {
  return <FormulasScreen />;
}
