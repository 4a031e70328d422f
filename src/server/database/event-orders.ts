import type { Connection } from './connection';

/** The date of the last function in each of an event's dispatched orders. */
export const orderedUntil = (connection: Connection, eventId: string): string[] =>
  connection
    .sql<string>(
      `SELECT substr(value ->> '$.blocks[#-1].localStart', 1, 10)
       FROM records INDEXED BY records_by_event JOIN frozen ON record_id = id AND field = 'snapshot'
       WHERE event_id = +? AND entity <> 'HistoryEntry' AND entity = 'EventOrder' AND fields ->> 'status' = 'dispatched'`,
    )
    .pluck()
    .all(eventId);

/** An event's orders and acknowledgements that have not changed since a seq. */
export const orderRecordIdsUpTo = (connection: Connection, eventId: string, seq: number): string[] =>
  connection
    .sql<string>(
      `SELECT id FROM records INDEXED BY records_by_event
       WHERE event_id = +? AND entity <> 'HistoryEntry' AND entity IN ('EventOrder', 'Acknowledgement') AND seq <= ?`,
    )
    .pluck()
    .all(eventId, seq);
