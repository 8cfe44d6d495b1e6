import { openPreview } from '@/tests/browser/support/open-preview';
import { createPageActions } from '@/tests/browser/support/page-actions';

const TRACK_INSET = 12;

let preview;
let actions;

beforeEach(async () => {
  preview = await openPreview({ hasTouch: true, viewport: { width: 390, height: 720 } });
  actions = createPageActions(preview.page);
  await actions.fillField('Current', '200');
  await actions.fillField('Voltage', '25');
  await actions.fillField('Travel speed', '300');
});

afterEach(() => preview.close());

/** Returns the point of `currentA` on the MAG scale of 40 to 500 A. */
async function getCurrentSliderPoint(currentA) {
  const { x, y, width, height } = await actions
    .findControl('slider', 'Current slider')
    .boundingBox();
  const fraction = (currentA - 40) / (500 - 40);
  return { x: x + TRACK_INSET + fraction * (width - 2 * TRACK_INSET), y: y + height / 2 };
}

test('the result follows a drag before the thumb is released', async () => {
  const { page } = preview;
  const [start, end] = await Promise.all([200, 250].map(getCurrentSliderPoint));

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 10 });

  expect(await page.getByTestId('heat-input-value').textContent()).toBe('1.00');
});

test('a vertical swipe across a slider leaves its value unchanged', async () => {
  const { page } = preview;
  const start = await getCurrentSliderPoint(400);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - 30, start.y - 120, { steps: 20 });
  await page.mouse.up();

  expect(await actions.findControl('textbox', 'Current').inputValue()).toBe('200');
});

test('focusing a field selects its value, so that typing replaces it', async () => {
  const field = actions.findControl('textbox', 'Current');

  await field.click();
  await preview.page.waitForFunction(() => document.activeElement.selectionStart === 0);
  await field.pressSequentially('150');

  expect(await field.inputValue()).toBe('150');
});

test('the draft survives a reload', async () => {
  await preview.restart();

  expect(await preview.page.getByTestId('heat-input-value').textContent()).toBe('0.80');
});

test('the scroll position survives a visit to another tab', async () => {
  await actions.pressRadio('Length + time');
  const stepper = actions.findControl('button', 'Increase time');
  const unscrolledBox = await stepper.boundingBox();
  await stepper.scrollIntoViewIfNeeded();
  const scrolledBox = await stepper.boundingBox();

  await actions.openTab('Settings');
  await actions.openTab('Calculator');

  expect(scrolledBox.y).toBeLessThan(unscrolledBox.y);
  expect(await stepper.boundingBox()).toEqual(scrolledBox);
});
