import { isOption } from '../booking/event-status';
import type { EventBrief } from '../overview/summary';
import { ascending } from '../records/records';
import { addDays, startOfDay } from '../time/property-time';
import { eventNotices } from './event-notices';
import type { Around, Notice } from './notice';

/** The notices that this user's options will raise if nothing changes, by the instant at which they will, soonest first. */
export function comingExpiries(userId: string, events: readonly EventBrief[], around: Around): [string, Notice[]][] {
  const expiries = new Map<string, Notice[]>();
  for (const event of events) {
    const { ownerId, status, optionDate } = event;
    if (ownerId !== userId || !isOption(status) || optionDate === null || optionDate < around.today.date) continue;
    const date = addDays(optionDate, 1);
    const today = { date, start: startOfDay(date, around.zone) };
    const expired = eventNotices(userId, event, { ...around, today }).filter(({ kind }) => kind === 'expired');
    if (expired.length > 0) expiries.set(today.start, [...(expiries.get(today.start) ?? []), ...expired]);
  }
  return [...expiries].sort(([a], [b]) => ascending(a, b));
}
