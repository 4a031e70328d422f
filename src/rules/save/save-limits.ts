// Refuses a save that would make an event or a hotel too large, before any of its work is done. What is already past
// a limit can still be edited, as long as it does not grow.
import { groupBy } from '../records/group-by';
import { LIMITS } from '../records/limits';
import { findRow, type RecordSource } from '../records/record-source';
import { type Change, eventIdOf } from '../records/records';
import { Refusal } from '../records/refusal';
import { message } from '../words/message';

const LINES = ['EventMenuLine', 'EventRequirement'] as const;
const PARTS = ['VenueBlock', ...LINES] as const;

const PER_EVENT = [
  { entities: ['VenueBlock'], withRemoved: false, limit: 'blocks', problem: 'rules.save.tooManyBlocks' },
  { entities: LINES, withRemoved: false, limit: 'lines', problem: 'rules.save.tooManyLines' },
  { entities: ['EventOrder'], withRemoved: false, limit: 'revisions', problem: 'rules.save.tooManyRevisions' },
  { entities: PARTS, withRemoved: true, limit: 'everAdded', problem: 'rules.save.tooManyEverAdded' },
] as const;

const PER_PROPERTY = [
  { entity: 'Venue', limit: 'venues', problem: 'rules.save.tooManyVenues' },
  { entity: 'User', limit: 'users', problem: 'rules.save.tooManyUsers' },
  { entity: 'EventType', limit: 'catalogueEntries', problem: 'rules.save.tooManyEntries' },
  { entity: 'MenuItem', limit: 'catalogueEntries', problem: 'rules.save.tooManyEntries' },
  { entity: 'RequirementItem', limit: 'catalogueEntries', problem: 'rules.save.tooManyEntries' },
] as const;

const among = <Some extends { entity: string }>(records: readonly Some[], entities: readonly string[]): Some[] =>
  records.filter(({ entity }) => entities.includes(entity));

export const tooMuchWork = (): Refusal => new Refusal('invalid', message('rules.save.tooMuchWork'));

export function checkChangeCount(count: number): void {
  if (count > LIMITS.changes)
    throw new Refusal('invalid', message('rules.save.tooManyChanges', { most: LIMITS.changes }));
}

export function checkLimits(source: RecordSource, changes: readonly Change[]): void {
  const creates = changes.filter(({ version }) => version === 0);
  if (among(creates, ['EventOrder']).length > LIMITS.newOrders)
    throw new Refusal('invalid', message('rules.save.tooManyOrders', { most: LIMITS.newOrders }));

  for (const { entity, limit, problem } of PER_PROPERTY) {
    const most = LIMITS[limit];
    const added = among(creates, [entity]).length;
    if (added > 0 && added + source.countOf(entity) > most) throw new Refusal('invalid', message(problem, { most }));
  }

  const eventOf = ({ id, version, fields }: Change) => {
    const held = version > 0 ? source.get(id) : undefined;
    return (held ? eventIdOf(held) : (fields['eventId'] as string | undefined)) ?? '';
  };
  for (const [eventId, ofEvent] of groupBy(changes, eventOf)) if (eventId) checkEvent(source, eventId, ofEvent);
}

function checkEvent(source: RecordSource, eventId: string, changes: readonly Change[]): void {
  const held = findRow(source, 'Event', eventId) ? source.ofEvent(eventId) : [];
  const added = changes.filter(({ version }) => version === 0);
  const removed = new Set(changes.filter(({ fields }) => fields['deleted']).map(({ id }) => id));
  for (const { entities, withRemoved, limit, problem } of PER_EVENT) {
    const most = LIMITS[limit];
    const count = among(added, entities).length;
    if (count === 0) continue;
    const kept = among(held, entities).filter(
      ({ id, fields }) => withRemoved || !('deleted' in fields || removed.has(id)),
    );
    if (count + kept.length > most) throw new Refusal('invalid', message(problem, { most }));
  }

  // A patch that removes a record changes nothing else in it.
  const kept = changes.filter(({ fields }) => !fields['deleted']);
  if (notesLength(kept) === 0) return;
  const after = notesLength([...held, ...kept]);
  if (after > LIMITS.notesLength && after > notesLength(held))
    throw new Refusal('invalid', message('rules.save.notesTooLong', { most: LIMITS.notesLength }));
}

/** The last note that is given for a block or line is the one that counts. */
function notesLength(records: readonly { entity: string; id: string; fields: object }[]): number {
  const lengths = new Map<string, number>();
  for (const { id, fields } of among(records, PARTS))
    if ('note' in fields && typeof fields.note === 'string') lengths.set(id, fields.note.length);
  return [...lengths.values()].reduce((sum, length) => sum + length, 0);
}
