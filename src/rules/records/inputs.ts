// Reads what a device sends against the declarations of its entity.
import * as z from 'zod/mini';
import type { Reading } from '../money/typed-numbers';
import { fieldLabel } from '../words/vocabulary';
import { ENTITIES, type WritableEntity } from './entities';
import type { FieldRule } from './field-rules';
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
  return result.success ? { value: result.data } : { problem: result.error.issues[0]?.message ?? '' };
}

export function readField<T>(field: string, rule: FieldRule<T>, value: unknown): T {
  const reading = against(rule, value);
  if ('problem' in reading) throw new Refusal('invalid', `${fieldLabel(field)}: ${reading.problem}`);
  return reading.value;
}

export const emailTaken = (email: string): string => `Another user already has the email ${email}.`;

/** Checks the fields of a change. A create also gets the default of each field that it leaves out. */
export function readFields(
  entity: WritableEntity,
  sent: Record<string, unknown>,
  creating: boolean,
): Record<string, unknown> {
  const rules: Record<string, FieldRule> = INPUTS[entity];
  const unknown = Object.keys(sent).find((field) => !Object.hasOwn(rules, field));
  if (unknown !== undefined)
    throw new Refusal('invalid', `${entity} has no field “${unknown.slice(0, 50)}” that can be set.`);
  return Object.fromEntries(
    Object.entries(rules)
      .filter(([field]) => creating || field in sent)
      .map(([field, rule]) => [field, readField(field, rule, sent[field])] as const)
      .filter(([, value]) => value !== undefined),
  );
}

/** The value of each field that a create may leave out. */
export const DEFAULTS = mapValues<Record<string, FieldRule>, Record<string, unknown>>(INPUTS, (rules) =>
  Object.fromEntries(
    Object.entries(rules).flatMap(([field, rule]) =>
      rule instanceof z.ZodMiniDefault ? [[field, rule.def.defaultValue]] : [],
    ),
  ),
) as Record<WritableEntity, Record<string, unknown>>;
