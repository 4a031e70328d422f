import type { LocalSpan, Span } from '../time/property-time';
import type { FinalBillFields } from './bill-fields';
import type { PresentValues } from './declared';
import type { Values } from './inputs';
import type { OrderFields } from './order-fields';
import type { Precedence, RankNews } from './rank-fields';
import type { ScheduleFields } from './schedule-fields';
import type { Department } from './vocabulary';

interface InProperty {
  propertyId: string;
}

interface Positioned {
  /** The order in which an event's blocks and lines were added, the same on every device. */
  position: number;
}

/** Why the server made an event tentative that was saved as definite. Cleared when its status next changes. */
interface Reversion {
  at: string;
  savedBy: string;
  reason: string;
  /** If it was recovered after a loss: the owners of the definites that have been given its rooms since. */
  rivalOwnerIds?: string[];
}

/** Where `movedBy` had put a block, until a save by someone who had not seen that moved it elsewhere. */
export interface ReplacedMove extends LocalSpan {
  at: string;
  savedBy: string;
  movedBy: string;
  venueId: string;
}

interface Moves {
  /** Who last changed each part, and the version that this made. */
  lastMoves: Partial<Record<'venue' | 'times', { userId: string; version: number }>>;
  replacedMove: ReplacedMove | null;
}

export interface Recorded {
  field: string;
  /** In English, or for a field of the event as it was held. */
  oldValue: string;
  newValue: string;
  /** What a reader's own language is worded from. Releases before 0.2.0 stored none. */
  values?: { was?: object; is?: object };
}

export interface FieldsOf {
  Property: Values<'Property'>;
  Letterhead: Values<'Letterhead'> & InProperty;
  User: Values<'User'> & InProperty;
  Venue: Values<'Venue'> & InProperty;
  VenueClosure: Values<'VenueClosure'> & InProperty;
  EventType: Values<'EventType'> & InProperty;
  MenuItem: Values<'MenuItem'> & InProperty;
  /** Is never stored on the server, which makes it from the menu item for operations. */
  Dish: PresentValues<'MenuItem'>;
  RequirementItem: Values<'RequirementItem'> & InProperty;
  Event: Required<Values<'Event'>> &
    Precedence &
    InProperty & { createdAt: string; updatedAt: string; reversion: Reversion | null };
  VenueBlock: Values<'VenueBlock'> & LocalSpan & Positioned & Moves;
  EventMenuLine: Values<'EventMenuLine'> &
    Pick<Values<'MenuItem'>, 'perPerson' | 'onConsumption' | 'category' | 'components'> & {
      menuItemId: string | null;
    } & Positioned;
  EventRequirement: Values<'EventRequirement'> & Positioned;
  Payment: Values<'Payment'> & Positioned;
  Adjustment: Values<'Adjustment'> & Positioned;
  FinalBill: FinalBillFields;
  EventOrder: OrderFields;
  EventSchedule: ScheduleFields;
  RankNews: RankNews;
  Acknowledgement: { eventId: string; eventOrderId: string; department: Department; userId: string; at: string };
  HistoryEntry: Recorded & { eventId: string; userId: string | null; at: string; recovered?: true };
}

export type Entity = keyof FieldsOf;

export type Stored<E extends Entity = Entity> = {
  [K in E]: { entity: K; id: string; version: number; fields: FieldsOf[K] };
}[E];

/** A record's fields beside its id, which is handier to read than the wire shape. */
export type Row<E extends Entity> = FieldsOf[E] & { id: string; version: number };

// Angular compiles a spread into a slow helper, and this runs for every record of a first sync.
export const rowOf = <E extends Entity>({ id, version, fields }: Stored<E>): Row<E> =>
  Object.assign({ id, version }, fields);

export const rowsOf = <E extends Entity>(records: readonly Stored[], entity: E): Row<E>[] =>
  records.filter((record) => record.entity === entity).map((record) => rowOf(record as Stored<E>));

export type Order = Row<'EventOrder'>;

export type Line = Row<'EventMenuLine'> | Row<'EventRequirement'>;

export interface Change {
  entity: string;
  id: string;
  version: number;
  fields: Record<string, unknown>;
}

export type Actor = FieldsOf['User'] & { id: string };

export type TypedUnder = Pick<FieldsOf['Property'], 'currency' | 'timezone'>;

export interface Save {
  saveId: string;
  changes: Change[];
  /** The property as the author's device held it. */
  typedUnder?: TypedUnder;
}

export interface Page {
  records: Stored[];
  cursor: string;
  more: boolean;
  reset: boolean;
  /** On the page that completes the upcoming bookings: the date from which the device now has every block. */
  heldFrom?: string;
  /** On each page of a department whose download left out old orders: the date from which it has them all. */
  ordersFrom?: string;
}

/** The event that a record belongs to; undefined for the property, its users and its catalogues. */
export function eventIdOf(record: Stored): string | undefined {
  if (record.entity === 'Event') return record.id;
  return 'eventId' in record.fields ? record.fields.eventId : undefined;
}

export const ascending = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const byStart = (a: Span, b: Span): number => ascending(a.start, b.start);

/** Field values are JSON, so their text is their identity. */
export const sameValue = (a: unknown, b: unknown): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

/** The very same items, in the same order. */
export const sameItems = <Item>(a: readonly Item[], b: readonly Item[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);
