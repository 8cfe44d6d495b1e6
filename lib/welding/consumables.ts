import type { Range } from '@/lib/units/range';

import type { Process } from './processes';

export interface ConsumableSize {
  diameterMm: number;
  /** The trade name of the size in inches, which is not an exact conversion. */
  inchName: string;
  usualCurrentA: Range;
}

export interface Consumable {
  kind: 'basicElectrode' | 'steelWire' | 'aluminiumWire' | 'tungsten';
  sizes: ConsumableSize[];
}

/** Guidance, not limits. Only the processes for which independent sources broadly agree. */
export const CONSUMABLES: Partial<Record<Process, Consumable>> = {
  // Sources: ESAB OK 48.00, Böhler EV 50 and Lincoln 7018-1 data sheets; Machinery's Handbook.
  MMA: {
    kind: 'basicElectrode',
    sizes: [
      { diameterMm: 2, inchName: '5/64', usualCurrentA: { min: 50, max: 90 } },
      { diameterMm: 2.5, inchName: '3/32', usualCurrentA: { min: 70, max: 110 } },
      { diameterMm: 3.2, inchName: '1/8', usualCurrentA: { min: 90, max: 160 } },
      { diameterMm: 4, inchName: '5/32', usualCurrentA: { min: 120, max: 215 } },
      { diameterMm: 5, inchName: '3/16', usualCurrentA: { min: 180, max: 300 } },
    ],
  },
  // Sources: ESAB AristoRod 12.50 data sheet; a Miller manual.
  MAG: {
    kind: 'steelWire',
    sizes: [
      { diameterMm: 0.8, inchName: '0.030', usualCurrentA: { min: 40, max: 200 } },
      { diameterMm: 0.9, inchName: '0.035', usualCurrentA: { min: 50, max: 250 } },
      { diameterMm: 1, inchName: '0.040', usualCurrentA: { min: 80, max: 300 } },
      { diameterMm: 1.2, inchName: '0.045', usualCurrentA: { min: 75, max: 380 } },
    ],
  },
  // Sources: Modern Welding (2020); a US Navy manual.
  MIG: {
    kind: 'aluminiumWire',
    sizes: [
      { diameterMm: 0.8, inchName: '0.030', usualCurrentA: { min: 75, max: 150 } },
      { diameterMm: 1.2, inchName: '0.045', usualCurrentA: { min: 120, max: 210 } },
      { diameterMm: 1.6, inchName: '1/16', usualCurrentA: { min: 160, max: 300 } },
      { diameterMm: 2.4, inchName: '3/32', usualCurrentA: { min: 220, max: 450 } },
    ],
  },
  // Direct current. Sources: a Tweco manual; Air Products Welder's Handbook.
  TIG: {
    kind: 'tungsten',
    sizes: [
      { diameterMm: 1, inchName: '0.040', usualCurrentA: { min: 30, max: 60 } },
      { diameterMm: 1.6, inchName: '1/16', usualCurrentA: { min: 50, max: 115 } },
      { diameterMm: 2.4, inchName: '3/32', usualCurrentA: { min: 90, max: 175 } },
      { diameterMm: 3.2, inchName: '1/8', usualCurrentA: { min: 135, max: 200 } },
      { diameterMm: 4, inchName: '5/32', usualCurrentA: { min: 190, max: 280 } },
    ],
  },
};

export function findConsumableSize(
  process: Process,
  diameterMm: number | undefined,
): ConsumableSize | undefined {
  return CONSUMABLES[process]?.sizes.find((size) => size.diameterMm === diameterMm);
}
