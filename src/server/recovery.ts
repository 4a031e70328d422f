// Takes back from devices the work that a restore or a rollback has lost.
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { isWritable } from '../rules/records/entities';
import { LIMITS } from '../rules/records/limits';
import { mayAdminister, mayBook } from '../rules/records/permissions';
import type { Actor, Stored } from '../rules/records/records';
import { Refusal } from '../rules/records/refusal';
import { surroundingsOf, upgradeRecord } from '../rules/upgrade/upgrade';
import { isMadeAfresh } from '../rules/recovery/record-values';
import { type Lineage, MOST_EPOCHS, seqOf, tipOf } from '../rules/recovery/lineage';
import {
  type Comparison,
  IDS_PER_REQUEST,
  type Past,
  type RecoveredSave,
  type RecoveryStatus,
} from '../rules/recovery/protocol';
import { authorize } from '../rules/save/authorize';
import { DAY_MS } from '../rules/time/property-time';
import { message } from '../words/message';
import { accountOf, type Services, sessionOf } from './access/auth';
import { commitOnce, writeChanges } from './commit';
import type { Database } from './database/database';
import { readBody } from './access/request-body';
import { readSave } from './sync';

const OFFERED_FOR_MS = 30 * DAY_MS;

const lineage = z.array(z.string().check(z.regex(/^\w{1,20}\.\d{1,15}$/))).check(z.maxLength(MOST_EPOCHS));
const id = z.string().check(z.maxLength(100));
const version = z.int().check(z.gte(0));
const many = <Item extends z.ZodMiniType>(item: Item) => z.array(item).check(z.maxLength(IDS_PER_REQUEST));

const PARTING = z.object({ propertyId: id, lineage });
const COMPARISON = z.object({ lineage, ids: many(id) });
const OFFER = z.object({
  lineage,
  offered: many(z.object({ entity: z.string(), id, version, seen: version })),
  givesWay: z.boolean(),
});

function sharedUpTo(database: Database, propertyId: string, lost: Lineage): number | null {
  const seq = database.epochs.lastSharedWith(lost);
  return database.recovery(propertyId).state.endedSeq > seq ? null : seq;
}

function compare(database: Database, { propertyId }: Actor, lost: Lineage, ids: string[]): Comparison {
  const seq = sharedUpTo(database, propertyId, lost);
  if (seq === null) return { sharedUpTo: null, pasts: {} };
  const recovery = database.recovery(propertyId);
  const surroundings = surroundingsOf(database.records(propertyId), propertyId);
  const upgraded = (record: Stored) => (isMadeAfresh(record) ? record : upgradeRecord(record, surroundings));

  function pastOf(id: string): Past {
    const [then, givenBack] = [recovery.recordAt(id, seq ?? 0), recovery.givenBack(id, lost)];
    const base = givenBack.reduce((fields, each) => ({ ...fields, ...each.fields }), {
      ...(then && upgraded(then).fields),
    });
    return {
      version: recovery.versionOf(id),
      base: Object.keys(base).length > 0 ? base : undefined,
      givenBack: Math.max(0, ...givenBack.map((each) => each.version)),
    };
  }
  return { sharedUpTo: seq, pasts: Object.fromEntries(ids.map((id) => [id, pastOf(id)])) };
}

/** An ordinary save, unless anything that it speaks for has changed since its device compared. */
function takeBack(database: Database, actor: Actor, save: RecoveredSave, now: Date): Stored[] {
  const { changes, offered, givesWay } = save;
  const recovery = database.recovery(actor.propertyId);
  const seq = sharedUpTo(database, actor.propertyId, save.lineage);
  if (seq === null) throw new Refusal('outdated', message('recovery.ended'));
  const sent = new Map(changes.map(({ id, fields }) => [id, fields]));
  const spokenFor = new Set(offered.map(({ id }) => id));
  if (changes.some(({ id, entity, version }) => !spokenFor.has(id) || (entity === 'User' && version === 0)))
    throw new Refusal('malformed', message('rules.server.badPart', { part: 'changes' }));
  if (changes.some(({ fields }) => 'password' in fields))
    throw new Refusal('malformed', message('rules.server.badPart', { part: 'password' }));

  const store = database.records(actor.propertyId);
  for (const record of offered) {
    const held = store.get(record.id);
    const entity = held?.entity ?? record.entity;
    if (!isWritable(entity)) throw new Refusal('malformed', message('rules.server.badPart', { part: 'offered' }));
    // Speaking for a record changes nothing, so it takes only the right to make one: sales may name a reopened bill.
    authorize(actor, entity, { entity, id: '', version: 0, fields: {} });
    const isSuperseded = recovery.givenBack(record.id, save.lineage).some(({ version }) => version > record.version);
    if ((held?.version ?? 0) !== record.seen || (isSuperseded && sent.has(record.id)))
      throw new Refusal('outdated', message('recovery.changedMeanwhile'));
    recovery.noteGivenBack(record, sent.get(record.id) ?? {}, save.lineage, seq);
  }
  return writeChanges(database, actor, changes, now, { recovered: { spokenFor, givesWay } });
}

export function recoveryRoutes(app: FastifyInstance, { database, now }: Services): void {
  function caller(request: FastifyRequest, among: 'bookers' | 'admins'): Actor {
    const { user } = accountOf(database, sessionOf(request));
    if (among === 'bookers' && !mayBook(user.role)) throw new Refusal('forbidden', message('rules.forbidden.bookers'));
    if (among === 'admins' && !mayAdminister(user.role)) throw new Refusal('forbidden', message('recovery.adminsOnly'));
    return user;
  }

  function statusOf({ propertyId }: Actor): RecoveryStatus {
    const { begunAt } = database.recovery(propertyId).state;
    return { since: begunAt && now().getTime() - Date.parse(begunAt) < OFFERED_FOR_MS ? begunAt : null };
  }

  // A restore has ended the asker's sign-in. The answer is a place in a history that the asker has named.
  app.post('/recovery/parting', (request) => {
    const { propertyId, lineage } = readBody(PARTING, request.body);
    return { sharedUpTo: sharedUpTo(database, propertyId, lineage) };
  });

  app.post('/recovery/compare', (request) => {
    const user = caller(request, 'bookers');
    const { lineage, ids } = readBody(COMPARISON, request.body);
    const comparison = compare(database, user, lineage, ids);
    // This is how the server learns that it is a file copy.
    if ((comparison.sharedUpTo ?? Infinity) < seqOf(tipOf(lineage)) && !statusOf(user).since)
      database.recovery(user.propertyId).begin(now());
    return comparison;
  });

  app.post('/recovery/save', { bodyLimit: 3 * LIMITS.saveBytes }, (request) => {
    const user = caller(request, 'bookers');
    const save = { ...readSave(request), ...readBody(OFFER, request.body) };
    const result = database.transaction(() =>
      commitOnce(database, user, save, () => takeBack(database, user, save, now())),
    );
    if (result instanceof Refusal) throw result;
    return { saveId: save.saveId };
  });

  app.get('/recovery/status', (request) => statusOf(caller(request, 'admins')));

  app.post('/recovery/end', (request) => {
    const user = caller(request, 'admins');
    database.transaction(() => {
      const store = database.records(user.propertyId);
      const property = store.get(user.propertyId) as Stored;
      // A write gives the end a place in this history, and makes every device look again.
      store.put({ ...property, version: property.version + 1 });
      database.recovery(user.propertyId).end(store.lastSeq());
    });
    return statusOf(user);
  });
}
