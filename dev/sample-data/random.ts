/** Returns a number in [0, 1). */
export type Random = () => number;

/** A 32-bit xorshift generator (Marsaglia, 2003). Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  // Multiplying spreads consecutive seeds over the state; the state must not be 0.
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

/** Both bounds are inclusive. */
export function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[pickInteger(random, 0, items.length - 1)];
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}

export function createUuid(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    pickInteger(random, 0, 15).toString(16),
  );
}
