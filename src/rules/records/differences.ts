// How a booking differs from what it was, by the fields that its entities declare.
import { type BookingEntity, declarationOf } from './entities';
import type { EventFile } from './event-file';
import { type Row, sameValue } from './records';

type Rows = { [E in BookingEntity]: Row<E>[] };

export const bookingRows = ({ event, blocks, menu, requirements }: EventFile): Rows => ({
  Event: event ? [event] : [],
  VenueBlock: blocks,
  EventMenuLine: menu,
  EventRequirement: requirements,
});

/** One record that was added (no `was`), removed (no `is`) or changed in the named fields. */
export type Difference<E extends BookingEntity = BookingEntity> = {
  [K in E]: { entity: K; was: Row<K> | undefined; is: Row<K> | undefined; fields: string[] };
}[E];

type AnyRow = Record<string, unknown> & { id: string };

export function differences(before: EventFile, after: EventFile): Difference[] {
  const [earlier, later] = [bookingRows(before), bookingRows(after)];
  return (Object.keys(later) as BookingEntity[]).flatMap((entity) => {
    const byId = (rows: { id: string }[]) => new Map(rows.map((row) => [row.id, row as AnyRow]));
    const [wasById, isById] = [byId(earlier[entity]), byId(later[entity])];
    const declared = Object.keys(declarationOf(entity).fields);
    return [...new Set([...wasById.keys(), ...isById.keys()])].flatMap((id) => {
      const [was, is] = [wasById.get(id), isById.get(id)];
      const fields = was && is ? declared.filter((field) => !sameValue(was[field], is[field])) : [];
      return was && is && fields.length === 0 ? [] : ({ entity, was, is, fields } as Difference);
    });
  });
}
