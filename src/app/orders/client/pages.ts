// Breaks a column of strips into pages.

export interface Strip {
  /** The room above it, which the top of a page does without. */
  gap: number;
  height: number;
  /** It stays on the page of the next strip. */
  leads: boolean;
}

export interface Placed<S> {
  strip: S;
  top: number;
}

/** The first page has its head among its strips, so it starts higher than the others. */
export interface Column {
  firstTop: number;
  top: number;
  bottom: number;
}

function chainsOf<S extends Strip>(strips: readonly S[]): S[][] {
  const chains: S[][] = [];
  for (const [index, strip] of strips.entries())
    if (strips[index - 1]?.leads) chains.at(-1)?.push(strip);
    else chains.push([strip]);
  return chains;
}

const heightOf = (strips: readonly Strip[]): number => strips.reduce((sum, { gap, height }) => sum + gap + height, 0);

/** A chain that no page could hold keeps as much of its end together as a third of a page takes. */
function fitted<S extends Strip>(chain: S[], room: number): S[][] {
  if (heightOf(chain) <= room) return [chain];
  let start = chain.length - 1;
  while (heightOf(chain.slice(start - 1)) <= room / 3) start--;
  return [...chain.slice(0, start).map((strip) => [strip]), chain.slice(start)];
}

export function inPages<S extends Strip>(strips: readonly S[], column: Column): Placed<S>[][] {
  let page: Placed<S>[] = [];
  const pages = [page];
  let top = column.firstTop;
  for (const chain of chainsOf(strips).flatMap((each) => fitted(each, column.bottom - column.top))) {
    if (page.length > 0 && top + heightOf(chain) > column.bottom) {
      pages.push((page = []));
      top = column.top;
    }
    for (const strip of chain) {
      if (page.length > 0) top += strip.gap;
      page.push({ strip, top });
      top += strip.height;
    }
  }
  return pages;
}
