import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { RADIUS, VERTICAL_HIT_SLOP } from '@/lib/theme/metrics';
import type { StepDirection } from '@/lib/units/stepping';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface StepperButtonProps {
  label: string;
  direction: StepDirection;
  onStep(direction: StepDirection): void;
  /** Called once after a tap, or at the end of a hold. */
  onStepEnd(): void;
}

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

/** Steps on release, not on touch, so that a scroll that starts on the button changes nothing. */
export function StepperButton({
  label,
  direction,
  onStep,
  onStepEnd,
}: StepperButtonProps): ReactElement {
  const colors = useColors();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => onStep(direction));

  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <Touchable
      label={label}
      hitSlop={VERTICAL_HIT_SLOP}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => {
        onStep(direction);
        onStepEnd();
      }}
      onLongPress={() => {
        onStep(direction);
        setIsHeld(true);
      }}
      onPressOut={() => {
        if (isHeld) onStepEnd();
        setIsHeld(false);
      }}
      style={[styles.button, { backgroundColor: colors.controlBackground }]}
    >
      <Icon name={direction > 0 ? 'add' : 'remove'} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 48,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
