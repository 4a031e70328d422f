// Reads what a device sends against the declarations of its entity.
import * as z from 'zod/mini';
import { fieldLabel } from '../../words/field-label';
import { type Message, message } from '../../words/message';
import type { Reading } from '../money/typed-numbers';
import { type Declared, declarationOf, WRITABLE, type WritableEntity } from './entities';
import { type FieldRule, problemIn } from './field-rules';
import type { Change, Entity } from './records';
import { Refusal } from './refusal';
import { memoized } from './remembered';

export type { WritableEntity } from './entities';
export { normalEmail } from './email';
export { type FieldRule, REQUIRED } from './field-rules';

type FieldRules<E extends WritableEntity> = {
  -readonly [F in keyof Declared[E]['fields']]: Declared[E]['fields'][F] extends { rule: infer Rule } ? Rule : never;
};
type CommandRules<E extends WritableEntity> = Declared[E] extends { commands: infer Rules }
  ? { -readonly [C in keyof Rules]: Rules[C] }
  : Record<never, never>;
type Read<Rules> = z.output<z.ZodMiniObject<Extract<Rules, z.core.$ZodShape>>>;

/** The fields that a client sets. */
export type Values<E extends WritableEntity> = Read<FieldRules<E>>;
export type Commands<E extends WritableEntity> = Read<CommandRules<E>>;
/** On the wire, commands travel among the fields. */
export type Input<E extends WritableEntity> = Read<FieldRules<E> & CommandRules<E>>;

export type CheckedChange<E extends WritableEntity = WritableEntity> = {
  [K in E]: Pick<Change, 'id' | 'version'> & { entity: K; fields: Partial<Values<K>>; commands: Partial<Commands<K>> };
}[E];

export const changesTo = <E extends WritableEntity>(changes: readonly CheckedChange[], entity: E) =>
  changes.filter((change) => change.entity === entity) as CheckedChange<E>[];

/** The rule of each field and command, by entity. */
export const INPUTS = Object.fromEntries(
  WRITABLE.map((entity) => {
    const { fields, commands } = declarationOf(entity);
    const rules = Object.entries(fields).map(([field, { rule }]) => [field, rule] as const);
    return [entity, { ...Object.fromEntries(rules), ...commands }];
  }),
) as { [E in WritableEntity]: FieldRules<E> & CommandRules<E> };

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

const inputsOf = memoized((entity: WritableEntity) =>
  Object.entries<FieldRule>(INPUTS[entity]).map(([name, rule]) => ({
    name,
    rule,
    isField: name in declarationOf(entity).fields,
  })),
);

/** Checks what a change sends. A create also gets the default of each field that it leaves out. */
export function readChange(
  entity: WritableEntity,
  { id, version, fields: sent }: Omit<Change, 'entity'>,
): CheckedChange {
  const unknown = Object.keys(sent).find((field) => !Object.hasOwn(INPUTS[entity], field));
  if (unknown !== undefined)
    throw new Refusal('invalid', message('rules.field.unknown', { entity, field: unknown.slice(0, 50) }));
  const [fields, commands]: [Change['fields'], Change['fields']] = [{}, {}];
  for (const { name, rule, isField } of inputsOf(entity)) {
    const value = version === 0 || name in sent ? readField(name, rule, sent[name]) : undefined;
    if (value !== undefined) (isField ? fields : commands)[name] = value;
  }
  return { entity, id, version, fields, commands } as CheckedChange;
}

/** What each field reads as until it is given a value. */
export function defaultsOf(entity: Entity): Record<string, unknown> {
  const { fields, initial } = declarationOf(entity);
  const declared = Object.entries(fields).flatMap(([field, { rule }]) =>
    rule instanceof z.ZodMiniDefault ? [[field, rule.def.defaultValue] as const] : [],
  );
  return { ...Object.fromEntries(declared), ...initial };
}
