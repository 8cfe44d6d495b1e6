import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { SPACING } from '@/lib/theme/metrics';
import { isStandardK, PROCESS_DEFINITIONS, PROCESSES } from '@/lib/welding/processes';

const STANDARD_FACTORS = [
  ...new Set(PROCESSES.map((process) => PROCESS_DEFINITIONS[process].standardK)),
];

/** One row for each standard k, with the processes that use it. */
export function StandardFactors(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('formulas.standardFactors')}
      </Text>
      {STANDARD_FACTORS.map((k) => (
        <View key={k} accessible style={styles.row}>
          <Text variant="statistic" color="accentText">
            {formatter.formatReading('k', k)}
          </Text>
          <View style={styles.processes}>
            <Text variant="control">
              {PROCESSES.filter((process) => isStandardK(process, k))
                .map((process) => t(`processes.${process}.name`))
                .join(' · ')}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  processes: { flex: 1 },
});
