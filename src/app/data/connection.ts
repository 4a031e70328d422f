import { computed, inject, Injectable, signal } from '@angular/core';
import {
  distinctUntilChanged,
  filter,
  first,
  fromEvent,
  interval,
  map,
  merge,
  type Observable,
  retry,
  skip,
  Subject,
  Subscription,
  tap,
  timer,
} from 'rxjs';
import { FORMAT } from '../../rules/records/format';
import { type Change, sameValue } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import type { Span } from '../../rules/time/property-time';
import { type Message, message } from '../../words/message';
import { Api, Deactivated, OtherRelease, type ServerNews, SignedOut, type SignIn } from './api';
import { Clock } from './clock';
import { DirectSaves } from './direct-saves';
import { EarlierHistory } from './earlier-history';
import { TRANSPORT } from './http-transport';
import { LocalDatabase } from './local-database';
import { NewVersion } from './new-version';
import { PageWorker } from './page-worker';
import { type Trouble, troubleOf } from './problems';
import type { QueuedSave } from './queued-save';
import { RaisedNotices } from './raised-notices';
import type { Recoverable, Recovery } from './recovery';
import { Safekeeping } from './safekeeping';
import type { SaveRequest } from './save-request';
import { type Ending, Session } from './session';
import { Store } from './store';
import { Sync } from './sync';
import { keepInSync } from './sync-schedule';
import { Typing } from './typing';
import { adoptWaitingWork, noteWaitingWork } from './waiting-work';

const STORAGE_RETRY_MS = 3000;
const SIGN_OUT_WAIT_MS = 3000;
const FORM_WATCH_MS = 250;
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
  private readonly directSaves = new DirectSaves(this.database, this.api);
  private readonly sync = new Sync(this.database, this.api, () => new PageWorker(this.signIn, this.running));
  private loadingRecovery: Promise<Recovery> | undefined;
  /** The last saves, if the device's storage failed to take them. */
  private unstored: QueuedSave[] = [];
  readonly store = new Store(this.database, this.signIn.user, this.clock.now);
  readonly safekeeping = new Safekeeping(this.signIn.user.id, this.database, this.store);
  readonly history = new EarlierHistory(this.database);
  readonly raised = new RaisedNotices(this.database);
  /** What this device holds and the server has lost. Undefined until the two have been compared. */
  readonly recoverable = signal<Recoverable[] | undefined>(undefined);
  readonly ended = signal(false);
  /** Why the last sync failed, if it did. */
  private readonly syncTrouble = signal<Trouble | undefined>(undefined, { equal: sameValue });
  /** Why the last save could not be stored. A sync that had nothing to write does not clear it. */
  private readonly saveTrouble = signal<Trouble | undefined>(undefined);
  readonly trouble = computed(() => this.saveTrouble() ?? this.syncTrouble());
  readonly offline = computed(() => this.trouble()?.kind === 'offline');

  /** The user as they are now. */
  private get author(): SignIn {
    return { ...this.signIn, user: this.store.view$.value.me };
  }

  async start(firstSpan: Span): Promise<void> {
    await this.store.start(firstSpan).catch((error: unknown) => this.failed(error));
    // In a task of its own, so that the first screen's frame need not wait for it.
    this.running.add(timer(0).subscribe(() => void this.keepUp()));
  }

  private async keepUp(): Promise<void> {
    const visible = () => document.visibilityState === 'visible';
    const failed = (error: unknown) => this.failed(error);
    const wakeUps = merge(
      this.saved,
      fromEvent(window, 'online'),
      fromEvent(window, 'offline'),
      fromEvent(document, 'visibilitychange').pipe(filter(visible)),
      interval(HIDDEN_POLL_MS).pipe(filter(() => !visible())),
    );
    // Before the first sync, which would hide that the browser has cleared the database.
    await this.safekeeping.watch().then((watching) => this.running.add(watching), failed);
    this.running.add(
      this.store
        .follow()
        .pipe(tap({ error: failed }), retry({ delay: STORAGE_RETRY_MS }))
        .subscribe(),
    );
    // The refresh comes first, so that a database that the browser has cleared gets its unsent work back.
    const run = async () => {
      await this.store.refresh();
      await adoptWaitingWork(this.author, this.database);
      await this.sync.run();
      if (this.loadingRecovery || (await this.database.kept.count()) > 0) await (await this.recovery()).refresh();
    };
    this.running.add(keepInSync({ run, wakeUps, visible, failed }).subscribe(() => this.syncTrouble.set(undefined)));
    this.followBeside(wakeUps, visible);
  }

  /** A first download is one long run, so its news keep a schedule of their own, and so does the history after it. */
  private followBeside(wakeUps: Observable<unknown>, visible: () => boolean): void {
    const { view$ } = this.store;
    const news = keepInSync({
      run: () => (view$.value.downloaded === null ? this.sync.pullHistory() : this.sync.pullNews()),
      wakeUps: merge(
        wakeUps,
        view$.pipe(
          map(({ coverage }) => [coverage.holdsUpcoming, coverage.downloadIsOver]),
          distinctUntilChanged(sameValue),
          skip(1),
        ),
      ),
      visible,
      // Any other trouble is the main run's to report, since only its end would clear it.
      failed: (error) => error instanceof SignedOut && this.failed(error),
    });
    this.running.add(news.subscribe());
  }

  /** Its code is of no use on an ordinary day. */
  recovery(): Promise<Recovery> {
    return (this.loadingRecovery ??= import('./recovery').then(({ Recovery }) => {
      const recovery = new Recovery(this.database, this.api, this.sync, () => this.author.user);
      recovery.list$.subscribe((list) => this.recoverable.set(list));
      return recovery;
    }));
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

  /** For a save that holds a password. */
  async saveDirectly(changes: Change[]): Promise<void> {
    await this.directSaves.send(changes);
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

  async signOut(reason: Ending = 'signed-out'): Promise<void> {
    if (this.ended()) return;
    this.running.unsubscribe();
    this.ended.set(true);
    const silence = import('../device/notifications').then(({ notifications }) => notifications.stop());
    const patience = new Promise((resolve) => setTimeout(resolve, SIGN_OUT_WAIT_MS));
    const { author } = this;
    await this.session.end(reason, () =>
      Promise.all([
        this.database
          .keepOnlyUnsent({ isLeaver: reason === 'deactivated' })
          .then((left) => noteWaitingWork(author, left)),
        Promise.race([Promise.allSettled([this.session.tellServer(), silence]), patience]),
      ]),
    );
  }

  private heard({ format, time }: ServerNews): void {
    this.clock.setByServer(time);
    if (format > FORMAT) this.newVersion.require();
  }

  private failed(error: unknown): void {
    if (error instanceof OtherRelease && error.appIsOlder) this.newVersion.require();
    if (error instanceof SignedOut) this.signInEnded(error);
    else this.syncTrouble.set(troubleOf(error));
  }

  /** Someone who can sign in again is left to save an open form to the outbox first. */
  private signInEnded(error: SignedOut): void {
    const { typing } = this;
    if (error instanceof Deactivated) return void this.signOut('deactivated');
    if (!typing.inProgress()) return void this.signOut('expired');
    const problem = message(typing.canBeQueued() ? 'shell.sync.signedOut' : 'shell.direct.signedOut');
    this.syncTrouble.set({ kind: 'server', problem });
    const formsClosed = interval(FORM_WATCH_MS).pipe(first(() => !typing.inProgress()));
    this.running.add(formsClosed.subscribe(() => void this.signOut('expired')));
  }
}
