// Sheets as the plain data that write-excel-file takes, which can be handed to a worker.
import type { Cell } from 'write-excel-file/universal';
import type { Speaker } from '../../rules/words/speaker';
import { isWholeCurrency } from '../../rules/words/whole-currencies';
import { cellText, type Sheet, type SheetCell } from './sheet';

const WIDTHS = { least: 12, most: 50, rowsMeasured: 200 };

function xlsxCell(cell: SheetCell, speaker: Speaker): Cell {
  if (cell === '') return null;
  // In a workbook _x0041_ stands for "A", unless its underscore is escaped in the same way.
  if (typeof cell === 'string') return cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  if (cell === null || typeof cell === 'number') return cell;
  if ('amount' in cell) {
    const whole = isWholeCurrency(speaker.currency) && cell.amount.endsWith('.00');
    return { value: Number(cell.amount), format: whole ? '#,##0' : '#,##0.00' };
  }
  if ('date' in cell) return { value: new Date(cell.date), format: 'yyyy-mm-dd' };
  if ('time' in cell) return { value: Date.parse(`1970-01-01T${cell.time}Z`) / 86_400_000, format: 'hh:mm' };
  return speaker.say(cell);
}

function widthOf({ headers, rows }: Sheet, index: number, speaker: Speaker): number {
  const lengths = [headers, ...rows.slice(0, WIDTHS.rowsMeasured)]
    .map((row) => cellText(row[index] ?? null, speaker))
    // Chinese characters are twice as wide.
    .map((text) => text.replace(/[\u2e80-\uffef]/g, '..').length + 4);
  return Math.min(WIDTHS.most, Math.max(WIDTHS.least, ...lengths));
}

export const workbookOf = (sheets: Sheet[], speaker: Speaker) =>
  sheets.map((sheet) => ({
    sheet: speaker.say(sheet.name),
    stickyRowsCount: 1,
    columns: sheet.headers.map((_, index) => ({ width: widthOf(sheet, index, speaker) })),
    data: [
      sheet.headers.map((header): Cell => ({ value: speaker.say(header), fontWeight: 'bold' })),
      ...sheet.rows.map((row) => row.map((cell) => xlsxCell(cell, speaker))),
    ],
  }));

export type Workbook = ReturnType<typeof workbookOf>;
