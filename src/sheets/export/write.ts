import Papa from 'papaparse';
import writeXlsxFile, { type Cell } from 'write-excel-file/universal';
import type { Speaker } from '../../rules/words/speaker';
import { isWholeCurrency } from '../../rules/words/whole-currencies';
import { NEEDS_GUARD } from '../formula-guard';
import type { Sheet, SheetCell } from './sheet';

const WIDTHS = { least: 12, most: 50, rowsMeasured: 200 };

function csvCell(cell: SheetCell, speaker: Speaker): string {
  if (cell === null || typeof cell !== 'object') return String(cell ?? '');
  if ('amount' in cell) return speaker.typedAmount(cell.amount);
  if ('date' in cell) return cell.date;
  return 'time' in cell ? cell.time : speaker.say(cell);
}

/** Where the decimal mark is a comma, spreadsheets expect semicolons. Excel needs the byte-order mark to see UTF-8. */
export function writeCsv({ headers, rows }: Sheet, speaker: Speaker): Blob {
  const text = Papa.unparse(
    [headers, ...rows].map((row) => row.map((cell) => csvCell(cell, speaker))),
    { delimiter: speaker.typedAmount('0.50').includes(',') ? ';' : ',', escapeFormulae: NEEDS_GUARD },
  );
  return new Blob(['\ufeff', text, '\r\n'], { type: 'text/csv' });
}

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
    .map((row) => csvCell(row[index] ?? null, speaker))
    // Chinese characters are twice as wide.
    .map((text) => text.replace(/[\u2e80-\uffef]/g, '..').length + 4);
  return Math.min(WIDTHS.most, Math.max(WIDTHS.least, ...lengths));
}

export const writeXlsx = (sheets: Sheet[], speaker: Speaker): Promise<Blob> =>
  writeXlsxFile(
    sheets.map((sheet) => ({
      sheet: speaker.say(sheet.name),
      stickyRowsCount: 1,
      columns: sheet.headers.map((_, index) => ({ width: widthOf(sheet, index, speaker) })),
      data: [
        sheet.headers.map((header): Cell => ({ value: speaker.say(header), fontWeight: 'bold' })),
        ...sheet.rows.map((row) => row.map((cell) => xlsxCell(cell, speaker))),
      ],
    })),
  ).toBlob();
