import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Slider } from '@/components/ui/slider';
import { StepperButton } from '@/components/ui/stepper-button';
import { useCalculatorDraft, useCalculatorStore, useDraftK } from '@/hooks/use-calculator-draft';
import { useFormatter } from '@/hooks/use-formatter';
import { setEntry } from '@/lib/calculator/draft-updates';
import { getOnTargetSpan } from '@/lib/calculator/evaluate-draft';
import { playStepHaptic } from '@/lib/haptics';
import { SPACING } from '@/lib/theme/metrics';
import { getSliderValue, stepValue, type StepDirection } from '@/lib/units/stepping';
import {
  getInputRange,
  getSliderScale,
  PARAMETER_QUANTITIES,
  type Parameter,
} from '@/lib/welding/parameters';

/** The slider of one parameter, between its two steppers. */
export function ParameterSlider({ parameter }: { parameter: Parameter }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const store = useCalculatorStore();
  const k = useDraftK();
  const scale = useCalculatorDraft((draft) => getSliderScale(parameter, draft.process));
  const entry = useCalculatorDraft((draft) => draft.entries[parameter]);
  const zone = useCalculatorDraft(useShallow((draft) => getOnTargetSpan(draft, k, parameter)));
  const quantity = PARAMETER_QUANTITIES[parameter];
  const unit = formatter.units[quantity];
  const value = typeof entry === 'number' ? entry : undefined;

  function changeValue(nextValue: number): void {
    if (nextValue === store.getState().entries[parameter]) return;
    playStepHaptic();
    store.update((draft) => setEntry(draft, parameter, nextValue));
  }

  function stepEntry(direction: StepDirection): void {
    const currentEntry = store.getState().entries[parameter];
    changeValue(
      typeof currentEntry === 'number'
        ? stepValue(currentEntry, direction, unit, getInputRange(parameter))
        : getSliderValue(0, scale, unit),
    );
  }

  return (
    <View style={styles.row}>
      <StepperButton
        label={t(`calculator.controls.${quantity}.decrease`)}
        direction={-1}
        onStep={stepEntry}
        onStepEnd={store.persist}
      />
      <Slider
        label={t(`calculator.controls.${quantity}.slider`)}
        value={value}
        valueText={value === undefined ? '' : formatter.formatReadingWithUnit(quantity, value)}
        scale={scale}
        zone={zone}
        onSlide={(fraction) => changeValue(getSliderValue(fraction, scale, unit))}
        onStep={stepEntry}
        onChangeEnd={store.persist}
      />
      <StepperButton
        label={t(`calculator.controls.${quantity}.increase`)}
        direction={1}
        onStep={stepEntry}
        onStepEnd={store.persist}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
