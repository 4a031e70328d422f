import { distinct, type Message, message } from '../../words/message';
import { LIMITS } from '../records/limits';
import { type Closure, closureLock, type Lock, locksOn, type LockSource, minutesLater } from '../records/locks';
import { findRow, nameOf, type RecordSource } from '../records/record-source';
import { byStart, rowsOf } from '../records/records';
import { nameKey } from '../records/twins';
import type { StoredStatus } from '../records/vocabulary';
import { localSpanOf, MINUTE_MS, type Span } from '../time/property-time';
import { closedVenue } from './closure-words';
import { isClosed } from './event-status';
import { type Counts, headCount } from './functions';
import { roomsSharing, sameRoom, setupCapacity, setupFit, setupsOf } from './rooms';

export type Placed = Span & { venueId: string };

function idsOfRoom(source: LockSource, venueId: string): string[] {
  const venue = findRow(source, 'Venue', venueId);
  return venue ? sameRoom(venue, rowsOf(source.namesakes('Venue', nameKey(venue.name)), 'Venue')) : [venueId];
}

/** The venue, and every other that cannot be in use while it is. */
export const roomsSharedWith = (source: LockSource, venueId: string): string[] =>
  roomsSharing(venueId, rowsOf(source.wholeVenues(), 'Venue'), (id) => idsOfRoom(source, id));

/** Other holders' locks that overlap these blocks, in their venues or in any that share a part with them. */
export function rivalLocks(source: LockSource, holderId: string, blocks: readonly Placed[]): Lock[] {
  return blocks.flatMap((block) =>
    roomsSharedWith(source, block.venueId)
      .flatMap((venueId) => locksOn(source, venueId, block))
      .filter((lock) => lock.holder.id !== holderId && !isClosed(lock.status)),
  );
}

/** The functions of events that a closure would cover, in its venue or in any that share a part with it. */
export const locksUnder = (source: LockSource, closure: Closure, zone: string): Lock[] =>
  rivalLocks(source, closure.id, [closureLock(closure, zone)]).filter(({ holder }) => holder.entity === 'Event');

export interface Booking {
  id: string;
  status: StoredStatus;
  pax: number;
  blocks: readonly (Placed & Counts & { setupStyle: string })[];
}

/** The locks that stand in a booking's way. Only a definite has any. */
export const clashesOf = (
  source: LockSource,
  { id, status, blocks }: Pick<Booking, 'id' | 'status'> & { blocks: readonly Placed[] },
): Lock[] => (status === 'definite' ? rivalLocks(source, id, blocks).filter((lock) => lock.status === 'definite') : []);

export const aboutLock = (source: RecordSource, lock: Lock, zone: string) => ({
  event: lock.holder.name,
  venue: nameOf(source, lock.venueId),
  when: localSpanOf(lock, zone),
});

const clashOf = (source: RecordSource, lock: Lock, zone: string): Message =>
  lock.holder.entity === 'VenueClosure'
    ? message('closures.clash', closedVenue(source, lock.holder))
    : message('rules.clash.one', aboutLock(source, lock, zone));

export const clashList = (source: RecordSource, locks: readonly Lock[], zone: string): Message[] =>
  distinct(locks.toSorted(byStart).map((lock) => clashOf(source, lock, zone)));

export const clashMessage = (source: RecordSource, locks: readonly Lock[], zone: string): Message =>
  message('rules.clash.refused', { clashes: clashList(source, locks, zone) });

/** What people should know about a booking, but which does not stop it. */
export function bookingWarnings(source: RecordSource, booking: Booking, zone: string): Message[] {
  if (isClosed(booking.status)) return [];
  const secondOptions = rivalLocks(source, booking.id, booking.blocks).flatMap((lock) => {
    if (lock.holder.entity === 'VenueClosure')
      return booking.status === 'definite' ? [] : message('closures.warning', closedVenue(source, lock.holder));
    const other = { ...aboutLock(source, lock, zone), status: message(`terms.status.${lock.status}`) };
    if (booking.status !== 'definite') return message('rules.warning.secondOption', other);
    return lock.status === 'definite' ? [] : message('rules.warning.waitsBehind', other);
  });
  return distinct([
    ...secondOptions,
    ...booking.blocks.flatMap((block) => overCapacity(source, block, headCount(block, booking))),
    ...booking.blocks.flatMap((block) => unlistedSetup(source, block)),
    ...booking.blocks.flatMap((block) => shortTurnarounds(source, booking.id, block, zone)),
  ]);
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
