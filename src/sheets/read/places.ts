// A table of several sheets numbers its rows straight through. People are told each row's own sheet and number.
import { message, type Words } from '../../words/message';

export interface TableSheet {
  name: string;
  /** What the table adds to its row numbers. */
  offset: number;
}

export interface Place {
  row: number;
  /** Only if the table has several. */
  sheet?: string;
}

export function placeOf(sheets: readonly TableSheet[], row: number): Place {
  const sheet = sheets.length > 1 ? sheets.findLast(({ offset }) => offset < row) : undefined;
  return sheet ? { row: row - sheet.offset, sheet: sheet.name } : { row };
}

export const placeName = ({ row, sheet }: Place): Words =>
  sheet === undefined ? String(row) : message('sheets.table.inSheet', { row: String(row), sheet });

export const rowName = (sheets: readonly TableSheet[], row: number): Words => placeName(placeOf(sheets, row));
