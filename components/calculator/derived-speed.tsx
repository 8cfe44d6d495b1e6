import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/ui/inline-message';
import { Text } from '@/components/ui/text';
import { useCalculatorDraft } from '@/hooks/use-calculator-draft';
import { useFormatter } from '@/hooks/use-formatter';
import { getDerivedSpeedMmMin } from '@/lib/calculator/evaluate-draft';
import { formatLimits } from '@/lib/i18n/entry-error-text';
import { isWithinRange } from '@/lib/units/range';
import { INPUT_RANGES, isUnusualValue } from '@/lib/welding/parameters';

export function DerivedSpeed(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const speedMmMin = useCalculatorDraft(getDerivedSpeedMmMin);
  if (speedMmMin === undefined) return null;

  const speed = formatter.formatReadingWithUnit('speed', speedMmMin);
  return (
    <Text
      variant="caption"
      color={isWithinRange(speedMmMin, INPUT_RANGES.speed) ? 'textMuted' : 'errorText'}
      testID="derived-speed-value"
    >
      {t('calculator.derivedSpeed', { speed })}
    </Text>
  );
}

export function DerivedSpeedMessage(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const process = useCalculatorDraft((draft) => draft.process);
  const speedMmMin = useCalculatorDraft(getDerivedSpeedMmMin);
  if (speedMmMin === undefined) return null;

  if (!isWithinRange(speedMmMin, INPUT_RANGES.speed)) {
    const limits = formatLimits(INPUT_RANGES.speed, 'speed', formatter);
    return <InlineMessage tone="error" message={t('calculator.derivedSpeedOutOfRange', limits)} />;
  }
  if (!isUnusualValue(speedMmMin, 'speedMmMin', process)) return null;
  return (
    <InlineMessage
      tone="hint"
      message={t('calculator.unusualSpeed', { process: t(`processes.${process}.name`) })}
    />
  );
}
