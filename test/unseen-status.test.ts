import { beforeEach, expect, test } from 'vitest';
import { ENGLISH } from '../src/words/speaker';
import { booking, patch } from './support/changes';
import { openTab, signInOf } from './support/device';
import { startServer } from './support/server';

const server = await startServer();
let hotel, event, colleague;

beforeEach(async () => {
  hotel = await server.openHotel();
  colleague = await hotel.as('coordinator');
  const parts = booking(hotel.ballroom, '2027-02-05 09:00-17:00', { status: 'tentative' });
  [event] = parts;
  await colleague.save(...parts);
});

/** A device makes these changes of status offline, and sends them after a colleague's. */
async function crossed(theirs, mine) {
  const tab = await openTab(signInOf(await hotel.as('sales')));
  await tab.sync.run();
  for (const [index, status] of mine.entries())
    await tab.save(event, patch(event, { status, seenStatus: mine[index - 1] ?? 'tentative' }));
  await colleague.save(patch(event, theirs));
  await tab.sync.run();
  const stored = await colleague.read(event);
  expect(stored).not.toHaveProperty('seenStatus');
  return { status: stored.status, refused: (await tab.view()).refused.map(({ message }) => ENGLISH.say(message)) };
}

test.each([
  ['cancelled', 'hold', 'Cancelled'],
  ['lost', 'hold', 'Lost'],
  ['cancelled', 'definite', 'Cancelled'],
  ['definite', 'hold', 'Definite'],
  ['definite', 'lost', 'Definite'],
])('an event that became %s unseen is not made %s', async (status, mine, named) => {
  expect(await crossed({ status }, [mine])).toEqual({
    status,
    refused: [expect.stringContaining(`“Spring gala” was changed to “${named}” in the meantime`)],
  });
});

test.each([
  [{ status: 'cancelled' }, ['cancelled']],
  [{ status: 'definite' }, ['definite']],
  [{ status: 'hold' }, ['definite']],
  [{ pax: 10 }, ['definite', 'cancelled', 'hold']],
])('after a colleague’s %j, %j is taken', async (theirs, mine) => {
  expect(await crossed(theirs, mine)).toEqual({ status: mine.at(-1), refused: [] });
});

test('for a client that does not say what it saw, the last write wins', async () => {
  await colleague.save(patch(event, { status: 'cancelled' }));
  const sales = await hotel.as('sales');
  expect(await sales.attempt(patch(event, { status: 'hold', seenStatus: 'tentative' }))).toBe('409 outdated');
  expect(await sales.attempt(patch(event, { status: 'hold' }))).toBe('ok');
});
