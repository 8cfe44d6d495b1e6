import { getLocalToday } from '@/lib/i18n/local-date';

import type { ReportRepository } from './report-repository';
import type { SaveResult } from './report-results';
import type { Pass, Report } from './schemas';

export type PassDestination =
  { type: 'existing'; reportId: string } | { type: 'new'; title: string };

export function savePass(
  repository: ReportRepository,
  pass: Pass,
  destination: PassDestination,
): Promise<SaveResult> {
  if (destination.type === 'existing') return repository.appendPass(destination.reportId, pass);
  const fields = { title: destination.title, weldDate: getLocalToday(), description: '' };
  return repository.createReport(fields, pass);
}

/**
 * Reverses the `savePass` that returned `savedReport`. A report that the save created is deleted,
 * unless it has been changed since. Resolves with false if the pass is still stored.
 */
export async function undoSavePass(
  repository: ReportRepository,
  savedReport: Report,
  passId: string,
): Promise<boolean> {
  const current = await repository.readReport(savedReport.id);
  // Appending always raises the revision, so revision 1 was created with this pass.
  if (current.status === 'valid' && current.report.revision === 1 && !current.isOlderRevision) {
    await repository.deleteReport(savedReport.id);
    return true;
  }
  const { status } = await repository.removePass(savedReport.id, passId);
  return status === 'saved' || status === 'missing';
}
