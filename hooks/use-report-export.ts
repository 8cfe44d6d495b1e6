import { useLocales } from 'expo-localization';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportReportCsv, exportReportPdf } from '@/lib/export/export-report';
import type { Report } from '@/lib/reports/schemas';
import { DiskFullError } from '@/lib/storage/disk-full-error';

import { useAppStores } from './use-app-stores';
import { useFormatter } from './use-formatter';
import { useServices } from './use-services';
import { useShowToast } from './use-toast';

type ExportFormat = 'pdf' | 'csv';

interface ReportExport {
  /** The running export. Its `progress` goes from 0 to 1. */
  job: { format: ExportFormat; progress: number } | undefined;
  /** Does nothing while another export runs. */
  startExport(format: ExportFormat): void;
}

/** Leaving the screen cancels a PDF export. */
export function useReportExport(report: Report): ReportExport {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const { enqueuePrint } = useAppStores();
  const showToast = useShowToast();
  const [{ regionCode }] = useLocales();
  const [job, setJob] = useState<ReportExport['job']>();
  // Also the lock: a second tap can arrive before `job` has been rendered.
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportReport(format: ExportFormat, signal: AbortSignal): Promise<void> {
    const request = { services, report, t, formatter };
    if (format === 'csv') return exportReportCsv(request);

    const { missingPhotoCount: count } = await exportReportPdf({
      ...request,
      regionCode,
      enqueuePrint,
      signal,
      onProgress: (progress) => setJob({ format, progress }),
    });
    if (count > 0)
      showToast({ tone: 'error', message: t('exportReport.missingPhotos', { count }) });
  }

  function startExport(format: ExportFormat): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setJob({ format, progress: 0 });
    void exportReport(format, signal)
      .catch((error: unknown) => {
        if (signal.aborted) return;
        const cause = error instanceof DiskFullError ? 'diskFull' : 'failed';
        showToast({ tone: 'error', message: t(`exportReport.${cause}`) });
      })
      .finally(() => {
        controllerRef.current = undefined;
        setJob(undefined);
      });
  }

  return { job, startExport };
}
