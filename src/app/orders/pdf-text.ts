// Sets any script in a PDF. What the embedded fonts have is real text. jsPDF would drop anything else without a word,
// so the device draws that on a canvas, and it is placed as a picture.
import { encode } from 'fast-png';
import type { jsPDF } from 'jspdf';
import { remembered } from '../../rules/records/remembered';
import { leftOpen, mayReorder, runsRightToLeft, withFixedDirections } from '../../words/direction';
import { type FontName, fontsFor, PdfFont } from './pdf-fonts';

export type Colour = readonly [red: number, green: number, blue: number];

export interface TextStyle {
  size: number;
  bold?: boolean;
  serif?: boolean;
  colour?: Colour;
}

/** A stretch of a line that is set in one font or, with none, as a picture. */
interface Run {
  text: string;
  font: PdfFont | undefined;
}

export const LINE_HEIGHT = 1.35;
const PIXELS_PER_POINT = 5;
const BLACK: Colour = [0, 0, 0];
/** Starts each line of a right-to-left paragraph, since a line that opens with a Latin word still runs that way. */
const RIGHT_TO_LEFT_MARK = '\u200f';

/** One bit for each pixel prints as sharply as grey would, in a tenth of the size. */
function oneBit({ width, height, data }: ImageData, ink: Colour): Uint8Array {
  const rowBytes = Math.ceil(width / 8);
  const bits = new Uint8Array(rowBytes * height).fill(255);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      if ((data[(y * width + x) * 4 + 1] as number) < 150)
        (bits[y * rowBytes + (x >> 3)] as number) &= ~(128 >> (x & 7));
  return encode({ width, height, data: bits, depth: 1, channels: 1, palette: [[...ink], [255, 255, 255]] });
}

export class PdfText {
  private readonly pen = document
    .createElement('canvas')
    .getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  private readonly words = new Intl.Segmenter(undefined, { granularity: 'word' });
  private readonly letters = new Intl.Segmenter(undefined, { granularity: 'grapheme' });
  private readonly fonts = new Map<FontName, PdfFont>();
  private readonly pictures = new Map<string, Uint8Array>();

  /** `pdf` is from `newPdf`. */
  constructor(
    private readonly pdf: jsPDF,
    locale: string,
  ) {
    // Chinese and Japanese draw some of the same characters differently.
    this.pen.canvas.lang = locale;
  }

  width(line: string, style: TextStyle): number {
    return this.runsOf(line, style).reduce((width, run) => width + this.widthOfRun(run, style), 0);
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
    const { size, colour = BLACK } = style;
    let x = left;
    for (const run of this.runsOf(line, style)) {
      if (run.font)
        this.pdf
          .setFont(run.font.name, 'normal')
          .setFontSize(size)
          .setTextColor(...colour)
          .text(run.text, x, top + size);
      else this.drawPicture(run, x, top, style);
      x += this.widthOfRun(run, style);
    }
  }

  private runsOf(line: string, style: TextStyle): Run[] {
    // Only the device knows in what order the words of such a line stand.
    if (mayReorder(line)) return [{ text: line, font: undefined }];
    // Once a line is wrapped, a no-break space is a space, and a search finds it as one.
    const text = line.normalize('NFC').replace(/[\u00a0\u202f]/g, ' ');
    const fonts = fontsFor(style).map((name) => this.font(name));
    if (fonts[0]?.has(text)) return text ? [{ text, font: fonts[0] }] : [];
    const runs: Run[] = [];
    for (const { segment } of this.letters.segment(text)) {
      const [font, last] = [fonts.find((each) => each.has(segment)), runs.at(-1)];
      if (last && last.font === font) last.text += segment;
      else runs.push({ text: segment, font });
    }
    return runs;
  }

  private font(name: FontName): PdfFont {
    return remembered(this.fonts, name, () => new PdfFont(this.pdf, name));
  }

  private widthOfRun({ text, font }: Run, style: TextStyle): number {
    if (font) return font.width(text) * style.size;
    this.useDeviceFont(style);
    return this.pen.measureText(text).width / PIXELS_PER_POINT;
  }

  private drawPicture(run: Run, left: number, top: number, style: TextStyle): void {
    const [width, height] = [this.widthOfRun(run, style) + 1, style.size * LINE_HEIGHT];
    // Words that come again are drawn and stored once, under this name.
    const name = JSON.stringify([style, run.text]);
    const picture = this.pictures.get(name) ?? this.pictureOf(run.text, width, height, style);
    this.pictures.set(name, picture);
    this.pdf.addImage(picture, 'PNG', left, top, width, height, name, 'FAST');
  }

  private pictureOf(text: string, width: number, height: number, style: TextStyle): Uint8Array {
    const { canvas } = this.pen;
    canvas.width = Math.ceil(width * PIXELS_PER_POINT);
    canvas.height = Math.ceil(height * PIXELS_PER_POINT);
    this.pen.fillStyle = '#fff';
    this.pen.fillRect(0, 0, canvas.width, canvas.height);
    this.useDeviceFont(style);
    this.pen.fillStyle = '#000';
    this.pen.direction = text.startsWith(RIGHT_TO_LEFT_MARK) ? 'rtl' : 'ltr';
    this.pen.textAlign = 'left';
    this.pen.fillText(text, 0, style.size * PIXELS_PER_POINT);
    return oneBit(this.pen.getImageData(0, 0, canvas.width, canvas.height), style.colour ?? BLACK);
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

  private useDeviceFont({ size, bold, serif }: TextStyle): void {
    this.pen.font = `${bold ? 'bold ' : ''}${size * PIXELS_PER_POINT}px ${serif ? '"Times New Roman", serif' : 'Helvetica, Arial, sans-serif'}`;
  }
}
