// How figures, dates and lists are written: as a locale does it, or in the one fixed form that programs read.
import { isolated } from './direction';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  date: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  initial: { weekday: 'narrow' },
  month: { month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  fullMonthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

const NUMBER_STYLES = {
  number: { maximumFractionDigits: 3 },
  amount: { minimumFractionDigits: 2 },
  typedNumber: { maximumFractionDigits: 3, useGrouping: false },
  typedAmount: { minimumFractionDigits: 2, useGrouping: false },
  percent: { style: 'unit', unit: 'percent', maximumFractionDigits: 3 },
} satisfies Record<string, Intl.NumberFormatOptions>;

export interface Notation {
  /** Takes digits as text, which keeps a huge amount exact. */
  figure: (digits: string, style: keyof typeof NUMBER_STYLES) => string;
  money: (digits: string, currency: string) => string;
  date: (date: string, style: DateStyle) => string;
  time: (time: string) => string;
  list: (items: string[], type: 'conjunction' | 'disjunction') => string;
  /** Keeps right-to-left text from reordering the figures beside it. */
  isolate: (text: string) => string;
}

// An Intl formatter is slow to build, so each is built on first use and kept. So is each date, time and small count
// that one has written, since a screen shows the same few many times over.
const known = new Map<string, unknown>();
function kept<T>(name: string, build: () => T): T {
  if (!known.has(name)) known.set(name, build());
  return known.get(name) as T;
}

const dateFormat = (locale: string, style: DateStyle) =>
  kept(`${locale} ${style}`, () => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }));

const listFormat = (locale: string, type: Intl.ListFormatType) =>
  kept(`${locale} ${type}`, () => new Intl.ListFormat(locale, { type }));

export function localNotation(locale: string): Notation {
  // Engines differ on where they put a narrow space, and a PDF's built-in fonts have none.
  const figure = (name: string, options: Intl.NumberFormatOptions, digits: string) =>
    kept(`${locale} ${name}`, () => new Intl.NumberFormat(locale, options))
      .format(digits as Intl.StringNumericLiteral)
      .replaceAll('\u202f', '\u00a0');
  return {
    figure(digits, style) {
      const write = () => figure(style, NUMBER_STYLES[style], digits);
      return digits.length <= 3 ? kept(`${locale} ${style} ${digits}`, write) : write();
    },
    money(digits, currency) {
      const decimals = digits.includes('.') ? 2 : 0;
      return figure(
        `${currency} ${decimals}`,
        { style: 'currency', currency, currencyDisplay: 'code', minimumFractionDigits: decimals },
        digits,
      );
    },
    date: (date, style) => kept(`${locale} ${style} ${date}`, () => dateFormat(locale, style).format(Date.parse(date))),
    time: (time) =>
      kept(`${locale} ${time}`, () =>
        kept(`${locale} time`, () => new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' }))
          .format(Date.parse(`1970-01-01T${time}Z`))
          .replaceAll('\u202f', ' '),
      ),
    list: (items, type) => listFormat(locale, type).format(items),
    isolate: isolated,
  };
}

export const FIXED_NOTATION: Notation = {
  figure: (digits, style) => (style === 'percent' ? `${digits}%` : digits),
  money: (digits, currency) => `${digits} ${currency}`,
  date: (date, style) =>
    kept(`fixed ${style} ${date}`, () => {
      const parts = dateFormat('en-US', style).formatToParts(Date.parse(date));
      return ['weekday', 'day', 'month', 'year']
        .flatMap((wanted) => parts.find(({ type }) => type === wanted)?.value ?? [])
        .join(' ');
    }),
  time: (time) => time,
  list: (items, type) => listFormat('en-GB', type).format(items),
  isolate: (text) => text,
};
