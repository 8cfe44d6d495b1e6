import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getPhotoPath } from '@/lib/reports/photo-path';
import { getSnapshotPath } from '@/lib/reports/snapshot-path';
import { getButton } from '@/tests/support/calculator-queries';
import { flushPendingWork, renderApp } from '@/tests/support/render-app';
import {
  createServicesWithReports,
  renderReportView,
  renderWithReports,
} from '@/tests/support/render-with-reports';
import { buildPass, buildPhoto } from '@/tests/support/report-builders';
import { advanceTime } from '@/tests/support/simulate-phone';
import { openTab, pressButton } from '@/tests/support/user-actions';

const PRINT_TIMEOUT_MS = 90_000;

/** At 25 V and 300 mm/min with k = 0.8, each ampere gives 0.004 kJ/mm. */
function buildPassAt(currentA, overrides) {
  const readings = { speedMode: 'speed', currentA, voltageV: 25, speedMmMin: 300 };
  return buildPass({ readings, ...overrides });
}

describe('statistics', () => {
  const passes = [
    buildPassAt(150),
    buildPassAt(200, { targetMax: 1 }),
    buildPassAt(325, { targetMax: 1 }),
  ];

  test('shows the minimum, mean and maximum', async () => {
    await renderReportView({ passes });

    expect(screen.getByTestId('min-heat-input')).toHaveTextContent('0.60');
    expect(screen.getByTestId('average-heat-input')).toHaveTextContent('0.90');
    expect(screen.getByTestId('max-heat-input')).toHaveTextContent('1.30');
  });

  test('counts the passes outside target and not checked', async () => {
    await renderReportView({ passes });

    expect(screen.getByText('1 outside target')).toBeOnTheScreen();
    expect(screen.getByText('1 not checked')).toBeOnTheScreen();
  });

  test('names the passes outside target in the text alternative of the chart', async () => {
    await renderReportView({ passes });

    expect(screen.getByRole('img', { name: /Passes outside target: 3\.$/ })).toBeOnTheScreen();
  });

  test('adds the digit that explains a maximum just above its limit', async () => {
    await renderReportView({ passes: [buildPassAt(251, { targetMax: 1 })] });

    expect(screen.getByTestId('max-heat-input')).toHaveTextContent('1.004');
  });

  test('says that the bases are mixed, and shows the factor of each pass', async () => {
    await renderReportView({ passes: [buildPass(), buildPass({ heatInputBasis: 'withoutK' })] });

    expect(screen.getByText(/Some passes use k and some do not/)).toBeOnTheScreen();
    expect(screen.getByText('k 0.80')).toBeOnTheScreen();
    expect(screen.getByText('No k')).toBeOnTheScreen();
  });
});

test('a pass shows its readings, verdict, target, temperature, AR mark and note', async () => {
  const pass = buildPass({
    readings: { speedMode: 'energy', energyKj: 300, lengthMm: 300, lengthSource: 'ar' },
    targetMin: 0.9,
    layer: 'root',
    interpassTemperatureC: 140,
    note: 'Side A',
  });

  await renderReportView({ passes: [pass] });

  expect(screen.getByTestId('pass-row')).toHaveTextContent(
    /Root · MAG.*Below≈0\.80kJ\/mm300 kJ · 300 mmTarget ≥ 0\.90 · 140 °C · AR estimateSide A/,
  );
});

test('opens a photo beyond the first six after Show all', async () => {
  const { user } = await renderReportView({
    photos: Array.from({ length: 7 }, () => buildPhoto()),
  });

  await pressButton(user, 'Show all');
  await pressButton(user, 'Photo 7 of 7');

  expect(screen.getByRole('heading', { name: 'Photo 7 of 7' })).toBeOnTheScreen();
});

test('updates when the report changes', async () => {
  const { user, reports } = await renderWithReports([{ passes: [buildPass()] }]);
  await pressButton(user, 'Save to report');
  await pressButton(user, reports[0].title);
  await openTab(user, 'Reports');
  await pressButton(user, reports[0].title);
  expect(screen.getByRole('heading', { name: '2 passes' })).toBeOnTheScreen();

  await pressButton(user, 'Undo');

  expect(screen.getByRole('heading', { name: '1 pass' })).toBeOnTheScreen();
});

test.each([
  ['missing', undefined, /no longer on this phone/],
  ['damaged', '{"version":1,"da', /damaged and cannot be read/],
  ['of a newer format', '{"version":2,"data":{}}', /newer version of the app/],
])('explains a report that is %s', async (_name, snapshotText, expectedText) => {
  const { services } = await createServicesWithReports([]);
  const reportId = randomUUID();
  if (snapshotText) services.files.set(getSnapshotPath(reportId, 1), snapshotText);

  await renderApp({ services, route: `/report/${reportId}` });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('warns when it shows an older revision', async () => {
  const { services, reports } = await createServicesWithReports([{}]);
  services.files.set(getSnapshotPath(reports[0].id, 2), '{"version":1,"da');

  await renderApp({ services, route: `/report/${reports[0].id}` });

  expect(screen.getByText(/latest changes to this report could not be read/)).toBeOnTheScreen();
});

describe('export', () => {
  test('shares a CSV', async () => {
    const { services, user } = await renderReportView({ passes: [buildPass()] });

    await pressButton(user, 'CSV');

    expect(services.activity.sharedFiles).toMatchObject([{ kind: 'csv' }]);
  });

  test('a double tap exports once', async () => {
    const { services } = await renderReportView();
    const button = getButton('Export PDF');

    fireEvent.press(button);
    fireEvent.press(button);
    await flushPendingWork();

    expect(services.activity.sharedFiles).toHaveLength(1);
  });

  test.each([
    ['exportFailure', /The export failed/],
    ['diskFull', /storage is full/],
  ])('shows an error after %s', async (flag, expectedText) => {
    const { services, user } = await renderReportView();
    services.scenario[flag] = true;

    await pressButton(user, 'Export PDF');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows progress until a hanging export times out', async () => {
    const { services, user } = await renderReportView();
    services.scenario.exportHang = true;
    await pressButton(user, 'Export PDF');
    expect(getButton('Export PDF')).toHaveTextContent('50%');

    await advanceTime(PRINT_TIMEOUT_MS);

    expect(getButton('Export PDF')).toBeEnabled();
  });

  test('stays on the screen while a PDF is printed', async () => {
    const { services, user, reports } = await renderWithReports([{}], { route: '/reports' });
    services.scenario.exportHang = true;
    await pressButton(user, reports[0].title);
    await pressButton(user, 'Export PDF');

    await pressButton(user, 'Back');

    expect(getButton('Export PDF')).toBeBusy();
  });

  test('counts the photos that the PDF lacks', async () => {
    const { services, user, report } = await renderReportView();
    services.files.delete(getPhotoPath(report.id, report.photos[0].id));

    await pressButton(user, 'Export PDF');

    expect(screen.getByText(/^1 photo could not be read/)).toBeOnTheScreen();
  });
});
