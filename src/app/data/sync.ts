import { KEYS_PER_REQUEST } from '../../rules/notices/notice';
import { Refusal } from '../../rules/records/refusal';
import { type Api, OtherRelease } from './api';
import type { LocalDatabase } from './local-database';
import type { Answer } from './queued-save';

/** Their answers are stored together, because each write waits for the device's disk. */
const SAVES_PER_ROUND = 40;
const LONGEST_ROUND_MS = 2000;

/** Moves saves up and records down. Any number of tabs may do so at once on one database. */
export class Sync {
  constructor(
    private readonly database: LocalDatabase,
    private readonly api: Api,
  ) {}

  async run(): Promise<void> {
    await this.database.catchUp();
    if (this.database.isNewerThanApp) throw new OtherRelease();
    for (let more = true; more;) {
      // Neither a long outbox nor a save that the server keeps failing on may stop a kitchen from hearing of changes.
      const unsent = await this.sendOldest().catch(async (error: unknown) => {
        await this.pull();
        throw error;
      });
      more = (await this.pull(() => this.hasUnsent())) || unsent;
    }
    await this.shareDismissals();
  }

  /** Dismissals are not unsent work, so a failure to send them is no trouble: the next run tries again. */
  private async shareDismissals(): Promise<void> {
    const keys = await this.database.unsharedDismissals(KEYS_PER_REQUEST);
    if (keys.length > 0)
      await this.api.dismiss(keys).then(
        () => this.database.markShared(keys),
        () => undefined,
      );
  }

  /** Sends one round of saves, and says whether any are left. */
  async sendOldest(): Promise<boolean> {
    const { saves, resets } = await this.database.oldestSaves(SAVES_PER_ROUND);
    if (saves.length === 0) return false;
    const [answers, began] = [[] as Answer[], performance.now()];
    try {
      for (const save of saves) {
        if (performance.now() - began > LONGEST_ROUND_MS) break;
        const answer = await this.api.push(save).catch((error: unknown) => {
          if (error instanceof Refusal) return { save, refusal: error.problem };
          throw error;
        });
        answers.push(answer);
      }
    } finally {
      if (answers.length > 0) await this.database.settle(answers, resets);
    }
    return this.hasUnsent();
  }

  private async hasUnsent(): Promise<boolean> {
    return (await this.database.oldestSaves(1)).saves.length > 0;
  }

  /** A first download may take minutes, so what colleagues change meanwhile is asked for beside it. */
  async pullNews(): Promise<void> {
    for (let more = true; more;) {
      const asked = await this.database.syncState();
      // Until the upcoming bookings are here, the device vouches for nothing.
      if (asked.downloaded === null || !asked.heldFrom) return;
      const page = await this.api.news(asked.newsCursor ?? asked.cursor, asked.dismissedUpTo);
      // The download meets a reset with its own next page.
      if (page.reset || (page.records.length === 0 && !page.dismissed)) return;
      await this.database.storeNews(page, asked);
      more = page.more;
    }
  }

  /** Says whether it gave way before the last page, as a long download does to a save. */
  async pull(givesWay?: () => Promise<boolean>): Promise<boolean> {
    let asked = await this.database.syncState();
    let page = await this.api.pull(asked);
    while (page.more) {
      // The next page downloads while this one is stored.
      const dismissedUpTo = page.dismissed?.upTo ?? asked.dismissedUpTo;
      const ahead = { ...asked, dismissedUpTo, cursor: page.cursor, marks: page.reset ? [] : asked.marks };
      const [, next] = await Promise.all([this.database.storePage(page, asked), this.api.pull(ahead)]);
      if (await givesWay?.()) return true;
      const state = await this.database.syncState();
      [asked, page] = state.cursor === ahead.cursor ? [ahead, next] : [state, await this.api.pull(state)];
    }
    await this.database.storePage(page, asked);
    return false;
  }
}
