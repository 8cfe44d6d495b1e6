import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/inline-message';
import { ResultPanel } from '@/components/ui/result-panel';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { KSheet } from '@/components/welding/k-sheet';
import { ProcessSelect } from '@/components/welding/process-select';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFinderEvaluation, useFinderK } from '@/hooks/use-finder';
import { useIsCardCollapsed, useIsShortScreen } from '@/hooks/use-layout';
import { usePersistOnBackground } from '@/hooks/use-persist-on-background';
import { setProcess } from '@/lib/finder/draft-updates';
import { getSolution } from '@/lib/finder/evaluate-draft';
import { getFinderSettings } from '@/lib/finder/send-to-calculator';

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
  const draft = useStore(store);
  const k = useFinderK();
  const evaluation = useFinderEvaluation(draft);
  const isShortScreen = useIsShortScreen();
  const isCardCollapsed = useIsCardCollapsed();
  // The sheet is not inside the card, which collapses when its field opens the keyboard.
  const [isKSheetOpen, setIsKSheetOpen] = useState(false);
  usePersistOnBackground(store);

  const solution = getSolution(evaluation);
  const details = <AnswerDetails solution={solution} onPressK={() => setIsKSheetOpen(true)} />;
  const processSelect = (
    <ProcessSelect
      process={draft.process}
      onChange={(process) => store.commit((current) => setProcess(current, process))}
    />
  );
  const card = (
    <ResultPanel>
      <AnswerReadout
        draft={draft}
        evaluation={evaluation}
        isCompact={isCardCollapsed}
        testID="solved-value"
      />
      {!isCardCollapsed && details}
    </ResultPanel>
  );

  return (
    <>
      <Screen
        kind="tab"
        title={t('tabs.finder')}
        headerAccessory={processSelect}
        pinned={card}
        footer={<SendButton settings={getFinderSettings(draft, evaluation)} />}
      >
        {isShortScreen && <ResultPanel>{details}</ResultPanel>}
        <UnknownControl />
        <TargetSection />
        <KnownValues draft={draft} solution={solution} />
        <Section title={t(`finder.table.${draft.targetMode}`)}>
          {solution ? (
            <ValueTable solution={solution} />
          ) : (
            <Card content="text">
              <InlineMessage tone="hint" message={t('finder.table.empty')} />
            </Card>
          )}
        </Section>
        <ConsumableCard draft={draft} values={solution?.values} />
        {solution?.values && <WindowChartCard solution={solution} values={solution.values} />}
      </Screen>
      <KSheet
        isOpen={isKSheetOpen}
        onClose={() => setIsKSheetOpen(false)}
        process={draft.process}
        k={k}
        basis={draft.heatInputBasis}
        onApply={(kOverride, heatInputBasis) =>
          store.commit((current) => ({ ...current, kOverride, heatInputBasis }))
        }
      />
    </>
  );
}
