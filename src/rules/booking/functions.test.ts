import { expect, test } from 'vitest';
import { lineTime } from './functions';

test.each([
  ['00:30', '20T19:00', '21T02:00', '21T00:30'],
  ['19:45', '20T19:00', '21T02:00', '20T19:45'],
  ['03:00', '20T19:00', '20T23:00', '21T03:00'],
  ['05:30', '20T06:00', '21T01:00', '20T05:30'],
  ['06:01', '20T23:00', '21T06:00', '20T06:01'],
])('%s in a block from %s to %s is %s', (time, start, end, expected) => {
  expect(lineTime(time, { localStart: `2027-03-${start}`, localEnd: `2027-03-${end}` })).toBe(`2027-03-${expected}`);
});
