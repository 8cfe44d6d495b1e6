import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useReportExport } from '@/hooks/use-report-export';
import type { Report } from '@/lib/reports/schemas';

export function ExportButtons({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { job, startExport } = useReportExport(report);
  const percent = Math.round((job?.progress ?? 0) * 100);

  return (
    <ButtonRow>
      <Button
        label={t('exportReport.csv')}
        variant="secondary"
        icon="grid-outline"
        grow={1}
        isBusy={job?.format === 'csv'}
        isDisabled={job?.format === 'pdf' || report.passes.length === 0}
        onPress={() => startExport('csv')}
      />
      <Button
        label={t('exportReport.pdf')}
        value={percent > 0 ? t('exportReport.progress', { percent }) : undefined}
        icon="share-outline"
        grow={12}
        isBusy={job?.format === 'pdf'}
        isDisabled={job?.format === 'csv'}
        onPress={() => startExport('pdf')}
      />
    </ButtonRow>
  );
}
