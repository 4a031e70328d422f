// From a file's bytes to the one table in it, with what each of its columns stands for.
import { type Message, message } from '../../rules/words/message';
import { type Column, type Kind, neededBy } from '../columns';
import { best } from './best';
import {
  type Cell,
  columnLetters,
  type Grid,
  type GridRow,
  isFilled,
  LIMITS,
  MEGABYTE,
  type Refused,
  textOf,
  tooManyCells,
  TOP_ROWS,
} from './grid';
import { countKnown, headerMatcher } from './headers';
import { loadLexicon, wordKey, wordsFor } from './lexicon';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';

export interface Heading {
  /** Of its cells in each row. */
  index: number;
  /** As the file has it, or the column's letter if it has none. */
  header: string;
  column: Column | undefined;
}

export interface Table<K extends Kind = Kind> {
  kind: K;
  headings: Heading[];
  /** The number of cells in the header row, empty ones included. */
  width: number;
  rows: GridRow[];
  notes: Message[];
}

/** For a caller that knows a file's size before reading it. */
export const sizeProblem = (bytes: number): Message | undefined =>
  bytes > LIMITS.megabytes * MEGABYTE ? message('sheets.file.tooLarge', { megabytes: LIMITS.megabytes }) : undefined;

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];

type Match = ReturnType<typeof headerMatcher>;

/** One known word can be a label above the table, such as "Date:", so short of two the fullest row is the header. */
function headerOf(grid: Grid, match: Match) {
  const top = grid.rows.slice(0, TOP_ROWS).map((row) => ({ grid, ...row, columns: match(row.cells) }));
  const known = top.filter(({ columns }) => countKnown(columns) >= 2);
  return (
    best(known, ({ columns }) => countKnown(columns)) ??
    best(top, ({ cells, columns }) => cells.filter(isFilled).length + countKnown(columns))
  );
}

function isTotal({ cells }: GridRow): boolean {
  const [label, ...figures] = cells.filter(isFilled).map(textOf);
  return wordsFor('sheets.alsoTyped.total').includes(wordKey(label ?? '')) && !/\p{L}{4}/u.test(figures.join(' '));
}

function headingsOf(header: Cell[], columns: (Column | undefined)[], rows: GridRow[]): Heading[] {
  return header
    .map((cell, index) => ({ index, header: textOf(cell) || columnLetters(index), column: columns[index] }))
    .filter(({ index }) => header[index] !== '' || rows.some(({ cells }) => isFilled(cells[index] ?? '')));
}

/** The format is told by the content, since files get renamed; the name is for messages. */
export async function openTable<K extends Kind>(kind: K, bytes: Uint8Array, file: string): Promise<Table<K> | Refused> {
  const problem = sizeProblem(bytes.length);
  if (problem) return { problem };
  const startsWith = (mark: number[]) => mark.every((byte, index) => bytes[index] === byte);
  if (startsWith(OLD_OFFICE)) return { problem: message('sheets.file.oldOrLocked', { file }) };

  await loadLexicon();
  const match = headerMatcher(kind);
  const contents = startsWith(ZIP)
    ? await readXlsx(bytes, file)
    : readCsv(bytes, file, (cells) => countKnown(match(cells)));
  if ('problem' in contents) return contents;

  const headers = contents.grids.flatMap((grid) => headerOf(grid, match) ?? []);
  const isComplete = (columns: (Column | undefined)[]) => neededBy(kind).every((field) => columns.includes(field));
  const isNamedForKind = ({ name }: Grid) => wordsFor(`sheets.kind.${kind}`).includes(wordKey(name));
  const header = best(
    headers,
    ({ grid, columns }) => (isComplete(columns) ? 1000 : 0) + (isNamedForKind(grid) ? 500 : 0) + countKnown(columns),
  );
  if (contents.oversized && !(header && isComplete(header.columns))) return tooManyCells();
  if (!header) return { problem: message('sheets.file.empty', { file }) };

  const notes = [...contents.notes];
  if (headers.length > 1 || contents.oversized) notes.push(message('sheets.note.sheet', { sheet: header.grid.name }));
  const rows = header.grid.rows.filter(({ row }) => row > header.row);
  const last = rows.at(-1);
  if (last && isTotal(last)) {
    rows.pop();
    notes.push(message('sheets.note.totalRow', { row: String(last.row) }));
  }
  if (rows.length > LIMITS.rows) return tooManyCells();
  return { kind, headings: headingsOf(header.cells, header.columns, rows), width: header.cells.length, rows, notes };
}
