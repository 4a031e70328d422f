// An event's schedule as it is stored.
import type { PresentValues } from './declared';
import type { Department } from './vocabulary';

/** Its `pax` is its head count, which may be its guarantee or the event's. */
export type ScheduledFunction = Omit<PresentValues<'VenueBlock'>, 'pax'> & {
  id: string;
  pax: number;
  expected: number;
};

export interface Schedule extends PresentValues<'Event'> {
  functions: ScheduledFunction[];
  /** Only if functions before this date were left out, which must not be taken for their removal. */
  cutAt?: string;
  /** Only if an order that stands went to other departments, and so has nothing for the reader's. */
  orderedElsewhere?: true;
}

interface Audience {
  /** Those that have been sent an order. */
  departments: Department[];
  /** Only while the revision that they have can be worked from. */
  orderStands?: true;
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
