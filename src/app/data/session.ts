import { inject, Injectable } from '@angular/core';
import { fromEvent, take } from 'rxjs';
import { Deactivated, logIn, type SignIn } from './api';
import { TRANSPORT } from './http-transport';
import { noteSignOut, tellOfSignOuts } from './sign-outs';
import { keepInSync } from './sync-schedule';
import { Typing } from './typing';
import { dropKeptOfLeaver, noteWaitingWork } from './waiting-work';

const SIGN_IN_KEY = 'banquet.signIn';
const SERVER_KEY = 'banquet.server';
/** Why the last sign-in ended, for the other tabs. */
const ENDING_KEY = 'banquet.ending';

export type Ending = 'signed-out' | 'expired' | 'deactivated';

/** Who is signed in on this device. A tab serves one sign-in, and loads afresh when that ends, so nothing of it stays in memory. */
@Injectable({ providedIn: 'root' })
export class Session {
  private readonly transport = inject(TRANSPORT);
  private readonly typing = inject(Typing);
  current = JSON.parse(localStorage.getItem(SIGN_IN_KEY) ?? 'null') as SignIn | null;

  constructor() {
    addEventListener('storage', ({ key, newValue }) => {
      if (key !== SIGN_IN_KEY) return;
      if (newValue) location.replace('/');
      else this.showSignIn(localStorage.getItem(ENDING_KEY) as Ending);
    });
    const wakeUps = fromEvent(window, 'online');
    keepInSync({ run: () => this.tellServer(), wakeUps, visible: () => true, failed: () => undefined })
      .pipe(take(1))
      .subscribe();
  }

  /** The address that was last signed in to, so that it is typed only once. */
  get lastServer(): string {
    return localStorage.getItem(SERVER_KEY) ?? '';
  }

  async begin(server: string, credentials: { email: string; password: string }): Promise<void> {
    const signIn = await logIn(this.transport, server, credentials).catch(async (error: unknown) => {
      if (error instanceof Deactivated) await dropKeptOfLeaver(server, credentials.email);
      throw error;
    });
    localStorage.setItem(SIGN_IN_KEY, JSON.stringify(signIn));
    localStorage.setItem(SERVER_KEY, server);
    this.current = signIn;
    noteWaitingWork(signIn, { count: 0, kept: 0 });
    // Asks the browser not to evict unsent work when space runs low. Plain http and some engines cannot be asked.
    void (navigator.storage as StorageManager | undefined)?.persist();
  }

  async end(reason: Ending, cleanUp: () => Promise<unknown>): Promise<void> {
    localStorage.setItem(ENDING_KEY, reason);
    if (reason === 'signed-out' && this.current) noteSignOut(this.current);
    if (localStorage.getItem(SIGN_IN_KEY) === JSON.stringify(this.current)) localStorage.removeItem(SIGN_IN_KEY);
    try {
      await cleanUp();
    } finally {
      this.showSignIn(reason);
    }
  }

  tellServer(): Promise<void> {
    return tellOfSignOuts(this.transport);
  }

  private showSignIn(reason: Ending): void {
    // The browser's question about an open form would let a leaver stay, with the hotel still in memory.
    if (reason === 'deactivated') this.typing.abandon();
    location.replace(reason === 'signed-out' ? '/sign-in' : `/sign-in?${reason}`);
  }
}
