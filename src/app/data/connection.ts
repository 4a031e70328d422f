import { inject, Injectable, signal } from '@angular/core';
import { filter, fromEvent, merge, retry, Subject, Subscription, tap } from 'rxjs';
import type { Span } from '../../rules/time/property-time';
import type { Change } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { Api, SignedOut, type SignIn, Unreachable } from './api';
import { TRANSPORT } from './http-transport';
import { newId } from './ids';
import { LocalDatabase } from './local-database';
import { problemOf } from './problems';
import { Session } from './session';
import { type SaveRequest, Store } from './store';
import { Sync } from './sync';
import { keepInSync } from './sync-schedule';
import { Typing } from './typing';

const STORAGE_RETRY_MS = 3000;
const SIGN_OUT_WAIT_MS = 3000;

/** The signed-in user's local database, kept in step with the server. Inject it only behind the sign-in guard. */
@Injectable({ providedIn: 'root' })
export class Connection {
  private readonly session = inject(Session);
  private readonly typing = inject(Typing);
  private readonly signIn = this.session.current as SignIn;
  private readonly api = new Api(inject(TRANSPORT), this.signIn);
  private readonly database = new LocalDatabase(this.signIn);
  private readonly saved = new Subject<void>();
  private readonly running = new Subscription();
  readonly store = new Store(this.database, this.signIn.user);
  readonly offline = signal(false);
  readonly storageProblem = signal('');

  async start(firstSpan: Span): Promise<void> {
    const sync = new Sync(this.database, this.api);
    const visible = () => document.visibilityState === 'visible';
    const failed = (error: unknown) => this.failed(error);
    const wakeUps = merge(
      this.saved,
      fromEvent(window, 'online'),
      fromEvent(window, 'offline'),
      fromEvent(document, 'visibilitychange').pipe(filter(visible)),
    );
    await this.store.start(firstSpan).catch(failed);
    this.running.add(
      this.store
        .follow()
        .pipe(tap({ error: failed }), retry({ delay: STORAGE_RETRY_MS }))
        .subscribe(),
    );
    this.running.add(
      keepInSync({ run: () => sync.run(), wakeUps, visible, failed }).subscribe(() => {
        this.offline.set(false);
        this.storageProblem.set('');
      }),
    );
  }

  loadAll(): void {
    this.store.loadAll().catch((error: unknown) => this.failed(error));
  }

  syncNow(): void {
    this.saved.next();
  }

  async save(request: SaveRequest): Promise<string[]> {
    const notes = await this.store.save(request);
    this.syncNow();
    return notes;
  }

  /** For a save that holds a password, which must never rest in the outbox. */
  async saveDirectly(changes: Change[]): Promise<void> {
    const saveId = newId();
    const { resets } = await this.database.syncState();
    await this.database.confirmSave(saveId, await this.api.push({ saveId, changes }), resets);
    await this.store.refresh();
  }

  dismiss(noticeKeys: string[]): void {
    this.database.dismiss(noticeKeys).catch((error: unknown) => this.failed(error));
  }

  forgetRefused(saveId: string): void {
    this.database.forgetRefused(saveId).catch((error: unknown) => this.failed(error));
  }

  signOut(reason: 'signed-out' | 'expired' = 'signed-out'): Promise<void> {
    this.running.unsubscribe();
    const patience = new Promise((resolve) => setTimeout(resolve, SIGN_OUT_WAIT_MS));
    return this.session.end(reason, () =>
      Promise.all([this.database.deleteUnlessUnsent(), Promise.race([this.api.logOut(), patience])]),
    );
  }

  private failed(error: unknown): void {
    // An open form is left to be saved to the outbox first. The next attempt to sync then ends the sign-in.
    if (error instanceof SignedOut && !this.typing.inProgress()) void this.signOut('expired');
    else if (error instanceof Unreachable || error instanceof Refusal) this.offline.set(true);
    else this.storageProblem.set(problemOf(error));
  }
}
