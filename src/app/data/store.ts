import { liveQuery } from 'dexie';
import { BehaviorSubject, concatMap, distinctUntilChanged, from, type Observable } from 'rxjs';
import { eventFile } from '../../rules/records/event-file';
import type { Span } from '../../rules/time/property-time';
import { findRow, type RecordSource } from '../../rules/records/record-source';
import { type Actor, type Change, eventIdOf, type Stored } from '../../rules/records/records';
import { Refusal, tooLarge } from '../../rules/records/refusal';
import { applySave } from '../../rules/save/save';
import { type EventSummary, summarize } from '../../rules/records/summary';
import { describeSave } from './describe-save';
import { HeldRecords } from './held-records';
import { newId } from './ids';
import { CATALOGUE, type LocalDatabase, type QueuedSave, type RefusedSave, type SyncState } from './local-database';
import { replay } from './replay';

const SUMMARIES_PER_READ = 1000;
const RECORDS_PER_REDRAW = 15_000;
const LARGEST_SAVE_BYTES = 1_000_000;

/** Redrawing for every page of a first download would slow the download. */
function littleMoreDownloaded(was: SyncState, is: SyncState): boolean {
  const more = (is.downloaded ?? 0) - (was.downloaded ?? 0);
  return was.resets === is.resets && more > 0 && more < RECORDS_PER_REDRAW;
}

/** What the screens show: the server's records with the outbox replayed over them. */
export interface View {
  me: Actor;
  records: RecordSource;
  catalogue: Stored[];
  summaries: EventSummary[];
  /** False while only the summaries of the first span are in memory. */
  complete: boolean;
  /** The records and events that unsent saves have changed. */
  pending: ReadonlySet<string>;
  outbox: QueuedSave[];
  refused: RefusedSave[];
  dismissed: ReadonlySet<string>;
  downloaded: number | null;
}

export interface SaveRequest {
  /** The event that the changes concern; none for the property, users and catalogues. */
  eventId?: string;
  title: string;
  changes: Change[];
}

/** One tab's window on the local database. */
export class Store {
  readonly view$: BehaviorSubject<View>;
  private held = new HeldRecords();
  private seen: SyncState | undefined;
  private local = { outbox: [] as QueuedSave[], refused: [] as RefusedSave[], dismissed: new Set<string>() };
  private readonly wanted = new Set([CATALOGUE]);
  private complete = false;
  private loading: Promise<void> | undefined;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: LocalDatabase,
    private readonly signedIn: Actor,
    private readonly now: () => Date = () => new Date(),
  ) {
    this.view$ = new BehaviorSubject(this.buildView());
  }

  /** Follows writes from this tab and from others for as long as it is subscribed to. */
  follow(): Observable<void> {
    return from(liveQuery(() => this.database.syncState())).pipe(
      distinctUntilChanged(littleMoreDownloaded),
      concatMap(() => this.refresh()),
    );
  }

  /** Reads just enough to draw the Diary for one span, so that launch does not wait for every event. */
  start(span: Span): Promise<void> {
    return this.inTurn(() => this.read(span));
  }

  refresh(): Promise<void> {
    return this.inTurn(() => this.read());
  }

  /** Brings an event's whole file into memory and keeps it current. */
  open(eventId: string): Promise<void> {
    this.wanted.add(eventId);
    return this.held.files.has(eventId) ? Promise.resolve() : this.refresh();
  }

  loadAll(): Promise<void> {
    return (this.loading ??= this.readSummariesAfter('').catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    }));
  }

  /** Checks the save with the server's own rules, queues it, and returns what the user should be told. */
  async save({ eventId, title, changes }: SaveRequest): Promise<string[]> {
    if (changes.length === 0) return [];
    if (new Blob([JSON.stringify(changes)]).size > LARGEST_SAVE_BYTES) throw tooLarge();
    const fileId = eventId ?? CATALOGUE;
    // A conflict check against only some of the events would miss clashes.
    await this.loadAll();
    await this.refresh();
    // An event with no summary is new, and has no file to read.
    if (this.held.summaries.has(fileId)) await this.open(fileId);
    return this.inTurn(async () => {
      const { records, me } = this.view$.value;
      const savedAt = this.now().toISOString();
      const { writes, notes, clashes } = applySave(records, changes, { actor: me, now: savedAt, newId });
      if (clashes[0]) throw new Refusal('venue_booked', clashes[0]);
      const details = describeSave(records, changes, writes);
      await this.database.enqueue({ saveId: newId(), changes, fileId, savedAt, title, details });
      await this.read();
      return notes;
    });
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.turn.then(work);
    this.turn = result.catch(() => undefined);
    return result;
  }

  private async readSummariesAfter(lastId: string): Promise<void> {
    const batch = await this.inTurn(async () => {
      const summaries = await this.database.summaries.where('id').above(lastId).limit(SUMMARIES_PER_READ).toArray();
      this.held.holdSummaries(summaries);
      return summaries;
    });
    const last = batch[SUMMARIES_PER_READ - 1];
    if (last) return this.readSummariesAfter(last.id);
    this.complete = true;
    this.view$.next(this.buildView());
  }

  /** One transaction, so that a confirmed save never shows as neither queued nor stored. */
  private async read(firstSpan?: Span): Promise<void> {
    const { database, seen } = this;
    const changes = await database.transaction('r', database.tables, async () => {
      const state = await database.syncState();
      if (state.stamp === seen?.stamp && [...this.wanted].every((id) => this.held.files.has(id))) return undefined;
      const [summaries, outbox, refused, dismissed] = await Promise.all([
        firstSpan
          ? database.summariesAround(firstSpan)
          : database.summaries
              .where('stamp')
              .above(seen?.stamp ?? 0)
              .toArray(),
        database.outbox.toArray(),
        database.refused.toArray(),
        database.dismissed.toCollection().primaryKeys(),
      ]);
      const held = state.resets === seen?.resets ? this.held : new HeldRecords();
      const changed = new Set(summaries.map(({ id }) => id));
      for (const { fileId } of outbox) this.wanted.add(fileId);
      const fileIds = [...this.wanted].filter((id) => changed.has(id) || !held.files.has(id));
      const files = await database.readFiles(fileIds);
      return { state, held, summaries, fileIds, files, local: { outbox, refused, dismissed: new Set(dismissed) } };
    });
    if (!changes) return;
    const { state, held, summaries, fileIds, files, local } = changes;
    held.holdSummaries(summaries);
    fileIds.forEach((id, index) => held.holdFile(id, files[index] ?? []));
    this.held = held;
    this.seen = state;
    this.local = local;
    this.view$.next(this.buildView());
  }

  private buildView(): View {
    const { held, local } = this;
    const me = findRow(held, 'User', this.signedIn.id) ?? this.signedIn;
    const records = replay(held, local.outbox, me);
    const changedEvents = records.changedEventIds();
    const pending = new Set([...records.written.keys(), ...changedEvents]);
    const stored = held.files.get(CATALOGUE) ?? [];
    const unsent = [...records.written.values()].filter((record) => eventIdOf(record) === undefined);
    return {
      me,
      records,
      catalogue: unsent.length === 0 ? stored : [...stored.filter(({ id }) => !records.written.has(id)), ...unsent],
      summaries: Array.from(held.summaries.values())
        .filter(({ id }) => !pending.has(id))
        .concat(changedEvents.map((id) => summarize(id, eventFile(records.ofEvent(id))))),
      complete: this.complete,
      pending,
      downloaded: this.seen ? this.seen.downloaded : 0,
      ...local,
    };
  }
}
