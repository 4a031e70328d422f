// What follows from the answers that fields give: the part of a record that is printed, copied or sent to operations.
import type { ContentField, DishField, Field } from './declarations';
import { type ContentEntity, type Declared, declarationOf, ENTITIES } from './entities';
import type { EventFile } from './event-file';
import { nameOf, type RecordSource } from './record-source';
import type { Entity, FieldsOf, Row } from './records';

type Values = Record<string, unknown>;
type Names = Pick<RecordSource, 'get'>;

type Answered<E extends Entity> = Declared[E]['fields'];
type FieldThat<E extends Entity, Answer> = {
  [F in keyof Answered<E>]: Answered<E>[F] extends Answer ? F : never;
}[keyof Answered<E>];
type NameThat<E extends Entity, Answer> = Extract<
  Answered<E>[keyof Answered<E>],
  Answer & { prints: string }
>['prints'];
type ValuesThat<E extends Entity, Answer> = Pick<FieldsOf[E], FieldThat<E, Answer> & keyof FieldsOf[E]>;

export type PrintedValues<E extends ContentEntity> = ValuesThat<E, { prints: true }> &
  Record<NameThat<E, object>, string>;

type AsItStands = { operations: 'asItStands' };
export type PresentValues<E extends Entity> = ValuesThat<E, AsItStands> & Record<NameThat<E, AsItStands>, string>;

export const valueOf = (fields: object, field: string): unknown => (fields as Values)[field];

export const fieldOf = (entity: Entity, field: string): Field | undefined => declarationOf(entity).fields[field];

export const contentFields = (entity: ContentEntity): [string, ContentField][] =>
  Object.entries<ContentField>(ENTITIES[entity].fields);

export const contentRows = ({
  event,
  blocks,
  menu,
  requirements,
}: Pick<EventFile, 'event' | 'blocks' | 'menu' | 'requirements'>): { [E in ContentEntity]: Row<E>[] } => ({
  Event: event ? [event] : [],
  VenueBlock: blocks,
  EventMenuLine: menu,
  EventRequirement: requirements,
});

/** What an order freezes of a record. */
export function printedValues<E extends ContentEntity>(source: Names, entity: E, row: FieldsOf[E]): PrintedValues<E> {
  const values: Values = {};
  for (const [field, { prints, kind }] of contentFields(entity)) {
    const value = valueOf(row, field);
    if (prints === true) values[field] = value;
    else if (prints) values[prints] = kind === 'id' ? nameOf(source, value as string | null) : value;
  }
  return values as PrintedValues<E>;
}

/** What operations have of a record as it stands now. An id comes with the name that it prints as. */
export function presentValues<E extends ContentEntity | 'MenuItem'>(
  source: Names,
  entity: E,
  row: FieldsOf[E],
): PresentValues<E> {
  const values: Values = {};
  for (const [field, declared] of Object.entries<ContentField | DishField>(ENTITIES[entity].fields)) {
    if (declared.operations !== 'asItStands') continue;
    values[field] = valueOf(row, field);
    if ('prints' in declared && declared.prints !== true)
      values[declared.prints] = nameOf(source, values[field] as string | null);
  }
  return values as PresentValues<E>;
}

/** What a copy takes over, of the values that are given. */
export const copiedValues = <Given extends object>(entity: ContentEntity, given: Given): Partial<Given> =>
  Object.fromEntries(
    contentFields(entity).flatMap(([field, { copied }]) =>
      copied && field in given ? [[field, valueOf(given, field)]] : [],
    ),
  ) as Partial<Given>;
