import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAppStores } from '@/hooks/use-app-stores';
import { useRecordBasisChoice } from '@/hooks/use-basis-preference';
import { useFinderResult } from '@/hooks/use-finder';
import { usePreference } from '@/hooks/use-preferences';
import {
  applyFinderSettings,
  getFinderSettings,
  type FinderSettings,
} from '@/lib/finder/send-to-calculator';
import { hasTarget } from '@/lib/welding/target';

import { BasisForm } from './basis-form';

export function SendButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { calculatorDraft, finderDraft } = useAppStores();
  const recordBasisChoice = useRecordBasisChoice();
  const hasChosenBasis = usePreference('hasChosenBasis');
  const [sheetStatus, setSheetStatus] = useState<'open' | 'cancelled' | 'sent'>('cancelled');
  const { draft, evaluation } = useFinderResult();
  const settings = getFinderSettings(draft, evaluation);

  function storeSettings(sentSettings: FinderSettings): void {
    finderDraft.persist();
    calculatorDraft.commit((current) => applyFinderSettings(current, sentSettings));
  }

  function sendOrAskForBasis(): void {
    if (!settings) return;
    Keyboard.dismiss();
    // Limits that are judged under an assumed basis can pass a failing weld.
    if (hasTarget(settings.limits) && !hasChosenBasis) {
      setSheetStatus('open');
      return;
    }
    storeSettings(settings);
    router.navigate('/');
  }

  function sendWithChosenBasis(chosenSettings: FinderSettings): void {
    recordBasisChoice(chosenSettings.heatInputBasis);
    storeSettings(chosenSettings);
    setSheetStatus('sent');
  }

  return (
    <>
      <Button
        label={t('finder.send')}
        icon="arrow-forward"
        isDisabled={!settings}
        onPress={sendOrAskForBasis}
      />
      <Sheet
        title={t('basis.title')}
        subtitle={t('basis.required')}
        isOpen={sheetStatus === 'open'}
        onClose={() => setSheetStatus('cancelled')}
        onDismissed={() => {
          if (sheetStatus === 'sent') router.navigate('/');
        }}
      >
        <BasisForm onSend={sendWithChosenBasis} />
      </Sheet>
    </>
  );
}
