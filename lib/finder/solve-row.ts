import type { Formatter } from '@/lib/i18n/formatter';
import { clampToRange, isWithinRange } from '@/lib/units/range';
import { roundReading, type DisplayedNumber } from '@/lib/units/reading-precision';
import { roundToDecimals } from '@/lib/units/rounding';
import { convertFromSi, convertToSi } from '@/lib/units/units';
import { calculateHeatInputKjMm } from '@/lib/welding/heat-input';
import { getInputRange, PARAMETER_QUANTITIES } from '@/lib/welding/parameters';
import { solveParameter, type HeatInputEquation } from '@/lib/welding/solver';

import type { DisplayedSpan } from './displayed-span';
import type { TargetRow } from './finder-target';

interface SolvedValue {
  displayed: DisplayedNumber;
  /** The value to carry over or send. A field shows it as `displayed`. */
  siValue: number;
}

export interface SolvedRow extends TargetRow {
  exactSiValue: number;
  /** `undefined` if `exactSiValue` is outside the input range. */
  value?: SolvedValue;
}

interface RowContext {
  equation: HeatInputEquation;
  /** The values that are both valid and on target. */
  span: DisplayedSpan | undefined;
  formatter: Formatter;
}

/**
 * Solves one table row. Its value is the rounded one, so that it can be typed or set as shown. Only
 * if rounding would change the displayed heat input of a row off the limits is it left unrounded.
 */
export function solveRow(row: TargetRow, { equation, span, formatter }: RowContext): SolvedRow {
  const { readings, parameter, appliedK } = equation;
  const exactSiValue = solveParameter(equation, row.heatInputKjMm);
  if (!span || !isWithinRange(exactSiValue, getInputRange(parameter))) {
    return { ...row, exactSiValue };
  }

  const unit = formatter.units[PARAMETER_QUANTITIES[parameter]];
  const { decimals } = span;
  const value = clampToRange(roundToDecimals(convertFromSi(exactSiValue, unit), decimals), span);
  const rounded = { displayed: { value, decimals }, siValue: convertToSi(value, unit) };
  const heatInputKjMm = calculateHeatInputKjMm(
    { ...readings, [parameter]: rounded.siValue },
    appliedK,
  );
  const isHeatInputReproduced =
    formatter.formatHeatInput(heatInputKjMm) === formatter.formatHeatInput(row.heatInputKjMm);
  if (row.limit || isHeatInputReproduced) return { ...row, exactSiValue, value: rounded };

  const reading = roundReading(exactSiValue, unit);
  const unrounded = {
    displayed: { value: reading.value, decimals: Math.max(reading.decimals, decimals) },
    siValue: exactSiValue,
  };
  return { ...row, exactSiValue, value: isWithinRange(reading.value, span) ? unrounded : rounded };
}
