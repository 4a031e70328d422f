import { Dexie, type DexieOptions, type Table } from 'dexie';
import { eventFile } from '../../rules/records/event-file';
import { DAY_MS, type Span } from '../../rules/time/property-time';
import { eventIdOf, type Page, type Save, type Stored } from '../../rules/records/records';
import { type EventSummary, summarize } from '../../rules/records/summary';
import type { SignIn } from './api';

/** The one file that is not an event's: the property, its users and its catalogues. */
export const CATALOGUE = 'catalogue';

export interface StoredSummary extends EventSummary {
  stamp: number;
  /** The weeks in which the event has a block. */
  weeks: number[];
}

export interface QueuedSave extends Save {
  fileId: string;
  savedAt: string;
  /** What was saved, in words, so that it stays readable if it is refused. */
  title: string;
  details: string[];
}

export interface RefusedSave extends QueuedSave {
  message: string;
}

export interface SyncState {
  cursor: string;
  /** Rises with every write, so that each tab can ask what has changed since it last looked. */
  stamp: number;
  resets: number;
  /** Records received since the last reset, until the server has no more; then null. */
  downloaded: number | null;
}

const NEVER_SYNCED: SyncState = { cursor: '', stamp: 0, resets: 0, downloaded: 0 };

const MANY_FILES = 50;

export const weekOf = (instant: string): number => Math.floor(Date.parse(instant) / (7 * DAY_MS));

/**
 * One user's copy of one server's records, and that user's unsent saves. Each method is one transaction.
 * An event's records share one file, because IndexedDB's cost is mostly per row.
 */
export class LocalDatabase extends Dexie {
  /** As JSON text, which IndexedDB stores several times faster than as many small objects. */
  declare files: Table<string, string>;
  declare summaries: Table<StoredSummary, string>;
  declare outbox: Table<QueuedSave, number>;
  declare refused: Table<RefusedSave, number>;
  declare dismissed: Table<{ key: string }, string>;
  declare state: Table<SyncState, 'sync'>;

  constructor({ server, user }: SignIn, options?: DexieOptions) {
    super(`banquet ${server} ${user.id}`, { chromeTransactionDurability: 'strict', cache: 'disabled', ...options });
    // Add a version with an upgrade for any change to these tables or to what they hold; never edit a released one.
    this.version(1).stores({
      files: '',
      summaries: 'id, stamp, *weeks',
      outbox: '++, &saveId',
      refused: '++, &saveId',
      dismissed: 'key',
      state: '',
    });
  }

  async syncState(): Promise<SyncState> {
    return (await this.state.get('sync')) ?? NEVER_SYNCED;
  }

  async readFiles(ids: string[]): Promise<Stored[][]> {
    return (await this.files.bulkGet(ids)).map((json) => JSON.parse(json ?? '[]') as Stored[]);
  }

  /** At least the summaries of all events that have a block in the span. */
  summariesAround(span: Span): Promise<StoredSummary[]> {
    return this.summaries.where('weeks').between(weekOf(span.start), weekOf(span.end), true, true).toArray();
  }

  /** `work` gets the state to change, with its stamp already raised, and returns false if it wrote nothing. */
  private change(work: (state: SyncState) => Promise<unknown>): Promise<void> {
    return this.transaction('rw', this.tables, async () => {
      const held = await this.syncState();
      const state = { ...held, stamp: held.stamp + 1 };
      if ((await work(state)) !== false) await this.state.put(state, 'sync');
    });
  }

  enqueue(save: QueuedSave): Promise<void> {
    return this.change(() => this.outbox.add(save));
  }

  oldestSave(): Promise<{ save: QueuedSave | undefined; resets: number }> {
    return this.transaction('r', this.outbox, this.state, async () => ({
      save: await this.outbox.toCollection().first(),
      resets: (await this.syncState()).resets,
    }));
  }

  /** A reply that crossed a reset may describe a database that is gone, so its save stays queued to be sent again. */
  confirmSave(saveId: string, records: Stored[], resetsWhenSent: number): Promise<void> {
    return this.change(async (state) => {
      if (state.resets !== resetsWhenSent) return false;
      await this.storeRecords(records, state.stamp);
      return this.outbox.where({ saveId }).delete();
    });
  }

  refuseSave(save: QueuedSave, message: string, resetsWhenSent: number): Promise<void> {
    return this.change(async (state) => {
      // Another tab may have settled this save already.
      if (state.resets !== resetsWhenSent || (await this.outbox.where({ saveId: save.saveId }).delete()) === 0)
        return false;
      return this.refused.add({ ...save, message });
    });
  }

  /** The page is dropped if another tab has moved the cursor since it was asked for. */
  storePage(page: Page, askedWith: string): Promise<void> {
    return this.change(async (state) => {
      if (state.cursor !== askedWith || (page.cursor === askedWith && state.downloaded === null)) return false;
      if (page.reset) {
        await Promise.all([this.files.clear(), this.summaries.clear()]);
        state.resets += 1;
        state.downloaded = 0;
      }
      state.cursor = page.cursor;
      state.downloaded = page.more ? (state.downloaded ?? 0) + page.records.length : null;
      return this.storeRecords(page.records, state.stamp);
    });
  }

  forgetRefused(saveId: string): Promise<void> {
    return this.change(() => this.refused.where({ saveId }).delete());
  }

  dismiss(keys: string[]): Promise<void> {
    return this.change(() => this.dismissed.bulkPut(keys.map((key) => ({ key }))));
  }

  async deleteUnlessUnsent(): Promise<void> {
    const unsent = await this.transaction(
      'r',
      this.outbox,
      this.refused,
      async () => (await this.outbox.count()) + (await this.refused.count()),
    );
    if (unsent === 0) await this.delete();
  }

  /** A first download brings many files in order of id and nearly all new, so one look at the keys saves a read of each. */
  private async possiblyHeld(ids: string[]): Promise<string[]> {
    if (ids.length < MANY_FILES) return ids;
    const sorted = ids.toSorted();
    const held = new Set(await this.files.where(':id').between(sorted[0], sorted.at(-1), true, true).primaryKeys());
    return ids.filter((id) => held.has(id));
  }

  private async storeRecords(records: Stored[], stamp: number): Promise<void> {
    const arrivals = new Map<string, Stored[]>();
    for (const record of records) {
      const fileId = eventIdOf(record) ?? CATALOGUE;
      if (!arrivals.get(fileId)?.push(record)) arrivals.set(fileId, [record]);
    }
    const heldIds = await this.possiblyHeld([...arrivals.keys()]);
    const held = new Map((await this.readFiles(heldIds)).map((file, index) => [heldIds[index], file]));
    const files = [...arrivals].map(([id, arrived]) => {
      const before = held.get(id);
      if (!before) return { id, records: arrived };
      const merged = new Map(before.map((record) => [record.id, record]));
      for (const record of arrived) {
        if (record.version > (merged.get(record.id)?.version ?? 0)) merged.set(record.id, record);
      }
      return { id, records: [...merged.values()] };
    });
    const summaries = files.map(({ id, records }) => {
      const summary = summarize(id, eventFile(records));
      const weeks = new Set(summary.event?.blocks.flatMap(({ start, end }) => [weekOf(start), weekOf(end)]));
      return { ...summary, stamp, weeks: [...weeks] };
    });
    await Promise.all([
      this.files.bulkPut(
        files.map(({ records }) => JSON.stringify(records)),
        [...arrivals.keys()],
      ),
      this.summaries.bulkPut(summaries),
    ]);
  }
}
