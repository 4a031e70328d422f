// Which changes to an event make its orders untrue.
import { NIL, v5 as digest } from 'uuid';
import { bookingRows, type Difference } from '../records/differences';
import { type BookingEntity, type ChangeKind, declarationOf } from '../records/entities';
import type { EventFile } from '../records/event-file';
import { DEFAULTS, type Input } from '../records/inputs';
import { ascending, type Order, sameValue } from '../records/records';

/** An order that 0.1.0 outdated has the cause `unknown`. */
export type OutdatingCause = ChangeKind | 'revision' | 'restore' | 'unknown';

export const outdatingCauses = (changed: readonly Difference[]): ChangeKind[] =>
  changed.flatMap(({ entity, was, is, fields }) => {
    const declared = declarationOf(entity);
    return was && is ? fields.flatMap((field) => declared.fields[field]?.outdates ?? []) : (declared.outdates ?? []);
  });

export const outdatedBy = (order: Pick<Order, 'outdatedBy'>, causes: readonly OutdatingCause[]) => ({
  outdated: true,
  outdatedBy: [...new Set([...order.outdatedBy, ...causes])],
});

export const awaitingApproval = ({ orders }: Pick<EventFile, 'orders'>): Order | undefined =>
  orders.find(({ status, outdated }) => status === 'submitted' && !outdated);

export type Seen = NonNullable<Input<'EventOrder'>['seen']>;

/** Travels with a new order, so that the server can tell whether it would make the order that was previewed. */
export const whatSenderSees = (file: EventFile): Seen => ({
  content: contentDigest(file),
  latest: file.orders.at(-1)?.id ?? null,
  awaiting: awaitingApproval(file) !== undefined,
});

/** Fields at their default are left out, so that a release which adds one does not refuse the orders queued before it. */
function contentDigest(file: EventFile): string {
  const values = Object.entries(bookingRows(file)).flatMap(([name, rows]: [string, { id: string }[]]) => {
    const entity = name as BookingEntity;
    const printed = Object.entries(declarationOf(entity).fields).filter(([, { outdates }]) => outdates);
    return rows.flatMap((row: Record<string, unknown> & { id: string }) =>
      printed
        .filter(([field]) => !sameValue(row[field], DEFAULTS[entity][field]))
        .map(([field]) => JSON.stringify([row.id, field, row[field]])),
    );
  });
  return digest(values.sort(ascending).join(), NIL);
}
