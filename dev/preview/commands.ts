import { drawWeldPhoto } from '@/dev/browser/draw-weld-photo';
import type { FakeServices } from '@/dev/fakes/create-fake-services';
import { createLargestReport, generateReports } from '@/dev/sample-data/generated-reports';
import { createSampleReports } from '@/dev/sample-data/sample-reports';
import { storeReports } from '@/dev/sample-data/store-reports';
import { getPhotoPath, PHOTOS_DIRECTORY } from '@/lib/reports/photo-path';
import { MAX_REPORT_COUNT, type Report } from '@/lib/reports/schemas';
import { parseSnapshotName, SNAPSHOTS_DIRECTORY } from '@/lib/reports/snapshot-path';

/** Drawing is slow, so a large report repeats its pictures. A multiple of the 3 photo formats. */
const MAX_DRAWINGS_PER_REPORT = 6;

interface Command {
  label: string;
  /** The query value that the panel's button sends. */
  argument?: number;
  run(services: FakeServices, argument: number): void | Promise<void>;
}

async function storeReportsWithPhotos(services: FakeServices, reports: Report[]): Promise<void> {
  for (const [reportIndex, report] of reports.entries()) {
    const drawings: Blob[] = [];
    for (const [index, photo] of report.photos.entries()) {
      const seed = reportIndex * MAX_DRAWINGS_PER_REPORT + index;
      const drawing = (drawings[index % MAX_DRAWINGS_PER_REPORT] ??= await drawWeldPhoto(
        seed,
        photo,
      ));
      const bytes = new Uint8Array(await drawing.arrayBuffer());
      await services.fileStore.write(getPhotoPath(report.id, photo.id), bytes);
    }
  }
  await storeReports(services, reports);
}

/** Damages every copy of the report with the lowest id. */
async function corruptReport({ fileStore, values }: FakeServices): Promise<void> {
  const names = (await fileStore.list(SNAPSHOTS_DIRECTORY)).sort();
  const reportId = parseSnapshotName(names[0] ?? '')?.reportId;
  if (reportId === undefined) return;
  for (const name of names.filter((candidate) => candidate.startsWith(reportId))) {
    await fileStore.write(`${SNAPSHOTS_DIRECTORY}/${name}`, '{"version":1,"da');
  }
  values.set(`passes:${reportId}`, '{"version":1,"da');
}

function removePhotoFile({ files }: FakeServices): void {
  const [path] = [...files.keys()].filter((key) => key.startsWith(`${PHOTOS_DIRECTORY}/`)).sort();
  if (path !== undefined) files.delete(path);
}

/** One-time changes to the stored data, by query parameter. They run in order, before start-up. */
export const COMMANDS: Record<string, Command> = {
  reset: {
    label: 'Reset app data',
    run({ values, files }) {
      values.clear();
      files.clear();
    },
  },
  sampleData: {
    label: 'Add sample reports',
    run: (services) => storeReportsWithPhotos(services, createSampleReports()),
  },
  largestReport: {
    label: 'Add largest report',
    run: (services) => storeReportsWithPhotos(services, [createLargestReport()]),
  },
  reportCount: {
    label: 'Add 10,000 reports',
    argument: MAX_REPORT_COUNT,
    run: (services, reportCount) => storeReports(services, generateReports(reportCount)),
  },
  corruptReport: { label: 'Corrupt one report', run: corruptReport },
  removePhotoFile: { label: 'Remove a photo file', run: removePhotoFile },
  wipeKeyValueStore: { label: 'Wipe key-value store', run: ({ values }) => values.clear() },
};

/** The argument of each command to run, by command name. */
export type CommandArguments = Record<string, number>;

export async function runCommands(
  services: FakeServices,
  commandArguments: CommandArguments,
): Promise<void> {
  for (const [name, command] of Object.entries(COMMANDS)) {
    const argument = commandArguments[name];
    if (argument) await command.run(services, argument);
  }
}
