// Sets any script in a PDF with no font download. Western European lines are real text in a built-in font.
// Built-in fonts garble everything else, so other lines are drawn by the device on a canvas and placed as pictures.
import { encode } from 'fast-png';
import type { jsPDF } from 'jspdf';
import { leftOpen, runsRightToLeft, withFixedDirections } from '../../words/direction';

export interface TextStyle {
  size: number;
  bold?: boolean;
  serif?: boolean;
}

export const LINE_HEIGHT = 1.35;
const PIXELS_PER_POINT = 5;
const BUILT_IN_CHARACTERS = /^[\x20-\x7e\xa0-\xff€‚„…‘’“”•–—™ŒœŠšŽžŸ→]*$/;
/** Starts each line of a right-to-left paragraph, since a line that opens with a Latin word still runs that way. */
const RIGHT_TO_LEFT_MARK = '\u200f';

/** The built-in fonts have no arrow, so that is drawn and its line stays text. They also mismeasure a no-break space. */
const betweenArrows = (line: string): string[] => line.replaceAll('\u00a0', ' ').split('→');

/** One bit for each pixel prints as sharply as grey would, in a tenth of the size. */
function blackAndWhite({ width, height, data }: ImageData): Uint8Array {
  const rowBytes = Math.ceil(width / 8);
  const bits = new Uint8Array(rowBytes * height).fill(255);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      if ((data[(y * width + x) * 4 + 1] as number) < 150)
        (bits[y * rowBytes + (x >> 3)] as number) &= ~(128 >> (x & 7));
  return encode({ width, height, data: bits, depth: 1, channels: 1 });
}

export class PdfText {
  private readonly pen = document
    .createElement('canvas')
    .getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  private readonly words = new Intl.Segmenter(undefined, { granularity: 'word' });
  private readonly letters = new Intl.Segmenter(undefined, { granularity: 'grapheme' });

  constructor(
    private readonly pdf: jsPDF,
    locale: string,
  ) {
    // Chinese and Japanese draw some of the same characters differently.
    this.pen.canvas.lang = locale;
  }

  width(line: string, style: TextStyle): number {
    if (BUILT_IN_CHARACTERS.test(line)) {
      const pieces = betweenArrows(line);
      return this.useBuiltInFont(style).getTextWidth(pieces.join('')) + (pieces.length - 1) * style.size;
    }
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
        return this.lines(withFixedDirections(paragraph.replace(/\p{Cc}/gu, ' ')), fits).map((line) => mark + line);
      });
  }

  /** `top` is the top of the line's box. */
  draw(line: string, left: number, top: number, style: TextStyle): void {
    if (BUILT_IN_CHARACTERS.test(line)) this.drawText(line, left, top + style.size, style);
    else this.drawPicture(line, left, top, style);
  }

  private drawText(line: string, left: number, baseline: number, style: TextStyle): void {
    const { size } = style;
    const pdf = this.useBuiltInFont(style).setTextColor(0);
    let x = left;
    betweenArrows(line).forEach((piece, index) => {
      if (index > 0) {
        const [tip, y, barb] = [x + size * 0.9, baseline - size * 0.33, size * 0.2];
        pdf
          .setDrawColor(0)
          .setFillColor(0, 0, 0)
          .setLineWidth(size / 14);
        pdf
          .line(x + size * 0.1, y, tip - barb, y)
          .triangle(tip, y, tip - 2 * barb, y - barb, tip - 2 * barb, y + barb, 'F');
        x += size;
      }
      if (piece) pdf.text(piece, x, baseline);
      x += pdf.getTextWidth(piece);
    });
  }

  private drawPicture(line: string, left: number, top: number, style: TextStyle): void {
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
    this.pen.fillText(line, 0, style.size * PIXELS_PER_POINT);
    const picture = blackAndWhite(this.pen.getImageData(0, 0, canvas.width, canvas.height));
    // A line that comes again is stored once, under this name.
    this.pdf.addImage(picture, 'PNG', left, top, width, height, `${this.pen.font} ${line}`, 'FAST');
  }

  private lines(paragraph: string, fits: (line: string) => boolean): string[] {
    if (fits(paragraph)) return [paragraph];
    const lines: string[] = [];
    let line = '';
    for (const piece of this.pieces(paragraph, fits)) {
      if (line !== '' && !fits(line + piece)) {
        lines.push(line.trimEnd());
        line = leftOpen(line);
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
