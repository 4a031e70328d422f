// What a device may send for each entity. Forms and the server check against these same declarations.
import * as z from 'zod/mini';
import { DATE_RANGE_PROBLEM, isSupportedDate, zoneName } from '../time/property-time';
import { Refusal } from './refusal';
import type { Reading } from '../money/typed-numbers';
import {
  DEPARTMENTS,
  fieldLabel,
  keysOf,
  MENU_KINDS,
  ORDER_STATUSES,
  ROLES,
  STORED_STATUSES,
} from '../words/vocabulary';

const NAME_LIMIT = 200;
const NOTE_LIMIT = 5000;

export const REQUIRED = 'This is required.';
const string = z.string({ error: (issue) => (issue.input === undefined ? REQUIRED : 'This must be text.') });
const upTo = (limit: number) =>
  z.refine<string>(
    (text) => text.length <= limit || Array.from(text).length <= limit,
    `Use at most ${limit} characters.`,
  );

const shortText = string.check(z.trim(), upTo(NAME_LIMIT));
const name = shortText.check(z.regex(/[^\s\p{Cf}]/u, REQUIRED));
const note = string.check(upTo(NOTE_LIMIT));
const flag = z.boolean('This must be true or false.');
const reference = string.check(z.minLength(1, REQUIRED));
const oneOf = <T extends object>(words: T) => z.enum(keysOf(words), `Choose one of: ${keysOf(words).join(', ')}.`);

function count(most: number) {
  const problem = `Enter a whole number from 1 to ${most}.`;
  return z.int(problem).check(z.gte(1, problem), z.lte(most, problem));
}

const price = string.check(
  z.regex(/^(0|[1-9]\d*)\.\d\d$/, 'Enter an amount of zero or more with two decimals, such as 50.00.'),
  z.maxLength(13, 'The highest price allowed is 9999999999.99.'),
);
const date = z.iso.date(DATE_RANGE_PROBLEM).check(z.refine(isSupportedDate, DATE_RANGE_PROBLEM));
const instant = z.pipe(
  z.iso.datetime('This must be a UTC time, such as 2027-03-27T17:00:00.000Z.'),
  z.transform((text) => new Date(text).toISOString()),
);

export const normalEmail = (typed: string): string => typed.trim().toLowerCase();

const email = string.check(
  z.overwrite(normalEmail),
  upTo(NAME_LIMIT),
  z.regex(/^[^\s@]+@[^\s@]+$/, 'Enter an email address, such as name@example.com.'),
);
const currency = string.check(
  z.trim(),
  z.toUpperCase(),
  z.refine(
    (code) => Intl.supportedValuesOf('currency').includes(code),
    'Choose an ISO 4217 currency code, such as EUR.',
  ),
);
const timezone = string.check(
  z.overwrite((typed) => zoneName(typed.trim()) ?? ''),
  z.minLength(1, 'Choose a time zone, such as Europe/Berlin.'),
);
const password = string.check(z.minLength(8, 'Use at least 8 characters.'), upTo(NAME_LIMIT));

const active = z._default(flag, true);
const department = z._default(oneOf(DEPARTMENTS), 'none');
const orEmpty = (text: z.ZodMiniString<string>) => z._default(text, '');
const orNull = <T extends z.ZodMiniType>(schema: T) => z._default(z.nullable(schema), null);
const quantity = count(99_999);

export const INPUTS = {
  Property: { name, currency, timezone },
  User: {
    email,
    displayName: name,
    role: oneOf(ROLES),
    department,
    active,
    password,
    currentPassword: z.optional(string),
  },
  Venue: {
    name,
    capacity: count(99_999),
    setupStyles: z._default(z.array(name, 'This must be a list.').check(z.maxLength(50, 'List at most 50.')), () => []),
    active,
  },
  EventType: { name, active },
  MenuItem: { name, kind: oneOf(MENU_KINDS), unitPrice: price, perPerson: z._default(flag, false), active },
  RequirementItem: { name, unitPrice: price, department, active },
  Event: {
    name,
    clientName: orEmpty(shortText),
    clientNote: orEmpty(note),
    billingNote: orEmpty(note),
    typeId: orNull(reference),
    pax: count(10_000),
    status: oneOf(STORED_STATUSES),
    optionDate: orNull(date),
    ownerId: reference,
  },
  VenueBlock: {
    eventId: reference,
    venueId: reference,
    start: instant,
    end: instant,
    setupStyle: orEmpty(shortText),
    rentalPrice: z._default(price, '0.00'),
    deleted: z.optional(flag),
  },
  EventMenuLine: { eventId: reference, menuItemId: reference, quantity, unitPrice: price, deleted: z.optional(flag) },
  EventRequirement: {
    eventId: reference,
    requirementItemId: orNull(reference),
    customName: orNull(name),
    quantity,
    unitPrice: price,
    department,
    note: orEmpty(note),
    deleted: z.optional(flag),
  },
  EventOrder: { eventId: reference, status: z.optional(oneOf(ORDER_STATUSES)), comment: z.optional(z.nullable(note)) },
  Acknowledgement: { eventOrderId: reference },
};

export type WritableEntity = keyof typeof INPUTS;
export type Input<E extends WritableEntity> = z.output<z.ZodMiniObject<Extract<(typeof INPUTS)[E], z.core.$ZodShape>>>;
export type FieldRule<T = unknown> = z.ZodMiniType<T>;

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
