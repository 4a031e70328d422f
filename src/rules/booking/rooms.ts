// What a venue's parts, setups and turnaround mean for a booking.
import type { Row } from '../records/records';
import { nameKey } from '../records/twins';

type Whole = Pick<Row<'Venue'>, 'id' | 'partIds'>;

/** The venue and every other that shares a part with it. `wholes` are the venues that are made of parts. */
export function venuesSharing(venueId: string, wholes: readonly Whole[]): string[] {
  const parts = new Set(wholes.find(({ id }) => id === venueId)?.partIds ?? [venueId]);
  const others = wholes.filter(({ partIds }) => partIds.some((part) => parts.has(part)));
  return [...new Set([venueId, ...parts, ...others.map(({ id }) => id)])];
}

type Named = Pick<Row<'Venue'>, 'id' | 'active'>;

/**
 * A venue that took the name of an inactive one is that room, into which an old event can still be copied or reinstated.
 * Two active venues of one name, which the first release allowed, stay apart.
 */
export const sameRoom = (venue: Named, namesakes: readonly Named[]): string[] =>
  namesakes.filter(({ id, active }) => id === venue.id || !(active && venue.active)).map(({ id }) => id);

/** Like `venuesSharing`, under every id that `idsOf` gives for a room. */
export function roomsSharing(venueId: string, wholes: readonly Whole[], idsOf: (id: string) => string[]): string[] {
  const sharing = idsOf(venueId).flatMap((id) => venuesSharing(id, wholes));
  return [...new Set(sharing.flatMap(idsOf))];
}

type Sized = Pick<Row<'Venue'>, 'capacity' | 'capacities'>;

/** A block's setup is free text, so it is matched as names are. */
export const setupCapacity = ({ capacities }: Sized, setupStyle: string): number | undefined =>
  Object.entries(capacities).find(([style]) => nameKey(style) === nameKey(setupStyle))?.[1];

export const capacityFor = (venue: Sized, setupStyle: string): number =>
  setupCapacity(venue, setupStyle) ?? venue.capacity;

type Furnished = Pick<Row<'Venue'>, 'setupStyles' | 'capacities'>;

/** The API can give a capacity to a style that the venue does not list, so a style may come twice. */
export const setupsOf = ({ setupStyles, capacities }: Furnished): string[] => [
  ...setupStyles,
  ...Object.keys(capacities),
];

/** A venue that lists no setups takes any, at its `general` capacity. With no setup asked, every venue fits. */
export function setupFit(venue: Furnished, setupStyle: string): 'fits' | 'general' | 'unlisted' {
  const [listed, wanted] = [setupsOf(venue).map(nameKey), nameKey(setupStyle)];
  if (wanted === '' || listed.includes(wanted)) return 'fits';
  return listed.length === 0 ? 'general' : 'unlisted';
}
