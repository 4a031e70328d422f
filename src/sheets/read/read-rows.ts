// From a table's cells to values. Whether the hotel can take them is for the write path to say.
import { addDays } from '../../rules/time/property-time';
import { type Message, message } from '../../words/message';
import { type Column, type Kind, neededBy, setupStyleOf, titleOf, typeOf, type Values } from '../columns';
import { readerFor } from './cell-readers';
import { settleClock } from './clock';
import { type Answers, type CellTopic, type Convention, shownBy } from './conventions';
import { type Cell, columnLetters, type GridRow, isFilled, textOf } from './grid';
import { saysPerPerson } from './headers';
import { toCents } from './numbers';
import { placeOf, rowName } from './places';
import { type Findings, type Problem, quoted } from './problems';
import { sortRows } from './skipped-rows';
import type { KnownHeading, Table } from './table';
import { readClock } from './times';

export interface Reading<K extends Kind> extends Findings {
  /** Those that have no problem. They mean nothing while there is a question. */
  rows: { row: number; values: Values<K> }[];
}

interface ReadOptions extends Answers {
  /** The hotel's, which may stand beside an amount. */
  currency: string;
}

const SPREADSHEET_ERROR = /^#[¡¿]?[A-Z/0]{2,}[!?]$|^#(N\/[AD]|NV)$|^#{3,}$|^Err:\d+$/;
/** What people type for "none", and how an accounting format shows zero. */
const NONE = /^(\p{Sc} *)?[-–—]( *\p{Sc})?$|^n\/a$/iu;

function columnProblems({ kind }: Table, known: KnownHeading[]): Message[] {
  const columns = known.map(({ column }) => column);
  const twice = new Set(columns.filter((column, index) => columns.indexOf(column) < index));
  return [
    ...neededBy(kind)
      .filter((field) => !columns.includes(field))
      .map((field) => message('sheets.table.missing', { column: titleOf(field) })),
    ...[...twice].map((column) => message('sheets.table.twice', { column: titleOf(column) })),
  ];
}

const questionOn = (topic: CellTopic, value: string, { dmy, mdy }: Partial<Record<Convention, unknown>>) =>
  topic === 'dates'
    ? message('sheets.question.dates', { value, dmy: String(dmy), mdy: String(mdy) })
    : message('sheets.question.decimal', { value });

function cellAt({ cells, origins }: GridRow, { index, column }: KnownHeading, kind: Kind): Cell {
  const cell = cells[index] ?? '';
  const origin = origins?.[index];
  // One rental that is shown beside several functions is charged once.
  if (origin?.carried && kind === 'bookings' && column === 'rentalPrice') return '';
  return origin?.formula && typeof cell === 'number' && typeOf(column) === 'amount' ? toCents(cell) : cell;
}

/** A value for each row: null for an empty cell, and undefined for one that is a problem or in question. */
function readColumn(table: Table, heading: KnownHeading, options: ReadOptions, found: Findings) {
  const { index, header, column } = heading;
  const { sense, problem, topic } = readerFor(typeOf(column), options.currency);
  const needed = neededBy(table.kind).some((field) => field === column);
  const cells = table.rows.map((gridRow) => cellAt(gridRow, heading, table.kind));
  const senses = cells.map((cell) =>
    cell === '' || (problem && quoted(cell).endsWith('…')) ? undefined : sense(cell),
  );
  const shown = shownBy(senses);
  const convention = shown ?? (topic && options[topic]);
  let asked = false;

  // A spreadsheet that expects the other order makes dates of the cells that it can, and leaves the rest as text.
  const swappable = table.rows[cells.findIndex((cell) => cell instanceof Date && cell.getUTCDate() <= 12)];
  if (topic === 'dates' && shown && swappable)
    found.notes.push(message('sheets.note.mixedDates', { column: header, row: rowName(table.sheets, swappable.row) }));

  return table.rows.map(({ row, origins }, at) => {
    const [cell = '', sensed] = [cells[at], senses[at]];
    const refuse = (why: Message) => void found.problems.push({ row, header, message: why });
    if (typeof cell === 'string') {
      if (cell === '' || ((problem || !needed) && NONE.test(cell)))
        return needed ? refuse(message('sheets.cell.empty')) : null;
      if (SPREADSHEET_ERROR.test(cell)) return refuse(message('sheets.cell.error', { value: cell }));
      if (origins?.[index]?.formula === 'unsolved')
        return refuse(message('sheets.cell.noResult', { cell: columnLetters(index) + placeOf(table.sheets, row).row }));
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

/** The price's header, or its unit, speaks for the rows of its sheet that say nothing themselves. */
function markPerPerson(table: Table, known: KnownHeading[], units: GridRow[], rows: Reading<'menu'>['rows']): void {
  const price = known.find(({ column }) => column === 'unitPrice');
  if (!price) return;
  const sheetOf = ({ row }: { row: number }) => placeOf(table.sheets, row).sheet;
  const sheets = units.filter(({ cells }) => saysPerPerson(textOf(cells[price.index] ?? ''))).map(sheetOf);
  const headed = saysPerPerson(price.header);
  for (const item of rows) if (headed || sheets.includes(sheetOf(item))) item.values.perPerson ??= true;
}

/** An answer counts only for the columns whose own values do not settle the matter. */
export function readRows<K extends Kind>(whole: Table<K>, options: ReadOptions): Reading<K> {
  const known = whole.headings.filter((heading): heading is KnownHeading => heading.column !== undefined);
  const ignored = whole.headings.filter(({ column }) => !column).map(({ header }) => quoted(header));
  const found: Findings = {
    problems: columnProblems(whole, known).map((problem) => ({ message: problem })),
    questions: [],
    ticks: [],
    notes: [...whole.notes],
  };
  if (ignored.length > 0) found.notes.push(message('sheets.note.ignored', { count: ignored.length, columns: ignored }));
  if (found.problems.length > 0) return { rows: [], ...found };

  const { data, units } = sortRows(whole, known, options.currency, found);
  if (data.length === 0) found.problems.push({ message: message('sheets.table.noRows') });
  const table = { ...whole, rows: data };
  const columns = known.map((heading) => readColumn(table, heading, options, found));
  const read = data.flatMap((gridRow, at) => {
    if (gridRow.cells.slice(table.width).some(isFilled)) {
      found.problems.push({ row: gridRow.row, message: message('sheets.table.extraCells') });
      return [];
    }
    const entries = known.map(({ column }, index) => [column, columns[index]?.[at]] as const);
    if (entries.some(([, value]) => value === undefined)) return [];
    const values = valuesOf(entries) as Values<'bookings'>;
    const problems = dayProblems(gridRow, known, values);
    found.problems.push(...problems);
    return problems.length > 0 ? [] : { gridRow, values };
  });
  const rows: { row: number; values: object }[] = read.map(({ gridRow: { row }, values }) => ({ row, values }));
  if (table.kind === 'bookings') settleClock(table, known, read, options, found);
  if (table.kind === 'menu') markPerPerson(table, known, units, rows as Reading<'menu'>['rows']);
  found.problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return { rows: rows as Reading<K>['rows'], ...found };
}
