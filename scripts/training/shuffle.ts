const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** Returns a shuffled copy; the same positive `seed` gives the same order. */
export function shuffleItems<Item>(
  items: readonly Item[],
  seed: number,
): Item[] {
  const shuffledItems = [...items];
  let state = seed;
  for (let index = items.length - 1; index > 0; index--) {
    state = (state * MULTIPLIER) % MODULUS;
    const otherIndex = state % (index + 1);
    [shuffledItems[index], shuffledItems[otherIndex]] = [
      shuffledItems[otherIndex],
      shuffledItems[index],
    ];
  }
  return shuffledItems;
}
