import type { Department, OrderStatus } from '../words/vocabulary';
import type { OutdatingCause } from './outdating';
import type { OrderSnapshot, Signatures } from './snapshot';

export interface OrderFields {
  eventId: string;
  /** Null on a device until the server has issued it. */
  number: string | null;
  revision: number;
  snapshot: OrderSnapshot;
  status: OrderStatus;
  outdated: boolean;
  outdatedBy: OutdatingCause[];
  cancelled: boolean;
  /** When it was last outdated, cancelled or reinstated, or stopped being safe to carry on with. */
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
