import { declarationOf, isWritable } from '../../rules/records/entities';
import type { Stored } from '../../rules/records/records';
import { idsNamed, isMadeAfresh, valuesOf } from '../../rules/recovery/record-values';
import { seqOf, tipOf } from '../../rules/recovery/lineage';
import type { Kept, Numbered } from '../../rules/recovery/protocol';
import type { LocalDatabase, SyncState } from './local-database';
import { CATALOGUE } from './stored-files';

const FILES_PER_STEP = 500;

/** Sets aside what the server has lost, before the records are dropped. Use it inside a write transaction. */
export async function keepNewer(database: LocalDatabase, state: SyncState): Promise<void> {
  const { lineage, sharedUpTo, numberedFrom } = state;
  if (sharedUpTo === null || sharedUpTo >= seqOf(tipOf(lineage))) return;
  const isNewer = ({ seq = numberedFrom }: Numbered) => seq > sharedUpTo;
  const [catalogue = []] = await database.readFiles([CATALOGUE]);
  const entries = new Map(catalogue.filter(isNewer).map((entry) => [entry.id, entry]));

  function keep(subjectId: string, file: Stored[]): Kept[] {
    const records = file.filter(
      (record) =>
        isWritable(record.entity) &&
        declarationOf(record.entity).writers !== 'operations' &&
        (isNewer(record) || !isMadeAfresh(record)),
    );
    if (!records.some(isNewer)) return [];
    const ids = new Set(records.flatMap((record) => idsNamed(record, valuesOf(record))));
    return [
      {
        key: `${tipOf(lineage)} ${subjectId}`,
        subjectId,
        lineage,
        records: records.map((record) => ({ seq: numberedFrom, ...record })),
        named: [...ids].flatMap((id) => entries.get(id) ?? []),
      },
    ];
  }

  await database.kept.bulkPut([...entries].flatMap(([id, entry]) => keep(id, [entry])));
  const eventIds = (await database.files.toCollection().primaryKeys()).filter((id) => id !== CATALOGUE);
  while (eventIds.length > 0) {
    const step = eventIds.splice(0, FILES_PER_STEP);
    const files = await database.readFiles(step);
    await database.kept.bulkPut(step.flatMap((id, index) => keep(id, files[index] ?? [])));
  }
}
