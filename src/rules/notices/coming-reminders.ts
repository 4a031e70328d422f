import { duesOf, type Terms } from '../overview/dues';
import type { EventBrief } from '../overview/summary';
import { ascending } from '../records/records';
import { startOfDay } from '../time/property-time';
import type { Around, Notice } from './notice';
import { morningOf, reminders, remindsOn } from './reminders';

/** What these events will remind their owner of if nothing changes, by its morning, from this one on. */
export function comingReminders(
  events: readonly EventBrief[],
  terms: Terms,
  { today, zone }: Pick<Around, 'today' | 'zone'>,
): [string, Notice[]][] {
  const mornings = new Map<string, Notice[]>();
  for (const event of events) {
    for (const date of new Set(duesOf(event, terms, today).map(remindsOn))) {
      if (date < today.date) continue;
      const morning = morningOf(date, zone);
      const standing = reminders(event, terms, { today: { date, start: startOfDay(date, zone) }, zone });
      const fresh = standing.filter(({ notifiesAt }) => notifiesAt === morning);
      if (fresh.length > 0) mornings.set(morning, [...(mornings.get(morning) ?? []), ...fresh]);
    }
  }
  return [...mornings].sort(([a], [b]) => ascending(a, b));
}
