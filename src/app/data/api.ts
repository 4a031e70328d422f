import type { Dismissals } from '../../rules/notices/notice';
import type { Claim, PushRequest, PushStatus } from '../../rules/notices/notifications';
import type { BackupStatus } from '../../rules/records/backup-status';
import type { CalendarScope, CalendarStatus } from '../../rules/records/calendar-link';
import { FORMAT } from '../../rules/records/format';
import type { Actor, Page, Save } from '../../rules/records/records';
import { Refusal, type RefusalCode } from '../../rules/records/refusal';
import { type Lineage, tipOf } from '../../rules/recovery/lineage';
import type { Comparison, RecoveredSave, RecoveryStatus } from '../../rules/recovery/protocol';
import type { LanguageCode } from '../../words/languages';
import { message, type Words } from '../../words/message';
import { ENGLISH } from '../../words/speaker';
import type { Confirmation } from './queued-save';

export interface ApiRequest {
  method: 'GET' | 'POST';
  url: string;
  token?: string;
  headers?: Record<string, string>;
  body?: object;
  /** Takes the place of `JSON.parse` for the reply. */
  parse?: (bytes: ArrayBuffer) => Promise<unknown>;
}

interface ApiReply {
  status: number;
  body: unknown;
  headers?: { get(name: string): string | null };
}

/** Resolves with whatever was answered, and rejects if nothing was. */
export type Transport = (request: ApiRequest) => Promise<ApiReply>;

/** A request that has neither succeeded nor been refused, and can be made again. */
export class NotAnswered extends Error {
  constructor(readonly problem: Words) {
    super(ENGLISH.say(problem));
  }
}

/** No answer came, or one that was not the server's: a proxy's error page or a Wi-Fi sign-in, say. */
export class Unreachable extends NotAnswered {
  constructor(problem = message('shell.sync.unreachable')) {
    super(problem);
  }
}

export class SignedOut extends NotAnswered {}

export class Deactivated extends SignedOut {}

/** The server has lost changes that the device holds, and takes no save until the device has caught up with that. */
export class WentBack extends NotAnswered {}

/** Syncing waits while the app and what it works with are of different releases, since either could misread the other. */
export class OtherRelease extends NotAnswered {
  constructor(readonly appIsOlder = true) {
    super(message(appIsOlder ? 'shell.update.needed' : 'shell.sync.serverOlder'));
  }
}

/** What every reply says about the server. */
export interface ServerNews {
  format: number;
  time: string;
}

export type PulledPage = Page & { dismissed?: Dismissals; lineage?: Lineage };

/** What has changed since a first download began, with its place in the server's history. */
export type NewsPage = PulledPage & { mark: string };

/** `next` is where the following page begins: the id of the event that this one may have cut short, and a seq. */
export type HistoryPage = Pick<Page, 'records' | 'reset'> & { next: string | null };

export interface SignIn {
  server: string;
  refreshToken: string;
  user: Actor;
}

/** Sending the same request again would get the same answer. */
const FINAL_STATUSES = [400, 403, 409, 413, 422];

/** `proof` is a field that the server's own reply always has. */
async function call<Reply>(
  transport: Transport,
  request: ApiRequest,
  proof: keyof Reply & string,
  refusingStatuses = FINAL_STATUSES,
): Promise<{ reply: Reply; header: (name: string) => string }> {
  const { status, body, headers } = await transport(request).catch((): ApiReply => ({ status: 0, body: null }));
  const reply = (body ?? {}) as Record<string, unknown>;
  if (status === 200 && reply[proof] !== undefined)
    return { reply: reply as Reply, header: (name) => headers?.get(`banquet-${name}`) ?? '' };
  const { error, message: inEnglish } = reply;
  if (typeof error === 'string' && /^[a-z_]+$/.test(error) && typeof inEnglish === 'string') {
    // A server of another release may have a sentence that this app lacks.
    const sent = reply['problem'] as Words | undefined;
    const problem = sent && ENGLISH.knows(sent) ? sent : inEnglish;
    if (error === 'inactive') throw new Deactivated(problem);
    if (refusingStatuses.includes(status)) throw new Refusal(error as RefusalCode, problem);
    if (status === 401 && error === 'unauthorized') throw new SignedOut(problem);
    if (error === 'app_outdated') throw new OtherRelease();
    if (error === 'went_back') throw new WentBack(problem);
    if (error === 'server_error') throw new NotAnswered(problem);
  }
  throw new Unreachable();
}

export async function logIn(
  transport: Transport,
  server: string,
  credentials: { email: string; password: string },
): Promise<SignIn> {
  const request = { method: 'POST', url: `${server}/auth/login`, body: credentials } as const;
  const { reply } = await call<SignIn>(transport, request, 'refreshToken', [...FINAL_STATUSES, 401, 429]);
  return { server, refreshToken: reply.refreshToken, user: reply.user };
}

export async function logOut(transport: Transport, { server, refreshToken }: Omit<SignIn, 'user'>): Promise<void> {
  const { status } = await transport({ method: 'POST', url: `${server}/auth/logout`, body: { refreshToken } });
  if (status !== 204) throw new Unreachable();
}

/** The server, as one sign-in sees it. It holds its own tokens, so nothing can be sent as another user. */
export class Api {
  private token: string | undefined;

  constructor(
    private readonly transport: Transport,
    private readonly signIn: SignIn,
    private readonly heard?: (news: ServerNews) => void,
  ) {}

  pull(
    {
      cursor,
      marks,
      dismissedUpTo,
      lineage,
    }: { cursor: string; marks: string[]; dismissedUpTo: number; lineage: Lineage },
    parse?: ApiRequest['parse'],
  ): Promise<PulledPage> {
    const query = new URLSearchParams({
      since: cursor,
      after: tipOf(lineage),
      upcoming: '',
      historyLast: '',
      recentOrders: '',
      dismissed: String(dismissedUpTo),
      ...(marks.length > 0 && { saved: marks.join() }),
    });
    return this.get<Page>(`sync?${query}`, 'cursor', parse);
  }

  news(cursor: string, dismissedUpTo: number, lineage: Lineage): Promise<NewsPage> {
    const query = new URLSearchParams({
      since: cursor,
      after: tipOf(lineage),
      news: '',
      dismissed: String(dismissedUpTo),
    });
    return this.get<NewsPage>(`sync?${query}`, 'cursor');
  }

  history(cursor: string, from: string, parse?: ApiRequest['parse']): Promise<HistoryPage> {
    return this.get<HistoryPage>(`sync/history?${new URLSearchParams({ since: cursor, from })}`, 'next', parse);
  }

  async push(save: Save, lineage: Lineage): Promise<Confirmation> {
    const { saveId, changes, typedUnder } = save;
    const { reply, header } = await this.authorized<Save & Pick<Confirmation, 'records' | 'lineage'>>(
      {
        method: 'POST',
        url: `${this.signIn.server}/sync`,
        headers: { 'banquet-format': String(FORMAT) },
        body: { saveId, changes, typedUnder, after: tipOf(lineage) },
      },
      'saveId',
    );
    return { save, records: reply.records, mark: header('mark'), lineage: reply.lineage };
  }

  /** How much of this history the server has. It needs no sign-in, since a restore has ended them all. */
  async sharedUpTo(lineage: Lineage): Promise<number | null> {
    const { server, user } = this.signIn;
    const body = { propertyId: user.propertyId, lineage };
    const request = { method: 'POST', url: `${server}/recovery/parting`, body } as const;
    return (await this.call<Comparison>(request, 'sharedUpTo')).reply.sharedUpTo;
  }

  compare(lineage: Lineage, ids: string[]): Promise<Comparison> {
    return this.post<Comparison>('recovery/compare', { lineage, ids }, 'pasts');
  }

  async giveBack(save: RecoveredSave): Promise<void> {
    await this.post<Save>('recovery/save', save, 'saveId');
  }

  recoveryStatus(): Promise<RecoveryStatus> {
    return this.get<RecoveryStatus>('recovery/status', 'since');
  }

  async endRecovery(): Promise<void> {
    await this.post<RecoveryStatus>('recovery/end', {}, 'since');
  }

  async dismiss(keys: string[]): Promise<void> {
    await this.post<{ upTo: number }>('dismissals', { keys }, 'upTo');
  }

  async pushKey(): Promise<string> {
    return (await this.get<{ publicKey: string }>('push/key', 'publicKey')).publicKey;
  }

  pushStatus(): Promise<PushStatus> {
    return this.get<PushStatus>('push/status', 'subscribed');
  }

  backups(): Promise<BackupStatus> {
    return this.get<BackupStatus>('backups', 'automatic');
  }

  calendarStatus(): Promise<CalendarStatus> {
    return this.get<CalendarStatus>('calendar/link', 'scope');
  }

  /** Gives the whole address. */
  async linkCalendar(scope: CalendarScope, language: LanguageCode): Promise<string> {
    const { path } = await this.post<{ path: string }>('calendar/link', { scope, language }, 'path');
    return new URL(this.signIn.server + path, location.href).href;
  }

  unlinkCalendar(): Promise<CalendarStatus> {
    return this.post<CalendarStatus>('calendar/unlink', {}, 'scope');
  }

  async subscribe(subscription: PushRequest): Promise<void> {
    await this.post<{ subscribed: true }>('push/subscribe', subscription, 'subscribed');
  }

  async unsubscribe(): Promise<void> {
    await this.post<{ subscribed: false }>('push/unsubscribe', {}, 'subscribed');
  }

  claim(keys: string[]): Promise<Claim> {
    return this.post<Claim>('push/claim', { keys }, 'granted');
  }

  private async get<Reply>(path: string, proof: keyof Reply & string, parse?: ApiRequest['parse']): Promise<Reply> {
    return (await this.authorized<Reply>({ method: 'GET', url: `${this.signIn.server}/${path}`, parse }, proof)).reply;
  }

  private async post<Reply>(path: string, body: object, proof: keyof Reply & string): Promise<Reply> {
    return (await this.authorized<Reply>({ method: 'POST', url: `${this.signIn.server}/${path}`, body }, proof)).reply;
  }

  private async call<Reply>(request: ApiRequest, proof: keyof Reply & string) {
    const answer = await call<Reply>(this.transport, request, proof);
    const format = Number(answer.header('format'));
    this.heard?.({ format, time: answer.header('time') });
    if (format >= FORMAT) return answer;
    // With no token, nothing but its renewal is sent until the server has been upgraded.
    this.token = undefined;
    throw new OtherRelease(false);
  }

  private async authorized<Reply>(request: ApiRequest, proof: keyof Reply & string) {
    const send = () => this.call<Reply>({ ...request, token: this.token }, proof);
    try {
      if (this.token) return await send();
    } catch (error) {
      if (!(error instanceof SignedOut)) throw error;
    }
    const { server, refreshToken, user } = this.signIn;
    const renewal = { method: 'POST', url: `${server}/auth/refresh`, body: { refreshToken, userId: user.id } } as const;
    const { reply } = await this.call<{ accessToken: string }>(renewal, 'accessToken');
    this.token = reply.accessToken;
    return send();
  }
}
