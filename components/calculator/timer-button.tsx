import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useCalculatorDraft, useCalculatorStore } from '@/hooks/use-calculator-draft';
import { useElapsedS } from '@/hooks/use-elapsed-time';
import { useFormatter } from '@/hooks/use-formatter';
import { startTimer, stopTimer } from '@/lib/calculator/draft-updates';
import { playLimitHaptic } from '@/lib/haptics';
import { formatDuration } from '@/lib/i18n/duration-text';
import { isTimerRunning, type ArcTimer } from '@/lib/welding/arc-timer';

import { TimerPanel } from './timer-panel';

/** Shows the time of a started timer, and keeps the screen awake until it is stopped. */
function ElapsedTimeButton({ timer, onPress }: { timer: ArcTimer; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter();
  const time = formatDuration(useElapsedS(timer), decimalSeparator);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Button
      label={t('timer.title')}
      value={time}
      variant="secondary"
      icon={isTimerRunning(timer) ? 'stopwatch' : 'pause'}
      grow={1}
      onPress={onPress}
    />
  );
}

export function TimerButton(): ReactElement {
  const { t } = useTranslation();
  const store = useCalculatorStore();
  const timer = useCalculatorDraft((draft) => draft.timer);
  const isTimeMode = useCalculatorDraft((draft) => draft.speedMode === 'lengthTime');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startTiming(): void {
    playLimitHaptic();
    store.commit((draft) => startTimer(draft, Date.now()));
    setIsSheetOpen(true);
  }

  function stopTiming(): void {
    playLimitHaptic();
    store.commit((draft) => stopTimer(draft, Date.now()));
    setIsSheetOpen(false);
  }

  return (
    <>
      {timer && <ElapsedTimeButton timer={timer} onPress={() => setIsSheetOpen(true)} />}
      {!timer && isTimeMode && (
        <Button
          label={t('timer.start')}
          variant="secondary"
          icon="stopwatch-outline"
          grow={1}
          onPress={startTiming}
        />
      )}
      <Sheet title={t('timer.title')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <TimerPanel onStop={stopTiming} />
      </Sheet>
    </>
  );
}
