import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CardSegment } from '@/components/ui/card-segment';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { calculatePassStatistics } from '@/lib/reports/pass-statistics';
import type { Report } from '@/lib/reports/schemas';
import { SPACING } from '@/lib/theme/metrics';

import { DeleteReportCard } from './delete-report-card';
import { PassRow } from './pass-row';
import { ReportHeading } from './report-heading';
import { ReportPhotos } from './report-photos';
import { ReportSummary } from './report-summary';
import { StorageNotice } from './storage-notice';

interface ReportContentProps {
  report: Report;
  isOlderRevision: boolean;
  onDelete(): void;
}

/** The scrolling part of the report view. Only the passes near the viewport are mounted. */
export function ReportContent({
  report,
  isOlderRevision,
  onDelete,
}: ReportContentProps): ReactElement {
  const { t } = useTranslation();
  const { addPass } = useOpenEditor();
  const { passes } = report;
  const statistics = calculatePassStatistics(passes);

  const header = (
    <View style={styles.header}>
      {isOlderRevision && <StorageNotice message={t('reportView.olderRevision')} />}
      <ReportHeading report={report} />
      {statistics && <ReportSummary passes={passes} statistics={statistics} />}
      {report.photos.length > 0 && <ReportPhotos report={report} />}
      <Section
        title={statistics ? t('reports.passCount', { count: passes.length }) : t('pdf.passes')}
        accessory={
          <TextButton
            label={t('reportView.addPass')}
            icon="add"
            variant="label"
            onPress={() => addPass(report)}
          />
        }
      />
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      <DeleteReportCard onPress={onDelete} />
    </View>
  );

  return (
    <FlashList
      data={passes}
      keyExtractor={(pass) => pass.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === passes.length - 1}>
          <PassRow pass={item} number={index + 1} isFactorShown={statistics?.basis === 'mixed'} />
        </CardSegment>
      )}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Card content="text">
          <Text color="textMuted">{t('pdf.noPasses')}</Text>
        </Card>
      }
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.sm },
  footer: { paddingTop: SPACING.lg },
});
