// The one place where the server calls out.
import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { type Agent, request } from 'node:https';
import { generateRequestDetails } from 'web-push';
import { type DeviceNotification, forServiceWorker } from '../../rules/notices/notifications';
import { DAY_MS } from '../../rules/time/property-time';
import type { PushTarget } from '../database/push-store';

/** Chrome's and Chromium's, Firefox's, Safari's and Edge's. */
const PUSH_HOSTS =
  /^(fcm\.googleapis\.com|jmt17\.google\.com|([a-z0-9-]+\.)+(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))$/;

export function isPushService(endpoint: string): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { protocol, hostname, port, username, password } = new URL(endpoint);
  return protocol === 'https:' && port === '' && username === '' && password === '' && PUSH_HOSTS.test(hostname);
}

const LONGEST_REASON = 200;

/** A push that `failed` may get through later. One that was `refused` never will. */
export type Delivery = 'accepted' | 'unsubscribed' | 'throttled' | 'failed' | 'refused';

export interface Answer {
  delivery: Delivery;
  /** Missing if the service did not answer. */
  status?: number;
  reason: string;
  retryAfter?: string;
}

function deliveryOf(status: number): Delivery {
  if (status >= 200 && status < 300) return 'accepted';
  if (status === 404 || status === 410) return 'unsubscribed';
  // Edge's service throttles with 406.
  if (status === 406 || status === 429) return 'throttled';
  // 401 and 403 are about the server's token, which a corrected clock or contact mends.
  return status >= 500 || [401, 403, 408].includes(status) ? 'failed' : 'refused';
}

/** The wait that a Retry-After header asks for, in seconds or as a date, up to a push's lifetime. */
export function waitAskedFor({ retryAfter = '' }: Answer, now: Date): number {
  const wait = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now.getTime();
  return wait > 0 ? Math.min(wait, DAY_MS) : 0;
}

/** Edge's service gives its reason in a header, and the others in the body. */
function reasonIn(reply: IncomingMessage): Promise<string> {
  let reason = String(reply.headers['x-wns-error-description'] ?? '');
  return new Promise((resolve) => {
    reply
      .setEncoding('utf8')
      .on('data', (text: string) => (reason += text).length >= LONGEST_REASON && reply.destroy())
      .on('close', () => resolve(reason.slice(0, LONGEST_REASON).trim()));
  });
}

async function answerIn(reply: IncomingMessage): Promise<Answer> {
  const status = reply.statusCode ?? 500;
  const delivery = deliveryOf(status);
  if (delivery !== 'accepted')
    return { delivery, status, reason: await reasonIn(reply), retryAfter: reply.headers['retry-after'] };
  reply.resume();
  return { delivery, status, reason: '' };
}

interface Call {
  authorization: string;
  agent: Agent | undefined;
  timeoutMs: number;
}

/** The request is made here and not by web-push, whose timeout a trickling reply outlasts. */
export function push(target: PushTarget, notification: DeviceNotification, call: Call): Promise<Answer> {
  const payload = JSON.stringify({ notification: forServiceWorker(notification) });
  const { endpoint, method, headers, body } = generateRequestDetails(target, payload, {
    headers: { Authorization: call.authorization },
    TTL: DAY_MS / 1000,
    urgency: 'high',
    // If an attempt got through unanswered, the next replaces it.
    topic: createHash('sha256').update(notification.tag).digest('base64url').slice(0, 32),
  });
  return new Promise((resolve) => {
    request(endpoint, { method, headers, agent: call.agent, signal: AbortSignal.timeout(call.timeoutMs) })
      .on('response', (reply) => resolve(answerIn(reply)))
      .on('error', ({ message: reason }) => resolve({ delivery: 'failed', reason }))
      .end(body);
  });
}
