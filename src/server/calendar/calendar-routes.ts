import { randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';
import { CALENDAR_SCOPES, type CalendarStatus } from '../../rules/records/calendar-link';
import { Refusal } from '../../rules/records/refusal';
import { LANGUAGE_CODES } from '../../words/languages';
import { message } from '../../words/message';
import { accountOf, digest, type Services, sessionOf } from '../access/auth';
import { readBody } from '../access/request-body';
import { feedFor } from './feed';

const LINK_REQUEST = z.object({ scope: z.enum(CALENDAR_SCOPES), language: z._default(z.enum(LANGUAGE_CODES), 'en') });

export function calendarRoutes(app: FastifyInstance, { database, now }: Services): void {
  const { accounts, calendars } = database;

  app.get('/calendar/link', (request): CalendarStatus => {
    const { user } = accountOf(database, sessionOf(request));
    return { scope: calendars.linkOf(user.id)?.scope ?? null };
  });

  app.post('/calendar/link', (request) => {
    const { user } = accountOf(database, sessionOf(request));
    const secret = randomBytes(32).toString('base64url');
    calendars.replaceLink({ userId: user.id, ...readBody(LINK_REQUEST, request.body) }, digest(secret));
    return { path: `/calendar/${secret}.ics` };
  });

  app.post('/calendar/unlink', (request): CalendarStatus => {
    calendars.endLink(accountOf(database, sessionOf(request)).user.id);
    return { scope: null };
  });

  // A calendar sends no token, so the address is the secret. Nothing may log it.
  app.get<{ Params: { secret: string } }>('/calendar/:secret.ics', async (request, reply) => {
    const link = calendars.findLink(digest(request.params.secret));
    const user = link && accounts.byId(link.userId)?.user;
    if (!link || !user) throw new Refusal('not_found', message('rules.server.notFound'));
    const feed = await feedFor(database, user, link, now());
    return reply.type('text/calendar; charset=utf-8').send(feed);
  });
}
