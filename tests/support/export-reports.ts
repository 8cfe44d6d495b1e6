import { LAYERS, MAX_PASS_COUNT, MAX_PHOTO_COUNT, TEXT_LIMITS } from '@/lib/reports/schemas';
import { PROCESSES } from '@/lib/welding/processes';

import { buildPass, buildPhoto, buildReport } from './report-builders';

export const LENGTH_TIME_READINGS = {
  speedMode: 'lengthTime',
  currentA: 280,
  voltageV: 28,
  lengthMm: 304.8,
  lengthSource: 'manual',
  timeS: 80,
};

export const ENERGY_READINGS = {
  speedMode: 'energy',
  energyKj: 180,
  lengthMm: 150,
  lengthSource: 'ar',
};

/** Returns a pass at 25 V, 300 mm/min and k = 0.8, for which 250 A is 1 kJ/mm. */
export function buildPassWithHeatInput(heatInputKjMm, overrides = {}) {
  const readings = {
    speedMode: 'speed',
    currentA: heatInputKjMm * 250,
    voltageV: 25,
    speedMmMin: 300,
  };
  return buildPass({ readings, ...overrides });
}

/** Eight passes, of which the fifth is above its target, and three photos. */
export function buildOrdinaryReport() {
  const layers = ['root', 'fill', 'fill', 'fill', 'fill', 'fill', 'cap', 'cap'];
  return buildReport({
    reference: 'WPS 135-07',
    initials: 'JK',
    description: 'S690QL, 15 mm single-V butt weld.\nPreheated to 100 °C.',
    passes: [0.72, 0.84, 0.8, 0.92, 1.12, 0.88, 0.8, 0.68].map((heatInputKjMm, index) =>
      buildPassWithHeatInput(heatInputKjMm, {
        layer: layers[index],
        interpassTemperatureC: 100 + 8 * index,
        targetMin: 0.6,
        targetMax: 1,
        note: index === 4 ? 'Ground out and inspected.' : undefined,
      }),
    ),
    photos: [
      buildPhoto({ caption: 'Root, side A' }),
      buildPhoto({ caption: 'Cap after brushing', width: 1536, height: 2048 }),
      buildPhoto(),
    ],
  });
}

/** Uses every optional column, input mode, basis and kind of target. */
export function buildVariedPasses(passCount, overrides = {}) {
  const variants = [
    { targetMin: 0.9, targetMax: 1.5 },
    { readings: LENGTH_TIME_READINGS, heatInputBasis: 'withoutK', targetMax: 1.9685 },
    { readings: ENERGY_READINGS, k: 0.75, targetMin: 0.5 },
    {},
  ];
  return Array.from({ length: passCount }, (_, index) =>
    buildPass({
      process: PROCESSES[index % PROCESSES.length],
      layer: LAYERS[index % LAYERS.length],
      interpassTemperatureC: index - 5,
      ...variants[Math.floor((index * variants.length) / passCount)],
      ...overrides,
    }),
  );
}

/** The most passes and photos, and every text at its limit, ending in "<field>End". */
export function buildLargestReport() {
  const createText = (field, filler) => `${field}End`.padStart(TEXT_LIMITS[field], filler);
  return buildReport({
    title: createText('title', 'W'),
    reference: createText('reference', 'W'),
    initials: 'W'.repeat(TEXT_LIMITS.initials),
    description: createText('description', 'Tack & weld <5 mm. '),
    passes: buildVariedPasses(MAX_PASS_COUNT, { note: createText('note', 'Slag removed, "OK". ') }),
    photos: Array.from({ length: MAX_PHOTO_COUNT }, () =>
      buildPhoto({ caption: createText('caption', 'Weld toe, side A. ') }),
    ),
  });
}
