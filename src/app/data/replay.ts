import { Overlay, type RecordSource } from '../../rules/records/record-source';
import type { Actor } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { applySave } from '../../rules/save/save';
import type { QueuedSave } from './local-database';

/** The records as they will be once the outbox has been sent. */
export function replay(held: RecordSource, outbox: readonly QueuedSave[], actor: Actor): Overlay {
  const records = new Overlay(held);
  for (const { saveId, changes, savedAt } of outbox) {
    let ids = 0;
    // A pull can bring a save's records before its reply does.
    const unseen = changes.filter(({ id, version }) => version > 0 || !held.get(id));
    try {
      const { writes } = applySave(records, unseen, { actor, now: savedAt, newId: () => `${saveId}.${ids++}` });
      for (const record of writes) records.put(record);
    } catch (error) {
      // The save no longer fits what the device holds, so it is not shown. The server has the last word on it.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return records;
}
