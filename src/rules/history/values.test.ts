import { expect, test } from 'vitest';
import { ENGLISH } from '../../words/speaker';
import { DESCRIBE, lineValues } from './values';

const party = { name: 'Party', localStart: '2027-03-20T12:00', localEnd: '2027-03-21T03:00' };
const source = { get: (id) => ({ entity: 'VenueBlock', id, fields: party }) };
const snack = { customName: 'Snack', blockId: 'party', quantity: 1, unitPrice: '5.00', department: 'kitchen' };

test.each([
  ['01:00', 'Sun 21 Mar · 01:00'],
  ['23:00', 'Sat 20 Mar · 23:00'],
])('a line at %s is dated on the day that it falls on', (time, dated) => {
  expect(ENGLISH.say(DESCRIBE.requirement(lineValues(source, { ...snack, time })))).toContain(dated);
});

test('an entry that lacks its function’s end is dated by the start', () => {
  const block = { name: 'Party', localStart: '2027-03-20T19:00' };
  expect(ENGLISH.say(DESCRIBE.menu({ ...snack, name: 'Snack', block, time: '01:00' }))).toContain('Sun 21 Mar');
});
