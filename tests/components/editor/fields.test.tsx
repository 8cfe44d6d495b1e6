import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { FakeDatePickerView } from '@/dev/fakes/fake-date-picker';
import { getLocalToday } from '@/lib/i18n/local-date';
import {
  listPhotoPaths,
  openEditor,
  openNewReport,
  readStoredReport,
} from '@/tests/support/editor-actions';
import { flushPendingWork, renderApp } from '@/tests/support/render-app';
import { buildPhoto } from '@/tests/support/report-builders';
import { fillFields, getField, pressButton, replaceText } from '@/tests/support/user-actions';

async function selectDate(date) {
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
  await flushPendingWork();
}

test('saving stores the trimmed fields with today as the date', async () => {
  const { user, services } = await openNewReport();
  await fillFields(user, { Title: ' Boom ', Initials: 'JK ', 'Joint / WPS reference': ' ' });

  await pressButton(user, 'Save report');

  const report = await readStoredReport(services);
  expect(report).toMatchObject({ title: 'Boom', initials: 'JK', weldDate: getLocalToday() });
  expect(report.reference).toBeUndefined();
});

test('saving an edited report returns to the list', async () => {
  const { user } = await openEditor();
  await replaceText(user, 'Title', 'Renamed');

  await pressButton(user, 'Save report');

  expect(screen).toHavePathname('/reports');
  expect(screen.getByRole('button', { name: 'Renamed' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back', includeHiddenElements: true })).toBeNull();
});

test('a blank title is refused', async () => {
  const { user, services } = await openNewReport();
  await replaceText(user, 'Title', '  ');

  await pressButton(user, 'Save report');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
  expect(await readStoredReport(services)).toBeUndefined();
});

test.each([
  ['Title', 80],
  ['Initials', 10],
  ['Joint / WPS reference', 60],
  ['Project description', 2000],
])('%s over %i characters gets an inline error and is not cut', async (label, limit) => {
  const { user } = await openNewReport();
  const text = 'x'.repeat(limit + 1);

  await replaceText(user, label, text);
  await flushPendingWork();

  expect(screen.getByRole('alert')).toHaveTextContent(`Use at most ${limit} characters.`);
  expect(getField(label)).toHaveDisplayValue(text);
});

test('a failed validation focuses the first invalid field', async () => {
  const { user } = await openEditor();
  await fillFields(user, { 'Project description': 'x'.repeat(2001), Initials: 'x'.repeat(11) });

  await pressButton(user, 'Save report');

  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Initials');
});

test('a date from the inline calendar is saved', async () => {
  const { user, services } = await openEditor();
  await pressButton(user, 'Welding date');
  await selectDate('2026-02-14');
  await pressButton(user, 'Done');

  await pressButton(user, 'Save report');

  expect((await readStoredReport(services)).weldDate).toBe('2026-02-14');
});

test('a modal date picker closes on a selection', async () => {
  const datePicker = { View: FakeDatePickerView, presentation: 'modal' };
  const services = { ...createFakeServices(), datePicker };
  const { user } = await renderApp({ services, route: '/reports' });
  await pressButton(user, 'New report');
  await pressButton(user, 'Welding date');

  await selectDate('2026-02-14');

  expect(screen.queryByTestId('date-picker')).toBeNull();
  expect(screen.getByText('14 Feb 2026')).toBeOnTheScreen();
});

test('a date after today is refused, and the picker opens on today', async () => {
  const { user, services } = await openEditor({ weldDate: '2999-01-01' });

  await pressButton(user, 'Save report');

  expect(screen.getAllByText('The welding date cannot be after today.')).not.toHaveLength(0);
  expect(screen.getByTestId('date-picker')).toHaveDisplayValue(getLocalToday());
  expect((await readStoredReport(services)).revision).toBe(1);
});

test('a save that failed on a full disk can be repeated', async () => {
  const { user, services } = await openEditor();
  await replaceText(user, 'Title', 'Renamed');
  services.scenario.diskFull = true;
  await pressButton(user, 'Save report');
  expect(screen.getByText(/storage is full, so nothing was saved/)).toBeOnTheScreen();

  services.scenario.diskFull = false;
  await pressButton(user, 'Save report');

  expect((await readStoredReport(services)).title).toBe('Renamed');
});

test('"Delete report" removes the report and the photos of its draft', async () => {
  const { user, services } = await openEditor({ photos: [buildPhoto()] });
  await pressButton(user, 'Camera');

  await pressButton(user, 'Delete report');
  await pressButton(user, 'Delete');

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  expect(listPhotoPaths(services)).toEqual([]);
});
