// From a table's cells to values. Whether the hotel can take them is for the write path to say.
import { addDays } from '../../rules/time/property-time';
import { type Message, message } from '../../rules/words/message';
import { type Column, type Kind, neededBy, setupStyleOf, titleOf, typeOf, type Values } from '../columns';
import { readerFor } from './cell-readers';
import { type Answers, type Convention, shownBy, type Topic } from './conventions';
import { type Cell, type GridRow, isFilled, textOf } from './grid';
import type { Problem, Question } from './problems';
import type { Heading, Table } from './table';
import { readClock } from './times';

export interface Reading<K extends Kind> {
  /** Those that have no problem and wait on no question. */
  rows: { row: number; values: Values<K> }[];
  problems: Problem[];
  questions: Question[];
  /** Worth showing, but no reason to stop. */
  notes: Message[];
}

export interface ReadOptions extends Answers {
  /** The hotel's, which may stand beside an amount. */
  currency: string;
}

type Findings = Omit<Reading<Kind>, 'rows'>;
type KnownHeading = Heading & { column: Column };

const SPREADSHEET_ERROR = /^#[¡¿]?[A-Z/0]{2,}[!?]$|^#(N\/[AD]|NV)$|^#{3,}$|^Err:\d+$/;
/** What people type for "none", where text is not expected. */
const DASH = /^[-–—]$/;
/** No figure, date or choice is this long, and a message quotes no more. */
const LONGEST_VALUE = 60;

const quoted = (cell: Cell) => textOf(cell).replace(new RegExp(`^(.{${LONGEST_VALUE}}).+`, 'su'), '$1…');

function columnProblems({ kind, rows }: Table, known: KnownHeading[]): Message[] {
  const columns = known.map(({ column }) => column);
  const twice = new Set(columns.filter((column, index) => columns.indexOf(column) < index));
  return [
    ...neededBy(kind)
      .filter((field) => !columns.includes(field))
      .map((field) => message('sheets.table.missing', { column: titleOf(field) })),
    ...[...twice].map((column) => message('sheets.table.twice', { column: titleOf(column) })),
    ...(rows.length === 0 ? [message('sheets.table.noRows')] : []),
  ];
}

const questionOn = (topic: Topic, value: string, { dmy, mdy }: Partial<Record<Convention, unknown>>) =>
  topic === 'dates'
    ? message('sheets.question.dates', { value, dmy: String(dmy), mdy: String(mdy) })
    : message('sheets.question.decimal', { value });

/** A value for each row: null for an empty cell, and undefined for one that is a problem or in question. */
function readColumn(table: Table, { index, header, column }: KnownHeading, options: ReadOptions, found: Findings) {
  const { sense, problem, topic } = readerFor(typeOf(column), options.currency);
  const needed = neededBy(table.kind).some((field) => field === column);
  const cells = table.rows.map(({ cells }) => cells[index] ?? '');
  const senses = cells.map((cell) =>
    cell === '' || (problem && quoted(cell).endsWith('…')) ? undefined : sense(cell),
  );
  const shown = shownBy(senses);
  const convention = shown ?? (topic && options[topic]);
  let asked = false;

  // A spreadsheet that expects the other order makes dates of the cells that it can, and leaves the rest as text.
  const swappable = cells.findIndex((cell) => cell instanceof Date && cell.getUTCDate() <= 12);
  if (topic === 'dates' && shown && swappable >= 0) {
    found.notes.push(message('sheets.note.mixedDates', { column: header, row: String(table.rows[swappable]?.row) }));
  }

  return table.rows.map(({ row }, at) => {
    const [cell = '', sensed] = [cells[at], senses[at]];
    const refuse = (why: Message) => void found.problems.push({ row, header, message: why });
    if (typeof cell === 'string') {
      if (cell === '' || (problem && DASH.test(cell))) return needed ? refuse(message('sheets.cell.empty')) : null;
      if (SPREADSHEET_ERROR.test(cell)) return refuse(message('sheets.cell.error', { value: cell }));
    }
    if (sensed && 'either' in sensed && topic && !convention) {
      if (!asked) found.questions.push({ row, header, topic, message: questionOn(topic, quoted(cell), sensed.either) });
      asked = true;
      return undefined;
    }
    const value = sensed && ('value' in sensed ? sensed.value : convention && sensed.either[convention]);
    return value ?? (problem && refuse(problem(quoted(cell))));
  });
}

/** Times are kept as a clock reads them, so a cell that names another day than the row implies must not pass unseen. */
function dayProblems({ row, cells }: GridRow, known: KnownHeading[], values: Values<'bookings'>): Problem[] {
  return known
    .filter(({ column }) => typeOf(column) === 'time')
    .flatMap(({ index, header, column }) => {
      const cell = cells[index] ?? '';
      const clock = readClock(cell);
      const nextDay = column === 'endTime' && values.endTime <= values.startTime;
      const fits = clock?.date ? clock.date === addDays(values.date, nextDay ? 1 : 0) : nextDay || !clock?.pastMidnight;
      return fits ? [] : { row, header, message: message('sheets.cell.otherDay', { value: quoted(cell) }) };
    });
}

function valuesOf(entries: (readonly [Column, unknown])[]): object {
  const fields = Object.fromEntries(entries.filter(([column]) => setupStyleOf(column) === undefined));
  const setups = entries.flatMap(([column, value]) => {
    const style = setupStyleOf(column);
    return style === undefined ? [] : [[style, value] as const];
  });
  return setups.length > 0 ? { ...fields, setups: Object.fromEntries(setups) } : fields;
}

/** An answer counts only for the columns whose own values do not settle the matter. */
export function readRows<K extends Kind>(table: Table<K>, options: ReadOptions): Reading<K> {
  const known = table.headings.filter((heading): heading is KnownHeading => heading.column !== undefined);
  const ignored = table.headings.filter(({ column }) => !column).map(({ header }) => quoted(header));
  const found: Findings = {
    problems: columnProblems(table, known).map((problem) => ({ message: problem })),
    questions: [],
    notes: [...table.notes],
  };
  if (ignored.length > 0) found.notes.push(message('sheets.note.ignored', { count: ignored.length, columns: ignored }));
  if (found.problems.length > 0) return { rows: [], ...found };

  const columns = known.map((heading) => readColumn(table, heading, options, found));
  const rows = table.rows.flatMap((gridRow, at) => {
    const { row, cells } = gridRow;
    if (cells.slice(table.width).some(isFilled)) {
      found.problems.push({ row, message: message('sheets.table.extraCells') });
      return [];
    }
    const entries = known.map(({ column }, index) => [column, columns[index]?.[at]] as const);
    if (entries.some(([, value]) => value === undefined)) return [];
    const values = valuesOf(entries);
    const problems = dayProblems(gridRow, known, values as Values<'bookings'>);
    found.problems.push(...problems);
    return problems.length > 0 ? [] : { row, values: values as Values<K> };
  });
  found.problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return { rows, ...found };
}
