import type { Counts } from '../../rules/booking/functions';
import type { CalendarScope } from '../../rules/records/calendar-link';
import { OPEN_STATUSES } from '../../rules/records/vocabulary';
import type { Span } from '../../rules/time/property-time';
import type { LanguageCode } from '../../words/languages';
import type { Connection } from './connection';
import { HISTORY } from './schema';

export interface CalendarLink {
  userId: string;
  scope: CalendarScope;
  language: LanguageCode;
}

/** All that a calendar is told of a function. */
export interface CalendarEntry extends Span, Counts {
  id: string;
  date: string;
  eventName: string;
  functionName: string;
  venueName: string;
  eventPax: number;
  status: (typeof OPEN_STATUSES)[number];
  /** How often it or its event has been changed. */
  edits: number;
  changedAt: string;
}

interface CalendarQuery {
  propertyId: string;
  /** Null for everyone's. */
  ownerId: string | null;
  onlyDefinite: boolean;
  /** The hotel's dates, both included. */
  from: string;
  until: string;
  today: string;
  most: number;
}

const LINK = 'SELECT user_id AS userId, scope, language FROM calendar_links';

/** Each user's calendar link, and what it shows. */
export class CalendarStore {
  constructor(private readonly connection: Connection) {}

  replaceLink({ userId, scope, language }: CalendarLink, secretHash: string): void {
    this.connection
      .sql('INSERT OR REPLACE INTO calendar_links VALUES (?, ?, ?, ?)')
      .run(userId, secretHash, scope, language);
  }

  linkOf(userId: string): CalendarLink | undefined {
    return this.connection.sql<CalendarLink>(`${LINK} WHERE user_id = ?`).get(userId);
  }

  findLink(secretHash: string): CalendarLink | undefined {
    return this.connection.sql<CalendarLink>(`${LINK} WHERE secret_hash = ?`).get(secretHash);
  }

  endLink(userId: string): void {
    this.connection.sql('DELETE FROM calendar_links WHERE user_id = ?').run(userId);
  }

  endAllLinks(): void {
    this.connection.sql('DELETE FROM calendar_links').run();
  }

  /** Nearest to today first. The index has instants, so it is asked with a margin that covers every time zone. */
  entries({ onlyDefinite, ...query }: CalendarQuery): CalendarEntry[] {
    return this.connection
      .sql<CalendarEntry>(
        `SELECT id, start, "end", date, eventName, functionName, venueName, pax, guaranteed, eventPax, status, edits, coalesce((
           SELECT fields ->> 'at' FROM records INDEXED BY records_by_file
           WHERE property_id = :propertyId AND event_id = eventId AND ${HISTORY} ORDER BY seq DESC LIMIT 1
         ), updatedAt) AS changedAt
         FROM (
           SELECT block.id, block.fields ->> 'start' AS start, block.fields ->> 'end' AS "end",
             substr(block.fields ->> 'localStart', 1, 10) AS date, block.fields ->> 'name' AS functionName,
             venue.fields ->> 'name' AS venueName, event.id AS eventId, event.fields ->> 'name' AS eventName,
             block.fields ->> 'pax' AS pax, block.fields ->> 'guaranteed' AS guaranteed, event.fields ->> 'pax' AS eventPax,
             event.fields ->> 'status' AS status, event.fields ->> 'updatedAt' AS updatedAt,
             block.version + event.version - 2 AS edits
           FROM records venue INDEXED BY entries_by_name
           CROSS JOIN records block INDEXED BY blocks_by_venue
           CROSS JOIN records event ON event.id = block.event_id
           WHERE venue.property_id = :propertyId AND venue.event_id = '' AND venue.entity = 'Venue'
             AND block.entity = 'VenueBlock' AND block.fields ->> 'venueId' = +venue.id
             AND block.fields ->> 'start' BETWEEN date(:from, '-1 day') AND date(:until, '+2 days')
             AND block.fields ->> 'deleted' IS NULL AND date BETWEEN :from AND :until
             AND status IN (SELECT value FROM json_each(:statuses))
             AND (:ownerId IS NULL OR event.fields ->> 'ownerId' = :ownerId)
           ORDER BY abs(unixepoch(date) - unixepoch(:today)), start, block.id LIMIT :most
         ) ORDER BY abs(unixepoch(date) - unixepoch(:today)), start, id`,
      )
      .all({ ...query, statuses: JSON.stringify(onlyDefinite ? ['definite'] : OPEN_STATUSES) });
  }
}
