// Refuses a save that would make an event or a hotel too large, before any of its work is done. What is already past
// a limit can still be edited, as long as it does not grow.
import { message } from '../../words/message';
import type { CountLimit } from '../records/declarations';
import { fieldOf } from '../records/declared';
import { declarationOf } from '../records/entities';
import { groupBy } from '../records/group-by';
import type { CheckedChange } from '../records/inputs';
import { LIMITS } from '../records/limits';
import { findRow, type RecordSource } from '../records/record-source';
import { type Entity, eventIdOf } from '../records/records';
import { Refusal } from '../records/refusal';
import { keysOf } from '../records/vocabulary';

/** A hotel's limit is for each entity apart. The others are shared by the entities that name them. */
const COUNTS = {
  newOrders: { per: 'save', problem: 'rules.save.tooManyOrders' },
  venues: { per: 'hotel', problem: 'rules.save.tooManyVenues' },
  closures: { per: 'hotel', problem: 'closures.tooMany' },
  users: { per: 'hotel', problem: 'rules.save.tooManyUsers' },
  catalogueEntries: { per: 'hotel', problem: 'rules.save.tooManyEntries' },
  blocks: { per: 'event', problem: 'rules.save.tooManyBlocks' },
  lines: { per: 'event', problem: 'rules.save.tooManyLines' },
  revisions: { per: 'event', problem: 'rules.save.tooManyRevisions' },
  payments: { per: 'event', withRemoved: true, problem: 'payments.refused.tooMany' },
  adjustments: { per: 'event', problem: 'bill.refused.tooManyAdjustments' },
  bills: { per: 'event', problem: 'bill.refused.tooManyBills' },
  everAdded: { per: 'event', withRemoved: true, problem: 'rules.save.tooManyEverAdded' },
} as const satisfies Record<CountLimit, { per: string; withRemoved?: true; problem: string }>;

const limitsPer = (per: (typeof COUNTS)[CountLimit]['per']) =>
  keysOf(COUNTS).filter((limit) => COUNTS[limit].per === per);

function checkCount(limit: CountLimit, count: number): void {
  const most = LIMITS[limit];
  if (count > most) throw new Refusal('invalid', message(COUNTS[limit].problem, { most }));
}

const counting = <Some extends { entity: Entity }>(
  records: readonly Some[],
  limit: CountLimit | 'notesLength',
): Some[] => records.filter(({ entity }) => declarationOf(entity).limits.includes(limit));

const isRemoved = ({ fields }: { fields: object }): boolean => 'deleted' in fields && !!fields.deleted;

export const tooMuchWork = (): Refusal => new Refusal('invalid', message('rules.save.tooMuchWork'));

export function checkChangeCount(count: number): void {
  if (count > LIMITS.changes)
    throw new Refusal('invalid', message('rules.save.tooManyChanges', { most: LIMITS.changes }));
}

export function checkLimits(source: RecordSource, changes: readonly CheckedChange[]): void {
  const creates = changes.filter(({ version }) => version === 0);
  for (const limit of limitsPer('save')) checkCount(limit, counting(creates, limit).length);
  for (const limit of limitsPer('hotel'))
    for (const [entity, added] of groupBy(counting(creates, limit), ({ entity }) => entity))
      checkCount(limit, added.length + source.countOf(entity));

  const eventOf = ({ id, version, fields }: CheckedChange) => {
    const held = version > 0 ? source.get(id) : undefined;
    return (held ? eventIdOf(held) : 'eventId' in fields ? fields.eventId : undefined) ?? '';
  };
  for (const [eventId, ofEvent] of groupBy(changes, eventOf)) if (eventId) checkEvent(source, eventId, ofEvent);
}

function checkEvent(source: RecordSource, eventId: string, changes: readonly CheckedChange[]): void {
  const held = findRow(source, 'Event', eventId) ? source.ofEvent(eventId) : [];
  const added = changes.filter(({ version }) => version === 0);
  const removed = new Set(changes.filter(isRemoved).map(({ id }) => id));
  for (const limit of limitsPer('event')) {
    const count = counting(added, limit).length;
    if (count === 0) continue;
    const kept = counting(held, limit).filter(
      (record) => 'withRemoved' in COUNTS[limit] || !(isRemoved(record) || removed.has(record.id)),
    );
    checkCount(limit, count + kept.length);
  }

  // A patch that removes a record changes nothing else in it.
  const kept = changes.filter((change) => !isRemoved(change));
  if (notesLength(kept) === 0) return;
  const after = notesLength([...held, ...kept]);
  if (after > LIMITS.notesLength && after > notesLength(held))
    throw new Refusal('invalid', message('rules.save.notesTooLong', { most: LIMITS.notesLength }));
}

/** The last note that is given for a block or line is the one that counts. */
function notesLength(records: readonly { entity: Entity; id: string; fields: object }[]): number {
  const lengths = new Map<string, number>();
  for (const { entity, id, fields } of counting(records, 'notesLength'))
    for (const [field, value] of Object.entries(fields))
      if (typeof value === 'string' && fieldOf(entity, field)?.kind === 'note')
        lengths.set(`${id} ${field}`, value.length);
  return [...lengths.values()].reduce((sum, length) => sum + length, 0);
}
