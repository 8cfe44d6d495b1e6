export const query = { sampleData: 1, largestReport: 1, removePhotoFile: 1 };

const SCROLL_TO_END_PX = 100_000;

const getRoute = (number) => `/report/00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** Adds a restored report without passes, whose second revision is damaged. */
async function storeDamagedCopy() {
  const id = '00000000-0000-4000-8000-000000000050';
  const time = new Date().toISOString();
  const data = {
    id,
    revision: 1,
    title: 'Gate post',
    weldDate: time.slice(0, 10),
    description: '',
    createdAt: time,
    updatedAt: time,
    restoredFrom: { id, updatedAt: time },
    passes: [],
    photos: [],
  };
  const { fileStore } = window.previewServices;
  await fileStore.write(`snapshots/${id}.1.json`, JSON.stringify({ version: 1, data }));
  await fileStore.write(`snapshots/${id}.2.json`, '{"version":1,"da');
}

export async function runTour(context) {
  const { t, page, capture, pressButton, openTab, findControl, setScenario, restart } = context;

  async function scrollBy(distancePx) {
    await page.mouse.move(page.viewportSize().width / 2, 200);
    await page.mouse.wheel(0, distancePx);
  }

  async function openReport(title) {
    await findControl('searchbox', t('reports.search')).fill(title);
    await pressButton(title);
  }

  await page.evaluate(storeDamagedCopy);
  await openTab(t('tabs.reports'));
  await findControl('button', 'Gate post').waitFor();
  await capture('restored-copy-in-list');

  await openReport('Gate post');
  await capture('older-revision-without-passes');
  await pressButton(t('common.back'));

  await openReport('Duplex spool PQR 114');
  await capture('all-within');
  await scrollBy(700);
  await capture('passes');
  await pressButton(t('common.back'));

  await openReport('Tank shell seam 2');
  await capture('mixed-bases');
  await scrollBy(SCROLL_TO_END_PX);
  await capture('end');
  await pressButton(t('common.back'));

  await openReport('Handrail brackets');
  await capture('not-checked');
  await pressButton(t('common.back'));

  await openReport('Crane boom, joint B4');
  await capture('outside-target-missing-photo');
  await setScenario({ exportFailure: true });
  await pressButton(t('exportReport.pdf'));
  await page.getByText(t('exportReport.failed')).waitFor();
  await capture('export-failed');
  await setScenario({ exportFailure: false, exportHang: true });
  await pressButton(t('exportReport.pdf'));
  await capture('exporting');

  await restart(getRoute(99));
  await findControl('button', t('common.edit')).waitFor();
  await capture('largest');
  await page.getByTestId('min-heat-input').scrollIntoViewIfNeeded();
  await capture('largest-chart');

  await restart(getRoute(77));
  await page.getByText(t('readFailures.missing')).waitFor();
  await capture('missing');
}
