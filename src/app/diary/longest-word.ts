// Estimated from the letters, because measuring would lay out text at launch, perhaps before its font has come.
import { memoized } from '../../rules/records/remembered';

/** Scripts without spaces break anywhere, so only alphabets count. Unicode's own classes are slow to compile. */
const WORD = /[A-Za-z\u00c0-\u06ff\u1e00-\u1fff]+/g;

/** In ems of the headings' font, each at or above its widest member. */
const LETTERS: [RegExp, number][] = [
  [/[mwMW]/, 0.96],
  [/[ijlIJ]/, 0.38],
  [/[frst]/, 0.46],
];
const CAPITALS = 0.78;
const OTHER_LETTERS = 0.6;

const emsOf = (letter: string): number =>
  LETTERS.find(([kind]) => kind.test(letter))?.[1] ?? (letter === letter.toLowerCase() ? OTHER_LETTERS : CAPITALS);

const widthOf = (word: string): number => [...word].reduce((ems, letter) => ems + emsOf(letter), 0);

/** The width in ems of the widest word of a venue's name. */
export const longestWord = memoized((name: string) => Math.max(1, ...(name.match(WORD) ?? []).map(widthOf)));
