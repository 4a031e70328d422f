import { distinct, type Message, message } from '../../words/message';
import { LIMITS } from '../records/limits';
import { type Lock, minutesLater } from '../records/locks';
import { findRow, type RecordSource } from '../records/record-source';
import { MINUTE_MS } from '../time/property-time';
import { closedVenue } from './closure-words';
import { aboutLock, type Placed, type Proposal, rivalLocks } from './conflicts';
import { isClosed, isOption } from './event-status';
import { type Counts, headCount } from './functions';
import { type Outlook, outlooksOf } from './precedence';
import { byRoomAndTime, placeInWords } from './rank-words';
import { setupCapacity, setupFit, setupsOf } from './rooms';

interface Booking extends Proposal {
  pax: number;
  blocks: readonly (Proposal['blocks'][number] & Counts & { setupStyle: string })[];
}

/** What people should know about a booking, but which does not stop it. */
export function bookingWarnings(source: RecordSource, booking: Booking, zone: string): Message[] {
  if (isClosed(booking.status)) return [];
  const outlooks = outlooksOf(source, booking);
  // What is ahead of a definite is a clash. It will then not get its rooms, and so nothing will wait behind it.
  const clashes = !isOption(booking.status) && outlooks.some(({ ahead }) => ahead.length > 0);
  return distinct([
    ...(clashes ? [] : outlooks.flatMap((outlook) => aboutRivals(source, outlook, zone))),
    ...booking.blocks.flatMap((block) => overCapacity(source, block, headCount(block, booking))),
    ...booking.blocks.flatMap((block) => unlistedSetup(source, block)),
    ...booking.blocks.flatMap((block) => shortTurnarounds(source, booking.id, block, zone)),
  ]);
}

/** The first names who waits, and any other names who is ahead. */
function aboutRivals(source: RecordSource, { lock, place, ahead, behind }: Outlook, zone: string): Message[] {
  const named = (side: 'ahead' | 'behind', locks: readonly Lock[]) =>
    byRoomAndTime(
      source,
      locks.filter(({ holder }) => holder.entity === 'Event'),
      zone,
      ({ holder, status }) => message('ranks.rival', { event: holder.name, status: message(`terms.status.${status}`) }),
    ).map((about) => message(`ranks.${side}`, about));
  if (!isOption(lock.status))
    return behind.length > 0 ? [message('ranks.waiting', { rivals: named('behind', behind) })] : [];
  const rivals = ahead.length > 0 ? named('ahead', ahead) : named('behind', behind);
  return [
    ...ahead.flatMap(({ holder }) =>
      holder.entity === 'VenueClosure' ? message('closures.warning', closedVenue(source, holder)) : [],
    ),
    ...(rivals.length > 0 ? [message('ranks.ranked', { rank: placeInWords(place), rivals })] : []),
  ];
}

export function overCapacity(
  source: RecordSource,
  { venueId, setupStyle }: Booking['blocks'][number],
  pax: number,
): Message[] {
  const venue = findRow(source, 'Venue', venueId);
  if (!venue) return [];
  const asSetUp = setupCapacity(venue, setupStyle);
  const figures = { venue: venue.name, capacity: asSetUp ?? venue.capacity, pax };
  if (pax <= figures.capacity) return [];
  return [
    asSetUp === undefined
      ? message('rules.warning.overCapacity', figures)
      : message('rules.warning.overSetupCapacity', { ...figures, setup: setupStyle }),
  ];
}

function unlistedSetup(source: RecordSource, { venueId, setupStyle }: Booking['blocks'][number]): Message[] {
  const venue = findRow(source, 'Venue', venueId);
  if (!venue || setupFit(venue, setupStyle) !== 'unlisted') return [];
  const setups = [...new Set(setupsOf(venue))];
  return [message('rules.warning.unlistedSetup', { venue: venue.name, setup: setupStyle, setups })];
}

function shortTurnarounds(source: RecordSource, eventId: string, block: Placed, zone: string): Message[] {
  const minutesOf = (venueId: string) => findRow(source, 'Venue', venueId)?.turnaroundMinutes ?? 0;
  const reach = LIMITS.turnaroundMinutes;
  const around = { ...block, start: minutesLater(block.start, -reach), end: minutesLater(block.end, reach) };
  return rivalLocks(source, eventId, [around]).flatMap((lock) => {
    const [earlier, later] = lock.start < block.start ? [lock, block] : [block, lock];
    const gap = Math.floor((Date.parse(later.start) - Date.parse(earlier.end)) / MINUTE_MS);
    const needed = Math.max(minutesOf(block.venueId), minutesOf(lock.venueId));
    return lock.holder.entity === 'Event' && gap >= 0 && gap < needed
      ? message('rules.warning.turnaround', { ...aboutLock(source, lock, zone), gap, needed })
      : [];
  });
}
