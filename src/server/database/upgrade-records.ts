import { rescheduled } from '../../rules/orders/schedule';
import { eventFile } from '../../rules/records/event-file';
import { frozenFields } from '../../rules/records/frozen';
import { nameKeyOf } from '../../rules/records/name-index';
import type { Stored } from '../../rules/records/records';
import { surroundingsOf, upgradeRecord } from '../../rules/upgrade/upgrade';
import type { RecordStore } from './record-store';

const instantsOf = ({ entity, fields }: Stored) => (entity === 'VenueBlock' ? fields.start + fields.end : '');

/** Devices fill in their own copies, so a record is sent again only if new zone rules have moved its hold on a room. */
export function upgradeRecords(store: RecordStore): void {
  const surroundings = surroundingsOf(store, store.propertyId);
  const eventIds = new Set<string>();
  for (const record of store.allButHistory()) {
    if (record.entity === 'Event') eventIds.add(record.id);
    const upgraded = upgradeRecord(record, surroundings);
    if (instantsOf(upgraded) !== instantsOf(record)) store.put({ ...upgraded, version: record.version + 1 });
    // Earlier releases kept what is frozen inside its record, and had no index of names. Writing it mends both.
    else if (upgraded !== record || frozenFields(record).length > 0 || nameKeyOf(record) !== null)
      store.rewrite(upgraded);
  }
  for (const id of eventIds)
    for (const schedule of rescheduled(store, eventFile(store.ofEvent(id)))) store.put(schedule);
}
