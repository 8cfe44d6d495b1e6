import { selectRecentEntries } from '@/lib/reports/recent-entries';

const buildEntries = (days) => days.map((day) => ({ updatedAt: `2026-03-0${day}T08:00:00.000Z` }));

test.each([
  { days: [], expectedDays: [] },
  { days: [1, 2], expectedDays: [2, 1] },
  { days: [4, 9, 1, 7, 2, 8], expectedDays: [9, 8, 7] },
  { days: [5, 5, 5, 5], expectedDays: [5, 5, 5] },
])('selects $expectedDays from $days', ({ days, expectedDays }) => {
  expect(selectRecentEntries(buildEntries(days), 3)).toEqual(buildEntries(expectedDays));
});
