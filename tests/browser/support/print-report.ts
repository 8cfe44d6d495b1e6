import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { getContentWidthPt, getPageLayout } from '@/lib/export/pdf/page-layout';
import { buildReportHtml } from '@/lib/export/pdf/report-html';
import { createTestFormatter } from '@/tests/support/create-test-formatter';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../dist/test-pdfs');
const PX_PER_PT = 96 / 72;

/** Runs in the page. The circle shows whether a photo was stretched. */
function drawJpegBase64({ width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: width / 2,
    height: height / 2,
  });
  const context = canvas.getContext('2d');
  context.fillStyle = '#59606A';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#D5D3CC';
  context.arc(canvas.width / 2, canvas.height / 2, 250, 0, 2 * Math.PI);
  context.fill();
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** Runs in the page. Returns the text of each element whose content is wider than itself. */
function findOverflowingTexts() {
  return [...document.querySelectorAll('html, th, td, dd, p, h1, figcaption')]
    .filter((element) => element.scrollWidth > element.clientWidth + 1)
    .map((element) => element.textContent);
}

/** Prints `report` to dist/test-pdfs/`name`.pdf as Android does, and reads it back with pdftotext. */
export async function printReport(browser, name, report, options = {}) {
  const { context = createTestFormatter(), regionCode, availablePhotos = report.photos } = options;
  const layout = getPageLayout(regionCode);
  const viewport = { width: Math.floor(getContentWidthPt(layout) * PX_PER_PT), height: 1000 };
  const page = await browser.newPage({ viewport });
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  const jpegBase64ById = new Map();
  for (const photo of availablePhotos) {
    jpegBase64ById.set(photo.id, await page.evaluate(drawJpegBase64, photo));
  }
  await page.setContent(buildReportHtml({ report, jpegBase64ById, layout }, context));
  await page.addStyleTag({
    content: `@page { size: ${layout.widthPt}pt ${layout.heightPt}pt; margin: ${layout.marginPt}pt }`,
  });
  const overflowingTexts = await page.evaluate(findOverflowingTexts);
  const pdfPath = path.join(OUTPUT_DIRECTORY, `${name}.pdf`);
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  await page.close();

  const text = execFileSync('pdftotext', ['-layout', pdfPath, '-'], { encoding: 'utf8' }).replace(
    /[ \u00a0\u2002]+/g,
    ' ',
  );
  const imageList = execFileSync('pdfimages', ['-list', pdfPath], { encoding: 'utf8' });
  const images = imageList
    .trim()
    .split('\n')
    .slice(2)
    .map((line) => {
      const [horizontalPpi, verticalPpi] = line.trim().split(/\s+/).slice(12, 14).map(Number);
      return { horizontalPpi, verticalPpi };
    });
  return { text, pages: text.split('\f').slice(0, -1), images, overflowingTexts, requestedUrls };
}
