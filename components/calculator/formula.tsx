import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useDraftEvaluation } from '@/hooks/use-calculator-draft';
import { useFormatter } from '@/hooks/use-formatter';
import { formatFormula } from '@/lib/formulas/formula-text';
import { SPACING } from '@/lib/theme/metrics';

export function Formula(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const evaluation = useDraftEvaluation();
  return (
    <View style={styles.formula}>
      {evaluation.status === 'valid' && (
        <Text variant="caption" color="textMuted" align="center">
          {formatFormula(evaluation.calculation, t, formatter)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ formula: { minHeight: 22, paddingTop: SPACING.xs } });
