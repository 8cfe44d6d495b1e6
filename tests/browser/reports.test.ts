import { openPreview } from '@/tests/browser/support/open-preview';
import { createPageActions } from '@/tests/browser/support/page-actions';
import { swipeReportRow } from '@/tests/browser/support/swipe-report-row';

const TITLE = 'Crane boom, joint B4';
const ARC_TIME_MS = 1000;
const MAX_MOUNTED_ROW_COUNT = 40;

let preview;

afterEach(() => preview.close());

test('logs a repeat pass in four taps', async () => {
  preview = await openPreview({ query: { sampleData: 1 } });
  const { page } = preview;
  const { pressButton, pressRadio, fillField } = createPageActions(page);
  await pressRadio('Length + time');
  await fillField('Length', '10');
  await fillField('Time', '2');
  await pressButton('Save to report');
  await pressButton(TITLE);
  await page.getByText('Pass 9 saved').waitFor();
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  await pressButton('Start timer');
  await page.waitForTimeout(ARC_TIME_MS);
  await pressButton('Stop');
  await pressButton('Save to report');
  await pressButton(TITLE);

  await page.getByText('Pass 10 saved').waitFor();
  expect(await page.evaluate(() => window.tapCount)).toBe(4);
  await preview.restart('/reports');
  await page.getByText(/Today\s·\s10 passes/).waitFor();
  expect(preview.errors).toEqual([]);
});

test('deletes a report by a swipe', async () => {
  preview = await openPreview({ route: '/reports', query: { sampleData: 1 } });
  const { page } = preview;
  const deleteButton = await swipeReportRow(page, TITLE, 'Delete');

  await deleteButton.click();
  await createPageActions(page).pressButton('Delete');

  await page.getByText('Report deleted.').waitFor();
  expect(await page.getByText(TITLE, { exact: true }).count()).toBe(0);
});

test('opens a report after its swipe was cancelled', async () => {
  preview = await openPreview({ route: '/reports', query: { sampleData: 1 } });
  const { page } = preview;
  const { pressButton } = createPageActions(page);
  const deleteButton = await swipeReportRow(page, TITLE, 'Delete');
  await deleteButton.click();
  await pressButton('Cancel');

  await pressButton(TITLE);

  expect(await page.getByTestId('max-heat-input').textContent()).toBe('1.12');
});

test('a swiped row is closed when it is recycled for another report', async () => {
  preview = await openPreview({ route: '/reports', query: { reportCount: 100 } });
  const { page } = preview;
  const rows = page.getByTestId('report-row');
  const closedX = (await rows.first().boundingBox()).x;
  const title = await rows.first().getAttribute('aria-label');
  await swipeReportRow(page, title, 'Delete');

  await page.getByRole('searchbox').fill(title.startsWith('Pipe') ? 'crane' : 'pipe');
  await page.getByText(title, { exact: true }).waitFor({ state: 'detached' });

  await page.waitForFunction(
    (x) =>
      [...document.querySelectorAll('[data-testid="report-row"]')].every(
        (row) => row.getBoundingClientRect().x === x,
      ),
    closedX,
  );
  expect(await rows.and(page.locator('[aria-disabled="true"]')).count()).toBe(0);
});

test('mounts few rows of a list of 1,000 reports', async () => {
  preview = await openPreview({ route: '/reports', query: { reportCount: 1000 } });
  const rows = preview.page.getByTestId('report-row');

  await rows.first().waitFor();

  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('mounts few rows of a report with 200 passes, and scrolls to the last', async () => {
  preview = await openPreview({
    route: '/report/00000000-0000-4000-8000-000000000099',
    query: { largestReport: 1 },
  });
  const { page } = preview;

  await page.getByRole('button', { name: 'Delete report' }).scrollIntoViewIfNeeded();

  await page.getByLabel(/^Pass 200\s/).waitFor();
  expect(await page.getByTestId('pass-row').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
