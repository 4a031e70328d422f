import { isClosed } from './event-status';
import { formatSpan, overlaps, type Span } from '../time/property-time';
import { findRow, type Lock, nameOf, type RecordSource } from '../records/record-source';
import type { StoredStatus } from '../words/vocabulary';

type Placed = Span & { venueId: string };

// 30 hours by the clock, and room for any clock change in between.
const LONGEST_BLOCK_MS = 34 * 3_600_000;

/** Other events' locks that overlap these blocks. */
function rivalLocks(source: RecordSource, eventId: string, blocks: readonly Placed[]): Lock[] {
  return blocks.flatMap((block) => {
    const window = { start: new Date(Date.parse(block.start) - LONGEST_BLOCK_MS).toISOString(), end: block.end };
    return source
      .locksStarting(block.venueId, window)
      .filter((lock) => lock.eventId !== eventId && !isClosed(lock.status) && overlaps(lock, block));
  });
}

const describeLock = (source: RecordSource, lock: Lock, zone: string): string =>
  `${nameOf(source, lock.venueId)} on ${formatSpan(lock, zone)}`;

export function clashMessage(source: RecordSource, locks: readonly Lock[], zone: string): string {
  const clashes = new Set(locks.map((lock) => `“${lock.eventName}” has ${describeLock(source, lock, zone)}`));
  return `Venue already booked: ${[...clashes].join('; ')}.`;
}

export interface Booking {
  id: string;
  status: StoredStatus;
  pax: number;
  blocks: readonly Placed[];
}

/** The locks that stand in a booking's way. Only a definite has any. */
export const clashesOf = (source: RecordSource, { id, status, blocks }: Omit<Booking, 'pax'>): Lock[] =>
  status === 'definite' ? rivalLocks(source, id, blocks).filter((lock) => lock.status === 'definite') : [];

/** What people should know about a booking but which does not stop it: second options and venues over capacity. */
export function bookingWarnings(source: RecordSource, booking: Booking, zone: string): string[] {
  if (isClosed(booking.status)) return [];
  const secondOptions = rivalLocks(source, booking.id, booking.blocks).flatMap((lock) => {
    const other = `“${lock.eventName}” (${lock.status})`;
    const place = describeLock(source, lock, zone);
    if (booking.status !== 'definite') return `Second option: ${other} also has ${place}.`;
    return lock.status === 'definite' ? [] : `Second option: ${other} waits behind this event for ${place}.`;
  });
  const overCapacity = booking.blocks.flatMap((block) => {
    const venue = findRow(source, 'Venue', block.venueId);
    return venue && booking.pax > venue.capacity
      ? `Over capacity: ${venue.name} holds ${venue.capacity}, and this event has ${booking.pax} pax.`
      : [];
  });
  return [...new Set([...secondOptions, ...overCapacity])];
}
