import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/universal';
import type { Speaker } from '../../rules/words/speaker';
import { NEEDS_GUARD } from '../formula-guard';
import { cellText, type Sheet } from './sheet';
import { workbookOf } from './workbook';

/** Excel needs the byte-order mark to see UTF-8. */
export function writeCsv({ headers, rows }: Sheet, speaker: Speaker): Blob {
  const text = Papa.unparse(
    [headers, ...rows].map((row) => row.map((cell) => cellText(cell, speaker))),
    { escapeFormulae: NEEDS_GUARD },
  );
  return new Blob(['\ufeff', text, '\r\n'], { type: 'text/csv' });
}

export const writeXlsx = (sheets: Sheet[], speaker: Speaker): Promise<Blob> =>
  writeXlsxFile(workbookOf(sheets, speaker)).toBlob();
