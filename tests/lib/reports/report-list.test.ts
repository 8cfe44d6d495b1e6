import { createReportEntry } from '@/lib/reports/report-entry';
import { compareByWeldDate, groupByMonth, sortByLastUse } from '@/lib/reports/report-list';
import { buildReport } from '@/tests/support/report-builders';

const buildEntry = (overrides) => createReportEntry(buildReport(overrides));

test('puts a header before each month', () => {
  const dates = ['2026-03-31', '2026-03-01', '2026-02-28', '2025-02-28'];

  const rows = groupByMonth(dates.map((weldDate) => buildEntry({ weldDate })));

  expect(
    rows.map((row) => (row.type === 'month' ? `month ${row.date}` : row.entry.weldDate)),
  ).toEqual([
    'month 2026-03-01',
    '2026-03-31',
    '2026-03-01',
    'month 2026-02-01',
    '2026-02-28',
    'month 2025-02-01',
    '2025-02-28',
  ]);
});

test('orders reports of one welding date by creation time, newest first', () => {
  const earlier = buildEntry({ createdAt: '2026-03-02T08:00:00.000Z' });
  const later = buildEntry({ createdAt: '2026-03-02T09:00:00.000Z' });

  expect([earlier, later].sort(compareByWeldDate)).toEqual([later, earlier]);
});

test('orders by last use regardless of the welding date', () => {
  const unused = buildEntry({ weldDate: '2026-03-02', updatedAt: '2026-03-02T08:00:00.000Z' });
  const used = buildEntry({ weldDate: '2025-01-01', updatedAt: '2026-03-02T09:00:00.000Z' });

  expect(sortByLastUse(Object.freeze([unused, used]))).toEqual([used, unused]);
});
