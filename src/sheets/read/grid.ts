// What a file holds, before anything is known about its columns.
import { MINUTE_MS } from '../../rules/time/property-time';
import { type Message, message } from '../../words/message';

export const MEGABYTE = 1024 * 1024;
export const LIMITS = { megabytes: 10, unpackedMegabytes: 80, rows: 20_000, columns: 256 };

/** How many filled rows may come before the data: titles, and the header itself. */
export const TOP_ROWS = 50;

/** Empty is ''. A Date is a spreadsheet's date or time, with its clock reading as UTC. */
export type Cell = string | number | boolean | Date;

interface Origin {
  /** Merged down from a row above. */
  carried?: boolean;
  /** An unsolved one has no stored result. */
  formula?: 'solved' | 'unsolved';
}

export interface GridRow {
  /** As a spreadsheet numbers it, counting titles and empty rows. */
  row: number;
  cells: Cell[];
  /** By index, for the cells that were not simply typed. */
  origins?: Record<number, Origin>;
  hidden?: boolean;
  mergedAcross?: boolean;
}

/** One sheet, without its empty rows. */
export interface Grid {
  name: string;
  rows: GridRow[];
}

/** A workbook's sheet, whether or not it was read. */
export interface Tab {
  name: string;
  hidden: boolean;
}

export interface Contents {
  tabs: Tab[];
  grids: Grid[];
  /** Whether a sheet was passed over for its size. */
  oversized: boolean;
}

export interface Refused {
  problem: Message;
}

export const tooManyCells = (): Refused => ({
  problem: message('sheets.file.tooManyCells', { rows: LIMITS.rows, columns: LIMITS.columns }),
});

export const unreadable = (file: string): Refused => ({ problem: message('sheets.file.unreadable', { file }) });

/** Text that came from a terminal has its colours as codes, of which only the first character is invisible. */
// eslint-disable-next-line no-control-regex
export const uncoloured = (text: string): string => text.replace(/\u001b\[[\d;:]*[mK]/g, '');

export const tidy = (text: string): string =>
  uncoloured(text)
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .replaceAll('\u00a0', ' ')
    .normalize('NFC')
    .trim();

export const isFilled = (cell: Cell): boolean => cell !== '';

/** YYYY-MM-DDTHH:mm. Spreadsheets keep fractions of a day, which can fall a hair short of the minute. */
export const clockOf = (cell: Date): string =>
  new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS).toISOString().slice(0, 16);

/** A time without a date is kept on the first day of the spreadsheet's calendar, in 1899 or 1904. */
export const isTimeOnly = (cell: Date): boolean => cell.getUTCFullYear() < 1905;

export function textOf(cell: Cell): string {
  // Spreadsheets show 15 digits, which hides the binary noise of a formula's result.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  if (!(cell instanceof Date)) return String(cell);
  return isTimeOnly(cell) ? clockOf(cell).slice(11) : clockOf(cell).replace('T00:00', '').replace('T', ' ');
}

/** A, B … Z, AA. */
export const columnLetters = (index: number): string =>
  (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
