import { randomUUID } from 'node:crypto';

import { createMemoryFileStore } from '@/dev/fakes/memory-file-store';
import { createMemoryKeyValueStore } from '@/dev/fakes/memory-key-value-store';
import { createReportRepository } from '@/lib/reports/report-repository';
import { createTaskQueue } from '@/lib/storage/task-queue';

import { buildPhoto, buildReport } from './report-builders';

const WRITE_METHODS = ['setItem', 'removeItem', 'write', 'move', 'remove'];

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9);

/** Returns the persistent state of one phone. Each `start` is a new launch of the app on it. */
export function createTestStorage({ values = new Map(), files = new Map(), ...limits } = {}) {
  const storage = { values, files, isDiskFull: false, start, listPaths };

  function listPaths(directory) {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  function start({ getUri } = {}) {
    const keyValueStore = createMemoryKeyValueStore({ values, ...limits });
    const fileStore = createMemoryFileStore({
      files,
      getUri,
      isDiskFull: () => storage.isDiskFull,
    });
    const services = { keyValueStore, fileStore, createId: randomUUID };
    const repository = createReportRepository({ ...services, enqueue: createTaskQueue() });
    return { ...services, repository };
  }

  return storage;
}

/**
 * Lets `successCount` writes succeed. Then a `failure` rejects one write, and a `crash` rejects
 * every write. A rejected file write leaves a truncated file.
 */
export function injectFault({ keyValueStore, fileStore }, kind, successCount) {
  const fault = { hasOccurred: false };
  let writeCount = 0;

  for (const store of [keyValueStore, fileStore]) {
    for (const method of WRITE_METHODS.filter((name) => name in store)) {
      const original = store[method];
      store[method] = async (target, content) => {
        writeCount += 1;
        const isFirstFault = writeCount === successCount + 1;
        if (!isFirstFault && !(kind === 'crash' && fault.hasOccurred))
          return original(target, content);
        fault.hasOccurred = true;
        if (isFirstFault && method === 'write') await original(target, content.slice(0, 2));
        throw new Error(`Injected ${kind}: method=${method} target=${target}`);
      };
    }
  }
  return fault;
}

/** Stores a report with `overrides` and a file for each of its photos. It has one by default. */
export async function storeReport(repository, overrides = {}) {
  const report = buildReport({ photos: [buildPhoto()], ...overrides });
  const photoIds = report.photos.map((photo) => photo.id);
  for (const photoId of photoIds) await repository.writePhoto(report.id, photoId, JPEG_BYTES);
  await repository.insertReport(report);
  await repository.releasePhotos(report.id, photoIds);
  return report;
}

export async function loadListState(repository) {
  await repository.loadList();
  return repository.getListState();
}

export async function readAllReports(repository) {
  const { entries } = await loadListState(repository);
  const results = await Promise.all(entries.map(({ id }) => repository.readReport(id)));
  return results.map((result) => result.report);
}
