// Lays a sheet out on the reader's size of paper.
import type { jsPDF } from 'jspdf';
import { autoTable, type CellDef, type CellHookData } from 'jspdf-autotable';
import type { Speaker } from '../../words/speaker';
import { newPdf, pdfFile } from './pdf-file';
import { BODY, type Cell, type Grid, gridOf, HEADING, SMALL, STRONG } from './pdf-grids';
import { LINE_HEIGHT, PdfText, type TextStyle } from './pdf-text';
import type { Sheet } from './sheet';

const MARGIN = { top: 92, bottom: 56, left: 44, right: 44 };
const PADDING = 4;
/** In points. A taller row runs on to the next page, since moving it there whole would leave a page nearly empty. */
const TALLEST_UNSPLIT_ROW = 200;
const FIRST_LINES = 100;

type WrappedCell = CellDef & Cell & { height: number; noteLines: string[] };
type WrappedGrid = Omit<Grid, 'widths' | 'head' | 'body'> & {
  widths: number[];
  head: WrappedCell[][];
  body: WrappedCell[][];
  runsOn: boolean;
};

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);
const heightOf = (rows: WrappedCell[][]): number =>
  sum(rows.map((row) => Math.max(...row.map(({ height }) => height))));
const paddingAbove = ({ tight }: Cell): number => (tight ? 1.5 : 3);

class SheetPdf {
  private readonly text: PdfText;
  private readonly width: number;
  private readonly height: number;
  private readonly firstPage: number;
  private top = MARGIN.top;
  /** By page, the day and function that it carries on with, since pages get parted in a kitchen. */
  private readonly carriedOver = [''];

  constructor(
    private readonly pdf: jsPDF,
    private readonly sheet: Sheet,
    private readonly speaker: Speaker,
  ) {
    this.firstPage = pdf.getNumberOfPages();
    this.pdf.setLineHeightFactor(LINE_HEIGHT);
    this.text = new PdfText(this.pdf, speaker.locale);
    this.width = this.pdf.internal.pageSize.getWidth() - MARGIN.left - MARGIN.right;
    this.height = this.pdf.internal.pageSize.getHeight();
    this.drawParts();
    this.frameEveryPage();
  }

  private drawParts(): void {
    const { parts } = this.sheet;
    const measure = (cells: Cell[]) =>
      Math.ceil(Math.max(0, ...cells.map(({ text, style = BODY }) => this.text.width(text, style)))) + 2 * PADDING + 1;
    const grids = parts.map((part, index) => this.wrappedGrid(gridOf(part, parts[index + 1], measure)));
    const beforeClosing = grids[parts.findIndex((part) => part.kind === 'heading' && part.closes) - 1];
    if (beforeClosing) beforeClosing.leads = true;
    let within: string[] = [];
    grids.forEach((grid, index) => {
      const part = parts[index];
      if (part?.kind === 'heading') within = [];
      if (part?.kind === 'function') within = within.slice(0, 1);
      this.makeRoom(grid.gap ?? 0, this.openingOf(grids, index));
      this.labelNewPages(within);
      if (part?.kind === 'heading') within = [part.text];
      if (part?.kind === 'function') within = [...within, part.hours, part.title];
      this.draw(grid, grid === beforeClosing ? this.roomAfter(grids, index) : 0);
      this.labelNewPages(within);
    });
  }

  private get pages(): number {
    return this.pdf.getNumberOfPages() - this.firstPage + 1;
  }

  private labelNewPages(within: string[]): void {
    while (this.carriedOver.length < this.pages)
      this.carriedOver.push(within.length > 0 ? this.speaker.t('orders.continued', { within }) : '');
  }

  /** The height of what has to share a page with the start of a grid. */
  private openingOf(grids: WrappedGrid[], index: number): number {
    const grid = grids[index];
    if (!grid) return 0;
    const own = grid.runsOn
      ? FIRST_LINES
      : heightOf([...grid.head, ...(grid.unbroken ? grid.body : grid.body.slice(0, 1))]);
    return grid.leads ? own + this.roomAfter(grids, index) : own;
  }

  private roomAfter(grids: WrappedGrid[], index: number): number {
    return (grids[index + 1]?.gap ?? 0) + this.openingOf(grids, index + 1) + 1;
  }

  /** What no page could hold is split anyway, so it needs room only for its first lines. */
  private makeRoom(gap: number, opening: number): void {
    if (this.top === MARGIN.top) return;
    const bottom = this.height - MARGIN.bottom;
    this.top += gap;
    if (this.top + (opening < bottom - MARGIN.top ? opening + 1 : FIRST_LINES) <= bottom) return;
    this.pdf.addPage();
    this.top = MARGIN.top;
  }

  /** AutoTable sizes rows and breaks pages; the lines are wrapped and drawn here, because it knows only built-in fonts. */
  private draw({ widths, head, body, runsOn, boxed }: WrappedGrid, roomBelow: number): void {
    let lines: string[] = [];
    autoTable(this.pdf, {
      theme: 'plain',
      startY: this.top,
      margin: { ...MARGIN, bottom: MARGIN.bottom + roomBelow },
      tableLineWidth: boxed ? 1.5 : 0,
      tableLineColor: 0,
      rowPageBreak: runsOn ? 'auto' : 'avoid',
      styles: { overflow: 'visible', lineColor: 110 },
      columnStyles: Object.fromEntries(widths.map((cellWidth, column) => [column, { cellWidth }])),
      head,
      body,
      willDrawCell: ({ cell }) => {
        [lines, cell.text] = [cell.text, []];
      },
      didDrawCell: (data) => {
        this.drawLines(data, lines);
        // A heading is drawn again on each page that its table reaches.
        data.cell.text = lines;
        this.top = data.cell.y + data.row.height;
      },
    });
  }

  private wrappedGrid(grid: Grid): WrappedGrid {
    const rest = this.width - sum(grid.widths.map((width) => width ?? 0));
    const widths = grid.widths.map((width) => width ?? rest);
    const wrapped = (rows: Cell[][] = []) =>
      rows.map((row) => row.map((cell, column) => this.wrappedCell(cell, widths.slice(column))));
    const body = wrapped(grid.body);
    const runsOn = !grid.wholeRows && body.some((row) => heightOf([row]) > TALLEST_UNSPLIT_ROW);
    return { ...grid, widths, head: wrapped(grid.head), body, runsOn };
  }

  private wrappedCell(cell: Cell, widthsOnward: number[]): WrappedCell {
    const { style = BODY, span = 1, rule = 0.2 } = cell;
    const width = sum(widthsOnward.slice(0, span)) - 2 * PADDING;
    const noteLines = cell.note ? this.text.wrap(cell.note, width, STRONG) : [];
    const lines = [
      ...this.text.wrap(cell.text, width, style),
      ...noteLines,
      ...(cell.description ? this.text.wrap(cell.description, width, style) : []),
    ];
    const vertical = paddingAbove(cell);
    return {
      ...cell,
      noteLines,
      content: lines.join('\n'),
      height: lines.length * style.size * LINE_HEIGHT + 2 * vertical,
      colSpan: span,
      styles: { fontSize: style.size, lineWidth: { bottom: rule }, cellPadding: { vertical, horizontal: PADDING } },
    };
  }

  private drawLines({ cell }: CellHookData, lines: string[]): void {
    const raw = cell.raw as WrappedCell;
    lines.forEach((line, index) => {
      const style = raw.noteLines.includes(line) ? STRONG : (raw.style ?? BODY);
      const left = raw.right ? cell.x + cell.width - PADDING - this.text.width(line, style) : cell.x + PADDING;
      this.text.draw(line, left, cell.y + paddingAbove(raw) + index * style.size * LINE_HEIGHT, style);
    });
  }

  private frameEveryPage(): void {
    const { label, number, revision, caution, subject } = this.sheet;
    const [left, right] = [MARGIN.left + PADDING, MARGIN.left + this.width - PADDING];
    const drawRight = (line: string, top: number, style: TextStyle) =>
      this.text.draw(line, right - this.text.width(line, style), top, style);
    const drawCut = (text: string, top: number, width: number) => {
      const [line, cut] = this.text.wrap(text, width, SMALL);
      this.text.draw(`${line}${cut ? '…' : ''}`, left, top, SMALL);
    };
    const warning = { size: 9.5, bold: true };
    const title = [`${number}  ${revision}`.trim(), { ...HEADING, size: 18 }] as const;
    const beside = Math.max(this.text.width(...title), this.text.width(label.toUpperCase(), SMALL));
    const warnings = this.text.wrap(caution.toUpperCase(), this.width - beside - 24, warning);
    const { pages } = this;
    for (let page = 1; page <= pages; page++) {
      this.pdf.setPage(this.firstPage + page - 1);
      this.text.draw(label.toUpperCase(), left, 30, SMALL);
      this.text.draw(title[0], left, 42, title[1]);
      warnings.forEach((line, index) => drawRight(line, 29 + index * warning.size * LINE_HEIGHT, warning));
      this.pdf.setDrawColor(0).setLineWidth(0.6);
      for (const y of [70, 72.5]) this.pdf.line(MARGIN.left, y, MARGIN.left + this.width, y);
      drawCut(this.carriedOver[page - 1] ?? '', 77, this.width - 20);
      drawCut(subject, this.height - 42, this.width - 110);
      drawRight(this.speaker.t('orders.page', { page, pages }), this.height - 42, SMALL);
    }
  }
}

/** Each of the `enclosures` starts a page and counts its own, so that the bundle can be handed round in parts. */
export async function sheetPdf(sheet: Sheet, speaker: Speaker, enclosures: readonly Sheet[] = []): Promise<File> {
  const pdf = await newPdf(speaker);
  new SheetPdf(pdf, sheet, speaker);
  for (const enclosure of enclosures) {
    // A busy week takes seconds, in which the screen has to answer.
    await new Promise((resolve) => setTimeout(resolve));
    new SheetPdf(pdf.addPage(), enclosure, speaker);
  }
  return pdfFile(pdf, sheet.fileName);
}
