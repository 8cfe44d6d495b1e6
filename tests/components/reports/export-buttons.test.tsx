import { fireEvent, screen } from '@testing-library/react-native';

import { getPhotoPath } from '@/lib/reports/photo-path';
import { getButton } from '@/tests/support/calculator-queries';
import { flushPendingWork } from '@/tests/support/render-app';
import { renderReportView, renderWithReports } from '@/tests/support/render-with-reports';
import { buildPass } from '@/tests/support/report-builders';
import { advanceTime } from '@/tests/support/simulate-phone';
import { pressButton } from '@/tests/support/user-actions';

const PRINT_TIMEOUT_MS = 90_000;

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

describe('when the view is left during a print job', () => {
  /** `finishPrinting` lets the first job end. */
  async function leaveDuringPrintJob() {
    const app = await renderWithReports([{ title: 'Boom' }, { title: 'Gate' }], {
      route: '/reports',
    });
    const { documentExporter } = app.services;
    const { printPdf } = documentExporter;
    let finishPrinting;
    const promise = new Promise((resolve) => (finishPrinting = resolve));
    documentExporter.printPdf = jest
      .fn(printPdf)
      .mockImplementationOnce((html, layout) => promise.then(() => printPdf(html, layout)));
    for (const name of ['Boom', 'Export PDF', 'Back']) await pressButton(app.user, name);
    return { ...app, finishPrinting };
  }

  test('the list opens at once', async () => {
    await leaveDuringPrintJob();

    expect(screen).toHavePathname('/reports');
  });

  test('the next print job waits for it', async () => {
    const { user, services } = await leaveDuringPrintJob();

    await pressButton(user, 'Gate');
    await pressButton(user, 'Export PDF');

    expect(services.documentExporter.printPdf).toHaveBeenCalledTimes(1);
  });

  test('only the next PDF is shared', async () => {
    const { user, services, finishPrinting } = await leaveDuringPrintJob();
    await pressButton(user, 'Gate');
    await pressButton(user, 'Export PDF');

    finishPrinting();
    await flushPendingWork();

    expect(services.activity.sharedFiles).toMatchObject([{ fileName: '2026-03-02 Gate.pdf' }]);
  });

  test('its timeout shows no error', async () => {
    await leaveDuringPrintJob();

    await advanceTime(PRINT_TIMEOUT_MS);

    expect(screen.queryByText(/The export failed/)).toBeNull();
  });
});

test('counts the photos that the PDF lacks', async () => {
  const { services, user, report } = await renderReportView();
  services.files.delete(getPhotoPath(report.id, report.photos[0].id));

  await pressButton(user, 'Export PDF');

  expect(screen.getByText(/^1 photo could not be read/)).toBeOnTheScreen();
});
