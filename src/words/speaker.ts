import { formatAmount, isWholeCurrency } from './amounts';
import type { ByKey } from './catalogue';
import { type LanguageCode, sentenceFor } from './languages';
import { type Format, FORMATTED, type FormatValues, type LocalSpan, type Param, type Words } from './message';
import { type DateStyle, FIXED_NOTATION, localNotation, type Notation } from './notation';

/** Hundredths, or a stored amount such as "50.00". */
type Amount = bigint | string;

export type ListStyle = 'and' | 'or' | 'commas' | 'dots';

/** Words and formats for one reader. Dates and times are the property's clock, so no zone is involved. */
export interface Speaker {
  readonly language: LanguageCode;
  readonly locale: string;
  readonly currency: string;
  readonly paper: 'letter' | 'a4';
  readonly t: ByKey<string>;
  readonly say: (words: Words) => string;
  /** False for a message whose key is from another release. */
  readonly knows: (words: Words) => boolean;
  readonly number: (value: number) => string;
  readonly percent: (rate: string | number) => string;
  readonly amount: (amount: Amount) => string;
  /** The amount with its currency's code. */
  readonly money: (amount: Amount) => string;
  /** For an input: ungrouped, so that it reads back the same. */
  readonly typedAmount: (amount: Amount) => string;
  readonly typedNumber: (value: string | number) => string;
  readonly date: (date: string, style?: DateStyle) => string;
  readonly time: (time: string) => string;
  readonly dateTime: (local: string) => string;
  readonly hours: (span: LocalSpan) => string;
  readonly span: (span: LocalSpan) => string;
  /** Leaves out empty items. */
  readonly list: (items: readonly Words[], style?: ListStyle) => string;
  readonly inCurrency: (currency: string) => Speaker;
}

const SLOT = /\{\{(\w+)(?:, (\w+))?\}\}/;

const splitSentences = new Map<string, string[]>();

/** A sentence's first words, and then for each slot its name, its format and the words that follow. */
function partsOf(sentence: string): string[] {
  const parts = splitSentences.get(sentence) ?? sentence.split(SLOT);
  splitSentences.set(sentence, parts);
  return parts;
}

function speakerOf(language: LanguageCode, locale: string, currency: string, notation: Notation): Speaker {
  function t(key: string, given: object = {}): string {
    const params = given as Record<string, Param>;
    if (key === FORMATTED) return fill(params['value'], params['format'] as string);
    const count = params['count'];
    const sentence = sentenceFor(language, key, typeof count === 'number' ? count : undefined);
    if (sentence === undefined) return list([key, ...Object.values(params).map((value) => fill(value))], 'dots');
    const parts = partsOf(sentence);
    let text = parts[0] ?? '';
    for (let at = 1; at < parts.length; at += 3) {
      const [value, rest = ''] = [fill(params[parts[at] ?? ''], parts[at + 1]), parts[at + 2]];
      // An abbreviation's full stop, as in "5. Jan.", also ends its sentence.
      text += value + (value.endsWith('.') && rest.startsWith('.') ? rest.slice(1) : rest);
    }
    return text;
  }

  function fill(value: Param | undefined, format = ''): string {
    if (value === undefined) return '…';
    if (format && Object.hasOwn(formats, format)) return formats[format as Format](value as never);
    if (typeof value === 'number') return number(value);
    if (typeof value === 'string') return notation.isolate(value);
    if ('key' in value) return say(value);
    return 'localStart' in value ? span(value) : list(value, 'commas');
  }

  const say = (words: Words) => (typeof words === 'string' ? words : t(words.key, words.params));

  function list(items: readonly Words[], style: ListStyle = 'and'): string {
    const texts = items.map((item) => fill(item)).filter((text) => text !== '');
    if (style === 'dots') return texts.join(' · ');
    if (style === 'commas') return texts.join(t('terms.format.comma'));
    return notation.list(texts, style === 'and' ? 'conjunction' : 'disjunction');
  }

  const dropsZeros = notation !== FIXED_NOTATION && isWholeCurrency(currency);
  function digitsOf(amount: Amount): string {
    const digits = typeof amount === 'string' ? amount : formatAmount(amount);
    return dropsZeros ? digits.replace(/\.00$/, '') : digits;
  }
  function amountAs(withDecimals: 'amount' | 'typedAmount', whole: 'number' | 'typedNumber') {
    return (value: Amount) => {
      const digits = digitsOf(value);
      return notation.figure(digits, digits.includes('.') ? withDecimals : whole);
    };
  }
  const amount = amountAs('amount', 'number');
  const money = (value: Amount) => (currency ? notation.money(digitsOf(value), currency) : amount(value));
  const number = (value: number) => notation.figure(String(value), 'number');
  const percent = (rate: string | number) => notation.figure(String(rate), 'percent');

  const date = (value: string, style: DateStyle = 'date') => value && notation.date(value.slice(0, 10), style);
  const time = (value: string) => value && notation.time(value.slice(-5));
  const dateTime = (local: string) => t('terms.format.dateTime', { date: date(local), time: time(local) });
  const hours = ({ localStart, localEnd }: LocalSpan) =>
    t(localEnd.slice(0, 10) > localStart.slice(0, 10) ? 'terms.format.hoursToNextDay' : 'terms.format.hours', {
      start: time(localStart),
      end: time(localEnd),
    });
  const span = (value: LocalSpan) => t('terms.format.dateTime', { date: date(value.localStart), time: hours(value) });

  const formats: { [F in Format]: (value: FormatValues[F]) => string } = {
    date,
    day: (value) => date(value, 'day'),
    time,
    dateTime,
    span,
    hours,
    amount,
    money,
    percent,
    and: list,
    or: (items) => list(items, 'or'),
    commas: (items) => list(items, 'commas'),
    dots: (items) => list(items, 'dots'),
  };

  const speaker: Speaker = {
    language,
    locale,
    currency,
    paper: /-(US|CA)$/.test(locale) ? 'letter' : 'a4',
    t,
    say,
    knows: (words) =>
      typeof words === 'string' || words.key === FORMATTED || sentenceFor(language, words.key) !== undefined,
    number,
    percent,
    amount,
    money,
    typedAmount: amountAs('typedAmount', 'typedNumber'),
    typedNumber: (value) => notation.figure(String(value), 'typedNumber'),
    date,
    time,
    dateTime,
    hours,
    span,
    list,
    inCurrency: (other) => (other === currency ? speaker : speakerOf(language, locale, other, notation)),
  };
  return speaker;
}

/** Await `loadLanguage` first, for any language but English. */
export const speakerFor = (language: LanguageCode, locale: string, currency = ''): Speaker =>
  speakerOf(language, locale, currency, localNotation(locale));

/** For the API, stored history and the command line, whose forms never vary: "Sat 20 Mar 2027, 18:00" and "2000.00". */
export const ENGLISH = speakerOf('en', 'en', '', FIXED_NOTATION);
