// Keeps right-to-left text from reordering what stands beside it. Other text passes through untouched.

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const ISOLATED = /\u2068[^\u2069]*\u2069/g;
/** Every name and time on a screen is tested, and nearly all stop here. */
const BEYOND_LEFT_TO_RIGHT = /[\u0590-\u200f\u202a-\uffff]/;

export const mayReorder = (text: string): boolean =>
  BEYOND_LEFT_TO_RIGHT.test(text) && (RIGHT_TO_LEFT.test(text) || /\p{Bidi_Control}/u.test(text));

/** One piece of user text, set apart in its own direction. Each line is set apart anew, as a line break ends that. */
export const isolated = (text: string): string =>
  mayReorder(text)
    ? text.replace(/.+/g, (line) => (mayReorder(line) ? `\u2068${line.replace(/[\u2066-\u2069]/g, '')}\u2069` : line))
    : text;

/** A paragraph runs the way of its first letter, leaving aside the pieces that are set apart. */
export const runsRightToLeft = (paragraph: string): boolean =>
  RIGHT_TO_LEFT.test(/\p{L}/u.exec(paragraph.replace(ISOLATED, ''))?.[0] ?? '');

/**
 * For text that is about to be wrapped by hand. Each piece that is set apart gets its direction for good, because on a
 * later line it may begin with a word that runs the other way.
 */
export const withFixedDirections = (paragraph: string): string =>
  paragraph.replace(ISOLATED, (piece) => (runsRightToLeft(piece.slice(1, -1)) ? '\u2067' : '\u2066') + piece.slice(1));

/** The mark that opens the piece which a wrapped line ends within, if any. The next line has to open it again. */
export const leftOpen = (line: string): string => /([\u2066\u2067])[^\u2069]*$/.exec(line)?.[1] ?? '';
