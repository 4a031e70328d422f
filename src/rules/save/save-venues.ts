// What must hold for venues once a save's changes are in.
import { distinct, type Message, message } from '../../words/message';
import { rivalLocks } from '../booking/conflicts';
import { isClosed } from '../booking/event-status';
import { venuesSharing } from '../booking/rooms';
import { type Lock, locksOn, type LockSource } from '../records/locks';
import { findRow, nameOf, type RecordSource } from '../records/record-source';
import { type Row, rowsOf, sameValue } from '../records/records';
import { Refusal } from '../records/refusal';
import { nameKey } from '../records/twins';
import { addDays, clockAt, LAST_DATE } from '../time/property-time';
import type { Saving } from './saving';

export const stillToCome = (now: string) => ({ start: now, end: addDays(LAST_DATE, 2) });

type Named = Pick<Row<'Venue'>, 'id' | 'name' | 'active'>;

/**
 * The inactive venue with bookings to come whose name this one would take, and so sell its room twice.
 * A venue that already had the name, as `was` tells, may keep it, but not come back into use under it.
 */
export function retiredTwinOf<Other extends Named>(
  venue: Named,
  was: Named | undefined,
  others: readonly Other[],
  { source, now }: { source: LockSource; now: string },
): Other | undefined {
  const key = nameKey(venue.name);
  if (was && nameKey(was.name) === key && (was.active || !venue.active)) return undefined;
  const isBooked = (venueId: string) =>
    locksOn(source, venueId, stillToCome(now)).some(({ status }) => !isClosed(status));
  return others.find(({ id, name, active }) => !active && id !== venue.id && nameKey(name) === key && isBooked(id));
}

export function checkRetiredNames({ before, after, context: { now } }: Saving): void {
  for (const venue of rowsOf(after.writtenOutsideEvents(), 'Venue')) {
    const namesakes = rowsOf(after.namesakes('Venue', nameKey(venue.name)), 'Venue');
    const twin = retiredTwinOf(venue, findRow(before, 'Venue', venue.id), namesakes, { source: after, now });
    if (twin) throw new Refusal('invalid', message('events.property.retired', { name: twin.name }));
  }
}

/** What is wrong with making the venue of these parts, among the others as they are. */
export function partsProblem(
  source: Pick<RecordSource, 'get' | 'wholeVenues'>,
  { id, name, partIds }: Pick<Row<'Venue'>, 'id' | 'name' | 'partIds'>,
): Message | undefined {
  if (partIds.length === 0) return undefined;
  const parts = [...new Set(partIds)].flatMap((partId) =>
    partId === id ? [] : (findRow(source, 'Venue', partId) ?? []),
  );
  if (parts.length < partIds.length) return message('rules.parts.unknown');
  if (parts.length === 1) return message('rules.parts.tooFew');
  const divided = parts.find((part) => part.partIds.length > 0);
  if (divided) return message('rules.parts.nested', { part: divided.name, whole: name });
  const whole = rowsOf(source.wholeVenues(), 'Venue').find((other) => other.partIds.includes(id));
  return whole && message('rules.parts.nested', { part: name, whole: whole.name });
}

export const redivided = ({ before, after }: Saving): Row<'Venue'>[] =>
  rowsOf(after.writtenOutsideEvents(), 'Venue').filter(
    ({ id, partIds }) => !sameValue(partIds, findRow(before, 'Venue', id)?.partIds ?? []),
  );

export function checkParts(saving: Saving): void {
  for (const venue of redivided(saving)) {
    const problem = partsProblem(saving.after, venue);
    if (problem) throw new Refusal('invalid', problem);
  }
}

/** Closures may overlap each other. */
function collision({ after, property }: Saving, ...pair: [Lock, Lock]): Message[] {
  const [first, second] = pair[0].holder.entity === 'Event' ? pair : [pair[1], pair[0]];
  if (first.holder.entity !== 'Event') return [];
  const { date } = clockAt(first.start, property.timezone);
  return [
    second.holder.entity === 'Event'
      ? message('rules.parts.pair', { first: first.holder.name, second: second.holder.name, date })
      : message('closures.sharedClash', { event: first.holder.name, venue: nameOf(after, second.venueId), date }),
  ];
}

/** Runs once the save's events are settled, so that it can move them out of the way too. */
export function checkSharedRooms(saving: Saving): void {
  const { before, after, context } = saving;
  const pairs = redivided(saving).flatMap(({ id }) => {
    const sharedBefore = venuesSharing(id, rowsOf(before.wholeVenues(), 'Venue'));
    const stands = ({ status, end }: { status: string; end: string }) => status === 'definite' && end > context.now;
    return locksOn(after, id, stillToCome(context.now))
      .filter(stands)
      .flatMap((lock) =>
        rivalLocks(after, lock.holder.id, [lock])
          .filter((rival) => stands(rival) && !sharedBefore.includes(rival.venueId))
          .flatMap((rival) => collision(saving, lock, rival)),
      );
  });
  if (pairs.length > 0) throw new Refusal('venue_booked', message('rules.parts.collision', { pairs: distinct(pairs) }));
}
