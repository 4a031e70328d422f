// On how many days each venue was in use. A whole in use uses its parts, but a part in use does not use the whole.
import { venuesSharing } from '../booking/rooms';
import type { Closure } from '../records/locks';
import type { Row } from '../records/records';
import { addDays, DAY_MS } from '../time/property-time';
import { shareOf } from './figures';
import { datesOf, type Period } from './period';
import type { EventBrief } from './summary';

type Venue = Pick<Row<'Venue'>, 'id' | 'partIds'>;

export interface Premises {
  venues: readonly Venue[];
  closures: readonly Closure[];
}

export interface RoomUse {
  usedDays: number;
  openDays: number;
  share: number | null;
}

/** 20260630, from a date or a local time. A large hotel's year is much slower to count with dates as text. */
function dayKey(date: string): number {
  let key = 0;
  for (let at = 0; at < 10; at++) if (date[at] !== '-') key = key * 10 + date.charCodeAt(at) - 48;
  return key;
}

/** Calls `found` for each definite function that begins in the period, with the venue that it is booked in. */
function eachFunction(
  events: readonly EventBrief[],
  period: Period,
  found: (venueId: string, day: number, event: EventBrief, localStart: string) => void,
): void {
  const { from, until } = datesOf(period);
  const [first, last] = [dayKey(from), dayKey(until)];
  for (const event of events) {
    if (event.status !== 'definite') continue;
    for (const { venueId, localStart } of event.blocks) {
      const day = dayKey(localStart);
      if (day >= first && day <= last) found(venueId, day, event, localStart);
    }
  }
}

/** By venue id. A closure also closes the venues that share its floor, since they cannot be sold then. */
function closedDays(wholes: readonly Venue[], closures: readonly Closure[], period: Period): Map<string, Set<number>> {
  const { from, until } = datesOf(period);
  const closed = new Map<string, Set<number>>();
  for (const closure of closures.filter((each) => each.from <= until && each.until >= from)) {
    const days = [];
    for (
      let date = closure.from < from ? from : closure.from;
      date <= closure.until && date <= until;
      date = addDays(date, 1)
    )
      days.push(dayKey(date));
    for (const venueId of venuesSharing(closure.venueId, wholes))
      closed.set(venueId, new Set([...(closed.get(venueId) ?? []), ...days]));
  }
  return closed;
}

/** By venue id. `events` include those that began before the period, because a function counts on its own date. */
export function roomUse(
  events: readonly EventBrief[],
  { venues, closures }: Premises,
  period: Period,
): Map<string, RoomUse> {
  const wholes = venues.filter(({ partIds }) => partIds.length > 0);
  const used = new Map(venues.map(({ id }) => [id, new Set<number>()]));
  eachFunction(events, period, (venueId, day) => used.get(venueId)?.add(day));
  for (const { id, partIds } of wholes)
    for (const date of used.get(id) ?? []) for (const partId of partIds) used.get(partId)?.add(date);
  const closed = closedDays(wholes, closures, period);
  const { from, until } = datesOf(period);
  const days = (Date.parse(until) - Date.parse(from)) / DAY_MS + 1;
  return new Map(
    [...used].map(([id, dates]) => {
      const shut = closed.get(id);
      // Changing a venue's parts can bring a closure over a day that was sold.
      if (shut) for (const date of dates) shut.delete(date);
      const openDays = days - (shut?.size ?? 0);
      return [id, { usedDays: dates.size, openDays, share: shareOf(dates.size, openDays) }];
    }),
  );
}

/** The events behind a venue's figure, each with the dates on which it uses the venue. */
export function eventsUsing(
  venueId: string,
  events: readonly EventBrief[],
  venues: readonly Venue[],
  period: Period,
): Map<EventBrief, Set<string>> {
  const users = [venueId, ...venues.filter(({ partIds }) => partIds.includes(venueId)).map(({ id }) => id)];
  const dates = new Map<EventBrief, Set<string>>();
  eachFunction(events, period, (bookedId, _day, event, localStart) => {
    if (users.includes(bookedId))
      dates.set(event, (dates.get(event) ?? new Set<string>()).add(localStart.slice(0, 10)));
  });
  return dates;
}
