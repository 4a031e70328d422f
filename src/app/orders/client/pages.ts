// Breaks a column of strips into pages.

export interface Strip {
  /** The room above it, which the top of a page does without. */
  gap: number;
  height: number;
  /** It stays on the page of the next strip. */
  leads: boolean;
  /** It leads, but lets go rather than leave much of a page empty. */
  loosely?: boolean;
}

interface Placed<S> {
  strip: S;
  top: number;
}

/** The first page has its head among its strips, so it starts higher than the others. */
interface Column {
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

/** `left` is the room that remains on the page. */
function loosened<S extends Strip>(chain: S[], left: number, room: number): S[][] {
  if (heightOf(chain) <= left || left <= room / 3) return [chain];
  const parting =
    chain.findLastIndex(({ loosely }, index) => loosely && heightOf(chain.slice(0, index + 1)) <= left) + 1;
  return parting > 0 ? [chain.slice(0, parting), chain.slice(parting)] : [chain];
}

export function inPages<S extends Strip>(strips: readonly S[], column: Column): Placed<S>[][] {
  let page: Placed<S>[] = [];
  const pages = [page];
  let top = column.firstTop;
  function place(chain: S[]): void {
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
  const room = column.bottom - column.top;
  for (const chain of chainsOf(strips))
    for (const part of loosened(chain, column.bottom - top, room)) fitted(part, room).forEach(place);
  return pages;
}
