import { unzipSync } from 'fflate';
import { type CellValue, type MergeRange, readXlsx as parse, type Sheet, streamXlsxRows } from 'hucre/xlsx';
import { MINUTE_MS } from '../../rules/time/property-time';
import { message } from '../../words/message';
import {
  type Cell,
  columnLetters,
  type Contents,
  type GridRow,
  isFilled,
  LIMITS,
  MEGABYTE,
  type Refused,
  type Tab,
  tidy,
  TOP_ROWS,
  unreadable,
} from './grid';

const MOST_ROWS = LIMITS.rows + TOP_ROWS;
/** Leaves room for empty rows between the others. */
const LAST_ROW = 3 * LIMITS.rows;
/** Of all the sheets that are read. */
const MOST_CELLS = MOST_ROWS * LIMITS.columns;
/** Of one sheet. Even row by row, so many take seconds. */
const MOST_FORMATTED_CELLS = 100_000_000;
const DEFLATE_RATIO = 1032;
const TAB_WITHOUT_CELLS = /(chart|dialog|macro)sheets\/[^/]+\.xml$/;
const ISO_TIME = /^(?:(\d{4}-\d\d-\d\d)T)?(\d\d:\d\d:\d\d(?:\.\d+)?)Z?$/;

/** The parser unpacks no part past the size that the archive gives for it, unless that is zero. */
function surveyArchive(bytes: Uint8Array) {
  const survey = { unpacked: 0, tabsWithoutCells: 0 };
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      survey.unpacked += originalSize || size * DEFLATE_RATIO;
      if (TAB_WITHOUT_CELLS.test(name)) survey.tabsWithoutCells++;
      return false;
    },
  });
  return survey;
}

async function tabsOf(bytes: Uint8Array): Promise<Tab[]> {
  const tabs: Tab[] = [];
  await parse(bytes, {
    sheets({ name, hidden, veryHidden }) {
      tabs.push({ name, hidden: Boolean(hidden || veryHidden) });
      return false;
    },
  });
  return tabs;
}

/**
 * The range to read, or undefined if the sheet has no room. The parser fills in every cell up to the furthest that has
 * even a format, and says nothing of what lies outside a range, so the values are first found row by row.
 */
async function rangeOf(bytes: Uint8Array, sheet: string, room: number): Promise<string | undefined> {
  let rows = 0;
  let width = 1;
  let seen = 0;
  for await (const { index, values } of streamXlsxRows(bytes, { sheet })) {
    if ((seen += values.length) > MOST_FORMATTED_CELLS) return undefined;
    const length = values.findLastIndex((value) => value !== null && value !== '') + 1;
    if (length === 0) continue;
    width = Math.max(width, length);
    if (++rows > MOST_ROWS || width > LIMITS.columns || index >= LAST_ROW || (index + 1) * width > room)
      return undefined;
  }
  // A formula with no result has no value, and may stand below the last one.
  return `A1:${columnLetters(width - 1)}${Math.max(1, Math.min(LAST_ROW, Math.floor(room / width)))}`;
}

function cellOf(value: CellValue): Cell {
  // A number too large for its date format shows as hashes in a spreadsheet too.
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#NUM!' : value;
  if (typeof value !== 'string') return value ?? '';
  // The parser gives ISO cells as text.
  const [, date = '1899-12-31', time] = ISO_TIME.exec(value) ?? [];
  const seconds = time ? Math.round(Date.parse(`${date}T${time}Z`) / 1000) : NaN;
  // 23:59:59 shows as 23:59, and must not become the next day.
  return Number.isNaN(seconds) ? tidy(value) : new Date(Math.floor(seconds / 60) * MINUTE_MS);
}

function rowOf(sheet: Sheet, values: CellValue[], index: number): GridRow {
  const gridRow: GridRow = { row: index + 1, cells: values.map(cellOf), hidden: sheet.rowDefs?.get(index)?.hidden };
  for (const [column, value] of values.entries()) {
    if (sheet.cells?.get(`${index},${column}`)?.formula === undefined) continue;
    (gridRow.origins ??= {})[column] = { formula: value === null ? 'unsolved' : 'solved' };
    if (value === null) gridRow.cells[column] = '=';
  }
  return gridRow;
}

/** A merge shows only its first cell, whatever the others still hold. */
function applyMerge(rows: (GridRow | undefined)[], { startRow, endRow, startCol, endCol }: MergeRange): void {
  const first = rows[startRow];
  const cell = first?.cells[startCol] ?? '';
  if (first && endCol > startCol && isFilled(cell)) first.mergedAcross = true;
  for (const gridRow of rows.slice(startRow, endRow + 1)) {
    gridRow?.cells.fill('', startCol, endCol + 1);
    if (!gridRow || !isFilled(cell)) continue;
    gridRow.cells[startCol] = cell;
    if (gridRow !== first) (gridRow.origins ??= {})[startCol] = { ...first?.origins?.[startCol], carried: true };
  }
}

function rowsOf(sheet: Sheet): GridRow[] {
  const rows = sheet.rows.map((values, index) => {
    const gridRow = rowOf(sheet, values, index);
    return gridRow.cells.some(isFilled) ? gridRow : undefined;
  });
  for (const merge of sheet.merges ?? []) applyMerge(rows, merge);
  return rows.filter((gridRow) => gridRow !== undefined);
}

/** Reads the sheets that are wanted, one at a time. */
export async function readXlsx(
  bytes: Uint8Array,
  file: string,
  isWanted: (tab: Tab) => boolean,
): Promise<Contents | Refused> {
  try {
    const archive = surveyArchive(bytes);
    if (archive.unpacked > LIMITS.unpackedMegabytes * MEGABYTE)
      return { problem: message('sheets.file.unpacksTooLarge', { megabytes: LIMITS.unpackedMegabytes }) };
    const contents: Contents = { tabs: [], grids: [], oversized: false };
    let room = MOST_CELLS;
    for (const tab of await tabsOf(bytes)) {
      if (archive.tabsWithoutCells > 0 && !(await hasCells(bytes, tab))) {
        archive.tabsWithoutCells--;
        continue;
      }
      contents.tabs.push(tab);
      if (!isWanted(tab)) continue;
      const range = await rangeOf(bytes, tab.name, room);
      contents.oversized ||= !range;
      if (!range) continue;
      const rows = (await parse(bytes, { sheets: [tab.name], range })).sheets.flatMap(rowsOf);
      room -= rows.length * (rows[0]?.cells.length ?? 0);
      contents.grids.push({ name: tab.name, rows });
    }
    return contents;
  } catch {
    return unreadable(file);
  }
}

/** The parser tells a chart's tab from a sheet only by failing on it. */
const hasCells = (bytes: Uint8Array, { name }: Tab): Promise<boolean> =>
  streamXlsxRows(bytes, { sheet: name, maxRows: 1 })
    .next()
    .then(
      () => true,
      () => false,
    );
