import { z } from 'zod/v3';

import type { Progress } from '@/lib/progress';
import { idSchema, MAX_REPORT_COUNT } from '@/lib/reports/schemas';
import type { ExternalDirectory, ExternalFile } from '@/lib/services';
import { decodeVersionedJson, type DecodeResult } from '@/lib/storage/versioned-json';

/** Written last, so that a backup without it is known to be incomplete. */
export const MANIFEST_NAME = 'arcjoule-backup.json';

/** The largest valid snapshot is about 0.7 MB, and the largest manifest 0.4 MB. */
const MAX_JSON_BYTES = 2 * 1024 * 1024;

export const manifestSchema = z.object({
  createdAt: z.string().datetime(),
  reportIds: z.array(idSchema).max(MAX_REPORT_COUNT),
});

export type Manifest = z.infer<typeof manifestSchema>;

export interface TransferOptions {
  /** Counts reports. */
  onProgress?(progress: Progress): void;
  signal?: AbortSignal;
}

export type DirectoryListing = Map<string, ExternalDirectory | ExternalFile>;

/** Returns the children by name; none if `directory` is missing or is a file. */
export async function listChildren(
  directory: ExternalDirectory | ExternalFile | undefined,
): Promise<DirectoryListing> {
  const children = directory?.kind === 'directory' ? await directory.list() : [];
  return new Map(children.map((child) => [child.name, child]));
}

export async function readJsonFile<Value>(
  file: ExternalFile,
  schema: z.ZodType<Value>,
): Promise<DecodeResult<Value> | { status: 'oversized' }> {
  if (file.getSizeBytes() > MAX_JSON_BYTES) return { status: 'oversized' };
  // iOS rejects the read of a file that is truncated inside a UTF-8 sequence.
  const text = await file.readText().catch(() => '');
  // `trim` also removes the byte order mark that Windows editors add.
  return decodeVersionedJson(text.trim(), schema);
}
