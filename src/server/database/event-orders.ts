import type { Connection } from './connection';
import { NOT_HISTORY } from './schema';

/** The date of the last function in each of an event's dispatched orders. */
export const orderedUntil = (connection: Connection, propertyId: string, eventId: string): string[] =>
  connection
    .sql<string>(
      `SELECT substr(value ->> '$.blocks[#-1].localStart', 1, 10)
       FROM records INDEXED BY records_by_file JOIN frozen ON record_id = id AND field = 'snapshot'
       WHERE property_id = ? AND event_id = +? AND ${NOT_HISTORY}
         AND entity = 'EventOrder' AND fields ->> 'status' = 'dispatched'`,
    )
    .pluck()
    .all(propertyId, eventId);

/** An event's orders and acknowledgements that have not changed since a seq. */
export const orderRecordIdsUpTo = (
  connection: Connection,
  propertyId: string,
  eventId: string,
  seq: number,
): string[] =>
  connection
    .sql<string>(
      `SELECT id FROM records INDEXED BY records_by_file
       WHERE property_id = ? AND event_id = +? AND ${NOT_HISTORY}
         AND entity IN ('EventOrder', 'Acknowledgement') AND seq <= ?`,
    )
    .pluck()
    .all(propertyId, eventId, seq);
