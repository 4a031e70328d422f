/** A list that is read from its top. An array is one. */
export interface Rows<Row> {
  readonly length: number;
  slice(from: 0, count: number): readonly Row[];
}

/**
 * The items' rows as a stable sort would give them. A screen shows ten of many thousands, so only as many as are asked
 * for are put in order, and most of the rest are passed over after one comparison.
 */
export function rowsInOrder<Item, Row>(
  items: readonly Item[],
  rowOf: (item: Item) => Row,
  compare: (a: Row, b: Row) => number,
): Rows<Row> {
  function slice(_from: 0, count: number): Row[] {
    let best: Row[] = [];
    let last: Row | undefined;
    for (const item of items) {
      const row = rowOf(item);
      if (last !== undefined && compare(row, last) >= 0) continue;
      if (best.push(row) < 2 * count) continue;
      best = best.sort(compare).slice(0, count);
      last = best.at(-1);
    }
    return best.sort(compare).slice(0, count);
  }
  return { length: items.length, slice };
}

/** The rows of `all`, read from `first` for as long as that has enough of them. */
export const startingWith = <Row>(first: Rows<Row>, all: Rows<Row>): Rows<Row> => ({
  length: all.length,
  slice: (from, count) => (count <= first.length ? first : all).slice(from, count),
});
