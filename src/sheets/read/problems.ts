import { type Message, message, type Words } from '../../words/message';
import type { RowTopic, Topic } from './conventions';
import { type Cell, textOf } from './grid';
import { type Place, placeName } from './places';

export interface Problem extends Partial<Place> {
  /** The column's header, as the file has it. */
  header?: string;
  message: Words;
}

/** Asked about the first cell or row that reads two ways. */
export interface Question extends Problem {
  topic: Topic;
}

/** A row that may differ from its question's answer: a start in the evening, or a new event. */
export interface Tick {
  topic: RowTopic;
  /** The row's number in its table. */
  key: number;
  label: Words;
  ticked: boolean;
}

export interface Findings {
  problems: Problem[];
  questions: Question[];
  ticks: Tick[];
  /** Worth showing, but no reason to stop. */
  notes: Message[];
}

/** No figure, date or choice is this long, and a message quotes no more. */
const LONGEST_VALUE = 60;
const TOO_LONG = new RegExp(`^(.{${LONGEST_VALUE}}).+`, 'su');

export const quoted = (cell: Cell): string => textOf(cell).replace(TOO_LONG, '$1…');

/** A note names no more than this, since a column that was picked by mistake has a new value on every row. */
export const MOST_NAMED = 20;

export const few = (names: Words[]): Words[] =>
  names.length > MOST_NAMED ? [...names.slice(0, MOST_NAMED), '…'] : names;

export function describeProblem({ row, sheet, header, message: problem }: Problem): Words {
  if (row === undefined) return problem;
  return header === undefined
    ? message('sheets.table.atRow', { row: placeName({ row, sheet }), problem })
    : message('sheets.table.atCell', { row: placeName({ row, sheet }), column: header, problem });
}
