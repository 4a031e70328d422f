// Who has a room first. Ranks are never stored: they follow from the locks and from each pair's order.
import { blockLock, type Lock, type LockSource } from '../records/locks';
import { liveRows } from '../records/event-file';
import type { Turn } from '../records/rank-fields';
import { findRow, type RecordSource } from '../records/record-source';
import { ascending, byStart } from '../records/records';
import { type Placed, rivalLocks } from './conflicts';
import { isClosed, isOption } from './event-status';

/** Names a function, wherever it is moved to. */
export const lockKey = ({ holder, position }: Lock): string => `${holder.id} ${position}`;

/** The locks of an event whose file is in the source. */
export function locksHeldBy(source: RecordSource, eventId: string): Lock[] {
  const event = findRow(source, 'Event', eventId);
  if (!event || isClosed(event.status)) return [];
  return liveRows(source.ofEvent(eventId), 'VenueBlock').map((block) => blockLock(event, block));
}

const leads = (turn: Turn | undefined, own: Lock, rival: Lock): boolean =>
  turn?.ahead[own.position]?.includes(rival.position) ?? false;

const isEvent = ({ holder }: Lock): boolean => holder.entity === 'Event';

/** One look at the ranks. It remembers what it has looked up, so make another when the records change. */
export class Ranking {
  private readonly locksByPlace = new Map<string, Lock[]>();
  private readonly aheadByLock = new Map<string, Lock[]>();

  constructor(readonly source: LockSource) {}

  /** In the same order on every device. */
  locksAt({ venueId, start, end }: Placed): Lock[] {
    const place = `${venueId} ${start} ${end}`;
    const locks =
      this.locksByPlace.get(place) ??
      rivalLocks(this.source, '', [{ venueId, start, end }]).sort(
        (a, b) => ascending(a.holder.id, b.holder.id) || a.position - b.position,
      );
    this.locksByPlace.set(place, locks);
    return locks;
  }

  rivalsOf(lock: Lock): Lock[] {
    return this.locksAt(lock).filter(({ holder }) => holder.id !== lock.holder.id);
  }

  isOlder({ holder: one }: Lock, { holder: other }: Lock): boolean {
    const createdAt = (id: string) => this.source.contender(id)?.createdAt ?? '';
    return (ascending(createdAt(one.id), createdAt(other.id)) || ascending(one.id, other.id)) < 0;
  }

  /** Of two locks that overlap. */
  isAhead(one: Lock, other: Lock): boolean {
    if (!isOption(one.status) || !isOption(other.status)) return isOption(other.status);
    const ours = this.source.contender(one.holder.id)?.precedence[other.holder.id];
    const theirs = this.source.contender(other.holder.id)?.precedence[one.holder.id];
    const lead = (ours?.count ?? 0) - (theirs?.count ?? 0);
    if (lead === 0) return this.isOlder(one, other);
    return lead > 0 ? leads(ours, one, other) : !leads(theirs, other, one);
  }

  aheadOf(lock: Lock): Lock[] {
    const key = lockKey(lock);
    const ahead =
      this.aheadByLock.get(key) ??
      (isOption(lock.status) ? this.rivalsOf(lock).filter((rival) => this.isAhead(rival, lock)) : []);
    this.aheadByLock.set(key, ahead);
    return ahead;
  }

  /**
   * One place behind the last of the events ahead, which a form gives for a lock that is not saved yet. Extensions can
   * leave three options each waiting for the next, so a chain ends where it comes back to a lock that is on it.
   */
  placeOf(lock: Lock, ahead = this.aheadOf(lock)): number {
    const places = new Map([[lockKey(lock), 0]]);
    const behind = (locks: readonly Lock[]) =>
      1 + locks.filter(isEvent).reduce((last, one) => Math.max(last, placeOnChain(one)), 0);
    const placeOnChain = (one: Lock): number => {
      const key = lockKey(one);
      if (!places.has(key)) places.set(key, 0).set(key, behind(this.aheadOf(one)));
      return places.get(key) ?? 0;
    };
    return behind(ahead);
  }

  /** Those that have the room first come first. */
  inOrder(locks: readonly Lock[]): Lock[] {
    const places = new Map(locks.map((lock) => [lock, isOption(lock.status) ? this.placeOf(lock) : 0]));
    return locks.toSorted((a, b) => (places.get(a) ?? 0) - (places.get(b) ?? 0) || byStart(a, b));
  }

  /** The place that is shown, which only an option with a rival has. Behind only a closure, it is not first either. */
  rankOf(lock: Lock): number | undefined {
    if (!isOption(lock.status) || this.rivalsOf(lock).length === 0) return undefined;
    const ahead = this.aheadOf(lock);
    return ahead.length === 0 || ahead.some(isEvent) ? this.placeOf(lock) : undefined;
  }
}
