import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { joinFacts } from '@/lib/i18n/join-facts';
import type { Report } from '@/lib/reports/schemas';
import { SPACING } from '@/lib/theme/metrics';

import { ReportDescription } from './report-description';
import { RestoredCopyChip } from './restored-copy-chip';

export function ReportHeading({ report }: { report: Report }): ReactElement {
  const formatter = useFormatter();
  const date = formatter.formatDate(report.weldDate, 'short');
  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading">
        {report.title}
      </Text>
      <Text variant="caption" color="textMuted">
        {joinFacts([date, report.reference, report.initials])}
      </Text>
      {report.restoredFrom && (
        <View style={styles.chips}>
          <RestoredCopyChip />
        </View>
      )}
      {report.description !== '' && <ReportDescription description={report.description} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  chips: { flexDirection: 'row' },
});
