// Refuses a save that would make an event too large, before any of its work is done.
import { LIMITS } from '../records/limits';
import { findRow, type RecordSource } from '../records/record-source';
import type { Change, Entity } from '../records/records';
import { Refusal } from '../records/refusal';

const PER_EVENT: { entities: Entity[]; most: number; problem: string }[] = [
  {
    entities: ['VenueBlock'],
    most: LIMITS.blocks,
    problem: `An event holds at most ${LIMITS.blocks} venue blocks. Book the rest as another event.`,
  },
  {
    entities: ['EventMenuLine', 'EventRequirement'],
    most: LIMITS.lines,
    problem: `An event holds at most ${LIMITS.lines} menu lines and requirements. Book the rest as another event.`,
  },
  {
    entities: ['EventOrder'],
    most: LIMITS.revisions,
    problem: `An event’s order has at most ${LIMITS.revisions} revisions. Book what is still to come as another event.`,
  },
];

export function checkChangeCount(count: number): void {
  if (count > LIMITS.changes)
    throw new Refusal('invalid', `One save holds at most ${LIMITS.changes} changes. Save in smaller steps.`);
}

export function checkLimits(source: RecordSource, changes: readonly Change[]): void {
  const creates = changes.filter(({ version }) => version === 0);
  if (creates.filter(({ entity }) => entity === 'EventOrder').length > LIMITS.newOrders)
    throw new Refusal('invalid', `One save generates at most ${LIMITS.newOrders} event orders.`);

  const removed = new Set(changes.filter(({ fields }) => fields['deleted']).map(({ id }) => id));
  for (const eventId of new Set(creates.flatMap(({ fields }) => (fields['eventId'] as string | undefined) ?? []))) {
    const added = creates.filter(({ fields }) => fields['eventId'] === eventId);
    const kept = findRow(source, 'Event', eventId)
      ? source.ofEvent(eventId).filter(({ id, fields }) => !('deleted' in fields) && !removed.has(id))
      : [];
    for (const { entities, most, problem } of PER_EVENT) {
      const count = (records: { entity: string }[]) =>
        records.filter(({ entity }) => entities.includes(entity as Entity)).length;
      if (count(added) > 0 && count(added) + count(kept) > most) throw new Refusal('invalid', problem);
    }
  }
}
