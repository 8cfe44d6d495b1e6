import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { InlineMessage } from '@/components/ui/inline-message';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatter } from '@/hooks/use-formatter';
import { joinFacts } from '@/lib/i18n/join-facts';
import { selectRecentEntries } from '@/lib/reports/recent-entries';
import type { ReportEntry } from '@/lib/reports/report-entry';
import { searchEntries } from '@/lib/reports/report-search';
import { formatWeldDate } from '@/lib/reports/report-text';
import { MAX_PASS_COUNT } from '@/lib/reports/schemas';
import { SPACING } from '@/lib/theme/metrics';

interface ReportPickerProps {
  entries: readonly ReportEntry[];
  onSelect(reportId: string): void;
}

const MAX_RECENT_COUNT = 4;
const MAX_MATCH_COUNT = 12;

function ReportOption({ entry, onPress }: { entry: ReportEntry; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isFull = entry.passCount >= MAX_PASS_COUNT;
  const details = joinFacts([
    formatWeldDate(entry.weldDate, 'short', t, formatter),
    entry.restoredFrom && t('reports.restoredCopy'),
    isFull ? t('savePass.full') : t('savePass.addsPass', { number: entry.passCount + 1 }),
  ]);

  return (
    <Touchable label={entry.title} aria-valuetext={details} onPress={onPress} style={styles.option}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {entry.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
      <Icon
        name={isFull ? 'ban' : 'add-circle'}
        size={28}
        color={isFull ? 'textMuted' : 'accentText'}
      />
    </Touchable>
  );
}

/** The last-used reports, with a search for the others. */
export function ReportPicker({ entries, onSelect }: ReportPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = searchEntries(entries, query);
  const options = selectRecentEntries(matches, query.trim() ? MAX_MATCH_COUNT : MAX_RECENT_COUNT);

  if (entries.length === 0)
    return <InlineMessage tone="hint" message={t('savePass.firstReport')} />;

  return (
    <View style={styles.picker}>
      {entries.length > MAX_RECENT_COUNT && (
        <SearchField label={t('reports.search')} value={query} onChangeText={setQuery} />
      )}
      {options.length === 0 ? (
        <InlineMessage tone="warning" message={t('reports.noMatch.title')} />
      ) : (
        <Card content="rows">
          {options.map((entry, index) => (
            <Fragment key={entry.id}>
              {index > 0 && <Divider />}
              <ReportOption entry={entry} onPress={() => onSelect(entry.id)} />
            </Fragment>
          ))}
        </Card>
      )}
      {options.length < matches.length && (
        <InlineMessage
          tone="hint"
          message={t('savePass.moreReports', { shown: options.length, total: matches.length })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 62,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: 1 },
});
