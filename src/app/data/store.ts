import { liveQuery } from 'dexie';
import { BehaviorSubject, concatMap, distinctUntilChanged, from, type Observable, Subject, throttleTime } from 'rxjs';
import type { EventSummary } from '../../rules/overview/summary';
import { type EventFile, eventFile } from '../../rules/records/event-file';
import { findRow, Overlay, type RecordSource } from '../../rules/records/record-source';
import { type Actor, sameValue, type Stored } from '../../rules/records/records';
import type { Span } from '../../rules/time/property-time';
import type { Message } from '../../words/message';
import { OtherRelease } from './api';
import { Coverage } from './coverage';
import { HeldRecords } from './held-records';
import { isBehind, type LocalDatabase, type Queued, type SyncState } from './local-database';
import { oneAtATime } from './one-at-a-time';
import type { QueuedSave, RefusedSave, Unsent } from './queued-save';
import type { Replay } from './replay';
import { eventIdsOf, type SaveRequest } from './save-request';
import { CATALOGUE } from './stored-files';

const SUMMARIES_PER_READ = 1000;
const RECORDS_PER_REDRAW = 15_000;
const LEAST_MS_BETWEEN_REDRAWS = 150;
/** A screen opens its event again when it is returned to, so only the last few need stay in memory. */
const FILES_KEPT_OPEN = 8;

/** Redrawing for every page of a first download would slow the download. */
function littleMoreDownloaded(was: SyncState, is: SyncState): boolean {
  const more = (is.downloaded ?? 0) - (was.downloaded ?? 0);
  const nothingElse = was.resets === is.resets && was.heldFrom === is.heldFrom && sameValue(was.marks, is.marks);
  return nothingElse && more > 0 && more < RECORDS_PER_REDRAW;
}

/** What the screens show: the server's records with the outbox replayed over them. */
export interface View extends Unsent {
  me: Actor;
  /** Changes in place: read it from the latest view. */
  records: RecordSource;
  catalogue: Stored[];
  summaries: EventSummary[];
  coverage: Coverage;
  /** The records and events that unsent saves have changed. */
  pending: Pick<ReadonlySet<string>, 'has'>;
  dismissed: ReadonlySet<string>;
  downloaded: number | null;
}

/** What has changed in the database since a tab last looked, and the files that the tab needs but lacks. */
interface News {
  state: SyncState;
  summaries: EventSummary[];
  files: Map<string, Stored[]>;
  queued: Map<number, QueuedSave>;
  refused: RefusedSave[];
  dismissed: ReadonlySet<string>;
}

const filesInUse = (asked: string[], queued: News['queued']) =>
  new Set([...asked, ...[...queued.values()].flatMap(({ fileIds }) => fileIds)]);

/** One tab's window on the local database. */
export class Store {
  readonly view$: BehaviorSubject<View>;
  /** Emits when the browser has cleared the database under this tab, and its unsent work has been put back. */
  readonly recovered$ = new Subject<void>();
  private held = new HeldRecords();
  /** There is none until there are unsent saves, which spares most launches the rules for writing. */
  private replay: Replay | undefined;
  private seen: SyncState | undefined;
  private queued = new Map<number, QueuedSave>();
  private local: Pick<View, 'outbox' | 'refused' | 'dismissed'> = { outbox: [], refused: [], dismissed: new Set() };
  private opened: string[] = [];
  private summariesRead: Span | 'all' | 'nothing' = 'nothing';
  private loading: Promise<void> | undefined;
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly database: LocalDatabase,
    private readonly signedIn: Actor,
    private readonly now: () => Date,
  ) {
    this.view$ = new BehaviorSubject(this.buildView());
  }

  private get me(): Actor {
    return findRow(this.held, 'User', this.signedIn.id) ?? this.signedIn;
  }

  private get replayed(): Pick<Replay, 'records' | 'summaries'> {
    return this.replay ?? { records: new Overlay(this.held), summaries: new Map() };
  }

  /** Follows writes from this tab and from others for as long as it is subscribed to. */
  follow(): Observable<void> {
    return from(liveQuery(() => this.database.syncState())).pipe(
      distinctUntilChanged(littleMoreDownloaded),
      throttleTime(LEAST_MS_BETWEEN_REDRAWS, undefined, { leading: true, trailing: true }),
      concatMap(() => this.refresh()),
    );
  }

  /** Reads just enough to draw the Diary for one span, so that launch does not wait for every event. */
  start(firstSpan: Span): Promise<void> {
    if (this.summariesRead === 'nothing') this.summariesRead = firstSpan;
    return this.inTurn(() => this.read({ firstSpan }));
  }

  refresh(): Promise<void> {
    return this.inTurn(() => this.read());
  }

  /** Brings an event's whole file into memory and keeps it current. */
  open(eventId: string): Promise<void> {
    this.opened = [eventId, ...this.opened.filter((id) => id !== eventId)].slice(0, FILES_KEPT_OPEN);
    return this.held.files.has(eventId) ? Promise.resolve() : this.refresh();
  }

  /** Many events, unsent saves included, or nothing while one is incomplete. None of them stays in memory. */
  async filesOf(eventIds: string[]): Promise<EventFile[] | undefined> {
    const { database } = this;
    const [state, stored] = await database.transaction('r', database.tables, () =>
      Promise.all([database.syncState(), database.readFiles(eventIds)]),
    );
    const coverage = new Coverage(state, this.summariesRead);
    const { records } = this.replayed;
    const files = eventIds.map((id, index) => (records.hasChanged(id) ? records.ofEvent(id) : (stored[index] ?? [])));
    const areWhole = eventIds.every((id, index) => coverage.isWhole(id, files[index] ?? []));
    return areWhole ? files.map((file) => eventFile(file)) : undefined;
  }

  loadAll(): Promise<void> {
    return (this.loading ??= this.readSummariesAfter('').catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    }));
  }

  /** Queues all of the saves or, if the rules refuse one, none. Returns what the user should be told. */
  async save(all: readonly SaveRequest[]): Promise<Message[]> {
    const requests = all.filter(({ changes }) => changes.length > 0);
    if (requests.length === 0) return [];
    // A conflict check against only some of the events would miss clashes.
    await this.loadAll();
    return this.inTurn(() => {
      // An event with no summary is new, and has no file to read.
      const known = (id: string) => this.held.summaries.has(id) || this.replayed.summaries.has(id);
      const lacksFile = requests.flatMap(eventIdsOf).some((id) => known(id) && !this.held.files.has(id));
      return this.checkAndQueue(requests, { readFirst: lacksFile });
    });
  }

  /** Checks saves against what is in memory, and queues nothing. */
  async prepare(requests: readonly SaveRequest[]): Promise<{ saves: QueuedSave[]; notes: Message[] }> {
    const { prepareSaves } = await import('./prepare-saves');
    return prepareSaves(this.replayed.records, requests, { actor: this.me, now: this.now().toISOString() });
  }

  /**
   * A tab is nearly always up to date. It finds that out as it writes, and then has nothing to read before or after.
   * Otherwise it reads and goes again, and that verdict stands, or a busy download could hold a save off for ever.
   */
  private async checkAndQueue(requests: readonly SaveRequest[], { readFirst = false }): Promise<Message[]> {
    if (readFirst) await this.read({ alsoFiles: requests.flatMap(eventIdsOf) });
    const prepared = await this.prepare(requests).catch((refusal: unknown) => {
      // Before a read, it may rest on what is no longer so.
      if (readFirst) throw refusal;
    });
    const queued = prepared && (await this.database.queue(prepared.saves, this.seen, { onlyIfCurrent: !readFirst }));
    if (!queued) return this.checkAndQueue(requests, { readFirst: true });
    await (queued.wasCurrent ? this.showQueued(queued) : this.read());
    return prepared.notes;
  }

  private showQueued({ state, added }: Queued): Promise<void> {
    const newIds = added.flatMap(([, { fileIds }]) => fileIds).filter((id) => !this.held.files.has(id));
    const [files, queued] = [new Map(newIds.map((id) => [id, []])), new Map([...this.queued, ...added])];
    return this.show({ ...this.local, state, summaries: [], files, queued }, [...this.held.files.keys()]);
  }

  private async readSummariesAfter(lastId: string): Promise<void> {
    const batch = await this.inTurn(async () => {
      await this.database.catchUp();
      const summaries = await this.database.summaries.where('id').above(lastId).limit(SUMMARIES_PER_READ).toArray();
      this.held.holdSummaries(summaries);
      return summaries;
    });
    const last = batch[SUMMARIES_PER_READ - 1];
    if (last) return this.readSummariesAfter(last.id);
    this.summariesRead = 'all';
    this.view$.next(this.buildView());
  }

  private async read({ firstSpan, alsoFiles = [] }: { firstSpan?: Span; alsoFiles?: string[] } = {}): Promise<void> {
    const { database } = this;
    const asked = [CATALOGUE, ...this.opened, ...alsoFiles];
    const news = await database.transaction('r', database.tables, () => this.readNews(asked, firstSpan));
    if (news === 'none') return;
    if (news !== 'behind' && news !== 'cleared') return this.show(news, asked);
    await (news === 'behind' ? database.catchUp() : this.putBackUnsent());
    return this.read({ firstSpan, alsoFiles });
  }

  private async show({ state, summaries, files, queued, refused, dismissed }: News, asked: string[]): Promise<void> {
    const [isReset, isWritten] = [state.resets !== this.seen?.resets, state.stamp !== this.seen?.stamp];
    const held = isReset ? new HeldRecords() : this.held;
    let replay = isReset ? undefined : this.replay;
    if (queued.size > 0) replay ??= new (await import('./replay')).Replay(held);
    held.holdSummaries(summaries);
    for (const [id, records] of files) held.holdFile(id, records);
    held.keepOnlyFiles(filesInUse(asked, queued));
    const local = { outbox: [...queued.values()], refused, dismissed };
    Object.assign(this, { held, replay, queued, local, seen: state });
    if (isWritten) replay?.update(local.outbox, files.keys(), this.me);
    // Opening an event changes no summary, and whatever goes through all of them should not have to again.
    this.view$.next(this.buildView(isWritten ? undefined : this.view$.value.summaries));
  }

  /** Runs in one transaction, so that a confirmed save never shows as neither queued nor stored. */
  private async readNews(asked: string[], firstSpan: Span | undefined): Promise<News | 'none' | 'behind' | 'cleared'> {
    const { database, seen } = this;
    const files = new Map<string, Stored[]>();
    const readFiles = async (ids: string[]) =>
      (await database.readFiles(ids)).forEach((file, index) => files.set(ids[index] ?? '', file));
    const [state] = await Promise.all([
      database.syncState(),
      readFiles(asked.filter((id) => !this.held.files.has(id))),
    ]);
    if (database.isNewerThanApp) throw new OtherRelease();
    if (seen?.begunAt && seen.begunAt !== state.begunAt) return 'cleared';
    if (isBehind(state)) return 'behind';
    if (state.stamp === seen?.stamp)
      return files.size === 0 ? 'none' : { ...this.local, state, summaries: [], files, queued: this.queued };
    const [summaries, queued, refused, dismissed] = await Promise.all([
      firstSpan
        ? database.summariesAround(firstSpan)
        : database.summaries
            .where('stamp')
            .above(seen?.stamp ?? 0)
            .toArray(),
      this.readOutbox(),
      database.refused.toArray(),
      database.dismissed.toCollection().primaryKeys(),
    ]);
    const changed = new Set(summaries.map(({ id }) => id));
    const isStale = (id: string) => state.resets !== seen?.resets || changed.has(id) || !this.held.files.has(id);
    await readFiles([...filesInUse(asked, queued)].filter((id) => isStale(id) && !files.has(id)));
    return { state, summaries, files, queued, refused, dismissed: new Set(dismissed) };
  }

  /** Saves leave from the front and join at the back, so only the newcomers are read. */
  private async readOutbox(): Promise<Map<number, QueuedSave>> {
    const keys = await this.database.outbox.toCollection().primaryKeys();
    const firstNew = keys.find((key) => !this.queued.has(key));
    const added =
      firstNew === undefined ? [] : await this.database.outbox.where(':id').aboveOrEqual(firstNew).toArray();
    const known = keys.length - added.length;
    return new Map(keys.map((key, index) => [key, (this.queued.get(key) ?? added[index - known]) as QueuedSave]));
  }

  private async putBackUnsent(): Promise<void> {
    await this.database.add(this.local);
    Object.assign(this, { seen: undefined, queued: new Map() });
    this.recovered$.next();
  }

  private buildView(unchanged?: EventSummary[]): View {
    const { records, summaries } = this.replayed;
    const { downloaded = 0 } = this.seen ?? {};
    const stored = this.held.files.get(CATALOGUE) ?? [];
    const unsent = records.writtenOutsideEvents();
    return {
      me: this.me,
      records,
      catalogue: unsent.length === 0 ? stored : [...stored.filter(({ id }) => !records.written.has(id)), ...unsent],
      summaries: unchanged ?? this.held.summariesWith(summaries),
      coverage: new Coverage(this.seen ?? {}, this.summariesRead),
      pending: { has: (id) => records.written.has(id) || summaries.has(id) },
      downloaded,
      ...this.local,
    };
  }
}
