import { liveQuery } from 'dexie';
import { from, type Observable } from 'rxjs';
import type { Stored } from '../../rules/records/records';
import { isCreation } from './coverage';
import type { LocalDatabase, SyncState } from './local-database';

/** What has come of an event's history from before the first download, and how far that has got. */
type Earlier = Pick<SyncState, 'historyFrom'> & { eventId: string; entries: Stored[] };

/** The entries of an event's whole file with those that came before them, or undefined while any may be missing. */
export function wholeHistory({ eventId, entries, historyFrom }: Earlier, file: Stored[]): Stored[] | undefined {
  const all = [...entries, ...file.filter(({ entity }) => entity === 'HistoryEntry')];
  const isWhole = historyFrom === null || (!historyFrom.startsWith(eventId) && all.some(isCreation));
  return isWhole ? [...new Map(all.map((entry) => [entry.id, entry])).values()] : undefined;
}

export class EarlierHistory {
  constructor(private readonly database: LocalDatabase) {}

  of(eventId: string): Promise<Earlier> {
    const { database } = this;
    return database.transaction('r', database.history, database.state, async () => {
      const [entries = []] = await database.readFiles([eventId], database.history);
      return { eventId, entries, historyFrom: (await database.syncState()).historyFrom };
    });
  }

  /** Emits again as more arrives, in any tab. */
  follow(eventId: string): Observable<Earlier> {
    return from(liveQuery(() => this.of(eventId)));
  }
}
