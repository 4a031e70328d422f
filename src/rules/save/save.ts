// Every change to a record goes through here twice: on the device for the screen, then on the server for good.
import { type Message, message } from '../../words/message';
import { isWritable, WRITABLE } from '../records/entities';
import { type CheckedChange, isRecordId, readChange } from '../records/inputs';
import type { Lock } from '../records/locks';
import type { RecordSource } from '../records/record-source';
import type { Actor, Change, Stored } from '../records/records';
import { Refusal } from '../records/refusal';
import { authorize } from './authorize';
import { hooksOf } from './hooks';
import { checkTypedUnder, checkUnique } from './save-admin';
import { checkNotBilled } from './save-bills';
import { settleEvents } from './save-events';
import { checkChangeCount, checkLimits } from './save-limits';
import { settleRanks } from './save-ranks';
import { writeRecord } from './save-record';
import { schedulesAfter } from './save-schedules';
import { missing, type SaveContext, Saving } from './saving';

export interface Outcome {
  /** Every record that the save created or changed, history included. */
  writes: Stored[];
  /** What the user should be told about effects that they did not ask for. */
  notes: Message[];
  /** What stood in the way of events that were asked to be definite, and became tentative. A device refuses these saves. */
  clashes: Lock[];
}

/** All the checks that need no records: size, permissions and each field on its own. */
export function checkChanges(changes: readonly Change[], actor: Actor): CheckedChange[] {
  checkChangeCount(changes.length);
  return changes.map((change) => {
    const { entity, id, version, fields } = change;
    if (!isWritable(entity))
      throw new Refusal('invalid', message('rules.save.unknownEntity', { entity: entity.slice(0, 50) }));
    authorize(actor, entity, change);
    const creating = version === 0;
    if (creating && !isRecordId(id)) throw new Refusal('invalid', message('rules.save.needsUuid'));
    const presumed = creating ? hooksOf(entity).presumed?.(actor) : undefined;
    return readChange(entity, { id, version, fields: presumed ? Object.assign(presumed, fields) : fields });
  });
}

/** Throws a Refusal if any part of the save is not allowed. */
export function applySave(source: RecordSource, changes: readonly Change[], context: SaveContext): Outcome {
  const saving = new Saving(source, context);
  const checked = checkChanges(changes, context.actor).sort(
    (a, b) => WRITABLE.indexOf(a.entity) - WRITABLE.indexOf(b.entity),
  );
  for (const change of checked) checkNotBilled(saving, change);
  checkLimits(source, checked);
  checkTypedUnder(saving, checked);
  const isStep = ({ entity }: CheckedChange) => 'step' in hooksOf(entity);

  const edits = checked.filter((change) => !isStep(change));
  for (const change of edits) applyChange(saving, change);
  const edited = new Set(edits.map(({ entity }) => entity));
  for (const entity of edited) {
    checkUnique(saving, entity);
    hooksOf(entity).checkEdited?.(saving);
  }
  settleEvents(saving, edits);
  for (const entity of edited) hooksOf(entity).checkSettled?.(saving);
  const rankNews = settleRanks(saving, edits);
  for (const change of checked.filter(isStep)) applyChange(saving, change);

  // Only the server, which has the registry, serves operations.
  const schedules = context.registry ? schedulesAfter(saving) : [];
  return {
    writes: [...saving.after.written.values(), ...schedules, ...rankNews],
    notes: saving.notes,
    clashes: saving.clashes,
  };
}

function applyChange(saving: Saving, change: CheckedChange): void {
  const { entity, id, version, fields } = change;
  if (version > 0) {
    const held = saving.require(entity, id);
    if ('eventId' in held && 'eventId' in fields && fields.eventId !== held.eventId) {
      throw new Refusal('invalid', message('rules.save.otherEvent'));
    }
  } else if (saving.after.get(id)) throw new Refusal('exists', message('rules.save.exists'));
  else if (saving.context.registry?.belongsElsewhere(id)) throw missing(entity);

  const hooks = hooksOf(entity);
  if (hooks.step) hooks.step(saving, change);
  else writeRecord(saving, change);
}
