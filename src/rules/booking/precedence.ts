// Who is ahead once an event has changed: it keeps the places that it had, and joins any other queue at the back.
import { groupBy } from '../records/group-by';
import { blockLock, type Lock, type LockSource } from '../records/locks';
import type { RecordSource } from '../records/record-source';
import { ascending } from '../records/records';
import { type Proposal, roomsSharedWith } from './conflicts';
import { isOption } from './event-status';
import { lockKey, locksHeldBy, Ranking } from './ranks';

/** One of a holder's locks, and another's that overlaps it. */
interface Overlap {
  own: Lock;
  rival: Lock;
}

export interface Standing extends Overlap {
  isAhead: boolean;
}

type Undecided = Overlap & Partial<Standing>;

const overlapsOf = (ranking: Ranking, locks: readonly Lock[]): Overlap[] =>
  locks.flatMap((own) => ranking.rivalsOf(own).map((rival) => ({ own, rival })));

/** As the records have it. */
export const standingsOf = (ranking: Ranking, locks: readonly Lock[]): Standing[] =>
  overlapsOf(ranking, locks).map(({ own, rival }) => ({ own, rival, isAhead: ranking.isAhead(own, rival) }));

const startOf = ({ own, rival }: Overlap) => (own.start > rival.start ? own.start : rival.start);
const endOf = ({ own, rival }: Overlap) => (own.end < rival.end ? own.end : rival.end);

interface Contest<T> {
  overlaps: T[];
  /** The last to end in each pair of venues. No other need be looked at to see whether a later one joins. */
  tails: Map<string, T>;
}

/** Gathers the overlaps of two events that are about the same floor at the same time. */
function contests<T extends Overlap>(source: LockSource, overlaps: readonly T[]): T[][] {
  const venueIds = new Set(overlaps.flatMap(({ own, rival }) => [own.venueId, rival.venueId]));
  const sharing = new Map([...venueIds].map((id) => [id, roomsSharedWith(source, id)]));
  const joins = (next: T, tail: T) =>
    endOf(tail) > startOf(next) &&
    [next.own, next.rival].every(({ venueId }) =>
      [tail.own, tail.rival].every((lock) => sharing.get(venueId)?.includes(lock.venueId)),
    );
  const add = ({ overlaps, tails }: Contest<T>, overlap: T) => {
    const venues = `${overlap.own.venueId} ${overlap.rival.venueId}`;
    overlaps.push(overlap);
    if (endOf(overlap) >= endOf(tails.get(venues) ?? overlap)) tails.set(venues, overlap);
  };

  const found = new Set<Contest<T>>();
  for (const next of overlaps.toSorted((a, b) => ascending(startOf(a), startOf(b)))) {
    const [contest = { overlaps: [], tails: new Map() }, ...joined] = [...found].filter(({ tails }) =>
      [...tails.values()].some((tail) => joins(next, tail)),
    );
    for (const other of joined) found.delete(other);
    for (const overlap of [next, ...joined.flatMap((other) => other.overlaps)]) add(contest, overlap);
    found.add(contest);
  }
  return [...found].map((contest) => contest.overlaps);
}

/** An event that would be both ahead and behind for one room and time has brought that about, and is behind. */
function verdict(contest: readonly Undecided[]): boolean | undefined {
  const decided = contest.filter(({ isAhead }) => isAhead !== undefined);
  return decided.length > 0 ? decided.every(({ isAhead }) => isAhead) : undefined;
}

function againstOne(source: LockSource, had: Standing[], overlaps: Overlap[], startsAhead: boolean): Standing[] {
  if (!startsAhead && !had.some(({ isAhead }) => isAhead)) return overlaps.map((one) => ({ ...one, isAhead: false }));
  const pairOf = ({ own, rival }: Overlap) => `${own.position} ${rival.position}`;
  const earlier = new Map(had.map((standing) => [pairOf(standing), standing.isAhead]));
  const now: Undecided[] = overlaps.map((one) => ({ ...one, isAhead: earlier.get(pairOf(one)) }));
  // A function that is split off from another, or replaces it, takes over its place.
  for (const contest of contests<Undecided>(source, [...had, ...now.filter(({ isAhead }) => isAhead === undefined)])) {
    const inherited = verdict(contest);
    for (const one of contest) one.isAhead ??= inherited;
  }
  return contests(source, now).flatMap((contest) => {
    const isAhead = verdict(contest) ?? startsAhead;
    return contest.map((one) => ({ ...one, isAhead }));
  });
}

/**
 * How an event stands with these locks, given how it `had` stood. With `byAge`, an overlap that is new was not of its
 * own making, and the older event is ahead.
 */
export function standingsAfter(
  ranking: Ranking,
  had: readonly Standing[],
  locks: readonly Lock[],
  { byAge = false } = {},
): Standing[] {
  const byRival = <T extends Overlap>(all: readonly T[]) => groupBy(all, ({ rival }) => rival.holder.id);
  const earlier = byRival(had);
  return [...byRival(overlapsOf(ranking, locks))].flatMap(([rivalId, overlaps]) => {
    const [{ own, rival }] = overlaps as [Overlap];
    if (!isOption(own.status) || !isOption(rival.status))
      return overlaps.map((one) => ({ ...one, isAhead: isOption(rival.status) }));
    return againstOne(ranking.source, earlier.get(rivalId) ?? [], overlaps, byAge && ranking.isOlder(own, rival));
  });
}

export interface Outlook {
  lock: Lock;
  place: number;
  ahead: Lock[];
  behind: Lock[];
}

/** Where each function that has a rival would stand once saved. For one that is unchanged, that is where it stands. */
export function outlooksOf(source: RecordSource, { id, status, blocks }: Proposal): Outlook[] {
  const ranking = new Ranking(source);
  const locks = blocks.map(({ position, ...block }, index) =>
    blockLock({ id, name: '', status }, { ...block, position: position ?? -1 - index }),
  );
  const contested = locks.filter((lock) => ranking.rivalsOf(lock).length > 0);
  if (contested.length === 0) return [];
  const standings = standingsAfter(ranking, standingsOf(ranking, locksHeldBy(source, id)), contested);
  const byLock = groupBy(standings, ({ own }) => lockKey(own));
  return contested.map((lock) => {
    const rivals = (isAhead: boolean) =>
      (byLock.get(lockKey(lock)) ?? []).filter((one) => one.isAhead === isAhead).map(({ rival }) => rival);
    const [ahead, behind] = [rivals(false), rivals(true)];
    return {
      lock,
      place: ranking.placeOf(lock, ahead),
      ahead: ranking.inOrder(ahead),
      behind: ranking.inOrder(behind),
    };
  });
}
