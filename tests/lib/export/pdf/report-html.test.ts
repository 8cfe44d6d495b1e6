import { getPageLayout } from '@/lib/export/pdf/page-layout';
import { buildReportHtml } from '@/lib/export/pdf/report-html';
import { createTestFormatter } from '@/tests/support/create-test-formatter';
import {
  buildOrdinaryReport,
  ENERGY_READINGS,
  LENGTH_TIME_READINGS,
} from '@/tests/support/export-reports';
import { buildPass, buildPhoto, buildReport } from '@/tests/support/report-builders';

function buildHtml(reportOverrides, preferences) {
  const document = {
    report: buildReport(reportOverrides),
    jpegBase64ById: new Map(),
    layout: getPageLayout('DE'),
  };
  return buildReportHtml(document, createTestFormatter(preferences));
}

test('no user text becomes an element', () => {
  const text = '</style><script>';

  const html = buildHtml({
    title: text,
    reference: text,
    initials: text,
    description: text,
    passes: [buildPass({ note: text })],
    photos: [buildPhoto({ caption: text })],
  });

  expect(html).not.toContain('<script');
});

test('declares the language, which selects CJK glyphs and hyphenation', () => {
  expect(buildHtml({}, { language: 'ja' })).toContain('<html lang="ja">');
});

test.each([
  [LENGTH_TIME_READINGS, '>Length 304.8\u00a0mm · Time 80.0\u00a0s<'],
  [ENERGY_READINGS, '>Energy 180\u00a0kJ · Length 150\u00a0mm (measured with AR)<'],
])('prints the raw readings %j', (readings, expectedText) => {
  expect(buildHtml({ passes: [buildPass({ readings })] })).toContain(expectedText);
});

test.each([
  [20, 1],
  [21, 2],
  [200, 10],
])('%d passes are printed in %d tables with a header each', (passCount, expectedCount) => {
  const passes = Array.from({ length: passCount }, () => buildPass());

  expect(buildHtml({ passes }).match(/<table[^>]*><thead>/g)).toHaveLength(expectedCount);
});

test('an average just above the limit of all passes does not read as equal to it', () => {
  const readings = { speedMode: 'speed', currentA: 301, voltageV: 25, speedMmMin: 300 };

  const html = buildHtml({ passes: [buildPass({ readings, targetMax: 1.2 })] });

  expect(html).toContain('<dt>Average</dt><dd>1.204</dd>');
});

test('passes without a target are not counted as checked', () => {
  expect(buildHtml({ passes: [{ targetMax: 0.7 }, {}].map(buildPass) })).toContain(
    '<dd>1 of 1</dd>',
  );
});

test('only a bar outside its target has a marker', () => {
  expect(buildHtml(buildOrdinaryReport()).match(/class="marker"/g)).toHaveLength(1);
});

test.each(['Notes', 'Photos', 'Project description', 'Initials', 'Outside target'])(
  'omits "%s" if the report has none',
  (label) => {
    expect(buildHtml({ passes: [buildPass()] })).not.toContain(label);
  },
);
