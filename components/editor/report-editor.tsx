import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { ReportSession } from '@/hooks/editor-sessions';
import { useAppStateListener } from '@/hooks/use-app-state-listener';
import { useAutosave } from '@/hooks/use-autosave';
import { usePhotoImport } from '@/hooks/use-photo-import';
import { useReportForm } from '@/hooks/use-report-form';

import { DeleteReportRow } from './delete-report-row';
import { LeaveGuard } from './leave-guard';
import { PassSection } from './pass-section';
import { PhotoSection } from './photo-section';
import { ReportFields } from './report-fields';

/** Each section subscribes to its own part of the draft, so typing renders no pass or photo. */
export function ReportEditor({ session }: { session: ReportSession }): ReactElement {
  const { t } = useTranslation();
  const { control, isSaving, submitReport } = useReportForm(session);
  const photoImport = usePhotoImport(session);
  const isNew = session.original.baseRevision === 0;
  useAutosave(session.store);
  useAppStateListener('background', session.store.persist);

  return (
    <>
      <Screen
        kind="stack"
        title={t(isNew ? 'reports.new' : 'editor.editTitle')}
        footer={
          <Button
            label={t('editor.save')}
            icon="checkmark"
            isDisabled={photoImport.isBusy}
            isBusy={isSaving}
            onPress={submitReport}
          />
        }
      >
        <ReportFields control={control} />
        <PassSection session={session} />
        <PhotoSection session={session} photoImport={photoImport} />
        {!isNew && <DeleteReportRow session={session} />}
      </Screen>
      <LeaveGuard session={session} isBusy={photoImport.isBusy} />
    </>
  );
}
