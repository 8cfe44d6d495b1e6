export const SNAPSHOTS_DIRECTORY = 'snapshots';

const SNAPSHOT_NAME_PATTERN = /^([0-9a-fA-F-]{36})\.([1-9]\d*)\.json$/;

export function getSnapshotName(reportId: string, revision: number): string {
  return `${reportId}.${revision}.json`;
}

export function getSnapshotPath(reportId: string, revision: number): string {
  return `${SNAPSHOTS_DIRECTORY}/${getSnapshotName(reportId, revision)}`;
}

/** Returns `undefined` for any other file, such as `.DS_Store`. */
export function parseSnapshotName(
  name: string,
): { reportId: string; revision: number } | undefined {
  const match = SNAPSHOT_NAME_PATTERN.exec(name);
  return match?.[1] ? { reportId: match[1], revision: Number(match[2]) } : undefined;
}
