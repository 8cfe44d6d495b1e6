import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { InlineMessage } from '@/components/ui/inline-message';
import { LoadingState } from '@/components/ui/loading-state';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useReportList } from '@/hooks/use-report-list';
import { useSavePass } from '@/hooks/use-save-pass';
import { joinFacts } from '@/lib/i18n/join-facts';
import { formatReadings, formatResult } from '@/lib/reports/pass-text';
import type { Calculation } from '@/lib/welding/calculation';

import { NewReportForm } from './new-report-form';
import { PassDetailsFields } from './pass-details-fields';
import { ReportPicker } from './report-picker';

interface SavePassFormProps {
  calculation: Calculation;
  onSaved(): void;
}

/** The content of the save sheet. */
export function SavePassForm({ calculation, onSaved }: SavePassFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { list, retry } = useReportList();
  const { isSaving, saveToDestination } = useSavePass(calculation, onSaved);
  const [isCreating, setIsCreating] = useState(false);
  // The rows keep their order and pass numbers while the sheet fades out after a save.
  const [entries, setEntries] = useState(list.entries);
  if (!isSaving && entries !== list.entries) setEntries(list.entries);

  function renderDestination(): ReactElement {
    if (list.status === 'loading') return <LoadingState />;
    if (list.status === 'failed') {
      return (
        <>
          <InlineMessage tone="error" message={t('reports.loadFailed.title')} />
          <Button label={t('common.retry')} variant="secondary" icon="refresh" onPress={retry} />
        </>
      );
    }
    if (isCreating) {
      return (
        <NewReportForm
          isSaving={isSaving}
          onSubmit={(title) => void saveToDestination({ type: 'new', title })}
          onCancel={() => setIsCreating(false)}
        />
      );
    }
    return (
      <>
        <ReportPicker
          entries={entries}
          onSelect={(reportId) => void saveToDestination({ type: 'existing', reportId })}
        />
        <Button
          label={t('reports.new')}
          variant={entries.length === 0 ? 'primary' : 'secondary'}
          icon="document-text-outline"
          onPress={() => setIsCreating(true)}
        />
      </>
    );
  }

  return (
    <>
      <Text variant="caption" color="textMuted">
        {joinFacts([
          t(`processes.${calculation.process}.name`),
          formatReadings(calculation.readings, formatter),
          formatter.appendUnit(formatResult(calculation, formatter), 'heatInput'),
        ])}
      </Text>
      <PassDetailsFields />
      {renderDestination()}
    </>
  );
}
