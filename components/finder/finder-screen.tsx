import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultPanel } from '@/components/ui/result-panel';
import { Screen } from '@/components/ui/screen';
import { KSheet } from '@/components/welding/k-sheet';
import { ProcessSelect } from '@/components/welding/process-select';
import { useAppStateListener } from '@/hooks/use-app-state-listener';
import { useAppStores } from '@/hooks/use-app-stores';
import { FinderResultProvider, useFinderDraft, useFinderK } from '@/hooks/use-finder';
import { useIsCardCollapsed, useIsShortScreen } from '@/hooks/use-layout';
import { setProcess } from '@/lib/finder/draft-updates';

import { AnswerDetails } from './answer-details';
import { AnswerReadout } from './answer-readout';
import { ConsumableCard } from './consumable-card';
import { KnownValues } from './known-values';
import { SendButton } from './send-button';
import { TargetSection } from './target-section';
import { UnknownControl } from './unknown-control';
import { ValueTable } from './value-table';
import { WindowChartCard } from './window-chart-card';

export function FinderScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStores().finderDraft;
  const process = useFinderDraft((draft) => draft.process);
  const basis = useFinderDraft((draft) => draft.heatInputBasis);
  const k = useFinderK();
  const isShortScreen = useIsShortScreen();
  const isCardCollapsed = useIsCardCollapsed();
  // The sheet is not inside the card, which collapses when its field opens the keyboard.
  const [isKSheetOpen, setIsKSheetOpen] = useState(false);
  useAppStateListener('background', store.persist);

  const details = <AnswerDetails onPressK={() => setIsKSheetOpen(true)} />;
  const processSelect = (
    <ProcessSelect
      process={process}
      onChange={(value) => store.commit((draft) => setProcess(draft, value))}
    />
  );
  const card = (
    <ResultPanel>
      <AnswerReadout isCompact={isCardCollapsed} testID="solved-value" />
      {!isCardCollapsed && details}
    </ResultPanel>
  );

  return (
    <FinderResultProvider>
      <Screen
        kind="tab"
        title={t('tabs.finder')}
        headerAccessory={processSelect}
        pinned={card}
        footer={<SendButton />}
      >
        {isShortScreen && <ResultPanel>{details}</ResultPanel>}
        <UnknownControl />
        <TargetSection />
        <KnownValues />
        <ValueTable />
        <ConsumableCard />
        <WindowChartCard />
      </Screen>
      <KSheet
        isOpen={isKSheetOpen}
        onClose={() => setIsKSheetOpen(false)}
        process={process}
        k={k}
        basis={basis}
        onApply={(kOverride, heatInputBasis) =>
          store.commit((draft) => ({ ...draft, kOverride, heatInputBasis }))
        }
      />
    </FinderResultProvider>
  );
}
