import { createArSession } from '@/hooks/ar-session';
import { buildFrame, buildHit } from '@/tests/support/ar-builders';

let session;
let camera;

/** Delivers a frame with every anchor that the camera was asked to add. */
function deliverAnchors() {
  const anchors = camera.addAnchor.mock.calls.map(([id, ...position]) => ({
    id,
    position,
    isTracked: true,
  }));
  session.receiveFrame(buildFrame({ anchors }));
}

/** Taps, and lets the camera calls finish without delivering a frame. */
async function tapCenter() {
  void session.addPoint(0.5, 0.5);
  await jest.advanceTimersByTimeAsync(0);
}

async function addPoint() {
  await tapCenter();
  deliverAnchors();
}

beforeEach(() => {
  jest.useFakeTimers();
  camera = {
    raycast: jest.fn(async () => [buildHit('plane', [0, 0, -1])]),
    addAnchor: jest.fn(async () => {}),
    removeAnchor: jest.fn(async () => {}),
  };
  session = createArSession();
  session.setCamera(camera);
  session.receiveFrame(buildFrame());
});

afterEach(() => jest.useRealTimers());

test.each([
  [499, true],
  [500, false],
])('%i ms after receipt, a frame is kept: %s', (ageMs, isKept) => {
  jest.advanceTimersByTime(ageMs);

  expect(session.getState().frame !== undefined).toBe(isKept);
});

test('keeps a point out of the path until a frame contains its anchor', async () => {
  await tapCenter();

  session.receiveFrame(buildFrame());
  expect(session.getState().anchorIds).toHaveLength(0);
  deliverAnchors();
  expect(session.getState().anchorIds).toHaveLength(1);
});

test('adds one point for a double tap', async () => {
  await tapCenter();
  await tapCenter();

  expect(camera.addAnchor).toHaveBeenCalledTimes(1);
});

test('does not call the camera while it is not tracking', async () => {
  session.receiveFrame(buildFrame({ trackingState: 'limited' }));

  await tapCenter();

  expect(camera.raycast).not.toHaveBeenCalled();
});

test('stops at 24 points', async () => {
  for (let index = 0; index < 25; index += 1) await addPoint();

  expect(session.getState().anchorIds).toHaveLength(24);
});

test.each([
  ['raycast finds nothing', () => camera.raycast.mockResolvedValue([])],
  ['raycast never settles', () => camera.raycast.mockReturnValue(new Promise(() => {}))],
  ['addAnchor rejects', () => camera.addAnchor.mockRejectedValue(new Error('Not tracking'))],
  ['the anchor never appears', () => {}],
])('reports a miss within 1 s if %s', async (_cause, arrangeCause) => {
  arrangeCause();

  await tapCenter();
  await jest.advanceTimersByTimeAsync(1000);

  expect(session.getState()).toMatchObject({ problem: 'missed', anchorIds: [] });
});

test('accepts the next tap after a miss', async () => {
  camera.raycast.mockResolvedValueOnce([]);
  await tapCenter();

  await addPoint();

  expect(session.getState()).toMatchObject({ problem: undefined, anchorIds: [expect.any(String)] });
});

test('clears a miss after 3 s', async () => {
  camera.raycast.mockResolvedValue([]);
  await tapCenter();

  jest.advanceTimersByTime(3000);

  expect(session.getState().problem).toBeUndefined();
});

test('removes the anchor of an undone point', async () => {
  await addPoint();

  session.removeLastPoint();

  expect(camera.removeAnchor).toHaveBeenCalledWith(camera.addAnchor.mock.calls[0][0]);
});

test('discards a point that was being added during an interruption', async () => {
  await tapCenter();

  session.handleInterruption();
  deliverAnchors();
  await jest.advanceTimersByTimeAsync(1000);

  expect(session.getState()).toMatchObject({ problem: 'interrupted', anchorIds: [] });
});

test('switches the torch off on an interruption', () => {
  session.toggleTorch();

  session.handleInterruption();

  expect(session.getState().isTorchOn).toBe(false);
});
