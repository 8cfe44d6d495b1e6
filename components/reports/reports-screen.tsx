import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { useReportList } from '@/hooks/use-report-list';
import type { ReportEntry } from '@/lib/reports/report-entry';

import { DeleteReportDialog } from './delete-report-dialog';
import { EmptyReportsPicture } from './empty-reports-picture';
import { LoadFailure } from './load-failure';
import { ReportList } from './report-list';
import { StorageNotice } from './storage-notice';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { list, retry } = useReportList();
  const { openNewReport } = useOpenEditor();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [deletion, setDeletion] = useState<{ entry: ReportEntry; isOpen: boolean }>();
  const hasEntries = list.entries.length > 0;
  // The search field goes away with the last report, and its text must not hide the next one.
  if (!hasEntries && query !== '') setQuery('');

  const notice =
    list.unreadableCount > 0 ? (
      <StorageNotice message={t('reports.unreadableCount', { count: list.unreadableCount })} />
    ) : undefined;
  const newReportButton = (
    <Button
      label={t('reports.new')}
      icon="add"
      size={hasEntries ? 'pill' : 'regular'}
      onPress={openNewReport}
    />
  );

  function requestDeletion(entry: ReportEntry): void {
    setDeletion({ entry, isOpen: true });
  }

  function renderContent(): ReactElement {
    if (list.status === 'loading') return <LoadingState />;
    if (list.status === 'failed') {
      return <LoadFailure title={t('reports.loadFailed.title')} onRetry={retry} />;
    }
    if (hasEntries) {
      return (
        <ReportList
          entries={list.entries}
          query={deferredQuery}
          header={notice}
          onDelete={requestDeletion}
        />
      );
    }
    return (
      <>
        {notice}
        <EmptyState
          picture={<EmptyReportsPicture />}
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
        >
          {newReportButton}
        </EmptyState>
      </>
    );
  }

  return (
    <>
      <Screen
        kind="tab"
        title={t('tabs.reports')}
        headerAccessory={hasEntries && newReportButton}
        pinned={
          hasEntries && (
            <SearchField label={t('reports.search')} value={query} onChangeText={setQuery} />
          )
        }
        hasOwnScrolling={hasEntries}
      >
        {renderContent()}
      </Screen>
      {deletion && (
        <DeleteReportDialog
          report={deletion.entry}
          isOpen={deletion.isOpen}
          onClose={() => setDeletion({ ...deletion, isOpen: false })}
        />
      )}
    </>
  );
}
