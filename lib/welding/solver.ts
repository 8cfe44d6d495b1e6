import type { Range } from '@/lib/units/range';

import { calculateHeatInputKjMm } from './heat-input';
import type { Parameter } from './parameters';
import type { Readings } from './readings';
import type { Target } from './target';

/** An equation in one unknown. The value of `parameter` in `readings` is ignored. */
export interface HeatInputEquation {
  readings: Readings;
  parameter: Parameter;
  appliedK: number;
}

/** Heat input is inversely proportional to these parameters, and proportional to all others. */
function isInverseParameter(parameter: Parameter): boolean {
  return parameter === 'speedMmMin' || parameter === 'lengthMm';
}

/** Returns the unrounded SI value of the unknown at which the heat input is `heatInputKjMm`. */
export function solveParameter(equation: HeatInputEquation, heatInputKjMm: number): number {
  const { readings, parameter, appliedK } = equation;
  const heatInputAtOne = calculateHeatInputKjMm({ ...readings, [parameter]: 1 }, appliedK);
  return isInverseParameter(parameter)
    ? heatInputAtOne / heatInputKjMm
    : heatInputKjMm / heatInputAtOne;
}

/** Returns the values of the unknown that are on target. An absent end is unbounded. */
export function solveSpan(equation: HeatInputEquation, target: Target): Partial<Range> {
  const [atTargetMin, atTargetMax] = [target.targetMin, target.targetMax].map((limit) =>
    limit === undefined ? undefined : solveParameter(equation, limit),
  );
  return isInverseParameter(equation.parameter)
    ? { min: atTargetMax, max: atTargetMin }
    : { min: atTargetMin, max: atTargetMax };
}
