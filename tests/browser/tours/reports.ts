import { swipeReportRow } from '@/tests/browser/support/swipe-report-row';

export async function runTour(context) {
  const { t, page, capture, pressButton, openTab, findControl, restart, setScenario } = context;

  await setScenario({ fileListFailure: true });
  await openTab(t('tabs.reports'));
  await capture('load-failed');
  await setScenario({ fileListFailure: false });
  await pressButton(t('common.retry'));
  await capture('empty');

  await restart('/reports', { sampleData: 1 });
  await findControl('button', 'Crane boom, joint B4').waitFor();
  await capture('list');

  const deleteButton = await swipeReportRow(page, 'Duplex spool PQR 114', t('common.delete'));
  await capture('swiped');
  await deleteButton.click();
  await capture('delete-dialog');
  await pressButton(t('common.cancel'));

  await findControl('searchbox', t('reports.search')).fill('xyzzy');
  await capture('no-match');

  await restart('/reports', { corruptReport: 1, wipeKeyValueStore: 1, removePhotoFile: 1 });
  await findControl('button', 'Duplex spool PQR 114').waitFor();
  await capture('unreadable-notice');
}
