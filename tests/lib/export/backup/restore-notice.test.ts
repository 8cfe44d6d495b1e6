import { describeRestore } from '@/lib/export/backup/restore-notice';
import { createI18n } from '@/lib/i18n/create-i18n';

const { t } = createI18n('en');

test('reaching the report limit names the limit, and counts what was restored before', () => {
  const summary = { restoredCount: 3, alreadyPresentCount: 0, isBackupComplete: true };

  const notice = describeRestore({ status: 'failed', cause: 'reportLimit', summary }, t);

  expect(notice.message).toContain('maximum of 10000 reports');
  expect(notice.counts).toEqual([{ label: 'Restored', count: 3 }]);
});
