export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The first item with the lowest value; `undefined` when `items` is empty. */
export function findMinimum<Item>(
  items: Iterable<Item>,
  getValue: (item: Item) => number,
): Item | undefined {
  let minimum: { item: Item; value: number } | undefined;
  for (const item of items) {
    const value = getValue(item);
    if (!minimum || value < minimum.value) {
      minimum = { item, value };
    }
  }
  return minimum?.item;
}
