// From a file's bytes to the one table in it, with what each of its columns stands for.
import { type Message, message } from '../../words/message';
import { type Column, type Kind, neededBy } from '../columns';
import { best } from './best';
import { decode, type Guess, isEncoding } from './decode';
import {
  type Cell,
  columnLetters,
  type Contents,
  type Grid,
  type GridRow,
  isFilled,
  LIMITS,
  MEGABYTE,
  type Refused,
  type Tab,
  textOf,
  tooManyCells,
  TOP_ROWS,
} from './grid';
import { countKnown, headerMatcher } from './headers';
import { loadLexicon, wordKey, wordsFor } from './lexicon';
import { rowName, type TableSheet } from './places';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';

export interface Heading {
  /** Of its cells in each row. */
  index: number;
  /** As the file has it, or the column's letter if it has none. */
  header: string;
  column: Column | undefined;
}

export type KnownHeading = Heading & { column: Column };

/** How to read a file, where the default will not do. */
export interface Picks {
  sheets?: readonly string[];
  encoding?: string;
}

/** What can be picked for a file, even if it cannot be read as it was asked to be. */
export interface Offers {
  tabs: Tab[];
  /** The first is the one that was used. There are none for a file in Unicode. */
  encodings: Guess[];
}

export interface Table<K extends Kind = Kind> {
  kind: K;
  headings: Heading[];
  /** The number of cells in the header row, empty ones included. */
  width: number;
  rows: GridRow[];
  sheets: TableSheet[];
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

function isTotal({ cells, origins }: GridRow): boolean {
  const [label, ...figures] = cells.filter((cell, index) => isFilled(cell) && !origins?.[index]?.carried).map(textOf);
  return wordsFor('sheets.alsoTyped.total').includes(wordKey(label ?? '')) && !/\p{L}{4}/u.test(figures.join(' '));
}

function headingsOf(header: Cell[], columns: (Column | undefined)[], rows: GridRow[]): Heading[] {
  return header
    .map((cell, index) => ({ index, header: textOf(cell) || columnLetters(index), column: columns[index] }))
    .filter(({ index }) => header[index] !== '' || rows.some(({ cells }) => isFilled(cells[index] ?? '')));
}

type Header = NonNullable<ReturnType<typeof headerOf>>;

const isComplete = (kind: Kind, { columns }: Header) => neededBy(kind).every((field) => columns.includes(field));

function likeliest(kind: Kind, { grids, oversized }: Contents, match: Match, file: string): Header[] | Refused {
  const isNamedForKind = ({ name }: Grid) => wordsFor(`sheets.kind.${kind}`).includes(wordKey(name));
  const header = best(
    grids.flatMap((grid) => headerOf(grid, match) ?? []),
    (each) => (isComplete(kind, each) ? 1000 : 0) + (isNamedForKind(each.grid) ? 500 : 0) + countKnown(each.columns),
  );
  if (oversized && !(header && isComplete(kind, header))) return tooManyCells();
  return header ? [header] : { problem: message('sheets.file.empty', { file }) };
}

const isSheet = (picked: string, { name }: Tab) => picked.toLowerCase() === name.toLowerCase();

function picked(names: readonly string[], contents: Contents, match: Match, file: string): Header[] | Refused {
  const unknown = names.find((name) => !contents.tabs.some((tab) => isSheet(name, tab)));
  if (unknown !== undefined) return { problem: message('sheets.file.noSheet', { file, sheet: unknown }) };
  if (contents.oversized) return tooManyCells();
  const headers = contents.grids.flatMap((grid) => headerOf(grid, match) ?? []);
  const [first] = headers;
  if (!first) return { problem: message('sheets.table.noRows') };
  const wording = ({ cells }: Header) =>
    cells
      .map((cell) => wordKey(textOf(cell)))
      .join('\t')
      .trimEnd();
  const other = headers.find((header) => wording(header) !== wording(first));
  if (other) return { problem: message('sheets.file.otherHeader', { first: first.grid.name, other: other.grid.name }) };
  return headers;
}

function tableOf<K extends Kind>(kind: K, headers: Header[], notes: Message[]): Table<K> | Refused {
  const sheets: TableSheet[] = [];
  const totals: number[] = [];
  let offset = 0;
  const rows = headers.flatMap(({ grid, row: top }) => {
    sheets.push({ name: grid.name, offset });
    const below = grid.rows.filter(({ row }) => row > top).map((each) => ({ ...each, row: each.row + offset }));
    const last = below.at(-1);
    offset = last?.row ?? offset;
    if (!last || !isTotal(last)) return below;
    totals.push(last.row);
    return below.slice(0, -1);
  });
  const widest = best(headers, ({ cells }) => cells.length);
  if (!widest || rows.length > LIMITS.rows) return tooManyCells();
  return {
    kind,
    headings: headingsOf(widest.cells, widest.columns, rows),
    width: widest.cells.length,
    rows,
    sheets,
    notes: [...notes, ...totals.map((row) => message('sheets.note.totalRow', { row: rowName(sheets, row) }))],
  };
}

/** The format is told by the content, since files get renamed; the name is for messages. */
async function contentsOf(bytes: Uint8Array, file: string, match: Match, { sheets, encoding }: Picks) {
  const startsWith = (mark: number[]) => mark.every((byte, index) => bytes[index] === byte);
  const refused = (problem: Message) => ({ contents: { problem }, guesses: [] });
  const tooLarge = sizeProblem(bytes.length);
  if (tooLarge) return refused(tooLarge);
  if (startsWith(OLD_OFFICE)) return refused(message('sheets.file.oldOrLocked', { file }));
  if (encoding !== undefined && !isEncoding(encoding))
    return refused(message('sheets.file.unknownEncoding', { encoding }));
  const isWanted = (tab: Tab) => sheets?.some((name) => isSheet(name, tab)) ?? !tab.hidden;
  if (startsWith(ZIP)) return { contents: await readXlsx(bytes, file, isWanted), guesses: [] };

  const { text, guesses } = decode(bytes, encoding);
  if (text === undefined)
    return { ...refused(message('sheets.file.notInEncoding', { file, encoding: String(encoding) })), guesses };
  return { contents: readCsv(text, file, (cells) => countKnown(match(cells))), guesses };
}

export async function openTable<K extends Kind>(
  kind: K,
  bytes: Uint8Array,
  file: string,
  picks: Picks = {},
): Promise<(Table<K> | Refused) & Offers> {
  await loadLexicon();
  const match = headerMatcher(kind);
  const { contents, guesses } = await contentsOf(bytes, file, match, picks);
  if ('problem' in contents) return { ...contents, tabs: [], encodings: picks.encoding ? guesses : [] };
  const offers = { tabs: contents.tabs, encodings: guesses };
  const headers = picks.sheets ? picked(picks.sheets, contents, match, file) : likeliest(kind, contents, match, file);
  if ('problem' in headers) return { ...headers, ...offers };

  const notes: Message[] = [];
  const [guess] = guesses;
  if (guess && !picks.encoding) notes.push(message('sheets.note.guessedEncoding', guess));
  const isEmpty = ({ name }: Tab) => contents.grids.some((grid) => grid.name === name && grid.rows.length === 0);
  if (!picks.sheets && contents.tabs.filter((tab) => !isEmpty(tab)).length > 1)
    notes.push(...headers.map(({ grid }) => message('sheets.note.sheet', { sheet: grid.name })));
  return { ...tableOf(kind, headers, notes), ...offers };
}
