import type { z } from 'zod/v3';

import type { KeyValueStore } from '@/lib/services';
import type { LoadResult, StoredValue } from '@/lib/storage/stored-value';

import type { ReportEntry } from '../report-entry';
import { reportSchema, type Report } from '../schemas';
import { createUnqueuedValue } from './writes';

const headerSchema = reportSchema.omit({ passes: true, photos: true });
const passesSchema = reportSchema.pick({ revision: true, passes: true });
const photosSchema = reportSchema.pick({ revision: true, photos: true });

/** The keys `passes:<id>` and `photos:<id>`. */
export interface ChildKeys {
  /** Valid only if both keys have the revision of `entry`; missing only if neither exists. */
  read(reportId: string, entry: ReportEntry | undefined): Promise<LoadResult<Report>>;
  write(report: Report): Promise<void>;
  remove(reportId: string): Promise<void>;
}

async function replaceValue<Value>(storedValue: StoredValue<Value>, value: Value): Promise<void> {
  // Loading first makes `save` keep a copy of an unreadable value.
  await storedValue.load();
  await storedValue.save(value);
}

export function createChildKeys(keyValueStore: KeyValueStore): ChildKeys {
  function openPasses(reportId: string): StoredValue<z.infer<typeof passesSchema>> {
    return createUnqueuedValue(keyValueStore, `passes:${reportId}`, passesSchema);
  }

  function openPhotos(reportId: string): StoredValue<z.infer<typeof photosSchema>> {
    return createUnqueuedValue(keyValueStore, `photos:${reportId}`, photosSchema);
  }

  return {
    async read(reportId, entry) {
      const passes = await openPasses(reportId).load();
      const photos = await openPhotos(reportId).load();
      if (passes.status === 'missing' && photos.status === 'missing') return { status: 'missing' };

      const header = headerSchema.safeParse(entry);
      const isConsistent =
        header.success &&
        passes.status === 'valid' &&
        photos.status === 'valid' &&
        passes.value.revision === header.data.revision &&
        photos.value.revision === header.data.revision;
      if (!isConsistent) return { status: 'unreadable' };
      return { status: 'valid', value: { ...header.data, ...passes.value, ...photos.value } };
    },
    async write({ id, revision, passes, photos }) {
      await replaceValue(openPasses(id), { revision, passes });
      await replaceValue(openPhotos(id), { revision, photos });
    },
    async remove(reportId) {
      await keyValueStore.removeItem(`passes:${reportId}`);
      await keyValueStore.removeItem(`photos:${reportId}`);
    },
  };
}
