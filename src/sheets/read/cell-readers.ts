import { readAmount } from '../../rules/money/typed-numbers';
import type { PlainKey } from '../../words/catalogue';
import { type Message, message } from '../../words/message';
import { CHOICES, type ChoiceType, type ValueType } from '../columns';
import { type CellTopic, plainly, type Sense } from './conventions';
import { senseDate } from './dates';
import { type Cell, textOf } from './grid';
import { wordKey, wordsFor } from './lexicon';
import { senseAmount, senseCount } from './numbers';
import { readClock } from './times';

interface CellReader {
  sense: (cell: Cell) => Sense<unknown>;
  /** Says why a cell is unreadable. Text always reads. */
  problem?: (value: string) => Message;
  topic?: CellTopic;
}

const oneLine = (cell: Cell) => textOf(cell).replace(/\s*[\n\t]\s*/g, ' ');

/** A spaced plus comes first, so that a name such as "A+B" can be one of the names. */
const namesIn = (text: string) =>
  text
    .split(text.includes(' + ') ? ' + ' : /[+＋]/)
    .map((name) => name.trim())
    .filter(Boolean);

function choiceReader(type: ChoiceType, valueOf: (choice: string) => unknown = (choice) => choice): CellReader {
  const choices = Object.entries<readonly [PlainKey, ...PlainKey[]]>(CHOICES[type]);
  const byWord = new Map(
    choices.flatMap(([choice, keys]) => [wordKey(choice), ...wordsFor(...keys)].map((word) => [word, valueOf(choice)])),
  );
  return {
    sense: (cell) => plainly(byWord.get(wordKey(textOf(cell)))),
    problem: (value) =>
      message('sheets.cell.notChoice', { value, choices: choices.map(([, [label]]) => message(label)) }),
  };
}

const flagReader = () => choiceReader('flag', (choice) => choice === 'yes');

const COUNT: CellReader = {
  sense: senseCount,
  problem: (value) => message('sheets.cell.notCount', { value }),
  topic: 'decimal',
};

function amountProblem(value: string, currency: string): Message {
  const reading = readAmount(value, currency);
  const isForeign = 'problem' in reading && reading.problem.key === 'rules.number.foreign';
  return isForeign ? reading.problem : message('sheets.cell.notAmount', { value });
}

export function readerFor(type: ValueType, currency: string): CellReader {
  switch (type) {
    case 'line':
      return { sense: (cell) => ({ value: oneLine(cell) }) };
    case 'note':
      return { sense: (cell) => ({ value: textOf(cell) }) };
    case 'names':
      return { sense: (cell) => ({ value: namesIn(oneLine(cell)) }) };
    case 'count':
      return COUNT;
    case 'amount':
      return {
        sense: (cell) => senseAmount(cell, currency),
        problem: (value) => amountProblem(value, currency),
        topic: 'decimal',
      };
    case 'date':
      return { sense: senseDate, problem: (value) => message('sheets.cell.notDate', { value }), topic: 'dates' };
    case 'time':
      return {
        sense: (cell) => plainly(readClock(cell)?.time),
        problem: (value) => message('sheets.cell.notTime', { value }),
      };
    case 'flag':
      return flagReader();
    case 'setup': {
      const flag = flagReader();
      return {
        ...COUNT,
        sense: (cell) => (textOf(cell) === '0' ? { value: false } : (senseCount(cell) ?? flag.sense(cell))),
      };
    }
    default:
      return choiceReader(type);
  }
}
