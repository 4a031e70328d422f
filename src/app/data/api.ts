import type { Actor, Page, Save, Stored } from '../../rules/records/records';
import { Refusal, type RefusalCode } from '../../rules/records/refusal';

export interface ApiRequest {
  method: 'GET' | 'POST';
  url: string;
  token?: string;
  body?: object;
}

/** Resolves with whatever was answered, and rejects if nothing was. */
export type Transport = (request: ApiRequest) => Promise<{ status: number; body: unknown }>;

/** No answer came, or one that was not the server's: a proxy's error page or a Wi-Fi sign-in, say. */
export class Unreachable extends Error {
  constructor(message = 'This needs a connection, and the server cannot be reached. Try again when it can.') {
    super(message);
  }
}

/** The server no longer knows this sign-in, so it is out of reach until the user signs in again. */
export class SignedOut extends Unreachable {}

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
): Promise<Reply> {
  const { status, body } = await transport(request).catch(() => ({ status: 0, body: null }));
  const reply = (body ?? {}) as Record<string, unknown>;
  if (status === 200 && reply[proof] !== undefined) return reply as Reply;
  const { error, message } = reply;
  if (typeof error === 'string' && /^[a-z_]+$/.test(error) && typeof message === 'string') {
    if (refusingStatuses.includes(status)) throw new Refusal(error as RefusalCode, message);
    if (status === 401 && error === 'unauthorized') throw new SignedOut(message);
  }
  throw new Unreachable();
}

export async function logIn(
  transport: Transport,
  server: string,
  credentials: { email: string; password: string },
): Promise<SignIn> {
  const request = { method: 'POST', url: `${server}/auth/login`, body: credentials } as const;
  const { refreshToken, user } = await call<SignIn>(transport, request, 'refreshToken', [...FINAL_STATUSES, 401, 429]);
  return { server, refreshToken, user };
}

/** The server, as one sign-in sees it. It holds its own tokens, so nothing can be sent as another user. */
export class Api {
  private token: string | undefined;

  constructor(
    private readonly transport: Transport,
    private readonly signIn: SignIn,
  ) {}

  pull(cursor: string): Promise<Page> {
    return this.authorized<Page>(
      { method: 'GET', url: `${this.signIn.server}/sync?since=${encodeURIComponent(cursor)}` },
      'cursor',
    );
  }

  async push({ saveId, changes }: Save): Promise<Stored[]> {
    const request = { method: 'POST', url: `${this.signIn.server}/sync`, body: { saveId, changes } } as const;
    return (await this.authorized<Save & { records: Stored[] }>(request, 'saveId')).records;
  }

  /** Without a connection the device just forgets its token, and the server lets it expire. */
  async logOut(): Promise<void> {
    await this.transport(this.sessionRequest('logout')).catch(() => undefined);
  }

  private sessionRequest(route: 'refresh' | 'logout'): ApiRequest {
    return {
      method: 'POST',
      url: `${this.signIn.server}/auth/${route}`,
      body: { refreshToken: this.signIn.refreshToken },
    };
  }

  private async authorized<Reply>(request: ApiRequest, proof: keyof Reply & string): Promise<Reply> {
    const send = () => call<Reply>(this.transport, { ...request, token: this.token }, proof);
    try {
      if (this.token) return await send();
    } catch (error) {
      if (!(error instanceof SignedOut)) throw error;
    }
    this.token = (
      await call<{ accessToken: string }>(this.transport, this.sessionRequest('refresh'), 'accessToken')
    ).accessToken;
    return send();
  }
}
