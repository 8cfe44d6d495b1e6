import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import FinderRoute from '@/app/(tabs)/finder';
import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { getSliderX, layOutSlider } from '@/tests/support/drag-slider';
import { flushPendingWork, renderApp } from '@/tests/support/render-app';
import { getField, getTab, openTab, replaceText } from '@/tests/support/user-actions';

async function stepCurrentSlider() {
  act(() => getByGestureTestId('Current slider').handlers.onUpdate({ x: getSliderX(1) }));
  await flushPendingWork();
}

test('the app opens on the Calculator', async () => {
  await renderApp();

  expect(getTab('Calculator')).toBeSelected();
});

test.each(['Finder', 'Reports', 'Settings'])('one tap opens %s', async (name) => {
  const { user } = await renderApp();

  await openTab(user, name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('a tab keeps its state while another is open', async () => {
  const { user } = await renderApp();
  await replaceText(user, 'Current', '187');

  await openTab(user, 'Settings');
  await openTab(user, 'Calculator');

  expect(getField('Current')).toHaveDisplayValue('187');
});

test('an unknown link leads to the Calculator', async () => {
  await renderApp({ route: '/no-such-screen' });

  expect(getTab('Calculator')).toBeSelected();
});

test('start-up reads no report data', async () => {
  const services = createFakeServices();
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');
  const list = jest.spyOn(services.fileStore, 'list');

  await renderApp({ services });

  expect(getItem.mock.calls.flat().filter((key) => /^(reports|passes|photos)/.test(key))).toEqual(
    [],
  );
  expect(list).not.toHaveBeenCalled();
});

test('a slider step commits once', async () => {
  const onRender = jest.fn();
  await renderApp({
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    ),
  });
  await layOutSlider('Current slider');
  onRender.mockClear();

  await stepCurrentSlider();

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('a slider step does not re-render a visited tab', async () => {
  const onRender = jest.fn();
  const ProfiledFinder = () => (
    <Profiler id="finder" onRender={onRender}>
      <FinderRoute />
    </Profiler>
  );
  const { user } = await renderApp({ routeOverrides: { '(tabs)/finder': ProfiledFinder } });
  await openTab(user, 'Finder');
  await openTab(user, 'Calculator');
  await layOutSlider('Current slider');
  const renderCount = onRender.mock.calls.length;

  await stepCurrentSlider();

  expect(renderCount).toBeGreaterThan(0);
  expect(onRender).toHaveBeenCalledTimes(renderCount);
});
