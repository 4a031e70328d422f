// An order as it is stored.
import type { Bill } from '../money/rates';
import type { LocalSpan } from '../time/property-time';
import type { ChangeKind } from './declarations';
import type { PrintedValues } from './declared';
import type { ContentEntity } from './entities';
import type { Department, OrderStatus } from './vocabulary';

interface FrozenPart {
  /** The block or line that it was taken from. Null in an order that 0.1.0 generated. */
  id: string | null;
}

type MenuValues = PrintedValues<'EventMenuLine'>;
type RequirementValues = PrintedValues<'EventRequirement'>;

export type FrozenBlock = FrozenPart & PrintedValues<'VenueBlock'>;

/** What menu lines and requirements both have. */
export type FrozenLine = FrozenPart &
  Pick<MenuValues, keyof MenuValues & keyof RequirementValues> & { name: string; amount: string };

export interface FrozenDish {
  description: string;
  /** Null for a custom line, and missing in an order from before 0.2.1. */
  menuItemId?: string | null;
}

export interface OrderSnapshot extends Bill, PrintedValues<'Event'> {
  format: number;
  propertyName: string;
  currency: string;
  timezone: string;
  blocks: FrozenBlock[];
  menu: (FrozenLine & FrozenDish & Omit<MenuValues, 'menuItemId'>)[];
  requirements: (FrozenLine & RequirementValues)[];
}

/** Who took a step, and when by the hotel's clock. */
export interface Signature {
  name: string;
  at: string;
}

export type Signatures = { generated: Signature } & Partial<Record<'submitted' | 'approved' | 'rejected', Signature>>;

/** Enough of a function to name it, even once it is gone. */
export type Place = Pick<FrozenBlock, 'id' | 'name' | 'venueName' | 'localStart' | 'localEnd'>;

/** What an order works out, and no field holds. */
export type DerivedField = 'total' | 'service' | 'tax' | 'payable' | 'description' | 'when' | 'function';

export type ChangedField = { [E in ContentEntity]: keyof PrintedValues<E> }[ContentEntity] | DerivedField;
export type ChangedValue = string | number | boolean | LocalSpan | Place | null;

export type Edit = { step: 'changed'; field: ChangedField; was: ChangedValue; is: ChangedValue };

/** Of a line if it has one, else of a function if it has a place, else of the event. */
export type OrderChange = (Edit | { step: 'added' | 'removed' }) & {
  place: Place | null;
  line?: Pick<FrozenLine & RequirementValues, 'id' | 'name' | 'quantity' | 'time' | 'note' | 'department'>;
};

export interface OrderChanges {
  /** The revision that they are measured from. */
  since: number;
  /** The event's own first, then function by function, then the whole event's lines. */
  list: OrderChange[];
}

/** An order that 0.1.0 outdated has the cause `unknown`. */
export type OutdatingCause = ChangeKind | 'reinstated' | 'revision' | 'restore' | 'unknown';

export interface OrderFields {
  eventId: string;
  /** Null on a device until the server has issued it. */
  number: string | null;
  revision: number;
  snapshot: OrderSnapshot;
  /** Null if no revision had been dispatched before it, or if a release before 0.2.0 generated it. */
  changes: OrderChanges | null;
  status: OrderStatus;
  outdated: boolean;
  outdatedBy: OutdatingCause[];
  /** The dates that the event has now, if they are not the snapshot's. Operations hold no event to read them from. */
  newDates: string[];
  cancelled: boolean;
  /** When it was last outdated, cancelled, reinstated or given other dates, or stopped being safe to carry on with. */
  markedAt: string | null;
  /** Whose save first outdated it. */
  outdatedByUser: string | null;
  createdAt: string;
  submittedBy: string | null;
  submittedAt: string | null;
  approvedBy: string | null;
  approvedAt: string | null;
  rejectedBy: string | null;
  rejectedAt: string | null;
  signatures: Signatures;
  comment: string | null;
  departments: Department[];
}
