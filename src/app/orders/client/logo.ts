import { Refusal } from '../../../rules/records/refusal';
import { message } from '../../../words/message';

export interface Logo {
  jpeg: string;
  naturalWidth: number;
  naturalHeight: number;
}

/** On white, as the paper is. */
export function onWhite(picture: HTMLImageElement, scale: number): HTMLCanvasElement {
  const [width, height] = [Math.ceil(picture.naturalWidth * scale), Math.ceil(picture.naturalHeight * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d', { alpha: false, willReadFrequently: true }) as CanvasRenderingContext2D;
  Object.assign(pen, { fillStyle: '#fff', imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(picture, 0, 0, width, height);
  return canvas;
}

export async function pictureAt(src: string): Promise<HTMLImageElement> {
  const picture = Object.assign(new Image(), { src });
  await picture.decode();
  return picture;
}

/** jsPDF embeds a JPEG as it is, but unpacks a PNG and packs it again, which is slow on a phone. */
export async function printedLogo(stored: string): Promise<Logo> {
  const damaged = new Refusal('invalid', message('papers.logo.damaged'));
  const picture = await pictureAt(stored).catch(() => Promise.reject(damaged));
  const { naturalWidth, naturalHeight } = picture;
  return { jpeg: onWhite(picture, 1).toDataURL('image/jpeg', 0.95), naturalWidth, naturalHeight };
}
