import { jsPDF } from 'jspdf';
import type { Speaker } from '../../words/speaker';
import { addFonts } from './pdf-fonts';

/** File systems allow 255 bytes, and a letter takes up to four. */
const MOST_LETTERS = 60;

/** An empty document on the reader's size of paper, measured in points. */
export async function newPdf({ paper }: Speaker): Promise<jsPDF> {
  const pdf = new jsPDF({ unit: 'pt', format: paper, compress: true, putOnlyUsedFonts: true });
  await addFonts(pdf);
  return pdf;
}

/** A title may hold what a user typed, so the file's name keeps only its letters and digits. */
export function pdfFile(pdf: jsPDF, title: string): File {
  const words = title.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const name = Array.from(words.join('-')).slice(0, MOST_LETTERS).join('').replace(/-$/, '');
  return new File([pdf.setProperties({ title }).output('arraybuffer')], `${name}.pdf`, { type: 'application/pdf' });
}
