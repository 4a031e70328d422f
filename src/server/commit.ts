import { randomUUID } from 'node:crypto';
import { frozenFields } from '../rules/records/frozen';
import { LIMITS } from '../rules/records/limits';
import { mayPull } from '../rules/records/readers';
import { findRow } from '../rules/records/record-source';
import { type Actor, type Change, rowsOf, type Save, type Stored } from '../rules/records/records';
import { Refusal } from '../rules/records/refusal';
import { applySave } from '../rules/save/save';
import type { SaveContext } from '../rules/save/saving';
import type { Database, KeptOutcome } from './database/database';
import { SaveStore } from './database/save-store';

interface Reply {
  /** Each as JSON. */
  records: string[];
  /** Whether some were left for the next pull to bring. */
  partial: boolean;
}

/** A version 7 UUID. New history then shares one page of the index of ids, where random ids would each change another. */
function timeOrderedId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

/** Runs the rules on the stored records and writes the result. Call it inside a transaction. */
export function writeChanges(
  database: Database,
  actor: Actor,
  changes: Change[],
  now: Date,
  about: Pick<SaveContext, 'typedUnder' | 'recovered'> = {},
): Stored[] {
  const store = new SaveStore(database, actor.propertyId);
  const { writes } = applySave(store, changes, {
    actor,
    now: now.toISOString(),
    newId: timeOrderedId,
    registry: store,
    ...about,
  });
  for (const user of rowsOf(writes, 'User')) {
    const was = findRow(store, 'User', user.id);
    if (was?.role !== user.role || was.department !== user.department) database.accounts.retireCursors(user.id);
    if (!user.active) database.accounts.endSessionsOf(user.id);
    if (!user.active || was?.role !== user.role) database.calendars.endLink(user.id);
  }
  store.put(...writes);
  return writes;
}

/**
 * Runs `write` unless this save has an outcome already, and keeps the outcome, refusals included.
 * Call it inside a transaction. A refusal is returned and not thrown, so that its outcome commits.
 */
export function commitOnce(database: Database, actor: Actor, save: Save, write: () => Stored[]): Reply | Refusal {
  let writes: Stored[] = [];
  const outcome = database.outcomeOf(actor.id, save.saveId) ?? attempt(database, actor, save, () => (writes = write()));
  if ('error' in outcome) return new Refusal(outcome.error, outcome.message);
  const written = new Map(writes.map((record) => [record.id, record]));
  // The save may have changed the caller's own role.
  const caller = findRow(written, 'User', actor.id) ?? actor;
  return replyWith(database, caller, outcome.touched, written);
}

/** A small save can name many large records, so its reply ends at the length that a save may write. */
function replyWith(database: Database, caller: Actor, ids: readonly string[], written: Map<string, Stored>): Reply {
  const store = database.records(caller.propertyId);
  const records: string[] = [];
  let length = 0;
  for (const id of ids) {
    if (length > LIMITS.lengthWritten) return { records, partial: true };
    const record = written.get(id) ?? store.get(id);
    if (!record || !mayPull(caller, record, store)) continue;
    const json = frozenFields(record).length > 0 ? (store.jsonOf(id) as string) : JSON.stringify(record);
    records.push(json);
    length += json.length;
  }
  return { records, partial: false };
}

function attempt(database: Database, actor: Actor, save: Save, write: () => Stored[]): KeptOutcome {
  let outcome: KeptOutcome;
  try {
    outcome = { touched: [...new Set([...save.changes, ...database.transaction(write)].map(({ id }) => id))] };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    outcome = { error: error.code, message: error.problem };
  }
  database.keepOutcome(actor.id, save.saveId, outcome);
  return outcome;
}
