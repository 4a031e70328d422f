import { signal } from '@angular/core';
import { distinctUntilChanged, map, type Subscription } from 'rxjs';
import type { LocalDatabase } from './local-database';
import type { QueuedSave } from './queued-save';
import type { Store } from './store';
import { readTally, writeTally } from './unsent-marks';

/** Watches over unsent work when the browser's storage fails or is cleared. */
export class Safekeeping {
  /** Set once the browser has cleared the database. `lost` counts the unsent saves that went with it. */
  readonly cleared = signal<{ lost: number } | undefined>(undefined);
  /** Whether the browser has promised not to clear it. */
  readonly persistent = signal(true);
  private readonly handOverKey: string;

  constructor(
    private readonly userId: string,
    private readonly database: LocalDatabase,
    private readonly store: Store,
  ) {
    this.handOverKey = `banquet.handOver.${userId}`;
  }

  /** Call it after the first read, and before the first sync. */
  async watch(): Promise<Subscription> {
    const { userId, store } = this;
    const tallied = readTally(userId, 'unsent');
    const gone = tallied > 0 && (await this.database.syncState()).stamp === 0 ? tallied : 0;
    const lost = readTally(userId, 'lost') + gone;
    writeTally(userId, 'lost', lost);
    if (lost > 0) this.cleared.set({ lost });
    await this.takeOver();

    const watching = store.view$
      .pipe(
        map(({ outbox, refused }) => outbox.length + refused.length),
        distinctUntilChanged(),
      )
      .subscribe((count) => {
        writeTally(userId, 'unsent', count);
        if (count > 0) void this.checkPersistence();
      });
    watching.add(store.recovered$.subscribe(() => this.cleared.set({ lost: 0 })));
    return watching;
  }

  acknowledgeClearing(): void {
    writeTally(this.userId, 'lost', 0);
    this.cleared.set(undefined);
  }

  /** Leaves saves that could not be queued for the page that follows a reload. */
  handOver(saves: QueuedSave[]): void {
    localStorage.setItem(this.handOverKey, JSON.stringify(saves));
  }

  private async takeOver(): Promise<void> {
    const json = localStorage.getItem(this.handOverKey);
    if (json === null) return;
    await this.database.add({ outbox: JSON.parse(json) as QueuedSave[], refused: [] });
    localStorage.removeItem(this.handOverKey);
    await this.store.refresh();
  }

  private async checkPersistence(): Promise<void> {
    this.persistent.set((await (navigator.storage as StorageManager | undefined)?.persisted()) ?? false);
  }
}
