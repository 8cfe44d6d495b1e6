import { calculatePassStatistics, type PassStatistics } from '@/lib/reports/pass-statistics';
import type { Pass, Report } from '@/lib/reports/schemas';
import type { PageLayout } from '@/lib/services';

import type { ExportContext } from '../export-context';
import { markup, splitIntoBlocks, type Markup } from './markup';
import { getContentWidthPt } from './page-layout';
import { renderPassTable } from './pass-table-html';
import { renderStyles } from './styles';
import { renderChart, renderField, renderSummary } from './summary-html';

interface ReportDocument {
  report: Report;
  /** By photo id. A photo without an entry is printed as a placeholder. */
  jpegBase64ById: Map<string, string>;
  layout: PageLayout;
}

/** The print WebView runs scripts and can load URLs; this policy forbids both. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
const PHOTOS_PER_ROW = 2;

/** Keeps the heading on the page of the first item. Renders nothing without `items`. */
function renderSection(heading: string, items: Markup[]): Markup[] {
  return items.map(
    (item, index) =>
      markup`<section class="block">${index === 0 && markup`<h2>${heading}</h2>`}${item}</section>`,
  );
}

function renderHeader(
  report: Report,
  statistics: PassStatistics | undefined,
  { t, formatter }: ExportContext,
): Markup {
  const description = markup`<dl class="description">
    <dt>${t('reportFields.description')}</dt>
    <dd class="multiline">${report.description}</dd>
  </dl>`;
  return markup`<header>
      <div><p class="label">${t('pdf.documentType')}</p><h1>${report.title}</h1></div>
      <p class="brand">Arcjoule</p>
    </header>
    <dl class="fields">
      ${renderField(t('reportFields.weldDate'), formatter.formatDate(report.weldDate, 'long'))}
      ${renderField(t('reportFields.reference'), report.reference)}
      ${renderField(t('reportFields.initials'), report.initials)}
      ${renderField(t('quantities.heatInput'), statistics && t(`pdf.bases.${statistics.basis}`))}
    </dl>
    ${report.description !== '' && description}`;
}

function renderPasses(
  { report: { passes }, layout }: ReportDocument,
  statistics: PassStatistics | undefined,
  context: ExportContext,
): Markup {
  const { t } = context;
  if (!statistics)
    return markup`<h2>${t('pdf.passes')}</h2><p class="empty">${t('pdf.noPasses')}</p>`;

  const widthPt = getContentWidthPt(layout);
  return markup`<section class="block">
      ${renderSummary(passes, statistics, context)}
      ${renderChart(passes, widthPt, context)}
    </section>
    ${renderPassTable(passes, widthPt, context)}`;
}

function renderNotes(passes: Pass[], { t }: ExportContext): Markup[] {
  const notes = passes.flatMap(({ note }, index) => {
    if (!note) return [];
    const label = t('pdf.passNumber', { number: index + 1 });
    return markup`<div class="note"><b>${label}</b><p class="multiline">${note}</p></div>`;
  });
  return renderSection(t('pdf.notes'), notes);
}

function renderSignatures({ t }: ExportContext): Markup {
  return markup`<section class="block pair signatures label">
    <p>${t('pdf.welderSignature')}</p>
    <p>${t('pdf.inspectorSignature')}</p>
  </section>`;
}

function renderPhotos({ report, jpegBase64ById }: ReportDocument, { t }: ExportContext): Markup[] {
  const figures = report.photos.map(({ id, caption }, index) => {
    const base64 = jpegBase64ById.get(id);
    // Base64 contains no character that needs escaping, and scanning megabytes of it is slow.
    const image = base64
      ? { html: `<img alt="" src="data:image/jpeg;base64,${base64}">` }
      : markup`<p class="label">${t('pdf.missingPhoto')}</p>`;
    return markup`<figure>
      <div class="frame">${image}</div>
      <figcaption><b>${t('pdf.photoNumber', { number: index + 1 })}</b>&ensp;${caption}</figcaption>
    </figure>`;
  });
  const rows = splitIntoBlocks(figures, PHOTOS_PER_ROW);
  return renderSection(
    t('pdf.photos'),
    rows.map((row) => markup`<div class="pair">${row}</div>`),
  );
}

/** Returns a self-contained HTML document for `DocumentExporter.printPdf`. */
export function buildReportHtml(document: ReportDocument, context: ExportContext): string {
  const { report } = document;
  const { formatter } = context;
  const statistics = calculatePassStatistics(report.passes);
  return markup`<!DOCTYPE html>
<html lang="${formatter.language}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <title>${report.title}</title>
    ${renderStyles(`${report.title} · ${formatter.formatDate(report.weldDate, 'long')}`)}
  </head>
  <body>
    ${renderHeader(report, statistics, context)}
    ${renderPasses(document, statistics, context)}
    ${renderNotes(report.passes, context)}
    ${renderSignatures(context)}
    ${renderPhotos(document, context)}
  </body>
</html>`.html;
}
