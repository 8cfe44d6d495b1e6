import { fireEvent, screen } from '@testing-library/react-native';

import { getLocalToday } from '@/lib/i18n/local-date';
import { getButton } from '@/tests/support/calculator-queries';
import { flushPendingWork, renderApp } from '@/tests/support/render-app';
import {
  createServicesWithReports,
  readStoredReports,
  renderWithReports,
} from '@/tests/support/render-with-reports';
import { buildPass } from '@/tests/support/report-builders';
import { fillFields, getField, pressButton, pressRadio } from '@/tests/support/user-actions';

const TITLE = 'Gate post';

/** Opens the sheet on a pass of 0.80 kJ/mm (200 A, 25 V, 300 mm in 60 s) with all details. */
async function openFilledSheet(overridesList = [{ title: TITLE }]) {
  const app = await renderWithReports(overridesList);
  await pressRadio(app.user, 'Length + time');
  await fillFields(app.user, { Current: '200', Voltage: '25', Length: '300', Time: '60' });
  await pressButton(app.user, 'Save to report');
  await pressRadio(app.user, 'Fill');
  await fillFields(app.user, { 'Interpass (optional)': '140', 'Note (optional)': ' Side A ' });
  return app;
}

async function saveToNewReport(user, title) {
  await pressButton(user, 'New report');
  await fillFields(user, { Title: title });
  await pressButton(user, 'Create and save');
}

async function readPasses(services) {
  return (await readStoredReports(services)).flatMap((report) => report.passes);
}

function expectDetailFields(temperature, note) {
  expect(getField('Interpass (optional)')).toHaveDisplayValue(temperature);
  expect(getField('Note (optional)')).toHaveDisplayValue(note);
}

test('stores the readings, result and details, and names the pass in a toast', async () => {
  const { services, user } = await openFilledSheet();

  await pressButton(user, TITLE);

  expect(screen.getByText('Pass 1 saved: 0.80 kJ/mm')).toBeOnTheScreen();
  expect(await readPasses(services)).toMatchObject([
    {
      readings: { currentA: 200, voltageV: 25, lengthMm: 300, timeS: 60 },
      heatInputKjMm: expect.closeTo(0.8),
      layer: 'fill',
      interpassTemperatureC: 140,
      note: 'Side A',
    },
  ]);
});

test('clears the time, temperature and note, and keeps the length and layer', async () => {
  const { user } = await openFilledSheet();

  await pressButton(user, TITLE);

  expect(getField('Time')).toHaveDisplayValue('');
  expect(getField('Length')).toHaveDisplayValue('300');
  await fillFields(user, { Time: '50' });
  await pressButton(user, 'Save to report');
  expectDetailFields('', '');
  expect(screen.getByRole('radio', { name: 'Fill' })).toBeChecked();
});

test('clears the layer when its segment is pressed again', async () => {
  const { user } = await openFilledSheet();

  await pressRadio(user, 'Fill');

  expect(screen.queryByRole('radio', { name: /Root|Fill|Cap/, checked: true })).toBeNull();
});

test('Undo removes the pass and puts the cleared values back', async () => {
  const { services, user } = await openFilledSheet();
  await pressButton(user, TITLE);

  await pressButton(user, 'Undo');

  expect(await readStoredReports(services)).toMatchObject([{ title: TITLE, passes: [] }]);
  expect(getField('Time')).toHaveDisplayValue('60.0');
  await pressButton(user, 'Save to report');
  expectDetailFields('140', ' Side A ');
});

test('a failed Undo says that the pass is still stored', async () => {
  const { services, user } = await openFilledSheet();
  await pressButton(user, TITLE);
  services.scenario.diskFull = true;

  await pressButton(user, 'Undo');

  expect(screen.getByText(/Pass 1 could not be removed/)).toBeOnTheScreen();
  expect(getField('Time')).toHaveDisplayValue('');
});

test('creates a report of today from a trimmed title', async () => {
  const { services, user } = await openFilledSheet([]);

  await saveToNewReport(user, ` ${TITLE} `);

  expect(await readStoredReports(services)).toMatchObject([
    { title: TITLE, weldDate: getLocalToday(), passes: [{ layer: 'fill' }] },
  ]);
});

test.each([
  ['  ', 'Enter a title.'],
  ['x'.repeat(81), 'Use at most 80 characters.'],
])('refuses the title %j', async (title, expectedError) => {
  const { services, user } = await openFilledSheet([]);

  await saveToNewReport(user, title);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(await readStoredReports(services)).toEqual([]);
});

test('a double tap saves once', async () => {
  const { services } = await openFilledSheet();
  const option = getButton(TITLE);

  fireEvent.press(option);
  fireEvent.press(option);
  await flushPendingWork();

  expect(await readPasses(services)).toHaveLength(1);
});

test('a full disk keeps the sheet and its values, and the next tap saves', async () => {
  const { services, user } = await openFilledSheet();
  services.scenario.diskFull = true;

  await pressButton(user, TITLE);

  expect(screen.getByText(/storage is full, so nothing was saved/)).toBeOnTheScreen();
  expectDetailFields('140', ' Side A ');
  services.scenario.diskFull = false;
  await pressButton(user, TITLE);
  expect(await readPasses(services)).toHaveLength(1);
});

test('refuses pass 201', async () => {
  const passes = Array.from({ length: 200 }, () => buildPass());
  const { user } = await openFilledSheet([{ title: TITLE, passes }]);

  await pressButton(user, TITLE);

  expect(screen.getByText(/A report holds up to 200 passes/)).toBeOnTheScreen();
});

test('saves nothing while the temperature is out of range', async () => {
  const { services, user } = await openFilledSheet();
  await fillFields(user, { 'Interpass (optional)': '601' });

  await pressButton(user, TITLE);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a temperature from -50 to 600 °C.');
  expect(await readPasses(services)).toEqual([]);
});

describe('with five reports', () => {
  const overridesList = [1, 2, 3, 4, 5].map((day) => ({
    title: `Joint ${day}`,
    updatedAt: `2026-03-0${day}T10:00:00.000Z`,
  }));
  const listTitles = () => screen.getAllByText(/^Joint/).map((text) => text.props.children);

  test('lists the four last used, latest first', async () => {
    await openFilledSheet(overridesList);

    expect(listTitles()).toEqual(['Joint 5', 'Joint 4', 'Joint 3', 'Joint 2']);
  });

  test('finds the fifth by search', async () => {
    const { user } = await openFilledSheet(overridesList);

    await fillFields(user, { 'Search reports': 'joint 1' });

    expect(listTitles()).toEqual(['Joint 1']);
  });
});

test('reads no report data until the sheet is opened', async () => {
  const { services } = await createServicesWithReports([{ title: TITLE }]);
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');
  const { user } = await renderApp({ services });
  expect(getItem).not.toHaveBeenCalledWith('reports');

  await pressButton(user, 'Save to report');

  expect(getItem).toHaveBeenCalledWith('reports');
});
