import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldPair } from '@/components/ui/field-frame';
import { InlineMessage } from '@/components/ui/inline-message';
import { NumberField } from '@/components/ui/number-field';
import { useFormatter } from '@/hooks/use-formatter';
import { getValidValue, type NumberEntry } from '@/lib/units/number-entry';
import { INPUT_RANGES } from '@/lib/welding/parameters';
import { PLAUSIBLE_LIMIT_MAX_KJ_MM } from '@/lib/welding/target';
import { evaluateTargetEntries, type TargetEntries } from '@/lib/welding/target-entry';

interface TargetFieldsProps {
  entries: TargetEntries;
  onChange(entries: TargetEntries): void;
  onBlur?(): void;
}

/** Warns if one of `entries` is more likely a value in another unit. */
export function LimitUnitWarning({ entries }: { entries: NumberEntry[] }): ReactElement {
  const { t } = useTranslation();
  const unit = useFormatter().getUnitLabel('heatInput');
  const isImplausible = entries.some(
    (entry) => (getValidValue(entry, INPUT_RANGES.heatInput) ?? 0) > PLAUSIBLE_LIMIT_MAX_KJ_MM,
  );
  return (
    <InlineMessage
      tone="warning"
      message={isImplausible ? t('target.checkUnit', { unit }) : undefined}
    />
  );
}

/** The Min and Max fields with their messages; the content of a `Card`. */
export function TargetFields({ entries, onChange, onBlur }: TargetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isMinAboveMax = evaluateTargetEntries(entries).status === 'minAboveMax';
  return (
    <>
      <FieldPair>
        <NumberField
          label={t('target.min')}
          quantity="heatInput"
          entry={entries.min}
          onChange={(min) => onChange({ ...entries, min })}
          onBlur={onBlur}
        />
        <NumberField
          label={t('target.max')}
          quantity="heatInput"
          entry={entries.max}
          onChange={(max) => onChange({ ...entries, max })}
          onBlur={onBlur}
        />
      </FieldPair>
      <InlineMessage tone="error" message={isMinAboveMax ? t('target.minAboveMax') : undefined} />
      <LimitUnitWarning entries={[entries.min, entries.max]} />
    </>
  );
}
