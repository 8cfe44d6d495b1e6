import { createFakeDocumentExporter } from '@/dev/fakes/fake-document-exporter';
import { createMemoryFileStore } from '@/dev/fakes/memory-file-store';
import { exportReportCsv, exportReportPdf } from '@/lib/export/export-report';
import { getPhotoPath } from '@/lib/reports/photo-path';
import { createTaskQueue } from '@/lib/storage/task-queue';
import { createTestFormatter } from '@/tests/support/create-test-formatter';
import { buildOrdinaryReport } from '@/tests/support/export-reports';

function setUpExport(scenario = {}) {
  const report = buildOrdinaryReport();
  const files = new Map(report.photos.map(({ id }) => [getPhotoPath(report.id, id), 'jpeg']));
  const sharedFiles = [];
  const services = {
    fileStore: createMemoryFileStore({ files }),
    jpegEncoder: { encodeBase64: jest.fn(async () => 'AAAA') },
    documentExporter: createFakeDocumentExporter(scenario, (file) => sharedFiles.push(file)),
  };
  const request = {
    ...createTestFormatter(),
    services,
    report,
    regionCode: 'DE',
    enqueuePrint: createTaskQueue(),
  };
  return { request, services, files, sharedFiles };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['pdf', exportReportPdf],
  ['csv', exportReportCsv],
])('shares a %s file named after the date and the title', async (kind, exportReport) => {
  const { request, sharedFiles } = setUpExport();

  await exportReport(request);

  expect(sharedFiles).toMatchObject([
    { kind, fileName: `2026-03-02 Crane boom, joint B4.${kind}` },
  ]);
});

test.each([exportReportPdf, exportReportCsv])('%p rejects on a failure', async (exportReport) => {
  const { request } = setUpExport({ exportFailure: true });

  await expect(exportReport(request)).rejects.toThrow('Simulated export failure');
});

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['GB', 595, 842],
  [null, 595, 842],
])('the region %s prints on %d × %d pt', async (regionCode, widthPt, heightPt) => {
  const { request, sharedFiles } = setUpExport();

  await exportReportPdf({ ...request, regionCode });

  expect(sharedFiles[0].layout).toMatchObject({ widthPt, heightPt });
});

test('inlines every photo', async () => {
  const { request, sharedFiles } = setUpExport();

  await exportReportPdf(request);

  expect(sharedFiles[0].html.match(/src="data:image\/jpeg;base64,AAAA"/g)).toHaveLength(3);
});

test('encodes one photo at a time, at 1024 px', async () => {
  const { request, services, files } = setUpExport();
  services.jpegEncoder.encodeBase64.mockReturnValue(new Promise(() => undefined));

  void exportReportPdf(request);
  await jest.advanceTimersByTimeAsync(0);

  const [firstPath] = files.keys();
  expect(services.jpegEncoder.encodeBase64.mock.calls).toEqual([
    [services.fileStore.getUri(firstPath), 1024],
  ]);
});

test('counts missing photos', async () => {
  const { request, files } = setUpExport();
  files.clear();

  expect(await exportReportPdf(request)).toEqual({ missingPhotoCount: 3 });
});

test('counts an undecodable photo as missing', async () => {
  const { request, services } = setUpExport();
  services.jpegEncoder.encodeBase64.mockRejectedValueOnce(new Error('Image cannot be decoded'));

  expect(await exportReportPdf(request)).toEqual({ missingPhotoCount: 1 });
});

test('reports progress after each photo and after printing', async () => {
  const fractions = [];

  await exportReportPdf({
    ...setUpExport().request,
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test('rejects if printing has not finished after 90 seconds', async () => {
  const { request } = setUpExport({ exportHang: true });

  await Promise.all([
    expect(exportReportPdf(request)).rejects.toThrow('Timed out'),
    jest.advanceTimersByTimeAsync(90_000),
  ]);
});

test('the share sheet has no timeout', async () => {
  const { request, services } = setUpExport();
  services.documentExporter.sharePdf = () => new Promise((resolve) => setTimeout(resolve, 600_000));

  await Promise.all([
    expect(exportReportPdf(request)).resolves.toEqual({ missingPhotoCount: 0 }),
    jest.advanceTimersByTimeAsync(600_000),
  ]);
});
