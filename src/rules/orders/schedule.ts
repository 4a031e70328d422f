// Where an event stands now, for operations, who hold no event. The server derives it, beside the frozen orders.
import { headCounts } from '../booking/functions';
import { presentValues } from '../records/declared';
import type { EventFile } from '../records/event-file';
import { hasOrder } from '../records/permissions';
import type { RecordSource } from '../records/record-source';
import { sameValue, type Stored } from '../records/records';
import type { Schedule, ScheduleFields } from '../records/schedule-fields';
import { type Department, DEPARTMENTS } from '../records/vocabulary';
import { addDays } from '../time/property-time';
import { lastDispatched } from './orders';
import { workStands } from './standing';

const DAYS_BACK = 31;

/** No client can create a record with this id, which is no UUID. */
const scheduleIdOf = (eventId: string): string => `schedule-${eventId}`;

export const earliestScheduled = (today: string): string => addDays(today, -DAYS_BACK);

export const heldSchedule = (source: Pick<RecordSource, 'get'>, eventId: string) =>
  source.get(scheduleIdOf(eventId)) as Stored<'EventSchedule'> | undefined;

/** The record's next version, or nothing if its fields stay as they are. */
export const nextSchedule = (
  held: Stored<'EventSchedule'> | undefined,
  fields: ScheduleFields,
): Stored<'EventSchedule'>[] =>
  sameValue(held?.fields, fields)
    ? []
    : [{ entity: 'EventSchedule', id: scheduleIdOf(fields.eventId), version: (held?.version ?? 0) + 1, fields }];

/** What to write, if anything, to bring an event's schedule up to date. */
export function rescheduled(source: Pick<RecordSource, 'get'>, { event, blocks, orders }: EventFile): Stored[] {
  if (!event) return [];
  const held = heldSchedule(source, event.id);
  const isDefinite = event.status === 'definite';
  const dispatched = orders.filter(({ status }) => status === 'dispatched');
  const departments = DEPARTMENTS.filter((department) => dispatched.some((order) => hasOrder(department, order)));
  if (!isDefinite && departments.length === 0)
    return held ? nextSchedule(held, { ...held.fields, schedule: null }) : [];

  const functions = blocks.map((block) => ({
    id: block.id,
    ...presentValues(source, 'VenueBlock', block),
    ...headCounts(block, event),
  }));
  const { wasDefinite = false, until = '' } = held?.fields.audience ?? {};
  const lastDate = blocks.at(-1)?.localStart.slice(0, 10) ?? '';
  const order = lastDispatched(orders);
  return nextSchedule(held, {
    eventId: event.id,
    schedule: { ...presentValues(source, 'Event', event), functions },
    audience: {
      departments,
      ...(isDefinite && order && workStands(order) && { orderStands: true }),
      wasDefinite: wasDefinite || isDefinite,
      until: lastDate > until ? lastDate : until,
    },
  });
}

/** As much of a stored schedule as a department may know today, if it is to be sent anything. */
export function scheduleFor(
  department: Department,
  { eventId, schedule, audience }: ScheduleFields,
  today: string,
): ScheduleFields | undefined {
  const cutAt = earliestScheduled(today);
  const isRecipient = audience?.departments.includes(department);
  if (!audience || audience.until < cutAt || !(isRecipient || audience.wasDefinite)) return undefined;
  if (!schedule || !(isRecipient || schedule.status === 'definite')) return { eventId, schedule: null };
  const functions = schedule.functions.filter(({ localStart }) => localStart >= cutAt);
  const told: Schedule = audience.orderStands && !isRecipient ? { ...schedule, orderedElsewhere: true } : schedule;
  if (functions.length === schedule.functions.length) return { eventId, schedule: told };
  return { eventId, schedule: functions.length > 0 || isRecipient ? { ...told, functions, cutAt } : null };
}
