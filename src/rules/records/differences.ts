// How an event's records differ from what they were, by the fields that their entities declare.
import { valueOf } from './declared';
import { declarationOf, entitiesThat, type HistoryEntity } from './entities';
import { liveRows } from './event-file';
import { type Row, sameValue, type Stored } from './records';

/** One record that was added (no `was`), removed (no `is`) or changed in the named fields. */
export type Difference<E extends HistoryEntity = HistoryEntity> = {
  [K in E]: { entity: K; was: Row<K> | undefined; is: Row<K> | undefined; fields: string[] };
}[E];

const WITH_HISTORY = entitiesThat<HistoryEntity>(({ history }) => history);

function without(records: readonly Stored[], others: readonly Stored[]): Stored[] {
  const untouched = new Set(others);
  return records.filter((record) => !untouched.has(record));
}

export function differences(before: readonly Stored[], after: readonly Stored[]): Difference[] {
  const [earlier, later] = [without(before, after), without(after, before)];
  const touched = new Set([...earlier, ...later].map(({ entity }) => entity));
  return WITH_HISTORY.filter((entity) => touched.has(entity)).flatMap((entity) => {
    const byId = (records: Stored[]) => new Map(liveRows(records, entity).map((row) => [row.id, row]));
    const [wasById, isById] = [byId(earlier), byId(later)];
    const declared = Object.keys(declarationOf(entity).fields);
    return [...new Set([...wasById.keys(), ...isById.keys()])].flatMap((id) => {
      const [was, is] = [wasById.get(id), isById.get(id)];
      const fields = was && is ? declared.filter((field) => !sameValue(valueOf(was, field), valueOf(is, field))) : [];
      return was && is && fields.length === 0 ? [] : ({ entity, was, is, fields } as Difference);
    });
  });
}
