import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/card-segment';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { useFormatter } from '@/hooks/use-formatter';
import type { ReportEntry } from '@/lib/reports/report-entry';
import { groupByMonth, type ReportListRow } from '@/lib/reports/report-list';
import { searchEntries } from '@/lib/reports/report-search';
import { SPACING } from '@/lib/theme/metrics';

import { ReportRow } from './report-row';

interface ReportListProps {
  entries: readonly ReportEntry[];
  query: string;
  /** Scrolls with the rows, above them. */
  header: ReactElement | undefined;
  onDelete(entry: ReportEntry): void;
}

/** Anchoring the visible rows would leave a new report or a new match hidden above them. */
const SCROLL_ANCHORING = { disabled: true };

export function ReportList({ entries, query, header, onDelete }: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const listRef = useRef<FlashListRef<ReportListRow>>(null);
  const rows = groupByMonth(searchEntries(entries, query));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderRow({ item, index }: ListRenderItemInfo<ReportListRow>): ReactElement {
    if (item.type === 'month') {
      return (
        <View style={styles.month}>
          <Section title={formatter.formatDate(item.date, 'monthYear')} />
        </View>
      );
    }
    return (
      <CardSegment
        isFirst={rows[index - 1]?.type !== 'report'}
        isLast={rows[index + 1]?.type !== 'report'}
      >
        <ReportRow entry={item.entry} onDelete={onDelete} />
      </CardSegment>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          picture="search"
          title={t('reports.noMatch.title')}
          message={t('reports.noMatch.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  month: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
