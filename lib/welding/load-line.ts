import { roundToDecimals } from '@/lib/units/rounding';

import type { Process } from './processes';

/** Conventional load lines: voltage = `baseV` + `voltsPerAmpere` × current. */
const LOAD_LINES: Partial<Record<Process, { baseV: number; voltsPerAmpere: number }>> = {
  MMA: { baseV: 20, voltsPerAmpere: 0.04 },
  MAG: { baseV: 14, voltsPerAmpere: 0.05 },
  MIG: { baseV: 14, voltsPerAmpere: 0.05 },
  TIG: { baseV: 10, voltsPerAmpere: 0.04 },
};

/** The conventional voltage is constant above this current. */
const MAX_LOAD_LINE_CURRENT_A = 600;

/** Returns a starting voltage to 0.1 V, or `undefined` if `process` has no load line. */
export function getLoadLineVoltageV(process: Process, currentA: number): number | undefined {
  const line = LOAD_LINES[process];
  if (!line) return undefined;
  const voltageV = line.baseV + line.voltsPerAmpere * Math.min(currentA, MAX_LOAD_LINE_CURRENT_A);
  return roundToDecimals(voltageV, 1);
}
