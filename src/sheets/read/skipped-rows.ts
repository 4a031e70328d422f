// Tells a table's data from the rows that only dress it: units, headings, and what is left of merged cells.
import { message } from '../../words/message';
import { typeOf } from '../columns';
import { type GridRow, isFilled, textOf } from './grid';
import { saysPerPerson } from './headers';
import { wordKey, wordsFor } from './lexicon';
import { placeOf, rowName } from './places';
import { few, type Findings, MOST_NAMED, quoted } from './problems';
import type { KnownHeading, Table } from './table';

const BRACKETED = /^[(（[]\D*[)）\]]$/;
/** A currency's sign, a dash, or a pattern such as hh:mm or TT.MM.JJJJ. */
const SYMBOL = /^[\p{Sc}\s%#–—-]+$|^([dmyhstja]{1,4}[:./-]){1,2}[dmyhstja]{1,4}$/iu;
/** A turnaround is read as minutes, so a row that says hours must not pass. */
const HOURS = /^(h|hrs?|hours?|std|stunden?|horas?|小时)$/;

const isOwn = ({ cells, origins }: GridRow, index: number) =>
  isFilled(cells[index] ?? '') && !origins?.[index]?.carried;

/** It adds nothing to the cells that are merged down into it, or holds only a column's unsolved formulas. */
function isRemnant(gridRow: GridRow, known: KnownHeading[]): boolean {
  const { cells, origins } = gridRow;
  if (!origins || known.some(({ index }) => isOwn(gridRow, index))) return false;
  return (
    known.some(({ index }) => origins[index]?.carried) ||
    cells.every((_, index) => !isOwn(gridRow, index) || origins[index]?.formula === 'unsolved')
  );
}

function isUnits(gridRow: GridRow, known: KnownHeading[], currency: string): boolean {
  const words = [wordKey(currency), ...wordsFor('sheets.alsoTyped.unit')];
  const own = known.filter(({ index }) => isOwn(gridRow, index));
  const isUnit = ({ index, column }: KnownHeading) => {
    const text = textOf(gridRow.cells[index] ?? '');
    if (column === 'turnaroundMinutes' && HOURS.test(wordKey(text))) return false;
    return BRACKETED.test(text) || SYMBOL.test(text) || words.includes(wordKey(text)) || saysPerPerson(text);
  };
  return own.length > 0 && own.every(isUnit);
}

/** A lone figure is a row that lacks its name, and a lone cell at the end heads nothing. */
function isHeading({ cells, origins, mergedAcross }: GridRow, known: KnownHeading[], isLast: boolean): boolean {
  const index = cells.findIndex(isFilled);
  if (cells.findLastIndex(isFilled) !== index) return false;
  if (mergedAcross) return true;
  const column = known.find((heading) => heading.index === index)?.column;
  const isFigure =
    column && ['count', 'amount', 'setup'].includes(typeOf(column)) && /\d/.test(textOf(cells[index] ?? ''));
  return !isLast && !isFigure && origins?.[index]?.formula !== 'unsolved';
}

export function sortRows(table: Table, known: KnownHeading[], currency: string, { notes }: Findings) {
  const named = ({ row }: GridRow) => rowName(table.sheets, row);
  const sheetOf = (gridRow?: GridRow) => gridRow && (placeOf(table.sheets, gridRow.row).sheet ?? '');
  const sorted: Record<'data' | 'units' | 'headings', GridRow[]> = { data: [], units: [], headings: [] };
  const rows = table.rows.filter((gridRow) => !isRemnant(gridRow, known));
  for (const [at, gridRow] of rows.entries()) {
    const isFirst = sheetOf(rows[at - 1]) !== sheetOf(gridRow);
    const isLast = sheetOf(rows[at + 1]) !== sheetOf(gridRow);
    if (isFirst && isUnits(gridRow, known, currency)) sorted.units.push(gridRow);
    else sorted[isHeading(gridRow, known, isLast) ? 'headings' : 'data'].push(gridRow);
  }

  for (const units of sorted.units) notes.push(message('sheets.note.units', { row: named(units) }));
  for (const heading of sorted.headings.slice(0, MOST_NAMED))
    notes.push(
      message('sheets.note.heading', { row: named(heading), text: quoted(heading.cells.find(isFilled) ?? '') }),
    );
  if (sorted.headings.length > MOST_NAMED)
    notes.push(message('sheets.note.moreHeadings', { rows: few(sorted.headings.slice(MOST_NAMED).map(named)) }));
  const hidden = sorted.data.filter((gridRow) => gridRow.hidden);
  if (hidden.length > 0) notes.push(message('sheets.note.hiddenRows', { rows: few(hidden.map(named)) }));
  return sorted;
}
