// Keeps the order of overlapping options. An event's save writes only to that event, so a device can foresee it.
import { roomsSharedWith } from '../booking/conflicts';
import { isClosed, isOption } from '../booking/event-status';
import { type Standing, standingsAfter, standingsOf } from '../booking/precedence';
import { locksHeldBy, Ranking } from '../booking/ranks';
import { groupBy } from '../records/group-by';
import { changesTo, type CheckedChange } from '../records/inputs';
import { closureLock, type Lock, locksOn } from '../records/locks';
import type { Precedence, Turn } from '../records/rank-fields';
import { findRow, type RecordSource } from '../records/record-source';
import { rowsOf, sameValue, type Stored } from '../records/records';
import { memoized } from '../records/remembered';
import { overlaps } from '../time/property-time';
import { rankNews, type Shift } from './rank-news';
import { redivided, stillToCome } from './save-venues';
import type { Saving } from './saving';

const outline = (locks: readonly Lock[]) =>
  locks.map(({ position, venueId, start, end, status }) => [position, venueId, start, end, isOption(status)]);

/** Returns the news for the owners of other options, which only the server, with every event at hand, writes. */
export function settleRanks(saving: Saving, edits: readonly CheckedChange[]): Stored[] {
  const { before, after, context } = saving;
  const [was, is] = [new Ranking(before), new Ranking(after)];
  const heldIn = (source: RecordSource) =>
    memoized((id: string): Lock[] => {
      const closure = findRow(source, 'VenueClosure', id);
      if (!closure) return locksHeldBy(source, id);
      return closure.deleted ? [] : [closureLock(closure, saving.property.timezone)];
    });
  const [heldBefore, heldAfter] = [heldIn(before), heldIn(after)];
  const changed = [
    ...after.changedEventIds(),
    ...rowsOf(after.writtenOutsideEvents(), 'VenueClosure').map(({ id }) => id),
  ];
  const moved = new Set(changed.filter((id) => !sameValue(outline(heldBefore(id)), outline(heldAfter(id)))));
  // Of two events that meet in one save, the later has the last word.
  const waiting = new Set([...(context.registry ? regrouped(saving) : []).filter((id) => !moved.has(id)), ...moved]);
  const shifts = [...waiting].map((id): Shift => {
    waiting.delete(id);
    const [had, locks] = [standingsOf(was, heldBefore(id)), heldAfter(id)];
    const standings = standingsAfter(is, had, locks, { byAge: !moved.has(id) });
    const settled = standings.filter(({ rival }) => !waiting.has(rival.holder.id));
    if (after.contender(id)) saving.patch('Event', id, { precedence: precedenceFor(is, settled) });
    return { holderId: id, had, locks };
  });
  if (!context.registry) return [];
  const imported = new Set(changesTo(edits, 'Event').flatMap(({ id, commands }) => (commands.imported ? id : [])));
  const told = shifts.filter(({ holderId }) => !imported.has(holderId));
  return rankNews(saving, is, told);
}

/** Nothing is stored about a rival for as long as what is there, or the order of creation, says the same. */
function precedenceFor(ranking: Ranking, standings: readonly Standing[]): Precedence['precedence'] {
  const amongOptions = standings.filter(({ own, rival }) => isOption(own.status) && isOption(rival.status));
  const turns = [...groupBy(amongOptions, ({ rival }) => rival.holder.id)].flatMap(([rivalId, all]) => {
    const ownId = all[0].own.holder.id;
    const held = ranking.source.contender(ownId)?.precedence[rivalId];
    if (all.every(({ own, rival, isAhead }) => ranking.isAhead(own, rival) === isAhead))
      return held ? [[rivalId, held] as const] : [];
    const theirs = ranking.source.contender(rivalId)?.precedence[ownId];
    const turn: Turn = { count: Math.max(held?.count ?? 0, theirs?.count ?? 0) + 1, ahead: {} };
    for (const { own, rival, isAhead } of all) if (isAhead) (turn.ahead[own.position] ??= []).push(rival.position);
    return [[rivalId, turn] as const];
  });
  return Object.fromEntries(turns);
}

/** The holders of rooms to come that a change of parts has brought together or parted. */
function regrouped(saving: Saving): string[] {
  const { before, after, context } = saving;
  const toCome = (venueId: string) =>
    locksOn(after, venueId, stillToCome(context.now)).filter(({ status }) => !isClosed(status));
  return redivided(saving).flatMap(({ id }) => {
    const [was, is] = [roomsSharedWith(before, id), roomsSharedWith(after, id)];
    const own = toCome(id);
    const others = own.length > 0 ? [...was, ...is].filter((one) => was.includes(one) !== is.includes(one)) : [];
    return others
      .flatMap(toCome)
      .flatMap((other) => own.flatMap((lock) => (overlaps(lock, other) ? [lock.holder, other.holder] : [])))
      .map((holder) => holder.id);
  });
}
