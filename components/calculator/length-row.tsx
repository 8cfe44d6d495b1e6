import type { ReactElement } from 'react';

import { ParameterRow } from './parameter-row';
import { PipeLengthButton } from './pipe-length-button';

export function LengthRow(): ReactElement {
  return <ParameterRow parameter="lengthMm" accessory={<PipeLengthButton />} />;
}
