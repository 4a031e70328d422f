import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { FORMAT } from '../rules/records/format';
import { changesTo } from '../rules/records/inputs';
import { mayBook } from '../rules/records/permissions';
import type { Change, Save } from '../rules/records/records';
import { Refusal } from '../rules/records/refusal';
import { checkChanges } from '../rules/save/save';
import { checkChangeCount } from '../rules/save/save-limits';
import { message } from '../words/message';
import { accountOf, type Services, sessionOf } from './access/auth';
import { hashPassword } from './access/passwords';
import { readBody } from './access/request-body';
import { commitOnce, writeChanges } from './commit';
import type { Account } from './database/account-store';
import { GroupCommit } from './database/group-commit';
import { historyPage, lineageField, pullPage } from './pull';

const JSON_TYPE = 'application/json; charset=utf-8';

interface WithQuery {
  Querystring: Record<string, string | string[] | undefined>;
}

const SAVE = z.compile(
  z.object({
    saveId: z.string().check(z.minLength(1), z.maxLength(200)),
    changes: z.array(
      z.object({
        entity: z.string(),
        id: z.string(),
        version: z.int().check(z.gte(0)),
        fields: z.record(z.string(), z.unknown()),
      }),
    ),
    typedUnder: z.optional(z.object({ currency: z.string(), timezone: z.string() })),
  }),
);

const AFTER = z.object({ after: z.optional(z.string()) });

export function readSave({ headers, body }: FastifyRequest): Save {
  // A client that names no format is not the app, or is 0.1.0's, and writes to the documented API.
  if (Number(headers['banquet-format']) < FORMAT)
    throw new Refusal('app_outdated', message('rules.server.appOutdated'));
  // Counted first, because checking a megabyte of bad changes takes hundreds of megabytes.
  const changes = (body as Partial<Save> | undefined)?.changes;
  if (Array.isArray(changes)) checkChangeCount(changes.length);
  return readBody(SAVE, body);
}

export function syncRoutes(app: FastifyInstance, { database, now, checkPassword }: Services, pageSize: number): void {
  const commits = new GroupCommit(database);

  app.get<WithQuery>('/sync', (request, reply) => {
    const { since = '', saved = '', after, dismissed, upcoming, historyLast, recentOrders, news } = request.query;
    const holding = {
      cursor: String(since),
      marks: String(saved).split(',').filter(Boolean),
      after: after?.toString(),
      dismissedUpTo: dismissed === undefined ? undefined : Number(dismissed) || 0,
      upcomingAt: upcoming === undefined ? undefined : now(),
      historyLast: historyLast !== undefined,
      recentOrders: recentOrders !== undefined,
      onlyNews: news !== undefined,
    };
    const page = pullPage(database, accountOf(database, sessionOf(request)), holding, pageSize, now());
    return reply.type(JSON_TYPE).send(page);
  });

  app.get<WithQuery>('/sync/history', (request, reply) => {
    const { since = '', from = '' } = request.query;
    const asked = { cursor: String(since), from: String(from) };
    return reply.type(JSON_TYPE).send(historyPage(database, accountOf(database, sessionOf(request)), asked, pageSize));
  });

  app.post('/sync', { compress: false }, async (request, reply) => {
    const session = sessionOf(request);
    const account = accountOf(database, session);
    const save = readSave(request);
    const { after } = readBody(AFTER, request.body);
    // The reply would replace records of which the device now has the only copy.
    if (after && !database.epochs.hasReached(after)) throw new Refusal('went_back', message('recovery.wentBack'));
    // Hashing is slow and cannot be awaited inside a transaction, so it comes first.
    const mayNeedHashes = save.changes.some(({ fields }) => 'password' in fields);
    const hashes =
      mayNeedHashes && !database.outcomeOf(session.userId, save.saveId)
        ? await hashPasswords(request, account, save.changes)
        : [];

    const result = await commits.add(() => {
      const { user } = accountOf(database, session);
      return commitOnce(database, user, save, () => {
        if (hashes instanceof Refusal) throw hashes;
        const writes = writeChanges(database, user, save.changes, now(), { typedUnder: save.typedUnder });
        for (const { userId, hash } of hashes) database.accounts.setPassword(userId, hash, session.id);
        return writes;
      });
    });
    if (result instanceof Refusal) throw result;
    const lastSeq = database.records(account.user.propertyId).lastSeq();
    void reply.header('Banquet-Mark', database.epochs.markAt(lastSeq));
    const lineage = after !== undefined && mayBook(account.user.role) ? lineageField(database, after, lastSeq) : '';
    const [records, partial] = [result.records.join(), result.partial ? ',"partial":true' : ''];
    return reply
      .type(JSON_TYPE)
      .send(`{"saveId":${JSON.stringify(save.saveId)},"records":[${records}]${partial}${lineage}}`);
  });

  async function hashPasswords(request: FastifyRequest, { user, passwordHash }: Account, changes: Change[]) {
    const hashes: { userId: string; hash: string }[] = [];
    try {
      const setting = changesTo(checkChanges(changes, user), 'User').filter(({ commands }) => commands.password);
      // Only a user's last password is kept, so only that one is worth hashing.
      for (const [id, { password, currentPassword }] of new Map(setting.map(({ id, commands }) => [id, commands]))) {
        if (typeof password !== 'string') continue;
        if (id === user.id) {
          if (typeof currentPassword !== 'string')
            throw new Refusal('invalid', message('rules.server.needsCurrentPassword'));
          const right = await checkPassword(request, {
            email: user.email,
            password: currentPassword,
            hash: passwordHash,
          });
          if (!right) throw new Refusal('forbidden', message('rules.server.wrongCurrentPassword'));
        }
        hashes.push({ userId: id, hash: await hashPassword(password) });
      }
      return hashes;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return error.code === 'too_many_attempts' ? new Refusal('forbidden', error.problem) : error;
    }
  }
}
