// Estimated from the letters, because measuring would lay out text at launch, perhaps before its font has come.

/** Scripts without spaces break anywhere, so only alphabets count. */
const WORD = /[\p{LC}\p{sc=Arabic}\p{sc=Hebrew}]+/gu;

/** In ems of the headings' font, each at or above its widest member. */
const LETTERS: [RegExp, number][] = [
  [/[mwMW]/, 0.96],
  [/[ijlIJ]/, 0.38],
  [/[frst]/, 0.46],
  [/\p{Lu}/u, 0.78],
];
const OTHER_LETTERS = 0.6;

const widthOf = (word: string): number =>
  [...word].reduce((ems, letter) => ems + (LETTERS.find(([kind]) => kind.test(letter))?.[1] ?? OTHER_LETTERS), 0);

/** The width in ems of the widest word of a venue's name. */
export const longestWord = (name: string): number => Math.max(1, ...(name.match(WORD) ?? []).map(widthOf));
