import type { Stored } from '../../rules/records/records';
import type { Connection } from './connection';

/** It starts afresh beyond this many records and lists. */
const MOST_KEPT = 1000;

/** What has been read of one property, its users and its catalogues. */
export interface KnownEntries {
  records: Map<string, Stored>;
  lists: Map<string, Stored[]>;
}

const nothingKnown = (): KnownEntries => ({ records: new Map(), lists: new Map() });

/** The stamp is stored, so that it also tells of another program's change, and goes back with one that is undone. */
export function noteEntryChange(connection: Connection): void {
  connection.sql(`INSERT OR REPLACE INTO settings VALUES ('entriesStamp', hex(randomblob(16)))`).run();
}

/** Every booking reads the same few entries, which seldom change, so one save leaves them for the next. */
export class EntryCache {
  private stamp = '';
  private known = nothingKnown();

  constructor(private readonly connection: Connection) {}

  /** Ask inside a transaction. The answer holds until that ends, or writes an entry. */
  of(propertyId: string): KnownEntries {
    const stored = this.connection.sql<string>(`SELECT value FROM settings WHERE name = 'entriesStamp'`).pluck().get();
    const stamp = `${propertyId} ${stored}`;
    if (stamp !== this.stamp || this.known.records.size + this.known.lists.size > MOST_KEPT)
      [this.stamp, this.known] = [stamp, nothingKnown()];
    return this.known;
  }
}
