import { ECDH } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { NOTICE_KINDS } from '../../rules/notices/notice';
import { Refusal } from '../../rules/records/refusal';
import { LANGUAGE_CODES } from '../../words/languages';
import { message } from '../../words/message';
import { accountOf, type Services, sessionOf } from '../access/auth';
import { readBody } from '../access/request-body';
import { NOTICE_KEYS } from './dismissals';
import type { PushSender } from './push-sender';
import { isPushService } from './push-service';
import { pushKeys } from './vapid';

const readableBy = (read: (text: string) => unknown) =>
  z.refine<string>((text) => {
    try {
      read(text);
      return true;
    } catch {
      return false;
    }
  });

const ADDRESS = z.object({
  endpoint: z.string().check(z.maxLength(2000)),
  keys: z.object({
    p256dh: z.string().check(
      z.regex(/^[\w-]{87}=?$/),
      readableBy((key) => ECDH.convertKey(key, 'prime256v1', 'base64url')),
    ),
    auth: z.string().check(z.regex(/^[\w-]{22}(==)?$/)),
  }),
});

const RENEWAL = z.object({ old: ADDRESS, renewed: ADDRESS });

const SUBSCRIPTION = z.extend(ADDRESS, {
  language: z.enum(LANGUAGE_CODES),
  locale: z.string().check(
    z.maxLength(50),
    readableBy((locale) => Intl.getCanonicalLocales(locale)),
  ),
  muted: z.array(z.enum(NOTICE_KINDS)).check(z.maxLength(NOTICE_KINDS.length)),
});

function requirePushService(endpoint: string): void {
  if (!isPushService(endpoint)) throw new Refusal('invalid', message('notices.badEndpoint'));
}

export function pushRoutes(app: FastifyInstance, { database }: Services, sender: PushSender): void {
  function sessionIdOf(request: FastifyRequest): string {
    const session = sessionOf(request);
    accountOf(database, session);
    return session.id;
  }

  app.get('/push/key', (request) => {
    sessionIdOf(request);
    return { publicKey: pushKeys(database).publicKey };
  });

  app.post('/push/subscribe', async (request) => {
    const sessionId = sessionIdOf(request);
    const subscription = readBody(SUBSCRIPTION, request.body);
    requirePushService(subscription.endpoint);
    database.pushes.subscribe(sessionId, { ...subscription, origin: request.headers.origin ?? '' });
    // Whatever happens after this reply is news.
    await sender.look();
    return { subscribed: true };
  });

  // The service worker calls this while the app is closed, and has no token.
  app.post('/push/renew', (request) => {
    const { old, renewed } = readBody(RENEWAL, request.body);
    requirePushService(renewed.endpoint);
    return { subscribed: database.pushes.renew(old, renewed) };
  });

  app.get('/push/status', (request) => database.pushes.statusOf(sessionIdOf(request)));

  app.post('/push/unsubscribe', (request) => {
    database.pushes.unsubscribe(sessionIdOf(request));
    return { subscribed: false };
  });

  app.post('/push/claim', (request) => sender.claim(sessionIdOf(request), readBody(NOTICE_KEYS, request.body).keys));
}
