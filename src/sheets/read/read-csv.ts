import Papa from 'papaparse';
import { message } from '../../words/message';
import { unguarded } from '../formula-guard';
import { best } from './best';
import {
  type Contents,
  type GridRow,
  isFilled,
  LIMITS,
  type Refused,
  tidy,
  tooManyCells,
  TOP_ROWS,
  uncoloured,
  unreadable,
} from './grid';

const SEPARATORS = ['\t', ';', ',', '|'];

// Apart from tabs and line ends, text has next to no control characters.
function looksBinary(text: string): boolean {
  const top = text.slice(0, 2000);
  return top.startsWith('%PDF') || (top.match(/[^\P{Cc}\s]/gu)?.length ?? 0) > top.length / 20;
}

/** Titles and decimal commas mislead Papa's own guess. A known header decides, or else how many rows are split. */
function separatorOf(text: string, knownHeaders: (cells: string[]) => number): string {
  const preview = 2 * TOP_ROWS;
  const score = (delimiter: string) => {
    const split = Papa.parse<string[]>(text.slice(0, 50_000), { delimiter, preview }).data.filter(
      (cells) => cells.length > 1,
    );
    const known = Math.max(0, ...split.map(knownHeaders));
    return (known >= 2 ? known * preview : 0) + split.length;
  };
  return best(SEPARATORS, score) ?? ',';
}

export function readCsv(decoded: string, file: string, knownHeaders: (cells: string[]) => number): Contents | Refused {
  // A colour's code can hold a semicolon, so it goes before the cells are split.
  const lines = uncoloured(decoded).replace(/\r\n?/g, '\n');
  if (looksBinary(lines)) return unreadable(file);
  const delimiter = separatorOf(lines, knownHeaders);
  // People type a space after a separator, and the parser sees a quotation mark only at the very start of a cell.
  const text = lines.replace(new RegExp(`"[^"]*"|([${delimiter}]) +(?=")`, 'g'), (all, mark?: string) => mark ?? all);

  const rows: GridRow[] = [];
  let row = 0;
  let refused: Refused | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      row++;
      const cells = data.slice(0, LIMITS.columns).map((cell) => cell && unguarded(tidy(cell)));
      if (cells.some(isFilled)) rows.push({ row, cells });
      if (errors.length > 0) refused = { problem: message('sheets.file.openQuote', { row: String(row) }) };
      if (rows.length > LIMITS.rows + TOP_ROWS || data.slice(LIMITS.columns).some(isFilled)) refused = tooManyCells();
      if (refused) parser.abort();
    },
  });
  return refused ?? { tabs: [], grids: [{ name: '', rows }], oversized: false };
}
