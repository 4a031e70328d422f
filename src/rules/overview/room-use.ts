// On how many days each venue was in use. A whole in use uses its parts, but a part in use does not use the whole.
import { venuesSharing } from '../booking/rooms';
import type { Closure } from '../records/locks';
import type { Row } from '../records/records';
import { addDays, DAY_MS } from '../time/property-time';
import { eventsOf, shareOf } from './figures';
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

const twoDigits = (text: string, at: number): number => (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;

/** A number for a date or a local time, as if every month had 31 days. Dates as text are much slower to count with. */
const dayKey = (date: string): number => (twoDigits(date, 2) * 12 + twoDigits(date, 5)) * 31 + twoDigits(date, 8);

/** Some of a period's days, by `dayKey`. A large hotel's year fills sets several times more slowly. */
class Days {
  size = 0;
  private readonly marks: Uint8Array;

  constructor(
    private readonly first: number,
    last: number,
  ) {
    this.marks = new Uint8Array(last - first + 1);
  }

  has(day: number): boolean {
    return this.marks[day - this.first] === 1;
  }

  /** Passes over a day outside the period. */
  add(day: number): void {
    if (this.marks[day - this.first] !== 0) return;
    this.marks[day - this.first] = 1;
    this.size++;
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

/** By venue id. `definites` include those that began before the period, because a function counts on its own date. */
export function roomUse(
  definites: readonly EventBrief[],
  { venues, closures }: Premises,
  period: Period,
): Map<string, RoomUse> {
  const { from, until } = datesOf(period);
  const [first, last] = [dayKey(from), dayKey(until)];
  const used = new Map(venues.map(({ id }) => [id, new Days(first, last)]));
  const mark = ({ venueId, localStart }: EventBrief['blocks'][number]) => used.get(venueId)?.add(dayKey(localStart));
  definites.forEach(({ blocks }) => blocks.forEach(mark));
  const wholes = venues.filter(({ partIds }) => partIds.length > 0);
  for (const { id, partIds } of wholes) {
    const [whole, parts] = [used.get(id), partIds.map((partId) => used.get(partId))];
    for (let day = first; day <= last; day++) if (whole?.has(day)) parts.forEach((part) => part?.add(day));
  }
  const closed = closedDays(wholes, closures, period);
  const days = (Date.parse(until) - Date.parse(from)) / DAY_MS + 1;
  return new Map(
    [...used].map(([id, dates]) => {
      // Changing a venue's parts can bring a closure over a day that was sold.
      const openDays = days - [...(closed.get(id) ?? [])].filter((day) => !dates.has(day)).length;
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
  const { from, until } = datesOf(period);
  const dates = new Map<EventBrief, Set<string>>();
  for (const event of eventsOf(events, 'definite')) {
    for (const { venueId: bookedId, localStart } of event.blocks) {
      const date = localStart.slice(0, 10);
      if (date >= from && date <= until && users.includes(bookedId))
        dates.set(event, (dates.get(event) ?? new Set<string>()).add(date));
    }
  }
  return dates;
}
