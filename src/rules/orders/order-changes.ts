// How a revision differs from the last dispatched one. It is kept in the order as values, because a department that
// is new to the event holds no earlier revision, and each reader has their own language.
import { blockOf, expectedCount, lineTime } from '../booking/functions';
import { groupBy } from '../records/group-by';
import type {
  ChangedField,
  ChangedValue,
  Edit,
  FrozenBlock,
  OrderChange,
  OrderChanges,
  OrderSnapshot,
  Place,
} from '../records/order-fields';
import { ascending, type Order, sameValue } from '../records/records';
import type { LocalSpan } from '../time/property-time';
import { COMPARED } from './change-facts';
import { departmentLines } from './department-lines';
import { type WorkLine, workLines } from './snapshot';

type Likeness<Part> = (part: Part) => unknown;

/**
 * Finds the earlier self of each later part, by one likeness after another. The parts of an order that 0.1.0
 * generated have no ids, so they skip `byId`, and the `guesses` are only for them.
 */
function earlierSelves<Earlier extends { id: string | null }, Later extends { id: string | null }>(
  earlier: readonly Earlier[],
  later: readonly Later[],
  {
    byId,
    sure,
    guesses,
  }: { byId: Likeness<Earlier | Later> } & Record<'sure' | 'guesses', Likeness<Earlier | Later>[]>,
): { selves: Map<Later, Earlier>; gone: Earlier[] } {
  const selves = new Map<Later, Earlier>();
  const left = new Set(earlier);
  for (const likeness of [byId, ...sure, ...guesses]) {
    const candidates = [...left].filter(({ id }) => (id === null ? likeness !== byId : !guesses.includes(likeness)));
    const alike = groupBy(candidates, (part) => JSON.stringify(likeness(part)));
    for (const part of later) {
      const self = selves.has(part) ? undefined : alike.get(JSON.stringify(likeness(part)))?.shift();
      if (!self) continue;
      selves.set(part, self);
      left.delete(self);
    }
  }
  return { selves, gone: [...left] };
}

function edits(part: keyof typeof COMPARED, earlier: object, later: object): Edit[] {
  return [...COMPARED[part].keys()].flatMap((field): Edit[] => {
    const [was = null, is = null] = [earlier, later].map(
      (side: Partial<Record<ChangedField, ChangedValue>>) => side[field],
    );
    return sameValue(was, is) ? [] : [{ step: 'changed', field, was, is }];
  });
}

/** Without rates, these say no more than the total does. */
const LEVIES: ChangedField[] = ['service', 'tax', 'payable'];

const spanOf = ({ localStart, localEnd }: LocalSpan): LocalSpan => ({ localStart, localEnd });

const placeOf = (block: FrozenBlock | undefined): Place | null =>
  block ? { id: block.id, name: block.name, venueName: block.venueName, ...spanOf(block) } : null;

/** To the departments a reinstated event was last known as cancelled, whatever status their order froze. */
export function changesSince({ revision, snapshot, outdatedBy }: Order, later: OrderSnapshot): OrderChanges {
  const known = outdatedBy.includes('reinstated') ? { ...snapshot, status: 'cancelled' as const } : snapshot;
  return { since: revision, list: changesBetween(known, later) };
}

export const earlierFunctions = <Earlier extends Place, Later extends Place>(
  earlier: readonly Earlier[],
  later: readonly Later[],
) =>
  earlierSelves(earlier, later, {
    byId: ({ id }) => id,
    sure: [(block) => [block.venueName, spanOf(block)]],
    guesses: [
      ({ venueName, localStart }) => [venueName, localStart.slice(0, 10)],
      spanOf,
      ({ venueName }) => venueName,
      () => 'any',
    ],
  });

export function changesBetween(earlier: OrderSnapshot, later: OrderSnapshot): OrderChange[] {
  const blocks = earlierFunctions(earlier.blocks, later.blocks);
  const successors = new Map([...blocks.selves].map(([is, was]) => [was, is]));
  const ofFunctions = [
    ...blocks.gone.map((block): OrderChange => ({ step: 'removed', place: placeOf(block) })),
    ...later.blocks.flatMap((is): OrderChange[] => {
      const [was, place] = [blocks.selves.get(is), placeOf(is)];
      if (!was) return [{ step: 'added', place }];
      const followsEvent = was.pax === null && is.pax === null;
      const side = (block: FrozenBlock, event: OrderSnapshot) => ({
        ...block,
        when: spanOf(block),
        pax: followsEvent ? null : expectedCount(block, event),
      });
      return edits('block', side(was, earlier), side(is, later)).map((change) => ({ ...change, place }));
    }),
  ];
  const ofLines = lineChanges(earlier, later, (block) => successors.get(block) ?? block);
  const ofEvent = edits('event', earlier, later).filter(
    ({ field }) => earlier.rates || later.rates || !LEVIES.includes(field),
  );
  const rank = ({ place, line }: OrderChange) => {
    const time = line?.time ?? '';
    return place
      ? `0 ${place.localStart} ${place.venueName} ${place.id} ${time && lineTime(time, place)}`
      : `1 ${time}`;
  };
  return [
    ...ofEvent.map((change) => ({ ...change, place: null })),
    ...[...ofFunctions, ...ofLines].sort((a, b) => ascending(rank(a), rank(b))),
  ];
}

const packagesIn = (snapshot: OrderSnapshot) => workLines(snapshot).filter(({ components }) => components?.length);

function lineChanges(
  earlier: OrderSnapshot,
  later: OrderSnapshot,
  asItIsNow: (block: FrozenBlock) => FrozenBlock,
): OrderChange[] {
  const placed = (snapshot: OrderSnapshot, linesOf: (snapshot: OrderSnapshot) => WorkLine[] = departmentLines) =>
    linesOf(snapshot).map((line) => {
      const block = blockOf(line, snapshot.blocks);
      return { ...line, place: placeOf(block && asItIsNow(block)) };
    });
  const now = placed(later);
  // A line that goes to another department is removed for the one and added for the other.
  const { selves, gone } = earlierSelves(placed(earlier), now, {
    byId: ({ id, department }) => [id, department],
    sure: [
      ({ name, department, place, time, quantity, note }) => [name, department, place, time, quantity, note],
      ({ name, department, place, time }) => [name, department, place, time],
    ],
    guesses: [
      ({ name, department, quantity }) => [name, department, quantity],
      ({ name, department }) => [name, department],
    ],
  });
  const about = ({ id, name, quantity, time, note, department, place }: (typeof now)[number]) => ({
    place,
    line: { id, name, quantity, time, note, department },
  });
  return [
    ...gone.map((line): OrderChange => ({ step: 'removed', ...about(line) })),
    ...now.flatMap((is): OrderChange[] => {
      const was = selves.get(is);
      if (!was) return [{ step: 'added', ...about(is) }];
      const side = (line: typeof is) => ({ ...line, function: line.place });
      return edits('line', side(was), side(is)).map((change) => ({ ...change, ...about(is) }));
    }),
    // A package's work is its components', but its price is its own.
    ...placed(later, packagesIn).flatMap((is) => {
      const { unitPrice } = earlier.menu.find(({ id }) => id === is.id) ?? is;
      return edits('line', { unitPrice }, { unitPrice: is.unitPrice }).map((change) => ({ ...change, ...about(is) }));
    }),
  ];
}
