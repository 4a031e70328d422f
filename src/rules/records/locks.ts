// Who holds a venue, and when.
import { MINUTE_MS, overlaps, type Span } from '../time/property-time';
import type { RecordSource } from './record-source';
import type { Row } from './records';
import type { StoredStatus } from './vocabulary';

export interface Holder {
  entity: 'Event';
  id: string;
  name: string;
}

export interface Lock extends Span {
  venueId: string;
  holder: Holder;
  /** Tells a holder's locks apart: a function's place among its event's, and 0 for a holder that has only one. */
  position: number;
  /** How firmly the venue is held. */
  status: StoredStatus;
}

export type LockSource = Pick<RecordSource, 'get' | 'namesakes' | 'wholeVenues' | 'locksStarting' | 'contender'>;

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

/** How each kind of holder is found: at least its locks on the venue that overlap the span. */
const FINDERS: Record<Holder['entity'], (source: LockSource, venueId: string, span: Span) => Lock[]> = {
  Event: (source, venueId, { start, end }) =>
    source.locksStarting(venueId, { start: minutesLater(start, -LONGEST_BLOCK_MINUTES), end }),
};

/** The one way in which the rules ask. It includes the locks of cancelled and lost events. */
export const locksOn = (source: LockSource, venueId: string, span: Span): Lock[] =>
  Object.values(FINDERS)
    .flatMap((find) => find(source, venueId, span))
    .filter((lock) => overlaps(lock, span));
