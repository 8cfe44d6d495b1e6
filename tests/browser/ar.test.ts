import { openPreview } from '@/tests/browser/support/open-preview';
import { createPageActions } from '@/tests/browser/support/page-actions';

const WELD_END_SELECTORS = ['#weld-start', '#weld-end'];

let preview;
let actions;

async function getCenter(locator) {
  const { x, y, width, height } = await locator.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps where the browser has drawn the ends of the weld, and returns those positions. */
async function tapWeldEnds() {
  const { page } = preview;
  await actions.pressButton('Measure with AR');
  await page.getByText('Tap the start of the weld').waitFor();
  await page.locator('.camera-display > [style*=matrix3d]').waitFor({ state: 'attached' });

  const positions = [];
  for (const [index, selector] of WELD_END_SELECTORS.entries()) {
    const position = await getCenter(page.locator(selector));
    await page.touchscreen.tap(position.x, position.y);
    await page.getByTestId('ar-point').nth(index).waitFor();
    positions.push(position);
  }
  return positions;
}

beforeEach(async () => {
  preview = await openPreview({ hasTouch: true });
  actions = createPageActions(preview.page);
  await actions.pressRadio('Length + time');
});

afterEach(() => preview.close());

test('tapping the two ends of the simulated weld yields 300 mm', async () => {
  await tapWeldEnds();
  await actions.pressButton('Use');

  expect(await actions.findControl('textbox', 'Length').inputValue()).toBe('300');
});

test('projects each point back to where it was tapped', async () => {
  const tapPositions = await tapWeldEnds();

  const points = await preview.page.getByTestId('ar-point').all();
  expect(await Promise.all(points.map(getCenter))).toEqual(
    tapPositions.map(({ x, y }) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) })),
  );
});

test('the length row has its label, actions and field on one line', async () => {
  const centers = await Promise.all(
    [
      preview.page.getByText('Length', { exact: true }),
      actions.findControl('button', 'Measure with AR'),
      actions.findControl('button', 'Length from pipe diameter'),
      actions.findControl('textbox', 'Length'),
    ].map(getCenter),
  );

  const yCoordinates = centers.map(({ y }) => y);
  expect(Math.max(...yCoordinates) - Math.min(...yCoordinates)).toBeLessThan(4);
});
