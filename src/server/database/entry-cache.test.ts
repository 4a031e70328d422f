// Saves share the entries that they have read, and none may be judged by one that has changed since.
import { expect, onTestFinished, test } from 'vitest';
import { booking, create, patch } from '../../../test/support/changes';
import { startServer } from '../../../test/support/server';
import { writeChanges } from '../commit';
import { Database } from './database';

const server = await startServer();

/** A hotel whose salon a save has just read. */
async function setUp() {
  const hotel = await server.openHotel();
  const [{ user: admin }, sales] = [await hotel.as('admin'), await hotel.as('sales')];
  const save = (database, ...changes) =>
    database.transaction(() => writeChanges(database, admin, changes, new Date(server.clock.now)));
  const statusOf = async (venue, date) => (await sales.save(...booking(venue, `${date} 18:00-22:00`)))[0].fields.status;
  expect(await statusOf(hotel.salon, '2027-03-01')).toBe('definite');
  const closure = (date) => create('VenueClosure', { venueId: hotel.salon.id, from: date, until: date });
  return { hotel, save, statusOf, closure };
}

test('a closure that another program has written holds its room', async () => {
  const { hotel, save, statusOf, closure } = await setUp();
  const other = new Database(server.database.file);
  onTestFinished(() => other.close());
  save(other, closure('2027-03-02'));
  expect(await statusOf(hotel.salon, '2027-03-02')).toBe('tentative');
});

test('a closure that was read and then undone holds nothing, and the one that takes its place does', async () => {
  const { hotel, save, statusOf, closure } = await setUp();
  const { database } = server;
  const undone = () => {
    save(database, closure('2027-03-02'));
    expect(save(database, ...booking(hotel.salon, '2027-03-02 18:00-22:00'))[0].fields.status).toBe('tentative');
    throw new Error('Undone');
  };
  expect(() => database.transaction(undone)).toThrow('Undone');
  save(database, closure('2027-03-03'));
  expect([await statusOf(hotel.salon, '2027-03-02'), await statusOf(hotel.salon, '2027-03-03')]).toEqual([
    'definite',
    'tentative',
  ]);
});

test('a venue that is given parts shares them at once', async () => {
  const { hotel, save, statusOf } = await setUp();
  const foyer = create('Venue', { name: 'Foyer', capacity: 40 });
  save(server.database, foyer);
  expect(await statusOf(hotel.ballroom, '2027-03-02')).toBe('definite');
  save(server.database, patch(hotel.ballroom, { partIds: [hotel.salon.id, foyer.id] }));
  expect(await statusOf(hotel.salon, '2027-03-02')).toBe('tentative');
});

test('what one hotel’s save has read is not there for another’s', async () => {
  const stranger = await (await server.openHotel()).as('sales');
  const { hotel } = await setUp();
  expect(await stranger.attempt(...booking(hotel.salon, '2027-03-02 18:00-22:00'))).toBe('409 missing');
});
