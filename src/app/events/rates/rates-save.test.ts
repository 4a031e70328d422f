import { expect, test } from 'vitest';
import { LIMITS } from '../../../rules/records/limits';
import { ratesSaves } from './rates-save';

const rates = { food: { service: '10', tax: '0' } };
const source = { get: (id) => ({ entity: 'MenuItem', id, fields: { category: id === 'wine' ? 'beverage' : 'food' } }) };
const fileWith = (held, items) => ({
  event: { id: 'gala', version: 1, name: 'Gala', rates: held },
  menu: items.map((menuItemId, index) => ({ id: `line ${index}`, version: 1, menuItemId, category: 'food' })),
});
const sent = (file, to) => ratesSaves(source, file, to).map(({ changes }) => changes.map(({ fields }) => fields));

test('only an event’s first rates give its lines their items’ categories', () => {
  expect(sent(fileWith(null, ['wine', 'soup']), rates)).toEqual([[{ category: 'beverage' }, { rates }]]);
  expect(sent(fileWith({ ...rates, taxIncluded: true }, ['wine']), rates)).toEqual([[{ rates }]]);
  expect(sent(fileWith(rates, ['wine']), null)).toEqual([[{ rates: null }]]);
});

test('more lines than a save holds take two, with the rates last', () => {
  const [first, second] = sent(fileWith(null, Array(LIMITS.changes).fill('wine')), rates);
  expect(first).toHaveLength(LIMITS.changes);
  expect(second).toEqual([{ rates }]);
});
