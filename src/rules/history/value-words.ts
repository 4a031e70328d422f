// A value as people say it, by the kind that its field declares.
import { formatted, type Message, message, type Words } from '../../words/message';
import { CATEGORIES } from '../money/categories';
import type { Rates } from '../money/rates';
import type { Component } from '../records/components';
import type { ValueKind } from '../records/declarations';
import { nameOf, type RecordSource } from '../records/record-source';

export const TEXT: ValueKind = { kind: 'text' };

const ratesInWords = (rates: Rates): Message =>
  formatted('dots', [
    ...CATEGORIES.map((category) =>
      message('rules.history.rate', { category: message(`terms.category.${category}`), ...rates[category] }),
    ),
    rates.serviceTaxed ? message('terms.field.serviceTaxed') : '',
    rates.taxIncluded ? message('terms.field.taxIncluded') : '',
  ]);

const componentInWords = ({ name, category, value, time, department }: Component): Message =>
  formatted('dots', [
    name,
    time ? formatted('time', time) : '',
    message(`terms.category.${category}`),
    formatted('amount', value),
    department ? message(`terms.department.${department}`) : '',
  ]);

const WORDING: Record<Exclude<ValueKind['kind'], 'term'>, (value: never) => Words> = {
  text: String,
  note: String,
  id: String,
  count: String,
  instant: String,
  flag: (flag: boolean) => message(flag ? 'terms.yes' : 'terms.no'),
  money: (amount: string) => formatted('amount', amount),
  percent: (rate: string) => formatted('percent', rate),
  date: (date: string) => formatted('date', date),
  time: (time: string) => formatted('time', time),
  localTime: (localTime: string) => formatted('dateTime', localTime),
  rates: ratesInWords,
  component: componentInWords,
  picture: () => message('papers.logo.picture'),
  table: (table: object) =>
    formatted(
      'commas',
      Object.entries(table).map((pair) => pair.join(' ')),
    ),
};

/** The value with names in place of ids, which is how history and orders keep it. */
export function withNames(source: Pick<RecordSource, 'get'>, { kind }: ValueKind, value: unknown): unknown {
  if (kind !== 'id') return value;
  return Array.isArray(value) ? value.map((id: string) => nameOf(source, id)) : nameOf(source, value as string | null);
}

/** For a value that has its names already. */
export function keptInWords(declared: ValueKind, value: unknown): Words {
  if (value === null || value === undefined || value === '') return '';
  if (Array.isArray(value))
    return formatted(
      'commas',
      value.map((item) => keptInWords(declared, item)),
    );
  return declared.kind === 'term'
    ? { key: `terms.${declared.terms}.${value as string}` }
    : WORDING[declared.kind](value as never);
}

export const valueInWords = (source: Pick<RecordSource, 'get'>, declared: ValueKind, value: unknown): Words =>
  keptInWords(declared, withNames(source, declared, value));
