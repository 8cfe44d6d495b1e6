import { screen } from '@testing-library/react-native';

import {
  openEditor,
  openReportView,
  readStoredReport,
  waitForAutosave,
} from '@/tests/support/editor-actions';
import { renderApp, restartApp } from '@/tests/support/render-app';
import { buildPass } from '@/tests/support/report-builders';
import {
  fillFields,
  getField,
  openTab,
  pressButton,
  pressRadio,
  replaceText,
} from '@/tests/support/user-actions';

const TIMED_READINGS = {
  speedMode: 'lengthTime',
  currentA: 200,
  voltageV: 25,
  lengthMm: 300,
  lengthSource: 'manual',
  timeS: 60,
};

async function saveBothEditors(user) {
  await pressButton(user, 'Save pass');
  await pressButton(user, 'Save report');
}

test('an edited pass keeps its id, time and basis', async () => {
  const pass = buildPass({ heatInputBasis: 'withoutK' });
  const { user, services } = await openEditor({ passes: [pass] });
  await pressButton(user, 'Pass 1');

  await fillFields(user, { Current: '250', 'Note (optional)': 'Repair' });
  await pressRadio(user, 'Cap');
  await saveBothEditors(user);

  expect((await readStoredReport(services)).passes).toMatchObject([
    {
      id: pass.id,
      recordedAt: pass.recordedAt,
      heatInputBasis: 'withoutK',
      heatInputKjMm: expect.closeTo(1.25),
      layer: 'cap',
      note: 'Repair',
    },
  ]);
});

test('an untouched pass stays identical, also in inches', async () => {
  const pass = buildPass({ readings: TIMED_READINGS, k: 0.73, interpassTemperatureC: 151 });
  const preferences = { lengthUnit: 'in' };
  const { user, services } = await openEditor({ passes: [pass] }, { preferences });

  await pressButton(user, 'Pass 1');
  await saveBothEditors(user);

  expect((await readStoredReport(services)).passes).toEqual([pass]);
});

test('a new pass continues from the last one, without its time and note', async () => {
  const lastPass = buildPass({ readings: TIMED_READINGS, note: 'Tack' });
  const { user } = await openEditor({ passes: [buildPass(), lastPass] });

  await pressButton(user, 'Add pass');

  expect(getField('Length')).toHaveDisplayValue('300');
  expect(getField('Time')).toHaveDisplayValue('');
  expect(getField('Note (optional)')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Save pass' })).toBeDisabled();
});

test('a first pass starts from the Calculator tab, and leaves it untouched', async () => {
  const { user } = await renderApp();
  await replaceText(user, 'Current', '187');
  await openTab(user, 'Reports');
  await pressButton(user, 'New report');
  await replaceText(user, 'Title', 'Boom');

  await pressButton(user, 'Add pass');
  expect(getField('Current')).toHaveDisplayValue('187');
  await replaceText(user, 'Current', '99');
  await saveBothEditors(user);
  await openTab(user, 'Calculator');

  expect(getField('Current')).toHaveDisplayValue('187');
});

test('a first pass does not take the time that the Calculator tab can still save', async () => {
  const { user } = await renderApp();
  await pressRadio(user, 'Length + time');
  await fillFields(user, { Length: '300', Time: '60' });
  await openTab(user, 'Reports');
  await pressButton(user, 'New report');

  await pressButton(user, 'Add pass');

  expect(getField('Time')).toHaveDisplayValue('');
});

test('editing the limits of a pass does not make its basis the preference', async () => {
  const passes = [buildPass({ heatInputBasis: 'withoutK', targetMax: 1 })];
  const { user, services } = await openEditor({ passes });
  await pressButton(user, 'Pass 1');
  await pressButton(user, 'Target');
  await replaceText(user, 'Max', '1.2');
  await pressButton(user, 'Set target');
  await saveBothEditors(user);

  await restartApp(services);

  expect(screen.getByText('Heat input · with k')).toBeOnTheScreen();
});

test('an invalid temperature is refused', async () => {
  const { user } = await openEditor({ passes: [buildPass()] });
  await pressButton(user, 'Pass 1');
  await replaceText(user, 'Interpass (optional)', '601');

  await pressButton(user, 'Save pass');

  expect(screen.getByText('Check the interpass temperature and the note.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/report/pass');
});

test('discarding a changed pass leaves the draft as it was', async () => {
  const pass = buildPass();
  const { user, services } = await openEditor({ passes: [pass] });
  await pressButton(user, 'Pass 1');
  await replaceText(user, 'Current', '250');

  await pressButton(user, 'Back');
  await pressButton(user, 'Discard changes');
  await pressButton(user, 'Save report');

  expect((await readStoredReport(services)).passes).toEqual([pass]);
});

test('typed readings survive a kill, together with the report editor', async () => {
  const { user, services } = await openEditor({ passes: [buildPass()] });
  await pressButton(user, 'Pass 1');
  await user.type(getField('Voltage'), '5', { skipBlur: true });
  await waitForAutosave();

  const restarted = await restartApp(services);
  await saveBothEditors(restarted.user);

  expect((await readStoredReport(services)).passes).toMatchObject([
    { readings: { voltageV: 25.05 } },
  ]);
});

test('a running timer survives a kill, and its pass goes to the report', async () => {
  const passes = [buildPass({ readings: TIMED_READINGS })];
  const { user, services, report } = await openReportView({ passes });
  await pressButton(user, 'Add pass');
  await pressButton(user, 'Start timer');

  const restarted = await restartApp(services);
  jest.setSystemTime(Date.now() + 45_000);
  await pressButton(restarted.user, 'Arc time');
  await pressButton(restarted.user, 'Stop');
  await pressButton(restarted.user, 'Save pass');

  expect(screen).toHavePathname(`/report/${report.id}`);
  expect((await readStoredReport(services)).passes[1].readings.timeS).toBeGreaterThanOrEqual(45);
});

test('"Add pass" in the view saves straight to the report', async () => {
  const { user, services, report } = await openReportView({ passes: [buildPass()] });

  await pressButton(user, 'Add pass');
  await pressButton(user, 'Save pass');

  expect(screen).toHavePathname(`/report/${report.id}`);
  expect(screen.getByText('Pass 2 saved.')).toBeOnTheScreen();
  expect((await readStoredReport(services)).passes).toHaveLength(2);
});

test('a pass that was saved just before a kill does not reopen', async () => {
  const { user, services } = await openReportView();
  await pressButton(user, 'Add pass');
  await replaceText(user, 'Current', '180');
  await waitForAutosave();
  const storedEdit = services.values.get('passEditorDraft');
  await pressButton(user, 'Save pass');
  services.values.set('passEditorDraft', storedEdit);

  await restartApp(services);

  expect(screen).toHavePathname('/');
});

test('a full disk keeps the pass editor open with its readings', async () => {
  const { user, services } = await openReportView();
  await pressButton(user, 'Add pass');
  await replaceText(user, 'Current', '180');
  services.scenario.diskFull = true;

  await pressButton(user, 'Save pass');

  expect(screen.getByText(/storage is full, so nothing was saved/)).toBeOnTheScreen();
  expect(getField('Current')).toHaveDisplayValue('180');
});
