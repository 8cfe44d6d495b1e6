import { openPreview } from '@/tests/browser/support/open-preview';
import { createPageActions } from '@/tests/browser/support/page-actions';

const CENTER = { x: 195, y: 400 };
const VIEWPORT_WIDTH = 390;
const DRAG_STEP_COUNT = 10;

let preview;
let devtools;

beforeEach(async () => {
  preview = await openPreview({ route: '/reports', query: { sampleData: 1 }, hasTouch: true });
  devtools = await preview.page.context().newCDPSession(preview.page);
  const { pressButton, findControl } = createPageActions(preview.page);
  await pressButton('Crane boom, joint B4');
  await pressButton('Photo 1 of 3');
  await findControl('button', 'Next photo').click({ trial: true });
});

afterEach(() => preview.close());

/** Moves one finger for each `[startX, endX]`, given as offsets from the center. */
async function dragFingers(...paths) {
  const getTouchPoints = (fraction) =>
    paths.map(([startX, endX], id) => ({
      id,
      x: CENTER.x + startX + (endX - startX) * fraction,
      y: CENTER.y,
    }));
  const dispatchTouch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', getTouchPoints(0));
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', getTouchPoints(step / DRAG_STEP_COUNT));
  }
  await dispatchTouch('touchEnd', []);
}

/** Returns the box of the first photo, once it has stopped moving. */
async function getFirstPhotoBox() {
  const image = await preview.page.getByRole('dialog').locator('img').first().elementHandle();
  await image.waitForElementState('stable');
  return image.boundingBox();
}

function getHeadingText() {
  return preview.page.getByRole('dialog').getByRole('heading').textContent();
}

test('a swipe moves the first photo out for the second', async () => {
  await dragFingers([120, -120]);

  expect((await getFirstPhotoBox()).x).toBeCloseTo(-VIEWPORT_WIDTH, 0);
  expect(await getHeadingText()).toBe('Photo 2 of 3');
});

test('a double tap zooms in 2.5 times', async () => {
  await preview.page.mouse.dblclick(CENTER.x, CENTER.y);

  expect((await getFirstPhotoBox()).width).toBeCloseTo(VIEWPORT_WIDTH * 2.5, 0);
});

test('after a pinch, a drag moves the zoomed photo and does not change it', async () => {
  await dragFingers([-30, -150], [30, 150]);
  const zoomedBox = await getFirstPhotoBox();

  await dragFingers([120, -120]);

  expect(zoomedBox.width).toBeGreaterThan(VIEWPORT_WIDTH * 2);
  expect((await getFirstPhotoBox()).x).toBeLessThan(zoomedBox.x - 100);
  expect(await getHeadingText()).toBe('Photo 1 of 3');
});
