import { randomUUID } from 'node:crypto';
import { mayPull } from '../rules/records/permissions';
import { findRow } from '../rules/records/record-source';
import { type Actor, type Change, rowsOf, type Save, type Stored, type TypedUnder } from '../rules/records/records';
import { Refusal } from '../rules/records/refusal';
import { applySave } from '../rules/save/save';
import type { Database, KeptOutcome } from './database/database';
import { SaveStore } from './database/save-store';

/** Runs the rules on the stored records and writes the result. Call it inside a transaction. */
export function writeChanges(
  database: Database,
  actor: Actor,
  changes: Change[],
  now: Date,
  typedUnder?: TypedUnder,
): Stored[] {
  const store = new SaveStore(database, database.epochs, actor.propertyId);
  const { writes } = applySave(store, changes, {
    actor,
    now: now.toISOString(),
    newId: randomUUID,
    registry: store,
    typedUnder,
  });
  for (const user of rowsOf(writes, 'User')) {
    const was = findRow(store, 'User', user.id);
    if (was?.role !== user.role || was.department !== user.department) database.accounts.retireCursors(user.id);
    if (!user.active) database.accounts.endSessionsOf(user.id);
  }
  for (const record of writes) store.put(record);
  return writes;
}

/**
 * Runs `write` unless this save has an outcome already, and keeps the outcome, refusals included.
 * Call it inside a transaction. A refusal is returned and not thrown, so that its outcome commits.
 */
export function commitOnce(database: Database, actor: Actor, save: Save, write: () => Stored[]): Stored[] | Refusal {
  const outcome = database.outcomeOf(actor.id, save.saveId) ?? attempt(database, actor, save, write);
  if ('error' in outcome) return new Refusal(outcome.error, outcome.message);
  const store = database.records(actor.propertyId);
  // The save may have changed the caller's own role.
  const caller = database.accounts.byId(actor.id)?.user ?? actor;
  return outcome.touched.flatMap((id) => store.get(id) ?? []).filter((record) => mayPull(caller, record, store));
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
