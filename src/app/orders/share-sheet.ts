import type { Speaker } from '../../words/speaker';
import type { Sheet } from './sheet';

/** The PDF code is large, so it is loaded on first use. */
export async function shareSheet(sheet: Sheet, speaker: Speaker, enclosures?: readonly Sheet[]): Promise<void> {
  const [{ sheetPdf }, { shareFile }] = await Promise.all([import('./sheet-pdf'), import('../device/share')]);
  await shareFile(await sheetPdf(sheet, speaker, enclosures));
}
