/** Returns a number in [0, 1), as `Math.random` does. */
export type Random = () => number;

/** Returns `items` in a random order in which an item comes first with a probability proportional to its weight. */
export function shuffleItems<Item>(
  items: readonly Item[],
  random: Random,
  getWeight: (item: Item) => number = () => 1,
): Item[] {
  return items
    .map((item) => ({ item, sortKey: -Math.log(1 - random()) / getWeight(item) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
