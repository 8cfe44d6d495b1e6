import { MAX_PASS_COUNT, MAX_PHOTO_COUNT, TEXT_LIMITS, type Report } from '@/lib/reports/schemas';
import type { Range } from '@/lib/units/range';
import { PROCESS_DEFINITIONS, PROCESSES, type Process } from '@/lib/welding/processes';

import { buildReport, createIdSequence, type PassTemplate } from './build-report';
import { createRandom, createUuid, pickInteger, pickItem, type Random } from './random';
import { createSpeedReadings, createTimedReadings, getLayer } from './sample-passes';

const MAX_AGE_DAYS = 5 * 365;
const LARGEST_REPORT_NUMBER = 99;

const STRUCTURES = [
  'Crane boom',
  'Pipe spool',
  'Tank shell',
  'Bridge girder',
  'Pressure vessel',
  'Deck plate',
  'Träger',
  'Réservoir',
  '配管',
];
const MATERIALS = ['S355J2', 'S690QL', 'Duplex 2205', '316L', 'P91', 'A572 Gr. 50'];
const JOINT_TYPES = [
  'single-V butt weld',
  'double-V butt weld',
  'fillet weld',
  'branch connection',
];
const LONG_TEXT = 'Pressure vessel longitudinal seam, preheated and checked before every pass. ';

function generatePasses(random: Random, process: Process, passCount: number): PassTemplate[] {
  const definition = PROCESS_DEFINITIONS[process];
  const getTypical = ({ min, max }: Range): number => min + (max - min) * 0.4;
  const pickReading = (range: Range): number =>
    Math.round(getTypical(range) * (0.9 + 0.2 * random()));
  const typicalKjMm =
    (definition.standardK *
      getTypical(definition.currentA) *
      getTypical(definition.voltageV) *
      0.06) /
    getTypical(definition.speedMmMin);
  const target = {
    targetMin: Math.round(typicalKjMm * 8) / 10,
    targetMax: Math.round(typicalKjMm * 12) / 10,
  };

  return Array.from({ length: passCount }, (_, index) => {
    const currentA = pickReading(definition.currentA);
    const voltageV = pickReading(definition.voltageV);
    const speedMmMin = pickReading(definition.speedMmMin);
    return {
      ...target,
      process,
      readings:
        random() < 0.5
          ? createSpeedReadings(currentA, voltageV, speedMmMin)
          : createTimedReadings(currentA, voltageV, speedMmMin * 1.5, 90),
      layer: getLayer(index, passCount),
      interpassTemperatureC: pickInteger(random, 60, 220),
    };
  });
}

/** Returns reports of 1 to 12 passes and no photos. Equal arguments give equal reports. */
export function generateReports(reportCount: number, seed = 1, now = new Date()): Report[] {
  const random = createRandom(seed);
  return Array.from({ length: reportCount }, (_, index) => {
    const process = pickItem(random, PROCESSES);
    const template = {
      title: `${pickItem(random, STRUCTURES)}, joint ${index + 1}`,
      description: `${pickItem(random, MATERIALS)}, ${pickInteger(random, 4, 60)} mm ${pickItem(random, JOINT_TYPES)}.`,
      reference: `WPS ${PROCESS_DEFINITIONS[process].isoNumber}-${pickInteger(random, 10, 99)}`,
      initials: pickItem(random, ['JK', 'MS', 'RD', 'ÅL']),
      ageDays: pickInteger(random, 0, MAX_AGE_DAYS),
      passes: generatePasses(random, process, pickInteger(random, 1, 12)),
      captions: [],
    };
    return buildReport(template, now, () => createUuid(random));
  });
}

function createText(length: number): string {
  return `${''.padEnd(length - 1, LONG_TEXT)}.`;
}

/** Returns a report at every limit. Its id is `00000000-0000-4000-8000-000000000099`. */
export function createLargestReport(now = new Date()): Report {
  const passes = generatePasses(createRandom(LARGEST_REPORT_NUMBER), 'FCAW', MAX_PASS_COUNT);
  const template = {
    title: createText(TEXT_LIMITS.title),
    description: createText(TEXT_LIMITS.description),
    reference: createText(TEXT_LIMITS.reference),
    initials: 'W'.repeat(TEXT_LIMITS.initials),
    ageDays: 1,
    passes: passes.map((pass) => ({ ...pass, note: createText(TEXT_LIMITS.note) })),
    captions: Array.from({ length: MAX_PHOTO_COUNT }, () => createText(TEXT_LIMITS.caption)),
  };
  return buildReport(template, now, createIdSequence(LARGEST_REPORT_NUMBER));
}
