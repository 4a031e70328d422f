// What a device keeps of work that the server has lost, and what the two say to each other about it.
import type { Change, Save, Stored } from '../records/records';
import type { Lineage } from './lineage';

export const IDS_PER_REQUEST = 10_000;

/** A record with the seq at which it was written, or a later one. */
export type Numbered = Stored & { seq?: number };

/** One event, or one record outside events, as a device held it when the server went back. */
export interface Kept {
  key: string;
  subjectId: string;
  lineage: Lineage;
  records: Numbered[];
  /** The users and catalogue entries that it names, and which the server may have lost too. */
  named: Stored[];
  /** Whether this device has given it back. */
  sent?: boolean;
}

/** What the server knows of a record of a lost history. */
export interface Past {
  /** The version that it has now, or 0. */
  version: number;
  /** Its fields when the histories parted, with what has been given back since. Missing if it came later. */
  base?: Record<string, unknown>;
  /** The highest version of that history which a device has given back, or 0. */
  givenBack: number;
}

export interface Comparison {
  /** The last seq that both histories share. Null once an admin has ended recovery. */
  sharedUpTo: number | null;
  pasts: Record<string, Past>;
}

/** A record's version in the lost history, and the server's version that it was compared with. */
export type Offered = Omit<Change, 'fields'> & { seen: number };

export interface RecoveredSave extends Save {
  lineage: Lineage;
  /** Every record that the save speaks for, changed or not. */
  offered: Offered[];
  /** Whether a definite whose room has been sold again becomes tentative. Otherwise the save is refused. */
  givesWay: boolean;
}

export interface RecoveryStatus {
  /** When the server was restored, or first heard of lost work. Null if that is long ago or recovery was ended. */
  since: string | null;
}
