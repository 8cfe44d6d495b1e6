import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices } from '@/dev/fakes/create-fake-services';
import {
  listPhotoPaths,
  openEditor,
  openNewReport,
  readStoredReport,
  waitForAutosave,
} from '@/tests/support/editor-actions';
import { flushPendingWork, renderApp, restartApp } from '@/tests/support/render-app';
import { setAppState } from '@/tests/support/simulate-phone';
import { getField, pressButton, replaceText } from '@/tests/support/user-actions';

const DISCARD_QUESTION = 'Discard your changes?';

test('leaving without changes does not ask', async () => {
  const { user, report } = await openEditor();

  await pressButton(user, 'Back');

  expect(screen).toHavePathname(`/report/${report.id}`);
});

test('a change that was typed back is not a change', async () => {
  const { user, report } = await openEditor();
  await replaceText(user, 'Title', 'Other');
  await replaceText(user, 'Title', report.title);

  await pressButton(user, 'Back');

  expect(screen).toHavePathname(`/report/${report.id}`);
});

test('the system back action asks, and "Keep editing" keeps the text', async () => {
  const { user } = await openNewReport();
  await replaceText(user, 'Title', 'Boom');

  act(() => router.back());
  await flushPendingWork();
  expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
  await pressButton(user, 'Keep editing');

  expect(getField('Title')).toHaveDisplayValue('Boom');
});

test('discarding leaves the stored report as it was, and removes new photos', async () => {
  const { user, services, report } = await openEditor();
  await replaceText(user, 'Title', 'Other');
  await pressButton(user, 'Camera');

  await pressButton(user, 'Back');
  await pressButton(user, 'Discard changes');

  expect(screen).toHavePathname(`/report/${report.id}`);
  expect(await readStoredReport(services)).toEqual(report);
  expect(listPhotoPaths(services)).toEqual([]);
});

test('the editor starts empty after another report was left', async () => {
  const { user } = await openEditor();
  await pressButton(user, 'Back');
  await pressButton(user, 'Back');

  await pressButton(user, 'New report');

  expect(getField('Title')).toHaveDisplayValue('');
});

test.each([
  ['the autosave', waitForAutosave],
  ['backgrounding', () => setAppState('background')],
])('text in a focused field survives a kill after %s', async (_name, triggerWrite) => {
  const { user, services } = await openNewReport();
  await user.type(getField('Title'), 'Boom', { skipBlur: true });
  await triggerWrite();

  await restartApp(services);

  expect(getField('Title')).toHaveDisplayValue('Boom');
  expect(screen.getByText('Your unsaved changes are back.')).toBeOnTheScreen();
});

test('after a double tap on "New report" the draft is still stored', async () => {
  const { user, services } = await renderApp({ route: '/reports' });
  const button = screen.getByRole('button', { name: 'New report' });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushPendingWork();
  await replaceText(user, 'Title', 'Boom');
  await waitForAutosave();

  await restartApp(services);

  expect(getField('Title')).toHaveDisplayValue('Boom');
});

test('a draft whose report fails to load at start-up reopens after a retry', async () => {
  const { user, services } = await openNewReport();
  await replaceText(user, 'Title', 'Boom');
  await waitForAutosave();
  services.scenario.fileListFailure = true;
  const restarted = await restartApp(services, { route: '/reports' });
  services.scenario.fileListFailure = false;

  await pressButton(restarted.user, 'Try again');

  expect(getField('Title')).toHaveDisplayValue('Boom');
});

test('leaving a restored draft asks first', async () => {
  const { user, services } = await openEditor();
  await replaceText(user, 'Title', 'Other');
  await waitForAutosave();
  const restarted = await restartApp(services);

  await pressButton(restarted.user, 'Back');
  await pressButton(restarted.user, 'Discard changes');

  expect(screen).toHavePathname('/reports');
});

test.each([[['Save report']], [['Back', 'Discard changes']]])(
  'the editor does not reopen after %j',
  async (buttonNames) => {
    const { user, services } = await openNewReport();
    await replaceText(user, 'Title', 'Boom');
    for (const name of buttonNames) await pressButton(user, name);
    await waitForAutosave();

    await restartApp(services);

    expect(screen).toHavePathname('/');
  },
);

test('start-up without a draft reads no report data', async () => {
  const services = createFakeServices();
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');
  const list = jest.spyOn(services.fileStore, 'list');

  await renderApp({ services });

  expect(getItem).toHaveBeenCalledWith('editorDraft');
  expect(getItem).not.toHaveBeenCalledWith('reports');
  expect(list).not.toHaveBeenCalled();
});

test.each(['editorDraft', 'passEditorDraft'])('an unreadable %s is reported once', async (key) => {
  const services = createFakeServices({ values: new Map([[key, '{"version":1,"da']]) });

  await renderApp({ services });
  expect(screen.getByText(/could not be recovered/)).toBeOnTheScreen();
  await restartApp(services);

  expect(screen.queryByText(/could not be recovered/)).toBeNull();
});

test('a draft that cannot be written is reported', async () => {
  const { user, services } = await openNewReport();
  services.scenario.diskFull = true;

  await replaceText(user, 'Title', 'Boom');
  await waitForAutosave();

  expect(screen.getByText(/last change could not be stored/)).toBeOnTheScreen();
});

test.each(['/report/edit', '/report/pass'])('a link to %s opens the list', async (route) => {
  await renderApp({ route });

  expect(screen).toHavePathname('/reports');
});
