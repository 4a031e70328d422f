import { clashMessage } from '../../rules/booking/conflicts';
import { isTooLargeToSend } from '../../rules/records/limits';
import { findRow, Overlay, type RecordSource } from '../../rules/records/record-source';
import { type Actor, eventIdOf } from '../../rules/records/records';
import { Refusal, tooLarge } from '../../rules/records/refusal';
import { applySave } from '../../rules/save/save';
import type { Message } from '../../words/message';
import { describeSave } from './describe-save';
import { newId } from './ids';
import type { QueuedSave } from './queued-save';
import { eventIdsOf, type SaveRequest } from './save-request';
import { CATALOGUE, fileIdOf } from './stored-files';

/** Checks saves with the server's own rules, each on top of the last. `notes` is what the user should be told. */
export function prepareSaves(
  source: RecordSource,
  requests: readonly SaveRequest[],
  context: { actor: Actor; now: string },
): { saves: QueuedSave[]; notes: Message[] } {
  const records = new Overlay(source);
  const notes: Message[] = [];
  const saves = requests.map((request): QueuedSave => {
    const { title, changes } = request;
    if (isTooLargeToSend(changes)) throw tooLarge();
    const property = findRow(records, 'Property', context.actor.propertyId);
    const outcome = applySave(records, changes, { ...context, newId });
    if (outcome.clashes.length > 0)
      throw new Refusal('venue_booked', clashMessage(records, outcome.clashes, property?.timezone ?? ''));
    const details = describeSave(records, changes, outcome.writes);
    for (const record of outcome.writes) records.put(record);
    notes.push(...outcome.notes);
    const touched = changes.flatMap(({ id }) => records.get(id) ?? []);
    // A replay renews all that is outside events together, the letterhead too.
    const files = touched.flatMap((record) => [fileIdOf(record), eventIdOf(record) ?? CATALOGUE]);
    return {
      saveId: newId(),
      changes,
      typedUnder: property && { currency: property.currency, timezone: property.timezone },
      fileIds: [...new Set([...eventIdsOf(request), ...files])],
      savedAt: context.now,
      title,
      details,
    };
  });
  return { saves, notes };
}
