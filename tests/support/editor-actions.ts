import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { storeReports } from '@/dev/sample-data/store-reports';
import { getPhotoPath } from '@/lib/reports/photo-path';

import { createTestStorage, JPEG_BYTES } from './create-test-storage';
import { flushPendingWork, renderApp } from './render-app';
import { buildReport } from './report-builders';
import { pressButton } from './user-actions';

const AUTOSAVE_TIMEOUT_MS = 1000;

export async function openNewReport() {
  const app = await renderApp({ route: '/reports' });
  await pressButton(app.user, 'New report');
  return app;
}

/** Stores a report with `overrides` and its photo files, and opens its view from the list. */
export async function openReportView(overrides, options) {
  const report = buildReport(overrides);
  const services = createFakeServices();
  report.photos.forEach(({ id }) => services.files.set(getPhotoPath(report.id, id), JPEG_BYTES));
  await storeReports(services, [report]);
  const app = await renderApp({ services, route: '/reports', ...options });
  await pressButton(app.user, report.title);
  return { ...app, report };
}

export async function openEditor(overrides, options) {
  const app = await openReportView(overrides, options);
  await pressButton(app.user, 'Edit');
  return app;
}

/** Reads the only stored report from a copy of the device's data. */
export async function readStoredReport({ values, files }) {
  const storage = createTestStorage({ values: new Map(values), files: new Map(files) });
  const { repository } = storage.start();
  await repository.loadList();
  const [entry] = repository.getListState().entries;
  return entry && (await repository.readReport(entry.id)).report;
}

export function listPhotoPaths({ files }) {
  return [...files.keys()].filter((path) => path.startsWith('photos/'));
}

export async function waitForAutosave() {
  await act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_TIMEOUT_MS));
}

/** Presses the last button named `name`, which is the one in the topmost overlay. */
export async function pressTopmostButton(user, name) {
  await user.press(screen.getAllByRole('button', { name }).at(-1));
  await flushPendingWork();
}
