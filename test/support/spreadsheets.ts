// Small workbooks, and files as the import reads them.
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { workbookOf } from '../../src/sheets/export/workbook';
import { placeOf } from '../../src/sheets/read/places';
import { describeProblem } from '../../src/sheets/read/problems';
import { readRows } from '../../src/sheets/read/read-rows';
import { openTable } from '../../src/sheets/read/table';
import { ENGLISH } from '../../src/words/speaker';

export const sampleFile = (name) => readFileSync(`test/fixtures/spreadsheets/${name}`);

export const bytesOf = (pieces) => buffer(pieces);

/** Each sheet is its name and its rows. */
export const workbook = (...sheets) =>
  writeXlsx(
    workbookOf(
      sheets.map(([name, headers, ...rows]) => ({ name, headers, rows })),
      ENGLISH,
    ),
  );

export function withSheetXml(bytes, change) {
  const parts = unzipSync(bytes);
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [name]: strToU8(change(strFromU8(parts[name]))) }, { level: 1 });
}

export async function read(kind, file, { sheets, encoding, ...answers } = {}) {
  const table = await openTable(kind, typeof file === 'string' ? strToU8(file) : file, 'list', { sheets, encoding });
  if ('problem' in table) return { refused: ENGLISH.say(table.problem) };
  const { rows, problems, questions, notes } = readRows(table, { currency: 'EUR', ...answers });
  const placed = (found) => ({ ...found, ...(found.row && placeOf(table.sheets, found.row)) });
  return {
    values: rows.map(({ values }) => values),
    rows: rows.map(({ row }) => row),
    stops: [...problems, ...questions].map(placed).map(describeProblem).map(ENGLISH.say),
    notes: notes.map(ENGLISH.say),
  };
}
