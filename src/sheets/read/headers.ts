import { type Column, type Field, fieldsOf, type Kind } from '../columns';
import { type Cell, LIMITS, textOf } from './grid';
import { wordKey, wordsFor } from './lexicon';

// A unit says nothing new, unless it is hours: a turnaround is read as minutes.
const UNIT = /[(（[](?!h|std|stunden|小时)[^()（）[\]]*[)）\]]\s*$|\p{Sc}/giu;
const SETUP = /^([^:：]+)[:：]\s*(\S.*)$/;
const DIRECTION_MARKS = /[\u2066-\u2069]/g;
const LONGEST_HEADER = 250;

const priceWords = () => wordsFor('sheets.alsoHeaded.unitPrice', 'sheets.column.unitPrice');
const CURRENCY = /\p{Sc}|\b(?!PAX)[A-Z]{3}\b|元/gu;

/** As "Price (per person)", "Preis p. P." and "EUR/person" do, and "Price (for 10 people)" does not. */
export function saysPerPerson(header: string): boolean {
  const phrases = wordsFor('sheets.alsoTyped.perPerson');
  const price = new RegExp(priceWords().join('|'));
  return header
    .slice(0, LONGEST_HEADER)
    .split(/[()（）[\],;/／]/)
    .some((part) => phrases.includes(wordKey(part.replace(CURRENCY, '')).replace(price, '')));
}

/** Gives the column that each cell of a header row stands for, or undefined where it is not known. */
export function headerMatcher(kind: Kind): (cells: Cell[]) => (Column | undefined)[] {
  const fieldsBy = (group: string) =>
    new Map(
      fieldsOf(kind).flatMap((field) => wordsFor(`${group}.${field}`).map((word): [string, Field] => [word, field])),
    );
  const titles = fieldsBy('sheets.column');
  const otherNames = fieldsBy('sheets.alsoHeaded');
  const setupWords = kind === 'venues' ? wordsFor('sheets.column.setupStyle', 'sheets.alsoHeaded.setupStyle') : [];

  function setupColumn(header: string): Column | undefined {
    const [, word = '', style] = SETUP.exec(header.replace(DIRECTION_MARKS, '')) ?? [];
    return setupWords.includes(wordKey(word)) ? `setup:${style}` : undefined;
  }

  return (cells) => {
    const headers = cells.slice(0, LIMITS.columns).map((cell) => textOf(cell).slice(0, LONGEST_HEADER));
    const keys = headers.map((header) => wordKey(header.replace(UNIT, '')));
    const titled = keys.map((key) => titles.get(key));
    // Another name for a column counts only if no header has its proper title.
    const columns = headers.map((header, index) => {
      const other = otherNames.get(keys[index] ?? '');
      return titled[index] ?? (other && !titled.includes(other) ? other : setupColumn(header));
    });
    if (kind !== 'menu' || columns.includes('unitPrice')) return columns;
    // Beside a price, "Price per person" heads a Yes or No. Alone it is the price.
    const isPrice = (header: string) => priceWords().some((word) => wordKey(header).includes(word));
    const price = headers.findIndex((header) => isPrice(header) && saysPerPerson(header));
    return columns.map((column, index) => (index === price ? 'unitPrice' : column));
  };
}

export const countKnown = (columns: (Column | undefined)[]): number => new Set(columns.filter(Boolean)).size;
