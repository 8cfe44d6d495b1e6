import { screen } from '@testing-library/react-native';

import { flushPendingWork, renderApp } from './render-app';
import { readStoredReports, renderWithReports } from './render-with-reports';
import { advanceTime } from './simulate-phone';
import { pressButton } from './user-actions';

const AUTOSAVE_DELAY_MS = 1000;

export async function openNewReport() {
  const app = await renderApp({ route: '/reports' });
  await pressButton(app.user, 'New report');
  return app;
}

/** Stores a report with `overrides` and its photo files, and opens its view from the list. */
export async function openReportView(overrides, options) {
  const app = await renderWithReports([{ photos: [], ...overrides }], {
    route: '/reports',
    ...options,
  });
  const [report] = app.reports;
  await pressButton(app.user, report.title);
  return { ...app, report };
}

export async function openEditor(overrides, options) {
  const app = await openReportView(overrides, options);
  await pressButton(app.user, 'Edit');
  return app;
}

/** Reads the only stored report from a copy of the device's data. */
export async function readStoredReport(services) {
  const [report] = await readStoredReports(services);
  return report;
}

export function listPhotoPaths({ files }) {
  return [...files.keys()].filter((path) => path.startsWith('photos/'));
}

export async function waitForAutosave() {
  await advanceTime(AUTOSAVE_DELAY_MS);
}

/** Presses the last button named `name`, which is the one in the topmost overlay. */
export async function pressTopmostButton(user, name) {
  await user.press(screen.getAllByRole('button', { name }).at(-1));
  await flushPendingWork();
}
