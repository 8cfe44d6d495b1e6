import { createArMeter } from '@/lib/ar/ar-meter';

const MEASURED_RESULT = { status: 'measured', lengthMm: 300 };

test.each([
  ['ready', true],
  ['installRequired', true],
  ['unsupported', false],
  ['unknown', false],
])('with availability %s, isSupported is %s', async (availability, isSupported) => {
  const meter = createArMeter({ getAvailability: async () => availability });

  expect(await meter.isSupported()).toBe(isSupported);
});

test('gives the result to the latest request only', async () => {
  const meter = createArMeter({});
  const results = Promise.all([meter.measure(), meter.measure()]);

  meter.requests.resolve(MEASURED_RESULT);

  expect(await results).toEqual([{ status: 'cancelled' }, MEASURED_RESULT]);
});
