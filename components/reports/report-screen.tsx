import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { TextButton } from '@/components/ui/text-button';
import { useGoBack } from '@/hooks/use-go-back';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { useReport } from '@/hooks/use-report';
import type { ReadResult } from '@/lib/reports/report-results';

import { DeleteReportDialog } from './delete-report-dialog';
import { ExportButtons } from './export-buttons';
import { LoadFailure } from './load-failure';
import { ReportContent } from './report-content';

type ValidResult = Extract<ReadResult, { status: 'valid' }>;

export function ReportScreen({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { editReport } = useOpenEditor();
  const { state: storedState, retry } = useReport(reportId);
  // A deleted report stays on the screen until the screen has been left.
  const [deletion, setDeletion] = useState<{ result: ValidResult; isOpen: boolean }>();
  const state = deletion?.result ?? storedState;

  function renderContent(): ReactElement {
    switch (state.status) {
      case 'loading':
        return <LoadingState />;
      case 'failed':
        return <LoadFailure title={t('reportView.unavailable')} onRetry={retry} />;
      case 'valid':
        return (
          <ReportContent
            report={state.report}
            isOlderRevision={state.isOlderRevision}
            onDelete={() => setDeletion({ result: state, isOpen: true })}
          />
        );
      default:
        return (
          <EmptyState
            picture={state.status === 'missing' ? 'document-outline' : 'warning-outline'}
            title={t('reportView.unavailable')}
            message={t(`readFailures.${state.status}`)}
          />
        );
    }
  }

  const report = state.status === 'valid' ? state.report : undefined;
  return (
    <>
      <Screen
        kind="stack"
        title={t('reportView.title')}
        headerAccessory={
          report && <TextButton label={t('common.edit')} onPress={() => editReport(report)} />
        }
        footer={report && <ExportButtons report={report} />}
        hasOwnScrolling={report !== undefined}
      >
        {renderContent()}
      </Screen>
      {deletion && (
        <DeleteReportDialog
          report={deletion.result.report}
          isOpen={deletion.isOpen}
          onClose={() => setDeletion({ ...deletion, isOpen: false })}
          onDeleted={goBack}
          onCancelled={() => setDeletion(undefined)}
        />
      )}
    </>
  );
}
