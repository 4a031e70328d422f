// What a single value may be. Forms and the server check against these same rules.
import * as z from 'zod/mini';
import { CURRENCIES } from '../money/currencies';
import { DATE_RANGE_PROBLEM, isSupportedDate, zoneName } from '../time/property-time';
import { keysOf } from '../words/vocabulary';
import { LIMITS } from './limits';

export type FieldRule<T = unknown> = z.ZodMiniType<T>;

export const REQUIRED = 'This is required.';
export const string = z.string({ error: (issue) => (issue.input === undefined ? REQUIRED : 'This must be text.') });
const upTo = (limit: number) =>
  z.refine<string>(
    (text) => text.length <= limit || Array.from(text).length <= limit,
    `Use at most ${limit} characters.`,
  );

// U+2800 is the blank Braille cell.
const SOMETHING_VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export const shortText = string.check(z.trim(), upTo(LIMITS.nameLength));
export const name = shortText.check(z.regex(SOMETHING_VISIBLE, REQUIRED));
export const note = string.check(upTo(LIMITS.noteLength));
export const flag = z.boolean('This must be true or false.');
export const id = string.check(z.minLength(1, REQUIRED));
export const oneOf = <T extends object>(words: T) =>
  z.enum(keysOf(words), `Choose one of: ${keysOf(words).join(', ')}.`);

/** The length is checked first, so that a huge list is refused before its items are looked at. */
export const listOf = <T>(item: FieldRule<T>, most: number) =>
  z.pipe(z.array(z.unknown(), 'This must be a list.').check(z.maxLength(most, `List at most ${most}.`)), z.array(item));

export function count(most: number) {
  const problem = `Enter a whole number from 1 to ${most}.`;
  return z.int(problem).check(z.gte(1, problem), z.lte(most, problem));
}

export const price = string.check(
  z.regex(/^(0|[1-9]\d*)\.\d\d$/, 'Enter an amount of zero or more with two decimals, such as 50.00.'),
  z.maxLength(13, 'The highest price allowed is 9999999999.99.'),
);
export const date = z.iso.date(DATE_RANGE_PROBLEM).check(z.refine(isSupportedDate, DATE_RANGE_PROBLEM));
export const instant = z.pipe(
  z.iso.datetime('This must be a UTC time, such as 2027-03-27T17:00:00.000Z.'),
  z.transform((text) => new Date(text).toISOString()),
);

export const normalEmail = (typed: string): string => typed.trim().toLowerCase();

export const email = string.check(
  z.overwrite(normalEmail),
  upTo(LIMITS.nameLength),
  z.regex(/^[^\s@]+@[^\s@]+$/, 'Enter an email address, such as name@example.com.'),
);
export const currency = string.check(
  z.trim(),
  z.toUpperCase(),
  z.refine((code) => CURRENCIES.includes(code), 'Choose an ISO 4217 currency code, such as EUR.'),
);
export const timezone = string.check(
  z.overwrite((typed) => zoneName(typed.trim()) ?? ''),
  z.minLength(1, 'Choose a time zone, such as Europe/Berlin.'),
);
export const password = string.check(z.minLength(8, 'Use at least 8 characters.'), upTo(LIMITS.nameLength));

const LOCAL_TIME_PROBLEM = 'This must be a time on the hotel’s clock, such as 2027-03-27T18:00.';
export const localTime = z.iso
  .datetime({ local: true, precision: -1, error: LOCAL_TIME_PROBLEM })
  .check(z.length(16, LOCAL_TIME_PROBLEM));

export const orEmpty = (text: z.ZodMiniString<string>) => z._default(text, '');
export const orNull = <T extends z.ZodMiniType>(rule: T) => z._default(z.nullable(rule), null);
