// The one place where the server calls out.
import { createHash } from 'node:crypto';
import { type Agent, request } from 'node:https';
import { generateRequestDetails, generateVAPIDKeys, type VapidKeys } from 'web-push';
import { type DeviceNotification, forServiceWorker } from '../../rules/notices/notifications';
import { DAY_MS } from '../../rules/time/property-time';
import type { Database } from '../database/database';
import type { PushTarget } from '../database/push-store';

/** Chrome's and Chromium's, Firefox's, Safari's and Edge's. */
const PUSH_HOSTS =
  /^(fcm\.googleapis\.com|jmt17\.google\.com|([a-z0-9-]+\.)+(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))$/;

export function isPushService(endpoint: string): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { protocol, hostname, port, username, password } = new URL(endpoint);
  return protocol === 'https:' && port === '' && username === '' && password === '' && PUSH_HOSTS.test(hostname);
}

export function pushKeys(database: Database): VapidKeys {
  if (database.setting('pushKeys') === '') database.set('pushKeys', JSON.stringify(generateVAPIDKeys()));
  return JSON.parse(database.setting('pushKeys')) as VapidKeys;
}

export type Delivery = 'accepted' | 'unsubscribed' | 'refused' | 'failed';

function deliveryOf(status: number): Delivery {
  if (status >= 200 && status < 300) return 'accepted';
  if (status === 404 || status === 410) return 'unsubscribed';
  return status >= 500 || status === 408 || status === 429 ? 'failed' : 'refused';
}

export interface Call {
  keys: VapidKeys;
  agent: Agent | undefined;
  timeoutMs: number;
}

/** The request is made here and not by web-push, whose timeout a trickling reply outlasts. Only the status is read. */
export function push(target: PushTarget, notification: DeviceNotification, call: Call): Promise<Delivery> {
  const payload = JSON.stringify({ notification: forServiceWorker(notification) });
  const { endpoint, method, headers, body } = generateRequestDetails(target, payload, {
    vapidDetails: { subject: target.origin, ...call.keys },
    TTL: DAY_MS / 1000,
    urgency: 'high',
    // If an attempt got through unanswered, the next replaces it.
    topic: createHash('sha256').update(notification.tag).digest('base64url').slice(0, 32),
  });
  return new Promise((resolve) => {
    request(endpoint, { method, headers, agent: call.agent, signal: AbortSignal.timeout(call.timeoutMs) })
      .on('response', (reply) => resolve(deliveryOf(reply.resume().statusCode ?? 500)))
      .on('error', () => resolve('failed'))
      .end(body);
  });
}
