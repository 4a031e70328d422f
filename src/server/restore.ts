import { randomUUID } from 'node:crypto';
import { outdateAfterRestore } from '../rules/save/restore';
import { DAY_MS } from '../rules/time/property-time';
import type { Database } from './database/database';

const LEAST_NUMBERS_SKIPPED = 1000;

const yearOf = (time: number) => new Date(time).getUTCFullYear();

/** Turns a backup into the live database, and says how many order numbers it skipped. Does nothing to any other. */
export function takeOverFromBackup(database: Database, now: Date): { numbersSkipped: number } | undefined {
  const takenAt = Date.parse(database.setting('backupTakenAt'));
  if (Number.isNaN(takenAt)) return undefined;
  // The jump grows by the minute, so that a later restore of the same backup lands beyond this one's numbers.
  const numbersSkipped = LEAST_NUMBERS_SKIPPED + Math.max(0, Math.floor((now.getTime() - takenAt) / 60_000));
  const context = { now: now.toISOString(), newId: randomUUID };

  database.transaction(() => {
    for (const propertyId of database.propertyIds()) {
      const store = database.records(propertyId);
      // Numbers may be on paper for any year since the backup. A day's margin covers every time zone.
      for (let year = yearOf(takenAt - DAY_MS); year <= yearOf(now.getTime() + DAY_MS); year++)
        store.takeOrderNumber(year, numbersSkipped);
      store.retireOrderNumbers();
      database.recovery(propertyId).begin(now);
      for (const eventId of store.eventIdsWithOrders())
        for (const record of outdateAfterRestore(store.ofEvent(eventId), context)) store.put(record);
    }
    database.accounts.endAllSessions();
    database.calendars.endAllLinks();
    database.draw('cursorKey');
    database.set('backupTakenAt', '');
    database.set('restoredAt', context.now);
  });
  return { numbersSkipped };
}
