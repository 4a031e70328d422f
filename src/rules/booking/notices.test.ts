import { expect, test } from 'vitest';
import { HeldRecords } from '../../app/data/held-records';
import { noticesFor } from './notices';

const today = { date: '2027-01-05', start: '2027-01-04T23:00:00.000Z' };
const event = {
  id: 'gala',
  name: 'Gala',
  ownerId: 'owner',
  status: 'tentative',
  optionDate: null,
  reversion: null,
  blocks: [],
  replacedMoves: [],
};
const around = { source: new HeldRecords(), today, zone: 'Europe/Berlin' };
const told = (changed) =>
  ['owner', 'saver', 'other'].filter((user) => noticesFor(user, [{ ...event, ...changed }], around).length > 0);

test('an expired option is told to its owner, and a reversion also to whoever saved it', () => {
  expect(told({})).toEqual([]);
  expect(told({ optionDate: '2027-01-04' })).toEqual(['owner']);
  expect(told({ reversion: { at: 'noon', savedBy: 'saver', reason: '' } })).toEqual(['owner', 'saver']);
});

test('an option that is extended and expires again is a new notice', () => {
  const [first, second] = ['2027-01-02', '2027-01-04'].map(
    (optionDate) => noticesFor('owner', [{ ...event, optionDate }], around)[0].key,
  );
  expect(first).not.toBe(second);
});
