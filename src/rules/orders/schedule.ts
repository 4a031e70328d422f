// Where an event stands now, for operations, who hold no event. The server derives it, beside the frozen orders.
import { headCount } from '../booking/functions';
import type { EventFile } from '../records/event-file';
import { hasOrder } from '../records/permissions';
import { nameOf, type RecordSource } from '../records/record-source';
import { type Row, sameValue, type Stored } from '../records/records';
import { addDays, type Times } from '../time/property-time';
import { type Department, DEPARTMENTS, type StoredStatus } from '../words/vocabulary';

const DAYS_BACK = 31;

export type ScheduledFunction = Times &
  Pick<Row<'VenueBlock'>, 'id' | 'name' | 'venueId' | 'setupStyle'> & { venueName: string; pax: number };

export interface Schedule {
  name: string;
  status: StoredStatus;
  functions: ScheduledFunction[];
  /** Only if functions before this date were left out, which must not be taken for their removal. */
  cutAt?: string;
}

interface Audience {
  /** Those that have been sent an order. */
  departments: Department[];
  /** If so, any department may hold a copy, and has to be told to drop it. */
  wasDefinite: boolean;
  /** The latest date that it has ever had. Once that is out of reach, so is every copy that was sent. */
  until: string;
}

export interface ScheduleFields {
  eventId: string;
  /** Null once its reader may no longer know of the event. */
  schedule: Schedule | null;
  /** Stays on the server. */
  audience?: Audience;
}

/** No client can create a record with this id, which is no UUID. */
export const scheduleIdOf = (eventId: string): string => `schedule-${eventId}`;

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

  const functions = blocks.map((block): ScheduledFunction => {
    const { id, name, venueId, setupStyle, start, end, localStart, localEnd } = block;
    const [venueName, pax] = [nameOf(source, venueId), headCount(block, event)];
    return { id, name, start, end, localStart, localEnd, venueId, venueName, setupStyle, pax };
  });
  const { wasDefinite = false, until = '' } = held?.fields.audience ?? {};
  const lastDate = blocks.at(-1)?.localStart.slice(0, 10) ?? '';
  return nextSchedule(held, {
    eventId: event.id,
    schedule: { name: event.name, status: event.status, functions },
    audience: { departments, wasDefinite: wasDefinite || isDefinite, until: lastDate > until ? lastDate : until },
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
  if (functions.length === schedule.functions.length) return { eventId, schedule };
  return { eventId, schedule: functions.length > 0 || isRecipient ? { ...schedule, functions, cutAt } : null };
}
