import { expect, test } from 'vitest';
import { matcher, searchKey } from './search';

test.each([
  ['lodz', 'Łódź 婚宴', true],
  ['婚宴', 'Łódź 婚宴', true],
  ['  GALA  societe ', 'Société Lumen gala', true],
  ['strasse', 'Straße', true],
  ["o'brien", 'O’Brien', true],
  ['istanbul', 'İSTANBUL', true],
  ['احمد', 'حفل أحمد', true],
  ['محمد', 'مُحَمَّـد', true],
  ['שלום', 'שָׁלוֹם', true],
  ['smith-jones', 'Smith–Jones', true],
  ['eo‑2027', 'EO-2027-0001', true],
  ['o´brien', 'Oʼbrien', true],
  ['송년ㅎ', '송년회', true],
  ['احمد', 'محمد', false],
  ['.*', 'Gala', false],
  ['gala dinner', 'Gala', false],
])('searching for %s in %s: %s', (query, text, found) => {
  expect(matcher(query)(searchKey(text))).toBe(found);
});
