import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushPendingWork } from './render-app';

const TRACK_WIDTH = 200;
const TRACK_INSET = 12;

export async function layOutSlider(label) {
  const layout = { width: TRACK_WIDTH + 2 * TRACK_INSET };
  fireEvent(screen.getByRole('adjustable', { name: label }), 'layout', { nativeEvent: { layout } });
  await flushPendingWork();
}

export function getSliderX(fraction) {
  return TRACK_INSET + fraction * TRACK_WIDTH;
}

/** Drags the thumb to `fraction` (0..1) of the track and releases it. */
export async function dragSlider(label, fraction) {
  await layOutSlider(label);
  const x = getSliderX(fraction);
  await act(() =>
    fireGestureHandler(getByGestureTestId(label), [
      { state: State.BEGAN },
      { state: State.ACTIVE, x },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
  await flushPendingWork();
}
