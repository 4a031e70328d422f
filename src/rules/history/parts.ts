// What history keeps of a part of an event, and how that reads. A field that no phrase tells follows under its label.
import { fieldLabel } from '../../words/field-label';
import { formatted, type Message, message, type Words } from '../../words/message';
import { PART_OF_EVENT } from '../records/booking-fields';
import { valueOf } from '../records/declared';
import { declarationOf, entitiesThat, type EntityThat, type HistoryEntity } from '../records/entities';
import { defaultsOf } from '../records/inputs';
import { findRow, type RecordSource } from '../records/record-source';
import { type Entity, type FieldsOf, sameValue } from '../records/records';
import { memoized } from '../records/remembered';
import { keptInWords, withNames } from './value-words';
import { blockValues, DESCRIBE, lineValues } from './values';

/** An entity whose history is kept record by record. */
export type Part = Exclude<HistoryEntity, EntityThat<{ history: 'byField' }>>;

interface Phrase<E extends Part> {
  tells: (keyof FieldsOf[E])[];
  valuesOf(source: RecordSource, fields: FieldsOf[E]): object;
  describe(values: never): Message;
  /** Values that go without saying, where they are not the fields' defaults. */
  usual?(source: RecordSource, fields: FieldsOf[E]): Partial<FieldsOf[E]>;
}

const LINE = ['blockId', 'time', 'quantity', 'unitPrice', 'note'] as const;

const PHRASES: { [E in Part]?: Phrase<E> } = {
  VenueBlock: {
    tells: ['venueId', 'start', 'end', 'localStart', 'localEnd', 'name', 'pax', 'setupStyle', 'note', 'rentalPrice'],
    valuesOf: blockValues,
    describe: DESCRIBE.block,
  },
  EventMenuLine: {
    tells: [...LINE, 'menuItemId', 'customName', 'category'],
    valuesOf: lineValues,
    describe: DESCRIBE.menu,
    usual: (source, { menuItemId }) => ({ perPerson: !!findRow(source, 'MenuItem', menuItemId)?.perPerson }),
  },
  EventRequirement: {
    tells: [...LINE, 'requirementItemId', 'customName', 'department'],
    valuesOf: lineValues,
    describe: DESCRIBE.requirement,
  },
};

const PARTS = entitiesThat<Part>(({ history }) => history && history !== 'byField');

export const isPart = (entity: Entity): entity is Part => (PARTS as Entity[]).includes(entity);

/** The part that entries with this `field` are about. */
export const partLabelled = (field: string): Part | undefined =>
  PARTS.find((entity) => declarationOf(entity).history === field);

const phraseOf = (entity: Part) => PHRASES[entity] as (Omit<Phrase<Part>, 'tells'> & { tells: string[] }) | undefined;

const untold = memoized((entity: Part) =>
  Object.entries(declarationOf(entity).fields).filter(
    ([field]) => !(field in PART_OF_EVENT) && !phraseOf(entity)?.tells.includes(field),
  ),
);

const defaultsOfPart = memoized(defaultsOf);

/** What stands at its default is left out. */
export function partValues(source: RecordSource, entity: Part, fields: FieldsOf[Part]): object {
  const values = (phraseOf(entity)?.valuesOf(source, fields) ?? {}) as Record<string, unknown>;
  const usual = phraseOf(entity)?.usual?.(source, fields) ?? {};
  for (const [field, declared] of untold(entity)) {
    const value = valueOf(fields, field);
    if (!sameValue(value, valueOf(field in usual ? usual : defaultsOfPart(entity), field)))
      values[field] = withNames(source, declared, value);
  }
  return values;
}

export function describePart(entity: Part, values: object): Words {
  const phrase = phraseOf(entity)?.describe(values as never) ?? '';
  const labelled = untold(entity).flatMap(([field, declared]) => {
    const text = keptInWords(declared, valueOf(values, field));
    return text === '' ? [] : message('rules.field.labelled', { label: fieldLabel(field), text });
  });
  return labelled.length > 0 ? formatted('dots', phrase ? [phrase, ...labelled] : labelled) : phrase;
}
