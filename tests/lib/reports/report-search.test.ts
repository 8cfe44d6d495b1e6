import { createReportEntry } from '@/lib/reports/report-entry';
import { searchEntries } from '@/lib/reports/report-search';
import { buildReport } from '@/tests/support/report-builders';

function isMatch(fields, query) {
  return searchEntries([createReportEntry(buildReport(fields))], query).length === 1;
}

test.each(['title', 'description', 'reference', 'initials'])('searches the %s', (field) => {
  expect(isMatch({ [field]: 'WPS-12' }, 'wps-1')).toBe(true);
});

describe.each([
  ['Soudure à l’arc', "soudure a l'arc"],
  ['Schweißnaht', 'SCHWEISSNAHT'],
  ['Złącze Łódź', 'zlacze lodz'],
  ['İzmir kaynağı', 'izmir KAYNAGI'],
  ['Rørbøyning', 'rorboyning'],
  ['ＷＰＳ－１２', 'wps-12'],
  ['ﾊﾟｲﾌﾟ', 'パイプ'],
  ['Жёсткость', 'жесткость'],
  ['Caf\u00e9', 'Cafe\u0301'],
])('%s and %s', (first, second) => {
  test('match each other', () => {
    expect([isMatch({ title: first }, second), isMatch({ title: second }, first)]).toEqual([
      true,
      true,
    ]);
  });
});

test.each([
  ['jk  crane', true],
  ['boom\u3000crane', true],
  ['  ', true],
  ['crane pipe', false],
  ['cr.ne', false],
])('requires every word of "%s" as literal text, in any order', (query, expected) => {
  expect(isMatch({ title: 'Crane boom', initials: 'JK' }, query)).toBe(expected);
});

test('distinguishes voiced kana', () => {
  expect(isMatch({ title: 'ガス' }, 'カス')).toBe(false);
});
