import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openReportView } from '@/tests/support/editor-actions';
import { flushPendingWork } from '@/tests/support/render-app';
import { buildPhoto } from '@/tests/support/report-builders';
import { pressButton } from '@/tests/support/user-actions';

async function openViewer() {
  const photos = [buildPhoto({ caption: 'Root' }), buildPhoto({ caption: 'Cap' })];
  const app = await openReportView({ photos });
  await pressButton(app.user, 'Photo 1 of 2');
  return app;
}

async function fireGesture(testId, event, startEvent = {}) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE, ...startEvent },
    { state: State.ACTIVE, ...event },
    { state: State.END, ...event },
  ];
  await act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await flushPendingWork();
}

test('"Next photo" shows the next position and caption', async () => {
  const { user } = await openViewer();

  await pressButton(user, 'Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test.each([
  [-400, 'Photo 2 of 2'],
  [-20, 'Photo 1 of 2'],
  [400, 'Photo 1 of 2'],
])('a swipe of %i points from the first photo shows "%s"', async (translationX, name) => {
  await openViewer();

  await fireGesture('photo-pan', { translationX, velocityX: 0 });

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('a drag on a zoomed photo does not change the photo', async () => {
  await openViewer();
  await fireGesture('photo-pinch', { scale: 2 }, { scale: 1 });

  await fireGesture('photo-pan', { translationX: -400, velocityX: 0 });

  expect(screen.getByRole('heading', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
});

test('a file that does not load gets a placeholder', async () => {
  await openReportView({ photos: [buildPhoto()] });

  fireEvent(screen.getByTestId('photo-image'), 'error', { nativeEvent: { error: 'Not found' } });

  expect(screen.getByText('Photo not found')).toBeOnTheScreen();
});
