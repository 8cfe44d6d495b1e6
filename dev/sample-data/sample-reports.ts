import type { Report } from '@/lib/reports/schemas';

import { buildReport, createIdSequence, type ReportTemplate } from './build-report';
import {
  BEARING_PLATE_PASSES,
  CRANE_BOOM_PASSES,
  createSpeedReadings,
  DUPLEX_PASSES,
  TANK_SHELL_PASSES,
} from './sample-passes';

const TEMPLATES: ReportTemplate[] = [
  {
    title: 'Crane boom, joint B4',
    description: 'S690QL, 15 mm single-V butt weld.',
    reference: 'WPS 135-07',
    initials: 'JK',
    ageDays: 0,
    passes: CRANE_BOOM_PASSES,
    captions: ['Root, side A', 'Fill after pass 5', 'Finished cap'],
  },
  {
    title: 'Duplex spool PQR 114',
    description:
      'Duplex 2205 pipe, 168.3 × 18.3 mm, position H-L045.\nTIG root and hot passes, MMA fill and cap in half turns. Interpass at most 150 °C.',
    reference: 'pWPS 141/111-22',
    initials: 'MS',
    ageDays: 3,
    passes: DUPLEX_PASSES,
    captions: ['Root from inside', 'Hot pass', undefined, 'Cap before pickling'],
  },
  {
    title: 'Handrail brackets',
    description: '',
    ageDays: 6,
    passes: [
      { process: 'MAG', readings: createSpeedReadings(160, 20, 380) },
      { process: 'MAG', readings: createSpeedReadings(165, 20.5, 360) },
    ],
    captions: [],
  },
  {
    title: 'Tank shell seam 2',
    description: 'A516 Gr. 70, horizontal seam. The client asked for values without k from pass 4.',
    reference: 'WPS F-12',
    initials: 'RD',
    ageDays: 25,
    passes: TANK_SHELL_PASSES,
    captions: [undefined],
  },
  {
    title: 'Bridge bearing plate',
    description: 'S355J2, 40 mm double-V butt weld, preheated to 100 °C.',
    reference: 'WPS 121-03',
    initials: 'JK',
    ageDays: 40,
    passes: BEARING_PLATE_PASSES,
    captions: ['Cap, north side', 'Run-off tab'],
  },
];

/** The ids are `00000000-0000-4000-8000-000000000001` to `…5`, newest report first. */
export function createSampleReports(now = new Date()): Report[] {
  return TEMPLATES.map((template, index) =>
    buildReport(template, now, createIdSequence(index + 1)),
  );
}
