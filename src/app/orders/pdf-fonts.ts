// The fonts that PDFs embed, as scripts/cut-fonts.js makes them. A PDF holds only the letters that it uses.
import type { jsPDF } from 'jspdf';

const FONTS = ['sans', 'sans-bold', 'serif', 'serif-bold'] as const;
const BYTES_PER_CALL = 8192;

export type FontName = (typeof FONTS)[number];

interface Metrics {
  characterToGlyph(code: number): number;
  /** In thousandths of the font's size. */
  widthOfGlyph(glyph: number): number;
}

/** In order of preference. The sans has more letters, and only the serif has arrows. */
export function fontsFor({ bold, serif }: { bold?: boolean; serif?: boolean }): FontName[] {
  const fonts: FontName[] = bold ? ['sans-bold', 'serif-bold'] : ['sans', 'serif'];
  return serif ? fonts.reverse() : fonts;
}

/** jsPDF takes a font as text, with a character for each byte. */
async function fetchFont(name: FontName): Promise<string> {
  const reply = await fetch(`fonts/${name}.ttf`);
  if (!reply.ok) throw new Error(`The font ${name} could not be loaded: ${reply.status}`);
  const bytes = new Uint8Array(await reply.arrayBuffer());
  let text = '';
  for (let at = 0; at < bytes.length; at += BYTES_PER_CALL)
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + BYTES_PER_CALL)) as string;
  return text;
}

export async function addFonts(pdf: jsPDF): Promise<void> {
  await Promise.all(
    FONTS.map(async (name) => pdf.addFileToVFS(name, await fetchFont(name)).addFont(name, name, 'normal')),
  );
}

/** Measures text itself, since jsPDF's own way takes several times as long. */
export class PdfFont {
  private readonly metrics: Metrics;

  constructor(
    pdf: jsPDF,
    readonly name: FontName,
  ) {
    this.metrics = pdf.setFont(name, 'normal').getFont().metadata as Metrics;
  }

  has(text: string): boolean {
    for (let at = 0; at < text.length; at++) if (!this.metrics.characterToGlyph(text.charCodeAt(at))) return false;
    return true;
  }

  /** As a multiple of the font's size. */
  width(text: string): number {
    const { metrics } = this;
    let width = 0;
    for (let at = 0; at < text.length; at++)
      width += metrics.widthOfGlyph(metrics.characterToGlyph(text.charCodeAt(at)));
    return width / 1000;
  }
}
