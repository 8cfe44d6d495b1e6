import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultPanel } from '@/components/ui/result-panel';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { Expression, WorkedFormula } from '@/lib/formulas/worked-formulas';
import { SPACING } from '@/lib/theme/metrics';
import type { TextVariant } from '@/lib/theme/typography';

const EQUALS_SIGN = '=';

interface EquationLineProps {
  expression: Expression;
  variant: TextVariant;
}

function EquationLine({ expression, variant }: EquationLineProps): ReactElement {
  const colors = useColors();
  const { numerator, denominator, result } = expression;
  const quotient = denominator ? `(${numerator}) ÷ (${denominator})` : numerator;
  return (
    <View accessible role="img" aria-label={`${quotient} = ${result}`} style={styles.line}>
      <View style={styles.fraction}>
        <Text variant={variant} align="center">
          {numerator}
        </Text>
        {denominator && (
          <>
            <View style={[styles.fractionBar, { backgroundColor: colors.textMuted }]} />
            <Text variant={variant} align="center">
              {denominator}
            </Text>
          </>
        )}
      </View>
      <View style={styles.result}>
        <Text variant={variant}>{EQUALS_SIGN}</Text>
        <Text variant={variant} color="accentText">
          {result}
        </Text>
      </View>
    </View>
  );
}

/** A formula in words, above the same formula with numbers. */
export function Equation({ formula }: { formula: WorkedFormula }): ReactElement {
  const { t } = useTranslation();
  return (
    <ResultPanel>
      <EquationLine expression={formula.words} variant="control" />
      <Text variant="caption" color="textMuted">
        {t('formulas.example')}
      </Text>
      <EquationLine expression={formula.example} variant="statistic" />
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 6,
  },
  fraction: { flexShrink: 1, gap: SPACING.xs },
  fractionBar: { height: 1 },
  result: { flexDirection: 'row', flexShrink: 1, gap: SPACING.sm },
});
