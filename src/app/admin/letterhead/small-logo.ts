import { LIMITS } from '../../../rules/records/limits';
import { Refusal } from '../../../rules/records/refusal';
import { message } from '../../../words/message';
import { onWhite, pictureAt } from '../../orders/client/logo';

const MOST_MEGABYTES = 5;
/** In pixels: 300 to the inch, at the largest size that it prints. */
const BOX = { width: 800, height: 300 };
/** Tried in turn. A drawing stays sharp as a PNG, and a photograph fits only as a JPEG. */
const ENCODINGS = [['image/png'], ['image/jpeg', 0.9], ['image/jpeg', 0.7], ['image/jpeg', 0.3]] as const;

/** The page's security policy allows a picture from a data URL, and none from a blob. */
async function pictureIn(file: File): Promise<HTMLImageElement> {
  const reader = new FileReader();
  await new Promise((onload, onerror) => Object.assign(reader, { onload, onerror }).readAsDataURL(file));
  return pictureAt(reader.result as string);
}

/** Only an SVG gains by being enlarged. */
const redrawn = (picture: HTMLImageElement, mayGrow: boolean): HTMLCanvasElement =>
  onWhite(
    picture,
    Math.min(BOX.width / picture.naturalWidth, BOX.height / picture.naturalHeight, mayGrow ? Infinity : 1),
  );

/** A picked file as the data URL that a letterhead stores. Redrawing it also leaves an SVG's scripts behind. */
export async function smallLogo(file: File): Promise<string> {
  if (file.size > MOST_MEGABYTES * 2 ** 20)
    throw new Refusal('invalid', message('papers.logo.tooLarge', { name: file.name, most: MOST_MEGABYTES }));
  const unreadable = new Refusal('invalid', message('papers.logo.unreadable', { name: file.name }));
  const canvas = await pictureIn(file)
    .then((picture) => redrawn(picture, file.type === 'image/svg+xml'))
    .catch(() => Promise.reject(unreadable));
  for (const [type, quality] of ENCODINGS) {
    const logo = canvas.toDataURL(type, quality);
    if (logo.length <= LIMITS.logoLength) return logo;
  }
  throw unreadable;
}
