import { beforeEach, describe, expect, test } from 'vitest';
import { booking, create, patch } from '../../test/support/changes';
import { startServer } from '../../test/support/server';

const server = await startServer();
let hotel, admin;

const namesake = (fields = {}) => create('Venue', { name: 'ballroom  a', capacity: 300, ...fields });
const retire = () => patch(hotel.ballroom, { active: false });

beforeEach(async () => {
  hotel = await server.openHotel();
  admin = await hotel.as('admin');
});

test('no venue takes the name of an inactive one that has bookings to come', async () => {
  await admin.save(...booking(hotel.ballroom, '2038-03-20 18:00-22:00', { status: 'hold' }));
  expect(await admin.attempt(retire(), namesake())).toBe('422 invalid');
  await admin.save(retire());
  expect((await admin.send([namesake()])).body.message).toMatch(/inactive venue “Ballroom A” still has bookings/);
  expect(await admin.attempt(patch(hotel.salon, { name: 'Ballroom A' }))).toBe('422 invalid');
  expect(await admin.attempt(patch(hotel.ballroom, { active: true }))).toBe('ok');
});

test('past and cancelled bookings leave the name free, and whoever took it keeps it while active', async () => {
  const cancelled = booking(hotel.ballroom, '2038-03-20 18:00-22:00', { status: 'cancelled' });
  await admin.save(...booking(hotel.ballroom, '2020-03-20 18:00-22:00'), ...cancelled, retire());
  const second = namesake();
  await admin.save(second);
  await admin.save(patch(cancelled[0], { status: 'hold' }));
  expect(await admin.attempt(patch(second, { capacity: 250 }))).toBe('ok');
  expect(await admin.attempt(patch(second, { active: false }))).toBe('ok');
  expect(await admin.attempt(patch(second, { active: true }))).toBe('422 invalid');
});

describe('a retired venue and the one that took its name are one room', () => {
  const EVENING = '2038-03-20 18:00-22:00';
  const statusAfter = async (event, ...changes) => {
    await admin.save(...changes);
    return (await admin.read(event)).status;
  };
  let second;

  beforeEach(async () => {
    second = namesake();
    await admin.save(retire(), second);
  });

  test('a reinstated event cannot be made definite over a sale of the new venue', async () => {
    const [old, room] = booking(hotel.ballroom, EVENING, { status: 'cancelled' });
    await admin.save(old, room, ...booking(second, EVENING));
    expect(await statusAfter(old, patch(old, { status: 'hold' }))).toBe('hold');
    expect(await statusAfter(old, patch(old, { status: 'definite' }))).toBe('tentative');
  });

  test('a definite in the retired venue holds the new one, and any whole that it is part of', async () => {
    const whole = create('Venue', { name: 'Grand', capacity: 360, partIds: [second.id, hotel.salon.id] });
    await admin.save(whole, ...booking(hotel.ballroom, EVENING));
    const rivals = [second, whole, hotel.salon].map((venue) => booking(venue, EVENING));
    const statuses = [];
    for (const rival of rivals) statuses.push(await statusAfter(rival[0], ...rival));
    expect(statuses).toEqual(['tentative', 'tentative', 'definite']);
  });
});
