import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { gala, patch } from '../../../test/support/changes';
import { scratchFolder, startServer } from '../../../test/support/server';
import { Database } from './database';
import { MIGRATIONS } from './schema';

const server = await startServer();
const file = join(scratchFolder(), 'banquet.db');

/** The server's rows under the indexes of an earlier step, whose tables are the same. */
function copyAsOf(migrations) {
  const sqlite = new Sqlite(file);
  sqlite.exec([...MIGRATIONS.slice(0, migrations), `PRAGMA user_version = ${migrations}`].join(';'));
  sqlite.prepare('ATTACH ? AS live').run(server.database.file);
  for (const table of sqlite.prepare(`SELECT name FROM main.sqlite_schema WHERE type = 'table'`).pluck().all())
    sqlite.exec(`INSERT OR REPLACE INTO main.${table} SELECT * FROM live.${table}`);
  const rows = sqlite.prepare('SELECT id, entity, event_id AS eventId FROM main.records ORDER BY event_id, seq').all();
  sqlite.close();
  return rows;
}

test('a database with two indexes by event opens whole, and downloads in the same order', async () => {
  const hotel = await server.openHotel();
  const sales = await hotel.as('sales');
  const [first, second] = [gala(hotel, '2027-03-01 18:00-22:00'), gala(hotel, '2027-03-02 18:00-22:00')];
  await sales.save(...first, ...second);
  await hotel.dispatched(first[0]);
  await sales.save(patch(first[0], { pax: 90 }));
  const rows = copyAsOf(5);

  const database = new Database(file);
  onTestFinished(() => database.close());
  const store = database.records(hotel.property.id);
  const idsOf = (records) => records.map(({ id }) => id);
  const pulled = (rows) => [...rows].map(({ json }) => JSON.parse(json).id);
  const outset = { eventId: '', seq: 0 };
  const sent = rows.filter(({ entity }) => entity !== 'EventSchedule');
  const isHistory = ({ entity }) => entity === 'HistoryEntry';

  expect(pulled(store.byEventAfter(outset, true))).toEqual(idsOf(sent));
  expect(pulled(store.byEventAfter(outset, false))).toEqual(idsOf(sent.filter((row) => !isHistory(row))));
  expect(pulled(store.historyAfter(outset, store.lastSeq()))).toEqual(idsOf(sent.filter(isHistory)));
  expect(idsOf(store.ofEvent(first[0].id))).toEqual(
    idsOf(rows.filter((row) => row.eventId === first[0].id && !isHistory(row))),
  );
});
