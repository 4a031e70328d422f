import { Refusal } from '../../rules/records/refusal';
import type { Api } from './api';
import type { LocalDatabase } from './local-database';

/** Moves saves up and records down. Any number of tabs may do so at once on one database. */
export class Sync {
  constructor(
    private readonly database: LocalDatabase,
    private readonly api: Api,
  ) {}

  async run(): Promise<void> {
    try {
      while (await this.sendOldest());
    } finally {
      // A save that the server keeps failing on must not stop a kitchen from hearing of changes.
      await this.pull();
    }
  }

  /** Says whether there was a save to send. */
  async sendOldest(): Promise<boolean> {
    const { save, resets } = await this.database.oldestSave();
    if (!save) return false;
    try {
      await this.database.confirmSave(save.saveId, await this.api.push(save), resets);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await this.database.refuseSave(save, error.message, resets);
    }
    return true;
  }

  async pull(): Promise<void> {
    let { cursor } = await this.database.syncState();
    let page = await this.api.pull(cursor);
    while (page.more) {
      // The next page downloads while this one is stored.
      const storing = this.database.storePage(page, cursor);
      const [, next] = await Promise.all([storing, this.api.pull(page.cursor)]);
      ({ cursor } = await this.database.syncState());
      page = cursor === page.cursor ? next : await this.api.pull(cursor);
    }
    await this.database.storePage(page, cursor);
  }
}
