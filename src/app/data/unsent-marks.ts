// What a device remembers of unsent work outside the database that holds it.
import type { SignIn } from './api';

const WAITING_KEY = 'banquet.waiting';
const YEAR_SECONDS = 365 * 86_400;

export interface WaitingWork {
  name: string;
  count: number;
}

const waitingByUser = () => JSON.parse(localStorage.getItem(WAITING_KEY) ?? '{}') as Record<string, WaitingWork>;

/** The work of users who are not signed in. */
export const waitingWork = (): WaitingWork[] => Object.values(waitingByUser());

export function noteWaitingWork({ user }: SignIn, count: number): void {
  const { [user.id]: _earlier, ...others } = waitingByUser();
  const waiting = count > 0 ? { ...others, [user.id]: { name: user.displayName, count } } : others;
  localStorage.setItem(WAITING_KEY, JSON.stringify(waiting));
}

// Cookies outlive the eviction of a site's storage, so only one of them can tell that work has gone with it.
type Tally = 'unsent' | 'lost';

export const readTally = ({ user }: SignIn, tally: Tally): number =>
  Number(new RegExp(`banquet-${tally}-${user.id}=(\\d+)`).exec(document.cookie)?.[1] ?? 0);

export function writeTally({ user }: SignIn, tally: Tally, count: number): void {
  document.cookie = `banquet-${tally}-${user.id}=${count}; path=/; samesite=strict; max-age=${count > 0 ? YEAR_SECONDS : 0}`;
}
