// Who holds a venue, and when.
import { addDays, MINUTE_MS, overlaps, type Span, startOfDay } from '../time/property-time';
import type { RecordSource } from './record-source';
import { type Row, rowsOf } from './records';
import type { StoredStatus } from './vocabulary';

export type Closure = Pick<Row<'VenueClosure'>, 'id' | 'venueId' | 'from' | 'until' | 'reason'>;

/** A closure's name is its reason, which may be empty. */
export type Holder = { id: string; name: string } & (
  { entity: 'Event' } | ({ entity: 'VenueClosure' } & Omit<Closure, 'reason'>)
);

export interface Lock extends Span {
  venueId: string;
  holder: Holder;
  /** Tells a holder's locks apart: a function's place among its event's, and 0 for a holder that has only one. */
  position: number;
  /** How firmly the venue is held. */
  status: StoredStatus;
}

export type LockSource = Pick<
  RecordSource,
  'get' | 'namesakes' | 'wholeVenues' | 'locksStarting' | 'closuresOf' | 'contender'
>;

// 30 hours by the clock, and room for any clock change in between.
export const LONGEST_BLOCK_MINUTES = 34 * 60;

export const minutesLater = (instant: string, minutes: number): string =>
  new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();

type HeldPlace = Span & Pick<Lock, 'venueId' | 'position'>;

export const blockLock = (
  { id, name, status }: Pick<Row<'Event'>, 'id' | 'name' | 'status'>,
  { venueId, start, end, position }: HeldPlace,
): Lock => ({ venueId, start, end, position, holder: { entity: 'Event', id, name }, status });

export const locksOf = (
  event: Pick<Row<'Event'>, 'id' | 'name' | 'status'>,
  blocks: readonly HeldPlace[],
  venueId: string,
): Lock[] => blocks.filter((block) => block.venueId === venueId).map((block) => blockLock(event, block));

/** A closure holds its venue as a definite does, from midnight to midnight. */
export const closureLock = ({ id, venueId, from, until, reason }: Closure, zone: string): Lock => ({
  venueId,
  start: startOfDay(from, zone),
  end: startOfDay(addDays(until, 1), zone),
  holder: { entity: 'VenueClosure', id, name: reason, venueId, from, until },
  status: 'definite',
  position: 0,
});

function closureLocks(source: LockSource, venueId: string, { start, end }: Span): Lock[] {
  const closures = source.closuresOf(venueId);
  if (closures.length === 0) return [];
  // A day's margin at each end covers every time zone.
  const [first, last] = [addDays(start, -1), addDays(end, 1)];
  return rowsOf(closures, 'VenueClosure').flatMap((closure) => {
    const property = closure.until >= first && closure.from <= last ? source.get(closure.propertyId) : undefined;
    return property?.entity === 'Property' ? closureLock(closure, property.fields.timezone) : [];
  });
}

/** How each kind of holder is found: at least its locks on the venue that overlap the span. */
const FINDERS: Record<Holder['entity'], (source: LockSource, venueId: string, span: Span) => Lock[]> = {
  Event: (source, venueId, { start, end }) =>
    source.locksStarting(venueId, { start: minutesLater(start, -LONGEST_BLOCK_MINUTES), end }),
  VenueClosure: closureLocks,
};

/** The one way in which the rules ask. It includes the locks of cancelled and lost events. */
export const locksOn = (source: LockSource, venueId: string, span: Span): Lock[] =>
  Object.values(FINDERS)
    .flatMap((find) => find(source, venueId, span))
    .filter((lock) => overlaps(lock, span));
