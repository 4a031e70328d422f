import type { Message } from '../../words/message';
import { mayAcknowledge, mayApprove, mayBook } from '../records/permissions';
import type { RecordSource } from '../records/record-source';
import { keysOf, type Role } from '../records/vocabulary';
import type { Today } from '../time/property-time';

/** Each kind's tab, and the roles that can get it. */
const KINDS = {
  reverted: { tab: 'events', concerns: mayBook },
  replaced: { tab: 'events', concerns: mayBook },
  expired: { tab: 'events', concerns: mayBook },
  /** Another option waits behind the user's, a definite has its room, or it has become first. */
  queued: { tab: 'events', concerns: mayBook },
  taken: { tab: 'events', concerns: mayBook },
  first: { tab: 'events', concerns: mayBook },
  followUp: { tab: 'events', concerns: mayBook },
  guarantee: { tab: 'events', concerns: mayBook },
  payment: { tab: 'events', concerns: mayBook },
  submitted: { tab: 'approvals', concerns: mayApprove },
  rejected: { tab: 'approvals', concerns: mayBook },
  /** Outdated or cancelled while it awaited approval. */
  withdrawn: { tab: 'approvals', concerns: mayBook },
  cancelled: { tab: 'approvals', concerns: mayAcknowledge },
  outdated: { tab: 'approvals', concerns: mayAcknowledge },
  dispatched: { tab: 'approvals', concerns: mayAcknowledge },
} as const;

export type NoticeKind = keyof typeof KINDS;
export type NoticeTab = (typeof KINDS)[NoticeKind]['tab'];

export const NOTICE_KINDS = keysOf(KINDS);
export const tabOf = (kind: NoticeKind): NoticeTab => KINDS[kind].tab;
export const kindsFor = (role: Role): NoticeKind[] => NOTICE_KINDS.filter((kind) => KINDS[kind].concerns(role));

/** The kinds that a date sets off. */
export const REMINDER_KINDS: readonly NoticeKind[] = ['expired', 'followUp', 'guarantee', 'payment'];

export interface Notice {
  /** Names the occurrence, so that dismissing one does not hide the next for the same event. Dismissals store it. */
  key: string;
  kind: NoticeKind;
  eventId: string;
  /** The app's address of its subject. */
  path: string;
  /** When its event is next in the house. */
  start: string;
  /** Missing for an order that awaits this user's approval or acknowledgement: its row in the list says that. */
  text?: Message;
  /** For a lock screen, so with no price or note. */
  headline: Message;
  subject: Message;
  /** Asks only to be read: Setup's copy, or a change of billing alone. */
  forInformation?: boolean;
  /** For a reminder: the morning before which it raises no notification. */
  notifiesAt?: string;
  clashGone?: boolean;
}

export interface Around {
  source: RecordSource;
  today: Today;
  zone: string;
}

/** The keys that a user has dismissed since some point, and the point that they lead up to. */
export interface Dismissals {
  keys: string[];
  upTo: number;
}

export const KEYS_PER_REQUEST = 1000;
