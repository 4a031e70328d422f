import { Subscription } from 'rxjs';
import { type HistoryPage, type PulledPage, type SignIn, Unreachable } from './api';
import type { PagePremise, SyncState } from './local-database';
import type { PageTaker } from './sync';

type Owner = Pick<SignIn, 'server' | 'user'>;

export type Job = { pageId: number } & (
  | { kind: 'parse'; bytes: ArrayBuffer }
  | { kind: 'page'; owner: Owner; page: PulledPage; asked: PagePremise }
  | { kind: 'history'; owner: Owner; page: HistoryPage; asked: SyncState }
);

export interface Outcome {
  result?: unknown;
  failure?: string;
}

/** Stores pages as the database does, but on another thread, so the screens stay alive during a first download. */
export class PageWorker implements PageTaker {
  private readonly worker = new Worker(new URL('./page.worker', import.meta.url), { type: 'module' });
  /** Its script could not be fetched. */
  private readonly failed = new Promise<Outcome>((_resolve, reject) => {
    this.worker.onerror = () => reject(new Unreachable());
  });
  private readonly pageIds = new WeakMap<object, number>();
  private pages = 0;
  private readonly running = new Subscription(() => this.worker.terminate());

  /** It ends with the sign-in, or it could store a page after the device has dropped its records. */
  constructor(
    private readonly owner: Owner,
    signedIn: Subscription,
  ) {
    signedIn.add(this.running);
    this.failed.catch(() => undefined);
  }

  /** Gives the reply without its records, which the worker keeps until that page is stored. */
  readonly parse = async (bytes: ArrayBuffer): Promise<unknown> => {
    const pageId = this.pages++;
    const reply = (await this.ask({ kind: 'parse', pageId, bytes }, bytes)) as object;
    this.pageIds.set(reply, pageId);
    return reply;
  };

  async storePage(page: PulledPage, asked: PagePremise): Promise<void> {
    await this.ask({ kind: 'page', pageId: this.pageIds.get(page) as number, owner: this.owner, page, asked });
  }

  async storeHistory(page: HistoryPage, asked: SyncState): Promise<void> {
    await this.ask({ kind: 'history', pageId: this.pageIds.get(page) as number, owner: this.owner, page, asked });
  }

  stop(): void {
    this.running.unsubscribe();
  }

  private async ask(job: Job, ...moved: Transferable[]): Promise<unknown> {
    const { port1, port2 } = new MessageChannel();
    const answered = new Promise<Outcome>((resolve) => (port1.onmessage = ({ data }) => resolve(data as Outcome)));
    this.worker.postMessage(job, [port2, ...moved]);
    const { result, failure } = await Promise.race([answered, this.failed]).finally(() => port1.close());
    if (failure) throw new Error(failure);
    return result;
  }
}
