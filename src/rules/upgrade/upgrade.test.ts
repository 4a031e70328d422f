import { expect, test, vi } from 'vitest';
import { surroundingsOf, upgradeRecord, upgradeSave } from './upgrade';

// As if this zone had been 8 hours behind UTC in 0.1.0, and were 7 behind now.
vi.mock('../time/zones.json', () => ({
  default: { version: '', links: [], zones: ['0.1.0/Test/Coast|PST|80|0|', 'Test/Coast|MST|70|0|'] },
}));
const surroundings = { property: { currency: 'CAD', timezone: 'Test/Coast' }, nameOf: () => '' };
const instants = { start: '2027-12-11T02:00:00.000Z', end: '2027-12-11T06:00:00.000Z' };
const clock = { localStart: '2027-12-10T18:00', localEnd: '2027-12-10T22:00' };

test('a block from 0.1.0 keeps the clock time of that release’s zone rules, and a second upgrade does nothing', () => {
  const block = upgradeRecord({ entity: 'VenueBlock', id: 'a', version: 3, fields: instants }, surroundings);
  expect(block).toMatchObject({
    version: 3,
    fields: { ...clock, start: '2027-12-11T01:00:00.000Z', replacedMove: null },
  });
  expect(upgradeRecord(block, surroundings)).toBe(block);
});

test('so does a block that 0.1.0 had queued', () => {
  const save = { saveId: 'a', changes: [{ entity: 'VenueBlock', id: 'a', version: 1, fields: instants }] };
  expect(upgradeSave(save, surroundings)).toMatchObject({
    typedUnder: surroundings.property,
    changes: [{ fields: clock }],
  });
});

test.each([
  [{}, true, true],
  [{}, false, false],
  [{ perPerson: false }, true, false],
])('a line with %j, whose item has perPerson %s, has %s', (own, ofItem, perPerson) => {
  const source = new Map([['item', { entity: 'MenuItem', id: 'item', version: 1, fields: { perPerson: ofItem } }]]);
  const line = { entity: 'EventMenuLine', id: 'line', version: 1, fields: { menuItemId: 'item', ...own } };
  expect(upgradeRecord(line, surroundingsOf(source, '')).fields).toMatchObject({ perPerson });
});
