// Cookies outlive the eviction of a site's storage, so only one of them can tell that unsent work has gone with it.

const YEAR_SECONDS = 365 * 86_400;

type Tally = 'unsent' | 'lost';

export const readTally = (userId: string, tally: Tally): number =>
  Number(new RegExp(`banquet-${tally}-${userId}=(\\d+)`).exec(document.cookie)?.[1] ?? 0);

export function writeTally(userId: string, tally: Tally, count: number): void {
  // A write makes the next read wait for another process.
  if (count === 0 && readTally(userId, tally) === 0) return;
  document.cookie = `banquet-${tally}-${userId}=${count}; path=/; samesite=strict; max-age=${count > 0 ? YEAR_SECONDS : 0}`;
}
