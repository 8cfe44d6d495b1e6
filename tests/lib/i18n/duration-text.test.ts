import { formatDuration } from '@/lib/i18n/duration-text';

test.each([
  [0, '.', '0:00.0'],
  [67.4, '.', '1:07.4'],
  [59.96, '.', '1:00.0'],
  [3725.5, ',', '62:05,5'],
])('%d s with separator "%s" is %s', (seconds, separator, expected) => {
  expect(formatDuration(seconds, separator)).toBe(expected);
});
