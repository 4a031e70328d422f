// Turns findings into what a save sends.
import { isClosed } from '../booking/event-status';
import { WRITABLE } from '../records/entities';
import { LIMITS } from '../records/limits';
import type { Change, Entity } from '../records/records';
import type { Finding } from './findings';

/** A character takes up to three bytes. */
const MOST_CHARACTERS = LIMITS.saveBytes / 3;

function changeFor({ kept: { entity, id }, present, values }: Finding): Change {
  // A closed event can only be reopened as a hold. The next save takes it on from there.
  const isReopened = present?.entity === 'Event' && isClosed(present.fields.status) && 'status' in values;
  return { entity, id, version: present?.version ?? 0, fields: isReopened ? { ...values, status: 'hold' } : values };
}

/** Records come before those that name them, and are removed after them. */
function turnOf({ entity, fields }: Change): number {
  const index = (WRITABLE as Entity[]).indexOf(entity as Entity);
  return fields['deleted'] ? 2 * WRITABLE.length - index : index;
}

/** As many as one save can take. The rest are found again once it has been made. */
export function nextChanges(findings: readonly Finding[]): Change[] {
  let length = 0;
  return findings
    .map(changeFor)
    .sort((a, b) => turnOf(a) - turnOf(b))
    .filter((change, index) => index < LIMITS.changes && (length += JSON.stringify(change).length) <= MOST_CHARACTERS);
}
