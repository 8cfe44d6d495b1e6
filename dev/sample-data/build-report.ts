import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { toLocalDate } from '@/lib/i18n/local-date';
import type { Pass, PassDetails, Photo, Report, ReportFields } from '@/lib/reports/schemas';
import { createCalculation } from '@/lib/welding/calculation';
import type { HeatInputBasis } from '@/lib/welding/heat-input';
import { PROCESS_DEFINITIONS, type Process } from '@/lib/welding/processes';
import type { Readings } from '@/lib/welding/readings';
import type { Target } from '@/lib/welding/target';

const SHIFT_START_MS = 7 * 60 * 60 * 1000;
const PASS_INTERVAL_MS = 3 * 60 * 1000;

export interface PassTemplate extends Target, PassDetails {
  process: Process;
  readings: Readings;
  heatInputBasis?: HeatInputBasis;
  k?: number;
}

export interface ReportTemplate extends Omit<ReportFields, 'weldDate'> {
  ageDays: number;
  passes: PassTemplate[];
  /** One entry per photo. */
  captions: (string | undefined)[];
}

function buildPass(template: PassTemplate, id: string, recordedAt: string): Pass {
  const { heatInputBasis = 'withK', k = PROCESS_DEFINITIONS[template.process].standardK } =
    template;
  return { ...template, ...createCalculation({ ...template, heatInputBasis, k }), id, recordedAt };
}

function buildPhoto(index: number, id: string, takenAt: string): Photo {
  const size = index % 3 === 2 ? { width: 1536, height: 2048 } : { width: 2048, height: 1536 };
  return { id, takenAt, ...size };
}

/** Dates the report `ageDays` before `now`. The first `createId` result is the report's id. */
export function buildReport(template: ReportTemplate, now: Date, createId: () => string): Report {
  const { ageDays, passes, captions, ...fields } = template;
  const day = startOfDay(subDays(now, ageDays));
  const getTimestamp = (passIndex: number): string =>
    min([now, day.getTime() + SHIFT_START_MS + passIndex * PASS_INTERVAL_MS]).toISOString();
  const updatedAt = getTimestamp(passes.length);

  return {
    ...fields,
    id: createId(),
    revision: 1,
    weldDate: toLocalDate(day),
    createdAt: getTimestamp(0),
    updatedAt,
    passes: passes.map((pass, index) => buildPass(pass, createId(), getTimestamp(index))),
    photos: captions.map((caption, index) => ({
      ...buildPhoto(index, createId(), updatedAt),
      caption,
    })),
  };
}

/** Returns ascending UUIDs. The first is `00000000-0000-4000-8000-<reportNumber, 12 digits>`. */
export function createIdSequence(reportNumber: number): () => string {
  let index = 0;
  const suffix = String(reportNumber).padStart(12, '0');
  return () => `${String(index++).padStart(8, '0')}-0000-4000-8000-${suffix}`;
}
