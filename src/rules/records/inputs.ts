// Reads what a device sends against the declarations of its entity.
import * as z from 'zod/mini';
import type { Reading } from '../money/typed-numbers';
import { type Message, message } from '../words/message';
import { fieldLabel } from '../words/vocabulary';
import { declarationOf, ENTITIES, type WritableEntity } from './entities';
import { type FieldRule, problemIn } from './field-rules';
import { Refusal } from './refusal';

export type { WritableEntity } from './entities';
export { type FieldRule, normalEmail, REQUIRED } from './field-rules';

type FieldsDeclared<E extends WritableEntity> = (typeof ENTITIES)[E]['fields'];
type Rules<E extends WritableEntity> = {
  -readonly [F in keyof FieldsDeclared<E>]: FieldsDeclared<E>[F] extends { rule: infer Rule } ? Rule : never;
};

const mapValues = <From, To>(table: Record<string, From>, change: (value: From) => To): Record<string, To> =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, change(value)]));

/** The rule of each field, by entity. */
export const INPUTS = mapValues<{ fields: Record<string, { rule: FieldRule }> }, object>(ENTITIES, ({ fields }) =>
  mapValues(fields, ({ rule }) => rule),
) as { [E in WritableEntity]: Rules<E> };

export type Input<E extends WritableEntity> = z.output<z.ZodMiniObject<Extract<Rules<E>, z.core.$ZodShape>>>;

export const isRecordId = (id: string): boolean => z.regexes.guid.test(id);

export function against<T>(rule: FieldRule<T>, value: unknown): Reading<T> {
  const result = rule.safeParse(value);
  return result.success ? { value: result.data } : { problem: problemIn(result.error.issues[0] ?? result.error) };
}

export function readField<T>(field: string, rule: FieldRule<T>, value: unknown): T {
  const reading = against(rule, value);
  if ('problem' in reading)
    throw new Refusal('invalid', message('rules.field.labelled', { label: fieldLabel(field), text: reading.problem }));
  return reading.value;
}

export const emailTaken = (email: string): Message => message('rules.hotel.emailTaken', { email });

/** Checks the fields of a change. A create also gets the default of each field that it leaves out. */
export function readFields(
  entity: WritableEntity,
  sent: Record<string, unknown>,
  creating: boolean,
): Record<string, unknown> {
  const rules: Record<string, FieldRule> = INPUTS[entity];
  const unknown = Object.keys(sent).find((field) => !Object.hasOwn(rules, field));
  if (unknown !== undefined)
    throw new Refusal('invalid', message('rules.field.unknown', { entity, field: unknown.slice(0, 50) }));
  return Object.fromEntries(
    Object.entries(rules)
      .filter(([field]) => creating || field in sent)
      .map(([field, rule]) => [field, readField(field, rule, sent[field])] as const)
      .filter(([, value]) => value !== undefined),
  );
}

/** What each field reads as until it is given a value. */
export function defaultsOf(entity: WritableEntity): Record<string, unknown> {
  const { fields, initial } = declarationOf(entity);
  const declared = Object.entries(fields).flatMap(([field, { rule }]) =>
    rule instanceof z.ZodMiniDefault ? [[field, rule.def.defaultValue] as const] : [],
  );
  return { ...Object.fromEntries(declared), ...initial };
}
