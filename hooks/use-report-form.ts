import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/lib/haptics';
import type { DraftFields } from '@/lib/reports/editor-draft';
import { createReportFormSchema, getCaptionError } from '@/lib/reports/editor-validation';
import { createSaveError } from '@/lib/reports/save-failure';

import type { ReportSession } from './editor-sessions';
import { useAppStores } from './use-app-stores';
import { useShowSaveFailure } from './use-show-save-failure';
import { useShowToast } from './use-toast';

interface ReportForm {
  control: Control<DraftFields>;
  isSaving: boolean;
  /** Commits the draft and returns to the Reports list, or focuses the first invalid field. */
  submitReport(): void;
}

/** Copies every change of a field into the draft of `session`. */
export function useReportForm(session: ReportSession): ReportForm {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useShowToast();
  const showSaveFailure = useShowSaveFailure();
  const { reportRepository } = useAppStores();
  const [isSaving, setIsSaving] = useState(false);
  const { store } = session;
  const { control, handleSubmit, subscribe } = useForm<DraftFields>({
    defaultValues: store.getState().fields,
    resolver: zodResolver(createReportFormSchema(t)),
    mode: 'onChange',
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          store.update((draft) => ({ ...draft, fields: { ...draft.fields, ...values } })),
      }),
    [subscribe, store],
  );

  async function commitDraft(): Promise<void> {
    const captionError = getCaptionError(store.getState().photos, t);
    if (captionError) return showToast({ tone: 'error', message: captionError });

    setIsSaving(true);
    const result = await reportRepository.commitDraft(store.getState()).catch(createSaveError);
    if (result.status !== 'saved') {
      setIsSaving(false);
      return showSaveFailure(result);
    }
    session.close();
    playSuccessHaptic();
    showToast({ tone: 'success', message: t('editor.saved') });
    router.dismissTo('/reports');
  }

  return { control, isSaving, submitReport: () => void handleSubmit(commitDraft)() };
}
