// Keeps operations' schedules in step with what a save has changed.
import { earliestScheduled, heldSchedule, nextSchedule, rescheduled } from '../orders/schedule';
import { locksOn } from '../records/locks';
import { findRow } from '../records/record-source';
import { rowsOf, type Stored } from '../records/records';
import { addDays, clockAt, LAST_DATE } from '../time/property-time';
import type { Saving } from './saving';

export const schedulesAfter = (saving: Saving): Stored[] => [
  ...saving.after.changedEventIds().flatMap((id) => rescheduled(saving.after, saving.file(id))),
  ...withRenamedVenues(saving),
];

/** A venue can have thousands of events, so only their schedules are read, and none that is too old to be sent. */
function withRenamedVenues({ before, after, context, property }: Saving): Stored[] {
  const names = new Map(
    rowsOf(after.writtenOutsideEvents(), 'Venue')
      .filter(({ id, name }) => name !== (findRow(before, 'Venue', id)?.name ?? name))
      .map(({ id, name }) => [id, name]),
  );
  if (names.size === 0) return [];
  // A day's margin at each end covers every time zone.
  const start = addDays(earliestScheduled(clockAt(context.now, property.timezone).date), -1);
  const locks = [...names.keys()].flatMap((id) => locksOn(before, id, { start, end: addDays(LAST_DATE, 2) }));
  return [...new Set(locks.map(({ holder }) => holder.id))].flatMap((eventId) => {
    const held = after.hasChanged(eventId) ? undefined : heldSchedule(before, eventId);
    if (!held?.fields.schedule) return [];
    const { schedule } = held.fields;
    const functions = schedule.functions.map((one) => ({ ...one, venueName: names.get(one.venueId) ?? one.venueName }));
    return nextSchedule(held, { ...held.fields, schedule: { ...schedule, functions } });
  });
}
