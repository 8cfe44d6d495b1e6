import type { Range } from '@/lib/units/range';

export const PROCESSES = ['SAW', 'MMA', 'MAG', 'MIG', 'TIG', 'FCAW', 'FCAW_S'] as const;

export type Process = (typeof PROCESSES)[number];

interface ProcessDefinition {
  isoNumber: number;
  usName: string;
  /** Thermal efficiency factor. Source: EN 1011-1, ISO/TR 17671-1. */
  standardK: number;
  /** Slider scales. They cover common practice and are not limits. */
  currentA: Range;
  voltageV: Range;
  speedMmMin: Range;
}

export const PROCESS_DEFINITIONS: Record<Process, ProcessDefinition> = {
  SAW: {
    isoNumber: 121,
    usName: 'SAW',
    standardK: 1,
    currentA: { min: 200, max: 1200 },
    voltageV: { min: 20, max: 45 },
    speedMmMin: { min: 200, max: 1500 },
  },
  MMA: {
    isoNumber: 111,
    usName: 'SMAW',
    standardK: 0.8,
    currentA: { min: 30, max: 350 },
    voltageV: { min: 16, max: 36 },
    speedMmMin: { min: 50, max: 500 },
  },
  MAG: {
    isoNumber: 135,
    usName: 'GMAW',
    standardK: 0.8,
    currentA: { min: 40, max: 500 },
    voltageV: { min: 12, max: 40 },
    speedMmMin: { min: 100, max: 1000 },
  },
  MIG: {
    isoNumber: 131,
    usName: 'GMAW',
    standardK: 0.8,
    currentA: { min: 40, max: 450 },
    voltageV: { min: 12, max: 36 },
    speedMmMin: { min: 100, max: 1200 },
  },
  TIG: {
    isoNumber: 141,
    usName: 'GTAW',
    standardK: 0.6,
    currentA: { min: 5, max: 400 },
    voltageV: { min: 8, max: 24 },
    speedMmMin: { min: 20, max: 400 },
  },
  FCAW: {
    isoNumber: 136,
    usName: 'FCAW-G',
    standardK: 0.8,
    currentA: { min: 100, max: 500 },
    voltageV: { min: 18, max: 40 },
    speedMmMin: { min: 100, max: 1100 },
  },
  FCAW_S: {
    isoNumber: 114,
    usName: 'FCAW-S',
    standardK: 0.8,
    currentA: { min: 30, max: 400 },
    voltageV: { min: 13, max: 32 },
    speedMmMin: { min: 80, max: 700 },
  },
};

export function isStandardK(process: Process, k: number): boolean {
  return k === PROCESS_DEFINITIONS[process].standardK;
}
