import { BehaviorSubject } from 'rxjs';
import { WRITABLE } from '../../rules/records/entities';
import { groupBy } from '../../rules/records/group-by';
import { mayBook } from '../../rules/records/permissions';
import type { Actor, Entity } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { nextChanges } from '../../rules/recovery/changes';
import type { Fate } from '../../rules/recovery/findings';
import { idsNamed } from '../../rules/recovery/record-values';
import { tipOf } from '../../rules/recovery/lineage';
import { message, type Words } from '../../words/message';
import { type Api, NotAnswered } from './api';
import { type Compared, compareKept } from './compare-kept';
import { newId } from './ids';
import type { LocalDatabase } from './local-database';
import { oneAtATime } from './one-at-a-time';
import type { Sync } from './sync';
import { requeueWaitingSaves } from './waiting-saves';

/** How often a comparison begins again because colleagues keep changing the same records. */
const MOST_TRIES = 5;

export interface Recoverable extends Pick<Compared, 'entity' | 'name' | 'isOnServer' | 'maySend' | 'differences'> {
  key: string;
  subjectId: string;
  fates: Fate[];
  /** Why the server refused it, the last time that this tab sent it. */
  problem?: Words;
}

const byLoss = (items: Compared[]) => [...groupBy(items, ({ kept }) => tipOf(kept.lineage)).values()];

/** An option joins its queue at the back, so those that were ahead of it have to be sent before it. */
function aheadFirst(items: Compared[]): Compared[] {
  const bySubject = groupBy(items, ({ kept }) => kept.subjectId);
  const met = new Set<Compared>();
  function withThoseAhead(item: Compared): Compared[] {
    if (met.has(item)) return [];
    met.add(item);
    return [...item.aheadIds.flatMap((id) => bySubject.get(id) ?? []).flatMap(withThoseAhead), item];
  }
  return items.flatMap(withThoseAhead);
}

/**
 * Gives back to the server what it has lost. Nothing is queued: what is kept is compared afresh before each round of
 * saves, and let go only once the server has it. So it can be cut short at any point, in any number of tabs.
 */
export class Recovery {
  readonly list$ = new BehaviorSubject<Recoverable[] | undefined>(undefined);
  private compared: Compared[] = [];
  private comparedAt: number | undefined;
  private readonly refusals = new Map<string, Refusal>();
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: Api,
    private readonly sync: Sync,
    private readonly me: () => Actor,
  ) {}

  /** Call it after a sync. */
  refresh(): Promise<void> {
    return this.inTurn(async () => {
      if ((await this.database.syncState()).stamp !== this.comparedAt) await this.compare();
    });
  }

  /** Leaves out what looks retyped. */
  sendAll(): Promise<void> {
    return this.inTurn(() => this.sendChosen(() => ['send']));
  }

  /** With the catalogue entries that it needs. What looks retyped goes only if nothing else of it is left to send. */
  send(key: string): Promise<void> {
    const findings = this.compared.find(({ kept }) => kept.key === key)?.findings ?? [];
    const fates: Fate[] = findings.some(({ fate }) => fate === 'send') ? ['send'] : ['send', 'retyped'];
    const needed = new Set(findings.flatMap(({ kept, values }) => idsNamed(kept, values)));
    // A venue's parts are venues that have none of their own.
    for (const { kept, values } of this.compared.flatMap((item) => item.findings))
      if (needed.has(kept.id)) for (const id of idsNamed(kept, values)) needed.add(id);
    return this.inTurn(() =>
      this.sendChosen(({ kept, isOnServer }) =>
        kept.key === key ? fates : !isOnServer && needed.has(kept.subjectId) ? ['send'] : [],
      ),
    );
  }

  discard(keys: string[]): Promise<void> {
    return this.inTurn(async () => {
      await this.database.forgetKept(keys);
      this.show(this.compared.filter(({ kept }) => !keys.includes(kept.key)));
    });
  }

  endForHotel(): Promise<void> {
    return this.inTurn(async () => {
      await this.api.endRecovery();
      await this.syncAndCompare();
    });
  }

  private async syncAndCompare(): Promise<void> {
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      await this.sync.run();
      if (await this.compare()) return;
    }
    throw new NotAnswered(message('recovery.changedMeanwhile'));
  }

  /** False if it takes another sync first. */
  private async compare(): Promise<boolean> {
    const { database } = this;
    const { stamp, downloaded } = await database.syncState();
    if (downloaded !== null) return false;
    // What a booker has kept holds prices, so it waits while its user is in operations.
    const all = mayBook(this.me().role) ? await compareKept(database, this.api, this.me()) : [];
    if (!all || (all.length > 0 && (await requeueWaitingSaves(database)))) return false;

    const settled = all.filter(({ findings }) => findings.length === 0);
    // The server has to hear of a line that was added and removed, or a device that saw only the first would send it.
    for (const item of settled.filter(({ isGivenBack, maySend }) => maySend && !isGivenBack))
      if (!(await this.offer([item], () => []))) return false;
    if (settled.length > 0) await database.forgetKept(settled.map(({ kept }) => kept.key));
    this.comparedAt = stamp;
    this.show(all.filter(({ findings }) => findings.length > 0));
    return true;
  }

  private async sendChosen(fatesOf: (item: Compared) => Fate[]): Promise<void> {
    await this.syncAndCompare();
    for (let isMoving = true; isMoving;) {
      const chosen = this.compared.filter(
        (item) => item.maySend && item.findings.some(({ fate }) => fatesOf(item).includes(fate)),
      );
      if (chosen.length === 0) return;
      const offerEach = async (saves: Compared[][], givesWay = false) => {
        let taken = false;
        for (const items of saves) taken = (await this.offer(items, fatesOf, givesWay)) || taken;
        return taken;
      };
      const alone = (items: Compared[]) => items.map((item) => [item]);
      // A room may be held by an event whose own move is still to come, so nothing gives way while others get through.
      isMoving = await offerEach(alone(aheadFirst(chosen)));
      const clashing = chosen.filter(
        ({ kept, entity }) => entity === 'Event' && this.refusals.get(kept.key)?.code === 'venue_booked',
      );
      // Events that swapped rooms can only go together.
      isMoving ||= (await offerEach(byLoss(clashing), true)) || (await offerEach(alone(clashing), true));
      await this.syncAndCompare();
    }
  }

  /** Makes one save for items of one loss, and says whether the server took it. */
  private async offer(items: Compared[], fatesOf: (item: Compared) => Fate[], givesWay = false): Promise<boolean> {
    const findings = (item: Compared) => item.findings.filter(({ fate }) => fatesOf(item).includes(fate));
    const changes = items.flatMap((item) => nextChanges(findings(item)));
    const undecided = new Set(
      items.flatMap((item) =>
        item.findings.flatMap(({ kept, fate }) => (fate === 'retyped' && !fatesOf(item).includes(fate) ? kept.id : [])),
      ),
    );
    const offered = items.flatMap((item) => item.offered).filter(({ id }) => !undecided.has(id));
    const keys = items.map(({ kept }) => kept.key);
    // Noted first, since the answer may be lost.
    if (changes.length > 0 && items.some(({ findings }) => findings.some(({ fate }) => fate === 'afresh')))
      await this.database.noteKeptSent(keys);
    try {
      await this.api.giveBack({ saveId: newId(), changes, offered, givesWay, lineage: items[0]?.kept.lineage ?? [] });
      for (const key of keys) this.refusals.delete(key);
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (keys.length === 1) this.refusals.set(keys[0] ?? '', error);
      return false;
    }
  }

  private show(compared: Compared[]): void {
    // An admin's change to their own role goes last, as it may take away the right to send the rest.
    const turnOf = ({ entity, kept }: Compared) =>
      kept.subjectId === this.me().id ? WRITABLE.length : (WRITABLE as Entity[]).indexOf(entity);
    this.compared = compared.toSorted((a, b) => turnOf(a) - turnOf(b) || a.name.localeCompare(b.name));
    this.list$.next(
      this.compared.map((item) => {
        const { kept, entity, name, isOnServer, maySend, differences, findings } = item;
        const fates = [...new Set(findings.map(({ fate }) => fate))];
        const { key, subjectId } = kept;
        return { key, subjectId, entity, name, isOnServer, maySend, differences, fates, problem: this.problemOf(item) };
      }),
    );
  }

  private problemOf({ kept, lacking, findings, isBilled }: Compared): Words | undefined {
    const isSendable = findings.some(({ fate }) => fate === 'send' || fate === 'retyped');
    const refusal = isSendable ? this.refusals.get(kept.key) : undefined;
    if (refusal?.code === 'closed' && !isBilled) return undefined;
    if (refusal?.code !== 'missing') return refusal?.problem;
    return lacking.length > 0 ? message('recovery.needs', { names: lacking }) : undefined;
  }
}
