// A hotel whose options compete for one day, read as a device shows them.
import { eventWarnings } from '../../src/rules/booking/event-warnings';
import { Ranking } from '../../src/rules/booking/ranks';
import { noticesFor } from '../../src/rules/notices/notices';
import { eventFile } from '../../src/rules/records/event-file';
import { blockLock } from '../../src/rules/records/locks';
import { todayAt } from '../../src/rules/time/property-time';
import { ENGLISH } from '../../src/words/speaker';
import { block, booking, patch, when, ZONE } from './changes';
import { openTab, signInOf } from './device';

export const on = (hours) => `2027-03-20 ${hours}`;

/** Each open event's ranks, function by function, with 0 where none is shown. */
export function ranksIn({ summaries, records }) {
  const ranking = new Ranking(records);
  const open = summaries.flatMap(({ event }) => (event && !['lost', 'cancelled'].includes(event.status) ? event : []));
  return Object.fromEntries(
    open.map((event) => [event.name, event.blocks.map((one) => ranking.rankOf(blockLock(event, one)) ?? 0).join()]),
  );
}

export async function rankedHotel(server) {
  const hotel = await server.openHotel();
  const tabOf = async (login) => openTab(signInOf(await hotel.as(login)));
  const clock = () => ({ zone: ZONE, today: todayAt(server.clock.now, ZONE) });

  /** A second after the last, so that events differ in age. */
  async function save(login, ...changes) {
    server.clock.now = new Date(Date.parse(server.clock.now) + 1000).toISOString();
    return (await hotel.as(login)).save(...changes);
  }

  async function viewOf(login, eventId?) {
    const tab = await tabOf(login);
    await tab.sync.run();
    if (eventId) await tab.store.open(eventId);
    return tab.view();
  }

  async function hold(name, hours, { by = 'sales', venue = hotel.ballroom, ...fields } = {}) {
    const [event, room] = booking(venue, on(hours), { name, pax: 40, status: 'hold', ...fields });
    await save(by, event, room);
    return {
      event,
      room,
      become: (status, login = by) => save(login, patch(event, { status })),
      moveTo: (newHours) => save(by, patch(room, when(on(newHours)))),
      alsoIn: (otherVenue, otherHours) => block(event, otherVenue, on(otherHours)),
    };
  }

  async function noticesOf(login) {
    const { me, summaries, records } = await viewOf(login);
    return noticesFor(me, summaries, { source: records, ...clock() });
  }

  async function warningsOf({ event }) {
    const { records } = await viewOf('admin', event.id);
    return eventWarnings(records, eventFile(records.ofEvent(event.id)), clock()).map(ENGLISH.say);
  }

  const ranks = async () => ranksIn(await viewOf('admin'));
  return { ...hotel, save, tabOf, viewOf, hold, noticesOf, warningsOf, ranks };
}
