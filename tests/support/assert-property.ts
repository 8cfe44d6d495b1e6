import * as fc from 'fast-check';

/** Checks a fast-check property with a fixed seed, so that a failure is reproducible. */
export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: 4063, numRuns: 2000 });
}

/** Generates the numbers from `min` to `max` that have at most `decimals` decimals. */
export function generateDecimal(min, max, decimals) {
  const factor = 10 ** decimals;
  return fc
    .integer({ min: Math.ceil(min * factor), max: Math.floor(max * factor) })
    .map((scaledValue) => scaledValue / factor);
}
