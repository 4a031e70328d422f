// The inks and type of a client's papers: navy and a little gilt on white, which an office printer can match in grey.
import type { Colour, TextStyle } from '../pdf-text';

const INK: Colour = [27, 42, 71];
const MUTED: Colour = [87, 95, 114];
const GILT: Colour = [138, 106, 47];

export const TYPE = {
  hotel: { size: 19, serif: true, colour: INK },
  underLogo: { size: 11, serif: true, bold: true, colour: INK },
  kind: { size: 13, serif: true, bold: true, colour: GILT },
  name: { size: 27, serif: true, colour: INK },
  longName: { size: 21, serif: true, colour: INK },
  dates: { size: 12, serif: true, colour: MUTED },
  heading: { size: 13.5, serif: true, colour: GILT },
  title: { size: 12, serif: true, bold: true, colour: INK },
  total: { size: 14, serif: true, bold: true, colour: INK },
  body: { size: 9.5, colour: INK },
  strong: { size: 9.5, bold: true, colour: INK },
  quiet: { size: 9.5, colour: MUTED },
  small: { size: 8.5, colour: MUTED },
  terms: { size: 8.5, colour: INK },
  caution: { size: 9, bold: true, colour: [163, 35, 27] },
} as const satisfies Record<string, TextStyle>;

export const RULES = {
  hair: { colour: [221, 213, 193], weight: 0.5 },
  gilt: { colour: GILT, weight: 0.6 },
  ink: { colour: INK, weight: 0.5 },
} as const;
