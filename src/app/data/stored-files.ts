// How records are kept on a device: a file for each event, and a summary of it.
import { eventFile } from '../../rules/records/event-file';
import { eventIdOf, type Stored } from '../../rules/records/records';
import { type EventSummary, summarize } from '../../rules/records/summary';
import { DAY_MS } from '../../rules/time/property-time';

/** The one file that is not an event's: the property, its users and its catalogues. */
export const CATALOGUE = 'catalogue';

export const fileIdOf = (record: Stored): string => eventIdOf(record) ?? CATALOGUE;

export interface StoredSummary extends EventSummary {
  stamp: number;
  /** The weeks in which the event has a block. */
  weeks: number[];
}

export const weekOf = (instant: string): number => Math.floor(Date.parse(instant) / (7 * DAY_MS));

export function storedSummary(id: string, records: Stored[], stamp: number): StoredSummary {
  const summary = summarize(id, eventFile(records));
  const weeks = new Set(summary.event?.blocks.flatMap(({ start, end }) => [weekOf(start), weekOf(end)]));
  return { ...summary, stamp, weeks: [...weeks] };
}

/** A record can arrive twice in one go, as when an event is booked and edited before it is sent. The later one counts. */
export function byFile(records: readonly Stored[]): Map<string, Stored[]> {
  const files = new Map<string, Stored[]>();
  for (const record of new Map(records.map((each) => [each.id, each])).values()) {
    const fileId = fileIdOf(record);
    if (!files.get(fileId)?.push(record)) files.set(fileId, [record]);
  }
  return files;
}

/** A record never replaces one of its own or a higher version. Returns `held` itself if nothing is new. */
export function merged(held: Stored[], arrived: Stored[]): Stored[] {
  if (held.length === 0) return arrived;
  const records = new Map(held.map((record) => [record.id, record]));
  let changed = false;
  for (const record of arrived) {
    if (record.version <= (records.get(record.id)?.version ?? 0)) continue;
    records.set(record.id, record);
    changed = true;
  }
  return changed ? [...records.values()] : held;
}
