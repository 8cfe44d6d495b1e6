import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useCalculatorDraft, useDraftK } from '@/hooks/use-calculator-draft';
import { useFormatter } from '@/hooks/use-formatter';
import { getOnTargetSpan } from '@/lib/calculator/evaluate-draft';
import { formatDuration } from '@/lib/i18n/duration-text';
import { SPACING } from '@/lib/theme/metrics';
import { compareToRange, type Range } from '@/lib/units/range';
import { roundToDecimals } from '@/lib/units/rounding';

function getWindowKind({ min, max }: Partial<Range>): 'between' | 'from' | 'until' {
  if (min === undefined) return 'until';
  return max === undefined ? 'from' : 'between';
}

/** States the arc times that put the entered length on target, in the tone of `elapsedS`. */
export function TimeWindowChip({ elapsedS }: { elapsedS: number }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const draft = useCalculatorDraft((state) => state);
  const span = getOnTargetSpan({ ...draft, speedMode: 'lengthTime' }, useDraftK(), 'timeS');
  const { lengthMm } = draft.entries;
  if (!span || typeof lengthMm !== 'number') return null;

  // Rounded inward, so that stopping at a stated time is on target.
  const label = t(`timer.window.${getWindowKind(span)}`, {
    length: formatter.formatReadingWithUnit('length', lengthMm),
    start: formatDuration(roundToDecimals(span.min ?? 0, 1, 'ceil'), formatter.decimalSeparator),
    end: formatDuration(roundToDecimals(span.max ?? 0, 1, 'floor'), formatter.decimalSeparator),
  });
  return (
    <View style={styles.container}>
      <Chip tone={compareToRange(elapsedS, span)} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%', paddingBottom: SPACING.sm },
});
