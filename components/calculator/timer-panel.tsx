import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import { useCalculatorDraft, useCalculatorStore } from '@/hooks/use-calculator-draft';
import { useElapsedS } from '@/hooks/use-elapsed-time';
import { useFormatter } from '@/hooks/use-formatter';
import type { CalculatorDraft } from '@/lib/calculator/draft';
import { toggleTimerPause } from '@/lib/calculator/draft-updates';
import { formatDuration } from '@/lib/i18n/duration-text';
import { isTimerRunning, type ArcTimer } from '@/lib/welding/arc-timer';

import { TimeWindowChip } from './time-window-chip';

/** While the sheet fades out after Stop, it shows the time that was filled in. */
function getStoppedTimer(timeEntry: CalculatorDraft['entries']['timeS']): ArcTimer {
  return {
    accumulatedMs: typeof timeEntry === 'number' ? timeEntry * 1000 : 0,
    runningSinceMs: null,
  };
}

export function TimerPanel({ onStop }: { onStop(): void }): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter();
  const store = useCalculatorStore();
  const timeEntry = useCalculatorDraft((draft) => draft.entries.timeS);
  const timer = useCalculatorDraft((draft) => draft.timer) ?? getStoppedTimer(timeEntry);
  const elapsedS = useElapsedS(timer);
  const isRunning = isTimerRunning(timer);

  return (
    <>
      <View style={styles.display}>
        <Text
          variant="timer"
          color={isRunning ? 'text' : 'textMuted'}
          role="timer"
          testID="timer-value"
        >
          {formatDuration(elapsedS, decimalSeparator)}
        </Text>
        <TimeWindowChip elapsedS={elapsedS} />
      </View>
      <ButtonRow>
        <Button
          label={isRunning ? t('timer.pause') : t('timer.resume')}
          variant="secondary"
          size="large"
          icon={isRunning ? 'pause' : 'play'}
          grow={1}
          onPress={() => store.commit((draft) => toggleTimerPause(draft, Date.now()))}
        />
        <Button label={t('timer.stop')} size="large" icon="stop" grow={4} onPress={onStop} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ display: { alignItems: 'center' } });
