import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { InlineMessage } from '@/components/ui/inline-message';
import { ResultPanel } from '@/components/ui/result-panel';
import { StatisticRow } from '@/components/ui/statistic';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { joinFacts } from '@/lib/i18n/join-facts';
import type { PassStatistics } from '@/lib/reports/pass-statistics';
import { formatResult } from '@/lib/reports/pass-text';
import type { Pass } from '@/lib/reports/schemas';
import { SPACING } from '@/lib/theme/metrics';

import { PassChart } from './pass-chart';
import { VerdictChip } from './verdict-chip';

interface ReportSummaryProps {
  passes: Pass[];
  statistics: PassStatistics;
}

export function ReportSummary({ passes, statistics }: ReportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { basis, minPass, maxPass, averageKjMm, sharedTarget, uncheckedCount } = statistics;
  const values = [
    { key: 'min', label: t('reportView.min'), text: formatResult(minPass, formatter) },
    {
      key: 'average',
      label: t('pdf.summary.average'),
      text: formatter.formatHeatInput(averageKjMm, sharedTarget),
    },
    { key: 'max', label: t('reportView.max'), text: formatResult(maxPass, formatter) },
  ];

  return (
    <ResultPanel>
      <View style={styles.header}>
        <Text variant="caption" color="textMuted">
          {joinFacts([
            basis === 'mixed' ? t('quantities.heatInput') : t(`calculator.resultLabel.${basis}`),
            formatter.getUnitLabel('heatInput'),
          ])}
        </Text>
        <View style={styles.chips}>
          <VerdictChip counts={{ ...statistics, passCount: passes.length }} />
          {uncheckedCount > 0 && (
            <Chip tone="neutral" label={t('reports.uncheckedCount', { count: uncheckedCount })} />
          )}
        </View>
      </View>
      <StatisticRow>
        {values.map(({ key, label, text }) => (
          <View key={key} accessible>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="input" testID={`${key}-heat-input`}>
              {text}
            </Text>
          </View>
        ))}
      </StatisticRow>
      {basis === 'mixed' && <InlineMessage tone="warning" message={t('reportView.mixedBases')} />}
      <PassChart passes={passes} />
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: 2,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.xs },
});
