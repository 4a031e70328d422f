import type { Connection } from './connection';

export const eventIdsIn = (connection: Connection, propertyId: string): string[] =>
  connection
    .sql<string>(`SELECT id FROM records WHERE property_id = ? AND entity = 'Event' ORDER BY seq`)
    .pluck()
    .all(propertyId);
