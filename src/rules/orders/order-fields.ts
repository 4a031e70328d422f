import type { Department, OrderStatus } from '../words/vocabulary';
import type { OrderChanges } from './order-changes';
import type { OutdatingCause } from './outdating';
import type { OrderSnapshot, Signatures } from './snapshot';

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
