// A final bill as it is stored.
import type { Category } from '../money/categories';
import type { Bill, Rates } from '../money/rates';
import type { LocalSpan } from '../time/property-time';
import type { Signature } from './order-fields';

export interface BilledFunction extends LocalSpan {
  id: string;
  name: string;
  venueName: string;
  expected: number;
  guaranteed: number | null;
  actual: number | null;
}

export interface BilledLine {
  /** The block, line or adjustment that it was taken from. A shortfall has the event's. */
  id: string;
  kind: 'rental' | 'menu' | 'requirement' | 'adjustment' | 'shortfall';
  /** Null for the whole event. */
  blockId: string | null;
  /** A rental's is its venue's, and a shortfall has none. */
  name: string;
  /** Null unless it is a menu line or a requirement. */
  ordered: number | null;
  onConsumption: boolean;
  quantity: number;
  unitPrice: string;
  amount: string;
  /** Adds up to `amount`. */
  byCategory: Partial<Record<Category, string>>;
}

/** Its lines add up to `total`, and their categories to `net`. */
export interface BillSnapshot extends Bill {
  propertyName: string;
  currency: string;
  name: string;
  clientName: string;
  billingNote: string;
  ownerName: string;
  cancelled: boolean;
  rates: Rates | null;
  blocks: BilledFunction[];
  lines: BilledLine[];
  minimumSpend: string | null;
  shortfall: string;
}

export interface FinalBillFields {
  eventId: string;
  revision: number;
  snapshot: BillSnapshot;
  reopened: boolean;
  createdAt: string;
  signatures: { closed: Signature; reopened?: Signature };
}
