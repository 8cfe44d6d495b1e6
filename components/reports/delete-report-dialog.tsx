import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useAppStores } from '@/hooks/use-app-stores';
import { useShowToast } from '@/hooks/use-toast';
import type { Report } from '@/lib/reports/schemas';

interface DeleteReportDialogProps {
  report: Pick<Report, 'id' | 'title'>;
  isOpen: boolean;
  onClose(): void;
  /** Called after the report was deleted and the dialog is gone, so it can navigate. */
  onDeleted?(): void;
  /** Called once the dialog is gone if the report was not deleted. */
  onCancelled?(): void;
}

/** Asks, deletes the stored report, and shows the outcome in a toast. */
export function DeleteReportDialog({
  report,
  isOpen,
  onClose,
  onDeleted,
  onCancelled,
}: DeleteReportDialogProps): ReactElement {
  const { t } = useTranslation();
  const { reportRepository } = useAppStores();
  const showToast = useShowToast();
  const [status, setStatus] = useState<'asking' | 'deleting' | 'deleted'>('asking');

  async function deleteReport(): Promise<void> {
    setStatus('deleting');
    try {
      await reportRepository.deleteReport(report.id);
      setStatus('deleted');
      showToast({ tone: 'success', message: t('deleteReport.done') });
    } catch {
      setStatus('asking');
      showToast({ tone: 'error', message: t('deleteReport.failed') });
    }
    onClose();
  }

  function closeUnlessDeleting(): void {
    if (status !== 'deleting') onClose();
  }

  return (
    <Dialog
      title={t('deleteReport.title', { title: report.title })}
      message={t('deleteReport.message')}
      isOpen={isOpen}
      onClose={closeUnlessDeleting}
      onDismissed={() => {
        if (status === 'deleted') onDeleted?.();
        else onCancelled?.();
        setStatus('asking');
      }}
    >
      <Button
        label={t('common.delete')}
        variant="danger"
        isBusy={status === 'deleting'}
        onPress={() => void deleteReport()}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={closeUnlessDeleting} />
    </Dialog>
  );
}
