// Sets any script in a PDF with no font download. Western European lines are real text in a built-in font.
// Built-in fonts garble everything else, so other lines are drawn by the device on a canvas and placed as pictures.
import type { jsPDF } from 'jspdf';
import { runsRightToLeft } from '../ui/direction';

export interface TextStyle {
  size: number;
  bold?: boolean;
  serif?: boolean;
}

export const LINE_HEIGHT = 1.35;
const PIXELS_PER_POINT = 4;
const BUILT_IN_CHARACTERS = /^[\x20-\x7e\xa0-\xff€‚„…‘’“”•–—™ŒœŠšŽžŸ]*$/;
/** Starts each line of a right-to-left paragraph, since a line that opens with a Latin word still runs that way. */
const RIGHT_TO_LEFT_MARK = '\u200f';

export class PdfText {
  private readonly pen = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
  private readonly words = new Intl.Segmenter(undefined, { granularity: 'word' });
  private readonly letters = new Intl.Segmenter(undefined, { granularity: 'grapheme' });

  constructor(private readonly pdf: jsPDF) {}

  width(line: string, style: TextStyle): number {
    if (BUILT_IN_CHARACTERS.test(line)) return this.useBuiltInFont(style).getTextWidth(line);
    this.useDeviceFont(style);
    return this.pen.measureText(line).width / PIXELS_PER_POINT;
  }

  wrap(text: string, width: number, style: TextStyle): string[] {
    return text
      .normalize('NFC')
      .split(/\r\n|[\n\r\u2028\u2029]/)
      .flatMap((paragraph) => {
        const mark = runsRightToLeft(paragraph) ? RIGHT_TO_LEFT_MARK : '';
        const fits = (line: string) => this.width(mark + line.trimEnd(), style) <= width;
        return this.lines(paragraph.replace(/\p{Cc}/gu, ' '), fits).map((line) => mark + line);
      });
  }

  /** `top` is the top of the line's box. */
  draw(line: string, left: number, top: number, style: TextStyle): void {
    const baseline = style.size;
    if (BUILT_IN_CHARACTERS.test(line)) {
      this.useBuiltInFont(style)
        .setTextColor(0)
        .text(line, left, top + baseline);
      return;
    }
    const { canvas } = this.pen;
    const [width, height] = [this.width(line, style) + 1, style.size * LINE_HEIGHT];
    canvas.width = Math.ceil(width * PIXELS_PER_POINT);
    canvas.height = Math.ceil(height * PIXELS_PER_POINT);
    this.pen.fillStyle = '#fff';
    this.pen.fillRect(0, 0, canvas.width, canvas.height);
    this.useDeviceFont(style);
    this.pen.fillStyle = '#000';
    this.pen.direction = line.startsWith(RIGHT_TO_LEFT_MARK) ? 'rtl' : 'ltr';
    this.pen.textAlign = 'left';
    this.pen.fillText(line, 0, baseline * PIXELS_PER_POINT);
    this.pdf.addImage(canvas.toDataURL('image/jpeg', 0.85), 'JPEG', left, top, width, height);
  }

  private lines(paragraph: string, fits: (line: string) => boolean): string[] {
    if (fits(paragraph)) return [paragraph];
    const lines: string[] = [];
    let line = '';
    for (const piece of this.pieces(paragraph, fits)) {
      if (line !== '' && !fits(line + piece)) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
    return [...lines, line];
  }

  /** The stretches between spaces; words, for scripts that have no spaces; letters, for a word that is wider than a line. */
  private pieces(paragraph: string, fits: (line: string) => boolean): string[] {
    const splitLong = (pieces: string[], segmenter: Intl.Segmenter) =>
      pieces.flatMap((piece) => (fits(piece) ? piece : Array.from(segmenter.segment(piece), ({ segment }) => segment)));
    return splitLong(splitLong(paragraph.split(/(?<= )/), this.words), this.letters);
  }

  private useBuiltInFont({ size, bold, serif }: TextStyle): jsPDF {
    return this.pdf.setFont(serif ? 'times' : 'helvetica', bold ? 'bold' : 'normal').setFontSize(size);
  }

  private useDeviceFont({ size, bold, serif }: TextStyle): void {
    this.pen.font = `${bold ? 'bold ' : ''}${size * PIXELS_PER_POINT}px ${serif ? '"Times New Roman", serif' : 'Helvetica, Arial, sans-serif'}`;
  }
}
