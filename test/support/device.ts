import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import { Api } from '../../src/app/data/api';
import { LocalDatabase } from '../../src/app/data/local-database';
import { Store } from '../../src/app/data/store';
import { Sync } from '../../src/app/data/sync';
import { overHttp } from './client';

/** One tab of the real sync client. Tabs that share a `disk` are on one device. */
export async function openTab(
  signIn,
  { disk = new IDBFactory(), transport = overHttp, now = () => new Date('2027-01-05T12:00:00Z') } = {},
) {
  const database = new LocalDatabase(signIn, { indexedDB: disk, IDBKeyRange });
  const store = new Store(database, signIn.user, now);
  const sync = new Sync(database, new Api(transport, signIn));
  await store.start({ start: '2027-01-01', end: '2027-01-14' });
  return {
    disk,
    database,
    store,
    sync,
    save: (event, ...changes) => store.save([{ eventId: event.id, title: 'Test', changes }]),
    /** Syncs, and then fetches what a first download leaves for last. */
    async syncAll() {
      await sync.run();
      await sync.pullHistory();
    },
    async view() {
      await store.loadAll();
      await store.refresh();
      return store.view$.value;
    },
    async records() {
      const read = async (table) => (await database.readFiles(await table.toCollection().primaryKeys(), table)).flat();
      const files = await read(database.files);
      const filed = byId(files);
      return [...(await read(database.history)).filter(({ id }) => !filed[id]), ...files].map(unnumbered);
    },
  };
}

export const signInOf = ({ server, session }) => ({ server, refreshToken: session.refreshToken, user: session.user });

/** A device's record as other clients get it. */
export const unnumbered = ({ entity, id, version, fields }) => ({ entity, id, version, fields });

export const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
