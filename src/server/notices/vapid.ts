// How the server names itself to the push services.
import { generateVAPIDKeys, getVapidHeaders, type VapidKeys } from 'web-push';
import type { Database } from '../database/database';

/** Push services insist on some address. */
const NO_CONTACT = 'mailto:banquet@example.com';
/** Apple asks that a token be renewed at most once an hour. Each is valid for twelve. */
const RENEW_AFTER_MS = 3_600_000;

/** Apple refuses a contact on a host that is not on the internet. */
export function isContact(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname, pathname } = new URL(address);
  const hosts: Record<string, string | undefined> = {
    'https:': hostname,
    'mailto:': /^\S+@(\S+)$/.exec(pathname)?.[1],
  };
  const host = hosts[protocol] ?? '';
  return /\.[a-z][a-z0-9-]+$/i.test(host) && !/\.(invalid|local|localhost)$/i.test(host);
}

export function pushKeys(database: Database): VapidKeys {
  if (database.setting('pushKeys') === '') database.set('pushKeys', JSON.stringify(generateVAPIDKeys()));
  return JSON.parse(database.setting('pushKeys')) as VapidKeys;
}

export class VapidTokens {
  private readonly tokens = new Map<string, { header: string; madeAt: number }>();

  constructor(
    private readonly database: Database,
    private readonly contact: string | undefined,
  ) {}

  /** The Authorization header for a push to `endpoint`, from the app at `origin`. */
  headerFor({ endpoint, origin }: { endpoint: string; origin: string }, now: Date): string {
    for (const [name, { madeAt }] of this.tokens)
      if (Math.abs(now.getTime() - madeAt) >= RENEW_AFTER_MS) this.tokens.delete(name);
    const audience = new URL(endpoint).origin;
    const subject = this.contact ?? (isContact(origin) ? origin : NO_CONTACT);
    const name = `${audience} ${subject}`;
    const token = this.tokens.get(name) ?? { header: this.sign(audience, subject), madeAt: now.getTime() };
    this.tokens.set(name, token);
    return token.header;
  }

  private sign(audience: string, subject: string): string {
    const { publicKey, privateKey } = pushKeys(this.database);
    return getVapidHeaders(audience, subject, publicKey, privateKey, 'aes128gcm').Authorization;
  }
}
