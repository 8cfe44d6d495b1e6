import { useLocales } from 'expo-localization';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportReportCsv, exportReportPdf } from '@/lib/export/export-report';
import type { Report } from '@/lib/reports/schemas';
import { DiskFullError } from '@/lib/storage/disk-full-error';

import { useFormatter } from './use-formatter';
import { useServices } from './use-services';
import { useShowToast } from './use-toast';

type ExportFormat = 'pdf' | 'csv';

interface ReportExport {
  /** The running export. Its `progress` goes from 0 to 1. */
  job: { format: ExportFormat; progress: number } | undefined;
  /** Does nothing while another export runs. */
  start(format: ExportFormat): void;
}

export function useReportExport(report: Report): ReportExport {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const showToast = useShowToast();
  const [{ regionCode }] = useLocales();
  const [job, setJob] = useState<ReportExport['job']>();
  // A second tap can arrive before `job` has been rendered.
  const isLocked = useRef(false);

  // Another report's screen could start a second print job, and concurrent jobs never finish.
  usePreventRemove(job?.format === 'pdf' && job.progress < 1, () =>
    showToast({ tone: 'info', message: t('exportReport.inProgress') }),
  );

  async function exportReport(format: ExportFormat): Promise<void> {
    const request = { services, report, t, formatter };
    if (format === 'csv') return exportReportCsv(request);

    const { missingPhotoCount: count } = await exportReportPdf({
      ...request,
      regionCode,
      onProgress: (progress) => setJob({ format, progress }),
    });
    if (count > 0)
      showToast({ tone: 'error', message: t('exportReport.missingPhotos', { count }) });
  }

  function start(format: ExportFormat): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setJob({ format, progress: 0 });
    void exportReport(format)
      .catch((error: unknown) => {
        const cause = error instanceof DiskFullError ? 'diskFull' : 'failed';
        showToast({ tone: 'error', message: t(`exportReport.${cause}`) });
      })
      .finally(() => {
        isLocked.current = false;
        setJob(undefined);
      });
  }

  return { job, start };
}
