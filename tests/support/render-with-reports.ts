import { createFakeServices } from '@/dev/fakes/create-fake-services';

import { createTestStorage, readAllReports, storeReport } from './create-test-storage';
import { renderApp } from './render-app';

/** Stores a report for each item of `overridesList`. `reports` are the stored records. */
export async function createServicesWithReports(overridesList) {
  const services = createFakeServices();
  const { repository } = createTestStorage(services).start();
  const reports = [];
  for (const overrides of overridesList) reports.push(await storeReport(repository, overrides));
  return { services, reports };
}

export async function renderWithReports(overridesList, options = {}) {
  const { services, reports } = await createServicesWithReports(overridesList);
  return { ...(await renderApp({ ...options, services })), reports };
}

/** Starts the app on the view of one stored report. */
export async function renderReportView(overrides = {}) {
  const { services, reports } = await createServicesWithReports([overrides]);
  const [report] = reports;
  return { ...(await renderApp({ services, route: `/report/${report.id}` })), report };
}

/** Returns the reports that a new launch of the app would find. */
export function readStoredReports({ values, files }) {
  const storage = createTestStorage({ values: new Map(values), files: new Map(files) });
  return readAllReports(storage.start().repository);
}
