import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { renderFinder } from '@/tests/support/finder-actions';
import { restartApp } from '@/tests/support/render-app';
import {
  getField,
  openTab,
  pressButton,
  pressRadio,
  setTarget,
} from '@/tests/support/user-actions';

const RANGE_DRAFT = { target: { min: 1, max: 1.4 } };

const getAnswer = () => screen.getByTestId('solved-value');

test('a tapped row becomes the answer', async () => {
  const { user } = await renderFinder({ draft: RANGE_DRAFT });

  await pressRadio(user, '1.30 kJ/mm, 300.9 A');

  expect(getAnswer()).toHaveTextContent('300.9');
});

test('the answer becomes a known value when the unknown changes', async () => {
  const { user } = await renderFinder();

  await pressRadio(user, 'Speed');

  expect(getField('Current')).toHaveDisplayValue('277.8');
});

test('the card gives the pace', async () => {
  await renderFinder();

  expect(screen.getByTestId('pace-value')).toHaveTextContent('60.0');
});

test('a k from the k sheet changes the answer', async () => {
  const { user } = await renderFinder();

  await pressButton(user, 'Factor k');
  await user.paste(getField('Factor k'), '0.5');
  await pressButton(user, 'Apply');

  expect(getAnswer()).toHaveTextContent('333.3');
});

test('an answer outside the input range is explained instead of shown', async () => {
  await renderFinder({ draft: { entries: { speedMmMin: 800 } } });

  expect(getAnswer()).toHaveTextContent('–');
  expect(screen.getByRole('alert')).toHaveTextContent(/needs more than 2000 A/);
});

test('one tap fills an empty voltage from the load line', async () => {
  const entries = { currentA: 100, voltageV: null };
  const { user } = await renderFinder({ draft: { unknown: 'speedMmMin', entries } });

  await pressButton(user, 'Start with a typical 14.0 V');

  expect(getField('Voltage')).toHaveDisplayValue('14.0');
});

test('the chart has a text alternative with the selected point', async () => {
  await renderFinder();

  expect(screen.getByRole('img', { name: /Selected: 277.8 A at 100 mm\/min/ })).toBeOnTheScreen();
});

test('the draft survives a restart', async () => {
  const { user, services } = await renderFinder();
  await user.paste(getField('Travel speed'), '50');

  await restartApp(services, { route: '/finder' });

  expect(getAnswer()).toHaveTextContent('138.9');
});

test('a keystroke commits once', async () => {
  const onRender = jest.fn();
  await renderFinder({
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    ),
  });
  onRender.mockClear();

  fireEvent.changeText(getField('Travel speed'), '110');

  expect(onRender).toHaveBeenCalledTimes(1);
});

test("the first choice of a basis in the Calculator also becomes the Finder's", async () => {
  const { user } = await renderFinder({ route: '/' });

  await setTarget(user, { max: '2', basis: 'No k · ASME, AWS' });
  await openTab(user, 'Finder');

  expect(getAnswer()).toHaveTextContent('166.7');
});
