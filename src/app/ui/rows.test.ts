import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rowsInOrder, startingWith } from './rows';

test('any number of rows from the top are those of a stable sort', () => {
  const byKey = (a, b) => a.key - b.key;
  fc.assert(
    fc.property(fc.array(fc.nat(9), { maxLength: 60, size: 'max' }), fc.nat(70), (keys, count) => {
      const rowOf = ([id, key]) => ({ id, key });
      const items = [...keys.entries()];
      const rows = rowsInOrder(items, rowOf, byKey);
      expect(rows.length).toBe(keys.length);
      expect(rows.slice(0, count)).toEqual(items.map(rowOf).sort(byKey).slice(0, count));
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a list goes on past the rows that it is known to start with', () => {
  const rows = startingWith([1, 2], [1, 2, 3, 4]);
  expect([rows.length, rows.slice(0, 2), rows.slice(0, 3)]).toEqual([4, [1, 2], [1, 2, 3]]);
});
