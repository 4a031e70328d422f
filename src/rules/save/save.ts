// Every change to a record goes through here twice: on the device for the screen, then on the server for good.
import { ENTITIES, isWritable, type WritableEntity } from '../records/entities';
import { isRecordId, readFields } from '../records/inputs';
import type { Lock, RecordSource } from '../records/record-source';
import type { Actor, Change, Stored } from '../records/records';
import { Refusal } from '../records/refusal';
import { type Message, message } from '../words/message';
import { keysOf } from '../words/vocabulary';
import { authorize } from './authorize';
import { checkNames, checkProperty, checkTypedUnder, checkUsers } from './save-admin';
import { settleEvents } from './save-events';
import { checkChangeCount, checkLimits } from './save-limits';
import { acknowledgeOrder, advanceOrder, generateOrder } from './save-orders';
import { writeRecord } from './save-record';
import { schedulesAfter } from './save-schedules';
import { checkParts, checkRetiredNames, checkSharedRooms } from './save-venues';
import { missing, type SaveContext, Saving } from './saving';

const WRITE_ORDER = keysOf(ENTITIES);

export interface Outcome {
  /** Every record that the save created or changed, history included. */
  writes: Stored[];
  /** What the user should be told about effects that they did not ask for. */
  notes: Message[];
  /** What stood in the way of events that were asked to be definite, and became tentative. A device refuses these saves. */
  clashes: Lock[];
}

export type CheckedChange = Change & { entity: WritableEntity };

/** All the checks that need no records: size, permissions and each field on its own. */
export function checkChanges(changes: readonly Change[], actor: Actor): CheckedChange[] {
  checkChangeCount(changes.length);
  return changes.map((change) => {
    const { entity } = change;
    if (!isWritable(entity))
      throw new Refusal('invalid', message('rules.save.unknownEntity', { entity: entity.slice(0, 50) }));
    authorize(actor, entity, change);
    const creating = change.version === 0;
    if (creating && !isRecordId(change.id)) throw new Refusal('invalid', message('rules.save.needsUuid'));
    const sent = creating && entity === 'Event' ? { ownerId: actor.id, ...change.fields } : change.fields;
    return { ...change, entity, fields: readFields(entity, sent, creating) };
  });
}

/** Throws a Refusal if any part of the save is not allowed. */
export function applySave(source: RecordSource, changes: readonly Change[], context: SaveContext): Outcome {
  const saving = new Saving(source, context);
  const checked = checkChanges(changes, context.actor).sort(
    (a, b) => WRITE_ORDER.indexOf(a.entity) - WRITE_ORDER.indexOf(b.entity),
  );
  checkLimits(source, checked);
  checkTypedUnder(saving, checked);
  const isOrderStep = ({ entity }: CheckedChange) => entity === 'EventOrder' || entity === 'Acknowledgement';

  const edits = checked.filter((change) => !isOrderStep(change));
  for (const change of edits) applyChange(saving, change);
  checkProperty(saving);
  checkUsers(saving);
  checkNames(saving);
  checkRetiredNames(saving);
  checkParts(saving);
  settleEvents(saving, edits);
  checkSharedRooms(saving);
  // Order steps come last, so that they meet the event as this save leaves it.
  for (const change of checked.filter(isOrderStep)) applyChange(saving, change);

  // Only the server, which has the registry, serves operations.
  const schedules = context.registry ? schedulesAfter(saving) : [];
  return { writes: [...saving.after.written.values(), ...schedules], notes: saving.notes, clashes: saving.clashes };
}

function applyChange(saving: Saving, change: CheckedChange): void {
  const { entity, id, version, fields } = change;
  if (version > 0) {
    const held = saving.require(entity, id);
    if ('eventId' in held && 'eventId' in fields && fields['eventId'] !== held.eventId) {
      throw new Refusal('invalid', message('rules.save.otherEvent'));
    }
  } else if (saving.after.get(id)) throw new Refusal('exists', message('rules.save.exists'));
  else if (saving.context.registry?.belongsElsewhere(id)) throw missing(entity);

  if (entity === 'Acknowledgement') acknowledgeOrder(saving, change);
  else if (entity === 'EventOrder') (version === 0 ? generateOrder : advanceOrder)(saving, change);
  else writeRecord(saving, change);
}
