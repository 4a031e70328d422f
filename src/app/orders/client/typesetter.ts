// Sets words side by side in strips, one for each line, so that a page can end between any two.
import type { jsPDF } from 'jspdf';
import { type Colour, LINE_HEIGHT, type PdfText, type TextStyle } from '../pdf-text';
import type { Strip } from './pages';

export interface Drawn extends Strip {
  draw(top: number): void;
  /** The day and function that a page carries on with, if it opens with this. */
  within?: string[];
}

/** In points from the left margin. Left out, they are the margins. */
interface Across {
  from?: number;
  to?: number;
}

export interface Box extends Across {
  text: string;
  style: TextStyle;
  align?: 'centre' | 'right';
}

interface Rule extends Across {
  colour: Colour;
  weight: number;
}

const SLACK_BEFORE = { left: 0, centre: 0.5, right: 1 };
/** A page break leaves at least this many of a paragraph's lines on each side. */
const LEAST_LINES = 3;
const BALANCING_STEP = 8;

export const spaced = (gap: number, strips: Drawn[]): Drawn[] =>
  strips.map((strip, index) => (index === 0 ? { ...strip, gap } : strip));

/** On one page, with whatever follows. */
export const leading = (strips: Drawn[]): Drawn[] => strips.map((strip) => ({ ...strip, leads: true }));

export const unbroken = (strips: Drawn[]): Drawn[] =>
  strips.map((strip, index) => ({ ...strip, leads: index < strips.length - 1 }));

export class Typesetter {
  readonly width: number;

  constructor(
    readonly pdf: jsPDF,
    readonly text: PdfText,
    readonly margin: number,
  ) {
    this.width = pdf.internal.pageSize.getWidth() - 2 * margin;
  }

  /** The boxes' lines share their baselines. Boxes with no words take no room. */
  row(...boxes: Box[]): Drawn[] {
    const { text } = this;
    const columns = boxes
      .filter((box) => box.text !== '')
      .map(({ from = 0, to = this.width, ...box }) => ({
        ...box,
        from,
        to,
        lines: text.wrap(box.text, to - from, box.style),
      }));
    const size = Math.max(...columns.map(({ style }) => style.size));
    const count = Math.max(0, ...columns.map(({ lines }) => lines.length));
    return Array.from({ length: count }, (_, index) => ({
      gap: 0,
      height: size * LINE_HEIGHT,
      leads: index < count - 1 && (index < LEAST_LINES - 1 || index >= count - LEAST_LINES),
      draw: (top) => {
        for (const { lines, style, from, to, align = 'left' } of columns) {
          const line = lines[index] ?? '';
          const slack = align === 'left' ? 0 : (to - from - text.width(line, style)) * SLACK_BEFORE[align];
          text.draw(line, this.margin + from + slack, top + size - style.size, style);
        }
      },
    }));
  }

  /** In lines of about the same length, so that no word is left over on the last. */
  centred(text: string, style: TextStyle): Drawn[] {
    const linesWithin = (inset: number) => this.text.wrap(text, this.width - 2 * inset, style).length;
    const lines = linesWithin(0);
    let inset = 0;
    while (lines > 1 && linesWithin(inset + BALANCING_STEP) === lines && inset < this.width / 4)
      inset += BALANCING_STEP;
    return this.row({ text, style, from: inset, to: this.width - inset, align: 'centre' });
  }

  rule(gap: number, ...rules: Rule[]): Drawn {
    const draw = (top: number) => {
      for (const { colour, weight, from = 0, to = this.width } of rules)
        this.pdf
          .setDrawColor(...colour)
          .setLineWidth(weight)
          .line(this.margin + from, top, this.margin + to, top);
    };
    return { gap, height: 0, leads: true, draw };
  }

  /** Its first line, for what the paper has in full elsewhere. */
  cut(box: Box): Box {
    const { text, style, from = 0, to = this.width } = box;
    const [line = '', more] = this.text.wrap(text, to - from - 2 * style.size, style);
    return { ...box, text: more === undefined ? line : `${line}…` };
  }

  widest(texts: readonly string[], style: TextStyle): number {
    return Math.ceil(Math.max(0, ...texts.map((text) => this.text.width(text, style))));
  }
}
