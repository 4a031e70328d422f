import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';
import { KEYS_PER_REQUEST } from '../../rules/notices/notice';
import { accountOf, type Services, sessionOf } from '../access/auth';
import { readBody } from '../access/request-body';

export const NOTICE_KEYS = z.object({
  keys: z.array(z.string().check(z.maxLength(500))).check(z.maxLength(KEYS_PER_REQUEST)),
});

export function dismissalRoutes(app: FastifyInstance, { database, now }: Services): void {
  app.post('/dismissals', (request) => {
    const { user } = accountOf(database, sessionOf(request));
    return { upTo: database.dismissals.add(user.id, readBody(NOTICE_KEYS, request.body).keys, now()) };
  });
}
