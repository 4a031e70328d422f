import { expect } from 'vitest';
import { Coverage } from '../../src/app/data/coverage';
import { wholeHistory } from '../../src/app/data/earlier-history';

/** An event or a history that a device calls whole lacks nothing that the server had when the download began. */
export async function checkVouchedFor({ database, signIn }, server, count) {
  const { state, ids, files, histories } = await database.transaction('r', database.tables, async () => {
    const ids = await database.files.toCollection().primaryKeys();
    const [files, histories] = [await database.readFiles(ids), await database.readFiles(ids, database.history)];
    return { state: await database.syncState(), ids, files, histories };
  });
  const [epoch, newest, , , upTo = newest] = state.cursor.slice(state.cursor.indexOf('-') + 1).split('.');
  if (signIn.user.role === 'operations' || !server.epochs.hasReached(`${epoch}.${newest}`)) return;

  const rows = server
    .sql(`SELECT id, event_id AS eventId, entity FROM records WHERE seq <= ? AND entity <> 'EventSchedule'`)
    .all(Number(upTo));
  const lacking = (eventId, held, isHistory) =>
    rows
      .filter((row) => row.eventId === eventId && (row.entity === 'HistoryEntry') === isHistory)
      .filter((row) => !held.some(({ id }) => id === row.id));
  for (const [index, eventId] of ids.entries()) {
    const file = files[index];
    if (!file.some(({ entity }) => entity === 'Event') || !new Coverage(state, 'all').isWhole(eventId, file)) continue;
    expect(lacking(eventId, file, false), 'a whole event').toEqual([]);
    const history = wholeHistory({ ...state, eventId, entries: histories[index] }, file);
    if (history) expect(lacking(eventId, history, true), 'a whole history').toEqual([]);
    if (state.historyFrom !== null) count(history ? 'histories vouched for early' : 'histories not here yet');
  }
}
