import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/inline-message';
import { NumberField } from '@/components/ui/number-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useEntryError } from '@/hooks/use-entry-error';
import { useFormatter } from '@/hooks/use-formatter';
import { getValidValue, type NumberEntry } from '@/lib/units/number-entry';
import { INPUT_RANGES } from '@/lib/welding/parameters';
import { calculatePipeLengthMm, PIPE_TURNS, type PipeTurn } from '@/lib/welding/pipe-length';

export function PipeLengthForm({ onSubmit }: { onSubmit(lengthMm: number): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [diameterEntry, setDiameterEntry] = useState<NumberEntry>(null);
  const [turn, setTurn] = useState<PipeTurn>('full');

  const diameterMm = getValidValue(diameterEntry, INPUT_RANGES.length);
  const lengthMm =
    diameterMm === undefined
      ? null
      : calculatePipeLengthMm(diameterMm, turn, formatter.units.length);
  const lengthError = useEntryError('length', lengthMm);
  const length =
    lengthMm === null ? undefined : formatter.formatReadingWithUnit('length', lengthMm);

  return (
    <>
      <Card>
        <NumberField
          label={t('pipe.diameter')}
          quantity="length"
          entry={diameterEntry}
          onChange={setDiameterEntry}
        />
        <InlineMessage tone="hint" message={t('pipe.hint')} />
        <SegmentedControl
          label={t('pipe.turns.label')}
          options={PIPE_TURNS.map((value) => ({ value, label: t(`pipe.turns.${value}`) }))}
          value={turn}
          onChange={setTurn}
        />
        <InlineMessage tone="error" message={lengthError} />
      </Card>
      <Button
        label={length ? t('pipe.useLength', { length }) : t('pipe.use')}
        icon="checkmark"
        isDisabled={lengthMm === null || lengthError !== undefined}
        onPress={() => lengthMm !== null && onSubmit(lengthMm)}
      />
    </>
  );
}
