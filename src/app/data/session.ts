import { inject, Injectable } from '@angular/core';
import { logIn, type SignIn } from './api';
import { TRANSPORT } from './http-transport';
import { noteWaitingWork } from './unsent-marks';

const SIGN_IN_KEY = 'banquet.signIn';
const SERVER_KEY = 'banquet.server';

/** Who is signed in on this device. A tab serves one sign-in, and loads afresh when that ends, so nothing of it stays in memory. */
@Injectable({ providedIn: 'root' })
export class Session {
  private readonly transport = inject(TRANSPORT);
  current = JSON.parse(localStorage.getItem(SIGN_IN_KEY) ?? 'null') as SignIn | null;

  constructor() {
    addEventListener('storage', ({ key }) => {
      if (key === SIGN_IN_KEY) location.replace('/');
    });
  }

  /** The address that was last signed in to, so that it is typed only once. */
  get lastServer(): string {
    return localStorage.getItem(SERVER_KEY) ?? '';
  }

  async begin(server: string, credentials: { email: string; password: string }): Promise<void> {
    const signIn = await logIn(this.transport, server, credentials);
    localStorage.setItem(SIGN_IN_KEY, JSON.stringify(signIn));
    localStorage.setItem(SERVER_KEY, server);
    this.current = signIn;
    noteWaitingWork(signIn, 0);
    // Asks the browser not to evict unsent work when space runs low. Plain http and some engines cannot be asked.
    void (navigator.storage as StorageManager | undefined)?.persist();
  }

  async end(reason: 'signed-out' | 'expired', cleanUp: () => Promise<unknown>): Promise<void> {
    if (localStorage.getItem(SIGN_IN_KEY) === JSON.stringify(this.current)) localStorage.removeItem(SIGN_IN_KEY);
    try {
      await cleanUp();
    } finally {
      location.replace(reason === 'expired' ? '/sign-in?expired' : '/sign-in');
    }
  }
}
