import { parseSnapshotName, SNAPSHOTS_DIRECTORY } from '@/lib/reports/snapshot-path';
import type { ExternalDirectory, ExternalFile } from '@/lib/services';

import {
  listChildren,
  MANIFEST_NAME,
  manifestSchema,
  readJsonFile,
  type DirectoryListing,
  type Manifest,
} from './backup-format';

export interface Backup {
  name: string;
  children: DirectoryListing;
  /** `undefined` if the backup was interrupted, or its manifest is damaged. */
  manifest: Manifest | undefined;
}

type FindResult =
  { status: 'found'; backup: Backup } | { status: 'notBackup' } | { status: 'newerVersion' };

/** The id is the one in the file's name. It serves only for comparison with the manifest. */
export async function listSnapshotFiles(
  children: DirectoryListing,
): Promise<{ file: ExternalFile; namedId: string }[]> {
  const listing = await listChildren(children.get(SNAPSHOTS_DIRECTORY));
  return [...listing.values()].flatMap((file) => {
    const namedId = parseSnapshotName(file.name)?.reportId;
    return file.kind === 'file' && namedId ? [{ file, namedId }] : [];
  });
}

async function inspectDirectory(name: string, children: DirectoryListing): Promise<FindResult> {
  const file = children.get(MANIFEST_NAME);
  const result = file?.kind === 'file' ? await readJsonFile(file, manifestSchema) : undefined;
  if (result?.status === 'newerVersion') return result;

  const manifest = result?.status === 'valid' ? result.value : undefined;
  const isBackup = manifest !== undefined || (await listSnapshotFiles(children)).length > 0;
  return isBackup
    ? { status: 'found', backup: { name, children, manifest } }
    : { status: 'notBackup' };
}

/** Any complete backup is newer than an incomplete one, which has only its name for a date. */
function isNewer(first: Backup, second: Backup): boolean {
  const firstTime = first.manifest?.createdAt ?? '';
  const secondTime = second.manifest?.createdAt ?? '';
  return firstTime === secondTime ? first.name > second.name : firstTime > secondTime;
}

/** Returns `directory` if its content is a backup, or else the newest backup directly inside it. */
export async function findBackup(directory: ExternalDirectory): Promise<FindResult> {
  const children = await listChildren(directory);
  const ownResult = await inspectDirectory(directory.name, children);
  if (ownResult.status !== 'notBackup') return ownResult;

  let newest: Backup | undefined;
  for (const child of children.values()) {
    // Hidden directories, such as .Trashes, hold deleted backups or cannot be listed.
    if (child.name.startsWith('.')) continue;
    const result = await inspectDirectory(child.name, await listChildren(child));
    // Its date is unknown, so restoring a sibling could pass an outdated backup off as the newest.
    if (result.status === 'newerVersion') return result;
    if (result.status === 'found' && (!newest || isNewer(result.backup, newest))) {
      newest = result.backup;
    }
  }
  return newest ? { status: 'found', backup: newest } : { status: 'notBackup' };
}
