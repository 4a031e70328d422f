// What is stored so that every device ranks options alike. `booking/ranks.ts` reads it.
import type { Span } from '../time/property-time';

/** How an event's save left it standing against one other option. */
export interface Turn {
  /** Of two events that each name the other, the higher count is the later word. */
  count: number;
  /** For each of its functions, the other's that it is ahead of, by `position`. It is behind the rest. */
  ahead: Record<number, number[]>;
}

export interface Precedence {
  /** By the other event's id. Two options that do not name each other stand in the order of their creation. */
  precedence: Record<string, Turn>;
}

/** What ranks need of an event beside its locks. */
export interface Contender extends Precedence {
  createdAt: string;
  ownerId: string;
  optionDate: string | null;
}

/** The last thing that somebody else's save did to an option's place. */
export interface RankNews {
  eventId: string;
  kind: 'queued' | 'taken' | 'first';
  at: string;
  savedBy: string;
  /** The holder that queued behind it, took its room or gave way. */
  rivalId: string;
  /** Where the functions concerned were. */
  places: (Span & { venueId: string })[];
}
