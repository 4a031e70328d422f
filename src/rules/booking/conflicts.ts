import { distinct, type Message, message } from '../../words/message';
import { groupBy } from '../records/group-by';
import { type Closure, closureLock, type Lock, locksOn, type LockSource } from '../records/locks';
import { findRow, nameOf, type RecordSource } from '../records/record-source';
import { byStart, rowsOf } from '../records/records';
import { nameKey } from '../records/twins';
import type { StoredStatus } from '../records/vocabulary';
import { localSpanOf, type Span } from '../time/property-time';
import { closedVenue } from './closure-words';
import { isClosed } from './event-status';
import { roomsSharing, sameRoom } from './rooms';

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

/** Each event's first function that a closure would cover, in its venue or in any that share a part with it. */
export function locksUnder(source: LockSource, closure: Closure, zone: string): Lock[] {
  const locks = rivalLocks(source, closure.id, [closureLock(closure, zone)]).filter(
    ({ holder }) => holder.entity === 'Event',
  );
  return [...groupBy(locks.sort(byStart), ({ holder }) => holder.id).values()].map(([first]) => first);
}

/** An event as a form would save it. A function that is not stored yet has no position. */
export interface Proposal {
  id: string;
  status: StoredStatus;
  blocks: readonly (Placed & { position?: number })[];
}

/** The locks that stand in a booking's way. Only a definite has any. */
export const clashesOf = (source: LockSource, { id, status, blocks }: Proposal): Lock[] =>
  status === 'definite' ? rivalLocks(source, id, blocks).filter((lock) => lock.status === 'definite') : [];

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

export function clashMessage(source: RecordSource, locks: readonly Lock[], zone: string): Message {
  const isBooked = locks.some(({ holder }) => holder.entity !== 'VenueClosure');
  return message(isBooked ? 'rules.clash.refused' : 'rules.clash.closed', { clashes: clashList(source, locks, zone) });
}
