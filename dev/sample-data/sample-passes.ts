import type { Layer } from '@/lib/reports/schemas';
import type { LengthSource, Readings } from '@/lib/welding/readings';

import type { PassTemplate } from './build-report';

export function createSpeedReadings(
  currentA: number,
  voltageV: number,
  speedMmMin: number,
): Readings {
  return { speedMode: 'speed', currentA, voltageV, speedMmMin };
}

export function createTimedReadings(
  currentA: number,
  voltageV: number,
  lengthMm: number,
  timeS: number,
  lengthSource: LengthSource = 'manual',
): Readings {
  return { speedMode: 'lengthTime', currentA, voltageV, lengthMm, timeS, lengthSource };
}

export function getLayer(index: number, passCount: number, capCount = 2): Layer {
  if (index === 0) return 'root';
  return index < passCount - capCount ? 'fill' : 'cap';
}

/** Returns -2 to 2 in an irregular order, for the scatter between passes. */
function getScatter(index: number): number {
  return ((index * index * 3 + index) % 5) - 2;
}

export const CRANE_BOOM_PASSES = [
  createSpeedReadings(150, 20, 200),
  createSpeedReadings(210, 25, 300),
  createSpeedReadings(200, 25, 300),
  createSpeedReadings(225, 26, 310),
  createSpeedReadings(240, 28, 288),
  createSpeedReadings(220, 25.5, 305),
  createSpeedReadings(200, 24.5, 295),
  createSpeedReadings(190, 23.5, 310),
].map((readings, index): PassTemplate => ({
  process: 'MAG',
  readings,
  targetMin: 0.6,
  targetMax: 1,
  layer: getLayer(index, 8),
  interpassTemperatureC: 110 + index * 8,
  note: index === 4 ? 'Slowed down at the stiffener. Ground back and checked.' : undefined,
}));

function getDuplexReadings(index: number): Readings {
  const scatter = getScatter(index);
  if (index < 2) return createTimedReadings(95 + index * 25, 11, 430, 385 - index * 40);
  if (index < 4)
    return {
      speedMode: 'energy',
      energyKj: 610 + index * 12,
      lengthMm: 452,
      lengthSource: 'manual',
    };
  if (index % 5 === 0) return createSpeedReadings(104 + scatter * 3, 24, 130);
  const lengthSource = index % 3 === 0 ? 'ar' : 'manual';
  return createTimedReadings(
    102 + scatter * 3,
    24,
    226 + index * 1.5,
    106 + scatter * 5,
    lengthSource,
  );
}

export const DUPLEX_PASSES = Array.from({ length: 24 }, (_, index): PassTemplate => ({
  ...(index < 4
    ? { process: 'TIG', targetMin: 0.5, targetMax: 1.2 }
    : { process: 'MMA', targetMin: 0.6, targetMax: 1.5 }),
  readings: getDuplexReadings(index),
  layer: getLayer(index, 24, 4),
  interpassTemperatureC: index === 0 ? 21 : 88 + getScatter(index) * 9,
  note: { 0: 'Argon purge, oxygen below 50 ppm.', 4: 'Changed to 3.2 mm E2209 electrodes.' }[index],
}));

/** The last three passes are judged without k, against 50 kJ/in. */
export const TANK_SHELL_PASSES = Array.from({ length: 6 }, (_, index): PassTemplate => ({
  process: 'FCAW',
  readings: createTimedReadings(255 + index * 3, 27, 304.8, 68 + getScatter(index) * 3),
  layer: getLayer(index, 6),
  ...(index >= 3 && { heatInputBasis: 'withoutK', targetMax: 50 / 25.4 }),
}));

export const BEARING_PLATE_PASSES = Array.from({ length: 12 }, (_, index): PassTemplate => ({
  process: 'SAW',
  readings: createSpeedReadings(540 + getScatter(index) * 20, 30, 500),
  k: 0.95,
  targetMin: 1.5,
  targetMax: 2.5,
  layer: getLayer(index, 12, 3),
}));
