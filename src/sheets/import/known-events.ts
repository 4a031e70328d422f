// Tells which of a file's events the hotel has already.
import { v5 } from 'uuid';
import { isClosed } from '../../rules/booking/event-status';
import { nameKey } from '../../rules/records/twins';
import type { Booking } from './booking-rows';
import type { Destination, KnownEvent } from './plan';

/** An event is known by its name, client, first start and venue. It has several keys if it starts in several venues. */
function keysOf({ name, clientName, blocks }: Omit<KnownEvent, 'id'>): string[] {
  return blocks
    .filter(({ localStart }) => localStart === blocks[0]?.localStart)
    .map(({ localStart, venueId }) => [nameKey(name), nameKey(clientName), localStart, venueId].join(' '))
    .sort();
}

const asEvent = ({ cells, functions }: Booking) => ({
  name: cells.event,
  clientName: cells.clientName ?? '',
  status: isClosed(cells.status ?? 'hold') ? ('cancelled' as const) : ('hold' as const),
  blocks: functions,
});

const withState = (event: Omit<KnownEvent, 'id'>, key: string) =>
  `${key} ${isClosed(event.status) ? 'closed' : 'open'}`;

/** Two devices that import one file give its records the same ids, so the server takes each only once. */
export const idFor = (key: string): string => v5(key, v5.URL);

export interface Identified extends Booking {
  id: string;
}

/** The bookings that are new to the hotel, and those that it or an earlier row has. */
export function sortOut(bookings: Booking[], hotel: Destination): { fresh: Identified[]; known: Booking[] } {
  const [ids, there] = [new Set<string>(), new Set<string>()];
  function hold(id: string, event: Omit<KnownEvent, 'id'>): void {
    ids.add(id);
    for (const key of keysOf(event)) there.add(key).add(withState(event, key));
  }
  for (const event of hotel.events) hold(event.id, event);
  const inFile = new Set(bookings.map(asEvent).flatMap((event) => keysOf(event).map((key) => withState(event, key))));

  const [fresh, known]: [Identified[], Booking[]] = [[], []];
  for (const booking of bookings) {
    const event = asEvent(booking);
    // A file may have an event that was cancelled and booked again. The cancelled one must not stand for the other.
    const keys = keysOf(event).map((key) =>
      inFile.has(`${key} closed`) && inFile.has(`${key} open`) ? withState(event, key) : key,
    );
    const id = idFor(keys[0] ?? '');
    // The id still tells an imported event that has since been renamed or moved.
    if (ids.has(id) || keys.some((key) => there.has(key))) known.push(booking);
    else {
      fresh.push({ ...booking, id });
      hold(id, event);
    }
  }
  return { fresh, known };
}
