// Each part of a sheet as a grid of styled cells, in black only, as a kitchen's printer would have it.
import type { TextStyle } from './pdf-text';
import type { SheetColumn, SheetFact, SheetFunction, SheetPart, SheetTable } from './sheet';

export const BODY = { size: 10 };
export const SMALL = { size: 8.5 };
export const HEADING = { size: 13, bold: true, serif: true };
export const STRONG = { size: 10, bold: true };
const SMALL_STRONG = { size: 8.5, bold: true };

export interface Cell {
  text: string;
  style?: TextStyle;
  /** These follow the text, the note in bold. */
  note?: string;
  description?: string;
  right?: boolean;
  span?: number;
  /** The thickness of the line under it. */
  rule?: number;
  tight?: boolean;
}

export interface Grid {
  /** In points. The column that has none takes the rest. */
  widths: (number | undefined)[];
  /** Drawn again on each page that the grid reaches. */
  head?: Cell[][];
  body: Cell[][];
  gap?: number;
  /** It goes to the next page unless the start of the next grid fits under it. */
  leads?: boolean;
  unbroken?: boolean;
  boxed?: boolean;
  /** However long a row is, it stays on one page if one can hold it. */
  wholeRows?: boolean;
}

/** The width of a column that holds these cells unwrapped. */
type Measure = (cells: Cell[]) => number;

/** A short menu stays on one page, or a cook could take a part of it for the whole. */
const MOST_UNBROKEN_ROWS = 8;
const LEAST_WIDTHS: Record<SheetColumn['kind'], number> = { time: 54, count: 42, text: 0, amount: 76 };

function tableGrid({ title, untitled, columns, rows }: SheetTable, measure: Measure): Grid {
  const right = columns.map(({ kind }) => kind === 'count' || kind === 'amount');
  const marked = rows.some(({ mark }) => mark);
  const body = rows.map(({ cells, note, description, mark = '', strong }): Cell[] => [
    ...columns.map(({ kind }, index): Cell => {
      const text = cells[index] ?? '';
      // A note shares its item's cell, so that a page break cannot part them.
      if (kind === 'text') return { text, note, description, style: strong ? STRONG : BODY };
      return { text, right: right[index], style: kind === 'count' ? STRONG : BODY };
    }),
    ...(marked ? [{ text: mark.toUpperCase(), right: true, style: SMALL_STRONG }] : []),
  ]);
  const kinds = [...columns.map(({ kind }) => kind), ...(marked ? (['count'] as const) : [])];
  const labels = columns.map(({ label = '' }, index) => ({
    text: label,
    right: right[index],
    style: SMALL,
    rule: 0,
    tight: true,
  }));
  return {
    widths: kinds.map((kind, index) => {
      if (kind === 'text') return undefined;
      return Math.max(LEAST_WIDTHS[kind], measure([...body, labels].flatMap((row) => row[index] ?? [])));
    }),
    head: [
      ...(untitled ? [] : [[{ text: title, span: kinds.length, style: SMALL_STRONG, rule: 0, tight: true }]]),
      ...(columns[0]?.label ? [labels] : []),
    ],
    body,
    gap: untitled ? 0 : 3,
    unbroken: rows.length <= MOST_UNBROKEN_ROWS,
    // A line of work must not be read without all of its note.
    wholeRows: columns.some(({ kind }) => kind === 'count'),
  };
}

const functionGrid = ({ hours, title, details, stamps }: SheetFunction, measure: Measure, leads: boolean): Grid => {
  const when = { text: hours, style: STRONG, rule: 0, tight: true };
  const marks = stamps.map(({ text }) => text.toUpperCase()).join('\n');
  return {
    widths: [Math.max(96, measure([when])), undefined, marks ? 150 : 10],
    body: [
      [when, { ...when, text: title }, { text: marks, style: SMALL_STRONG, right: true, rule: 0, tight: true }],
      [
        { text: '', rule: 0.6, tight: true },
        { text: details.join('\n'), span: 2, rule: 0.6, tight: true },
      ],
    ],
    gap: 9,
    leads,
    unbroken: true,
  };
};

export function gridOf(part: SheetPart, next: SheetPart | undefined, measure: Measure): Grid {
  const whole = (...cells: Cell[]) => ({ widths: [undefined], body: cells.map((cell) => [cell]) });
  const charge = ({ label, value }: SheetFact, style: TextStyle): Cell[] => [
    { text: label, style },
    { text: value, style, right: true },
  ];
  switch (part.kind) {
    case 'title':
      return whole(
        { text: part.hotel, rule: 0, tight: true },
        { text: part.name, style: { ...HEADING, size: 20 }, rule: 0, tight: true },
        { text: part.dates, style: { size: 12, bold: true } },
      );
    case 'heading':
      return { ...whole({ text: part.text, style: HEADING, rule: 1.2 }), gap: 12, leads: true };
    case 'text':
      if (part.boxTitle) {
        const head = [[{ text: part.boxTitle, style: { ...HEADING, size: 11 }, rule: 0 }]];
        return { ...whole({ text: part.text, style: STRONG, rule: 0 }), head, gap: 8, wholeRows: true, boxed: true };
      }
      return { ...whole({ text: part.text, style: part.tone ? STRONG : BODY }), wholeRows: true };
    case 'facts':
      return {
        widths: [Math.max(90, measure(part.facts.map(({ label }) => ({ text: label })))), undefined],
        body: part.facts.map(({ label, value, strong }) => [
          { text: label },
          { text: value, style: strong ? STRONG : BODY },
        ]),
        unbroken: true,
      };
    case 'bill':
      return {
        widths: [undefined, 200],
        body: [...part.lines.map((line) => charge(line, BODY)), charge(part.due, { size: 12, bold: true })],
        unbroken: true,
      };
    case 'function':
      return functionGrid(part, measure, next?.kind === 'table');
    case 'table':
      return tableGrid(part, measure);
  }
}
