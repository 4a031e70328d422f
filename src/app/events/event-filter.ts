import { shownStatus } from '../../rules/booking/event-status';
import { addDays, isSupportedDate, startOfDay, type Today } from '../../rules/time/property-time';
import { matcher } from '../../rules/words/search';
import type { EventBrief } from '../../rules/records/summary';

/** An empty value lets everything through. */
export type EventFilter = Record<'status' | 'typeId' | 'ownerId' | 'from' | 'to', string>;

export function eventTest(
  query: string,
  filter: EventFilter,
  clock: { zone: string; today: Today },
): (event: EventBrief) => boolean {
  const matches = matcher(query);
  const from = isSupportedDate(filter.from) ? startOfDay(filter.from, clock.zone) : '';
  const until = isSupportedDate(filter.to) ? startOfDay(addDays(filter.to, 1), clock.zone) : '';
  return (event) =>
    matches(event.searchText) &&
    (!filter.status || shownStatus(event, clock.today) === filter.status) &&
    (!filter.typeId || event.typeId === filter.typeId) &&
    (!filter.ownerId || event.ownerId === filter.ownerId) &&
    event.end > from &&
    (!until || event.start < until);
}
