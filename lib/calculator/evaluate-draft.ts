import { getEntryError, getValidValue } from '@/lib/units/number-entry';
import { isWithinRange, type Range } from '@/lib/units/range';
import { createCalculation, type Calculation } from '@/lib/welding/calculation';
import { calculateSpeedMmMin, getAppliedK, getSpeedMmMin } from '@/lib/welding/heat-input';
import { getInputRange, INPUT_RANGES, type Parameter } from '@/lib/welding/parameters';
import { MODE_PARAMETERS, type Readings } from '@/lib/welding/readings';
import { solveSpan } from '@/lib/welding/solver';
import { hasTarget } from '@/lib/welding/target';

import { getDraftTarget, type CalculatorDraft } from './draft';

export type DraftEvaluation =
  | { status: 'valid'; calculation: Calculation }
  | { status: 'invalid' | 'missing'; parameter: Parameter }
  | { status: 'speedOutOfRange' };

/** Returns the readings of the selected mode, if all are valid. Every input range excludes 0. */
function getReadings(
  { speedMode, lengthSource }: CalculatorDraft,
  entries: CalculatorDraft['entries'],
): Readings | undefined {
  const currentA = getValidValue(entries.currentA, INPUT_RANGES.current);
  const voltageV = getValidValue(entries.voltageV, INPUT_RANGES.voltage);
  const lengthMm = getValidValue(entries.lengthMm, INPUT_RANGES.length);
  switch (speedMode) {
    case 'speed': {
      const speedMmMin = getValidValue(entries.speedMmMin, INPUT_RANGES.speed);
      if (!currentA || !voltageV || !speedMmMin) return undefined;
      return { speedMode, currentA, voltageV, speedMmMin };
    }
    case 'lengthTime': {
      const timeS = getValidValue(entries.timeS, INPUT_RANGES.time);
      if (!currentA || !voltageV || !lengthMm || !timeS) return undefined;
      return { speedMode, currentA, voltageV, lengthMm, lengthSource, timeS };
    }
    case 'energy': {
      const energyKj = getValidValue(entries.energyKj, INPUT_RANGES.energy);
      if (!lengthMm || !energyKj) return undefined;
      return { speedMode, lengthMm, lengthSource, energyKj };
    }
  }
}

/** `k` is the process factor; it is not applied if the draft's basis is `withoutK`. */
export function evaluateDraft(draft: CalculatorDraft, k: number): DraftEvaluation {
  const { process, heatInputBasis, entries } = draft;
  const parameters = MODE_PARAMETERS[draft.speedMode];

  const invalidParameter = parameters.find((name) =>
    getEntryError(entries[name], getInputRange(name)),
  );
  if (invalidParameter) return { status: 'invalid', parameter: invalidParameter };

  const missingParameter = parameters.find((name) => entries[name] === null);
  if (missingParameter) return { status: 'missing', parameter: missingParameter };

  // With every field valid, only the derived speed can still be out of range.
  const readings = getReadings(draft, entries);
  if (!readings || !hasValidSpeed(readings)) return { status: 'speedOutOfRange' };

  const inputs = { process, readings, heatInputBasis, k, ...getDraftTarget(draft) };
  return { status: 'valid', calculation: createCalculation(inputs) };
}

function hasValidSpeed(readings: Readings): boolean {
  return (
    readings.speedMode === 'energy' || isWithinRange(getSpeedMmMin(readings), INPUT_RANGES.speed)
  );
}

/**
 * Returns the values of `parameter` that keep the result on target. It needs a target and valid
 * values in the other fields; the field of `parameter` itself can be empty or invalid.
 */
export function getOnTargetSpan(
  draft: CalculatorDraft,
  k: number,
  parameter: Parameter,
): Partial<Range> | undefined {
  const target = getDraftTarget(draft);
  if (!hasTarget(target)) return undefined;

  const readings = getReadings(draft, {
    ...draft.entries,
    [parameter]: getInputRange(parameter).min,
  });
  const appliedK = getAppliedK(k, draft.heatInputBasis);
  return readings && solveSpan({ readings, parameter, appliedK }, target);
}

/** Returns the speed that the length and time give, if both are valid. It can be out of range. */
export function getDerivedSpeedMmMin({ entries }: CalculatorDraft): number | undefined {
  const lengthMm = getValidValue(entries.lengthMm, INPUT_RANGES.length);
  const timeS = getValidValue(entries.timeS, INPUT_RANGES.time);
  return lengthMm && timeS && calculateSpeedMmMin(lengthMm, timeS);
}
