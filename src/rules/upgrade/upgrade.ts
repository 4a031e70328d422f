// Brings what an earlier release stored up to this one. The server and each device run the same steps on their own
// copies, so nothing has to be downloaded again. Every step leaves alone what is already up to date.
import { ENTITIES } from '../records/entities';
import { defaultsOf } from '../records/inputs';
import { findRow, nameOf, type RecordSource } from '../records/record-source';
import type { Change, Save, Stored } from '../records/records';
import { keysOf } from '../records/vocabulary';
import { anchored, firstReleaseClock, type Span } from '../time/property-time';
import { upgradeOrder } from './upgrade-order';

export interface Surroundings {
  /** Undefined on a device that the property has not reached yet. */
  property: { currency: string; timezone: string } | undefined;
  nameOf(userId: string | null): string;
  isPerPerson(menuItemId: string | null): boolean;
}

export const surroundingsOf = (source: Pick<RecordSource, 'get'>, propertyId: string): Surroundings => ({
  property: findRow(source, 'Property', propertyId),
  nameOf: (userId) => nameOf(source, userId),
  isPerPerson: (menuItemId) => !!findRow(source, 'MenuItem', menuItemId)?.perPerson,
});

const FILLED_IN = new Map<string, [string, unknown][]>(
  keysOf(ENTITIES).map((entity) => [entity, Object.entries(defaultsOf(entity))]),
);

/** Returns the record itself if it needs nothing. */
export function upgradeRecord(record: Stored, surroundings: Surroundings): Stored {
  const missing = FILLED_IN.get(record.entity)?.filter(([field]) => !(field in record.fields)) ?? [];
  const filled = missing.length > 0 ? withFields(record, { ...record.fields, ...Object.fromEntries(missing) }) : record;
  if (filled.entity === 'EventOrder') return withFields(filled, upgradeOrder(filled.fields, surroundings));
  if (filled.entity === 'EventMenuLine' && !Object.hasOwn(record.fields, 'perPerson'))
    return withFields(filled, { ...filled.fields, perPerson: surroundings.isPerPerson(filled.fields.menuItemId) });
  if (filled.entity !== 'VenueBlock' || !surroundings.property) return filled;
  const { timezone } = surroundings.property;
  return withFields(filled, anchored(withClock(filled.fields, timezone), timezone));
}

const withFields = (record: Stored, fields: object): Stored =>
  fields === record.fields ? record : ({ ...record, fields } as Stored);

const withClock = <T extends Span>(block: T, zone: string) =>
  ('localStart' in block ? block : { ...block, ...firstReleaseClock(block, zone) }) as T &
    ReturnType<typeof firstReleaseClock>;

/** A save that 0.1.0 queued was typed under the property as the device held it then. */
export function upgradeSave<S extends Save>(save: S, { property }: Surroundings): S {
  if (save.typedUnder || !property) return save;
  const { currency, timezone } = property;
  const upgrade = (change: Change): Change =>
    change.entity === 'VenueBlock' && 'start' in change.fields
      ? { ...change, fields: withClock(change.fields as Change['fields'] & Span, timezone) }
      : change;
  return { ...save, typedUnder: { currency, timezone }, changes: save.changes.map(upgrade) };
}
