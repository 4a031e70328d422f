import { Dexie, type DexieOptions, type Table } from 'dexie';
import { EDITION, FORMAT } from '../../rules/records/format';
import { type Actor, eventIdOf, type Stored } from '../../rules/records/records';
import { joined, lastOfEachEpoch, type Lineage, reaches, seqOf, tipOf } from '../../rules/recovery/lineage';
import type { Kept } from '../../rules/recovery/protocol';
import type { Span } from '../../rules/time/property-time';
import type { HistoryPage, NewsPage, PulledPage } from './api';
import type { Filing } from './filing';
import type { Answer, QueuedSave, RefusedSave, Unsent } from './queued-save';
import { byFile, fileIdOf, type StoredSummary, weekOf } from './stored-files';

export interface SyncState {
  cursor: string;
  /** The server's marks for what has come beside the cursor since the last pull: confirmed saves, and a download's news. */
  marks: string[];
  /** The history of the server that a booker's records come from. */
  lineage: Lineage;
  /** Stands for the seq of records that were stored without one, as up to 0.2.0. */
  numberedFrom: number;
  /** How much of that history the server last said it has. What is newer is kept when the records are dropped. */
  sharedUpTo: number | null;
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
  /** After the upcoming bookings it goes by id, so every event before this one has come with all its records. */
  wholeBefore: string;
  /** Where the earlier history goes on once that download is over, or null if all of it is here. */
  historyFrom: string | null;
  /** The date from which a department has every order, or null if it has all that there ever were. */
  ordersFrom: string | null;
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

/** What outlasts a sign-in. */
export interface LeftOver {
  /** Unsent saves. */
  count: number;
  /** Events and entries that the server has lost. */
  kept: number;
}

const NEVER_SYNCED: SyncState = {
  cursor: '',
  marks: [],
  lineage: [],
  numberedFrom: 0,
  sharedUpTo: null,
  dismissedUpTo: 0,
  stamp: 0,
  resets: 0,
  downloaded: 0,
  heldFrom: null,
  cutShort: null,
  wholeBefore: '',
  historyFrom: null,
  ordersFrom: null,
  newsCursor: null,
  upgraded: { edition: '' },
  begunAt: 0,
};

export const isBehind = ({ upgraded, stamp }: SyncState): boolean => stamp > 0 && upgraded.edition < EDITION;

/** In 0.1.0 a save had one file. */
const withFileIds = ({ fileId, ...save }: QueuedSave & { fileId?: string }): QueuedSave =>
  fileId === undefined ? save : { ...save, fileIds: [fileId] };

/** What a request rested on. */
export type Premise = Pick<SyncState, 'resets' | 'lineage'>;

export type PagePremise = Pick<SyncState, 'cursor' | 'marks' | 'lineage'>;

/** The server vouches only for what the device held when it asked. Records of two histories must never be mixed. */
const fits = ({ lineage: held }: SyncState, asked: Pick<Premise, 'lineage'>, answered: Lineage = held): boolean =>
  tipOf(held) === tipOf(asked.lineage) || reaches(answered, tipOf(held)) || reaches(held, tipOf(answered));

function follow(state: SyncState, lineage: Lineage = []): void {
  if (state.lineage.length === 0) state.numberedFrom = seqOf(tipOf(lineage));
  state.lineage = joined(state.lineage, lineage);
}

/**
 * One user's copy of one server's records, and that user's unsent saves. Each method is one transaction.
 * An event's records share one file, because IndexedDB's cost is mostly per row.
 */
export class LocalDatabase extends Dexie {
  /** As JSON text, which IndexedDB stores several times faster than as many small objects. */
  declare files: Table<string, string>;
  declare summaries: Table<StoredSummary, string>;
  /** Each event's history from before the first download, likewise. Only its own screen reads it. */
  declare history: Table<string, string>;
  declare outbox: Table<QueuedSave, number>;
  declare refused: Table<RefusedSave, number>;
  /** A dismissal is `shared` once the server has it. */
  declare dismissed: Table<{ key: string; shared?: true }, string>;
  /** The notices that this device has raised a notification for. */
  declare raised: Table<true, string>;
  /** What the server has lost, until it has been given back or discarded. */
  declare kept: Table<Kept, string>;
  declare state: Table<SyncState, 'sync'>;
  readonly propertyId: string;

  constructor({ server, user }: { server: string; user: Pick<Actor, 'id' | 'propertyId'> }, options?: DexieOptions) {
    super(`banquet ${server} ${user.id}`, { chromeTransactionDurability: 'strict', cache: 'disabled', ...options });
    this.propertyId = user.propertyId;
    // New zone data changes no version, so what the tables hold is upgraded in `change` instead.
    this.version(FORMAT).stores({
      files: '',
      summaries: 'id, stamp, *weeks',
      history: '',
      outbox: '++, &saveId',
      refused: '++, &saveId',
      dismissed: 'key',
      raised: '',
      kept: 'key',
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

  async readFiles(ids: string[], table = this.files): Promise<Stored[][]> {
    return (await table.bulkGet(ids)).map((json) => JSON.parse(json ?? '[]') as Stored[]);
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

  oldestSaves(count: number): Promise<{ saves: QueuedSave[]; asked: Premise }> {
    return this.transaction('r', this.outbox, this.state, async () => ({
      saves: await this.outbox.limit(count).toArray(),
      asked: await this.syncState(),
    }));
  }

  /** Answers that crossed a reset may describe a database that is gone, so their saves stay queued to be sent again. */
  settle(answers: Answer[], asked: Premise): Promise<void> {
    return this.change(async (state, filing) => {
      const confirmed = answers.filter((answer) => 'records' in answer);
      const lineage = confirmed.reduce((all, answer) => joined(all, answer.lineage ?? []), asked.lineage);
      if (state.resets !== asked.resets || !fits(state, asked, lineage)) return false;
      const saveIds = answers.map(({ save }) => save.saveId);
      const deleted = await Promise.all(saveIds.map((saveId) => this.outbox.where({ saveId }).delete()));
      // Another tab may have settled a refused save already.
      const refused = answers.flatMap((answer, index) =>
        'refusal' in answer && deleted[index] ? { ...answer.save, message: answer.refusal } : [],
      );
      await this.refused.bulkAdd(refused);
      follow(state, lineage);
      state.marks = lastOfEachEpoch([...state.marks, ...confirmed.map(({ mark }) => mark)]);
      return filing.storeRecords(
        confirmed.flatMap(({ records, mark }) => records.map((record) => ({ ...record, seq: seqOf(mark) }))),
        state.stamp,
      );
    });
  }

  /** The page is dropped if another tab has moved the cursor since it was asked for. */
  storePage(page: PulledPage, asked: PagePremise): Promise<void> {
    return this.change(async (state, filing) => {
      const nothingNew = page.cursor === asked.cursor && state.downloaded === null && asked.marks.length === 0;
      const isFollowed = tipOf(page.lineage ?? []) === tipOf(state.lineage);
      if (state.cursor !== asked.cursor || (nothingNew && isFollowed && !page.dismissed)) return false;
      if (!fits(state, asked, page.lineage)) return false;
      if (page.reset) await this.dropRecords(state, filing);
      follow(state, page.lineage);
      if (!page.more) state.marks = state.marks.filter((mark) => !asked.marks.includes(mark));
      await this.storeDismissals(page, state);
      state.cursor = page.cursor;
      state.ordersFrom = page.ordersFrom ?? null;
      // Catching up on many changes takes several pages too, but leaves the device usable meanwhile.
      state.downloaded = page.more && state.downloaded !== null ? state.downloaded + page.records.length : null;
      const last = page.records.at(-1);
      const lastEventId = (last && eventIdOf(last)) ?? '';
      if (state.heldFrom && lastEventId > state.wholeBefore) state.wholeBefore = lastEventId;
      state.heldFrom = page.heldFrom ?? state.heldFrom;
      state.cutShort = last ? fileIdOf(last) : null;
      return filing.storeRecords(page.records, state.stamp);
    });
  }

  /** The page is dropped if another tab was first with it, or if the download that it belongs to is over. */
  storeNews(page: NewsPage, asked: Premise & Pick<SyncState, 'newsCursor'>): Promise<void> {
    return this.change(async (state, filing) => {
      if (state.resets !== asked.resets || state.newsCursor !== asked.newsCursor || state.downloaded === null)
        return false;
      if (!fits(state, asked, page.lineage)) return false;
      follow(state, page.lineage);
      await this.storeDismissals(page, state);
      state.newsCursor = page.cursor;
      state.marks = lastOfEachEpoch([...state.marks, page.mark]);
      return filing.storeRecords(page.records, state.stamp);
    });
  }

  /** The page is dropped if another tab was first with it, or after a reset. No list shows it, so the stamp stays. */
  storeHistory(page: HistoryPage, asked: SyncState): Promise<void> {
    const files = byFile(page.records);
    return this.transaction('rw', this.history, this.state, async () => {
      const [firstId = ''] = files.keys();
      const [state, [begun = []]] = await Promise.all([this.syncState(), this.readFiles([firstId], this.history)]);
      if ((['begunAt', 'resets', 'historyFrom'] as const).some((key) => state[key] !== asked[key])) return;
      const texts = [...files].map(([id, file]) => JSON.stringify(id === firstId ? [...begun, ...file] : file));
      await this.history.bulkPut(texts, [...files.keys()]);
      await this.state.put({ ...state, historyFrom: page.next }, 'sync');
    });
  }

  private async storeDismissals({ dismissed }: PulledPage, state: SyncState): Promise<void> {
    if (!dismissed) return;
    await this.markShared(dismissed.keys);
    state.dismissedUpTo = dismissed.upTo;
  }

  noteShared(sharedUpTo: number | null, asked: Premise): Promise<void> {
    return this.change((state) =>
      Promise.resolve(state.resets === asked.resets && Object.assign(state, { sharedUpTo })),
    );
  }

  addKept(kept: Kept[]): Promise<void> {
    return this.change(() => this.kept.bulkPut(kept));
  }

  noteKeptSent(keys: string[]): Promise<void> {
    return this.change(() => this.kept.where('key').anyOf(keys).modify({ sent: true }));
  }

  forgetKept(keys: string[]): Promise<void> {
    return this.change(() => this.kept.bulkDelete(keys));
  }

  /** Moves refused saves to the end of the outbox, under other ids. */
  requeue(saves: RefusedSave[], newIdFor: (saveId: string) => string): Promise<void> {
    return this.change(async () => {
      for (const { message: _refusal, saveId, ...save } of saves)
        if (await this.refused.where({ saveId }).delete()) await this.outbox.add({ ...save, saveId: newIdFor(saveId) });
    });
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

  /** Deletes all but the unsent work and, except for a leaver, what the server has lost. Closes for good. */
  async keepOnlyUnsent({ isLeaver = false } = {}): Promise<LeftOver> {
    const left = { count: 0, kept: 0 };
    await this.change(async (state, filing) => {
      await this.dropRecords(state, filing);
      if (isLeaver) await this.kept.clear();
      left.count = (await this.outbox.count()) + (await this.refused.count());
      left.kept = await this.kept.count();
    });
    if (left.count + left.kept === 0) await this.delete();
    else this.close();
    return left;
  }

  private async dropRecords(state: SyncState, filing: Filing): Promise<void> {
    await filing.keepNewer(state);
    await Promise.all([this.files.clear(), this.summaries.clear(), this.history.clear(), this.raised.clear()]);
    Object.assign(state, {
      cursor: '',
      marks: [],
      lineage: [],
      sharedUpTo: null,
      downloaded: 0,
      heldFrom: null,
      wholeBefore: '',
      historyFrom: '',
      newsCursor: null,
      resets: state.resets + 1,
    });
  }
}
