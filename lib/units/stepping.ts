import { clampToRange, type Range } from './range';
import { getRoundStep, removeFloatError, roundToStep } from './rounding';
import { convertFromSi, convertToSi, UNIT_DEFINITIONS, type Unit } from './units';

export type StepDirection = 1 | -1;

/** More positions than this cannot be selected with a finger on a phone-wide track. */
const MAX_SLIDER_POSITION_COUNT = 120;

/** Returns the next multiple of the unit's step in `direction`, in SI, limited to `range`. */
export function stepValue(
  siValue: number,
  direction: StepDirection,
  unit: Unit,
  range: Range,
): number {
  const { step } = UNIT_DEFINITIONS[unit];
  const gridValue = roundToStep(
    convertFromSi(siValue, unit),
    step,
    direction > 0 ? 'floor' : 'ceil',
  );
  return clampToRange(convertToSi(removeFloatError(gridValue + direction * step), unit), range);
}

/** Returns the SI value at `fraction` (0..1) of `scale`, snapped to a round number in `unit`. */
export function getSliderValue(fraction: number, scale: Range, unit: Unit): number {
  const min = convertFromSi(scale.min, unit);
  const max = convertFromSi(scale.max, unit);
  const step = getRoundStep((max - min) / MAX_SLIDER_POSITION_COUNT);
  const snappedValue = clampToRange(roundToStep(min + fraction * (max - min), step), {
    min: roundToStep(min, step, 'ceil'),
    max: roundToStep(max, step, 'floor'),
  });
  return convertToSi(snappedValue, unit);
}
