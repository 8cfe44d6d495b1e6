import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ButtonRow } from '@/components/ui/button-row';
import { ResultPanel } from '@/components/ui/result-panel';
import { Screen } from '@/components/ui/screen';
import { ProcessSelect } from '@/components/welding/process-select';
import type { PersistedStore } from '@/hooks/persisted-store';
import { useAppStateListener } from '@/hooks/use-app-state-listener';
import { CalculatorStoreContext } from '@/hooks/use-calculator-draft';
import { useIsShortScreen } from '@/hooks/use-layout';
import type { CalculatorDraft } from '@/lib/calculator/draft';
import { setProcess } from '@/lib/calculator/draft-updates';

import { CalculatorSheets, type CalculatorSheet } from './calculator-sheets';
import { Formula } from './formula';
import { ParameterInputs } from './parameter-inputs';
import { ResultCard } from './result-card';
import { ResultDetails } from './result-details';
import { TimerButton } from './timer-button';

interface CalculatorScreenProps {
  kind: 'tab' | 'stack';
  title: string;
  store: PersistedStore<CalculatorDraft>;
  /** The primary button. Like `children`, it can read `store` through `useCalculatorDraft`. */
  action: ReactNode;
  /** Shown below the inputs. */
  children?: ReactNode;
}

/** The Calculator on any draft: that of the tab, or that of a pass being edited. */
export function CalculatorScreen({
  kind,
  title,
  store,
  action,
  children,
}: CalculatorScreenProps): ReactElement {
  const process = useStore(store, (draft) => draft.process);
  const isShortScreen = useIsShortScreen();
  // The sheets are not inside the card, which collapses when their fields open the keyboard.
  const [openSheet, setOpenSheet] = useState<CalculatorSheet>();
  useAppStateListener('background', store.persist);

  const details = <ResultDetails onOpenSheet={setOpenSheet} />;
  const processSelect = (
    <ProcessSelect
      process={process}
      onChange={(value) => store.commit((draft) => setProcess(draft, value))}
    />
  );

  return (
    <CalculatorStoreContext value={store}>
      <Screen
        kind={kind}
        title={title}
        headerAccessory={processSelect}
        pinned={<ResultCard details={details} />}
        footer={
          <ButtonRow>
            <TimerButton />
            {action}
          </ButtonRow>
        }
      >
        {isShortScreen && <ResultPanel>{details}</ResultPanel>}
        <ParameterInputs />
        <Formula />
        {children}
      </Screen>
      <CalculatorSheets openSheet={openSheet} onClose={() => setOpenSheet(undefined)} />
    </CalculatorStoreContext>
  );
}
