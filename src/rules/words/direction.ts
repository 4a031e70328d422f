// Keeps right-to-left text from reordering what stands beside it. Other text passes through untouched.

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const ISOLATED = /\u2068[^\u2069]*\u2069/g;

const mayReorder = (text: string): boolean => RIGHT_TO_LEFT.test(text) || /\p{Bidi_Control}/u.test(text);

/** One piece of user text, set apart in its own direction. Each line is set apart anew, as a line break ends that. */
export const isolated = (text: string): string =>
  mayReorder(text)
    ? text.replace(/.+/g, (line) => (mayReorder(line) ? `\u2068${line.replace(/[\u2066-\u2069]/g, '')}\u2069` : line))
    : text;

/** A paragraph runs the way of its first letter, leaving aside the pieces that are set apart. */
export const runsRightToLeft = (paragraph: string): boolean =>
  RIGHT_TO_LEFT.test(/\p{L}/u.exec(paragraph.replace(ISOLATED, ''))?.[0] ?? '');
