// A venue's month as one SVG path for each look. An element for each mark is much slower to show.
import { type HeldDay, type MonthMark, SATURDAY } from './month-layout';

/** In about the pixels that they come to, so that gaps and stripes are stretched little. Widths match the styles. */
interface Scale {
  day: number;
  saturday: number;
  height: number;
  band: number;
}

export const PHONE_SCALE: Scale = { day: 10, saturday: 17.5, height: 28, band: 3 };
export const DESK_SCALE: Scale = { day: 28, saturday: 28, height: 44, band: 5 };

/** From the bottom up. */
const LOOKS = ['shade', 'shade-of-hold', 'hold', 'tentative', 'definite', 'closure', 'cross', 'shade-cross'] as const;
type Look = (typeof LOOKS)[number];

const weekWidth = ({ day, saturday }: Scale): number => 6 * day + saturday;

export const viewBoxOf = (weeks: number, scale: Scale): string => `0 0 ${weeks * weekWidth(scale)} ${scale.height}`;

const box = (x: number, y: number, width: number, height: number): string => `M${x} ${y}h${width}v${height}h${-width}z`;

/** A room that is held through another keeps only the edge of that booking's look, as in the week. */
function shapesOf({ block, top, height: share }: MonthMark, x: number, width: number, scale: Scale): [Look, string][] {
  const y = Math.round(top * scale.height * 10) / 10 + 0.5;
  const height = Math.max(1, Math.round(share * scale.height * 10) / 10 - 1);
  const { status, through } = block;
  if (status === 'hold') return [[through ? 'shade-of-hold' : 'hold', box(x + 0.5, y + 0.5, width - 1, height - 1)]];
  const look = status === 'tentative' || status === 'closure' ? status : 'definite';
  const shapes: [Look, string][] = [[look, box(x, y, through ? scale.band : width, height)]];
  if (through) shapes.push(['shade', box(x, y, width, height)]);
  if (status === 'closure')
    shapes.push([through ? 'shade-cross' : 'cross', `M${x} ${y}l${width} ${height}m0 ${-height}l${-width} ${height}`]);
  return shapes;
}

export function pathsOf(weeks: readonly HeldDay[][], scale: Scale): { look: Look; outline: string }[] {
  const outlines: Partial<Record<Look, string>> = {};
  let x = 0;
  for (const days of weeks)
    days.forEach(({ marks }, weekday) => {
      const width = weekday === SATURDAY ? scale.saturday : scale.day;
      for (const mark of marks)
        for (const [look, shape] of shapesOf(mark, x, width - 1, scale))
          outlines[look] = (outlines[look] ?? '') + shape;
      x += width;
    });
  return LOOKS.flatMap((look) => (outlines[look] ? { look, outline: outlines[look] } : []));
}
