// Tells whether someone has typed a lost record again, under another id.
import { declarationOf } from '../records/entities';
import { defaultsOf } from '../records/inputs';
import type { RecordSource } from '../records/record-source';
import type { Stored } from '../records/records';
import { nameKey } from '../records/twins';
import { valuesOf } from './record-values';

/** The active entry, or the user, that has taken the name or the email of one that the server lacks. */
export function successorOf(source: RecordSource, lost: Stored): Stored | undefined {
  const { unique } = declarationOf(lost.entity);
  if (!unique || source.get(lost.id) || (unique === 'name' && !valuesOf(lost)['active'])) return undefined;
  const value = valuesOf(lost)[unique] as string;
  return unique === 'name'
    ? source.namesakes(lost.entity, nameKey(value)).find((entry) => valuesOf(entry)['active'])
    : source.entries(lost.entity).find((entry) => valuesOf(entry)[unique] === value);
}

/** What it is of, what it is called and, unless a catalogue gave its price, how much it is for. */
function traitsOf(record: Stored): string[] {
  const declared = Object.entries(declarationOf(record.entity).fields);
  const defaults = defaultsOf(record.entity);
  const ofCatalogue = declared.flatMap(([field, each]) =>
    each.kind === 'id' && declarationOf(each.refers).unique === 'name' ? field : [],
  );
  const own = declared.flatMap(([field, { kind }]) =>
    /^(customN|n)ame$/.test(field) || (kind === 'money' && ofCatalogue.length === 0 && !(field in defaults))
      ? field
      : [],
  );
  return [...ofCatalogue, ...own].flatMap((field) => {
    const value = valuesOf(record)[field];
    return typeof value === 'string' && value !== '' ? `${field} ${nameKey(value)}` : [];
  });
}

/** Errs towards yes, which costs one decision. */
export function areAlike(lost: Stored, other: Stored): boolean {
  if (other.entity !== lost.entity || valuesOf(other)['deleted']) return false;
  const traits = traitsOf(other);
  return traitsOf(lost).some((trait) => traits.includes(trait));
}
