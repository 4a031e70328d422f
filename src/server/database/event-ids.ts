import type { Stored } from '../../rules/records/records';
import type { Connection } from './connection';
import { NOT_HISTORY } from './schema';

export const eventIdsIn = (connection: Connection, propertyId: string): string[] =>
  connection
    .sql<string>(`SELECT id FROM records WHERE property_id = ? AND entity = 'Event' ORDER BY seq`)
    .pluck()
    .all(propertyId);

/** By the first start of each, and then in the order of their last change. */
export const eventIdsByStart = (connection: Connection, propertyId: string): string[] =>
  connection
    .sql<string>(
      `SELECT id FROM records event WHERE property_id = ? AND entity = 'Event' ORDER BY (
         SELECT min(fields ->> 'start') FROM records INDEXED BY records_by_file
         WHERE property_id = event.property_id AND event_id = event.id AND ${NOT_HISTORY}
           AND entity = 'VenueBlock' AND fields ->> 'deleted' IS NULL
       ), seq`,
    )
    .pluck()
    .all(propertyId);

/** An event without its orders, which are most of its size. */
export const bookingRecords = (connection: Connection, propertyId: string, eventId: string): Stored[] =>
  connection
    .sql<Omit<Stored, 'fields'> & { fields: string }>(
      `SELECT entity, id, version, fields FROM records INDEXED BY records_by_file
       WHERE event_id = +? AND property_id = ? AND ${NOT_HISTORY} AND entity NOT IN ('EventOrder', 'Acknowledgement')`,
    )
    .all(eventId, propertyId)
    .map((record) => ({ ...record, fields: JSON.parse(record.fields) as unknown }) as Stored);
