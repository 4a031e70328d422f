import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { normalEmail } from '../../rules/records/inputs';
import { Refusal } from '../../rules/records/refusal';
import { DAY_MS } from '../../rules/time/property-time';
import { message } from '../../words/message';
import type { Account, Session } from '../database/account-store';
import type { Database } from '../database/database';
import { isFullDisk } from '../database/full-disk';
import type { PasswordCheck } from './password-guard';
import { readBody } from './request-body';

const SESSION_MS = 30 * DAY_MS;

const CREDENTIALS = z.object({ email: z.string().check(z.maxLength(1000)), password: z.string() });
const REFRESH = z.object({ refreshToken: z.string(), userId: z.optional(z.string()) });

export interface Services {
  database: Database;
  now: () => Date;
  checkPassword: PasswordCheck;
}

const unauthorized = () => new Refusal('unauthorized', message('rules.server.unauthorized'));
const inactive = () => new Refusal('inactive', message('rules.server.inactive'));
export const digest = (token: string): string => createHash('sha256').update(token).digest('hex');

export function sessionOf(request: FastifyRequest): Session {
  try {
    const { sub, sid } = request.server.jwt.verify<{ sub: string; sid: string }>(
      request.server.jwt.lookupToken(request),
    );
    return { id: sid, userId: sub };
  } catch {
    throw unauthorized();
  }
}

/** The user as they are now, whatever they were when the token was signed. */
export function accountOf({ accounts }: Database, session: Session): Account {
  const account = accounts.bySession(session);
  if (!account?.user.active) throw unauthorized();
  return account;
}

export function authRoutes(app: FastifyInstance, { database, now, checkPassword }: Services): void {
  const { accounts } = database;
  const expiry = () => new Date(now().getTime() + SESSION_MS).toISOString();
  const accessToken = (session: Session) =>
    app.jwt.sign({ sub: session.userId, sid: session.id }, { expiresIn: '15m' });

  app.post('/auth/login', async (request) => {
    const { email: typed, password } = readBody(CREDENTIALS, request.body);
    const email = normalEmail(typed);
    const hash = accounts.byEmail(email)?.passwordHash;
    const right = await checkPassword(request, { email, password, hash });
    // Read again, because the password may have been changed while it was being checked.
    const account = accounts.byEmail(email);
    if (!right || !account || account.passwordHash !== hash)
      throw new Refusal('bad_credentials', message('rules.server.badCredentials'));
    if (!account.user.active) throw inactive();

    const session = { id: randomUUID(), userId: account.user.id };
    const refreshToken = randomBytes(32).toString('base64url');
    accounts.startSession(session, digest(refreshToken), expiry());
    return { accessToken: accessToken(session), refreshToken, user: account.user };
  });

  app.post('/auth/refresh', (request) => {
    const { refreshToken, userId = '' } = readBody(REFRESH, request.body);
    const session = accounts.findSession(digest(refreshToken), now().toISOString());
    // A dead token no longer says whose it was, and a leaver's device must not wait for a form to be finished.
    if (!session) throw accounts.byId(userId)?.user.active === false ? inactive() : unauthorized();
    const { user } = accountOf(database, session);
    try {
      database.transaction(() => {
        accounts.endExpiredSessions(now().toISOString());
        accounts.extendSession(session.id, expiry());
      });
    } catch (error) {
      // The kitchen must still be able to read its orders.
      if (!isFullDisk(error)) throw error;
    }
    return { accessToken: accessToken(session), user };
  });

  app.post('/auth/logout', (request, reply) => {
    accounts.endSession(digest(readBody(REFRESH, request.body).refreshToken));
    return reply.code(204).send();
  });
}
