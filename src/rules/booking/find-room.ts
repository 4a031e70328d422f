// Which venues could take a function, and what stands in its way in each.
import { type Message, message } from '../../words/message';
import type { Lock, LockSource } from '../records/locks';
import type { Row } from '../records/records';
import { addDays, addMonths, readSpan, weekdayOf } from '../time/property-time';
import { Ranking } from './ranks';
import { capacityFor, setupFit } from './rooms';

export interface RoomSearch {
  pax: number;
  /** Empty for any. */
  setup: string;
  from: string;
  to: string;
  /** Monday is 0. None means every day. */
  weekdays: readonly number[];
  startTime: string;
  endTime: string;
}

export interface Candidate {
  date: string;
  venue: Row<'Venue'>;
  capacity: number;
}

type RoomState = 'free' | 'optioned' | 'taken' | 'closed';

export type RankedLock = Lock & { rank?: number };

type Availability =
  /** `place` is the one that a new hold would have. */
  | { state: RoomState; locks: RankedLock[]; place: number }
  /** The hours do not exist on that date. */
  | { problem: Message };

export const lastSearchable = (from: string): string => addMonths(from, 12);

export function rangeProblem({ from, to }: Pick<RoomSearch, 'from' | 'to'>): Message | undefined {
  if (to < from) return message('diary.find.backwards');
  return to > lastSearchable(from) ? message('diary.find.tooLong') : undefined;
}

/** The active venues that take that setup, with their capacity in it, smallest first. */
export const roomsBySize = (venues: readonly Row<'Venue'>[], setup: string): Omit<Candidate, 'date'>[] =>
  venues
    .filter((venue) => venue.active && setupFit(venue, setup) !== 'unlisted')
    .map((venue) => ({ venue, capacity: capacityFor(venue, setup) }))
    .sort((a, b) => a.capacity - b.capacity);

/** Each date's venues that are big enough. Judging one is left to `availabilityOf`, so that only those in sight cost time. */
export function candidatesFor(venues: readonly Row<'Venue'>[], search: RoomSearch): Candidate[] {
  const rooms = roomsBySize(venues, search.setup).filter(({ capacity }) => capacity >= search.pax);
  const candidates: Candidate[] = [];
  for (let date = search.from; date <= search.to; date = addDays(date, 1)) {
    if (search.weekdays.length > 0 && !search.weekdays.includes(weekdayOf(date))) continue;
    for (const { venue, capacity } of rooms) candidates.push({ date, venue, capacity });
  }
  return candidates;
}

export function stateOf(locks: readonly Lock[]): RoomState {
  if (locks.length === 0) return 'free';
  if (locks.some(({ holder }) => holder.entity === 'VenueClosure')) return 'closed';
  return locks.some(({ status }) => status === 'definite') ? 'taken' : 'optioned';
}

export function availabilityOf(
  source: LockSource,
  { date, venue }: Candidate,
  { startTime, endTime }: Pick<RoomSearch, 'startTime' | 'endTime'>,
  zone: string,
): Availability {
  const span = readSpan({ date, startTime, endTime }, zone);
  if ('message' in span) return { problem: span.message };
  const ranking = new Ranking(source);
  const locks = ranking.inOrder(ranking.locksAt({ start: span.start, end: span.end, venueId: venue.id }));
  return {
    state: stateOf(locks),
    locks: locks.map((lock) => ({ ...lock, rank: ranking.rankOf(lock) })),
    place: 1 + Math.max(0, ...locks.map((lock) => ranking.placeOf(lock))),
  };
}
