// Lays the order sheet out on A4, in black only, as a kitchen's printer would have it.
import { jsPDF } from 'jspdf';
import { autoTable, type CellDef, type CellHookData } from 'jspdf-autotable';
import { runsRightToLeft } from '../ui/direction';
import type { Fact, OrderSheet, SheetTable } from './order-sheet';
import { LINE_HEIGHT, PdfText, type TextStyle } from './pdf-text';

const MARGIN = { top: 84, bottom: 56, left: 44, right: 44 };
const WIDTH = 595.28 - MARGIN.left - MARGIN.right;
const PAGE_HEIGHT = 841.89;
const PADDING = 4;
const PAGE_ROOM = PAGE_HEIGHT - MARGIN.top - MARGIN.bottom;
/** The least room in which a table may start. */
const SHORTEST_START = 100;

const BODY = { size: 10.5 };
const STRONG = { size: 10.5, bold: true };
const SMALL = { size: 8.5 };
const HEADING = { size: 13, bold: true, serif: true };

interface Cell {
  text: string;
  style?: TextStyle;
  right?: boolean;
  span?: number;
  rule?: number;
}

type WrappedCell = CellDef & Cell & { height: number };

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

/** On one line with its label, a right-to-left note would run the label's way. */
const withNote = (item: string, note: string): string => `${item}\nNote:${runsRightToLeft(note) ? '\n' : ' '}${note}`;

class OrderPdf {
  readonly pdf = new jsPDF({ unit: 'pt', format: 'a4', compress: true }).setLineHeightFactor(LINE_HEIGHT);
  private readonly text = new PdfText(this.pdf);
  private top = MARGIN.top;

  constructor(private readonly sheet: OrderSheet) {
    this.pdf.setProperties({ title: `${sheet.number} ${sheet.revision}` });
    this.grid(
      [1],
      [],
      [
        [{ text: sheet.propertyName, rule: 0 }],
        [{ text: sheet.eventName, style: { ...HEADING, size: 20 }, rule: 0 }],
        [{ text: sheet.date, style: { size: 12, bold: true } }],
      ],
    );
    this.facts('', sheet.facts);
    for (const table of sheet.tables) this.table(table);
    this.charges();
    if (sheet.billingNote) this.grid([1], [this.title('Billing note', 1)], [[{ text: sheet.billingNote }]]);
    this.facts('Sign-off', sheet.signatures);
    this.frameEveryPage();
  }

  private title(text: string, span: number): Cell[] {
    return [{ text, span, style: HEADING, rule: 0.8 }];
  }

  private facts(title: string, facts: Fact[]): void {
    this.grid(
      [0.18, 0.82],
      title ? [this.title(title, 2)] : [],
      facts.map(({ label, value }) => [{ text: label }, { text: value, style: label === 'Pax' ? STRONG : BODY }]),
    );
  }

  private table({ title, columns, rows }: SheetTable): void {
    const labels = columns.map(({ label, figures }) => ({ text: label, right: figures, style: SMALL, rule: 0 }));
    // A note shares its item's cell, so that a page break cannot part them.
    const body = rows.map(({ cells, note }) =>
      cells.map((text, index) => ({
        text: note && index === 1 ? withNote(text, note) : text,
        right: columns[index]?.figures,
        style: index === 0 ? STRONG : BODY,
      })),
    );
    // Figures never wrap: their columns grow, and the second column, of names, gives way.
    const shares = columns.map(({ share, figures }, index) => {
      const widths = figures
        ? body.map((row) => this.text.width(row[index]?.text ?? '', row[index]?.style ?? BODY))
        : [];
      return Math.max(share, ...widths.map((width) => (Math.ceil(width) + 2 * PADDING + 1) / WIDTH));
    });
    this.grid(
      shares.map((share, index) => (index === 1 ? share + 1 - sum(shares) : share)),
      [this.title(title, columns.length), labels],
      body,
    );
  }

  private charges(): void {
    const { charges, total } = this.sheet;
    const row = ({ label, value }: Fact, style: TextStyle): Cell[] => [
      { text: label, style },
      { text: value, style, right: true },
    ];
    this.grid(
      [0.6, 0.4],
      [this.title('Charges', 2)],
      [...charges.map((charge) => row(charge, BODY)), row(total, { size: 12, bold: true })],
      140,
    );
  }

  /** AutoTable sizes rows and breaks pages; the lines are wrapped and drawn here, because it knows only built-in fonts. */
  private grid(shares: number[], head: Cell[][], body: Cell[][], roomNeeded = SHORTEST_START): void {
    const [headRows, bodyRows] = [
      head.map((row) => this.wrapped(row, shares)),
      body.map((row) => this.wrapped(row, shares)),
    ];
    // A heading goes where its first row goes, and a row is split only if no page could hold it.
    const start = sum(
      [...headRows, ...bodyRows.slice(0, 1)].map((row) => Math.max(...row.map(({ height }) => height))),
    );
    if (head.length > 0) this.top += 12;
    if (this.top + Math.max(roomNeeded, start <= PAGE_ROOM ? start : 0) > PAGE_HEIGHT - MARGIN.bottom) {
      this.pdf.addPage();
      this.top = MARGIN.top;
    }
    let lines: string[] = [];
    autoTable(this.pdf, {
      theme: 'plain',
      startY: this.top,
      margin: MARGIN,
      rowPageBreak: 'avoid',
      styles: { cellPadding: PADDING, overflow: 'visible', lineColor: 110 },
      columnStyles: Object.fromEntries(shares.map((share, column) => [column, { cellWidth: WIDTH * share }])),
      head: headRows,
      body: bodyRows,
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

  private wrapped(row: Cell[], shares: number[]): WrappedCell[] {
    return row.map((cell, column) => {
      const { style = BODY, span = 1, rule = 0.3 } = cell;
      const lines = this.text.wrap(cell.text, WIDTH * sum(shares.slice(column, column + span)) - 2 * PADDING, style);
      return {
        ...cell,
        content: lines.join('\n'),
        height: lines.length * style.size * LINE_HEIGHT + 2 * PADDING,
        colSpan: span,
        styles: { fontSize: style.size, lineWidth: { bottom: rule } },
      };
    });
  }

  private drawLines({ cell }: CellHookData, lines: string[]): void {
    const { style = BODY, right } = cell.raw as Cell;
    lines.forEach((line, index) => {
      const left = right ? cell.x + cell.width - PADDING - this.text.width(line, style) : cell.x + PADDING;
      this.text.draw(line, left, cell.y + PADDING + index * style.size * LINE_HEIGHT, style);
    });
  }

  private frameEveryPage(): void {
    const { number, revision, caution, eventName } = this.sheet;
    const [left, right] = [MARGIN.left + PADDING, MARGIN.left + WIDTH - PADDING];
    const drawRight = (line: string, top: number, style: TextStyle) =>
      this.text.draw(line, right - this.text.width(line, style), top, style);
    const [shortName, cut] = this.text.wrap(eventName, WIDTH - 100, SMALL);
    const pages = this.pdf.getNumberOfPages();
    for (let page = 1; page <= pages; page++) {
      this.pdf.setPage(page);
      this.text.draw('EVENT ORDER', left, 30, SMALL);
      this.text.draw(`${number}  ${revision}`, left, 42, { ...HEADING, size: 18 });
      drawRight(caution.toUpperCase(), 29, { size: 9.5, bold: true });
      this.pdf.setDrawColor(0).setLineWidth(0.6);
      for (const y of [70, 72.5]) this.pdf.line(MARGIN.left, y, MARGIN.left + WIDTH, y);
      this.text.draw(`${shortName}${cut ? '…' : ''}`, left, PAGE_HEIGHT - 42, SMALL);
      drawRight(`page ${page} of ${pages}`, PAGE_HEIGHT - 42, SMALL);
    }
  }
}

/** The file name holds nothing that a user typed. */
export function orderPdf(sheet: OrderSheet): File {
  const name = `${sheet.number} ${sheet.revision.toLowerCase()}.pdf`.replaceAll(' ', '-');
  return new File([new OrderPdf(sheet).pdf.output('arraybuffer')], name, { type: 'application/pdf' });
}
