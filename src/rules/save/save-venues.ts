// What must hold for divisible venues once a save's changes are in.
import { LONGEST_BLOCK_MINUTES, minutesLater, rivalLocks } from '../booking/conflicts';
import { venuesSharing } from '../booking/rooms';
import { findRow, type RecordSource } from '../records/record-source';
import { type Row, rowsOf, sameValue } from '../records/records';
import { Refusal } from '../records/refusal';
import { addDays, clockAt, LAST_DATE } from '../time/property-time';
import { distinct, type Message, message } from '../words/message';
import type { Saving } from './saving';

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

const redivided = ({ before, after }: Saving): Row<'Venue'>[] =>
  rowsOf(after.writtenOutsideEvents(), 'Venue').filter(
    ({ id, partIds }) => !sameValue(partIds, findRow(before, 'Venue', id)?.partIds ?? []),
  );

export function checkParts(saving: Saving): void {
  for (const venue of redivided(saving)) {
    const problem = partsProblem(saving.after, venue);
    if (problem) throw new Refusal('invalid', problem);
  }
}

/** Runs once the save's events are settled, so that it can move them out of the way too. */
export function checkSharedRooms(saving: Saving): void {
  const { before, after, context } = saving;
  const window = { start: minutesLater(context.now, -LONGEST_BLOCK_MINUTES), end: addDays(LAST_DATE, 2) };
  const pairs = redivided(saving).flatMap(({ id }) => {
    const sharedBefore = venuesSharing(id, rowsOf(before.wholeVenues(), 'Venue'));
    const stands = ({ status, end }: { status: string; end: string }) => status === 'definite' && end > context.now;
    return after
      .locksStarting(id, window)
      .filter(stands)
      .flatMap((lock) =>
        rivalLocks(after, lock.eventId, [lock])
          .filter((rival) => stands(rival) && !sharedBefore.includes(rival.venueId))
          .map((rival) => {
            const { date } = clockAt(lock.start, saving.property.timezone);
            return message('rules.parts.pair', { first: lock.eventName, second: rival.eventName, date });
          }),
      );
  });
  if (pairs.length > 0) throw new Refusal('venue_booked', message('rules.parts.collision', { pairs: distinct(pairs) }));
}
