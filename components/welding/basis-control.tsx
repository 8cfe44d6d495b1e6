import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/ui/inline-message';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { HEAT_INPUT_BASES, type HeatInputBasis } from '@/lib/welding/heat-input';

interface BasisControlProps {
  /** `undefined` until the user has chosen. */
  basis: HeatInputBasis | undefined;
  onChange(basis: HeatInputBasis): void;
}

/** The choice between the two bases with its explanation; the content of a `Card`. */
export function BasisControl({ basis, onChange }: BasisControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('basis.title')}
        options={HEAT_INPUT_BASES.map((value) => ({ value, label: t(`basis.${value}`) }))}
        value={basis}
        onChange={onChange}
      />
      <InlineMessage tone="hint" message={t('basis.hint')} />
    </>
  );
}
