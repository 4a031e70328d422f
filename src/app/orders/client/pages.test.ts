import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inPages } from './pages';

const COLUMN = { firstTop: 40, top: 80, bottom: 780 };
const strip = (leads) => fc.record({ gap: fc.nat(20), height: fc.nat(30), leads });

test('pages hold every strip in order, overflow nowhere, and part no chain that a page can hold', () => {
  const chain = fc.tuple(fc.array(strip(fc.constant(true)), { maxLength: 12 }), strip(fc.constant(false)));
  const property = fc.property(fc.array(chain, { minLength: 1, maxLength: 40, size: 'max' }), (chains) => {
    const strips = chains.flat(2);
    const pages = inPages(strips, COLUMN);
    expect(pages.flat().map((placed) => placed.strip)).toEqual(strips);
    for (const { strip: last, top } of pages.map((page) => page.at(-1))) {
      expect(top + last.height).toBeLessThanOrEqual(COLUMN.bottom);
      expect(last.leads).toBe(false);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a chain longer than a page runs on, and its end has company', () => {
  const strips = Array.from({ length: 75 }, (_, index) => ({ gap: 0, height: 10, leads: index < 74 }));
  expect(inPages(strips, COLUMN).map((page) => page.length)).toEqual([52, 23]);
});

test.each([
  [300, [3, 1]],
  [400, [2, 2]],
  [520, [1, 3]],
])(
  'below %i points, a chain parts at its last loose link that fits, if a third of the page is left',
  (above, lengths) => {
    const loose = (height) => ({ gap: 0, height, leads: true, loosely: true });
    const plain = (height) => ({ gap: 0, height, leads: false });
    const pages = inPages([plain(above), loose(200), loose(200), plain(200)], COLUMN);
    expect(pages.map((page) => page.length)).toEqual(lengths);
  },
);
