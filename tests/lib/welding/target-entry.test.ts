import { evaluateTargetEntries } from '@/lib/welding/target-entry';

test.each([
  [0.6, 1],
  [1, 1],
  [0.01, null],
  [null, 100],
])('accepts min %s and max %s', (min, max) => {
  expect(evaluateTargetEntries({ min, max })).toEqual({
    status: 'valid',
    target: { targetMin: min ?? undefined, targetMax: max ?? undefined },
  });
});

test.each([
  [null, null, 'empty'],
  [1.01, 1, 'minAboveMax'],
  [0.009, 1, 'invalidLimit'],
  [1, 100.1, 'invalidLimit'],
  [1, { status: 'malformed', text: 'x' }, 'invalidLimit'],
])('min %j and max %j is %s', (min, max, status) => {
  expect(evaluateTargetEntries({ min, max })).toEqual({ status });
});
