import { type Entity, eventIdOf, type Stored } from './records';
import { nameKey } from './twins';

/** Null for a record that has no name, or is part of an event. */
export const nameKeyOf = (record: Stored): string | null =>
  'name' in record.fields && eventIdOf(record) === undefined ? nameKey(record.fields.name) : null;

/** The users and the catalogues in memory, so that a save of a few entries need not go through them all. */
export class NameIndex {
  private readonly byEntity = new Map<Entity, Map<string, Stored>>();
  private readonly byName = new Map<string, Set<Stored>>();

  constructor(records: Iterable<Stored> = []) {
    for (const record of records) this.put(record);
  }

  put(record: Stored): void {
    const records = this.byEntity.get(record.entity) ?? new Map<string, Stored>();
    const was = records.get(record.id);
    if (was) this.byName.get(`${was.entity} ${nameKeyOf(was)}`)?.delete(was);
    this.byEntity.set(record.entity, records.set(record.id, record));
    const key = `${record.entity} ${nameKeyOf(record)}`;
    this.byName.set(key, (this.byName.get(key) ?? new Set<Stored>()).add(record));
  }

  namesakes(entity: Entity, key: string): Stored[] {
    return [...(this.byName.get(`${entity} ${key}`) ?? [])];
  }

  countOf(entity: Entity): number {
    return this.byEntity.get(entity)?.size ?? 0;
  }
}
