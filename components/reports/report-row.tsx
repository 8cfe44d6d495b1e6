import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { joinFacts } from '@/lib/i18n/join-facts';
import type { ReportEntry } from '@/lib/reports/report-entry';
import { formatReportVerdict, formatWeldDate } from '@/lib/reports/report-text';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { RestoredCopyChip } from './restored-copy-chip';
import { SwipeToDelete } from './swipe-to-delete';
import { VerdictChip } from './verdict-chip';

interface ReportRowProps {
  entry: ReportEntry;
  onDelete(entry: ReportEntry): void;
}

export function ReportRow({ entry, onDelete }: ReportRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const router = useRouter();
  const requestDeletion = (): void => onDelete(entry);

  const details = joinFacts([
    formatWeldDate(entry.weldDate, 'dayMonth', t, formatter),
    t('reports.passCount', { count: entry.passCount }),
  ]);
  const status = joinFacts([
    formatReportVerdict(entry, t),
    entry.restoredFrom && t('reports.restoredCopy'),
  ]);

  return (
    <SwipeToDelete recyclingKey={entry.id} onDelete={requestDeletion}>
      {(isSwiped) => (
        <Touchable
          disabled={isSwiped}
          label={entry.title}
          aria-valuetext={joinFacts([details, status])}
          accessibilityActions={[{ name: 'delete', label: t('deleteReport.action') }]}
          onAccessibilityAction={requestDeletion}
          onPress={() => router.navigate(`/report/${entry.id}`)}
          onLongPress={requestDeletion}
          testID="report-row"
          style={styles.row}
        >
          <View style={[styles.thumbnail, { backgroundColor: colors.controlBackground }]}>
            {entry.firstPhotoId ? (
              <PhotoImage reportId={entry.id} photoId={entry.firstPhotoId} />
            ) : (
              <Icon name="document-text-outline" size={24} color="textMuted" />
            )}
          </View>
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {entry.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
            {status !== '' && (
              <View style={styles.chips}>
                <VerdictChip counts={entry} />
                {entry.restoredFrom && <RestoredCopyChip />}
              </View>
            )}
          </View>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Touchable>
      )}
    </SwipeToDelete>
  );
}

const THUMBNAIL_SIZE = 68;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 10 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  texts: { flex: 1, gap: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 2 },
});
