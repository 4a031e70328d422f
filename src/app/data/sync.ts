import { KEYS_PER_REQUEST } from '../../rules/notices/notice';
import { Refusal } from '../../rules/records/refusal';
import { joined } from '../../rules/recovery/lineage';
import { type Api, type ApiRequest, Deactivated, OtherRelease, type PulledPage, SignedOut, WentBack } from './api';
import type { LocalDatabase, SyncState } from './local-database';
import type { Answer } from './queued-save';

/** Their answers are stored together, because each write waits for the device's disk. */
const SAVES_PER_ROUND = 40;
const LONGEST_ROUND_MS = 2000;

/** What takes the pages of one pull. */
export type PageTaker = Pick<LocalDatabase, 'storePage' | 'storeHistory'> &
  Pick<ApiRequest, 'parse'> & { stop?(): void };

/** Moves saves up and records down. Any number of tabs may do so at once on one database. */
export class Sync {
  constructor(
    private readonly database: LocalDatabase,
    private readonly api: Api,
    private readonly takerOfDownload: () => PageTaker = () => database,
  ) {}

  run(): Promise<void> {
    return this.exchange().catch((error: unknown) => this.beforeEnding(error));
  }

  /** A first download may take minutes, so what colleagues change meanwhile is asked for beside it. */
  pullNews(): Promise<void> {
    return this.followNews().catch((error: unknown) => this.beforeEnding(error));
  }

  /** The history that a first download has left for last. It runs beside the ordinary syncs, so it holds none up. */
  pullHistory(): Promise<void> {
    return this.followHistory().catch((error: unknown) => this.beforeEnding(error));
  }

  /** A sign-in counts as ended only once the server has said whether it has all that the device holds. */
  private async beforeEnding(error: unknown): Promise<never> {
    if (error instanceof SignedOut && !(error instanceof Deactivated)) await this.askWhatIsShared();
    throw error;
  }

  private async askWhatIsShared(): Promise<void> {
    const asked = await this.database.syncState();
    if (asked.lineage.length > 0) await this.database.noteShared(await this.api.sharedUpTo(asked.lineage), asked);
  }

  private async exchange(): Promise<void> {
    await this.database.catchUp();
    if (this.database.isNewerThanApp) throw new OtherRelease();
    for (let more = true; more;) {
      // Neither a long outbox nor a save that the server keeps failing on may stop a kitchen from hearing of changes.
      const unsent = await this.sendOldest().catch(async (error: unknown) => {
        await this.pull();
        if (error instanceof WentBack) return true;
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
    const { saves, asked } = await this.database.oldestSaves(SAVES_PER_ROUND);
    if (saves.length === 0) return false;
    const [answers, began] = [[] as Answer[], performance.now()];
    let { lineage } = asked;
    try {
      for (const save of saves) {
        if (performance.now() - began > LONGEST_ROUND_MS) break;
        const answer = await this.api.push(save, lineage).catch((error: unknown) => {
          if (error instanceof Refusal) return { save, refusal: error.problem };
          throw error;
        });
        answers.push(answer);
        if ('records' in answer) lineage = joined(lineage, answer.lineage ?? []);
      }
    } finally {
      if (answers.length > 0) await this.database.settle(answers, asked);
    }
    return this.hasUnsent();
  }

  private async hasUnsent(): Promise<boolean> {
    return (await this.database.oldestSaves(1)).saves.length > 0;
  }

  private async followNews(): Promise<void> {
    for (let more = true; more;) {
      const asked = await this.database.syncState();
      // Until the upcoming bookings are here, the device vouches for nothing.
      if (asked.downloaded === null || !asked.heldFrom) return;
      const page = await this.api.news(asked.newsCursor ?? asked.cursor, asked.dismissedUpTo, asked.lineage);
      // The download meets a reset with its own next page.
      if (page.reset || (page.records.length === 0 && !page.dismissed)) return;
      await this.database.storeNews(page, asked);
      more = page.more;
    }
  }

  private async followHistory(): Promise<void> {
    let taker: PageTaker | undefined;
    try {
      for (;;) {
        const asked = await this.database.syncState();
        if (asked.downloaded !== null || asked.historyFrom === null) return;
        taker ??= this.takerOfDownload();
        const page = await this.api.history(asked.cursor, asked.historyFrom, taker.parse);
        // The next pull meets the reset.
        if (page.reset) return;
        await taker.storeHistory(page, asked);
      }
    } finally {
      taker?.stop?.();
    }
  }

  /** Says whether it gave way before the last page, as a long download does to a save. */
  async pull(givesWay?: () => Promise<boolean>): Promise<boolean> {
    const asked = await this.database.syncState();
    const taker: PageTaker = asked.downloaded === null ? this.database : this.takerOfDownload();
    return this.pullInto(taker, asked, givesWay).finally(() => taker.stop?.());
  }

  private async pullInto(taker: PageTaker, asked: SyncState, givesWay?: () => Promise<boolean>): Promise<boolean> {
    let page = await this.pageAfter(asked, taker);
    while (page.more) {
      // The next page downloads while this one is stored.
      const dismissedUpTo = page.dismissed?.upTo ?? asked.dismissedUpTo;
      const held = page.reset ? { marks: [], lineage: [] } : asked;
      const lineage = joined(held.lineage, page.lineage ?? []);
      const ahead = { ...asked, dismissedUpTo, cursor: page.cursor, marks: held.marks, lineage };
      const stored = taker.storePage(page, asked);
      const [, next] = await Promise.all([stored, this.api.pull(ahead, taker.parse)]).finally(() => stored);
      const [isWanted, state] = await Promise.all([givesWay?.(), this.database.syncState()]);
      // A download that a reset has begun is left to the next pull, which has the taker for it.
      if (isWanted || (givesWay && page.reset && asked.downloaded === null)) return true;
      const fits = state.cursor === ahead.cursor && !next.reset;
      [asked, page] = fits ? [ahead, next] : [state, await this.pageAfter(state, taker)];
    }
    await taker.storePage(page, asked);
    return false;
  }

  /** A reset drops the records, so the device first has to know which of them only it holds. */
  private async pageAfter(asked: SyncState, { parse }: PageTaker): Promise<PulledPage> {
    const page = await this.api.pull(asked, parse);
    if (page.reset) await this.askWhatIsShared();
    return page;
  }
}
