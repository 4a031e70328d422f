import { expect, test } from 'vitest';
import { clientsLike, clientsOf } from './clients';

const names = ['MÜLLER  GmbH', 'Anna Muller', 'muller gmbh', '', 'Anna Muller', 'Müller GmbH', 'Mulberry', 'MüllerAG'];
const clients = clientsOf(names.map((clientName, day) => ({ clientName, start: `2027-03-0${day + 1}`, end: '' })));

test('names that differ in case, accents or spacing are one client, spelt as the latest is', () => {
  expect([...clients.values()].map(({ name, events }) => [name, events.length])).toEqual([
    ['MüllerAG', 1],
    ['Mulberry', 1],
    ['Müller GmbH', 3],
    ['Anna Muller', 2],
  ]);
});

test.each([
  ['mul', ['Müller GmbH', 'Mulberry', 'MüllerAG', 'Anna Muller']],
  ['gmbh MÜL', ['Müller GmbH']],
  ['muller ag', ['MüllerAG']],
  [' ', []],
])('"%s" suggests %j', (typed, suggested) => {
  expect(clientsLike(clients.values(), typed).map(({ name }) => name)).toEqual(suggested);
});
