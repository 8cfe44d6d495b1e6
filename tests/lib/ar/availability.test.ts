import { resolveAvailability } from '@/lib/ar/availability';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['SUPPORTED_INSTALLED', 'ready'],
  ['SUPPORTED_NOT_INSTALLED', 'installRequired'],
  ['SUPPORTED_APK_TOO_OLD', 'installRequired'],
  ['UNSUPPORTED_DEVICE_NOT_CAPABLE', 'unsupported'],
  ['UNKNOWN_TIMED_OUT', 'unknown'],
  ['UNKNOWN_ERROR', 'unknown'],
  ['UNRECOGNIZED_NAME', 'unknown'],
])('maps %s to %s', async (nativeName, expectedAvailability) => {
  expect(await resolveAvailability(async () => nativeName)).toBe(expectedAvailability);
});

test('is unsupported without the native module', async () => {
  expect(await resolveAvailability(undefined)).toBe('unsupported');
});

test('polls every 200 ms until the check completes', async () => {
  const getAvailability = jest
    .fn()
    .mockResolvedValueOnce('UNKNOWN_CHECKING')
    .mockResolvedValueOnce('UNKNOWN_CHECKING')
    .mockResolvedValue('SUPPORTED_INSTALLED');

  const result = await resolveWithTimers(getAvailability);

  expect(result).toEqual({ availability: 'ready', elapsedMs: 400 });
});

test('is unknown if the check is still running after 3 s', async () => {
  const result = await resolveWithTimers(async () => 'UNKNOWN_CHECKING');

  expect(result).toEqual({ availability: 'unknown', elapsedMs: 3000 });
});

async function resolveWithTimers(getAvailability) {
  const startMs = Date.now();
  const [availability] = await Promise.all([
    resolveAvailability(getAvailability),
    jest.runAllTimersAsync(),
  ]);
  return { availability, elapsedMs: Date.now() - startMs };
}
