// Reads numbers as people type or paste them, in any script's digits and either decimal convention.
import { type Message, message } from '../../words/message';
import { currencySigns } from './currency-signs';
import { formatAmount } from './money';

export type Reading<T> = { value: T } | { problem: Message };

// The groups are thousands (1,250,000) or lakhs (12,50,000), all with one separator. ٫ is the Arabic decimal mark.
const NUMBER =
  /^(?<whole>\d*|[1-9]\d{0,2}(?<separator>[ ,.'])(?:\d{2,3}\k<separator>)*\d{3})(?:(?<mark>[.,٫])(?<decimals>\d*))?$/;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MARKS: Record<string, string> = { '’': "'", '٬': "'", '،': ',', '、': ',', '。': '.' };

/** Unicode keeps each script's digits in a run from zero to nine, and some runs adjoin. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(first - 1))) first--;
  return (code - first) % 10;
}

const plain = (typed: string): string =>
  typed
    // Normalising would make 5² fifty-two.
    .replace(/\p{No}/gu, '?')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, (digit) => String(digitValue(digit)))
    .replace(/./gu, (character) => MARKS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();

function readHundredths(text: string, notNumber: Message): Reading<bigint> {
  if (/^[-−–]/.test(text)) return { problem: message('rules.number.negative') };
  const { whole = '', separator, mark, decimals = '' } = NUMBER.exec(text)?.groups ?? {};
  if (whole + decimals === '' || (mark && mark === separator)) return { problem: notNumber };
  if (/[1-9]/.test(decimals.slice(2))) return { problem: message('rules.number.decimals') };
  return { value: BigInt(whole.replace(/\D/g, '') + decimals.slice(0, 2).padEnd(2, '0')) };
}

/** Takes the one mark in 1,200 or 1.200 to part thousands. */
const ungrouped = (text: string): string => (AMBIGUOUS.test(text) ? text.replace(/\D/, '') : text);

// A sign of letters takes the full stop after it, as in Rs.50. After a symbol, as in $.50, that is a decimal mark.
const SIGNED =
  /^(?<before>[\p{L}\p{M}\p{Sc}./ ]*(?:\p{Sc}|[\p{L}\p{M}][./]*))?(?<number>[^\p{L}\p{Sc}]*)(?<after>\D*)$/u;
const signKey = (sign: string): string => plain(sign).replace(/[ ./]/g, '').toUpperCase();

/** A dash stands for no cents, as in 1.250,- */
export const withCents = (text: string): string => text.replace(/(?<=\d[.,])[-–—]+(?=\D*$)/, '00');

/** `groupMark` is what the reader's own format puts between thousands. */
export function readAmount(typed: string, currency: string, groupMark?: string): Reading<string> {
  const whole = plain(typed);
  const { before = '', number = whole, after = '' } = SIGNED.exec(whole)?.groups ?? {};
  const text = withCents(number.trim());
  const isOwn = (sign: string) => currencySigns(currency).some((own) => signKey(own) === signKey(sign));
  const foreign = [before, after].find((sign) => sign !== '' && !isOwn(sign));
  if (foreign && /\d/.test(text)) return { problem: message('rules.number.foreign', { currency, sign: foreign }) };
  if (AMBIGUOUS.test(text) && text.at(-4) !== groupMark) {
    const readings = { text, thousands: ungrouped(text) };
    return {
      problem: text.endsWith('0')
        ? message('rules.number.ambiguous', { ...readings, decimals: text.slice(0, -1) })
        : message('rules.number.ambiguousAndLong', readings),
    };
  }
  const reading = readHundredths(ungrouped(text), message('rules.number.notAmount', { example: '42.50' }));
  return 'value' in reading ? { value: formatAmount(reading.value) } : reading;
}

// A currency's sign may stand on either side of the minus.
const MINUS = /^(\D*?)[-−–]/;

export const hasMinus = (typed: string): boolean => MINUS.test(plain(typed));

export const withoutMinus = (typed: string): string => plain(typed).replace(MINUS, '$1');

export const isPercentage = (typed: string): boolean => /[%٪]/.test(plain(typed));

export function readCount(typed: string): Reading<number> {
  const reading = readHundredths(ungrouped(plain(typed)), message('rules.number.notCount'));
  if ('problem' in reading) return reading;
  return reading.value % 100n === 0n
    ? { value: Number(reading.value / 100n) }
    : { problem: message('rules.number.notWhole') };
}

/** No rate reaches a thousand, so its one mark is always a decimal mark. */
export function readPercent(typed: string): Reading<string> {
  const text = plain(typed)
    .replace(/^%|%$|٪/g, '')
    .trim()
    .replace(/[,٫]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(text)
    ? { value: String(Number(text)) }
    : { problem: message('rules.field.percent') };
}
