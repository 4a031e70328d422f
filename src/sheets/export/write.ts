// One table as a file, piece by piece, so that a table of any length takes little memory.
import { writeXlsxStream } from 'hucre/xlsx';
import Papa from 'papaparse';
import type { Speaker } from '../../words/speaker';
import { NEEDS_GUARD } from '../formula-guard';
import { cellText, type Sheet, type SheetCell } from './sheet';
import { layoutOf, valuesOf } from './workbook';

const PIECE_LENGTH = 65_536;

const isAmount = (cell?: SheetCell): boolean => !!cell && typeof cell === 'object' && 'amount' in cell;

export function* writeCsv({ headers, rows }: Sheet, speaker: Speaker): Iterable<string> {
  function lineOf(row: SheetCell[]): string {
    const texts = row.map((cell) => cellText(cell, speaker));
    // A negative amount starts like a formula, and has to stay a number.
    const guarded = texts.map((text, index) => NEEDS_GUARD.test(text) && !isAmount(row[index]));
    return `${Papa.unparse([texts.map((text, index) => (guarded[index] ? `'${text}` : text))], { quotes: guarded })}\r\n`;
  }
  // Excel needs the byte-order mark to see UTF-8.
  let piece = `\ufeff${lineOf(headers)}`;
  for (const row of rows) {
    piece += lineOf(row);
    if (piece.length < PIECE_LENGTH) continue;
    yield piece;
    piece = '';
  }
  yield piece;
}

export const writeXlsx = (sheet: Sheet, speaker: Speaker) =>
  // Node's streams can be iterated, which the browser's types do not say.
  writeXlsxStream(valuesOf(sheet, speaker), layoutOf(sheet, speaker)) as unknown as AsyncIterable<Uint8Array>;
