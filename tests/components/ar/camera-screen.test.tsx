import { screen } from '@testing-library/react-native';

import { WELD_END, WELD_START } from '@/dev/fakes/ar/scene';
import {
  addPoints,
  changeScenario,
  getArLength,
  renderArScreen,
  tapCamera,
  waitForFrames,
} from '@/tests/support/ar-actions';
import { BLANK_RESULT, getButton } from '@/tests/support/calculator-queries';
import { setWindow } from '@/tests/support/simulate-phone';
import { pressButton } from '@/tests/support/user-actions';

/** Forms a right angle with the ends of the weld, 180 mm from one and 240 mm from the other. */
const CORNER = { x: WELD_END.x, z: WELD_START.z };

async function renderMeasuredWeld(points) {
  const app = await renderArScreen();
  await addPoints(app, points);
  return app;
}

test('measures between two taps', async () => {
  await renderArScreen();

  await tapCamera(95, 422);
  await tapCamera(295, 422);

  // 200 px × 550 mm distance / (422 px × √3 focal length) = 150.5 mm.
  expect(getArLength()).toHaveTextContent('150');
});

test('disables "Use" with one point', async () => {
  await renderMeasuredWeld([WELD_START]);

  expect(getButton('Use')).toBeDisabled();
});

test('follows further points', async () => {
  await renderMeasuredWeld([WELD_START, CORNER, WELD_END]);

  expect(getArLength()).toHaveTextContent('420');
});

test.each([844, 568])('undoes the last point on a screen %i px high', async (height) => {
  setWindow({ height });
  const { user } = await renderMeasuredWeld([WELD_START, CORNER, WELD_END]);

  await pressButton(user, 'Undo');

  expect(getArLength()).toHaveTextContent('180');
});

test('advises a tape for a short weld', async () => {
  await renderMeasuredWeld([WELD_START, CORNER]);

  expect(screen.getByText(/Too short for a good estimate/)).toBeOnTheScreen();
});

test('disables "Add point" while searching for a surface', async () => {
  await renderArScreen({ scenario: { arNoSurface: true } });

  expect(screen.getByText('Searching')).toBeOnTheScreen();
  expect(getButton('Add point')).toBeDisabled();
});

test('explains a tap that hits nothing', async () => {
  await renderArScreen({ scenario: { arNoSurface: true } });

  await tapCamera(195, 422);

  expect(screen.getByText(/No surface there/)).toBeOnTheScreen();
});

test.each([
  ['arInitializing', 'Move the phone slowly from side to side'],
  ['arInsufficientLight', 'Too dark. Add more light'],
  ['arExcessiveMotion', 'Move the phone more slowly'],
  ['arInsufficientFeatures', 'Add chalk marks beside the weld'],
  ['arRelocalizing', 'Point back at where you were measuring'],
  ['arCameraUnavailable', 'Another app is using the camera'],
  ['arTrackingLost', 'Hold still and aim at the weld'],
])('shows guidance under %s', async (flag, expectedGuidance) => {
  await renderArScreen({ scenario: { [flag]: true } });

  expect(screen.getByText(expectedGuidance)).toBeOnTheScreen();
});

test('offers no length while tracking is lost', async () => {
  const app = await renderMeasuredWeld();

  await changeScenario(app, { arTrackingLost: true });

  expect(getArLength()).toHaveTextContent(BLANK_RESULT);
  expect(getButton('Use')).toBeDisabled();
});

test('shows the length again when tracking returns', async () => {
  const app = await renderMeasuredWeld();

  await changeScenario(app, { arTrackingLost: true });
  await changeScenario(app, { arTrackingLost: false });

  expect(getArLength()).toHaveTextContent('300');
});

test('discards the points after an interruption, and says so', async () => {
  const app = await renderMeasuredWeld();

  await changeScenario(app, { arInterrupted: true });
  await changeScenario(app, { arInterrupted: false });

  expect(getArLength()).toHaveTextContent(BLANK_RESULT);
  expect(screen.getByText(/The camera was interrupted/)).toBeOnTheScreen();
});

test('measures after the retry of a camera error', async () => {
  const app = await renderArScreen({ scenario: { arSessionFailure: true } });
  await changeScenario(app, { arSessionFailure: false });

  await pressButton(app.user, 'Try again');
  await waitForFrames();
  await addPoints(app);

  expect(getArLength()).toHaveTextContent('300');
});

test("switches the camera's torch on", async () => {
  const { services, user } = await renderArScreen();

  await user.press(screen.getByRole('switch', { name: 'Torch' }));

  expect(screen.UNSAFE_getByType(services.arCamera.View).props.torchEnabled).toBe(true);
});

test('does not re-render the controls on a frame', async () => {
  await renderMeasuredWeld();
  const [closeProps, useProps] = [getButton('Close').props, getButton('Use').props];

  await waitForFrames();

  expect(getButton('Close').props).toBe(closeProps);
  expect(getButton('Use').props).toBe(useProps);
});
