import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatter } from '@/lib/i18n/formatter';
import { LANGUAGES } from '@/lib/i18n/languages';
import { INITIAL_PREFERENCES } from '@/lib/preferences/schemas';
import { UNIT_SETS } from '@/lib/units/units';
import { launchChromium } from '@/tests/browser/support/launch-chromium';
import { printReport } from '@/tests/browser/support/print-report';
import { createTestFormatter } from '@/tests/support/create-test-formatter';
import {
  buildLargestReport,
  buildOrdinaryReport,
  buildVariedPasses,
} from '@/tests/support/export-reports';
import { buildPass, buildPhoto, buildReport } from '@/tests/support/report-builders';

const PASS_ROW_PATTERN = /^ ?(\d+) (?:Root|Fill|Cap) /gm;

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

describe('an ordinary report', () => {
  let pdf;

  beforeAll(async () => {
    const report = buildOrdinaryReport();
    pdf = await printReport(browser, 'ordinary', report, {
      availablePhotos: report.photos.slice(0, 2),
    });
  });

  test.each([
    'Crane boom, joint B4',
    '2 March 2026 WPS 135-07 JK With k (ISO / EN)',
    '0.68 0.85 1.12 1 of 8',
    '1 Root MAG 135 180 25.0 300 100 0.90 0.80 0.72 0.60–1.00 ✓ Within',
    '5 Fill MAG 135 280 25.0 300 132 1.40 0.80 1.12 0.60–1.00 ▲ Above',
    'heat input = k × arc energy',
    'Pass 5 Ground out and inspected.',
    'Welder: name, date, signature Inspector: name, date, signature',
  ])('has "%s" on its first page', (expectedText) => {
    expect(pdf.pages[0]).toContain(expectedText);
  });

  test('keeps the line breaks of the description', () => {
    expect(pdf.text).toMatch(/butt weld\.\n+ ?Preheated/);
  });

  test('prints captions two across', () => {
    expect(pdf.text).toContain('Photo 1 Root, side A Photo 2 Cap after brushing');
  });

  test('stretches neither a landscape nor a portrait photo', () => {
    const ratios = pdf.images.map((image) => image.horizontalPpi / image.verticalPpi);
    expect(ratios).toEqual([expect.closeTo(1, 1), expect.closeTo(1, 1)]);
  });

  test('prints a placeholder for the missing photo', () => {
    expect(pdf.text).toContain('This photo is not available.');
  });

  test('numbers its pages', () => {
    expect(pdf.pages[1]).toMatch(/Crane boom, joint B4 · 2 March 2026 2 ?\/ ?2/);
  });
});

test('an empty report is one page that says it has no passes', async () => {
  const pdf = await printReport(browser, 'empty', buildReport());

  expect(pdf.pages).toEqual([expect.stringContaining('No passes were recorded.')]);
});

describe.each(['DE', 'US'])('the largest report in region %s', (regionCode) => {
  let pdf;

  beforeAll(async () => {
    const context = createTestFormatter(UNIT_SETS[regionCode === 'US' ? 'in' : 'mm']);
    pdf = await printReport(browser, `largest-${regionCode}`, buildLargestReport(), {
      regionCode,
      context,
    });
  });

  test('lists all 200 passes in order', () => {
    const passNumbers = [...pdf.text.matchAll(PASS_ROW_PATTERN)].map((match) => Number(match[1]));
    expect(passNumbers).toEqual(Array.from({ length: 200 }, (_, index) => index + 1));
  });

  test('has a table header above the first pass of every page', () => {
    const textsBeforeRows = pdf.pages
      .filter((page) => page.search(PASS_ROW_PATTERN) >= 0)
      .map((page) => page.slice(0, page.search(PASS_ROW_PATTERN)));
    expect(textsBeforeRows.every((text) => text.includes('No. Layer Process'))).toBe(true);
  });

  test.each([
    ['descriptionEnd', 1],
    ['noteEnd', 200],
    ['captionEnd', 30],
  ])('prints %s %i times', (textEnd, expectedCount) => {
    expect(pdf.text.split(textEnd)).toHaveLength(expectedCount + 1);
  });

  test('prints each of the 30 photos on a single page', () => {
    expect(pdf.images).toHaveLength(30);
  });

  test('has no text wider than its box', () => {
    expect(pdf.overflowingTexts).toEqual([]);
  });
});

test.each(LANGUAGES)('the table with every column fits the page in %s', async (language) => {
  const context = createTestFormatter({ language, ...UNIT_SETS.in });
  const report = buildReport({ passes: buildVariedPasses(8) });

  const pdf = await printReport(browser, `language-${language}`, report, { context });

  expect(pdf.overflowingTexts).toEqual([]);
});

test.each([
  ['de', 'Zwischenlagentemperatur', 'Wärmeeinbringung', 'Wurzellage', 'Unterschritten'],
  ['ru', 'Межслойная температура', 'Тепловложение', 'Облицовочный', 'Ниже допуска'],
])(
  'the table fits the page with unabbreviated %s terms',
  async (language, longHeader, header, root, below) => {
    const i18n = createI18n(language);
    const terms = {
      layers: { root },
      pdf: {
        columns: {
          current: header,
          voltage: header,
          arcEnergy: header,
          heatInput: header,
          speed: longHeader,
          temperature: longHeader,
        },
        verdicts: { below },
      },
    };
    // A separate language code keeps the shared catalogue objects unmodified.
    i18n.addResourceBundle(`${language}-XX`, 'translation', terms);
    const t = i18n.getFixedT(`${language}-XX`);
    const context = { t, formatter: createFormatter(t, { ...INITIAL_PREFERENCES, language }) };
    const report = buildReport({ passes: buildVariedPasses(8) });

    const pdf = await printReport(browser, `long-terms-${language}`, report, { context });

    expect(pdf.text).toContain(below);
    expect(pdf.overflowingTexts).toEqual([]);
  },
);

test('non-Latin text prints as typed', async () => {
  const texts = [
    'クレーンブーム溶接',
    'Стыковой шов, разделка кромок',
    '焊道外观合格',
    '용접부 사진',
  ];
  const [title, description, note, caption] = texts;
  const report = buildReport({
    title,
    description,
    passes: [buildPass({ note })],
    photos: [buildPhoto({ caption })],
  });

  const pdf = await printReport(browser, 'non-latin', report);

  expect(texts.filter((text) => !pdf.text.includes(text))).toEqual([]);
});

describe.each([
  ['html', '<img src=x onerror=alert(1)>'],
  ['css', '"}</style>\\26 $t(pdf.notes) {{a}}'],
])('a title with %s syntax', (name, title) => {
  let pdf;

  beforeAll(async () => {
    pdf = await printReport(browser, `${name}-title`, buildReport({ title }));
  });

  test('prints as typed in the heading and in the footer', () => {
    expect(pdf.text.split(title)).toHaveLength(3);
  });

  test('loads nothing', () => {
    expect(pdf.requestedUrls).toEqual([]);
  });
});
