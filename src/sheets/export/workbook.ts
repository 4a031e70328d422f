// Sheets as the plain data that hucre writes, which can be handed to a worker.
import type { CellValue, ColumnDef, WriteSheet } from 'hucre/xlsx';
import { DAY_MS } from '../../rules/time/property-time';
import { isWholeCurrency } from '../../words/amounts';
import type { Speaker } from '../../words/speaker';
import { cellText, type Sheet, type SheetCell } from './sheet';

const WIDTHS = { least: 12, most: 50, rowsMeasured: 200 };
const WHOLE_AMOUNT = '#,##0';
const BOLD = { style: { font: { bold: true } } };

function valueOf(cell: SheetCell, speaker: Speaker): CellValue {
  if (cell === '') return null;
  // In a workbook _x0041_ stands for "A", unless its underscore is escaped in the same way.
  if (typeof cell === 'string') return cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  if (cell === null || typeof cell === 'number') return cell;
  if ('amount' in cell) return Number(cell.amount);
  if ('date' in cell) return new Date(cell.date);
  if ('time' in cell) return Date.parse(`1970-01-01T${cell.time}Z`) / DAY_MS;
  return speaker.say(cell);
}

/** A date needs none, since the writer gives it yyyy-mm-dd. */
function formatOf(cell: SheetCell, { currency }: Speaker): string | undefined {
  if (cell === null || typeof cell !== 'object') return undefined;
  if ('amount' in cell) return isWholeCurrency(currency) && cell.amount.endsWith('.00') ? WHOLE_AMOUNT : '#,##0.00';
  return 'time' in cell ? 'hh:mm' : undefined;
}

/** Chinese characters are twice as wide. */
const widthOf = (cell: SheetCell, speaker: Speaker) =>
  Math.min(WIDTHS.most, cellText(cell, speaker).replace(/[\u2e80-\uffef]/g, '..').length + 4);

/** A format is a whole column's, so rows are read until each column has shown what it holds. */
function columnsOf({ headers, rows }: Sheet, speaker: Speaker): ColumnDef[] {
  const columns = headers.map((header): ColumnDef => ({ width: Math.max(WIDTHS.least, widthOf(header, speaker)) }));
  const unsettled = new Set(columns);
  let measured = 0;
  for (const row of rows) {
    const measuring = measured++ < WIDTHS.rowsMeasured;
    if (!measuring && unsettled.size === 0) break;
    for (const [index, column] of columns.entries()) {
      const cell = row[index] ?? null;
      if (measuring) column.width = Math.max(column.width ?? 0, widthOf(cell, speaker));
      if (cell === null || !unsettled.has(column)) continue;
      column.numFmt = formatOf(cell, speaker);
      if (column.numFmt !== WHOLE_AMOUNT) unsettled.delete(column);
    }
  }
  return columns;
}

export const layoutOf = (sheet: Sheet, speaker: Speaker) => ({
  name: speaker.say(sheet.name),
  freezePane: { rows: 1 },
  columns: columnsOf(sheet, speaker),
});

export function* valuesOf({ headers, rows }: Sheet, speaker: Speaker): Iterable<CellValue[]> {
  yield headers.map((header) => valueOf(header, speaker));
  for (const row of rows) yield row.map((cell) => valueOf(cell, speaker));
}

export const workbookOf = (sheets: Sheet[], speaker: Speaker): { sheets: WriteSheet[] } => ({
  sheets: sheets.map((sheet) => ({
    ...layoutOf(sheet, speaker),
    rows: [...valuesOf(sheet, speaker)],
    cells: new Map(sheet.headers.map((_, index) => [`0,${index}`, BOLD])),
  })),
});

export type Workbook = ReturnType<typeof workbookOf>;
