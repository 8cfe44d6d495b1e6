import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MAX_PASS_COUNT, MAX_REPORT_COUNT, type Report } from '@/lib/reports/schemas';

import { useAppStores } from './use-app-stores';
import { useShowToast } from './use-toast';

interface EditorOpeners {
  openNewReport(): void;
  editReport(report: Report): void;
  /** Opens the pass editor, which saves straight to `report` and then goes back. */
  addPass(report: Report): void;
}

/** At the report or pass limit, a function shows a message instead of opening the editor. */
export function useOpenEditor(): EditorOpeners {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useShowToast();
  const { reportRepository } = useAppStores();

  return {
    openNewReport() {
      if (reportRepository.getListState().entries.length < MAX_REPORT_COUNT) {
        router.navigate('/report/edit');
      } else {
        showToast({ tone: 'error', message: t('editor.reportLimit', { limit: MAX_REPORT_COUNT }) });
      }
    },
    editReport: (report) => router.navigate(`/report/edit?reportId=${report.id}`),
    addPass(report) {
      if (report.passes.length < MAX_PASS_COUNT) {
        router.navigate(`/report/pass?reportId=${report.id}`);
      } else {
        showToast({ tone: 'error', message: t('editor.passLimit', { limit: MAX_PASS_COUNT }) });
      }
    },
  };
}
