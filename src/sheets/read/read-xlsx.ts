import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { message } from '../../rules/words/message';
import {
  type Cell,
  columnLetters,
  type Contents,
  isFilled,
  LIMITS,
  MEGABYTE,
  type Refused,
  tidy,
  TOP_ROWS,
  unreadable,
} from './grid';

const FILLED_CELL = /<(?:\w+:)?c (?:[^<>]* )?r="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
const ERROR_CELL = /(<(?:\w+:)?c [^<>]*)\bt="e"/g;
const LAST_COLUMN = columnLetters(LIMITS.columns - 1);
const EMPTY_SHEET = '<worksheet><sheetData></sheetData></worksheet>';

/** The parser fills in every cell up to the furthest, so a far one costs as much as a full table. */
function isOversized(sheet: string): boolean {
  const rows = new Set<string>();
  for (const [, column = '', row = ''] of sheet.matchAll(FILLED_CELL)) {
    if (rows.add(row).size > LIMITS.rows + TOP_ROWS || Number(row) > 3 * LIMITS.rows) return true;
    if (column.padStart(3) > LAST_COLUMN.padStart(3)) return true;
  }
  return false;
}

/** Undefined if the parts are too large. None is unpacked past the size that the archive gives for it. */
function unpack(bytes: Uint8Array): Record<string, Uint8Array> | undefined {
  let room = LIMITS.unpackedMegabytes * MEGABYTE;
  const parts = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => /\.(xml|rels)$/.test(name) && (room -= Math.max(size, originalSize)) >= 0,
  });
  return room >= 0 ? parts : undefined;
}

function cellOf(value: unknown): Cell {
  if (typeof value === 'string') return tidy(value);
  // A number too large for its date format shows as hashes in a spreadsheet too.
  if (value instanceof Date && Number.isNaN(value.getTime())) return '#NUM!';
  return (value ?? '') as Cell;
}

export async function readXlsx(bytes: Uint8Array, file: string): Promise<Contents | Refused> {
  try {
    const parts = unpack(bytes);
    if (!parts) return { problem: message('sheets.file.unpacksTooLarge', { megabytes: LIMITS.unpackedMegabytes }) };
    let oversized = false;
    for (const [name, part] of Object.entries(parts)) {
      if (!/worksheets\/[^/]+\.xml$/.test(name)) continue;
      const sheet = strFromU8(part);
      if (isOversized(sheet)) {
        oversized = true;
        parts[name] = strToU8(EMPTY_SHEET);
      } else if (sheet.includes('t="e"')) {
        // The parser reads an error such as #REF! as an empty cell, which would import a broken price as none.
        parts[name] = strToU8(sheet.replace(ERROR_CELL, '$1t="str"'));
      }
    }
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    const grids = sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((values, index) => {
        const cells = values.map(cellOf);
        return cells.some(isFilled) ? { row: index + 1, cells } : [];
      }),
    }));
    return { grids, notes: [], oversized };
  } catch {
    return unreadable(file);
  }
}
