// How records are kept on a device: a file for each event, and a summary of it.
import type { EventSummary } from '../../rules/overview/summary';
import { groupBy } from '../../rules/records/group-by';
import { eventIdOf, type Stored } from '../../rules/records/records';
import { DAY_MS } from '../../rules/time/property-time';

/** The file that every launch reads: the property, its users and its catalogues. */
export const CATALOGUE = 'catalogue';

/** The letterhead is large and seldom needed, so it has a file of its own, which is opened as an event's is. */
export const fileIdOf = (record: Stored): string =>
  record.entity === 'Letterhead' ? record.id : (eventIdOf(record) ?? CATALOGUE);

export interface StoredSummary extends EventSummary {
  stamp: number;
  /** The weeks in which the event has a block. */
  weeks: number[];
}

export const weekOf = (instant: string): number => Math.floor(Date.parse(instant) / (7 * DAY_MS));

/** A record can arrive twice in one go, as when an event is booked and edited before it is sent. The later one counts. */
export const byFile = (records: readonly Stored[]): Map<string, Stored[]> =>
  groupBy(new Map(records.map((each) => [each.id, each])).values(), fileIdOf);
