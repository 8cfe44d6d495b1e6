async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 180, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

export async function runTour(context) {
  const { t, page, capture, pressButton, openTab, findControl, setScenario, restart } = context;

  await setScenario({ keyValueReadFailure: true });
  await openTab(t('tabs.reports'));
  await capture('load-failed');
  await setScenario({ keyValueReadFailure: false });
  await pressButton(t('common.retry'));
  await capture('empty');

  await restart('/reports', { sampleData: 1 });
  await findControl('button', 'Crane boom, joint B4').waitFor();
  await capture('list');

  await swipeLeft(page, findControl('button', 'Duplex spool PQR 114'));
  await capture('swiped');
  await page.getByLabel(t('common.delete'), { exact: true }).nth(1).click();
  await capture('delete-dialog');
  await pressButton(t('common.cancel'));

  await findControl('searchbox', t('reports.search')).fill('xyzzy');
  await capture('no-match');

  await restart('/reports', { corruptReport: 1, wipeKeyValueStore: 1, removePhotoFile: 1 });
  await findControl('button', 'Duplex spool PQR 114').waitFor();
  await capture('unreadable-notice');
}
