import { setImmediate } from 'node:timers/promises';
import { morningOf } from '../../rules/notices/reminders';
import { LONGEST_BLOCK_MINUTES, minutesLater } from '../../rules/records/locks';
import { remembered } from '../../rules/records/remembered';
import type { Account } from '../database/account-store';
import type { Database } from '../database/database';
import type { Subscription } from '../database/push-store';
import { NoticeReader } from './notice-reader';

/**
 * Queues the notices that each subscription has not had, and says which sign-ins got any. It follows the records and
 * not the saves, so a save does no work for it, and what was written before a restart or by a command is found too.
 */
export async function queuePushes(database: Database, now: Date): Promise<Set<string>> {
  const readers = new Map<string, NoticeReader>();
  const writes: (() => string[])[] = [];
  for (const subscription of database.pushes.subscriptions(now)) {
    const account = database.accounts.byId(subscription.userId);
    if (!account) continue;
    const { propertyId } = account.user;
    const reader = remembered(readers, propertyId, () => new NoticeReader(database.records(propertyId), now));
    const write = await look(database, subscription, account, reader, now);
    if (write) writes.push(write);
  }
  return new Set(writes.length > 0 ? database.transaction(() => writes.flatMap((write) => write())) : []);
}

/** Returns how to store what it found, or nothing if neither the records nor the day have changed. */
async function look(
  { pushes }: Database,
  subscription: Subscription,
  { user, cursorKey }: Account,
  reader: NoticeReader,
  now: Date,
) {
  const { seq, around } = reader;
  const { sessionId } = subscription;
  // What stood before a subscription, or before a change of role, is no news.
  const isFirst = subscription.cursorKey !== cursorKey;
  const looksAtAll = isFirst || subscription.date !== around.today.date;
  if (!looksAtAll && subscription.seq === seq) return undefined;

  const earliestStart = minutesLater(around.today.start, -LONGEST_BLOCK_MINUTES);
  const eventIds = [
    ...new Set([
      ...(looksAtAll ? pushes.eventsStartingAfter(user.propertyId, earliestStart) : []),
      ...(looksAtAll ? pushes.eventsWithSomethingDue(user.propertyId, around.today.date) : []),
      // A notice can outlast its event, and would be pushed again if it were forgotten.
      ...(looksAtAll ? pushes.eventsToldOf(sessionId) : []),
      ...(isFirst ? [] : pushes.eventsChangedAfter(user.propertyId, subscription.seq)),
    ]),
  ];
  const notices = await reader.noticesOf(user, eventIds);
  // Saves get their turn between one subscription and the next.
  await setImmediate();
  return () => {
    if (looksAtAll)
      pushes.keepOnly(
        sessionId,
        notices.map(({ key }) => key),
      );
    // An overdue reminder that turns up at night waits for the morning too.
    const morning = Date.parse(morningOf(around.today.date, around.zone));
    const added = notices.filter((notice) => {
      const { notifiesAt } = notice;
      const isNews = !isFirst || (!!notifiesAt && notifiesAt > now.toISOString());
      return pushes.add(sessionId, notice, isNews ? 'queued' : 'skipped', notifiesAt ? morning : 0);
    });
    pushes.advance(sessionId, { seq, date: around.today.date, cursorKey });
    return added.length > 0 && !isFirst ? [sessionId] : [];
  };
}
