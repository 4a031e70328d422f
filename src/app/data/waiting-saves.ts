import type { Entity } from '../../rules/records/records';
import { idsNamed } from '../../rules/recovery/record-values';
import type { LocalDatabase } from './local-database';
import type { RefusedSave } from './queued-save';
import { CATALOGUE } from './stored-files';

/** The server remembers a refusal under the save's id, so a second try needs another. There is no third. */
const AGAIN = '.again';

const lackedARecord = ({ saveId, message }: RefusedSave): boolean =>
  typeof message === 'object' && 'key' in message && message.key === 'rules.save.missing' && !saveId.endsWith(AGAIN);

/** Queues again each save that was refused for building on lost records, once they are back. Says if there was any. */
export async function requeueWaitingSaves(database: LocalDatabase): Promise<boolean> {
  const waiting = (await database.refused.toArray()).filter(lackedARecord);
  if (waiting.length === 0) return false;
  const files = await database.readFiles([CATALOGUE, ...waiting.flatMap(({ fileIds }) => fileIds)]);
  const known = new Set(files.flat().map(({ id }) => id));
  const ready = waiting.filter(({ changes }) => {
    const created = changes.filter(({ version }) => version === 0).map(({ id }) => id);
    const needed = changes.flatMap(({ entity, id, fields }) => [id, ...idsNamed({ entity: entity as Entity }, fields)]);
    if (!needed.every((id) => known.has(id) || created.includes(id))) return false;
    for (const id of created) known.add(id);
    return true;
  });
  if (ready.length > 0) await database.requeue(ready, (saveId) => saveId + AGAIN);
  return ready.length > 0;
}
