import { beforeEach, expect, test } from 'vitest';
import { booking, gala, menuLine, patch, when } from '../../../test/support/changes';
import { overHttp } from '../../../test/support/client';
import { byId, openTab, signInOf, unnumbered } from '../../../test/support/device';
import { startServer } from '../../../test/support/server';

const server = await startServer({ pageSize: 5 });
const [EVENING, LUNCH] = ['2027-03-20 18:00-22:00', '2027-03-20 12:00-14:00'];
let hotel, sales, tab, asked;

beforeEach(async () => {
  hotel = await server.openHotel();
  sales = await hotel.as('sales');
  asked = [];
  tab = await openTab(signInOf(sales), { transport: (request) => (asked.push(request.url), overHttp(request)) });
});

/** Stores one more page at a time until the view is as wanted. */
async function downloadUntil(isReached) {
  while (!isReached(await tab.view())) await tab.sync.pull(async () => true);
  return tab.view();
}

const isWhole = ({ coverage, records }, { id }) => coverage.isWhole(id, records.ofEvent(id));
const eventIn = ({ summaries }, { id }) => summaries.find((summary) => summary.id === id)?.event;

async function longGala() {
  const parts = gala(hotel, EVENING);
  await sales.save(...parts);
  await sales.save(...Array.from({ length: 12 }, () => menuLine(parts[0], hotel.cake, 1)));
  await tab.store.open(parts[0].id);
  return parts[0];
}

test('an event is whole only once its last record is here', async () => {
  const event = await longGala();
  const all = (await sales.all()).filter(({ id, fields }) => id === event.id || fields.eventId === event.id);
  const { records } = await downloadUntil((view) => isWhole(view, event));
  expect(byId(records.ofEvent(event.id).map(unnumbered))).toEqual(byId(all));
});

test('a colleague’s sale, change and move arrive while the download stands still', async () => {
  const event = await longGala();
  const [past, pastRoom] = booking(hotel.salon, '2026-06-20 18:00-22:00');
  await sales.save(past, pastRoom);
  await downloadUntil(({ coverage }) => coverage.holdsUpcoming);
  const sale = booking(hotel.ballroom, LUNCH, { name: 'Just sold' });
  await sales.save(...sale, patch(event, { pax: 250 }), patch(pastRoom, when(LUNCH)));

  await tab.sync.pullNews();
  await tab.store.open(sale[0].id);
  const view = await tab.view();
  expect([view.coverage.holdsAll, isWhole(view, sale[0]), isWhole(view, event)]).toEqual([false, true, false]);
  expect(eventIn(view, event).pax).toBe(250);
  for (const venue of [hotel.ballroom, hotel.salon]) {
    const rival = booking(venue, LUNCH);
    await expect(tab.save(rival[0], ...rival)).rejects.toThrow('Venue already booked');
  }
  await tab.sync.run();
  expect(byId(await tab.records())).toEqual(byId(await sales.all()));
  expect((await tab.database.syncState()).resets).toBe(1);
});

test('news are asked for only during a download, and their mark goes with its next page', async () => {
  const event = await longGala();
  const newsAsked = () => asked.filter((url) => url.includes('news')).length;
  await tab.sync.pullNews();
  expect(newsAsked()).toBe(0);

  await downloadUntil(({ coverage }) => coverage.holdsUpcoming);
  await sales.save(patch(event, { name: 'Renamed' }));
  await tab.sync.pullNews();
  await tab.sync.run();
  const [, lastMark] = (await tab.database.syncState()).cursor.split('-');
  expect(new URL(asked.at(-1)).searchParams.get('saved')).toBe(lastMark);
  await tab.sync.pullNews();
  expect(newsAsked()).toBe(1);
});
