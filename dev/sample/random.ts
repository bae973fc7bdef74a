/** Returns a generator of numbers in 0..1 that repeats for the same `seed`. */
export function createRandom(seed: number): () => number {
  // The Park-Miller generator.
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Returns the item at `index`, wrapping around the end of `items`. */
export function getCyclicItem<T>(items: readonly T[], index: number): T {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index} of ${items.length}.`);
  }
  return item;
}
