import { parse } from 'papaparse';

import { buildReportCsv } from '@/lib/export/report-csv';
import { UNIT_SETS } from '@/lib/units/units';
import { createTestFormatter } from '@/tests/support/create-test-formatter';
import {
  buildPassWithHeatInput,
  buildVariedPasses,
  ENERGY_READINGS,
  LENGTH_TIME_READINGS,
} from '@/tests/support/export-reports';
import { buildPass, buildReport } from '@/tests/support/report-builders';

function buildCsv(reportOverrides, preferences) {
  return buildReportCsv(buildReport(reportOverrides), createTestFormatter(preferences));
}

function readRows(reportOverrides, preferences) {
  return parse(buildCsv(reportOverrides, preferences), { header: true, delimiter: ',' }).data;
}

test('starts with a byte order mark', () => {
  expect([...Buffer.from(buildCsv()).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('a report without passes has only the header row', () => {
  expect(buildCsv().split('\r\n')).toEqual([expect.stringContaining('Heat input (kJ/mm)')]);
});

test('has one row for each pass, in order', () => {
  expect(readRows({ passes: buildVariedPasses(3) }).map((row) => row.Pass)).toEqual([
    '1',
    '2',
    '3',
  ]);
});

test('a row has every field of its pass, in the displayed units', () => {
  const pass = buildPass({
    process: 'FCAW',
    readings: LENGTH_TIME_READINGS,
    heatInputBasis: 'withoutK',
    targetMin: 30 / 25.4,
    targetMax: 50 / 25.4,
    layer: 'fill',
    interpassTemperatureC: 100,
    note: 'Reground',
    recordedAt: new Date(2026, 2, 2, 9, 30).toISOString(),
  });

  const [row] = readRows({ reference: 'WPS 7', initials: 'JK', passes: [pass] }, UNIT_SETS.in);

  expect(row).toEqual({
    Title: 'Crane boom, joint B4',
    'Welding date': '2026-03-02',
    'Joint / WPS reference': 'WPS 7',
    Initials: 'JK',
    Pass: '1',
    Layer: 'Fill',
    Process: 'FCAW',
    'ISO 4063': '136',
    'Current (A)': '280',
    'Voltage (V)': '28.0',
    'Travel speed (in/min)': '9.00',
    'Length (in)': '12',
    'Length measured with AR': 'No',
    'Time (s)': '80.0',
    'Energy (kJ)': '',
    'Interpass temperature (°F)': '212',
    'Arc energy (kJ/in)': '52.27',
    'Heat input basis': 'No k (ASME / AWS)',
    'Factor k': '1.00',
    'Non-standard k': 'No',
    'Heat input (kJ/in)': '52.27',
    'Target min (kJ/in)': '30.0',
    'Target max (kJ/in)': '50.0',
    Result: 'Above target',
    Note: 'Reground',
    Recorded: '2026-03-02 09:30:00',
  });
});

test('a pass in energy mode has its energy and no electrical readings', () => {
  const [row] = readRows({ passes: [buildPass({ readings: ENERGY_READINGS })] });

  expect(row).toMatchObject({
    'Energy (kJ)': '180',
    'Current (A)': '',
    'Travel speed (mm/min)': '',
  });
});

test('a heat input has the digits that its verdict needs', () => {
  const [row] = readRows({ passes: [buildPassWithHeatInput(1.204, { targetMax: 1.2 })] });

  expect(row['Heat input (kJ/mm)']).toBe('1.204');
});

test.each([
  ['en', ',200,25.0,300,'],
  ['ja', ',200,25.0,300,'],
  ['de', ';200;25,0;300;'],
])('the language %s gives "%s"', (language, expectedText) => {
  expect(buildCsv({ passes: [buildPass()] }, { language })).toContain(expectedText);
});

test.each([
  ['en', -5, ',-5,'],
  ['de', -5.5, ';-5,5;'],
])(
  'a negative temperature stays a number in %s',
  (language, interpassTemperatureC, expectedText) => {
    expect(buildCsv({ passes: [buildPass({ interpassTemperatureC })] }, { language })).toContain(
      expectedText,
    );
  },
);

test.each(['=1+1', '+49', '-5', '@SUM(A1)', '\t=1', '=1\n+2', '＝1'])(
  'the text %j stays text in every text column',
  (text) => {
    const [row] = readRows({
      title: text,
      reference: text,
      initials: text,
      passes: [buildPass({ note: text })],
    });

    expect([row.Title, row['Joint / WPS reference'], row.Initials, row.Note]).toEqual(
      Array(4).fill(`'${text}`),
    );
  },
);

test('a note with delimiters, quotes and line breaks stays in one cell', () => {
  const note = 'Ground; 1/8", "OK"\nПроверено';

  expect(readRows({ passes: [buildPass({ note })] })[0].Note).toBe(note);
});
