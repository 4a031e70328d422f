import { beforeEach, expect, test } from 'vitest';
import { blocksSeen } from '../src/rules/booking/left-behind';
import { moveChanges, shiftedTo } from '../src/rules/booking/move';
import { eventFile } from '../src/rules/records/event-file';
import { ENGLISH } from '../src/words/speaker';
import { block, booking, patch, ZONE } from './support/changes';
import { openTab, signInOf } from './support/device';
import { startServer } from './support/server';

const server = await startServer();
let hotel, event, mine, theirs;

/** A device that hears nothing more until it sends. */
async function device(login) {
  const tab = await openTab(signInOf(await hotel.as(login)));
  await tab.sync.run();
  await tab.store.open(event.id);
  const held = async () => eventFile((await tab.view()).records.ofEvent(event.id));
  const { blocks } = await held();
  async function send(changes) {
    const seen = patch(event, { seenBlocks: blocksSeen(blocks) });
    await tab.store.save([{ eventId: event.id, title: 'Test', changes: [seen, ...changes] }]);
    await tab.sync.run();
    const now = await held();
    expect(now.event).not.toHaveProperty('seenBlocks');
    return {
      refused: (await tab.view()).refused.map(({ message }) => ENGLISH.say(message)),
      dates: blocksSeen(now.blocks).map(({ date }) => date),
    };
  }
  return {
    add: () => send([block(event, hotel.salon, '2027-02-06 19:00-23:00')]),
    move: (date, count = 2) => send(moveChanges(shiftedTo(blocks.slice(0, count), date, ZONE).blocks)),
  };
}

beforeEach(async () => {
  hotel = await server.openHotel();
  const [created, first] = booking(hotel.ballroom, '2027-02-05 09:00-17:00', { name: 'Summit' });
  event = created;
  await (await hotel.as('sales')).save(event, first, block(event, hotel.ballroom, '2027-02-06 09:00-17:00'));
  [mine, theirs] = [await device('sales'), await device('coordinator')];
});

test('a move that would leave an unseen function behind is refused', async () => {
  await theirs.add();
  expect(await mine.move('2027-02-12')).toEqual({
    refused: [expect.stringContaining('added a function to “Summit” that would have been left')],
    dates: ['2027-02-05', '2027-02-06', '2027-02-06'],
  });
});

test('a function for the dates that the event has left is refused', async () => {
  await theirs.move('2027-02-12');
  expect(await mine.add()).toEqual({
    refused: [expect.stringContaining('moved “Summit” to another date')],
    dates: ['2027-02-12', '2027-02-13'],
  });
});

test.each([
  ['both add a function', () => theirs.add(), () => mine.add()],
  ['both move the event', () => theirs.move('2027-02-12'), () => mine.move('2027-02-19')],
  ['only one function of two had moved', () => theirs.move('2027-02-04', 1), () => mine.add()],
  ['only one function of two moves', () => theirs.add(), () => mine.move('2027-02-04', 1)],
])('nothing is refused when %s', async (_, first, second) => {
  await first();
  expect((await second()).refused).toEqual([]);
});
