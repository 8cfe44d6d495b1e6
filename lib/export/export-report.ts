import { getPhotoPath } from '@/lib/reports/photo-path';
import type { Report } from '@/lib/reports/schemas';
import type { Services } from '@/lib/services';
import type { TaskQueue } from '@/lib/storage/task-queue';
import { rejectAfterTimeout } from '@/lib/timeout';

import type { ExportContext } from './export-context';
import { createFileName } from './file-name';
import { getPageLayout } from './pdf/page-layout';
import { buildReportHtml } from './pdf/report-html';
import { buildReportCsv } from './report-csv';

/** About 300 dpi at the printed width. Full-size photos would exhaust the renderer's memory. */
const PHOTO_LONG_EDGE_PX = 1024;
const PRINT_TIMEOUT_MS = 90_000;

interface ExportRequest extends ExportContext {
  services: Pick<Services, 'documentExporter' | 'fileStore' | 'jpegEncoder'>;
  report: Report;
}

interface PdfExportRequest extends ExportRequest {
  /** The device's ISO 3166 region, which selects the page size. */
  regionCode: string | null | undefined;
  /** The app's one queue of print jobs, because concurrent jobs never finish. */
  enqueuePrint: TaskQueue;
  /** Once it is aborted, no further photo is encoded, and nothing is printed or shared. */
  signal?: AbortSignal;
  /** Called with 0 at the start, after each photo, and with 1 before the share sheet opens. */
  onProgress?(fraction: number): void;
}

interface PdfExportResult {
  /** Photos that were printed as placeholders. */
  missingPhotoCount: number;
}

function assertNotAborted({ signal, report }: PdfExportRequest): void {
  if (signal?.aborted) throw new Error(`PDF export aborted: reportId=${report.id}`);
}

/** Returns `undefined` for a missing or undecodable file, which must not block the export. */
async function encodePhoto(
  { fileStore, jpegEncoder }: ExportRequest['services'],
  path: string,
): Promise<string | undefined> {
  if (!(await fileStore.exists(path))) return undefined;
  return jpegEncoder
    .encodeBase64(fileStore.getUri(path), PHOTO_LONG_EDGE_PX)
    .catch(() => undefined);
}

/**
 * Prints the report and opens the share sheet. Rejects if printing fails or times out, if
 * sharing fails, or if `signal` is aborted.
 */
export async function exportReportPdf(request: PdfExportRequest): Promise<PdfExportResult> {
  const { services, report, regionCode, enqueuePrint, onProgress } = request;
  const stepCount = report.photos.length + 1;
  onProgress?.(0);

  // Sequential, so that only one decoded photo is in memory at a time.
  const jpegBase64ById = new Map<string, string>();
  for (const [index, photo] of report.photos.entries()) {
    assertNotAborted(request);
    const base64 = await encodePhoto(services, getPhotoPath(report.id, photo.id));
    if (base64) jpegBase64ById.set(photo.id, base64);
    onProgress?.((index + 1) / stepCount);
  }

  const layout = getPageLayout(regionCode);
  const html = buildReportHtml({ report, jpegBase64ById, layout }, request);
  const uri = await enqueuePrint(() => {
    assertNotAborted(request);
    return rejectAfterTimeout(services.documentExporter.printPdf(html, layout), PRINT_TIMEOUT_MS);
  });
  assertNotAborted(request);
  onProgress?.(1);

  await services.documentExporter.sharePdf(uri, createFileName(report, 'pdf'));
  return { missingPhotoCount: report.photos.length - jpegBase64ById.size };
}

/** Opens the share sheet with the report's passes. Rejects if writing or sharing fails. */
export async function exportReportCsv(request: ExportRequest): Promise<void> {
  const { services, report } = request;
  const text = buildReportCsv(report, request);
  await services.documentExporter.shareCsv(text, createFileName(report, 'csv'));
}
