// Refuses a save that would make an event too large, before any of its work is done.
import { LIMITS } from '../records/limits';
import { findRow, type RecordSource } from '../records/record-source';
import type { Change } from '../records/records';
import { Refusal } from '../records/refusal';
import { message } from '../words/message';

const PER_EVENT = [
  { entities: ['VenueBlock'], most: LIMITS.blocks, problem: 'rules.save.tooManyBlocks' },
  { entities: ['EventMenuLine', 'EventRequirement'], most: LIMITS.lines, problem: 'rules.save.tooManyLines' },
  { entities: ['EventOrder'], most: LIMITS.revisions, problem: 'rules.save.tooManyRevisions' },
] as const;

export function checkChangeCount(count: number): void {
  if (count > LIMITS.changes)
    throw new Refusal('invalid', message('rules.save.tooManyChanges', { most: LIMITS.changes }));
}

export function checkLimits(source: RecordSource, changes: readonly Change[]): void {
  const creates = changes.filter(({ version }) => version === 0);
  if (creates.filter(({ entity }) => entity === 'EventOrder').length > LIMITS.newOrders)
    throw new Refusal('invalid', message('rules.save.tooManyOrders', { most: LIMITS.newOrders }));

  const removed = new Set(changes.filter(({ fields }) => fields['deleted']).map(({ id }) => id));
  for (const eventId of new Set(creates.flatMap(({ fields }) => (fields['eventId'] as string | undefined) ?? []))) {
    const added = creates.filter(({ fields }) => fields['eventId'] === eventId);
    const kept = findRow(source, 'Event', eventId)
      ? source.ofEvent(eventId).filter(({ id, fields }) => !('deleted' in fields) && !removed.has(id))
      : [];
    for (const { entities, most, problem } of PER_EVENT) {
      const count = (records: { entity: string }[]) =>
        records.filter(({ entity }) => entities.some((limited) => limited === entity)).length;
      if (count(added) > 0 && count(added) + count(kept) > most)
        throw new Refusal('invalid', message(problem, { most }));
    }
  }
}
