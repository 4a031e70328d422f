// How a revision differs from the last dispatched one. It is kept in the order as values, because a department that
// is new to the event holds no earlier revision, and each reader has their own language.
import { blockOf, headCount, lineTime } from '../booking/functions';
import { groupBy } from '../records/group-by';
import { ascending, type Order, sameValue } from '../records/records';
import type { LocalSpan } from '../time/property-time';
import type { Department } from '../words/vocabulary';
import { type FrozenBlock, isWorkOf, type OrderSnapshot, type WorkLine, workLines } from './snapshot';

/** Enough of a function to name it, even once it is gone. */
export type Place = Pick<FrozenBlock, 'id' | 'name' | 'venueName' | 'localStart' | 'localEnd'>;

const EVENT_FIELDS = ['status', 'pax', 'name', 'clientName', 'clientNote', 'typeName', 'billingNote', 'total'] as const;
const LEVY_FIELDS = ['service', 'tax', 'payable'] as const;
const BLOCK_FIELDS = ['venueName', 'setupStyle', 'name', 'note', 'rentalPrice'] as const;
const LINE_FIELDS = ['quantity', 'time', 'name', 'description', 'note', 'unitPrice'] as const;

export type ChangedField =
  (typeof EVENT_FIELDS | typeof LEVY_FIELDS | typeof BLOCK_FIELDS | typeof LINE_FIELDS)[number] | 'when' | 'function';
export type ChangedValue = string | number | LocalSpan | Place | null;

export type Edit = { step: 'changed'; field: ChangedField; was: ChangedValue; is: ChangedValue };

/** Of a line if it has one, else of a function if it has a place, else of the event. */
export type OrderChange = (Edit | { step: 'added' | 'removed' }) & {
  place: Place | null;
  line?: Pick<WorkLine, 'id' | 'name' | 'quantity' | 'time' | 'note' | 'department'>;
};

export interface OrderChanges {
  /** The revision that they are measured from. */
  since: number;
  /** The event's own first, then function by function, then the whole event's lines. */
  list: OrderChange[];
}

const MONEY: ChangedField[] = ['unitPrice', 'rentalPrice', 'total', 'service', 'tax', 'payable', 'billingNote'];
const OFFICE_ONLY: ChangedField[] = [...MONEY, 'clientName', 'typeName'];

export const isAboutMoney = (change: OrderChange): boolean => change.step === 'changed' && MONEY.includes(change.field);

/** Whether it alters anyone's work. */
export const altersWork = (change: OrderChange): boolean =>
  change.step !== 'changed' || !OFFICE_ONLY.includes(change.field);

export function concerns(department: Department, change: OrderChange): boolean {
  if (!altersWork(change)) return false;
  if (change.line) return isWorkOf(department, change.line);
  return change.step === 'changed' && change.field === 'note' ? department === 'setup' : true;
}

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

const edit = (field: ChangedField, was: ChangedValue, is: ChangedValue): Edit[] =>
  sameValue(was, is) ? [] : [{ step: 'changed', field, was, is }];

const edits = <Field extends ChangedField>(
  fields: readonly Field[],
  was: Record<Field, ChangedValue>,
  is: Record<Field, ChangedValue>,
): Edit[] => fields.flatMap((field) => edit(field, was[field], is[field]));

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
      return [
        ...edit('when', spanOf(was), spanOf(is)),
        ...(followsEvent ? [] : edit('pax', headCount(was, earlier), headCount(is, later))),
        ...edits(BLOCK_FIELDS, was, is),
      ].map((change) => ({ ...change, place }));
    }),
  ];
  const ofLines = lineChanges(earlier, later, (block) => successors.get(block) ?? block);
  const ofEvent = edits([...EVENT_FIELDS, ...(earlier.rates || later.rates ? LEVY_FIELDS : [])], earlier, later);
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

function lineChanges(
  earlier: OrderSnapshot,
  later: OrderSnapshot,
  asItIsNow: (block: FrozenBlock) => FrozenBlock,
): OrderChange[] {
  const placed = (snapshot: OrderSnapshot) =>
    workLines(snapshot).map((line) => {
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
      const moved = was.blockId === null && is.blockId === null ? [] : edit('function', was.place, is.place);
      return [...edits(LINE_FIELDS, was, is), ...moved].map((change) => ({ ...change, ...about(is) }));
    }),
  ];
}
