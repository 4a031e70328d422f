import { type Column, type Field, fieldsOf, type Kind } from '../columns';
import { type Cell, LIMITS, textOf } from './grid';
import { wordKey, wordsFor } from './lexicon';

// A unit says nothing new, unless it is hours: a turnaround is read as minutes.
const UNIT = /[(（[](?!h|std|stunden|小时)[^()（）[\]]*[)）\]]\s*$|\p{Sc}/giu;
const SETUP = /^([^:：]+)[:：]\s*(\S.*)$/;
const DIRECTION_MARKS = /[\u2066-\u2069]/g;
const LONGEST_HEADER = 250;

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
    return headers.map((header, index) => {
      const other = otherNames.get(keys[index] ?? '');
      return titled[index] ?? (other && !titled.includes(other) ? other : setupColumn(header));
    });
  };
}

export const countKnown = (columns: (Column | undefined)[]): number => new Set(columns.filter(Boolean)).size;
