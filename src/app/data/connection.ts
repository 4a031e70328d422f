import { computed, inject, Injectable, signal } from '@angular/core';
import { filter, fromEvent, interval, merge, retry, Subject, Subscription, tap } from 'rxjs';
import { FORMAT } from '../../rules/records/format';
import { type Change, sameValue, type Save } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import type { Span } from '../../rules/time/property-time';
import type { Message } from '../../rules/words/message';
import { Api, OtherRelease, type ServerNews, SignedOut, type SignIn } from './api';
import { Clock } from './clock';
import { TRANSPORT } from './http-transport';
import { newId } from './ids';
import { LocalDatabase } from './local-database';
import { NewVersion } from './new-version';
import { type Trouble, troubleOf } from './problems';
import type { QueuedSave } from './queued-save';
import { RaisedNotices } from './raised-notices';
import { Safekeeping } from './safekeeping';
import type { SaveRequest } from './save-request';
import { Session } from './session';
import { Store } from './store';
import { Sync } from './sync';
import { keepInSync } from './sync-schedule';
import { Typing } from './typing';
import { noteWaitingWork } from './unsent-marks';

const STORAGE_RETRY_MS = 3000;
const SIGN_OUT_WAIT_MS = 3000;
/** A tab in the background still shows a count in its title, and raises notifications. */
const HIDDEN_POLL_MS = 30_000;

/** The signed-in user's local database, kept in step with the server. Inject it only behind the sign-in guard. */
@Injectable({ providedIn: 'root' })
export class Connection {
  private readonly session = inject(Session);
  private readonly typing = inject(Typing);
  private readonly clock = inject(Clock);
  private readonly newVersion = inject(NewVersion);
  private readonly signIn = this.session.current as SignIn;
  readonly api = new Api(inject(TRANSPORT), this.signIn, (news) => this.heard(news));
  private readonly database = new LocalDatabase(this.signIn);
  private readonly saved = new Subject<void>();
  private readonly running = new Subscription();
  /** The last direct save, until the server has answered it. */
  private unanswered: Save | undefined;
  /** The last saves, if the device's storage failed to take them. */
  private unstored: QueuedSave[] = [];
  readonly store = new Store(this.database, this.signIn.user, this.clock.now);
  readonly safekeeping = new Safekeeping(this.signIn, this.database, this.store);
  readonly raised = new RaisedNotices(this.database);
  readonly ended = signal(false);
  /** Why the last sync failed, if it did. */
  private readonly syncTrouble = signal<Trouble | undefined>(undefined, { equal: sameValue });
  /** Why the last save could not be stored. A sync that had nothing to write does not clear it. */
  private readonly saveTrouble = signal<Trouble | undefined>(undefined);
  readonly trouble = computed(() => this.saveTrouble() ?? this.syncTrouble());
  readonly offline = computed(() => this.trouble()?.kind === 'offline');

  async start(firstSpan: Span): Promise<void> {
    const sync = new Sync(this.database, this.api);
    const visible = () => document.visibilityState === 'visible';
    const failed = (error: unknown) => this.failed(error);
    const wakeUps = merge(
      this.saved,
      fromEvent(window, 'online'),
      fromEvent(window, 'offline'),
      fromEvent(document, 'visibilitychange').pipe(filter(visible)),
      interval(HIDDEN_POLL_MS).pipe(filter(() => !visible())),
    );
    try {
      await this.store.start(firstSpan);
      this.running.add(await this.safekeeping.watch());
    } catch (error) {
      failed(error);
    }
    this.running.add(
      this.store
        .follow()
        .pipe(tap({ error: failed }), retry({ delay: STORAGE_RETRY_MS }))
        .subscribe(),
    );
    // The refresh comes first, so that a database that the browser has cleared gets its unsent work back.
    const run = () => this.store.refresh().then(() => sync.run());
    this.running.add(keepInSync({ run, wakeUps, visible, failed }).subscribe(() => this.syncTrouble.set(undefined)));
  }

  loadAll(): void {
    this.store.loadAll().catch((error: unknown) => this.failed(error));
  }

  syncNow(): void {
    this.saved.next();
  }

  /** Queues all of the saves or none, and returns what the user should be told. */
  async save(...requests: SaveRequest[]): Promise<Message[]> {
    this.unstored = [];
    try {
      const notes = await this.store.save(requests);
      this.saveTrouble.set(undefined);
      this.syncNow();
      return notes;
    } catch (error) {
      if (!(error instanceof Refusal)) {
        this.saveTrouble.set(troubleOf(error));
        this.unstored = (await this.store.prepare(requests)).saves;
      }
      throw error;
    }
  }

  /** For a save that holds a password, which must never rest in the outbox. */
  async saveDirectly(changes: Change[]): Promise<void> {
    // A retry keeps its id, so that it gets the first outcome if only the reply was lost.
    const meaning = (list: Change[] = []) => list.map(({ id, fields }) => [id, fields]);
    const save = sameValue(meaning(this.unanswered?.changes), meaning(changes)) ? this.unanswered : undefined;
    this.unanswered = save ?? { saveId: newId(), changes };
    const { resets } = await this.database.syncState();
    try {
      await this.database.settle([await this.api.push(this.unanswered)], resets);
    } catch (error) {
      if (error instanceof Refusal) this.unanswered = undefined;
      throw error;
    }
    this.unanswered = undefined;
    await this.store.refresh();
  }

  /** Saves an open form first. If the storage cannot take it, the page that follows will. */
  async reload(): Promise<void> {
    this.unstored = [];
    await this.typing.submitForms();
    if (this.unstored.length === 0) {
      if (!this.typing.inProgress()) location.reload();
      return;
    }
    this.safekeeping.handOver(this.unstored);
    this.typing.abandon();
    location.replace('/');
  }

  dismiss(noticeKeys: string[]): void {
    this.database.dismiss(noticeKeys).then(
      () => this.syncNow(),
      (error: unknown) => this.failed(error),
    );
  }

  forgetRefused(saveId: string): void {
    this.database.forgetRefused(saveId).catch((error: unknown) => this.failed(error));
  }

  signOut(reason: 'signed-out' | 'expired' = 'signed-out'): Promise<void> {
    this.running.unsubscribe();
    this.ended.set(true);
    const silence = import('../device/notifications').then(({ notifications }) => notifications.stop());
    const patience = new Promise((resolve) => setTimeout(resolve, SIGN_OUT_WAIT_MS));
    const signIn = { ...this.signIn, user: this.store.view$.value.me };
    return this.session.end(reason, () =>
      Promise.all([
        this.database.keepOnlyUnsent().then((count) => noteWaitingWork(signIn, count)),
        Promise.race([Promise.allSettled([this.api.logOut(), silence]), patience]),
      ]),
    );
  }

  private heard({ format, time }: ServerNews): void {
    this.clock.setByServer(time);
    if (format > FORMAT) this.newVersion.require();
  }

  private failed(error: unknown): void {
    if (error instanceof OtherRelease && error.appIsOlder) this.newVersion.require();
    // An open form is left to be saved to the outbox first. The next attempt to sync then ends the sign-in.
    if (error instanceof SignedOut && !this.typing.inProgress()) void this.signOut('expired');
    else this.syncTrouble.set(troubleOf(error));
  }
}
