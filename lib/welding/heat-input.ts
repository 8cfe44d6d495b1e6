import type { Readings } from './readings';

export const SECONDS_PER_MINUTE = 60;
export const JOULES_PER_KILOJOULE = 1000;

/** `withK`: EN 1011-1 and ISO/TR 17671-1. `withoutK`: ASME IX QW-409.1 and AWS codes. */
export const HEAT_INPUT_BASES = ['withK', 'withoutK'] as const;

export type HeatInputBasis = (typeof HEAT_INPUT_BASES)[number];

/** Returns the factor that multiplies the arc energy under `basis`. */
export function getAppliedK(k: number, basis: HeatInputBasis): number {
  return basis === 'withK' ? k : 1;
}

/** Returns the travel speed in mm/min: L / t × 60. Requires `timeS` > 0. */
export function calculateSpeedMmMin(lengthMm: number, timeS: number): number {
  return (lengthMm / timeS) * SECONDS_PER_MINUTE;
}

/** Returns the entered or derived travel speed. Energy mode has none. */
export function getSpeedMmMin(readings: Exclude<Readings, { speedMode: 'energy' }>): number {
  return readings.speedMode === 'speed'
    ? readings.speedMmMin
    : calculateSpeedMmMin(readings.lengthMm, readings.timeS);
}

/**
 * Returns the arc energy in kJ/mm, unrounded: V × I × 60 / (1000 × S), or energy / length for
 * waveform-controlled welding. Source: ISO/TR 17671-1; ASME IX QW-409.1(a) and (c).
 */
export function calculateArcEnergyKjMm(readings: Readings): number {
  if (readings.speedMode === 'energy') return readings.energyKj / readings.lengthMm;
  return (
    (readings.voltageV * readings.currentA * SECONDS_PER_MINUTE) /
    (JOULES_PER_KILOJOULE * getSpeedMmMin(readings))
  );
}

/** Returns the heat input in kJ/mm, unrounded: `appliedK` × arc energy. */
export function calculateHeatInputKjMm(readings: Readings, appliedK: number): number {
  return appliedK * calculateArcEnergyKjMm(readings);
}
