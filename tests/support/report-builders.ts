import { randomUUID } from 'node:crypto';

import { createCalculation } from '@/lib/welding/calculation';

const TIMESTAMP = '2026-03-02T09:30:00.000Z';

/** Returns a MAG pass of 0.80 kJ/mm (200 A, 25 V, 300 mm/min) with `overrides` applied. */
export function buildPass(overrides = {}) {
  return createCalculation({
    id: randomUUID(),
    recordedAt: TIMESTAMP,
    process: 'MAG',
    readings: { speedMode: 'speed', currentA: 200, voltageV: 25, speedMmMin: 300 },
    heatInputBasis: 'withK',
    k: 0.8,
    ...overrides,
  });
}

export function buildPhoto(overrides = {}) {
  return { id: randomUUID(), width: 2048, height: 1536, takenAt: TIMESTAMP, ...overrides };
}

export function buildReport(overrides = {}) {
  return {
    id: randomUUID(),
    revision: 1,
    title: 'Crane boom, joint B4',
    weldDate: '2026-03-02',
    description: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    passes: [],
    photos: [],
    ...overrides,
  };
}
