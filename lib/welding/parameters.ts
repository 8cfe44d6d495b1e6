import { isWithinRange, type Range } from '@/lib/units/range';
import type { Quantity } from '@/lib/units/units';

import { PROCESS_DEFINITIONS, type Process } from './processes';

/** The valid input range of each quantity, in SI units. */
export const INPUT_RANGES: Record<Quantity, Range> = {
  current: { min: 1, max: 2000 },
  voltage: { min: 1, max: 100 },
  speed: { min: 1, max: 5000 },
  length: { min: 1, max: 100_000 },
  time: { min: 0.1, max: 36_000 },
  energy: { min: 0.1, max: 100_000 },
  heatInput: { min: 0.01, max: 100 },
  k: { min: 0.1, max: 1 },
  temperature: { min: -50, max: 600 },
};

export const PARAMETER_QUANTITIES = {
  currentA: 'current',
  voltageV: 'voltage',
  speedMmMin: 'speed',
  lengthMm: 'length',
  timeS: 'time',
  energyKj: 'energy',
} as const satisfies Record<string, Quantity>;

/** A reading that heat input is computed from. */
export type Parameter = keyof typeof PARAMETER_QUANTITIES;

/** The parameters whose usual values depend on the process. */
export type ArcParameter = 'currentA' | 'voltageV' | 'speedMmMin';

const PROCESS_INDEPENDENT_SCALES: Record<Exclude<Parameter, ArcParameter>, Range> = {
  lengthMm: { min: 10, max: 1000 },
  timeS: { min: 1, max: 300 },
  energyKj: { min: 5, max: 1000 },
};

export function getInputRange(parameter: Parameter): Range {
  return INPUT_RANGES[PARAMETER_QUANTITIES[parameter]];
}

function isArcParameter(parameter: Parameter): parameter is ArcParameter {
  return !(parameter in PROCESS_INDEPENDENT_SCALES);
}

export function getSliderScale(parameter: Parameter, process: Process): Range {
  return isArcParameter(parameter)
    ? PROCESS_DEFINITIONS[process][parameter]
    : PROCESS_INDEPENDENT_SCALES[parameter];
}

/** A long weld or time is never unusual; only the arc parameters have a usual range. */
export function isUnusualValue(siValue: number, parameter: Parameter, process: Process): boolean {
  return isArcParameter(parameter) && !isWithinRange(siValue, getSliderScale(parameter, process));
}
