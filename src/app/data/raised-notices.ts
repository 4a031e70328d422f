import type { LocalDatabase } from './local-database';

/** Stands for all that this device held when it began to notify. No notice has this key. */
const BEGUN = '';

/** The notices that this device has told of, or never will. All of its tabs share them. */
export class RaisedNotices {
  constructor(private readonly database: LocalDatabase) {}

  /** The keys that are news. Whatever is here at the first look, and so after any first download, is not. */
  newsAmong(keys: string[]): Promise<string[]> {
    const { database } = this;
    return database.transaction('rw', database.raised, database.state, async () => {
      if ((await database.syncState()).downloaded !== null) return [];
      if (await database.raised.get(BEGUN)) return this.notHeld(keys);
      await this.take([BEGUN, ...keys]);
      return [];
    });
  }

  /** Returns the keys that no other tab has taken first. */
  take(keys: string[]): Promise<string[]> {
    const { database } = this;
    return database.transaction('rw', database.raised, async () => {
      const free = await this.notHeld(keys);
      await database.raised.bulkPut(
        free.map(() => true),
        free,
      );
      return free;
    });
  }

  beginAgain(): Promise<void> {
    return this.database.raised.clear();
  }

  private async notHeld(keys: string[]): Promise<string[]> {
    const held = await this.database.raised.bulkGet(keys);
    return keys.filter((_, index) => !held[index]);
  }
}
