// A user's functions as an iCalendar file.
import { setImmediate } from 'node:timers/promises';
import ical, { escape, type ICalEventData, ICalEventStatus, ICalEventTransparency } from 'ical-generator';
import { headCount } from '../../rules/booking/functions';
import { earliestScheduled } from '../../rules/orders/schedule';
import { groupBy } from '../../rules/records/group-by';
import { mayBook } from '../../rules/records/permissions';
import { findRow } from '../../rules/records/record-source';
import type { Actor } from '../../rules/records/records';
import { addMonths, clockAt } from '../../rules/time/property-time';
import { loadLanguage } from '../../words/languages';
import { type Speaker, speakerFor } from '../../words/speaker';
import type { CalendarEntry, CalendarLink } from '../database/calendar-store';
import type { Database } from '../database/database';

/** Google is reported to drop entries past this size. */
export const MOST_BYTES = 1_000_000;
/** More than can fit, since no entry is under 200 bytes. */
const MOST_ENTRIES = MOST_BYTES / 200;
const REFRESH_SECONDS = 3600;
const END = 'END:VCALENDAR';

/** The format allows no control character but a tab and an escaped line break. */
const printable = (text: string): string => text.replace(/[^\P{Cc}\t\r\n]/gu, '');

function calendarEvent(entry: CalendarEntry, { t, list }: Speaker): ICalEventData {
  const isDefinite = entry.status === 'definite';
  const status = t(`terms.status.${entry.status}`);
  const title = [entry.eventName, entry.functionName].filter(Boolean).join(' · ');
  return {
    id: entry.id,
    sequence: entry.edits,
    stamp: new Date(entry.changedAt),
    // With no time zone named, the library writes UTC, whatever the server's own zone is.
    start: new Date(entry.start),
    end: new Date(entry.end),
    // Most calendars show no sign of STATUS, and an option must not pass for a sale.
    summary: printable(isDefinite ? title : t('calendar.titled', { status, title })),
    location: printable(entry.venueName),
    description: list([t('terms.pax', { count: headCount(entry, { pax: entry.eventPax }) }), status], 'dots'),
    status: isDefinite ? ICalEventStatus.CONFIRMED : ICalEventStatus.TENTATIVE,
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}

/** The library folds long lines only as it writes a whole calendar. */
function written(events: ICalEventData[]): string {
  const calendar = ical({ events }).toString();
  return calendar.slice(calendar.indexOf('BEGIN:VEVENT'), calendar.lastIndexOf(END));
}

export async function feedFor(database: Database, user: Actor, link: CalendarLink, now: Date): Promise<string> {
  const { propertyId } = user;
  const { name = '', timezone = 'UTC' } = findRow(database.records(propertyId), 'Property', propertyId) ?? {};
  const today = clockAt(now.toISOString(), timezone).date;
  const entries = database.calendars.entries({
    propertyId,
    ownerId: mayBook(user.role) && link.scope === 'mine' ? user.id : null,
    onlyDefinite: !mayBook(user.role),
    from: earliestScheduled(today),
    until: addMonths(today, 12),
    today,
    most: MOST_ENTRIES,
  });
  await loadLanguage(link.language);
  const speaker = speakerFor(link.language, link.language);

  // The library escapes every text but the calendar's name.
  const empty = ical({ name: escape(printable(name), false), prodId: '//Banquet//Diary//EN', ttl: REFRESH_SECONDS });
  const parts = [empty.toString().slice(0, -END.length)];
  const ending = `${END}\r\n`;
  let bytes = Buffer.byteLength(parts.join('') + ending);
  // Whole days are left out, so that none looks emptier than it is. Saves get their turn between days.
  for (const days of groupBy(entries, ({ date }) => Math.abs(Date.parse(date) - Date.parse(today))).values()) {
    const part = written(days.map((entry) => calendarEvent(entry, speaker)));
    bytes += Buffer.byteLength(part);
    if (bytes > MOST_BYTES) break;
    parts.push(part);
    await setImmediate();
  }
  return parts.join('') + ending;
}
