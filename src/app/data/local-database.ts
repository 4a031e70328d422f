import { Dexie, type DexieOptions, type Table } from 'dexie';
import { EDITION, FORMAT } from '../../rules/records/format';
import type { Actor, Stored } from '../../rules/records/records';
import type { Span } from '../../rules/time/property-time';
import type { NewsPage, PulledPage } from './api';
import type { Filing } from './filing';
import type { Answer, QueuedSave, RefusedSave, Unsent } from './queued-save';
import { fileIdOf, type StoredSummary, weekOf } from './stored-files';

export interface SyncState {
  cursor: string;
  /** The server's marks for what has come beside the cursor since the last pull: confirmed saves, and a download's news. */
  marks: string[];
  /** How far this device has heard of the user's dismissals. */
  dismissedUpTo: number;
  /** Rises with every write, so that each tab can ask what has changed since it last looked. */
  stamp: number;
  resets: number;
  /** Records received since the last reset, until the server has no more; then null. */
  downloaded: number | null;
  /** During that download: the date from which every block is here, and the file that the last page may have cut short. */
  heldFrom: string | null;
  cutShort: string | null;
  /** How far it has followed what has changed since that download began, if at all. */
  newsCursor: string | null;
  /** The edition of what is stored. */
  upgraded: { edition: string };
  /** When the first write was made, which tells a database from one that the browser has cleared and begun again. */
  begunAt: number;
}

export interface Queued {
  /** Whether the saves are all that has been written since the state that their tab had seen. */
  wasCurrent: boolean;
  state: SyncState;
  added: [key: number, save: QueuedSave][];
}

const NEVER_SYNCED: SyncState = {
  cursor: '',
  marks: [],
  dismissedUpTo: 0,
  stamp: 0,
  resets: 0,
  downloaded: 0,
  heldFrom: null,
  cutShort: null,
  newsCursor: null,
  upgraded: { edition: '' },
  begunAt: 0,
};

export const isBehind = ({ upgraded, stamp }: SyncState): boolean => stamp > 0 && upgraded.edition < EDITION;

/** In 0.1.0 a save had one file. */
const withFileIds = ({ fileId, ...save }: QueuedSave & { fileId?: string }): QueuedSave =>
  fileId === undefined ? save : { ...save, fileIds: [fileId] };

const lastOfEachEpoch = (marks: string[]) => [...new Map(marks.map((mark) => [mark.split('.')[0], mark])).values()];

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
  /** A dismissal is `shared` once the server has it. */
  declare dismissed: Table<{ key: string; shared?: true }, string>;
  /** The notices that this device has raised a notification for. */
  declare raised: Table<true, string>;
  declare state: Table<SyncState, 'sync'>;
  readonly propertyId: string;

  constructor({ server, user }: { server: string; user: Pick<Actor, 'id' | 'propertyId'> }, options?: DexieOptions) {
    super(`banquet ${server} ${user.id}`, { chromeTransactionDurability: 'strict', cache: 'disabled', ...options });
    this.propertyId = user.propertyId;
    // New zone data changes no version, so what the tables hold is upgraded in `change` instead.
    this.version(FORMAT).stores({
      files: '',
      summaries: 'id, stamp, *weeks',
      outbox: '++, &saveId',
      refused: '++, &saveId',
      dismissed: 'key',
      raised: '',
      state: '',
    });
    for (const saves of [this.outbox, this.refused]) saves.hook('reading', withFileIds);
  }

  /** Whether a later release has opened this database. Dexie counts its versions in tens. */
  get isNewerThanApp(): boolean {
    return this.isOpen() && this.backendDB().version >= (FORMAT + 1) * 10;
  }

  async syncState(): Promise<SyncState> {
    return { ...NEVER_SYNCED, ...(await this.state.get('sync')) };
  }

  /** Upgrades whatever an earlier release has written. */
  async catchUp(): Promise<void> {
    if (isBehind(await this.syncState())) await this.change(() => Promise.resolve(false));
  }

  async readFiles(ids: string[]): Promise<Stored[][]> {
    return (await this.files.bulkGet(ids)).map((json) => JSON.parse(json ?? '[]') as Stored[]);
  }

  /** At least the summaries of all events that have a block in the span. */
  summariesAround(span: Span): Promise<StoredSummary[]> {
    return this.summaries.where('weeks').between(weekOf(span.start), weekOf(span.end), true, true).toArray();
  }

  /** `work` gets the state to change, with its stamp already raised, and returns false if it wrote nothing. */
  private async change(work: (state: SyncState, filing: Filing) => Promise<unknown>): Promise<void> {
    // A launch that only reads does without the rules for writing.
    const filing = new (await import('./filing')).Filing(this);
    return this.transaction('rw', this.tables, async () => {
      const held = await this.syncState();
      const state = { ...held, stamp: held.stamp + 1, begunAt: held.begunAt || Date.now() };
      if (isBehind(held)) await filing.upgradeStored(state.stamp);
      if (held.upgraded.edition < EDITION) state.upgraded = { edition: EDITION };
      if ((await work(state, filing)) !== false || isBehind(held)) await this.state.put(state, 'sync');
    });
  }

  /** Returns the saves by their keys, with the state that this left. `seen` is what they were checked against. */
  async queue(
    saves: QueuedSave[],
    seen: SyncState | undefined,
    { onlyIfCurrent = false },
  ): Promise<Queued | undefined> {
    let queued: Queued | undefined;
    await this.change(async (state) => {
      const wasCurrent = state.stamp - 1 === seen?.stamp && state.begunAt === seen.begunAt && !this.isNewerThanApp;
      if (onlyIfCurrent && !wasCurrent) return false;
      const keys = await this.outbox.bulkAdd(saves, { allKeys: true });
      return (queued = { wasCurrent, state, added: keys.map((key, index) => [key, saves[index] as QueuedSave]) });
    });
    return queued;
  }

  /** Skips the saves that it holds already, as it may when work is put back after a failure of the storage. */
  add({ outbox, refused }: Unsent): Promise<void> {
    const addNew = async <S extends QueuedSave>(table: Table<S, number>, saves: S[]) => {
      const held = new Set(saves.length > 0 ? await table.orderBy('saveId').keys() : []);
      await table.bulkAdd(saves.filter(({ saveId }) => !held.has(saveId)));
    };
    return this.change(() => Promise.all([addNew(this.outbox, outbox), addNew(this.refused, refused)]));
  }

  async unsent(): Promise<Unsent> {
    await this.catchUp();
    return { outbox: await this.outbox.toArray(), refused: await this.refused.toArray() };
  }

  oldestSaves(count: number): Promise<{ saves: QueuedSave[]; resets: number }> {
    return this.transaction('r', this.outbox, this.state, async () => ({
      saves: await this.outbox.limit(count).toArray(),
      resets: (await this.syncState()).resets,
    }));
  }

  /** Answers that crossed a reset may describe a database that is gone, so their saves stay queued to be sent again. */
  settle(answers: Answer[], resetsWhenSent: number): Promise<void> {
    return this.change(async (state, filing) => {
      if (state.resets !== resetsWhenSent) return false;
      const saveIds = answers.map(({ save }) => save.saveId);
      const deleted = await Promise.all(saveIds.map((saveId) => this.outbox.where({ saveId }).delete()));
      // Another tab may have settled a refused save already.
      const refused = answers.flatMap((answer, index) =>
        'refusal' in answer && deleted[index] ? { ...answer.save, message: answer.refusal } : [],
      );
      await this.refused.bulkAdd(refused);
      const confirmed = answers.filter((answer) => 'records' in answer);
      state.marks = lastOfEachEpoch([...state.marks, ...confirmed.map(({ mark }) => mark)]);
      return filing.storeRecords(
        confirmed.flatMap(({ records }) => records),
        state.stamp,
      );
    });
  }

  /** The page is dropped if another tab has moved the cursor since it was asked for. */
  storePage(page: PulledPage, asked: Pick<SyncState, 'cursor' | 'marks'>): Promise<void> {
    return this.change(async (state, filing) => {
      const nothingNew = page.cursor === asked.cursor && state.downloaded === null && asked.marks.length === 0;
      if (state.cursor !== asked.cursor || (nothingNew && !page.dismissed)) return false;
      if (page.reset) await this.dropRecords(state);
      if (!page.more) state.marks = state.marks.filter((mark) => !asked.marks.includes(mark));
      await this.storeDismissals(page, state);
      state.cursor = page.cursor;
      // Catching up on many changes takes several pages too, but leaves the device usable meanwhile.
      state.downloaded = page.more && state.downloaded !== null ? state.downloaded + page.records.length : null;
      state.heldFrom = page.heldFrom ?? state.heldFrom;
      state.cutShort = page.records.slice(-1).map(fileIdOf)[0] ?? null;
      return filing.storeRecords(page.records, state.stamp);
    });
  }

  /** The page is dropped if another tab was first with it, or if the download that it belongs to is over. */
  storeNews(page: NewsPage, asked: Pick<SyncState, 'newsCursor' | 'resets'>): Promise<void> {
    return this.change(async (state, filing) => {
      if (state.resets !== asked.resets || state.newsCursor !== asked.newsCursor || state.downloaded === null)
        return false;
      await this.storeDismissals(page, state);
      state.newsCursor = page.cursor;
      state.marks = lastOfEachEpoch([...state.marks, page.mark]);
      return filing.storeRecords(page.records, state.stamp);
    });
  }

  private async storeDismissals({ dismissed }: PulledPage, state: SyncState): Promise<void> {
    if (!dismissed) return;
    await this.markShared(dismissed.keys);
    state.dismissedUpTo = dismissed.upTo;
  }

  forgetRefused(saveId: string): Promise<void> {
    return this.change(() => this.refused.where({ saveId }).delete());
  }

  dismiss(keys: string[]): Promise<void> {
    return this.change(() => this.dismissed.bulkPut(keys.map((key) => ({ key }))));
  }

  unsharedDismissals(most: number): Promise<string[]> {
    return this.dismissed
      .filter(({ shared }) => !shared)
      .limit(most)
      .primaryKeys();
  }

  /** Screens show nothing of this, so the stamp stays as it is. */
  async markShared(keys: string[]): Promise<void> {
    await this.dismissed.bulkPut(keys.map((key) => ({ key, shared: true })));
  }

  /** Deletes all but the unsent work, closes for good, and says how many saves are left. */
  async keepOnlyUnsent(): Promise<number> {
    let unsent = 0;
    await this.change(async (state) => {
      await this.dropRecords(state);
      unsent = (await this.outbox.count()) + (await this.refused.count());
    });
    if (unsent === 0) await this.delete();
    else this.close();
    return unsent;
  }

  private async dropRecords(state: SyncState): Promise<void> {
    await Promise.all([this.files.clear(), this.summaries.clear(), this.raised.clear()]);
    Object.assign(state, {
      cursor: '',
      marks: [],
      downloaded: 0,
      heldFrom: null,
      newsCursor: null,
      resets: state.resets + 1,
    });
  }
}
