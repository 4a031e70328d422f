// On how many days each venue was in use.
import { venuesSharing } from '../booking/rooms';
import type { Closure } from '../records/locks';
import type { Row } from '../records/records';
import { DAY_MS } from '../time/property-time';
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

const dayNumber = (date: string): number => Date.parse(date) / DAY_MS;

/** Calls `found` for each definite function that begins in the period, with the venue that it is booked in. */
function eachFunction(
  events: readonly EventBrief[],
  period: Period,
  found: (venueId: string, date: string, event: EventBrief) => void,
): void {
  const { from, until } = datesOf(period);
  const end = `${until}T24`;
  for (const event of events) {
    if (event.status !== 'definite') continue;
    for (const { venueId, localStart } of event.blocks)
      if (localStart >= from && localStart < end) found(venueId, localStart.slice(0, 10), event);
  }
}

/** A whole in use uses its parts, but a part in use does not use the whole. */
const usersOf = (venueId: string, venues: readonly Venue[]): string[] => [
  venueId,
  ...venues.filter(({ partIds }) => partIds.includes(venueId)).map(({ id }) => id),
];

/** A venue is also closed by the closure of one that shares its floor, since it cannot be sold then. */
function closedDays(venueId: string, { venues, closures }: Premises, period: Period): Set<number> {
  const { from, until } = datesOf(period);
  const sharing = venuesSharing(
    venueId,
    venues.filter(({ partIds }) => partIds.length > 0),
  );
  const days = new Set<number>();
  for (const closure of closures) {
    if (!sharing.includes(closure.venueId)) continue;
    const last = Math.min(dayNumber(closure.until), dayNumber(until));
    for (let day = Math.max(dayNumber(closure.from), dayNumber(from)); day <= last; day++) days.add(day);
  }
  return days;
}

/** By venue id. `events` are all the hotel's, because a function counts on its own date. */
export function roomUse(events: readonly EventBrief[], premises: Premises, period: Period): Map<string, RoomUse> {
  const { venues } = premises;
  const booked = new Map(venues.map(({ id }) => [id, new Set<string>()]));
  eachFunction(events, period, (venueId, date) => booked.get(venueId)?.add(date));
  const { from, until } = datesOf(period);
  const days = dayNumber(until) - dayNumber(from) + 1;
  return new Map(
    venues.map(({ id }) => {
      const used = new Set(usersOf(id, venues).flatMap((user) => [...(booked.get(user) ?? [])]));
      const closed = closedDays(id, premises, period);
      // Changing a venue's parts can bring a closure over a day that was sold.
      if (closed.size > 0) for (const date of used) closed.delete(dayNumber(date));
      const openDays = days - closed.size;
      return [id, { usedDays: used.size, openDays, share: shareOf(used.size, openDays) }];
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
  const users = usersOf(venueId, venues);
  const dates = new Map<EventBrief, Set<string>>();
  eachFunction(events, period, (bookedId, date, event) => {
    if (users.includes(bookedId)) dates.set(event, (dates.get(event) ?? new Set<string>()).add(date));
  });
  return dates;
}
