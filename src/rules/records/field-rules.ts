// What a single value may be. Forms and the server check against these same rules.
import * as z from 'zod/mini';
import { type Message, message } from '../../words/message';
import { CURRENCIES } from '../money/currencies';
import { DATE_RANGE_PROBLEM, isSupportedDate, zoneName } from '../time/property-time';
import { normalEmail } from './email';
import { LIMITS } from './limits';

export type FieldRule<T = unknown> = z.ZodMiniType<T>;

// Zod's errors are text, so a message travels through it as JSON.
export const says = (problem: Message): string => JSON.stringify(problem);
export const problemIn = ({ message: text }: { message: string }): Message =>
  text.startsWith('{') ? (JSON.parse(text) as Message) : message('rules.field.wrongKind');

export const REQUIRED = message('rules.field.required');
export const string = z.string({
  error: (issue) => says(issue.input === undefined ? REQUIRED : message('rules.field.notText')),
});
const upTo = (most: number) =>
  z.refine<string>(
    (text) => text.length <= most || Array.from(text).length <= most,
    says(message('rules.field.tooLong', { most })),
  );

// U+2800 is the blank Braille cell.
const SOMETHING_VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export const shortText = string.check(z.trim(), upTo(LIMITS.nameLength));
export const name = shortText.check(z.regex(SOMETHING_VISIBLE, says(REQUIRED)));
export const textUpTo = (most: number) => string.check(upTo(most));
export const note = textUpTo(LIMITS.noteLength);
const NOT_PICTURE = says(message('papers.logo.notPicture', { most: LIMITS.logoLength }));
export const picture = string.check(
  z.maxLength(LIMITS.logoLength, NOT_PICTURE),
  z.regex(/^data:image\/(png;base64,iVBORw0KGg|jpeg;base64,\/9j\/)[A-Za-z0-9+/]+={0,2}$/, NOT_PICTURE),
);
export const flag = z.boolean(says(message('rules.field.notFlag')));
export const id = string.check(z.minLength(1, says(REQUIRED)));
export const oneOf = <const T extends readonly string[]>(choices: T) =>
  z.enum(choices, says(message('rules.field.oneOf', { choices })));

// Size is checked first, so that a huge list or table is refused before its items are looked at.
const tooMany = (most: number) => says(message('rules.field.tooMany', { most }));
export const listOf = <T>(item: FieldRule<T>, most: number) =>
  z.pipe(
    z.array(z.unknown(), says(message('rules.field.notList'))).check(z.maxLength(most, tooMany(most))),
    z.array(item),
  );
export const byName = <T>(item: FieldRule<T>, most: number) =>
  z.pipe(
    z.unknown().check(z.refine((table) => Object.keys(table ?? {}).length <= most, tooMany(most))),
    z.record(name, item),
  );

export function count(most: number, least = 1) {
  const problem = says(message('rules.field.range', { least, most }));
  return z.int(problem).check(z.gte(least, problem), z.lte(most, problem));
}

const HIGHEST_PRICE = '9999999999.99';
export const price = string.check(
  z.regex(/^(0|[1-9]\d*)\.\d\d$/, says(message('rules.field.price'))),
  z.maxLength(HIGHEST_PRICE.length, says(message('rules.field.highestPrice', { most: HIGHEST_PRICE }))),
);
export const signedAmount = string.check(
  z.regex(/^(?!-0\.00)-?(0|[1-9]\d*)\.\d\d$/, says(message('rules.field.signedAmount'))),
  z.refine(
    (amount) => amount.replace('-', '').length <= HIGHEST_PRICE.length,
    says(message('rules.field.highestPrice', { most: HIGHEST_PRICE })),
  ),
);
export const percent = string.check(
  z.regex(/^(100(\.0{1,3})?|[1-9]?\d(\.\d{1,3})?)$/, says(message('rules.field.percent'))),
);
const levies = z._default(z.strictObject({ service: z._default(percent, '0'), tax: z._default(percent, '0') }), {
  service: '0',
  tax: '0',
});
export const rates = z.strictObject({
  rental: levies,
  food: levies,
  beverage: levies,
  other: levies,
  serviceTaxed: z._default(flag, false),
  taxIncluded: z._default(flag, false),
});

export const date = z.iso.date(says(DATE_RANGE_PROBLEM)).check(z.refine(isSupportedDate, says(DATE_RANGE_PROBLEM)));
export const clockTime = string.check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, says(message('rules.field.clockTime'))));
export const instant = z.pipe(
  z.iso.datetime(says(message('rules.field.instant'))),
  z.transform((text) => new Date(text).toISOString()),
);
const NOT_LOCAL_TIME = says(message('rules.field.localTime'));
export const localTime = z.iso
  .datetime({ local: true, precision: -1, error: NOT_LOCAL_TIME })
  .check(z.length(16, NOT_LOCAL_TIME));

export const email = string.check(
  z.overwrite(normalEmail),
  upTo(LIMITS.nameLength),
  z.regex(/^[^\s@]+@[^\s@]+$/, says(message('rules.field.email'))),
);
export const currency = string.check(
  z.trim(),
  z.toUpperCase(),
  z.refine((code) => CURRENCIES.includes(code), says(message('rules.field.currency'))),
);
export const timezone = string.check(
  z.overwrite((typed) => zoneName(typed.trim()) ?? ''),
  z.minLength(1, says(message('rules.field.timezone'))),
);
const SHORTEST_PASSWORD = 8;
export const password = string.check(
  z.minLength(SHORTEST_PASSWORD, says(message('rules.field.tooShort', { least: SHORTEST_PASSWORD }))),
  upTo(LIMITS.nameLength),
);

export const orEmpty = (text: z.ZodMiniString<string>) => z._default(text, '');
export const orNull = <T extends z.ZodMiniType>(rule: T) => z._default(z.nullable(rule), null);
