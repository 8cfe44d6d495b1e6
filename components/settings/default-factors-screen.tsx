import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { InlineMessage } from '@/components/ui/inline-message';
import { Screen } from '@/components/ui/screen';
import { useAppStores } from '@/hooks/use-app-stores';
import { useHasCustomDefaultK } from '@/hooks/use-default-k-entry';
import { usePreference } from '@/hooks/use-preferences';
import { useShowToast } from '@/hooks/use-toast';
import { PROCESSES } from '@/lib/welding/processes';

import { DefaultFactorRow } from './default-factor-row';

export function DefaultFactorsScreen(): ReactElement {
  const { t } = useTranslation();
  const { processDefaults } = useAppStores();
  const showToast = useShowToast();
  const basis = usePreference('heatInputBasis');
  const hasCustomDefaultK = useHasCustomDefaultK();
  // A new key remounts the rows, which discards their typed text.
  const [resetCount, setResetCount] = useState(0);

  function resetDefaults(): void {
    const previousDefaults = processDefaults.getState();
    processDefaults.commit(() => ({}));
    setResetCount(resetCount + 1);
    showToast({
      tone: 'success',
      message: t('defaultFactors.wasReset'),
      action: {
        label: t('common.undo'),
        onPress: () => processDefaults.commit(() => previousDefaults),
      },
    });
  }

  return (
    <Screen kind="stack" title={t('defaultFactors.title')}>
      <InlineMessage tone="hint" message={t('defaultFactors.introduction')} />
      {basis === 'withoutK' && (
        <InlineMessage tone="warning" message={t('defaultFactors.notApplied')} />
      )}
      <Card key={resetCount} content="rows">
        {PROCESSES.map((process, index) => (
          <Fragment key={process}>
            {index > 0 && <Divider />}
            <DefaultFactorRow process={process} />
          </Fragment>
        ))}
      </Card>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('defaultFactors.reset')}
        isDisabled={!hasCustomDefaultK}
        onPress={resetDefaults}
      />
    </Screen>
  );
}
