// What a save means for other people's options. Each keeps only its latest news, from which its notice is made.
import { isOption } from '../booking/event-status';
import { type Standing, standingsOf } from '../booking/precedence';
import { lockKey, locksHeldBy, type Ranking } from '../booking/ranks';
import { groupBy } from '../records/group-by';
import type { Lock } from '../records/locks';
import type { RankNews } from '../records/rank-fields';
import type { Stored } from '../records/records';
import type { Saving } from './saving';

/** How a holder stood before the save, and the locks that it has now. */
export interface Shift {
  holderId: string;
  had: Standing[];
  locks: Lock[];
}

interface Effect extends Pick<RankNews, 'kind' | 'rivalId'> {
  on: Lock;
}

const BY_WEIGHT: RankNews['kind'][] = ['taken', 'first', 'queued'];

export function rankNews(saving: Saving, ranking: Ranking, shifts: readonly Shift[]): Stored<'RankNews'>[] {
  const { actor, now } = saving.context;
  const isNews = ({ status, end, holder }: Lock) =>
    isOption(status) && end > now && saving.after.contender(holder.id)?.ownerId !== actor.id;
  const effects = shifts
    .flatMap((shift) => [...arrivals(ranking, shift), ...departures(saving, ranking, shift)])
    .filter(({ on }) => isNews(on))
    .sort((a, b) => BY_WEIGHT.indexOf(a.kind) - BY_WEIGHT.indexOf(b.kind));

  return [...groupBy(effects, ({ on }) => on.holder.id)].map(([eventId, all]) => {
    const [{ kind, rivalId }] = all;
    const locks = all.filter((one) => one.kind === kind && one.rivalId === rivalId).map(({ on }) => on);
    const places = [...groupBy(locks, lockKey).values()].map(([{ venueId, start, end }]) => ({ venueId, start, end }));
    // No client can create a record with this id, which is no UUID.
    const id = `rank-${eventId}`;
    const version = (saving.before.get(id)?.version ?? 0) + 1;
    return { entity: 'RankNews', id, version, fields: { eventId, kind, at: now, savedBy: actor.id, rivalId, places } };
  });
}

function arrivalAs({ own, isAhead }: Standing): 'taken' | 'queued' | undefined {
  if (!isOption(own.status)) return 'taken';
  return isAhead ? undefined : 'queued';
}

function arrivals(ranking: Ranking, { holderId, had, locks }: Shift): Effect[] {
  const known = new Set(had.map((standing) => `${lockKey(standing.rival)} ${arrivalAs(standing)}`));
  return standingsOf(ranking, locks).flatMap((standing) => {
    const kind = arrivalAs(standing);
    return kind && !known.has(`${lockKey(standing.rival)} ${kind}`)
      ? { kind, rivalId: holderId, on: standing.rival }
      : [];
  });
}

function departures({ after }: Saving, ranking: Ranking, { holderId, had }: Shift): Effect[] {
  const waited = had.filter(({ isAhead }) => isAhead).map(({ rival }) => rival);
  return [...groupBy(waited, ({ holder }) => holder.id)].flatMap(([id, locks]) => {
    // The same save may have changed the one that waited.
    const keys = new Set(locks.map(lockKey));
    const present = after.hasChanged(id) ? locksHeldBy(after, id).filter((lock) => keys.has(lockKey(lock))) : locks;
    return present
      .filter((lock) => !ranking.rivalsOf(lock).some((rival) => ranking.isAhead(rival, lock)))
      .map((on) => ({ kind: 'first' as const, rivalId: holderId, on }));
  });
}
