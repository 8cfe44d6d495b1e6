import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getSnapshotPath } from '@/lib/reports/snapshot-path';
import { renderApp } from '@/tests/support/render-app';
import {
  createServicesWithReports,
  renderReportView,
  renderWithReports,
} from '@/tests/support/render-with-reports';
import { buildPass, buildPhoto } from '@/tests/support/report-builders';
import { openTab, pressButton } from '@/tests/support/user-actions';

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

  test('adds that digit to the average of passes that share the limit', async () => {
    await renderReportView({ passes: [buildPassAt(251, { targetMax: 1 })] });

    expect(screen.getByTestId('average-heat-input')).toHaveTextContent('1.004');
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

test('Edit withdraws the Undo of a pass, which the draft would bring back', async () => {
  const { user, reports } = await renderWithReports([{}]);
  await pressButton(user, 'Save to report');
  await pressButton(user, reports[0].title);
  await openTab(user, 'Reports');
  await pressButton(user, reports[0].title);

  await pressButton(user, 'Edit');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

describe('after a failed load', () => {
  async function renderFailedView() {
    const { services, reports } = await createServicesWithReports([{ title: 'Gate post' }]);
    services.scenario.fileListFailure = true;
    return renderApp({ services, route: `/report/${reports[0].id}` });
  }

  test('says that nothing was deleted', async () => {
    await renderFailedView();

    expect(screen.getByText(/Nothing was deleted/)).toBeOnTheScreen();
  });

  test('"Try again" opens the report', async () => {
    const { user, services } = await renderFailedView();
    services.scenario.fileListFailure = false;

    await pressButton(user, 'Try again');

    expect(screen.getByRole('heading', { name: 'Gate post' })).toBeOnTheScreen();
  });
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
