// The procedure for a lost server in docs/running.md, with the real command and through the screens.
import { copyFileSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from '../src/server/database/database';
import { booking, create, gala, menuLine, PASSWORD, patch, when } from '../test/support/changes';
import { Client } from '../test/support/client';
import { serve } from '../test/support/command-line';
import { openHotel } from '../test/support/hotel';
import { stateOf } from '../test/support/mishap';
import { DAY, EVENING, expect, test } from './support/fixtures';

test('one admin gives back a lost day, and a room that was sold again is told to both owners', async ({ newPhone }) => {
  test.slow();
  const folder = mkdtempSync(join(tmpdir(), 'banquet-e2e-'));
  const [data, backups] = [join(folder, 'data'), join(folder, 'other-disk')];
  let server = await serve(data, { options: ['--no-backups'] });
  const { url, port } = server;
  const serveAgain = () => serve(data, { port, options: ['--backups', backups] });
  try {
    const database = new Database(join(data, 'banquet.db'));
    const hotel = await openHotel(database, url).finally(() => database.close());
    const as = (login) => Client.signIn(url, hotel.email(login));
    const [event, room, ...lines] = gala(hotel, EVENING);
    const calledOff = booking(hotel.salon, EVENING, { name: 'Board dinner' });
    await (await as('sales')).save(event, room, ...lines, ...calledOff);
    await server.stop();
    server = await serveAgain();
    const made = () => readdirSync(backups).filter((name) => name.endsWith('.db'));
    await expect(() => expect(made()).toHaveLength(1)).toPass();

    const logins = ['admin', 'sales', 'coordinator'];
    const phones = await Promise.all(logins.map(() => newPhone({ baseURL: url })));
    const [admin, sales, coordinator] = phones;
    const signIn = (phone) => phone.signIn(hotel.email(logins[phones.indexOf(phone)]));
    for (const phone of phones) await signIn(phone);
    await sales.startBooking({ 'Event name': 'Christening', Date: DAY, Start: '09:00', End: '12:00' });
    await sales.submit({ Status: 'Definite' });
    await sales.synced();
    const terrace = create('Venue', { name: 'Terrace', capacity: 80 });
    const party = booking(terrace, EVENING, { name: 'Garden party', clientNote: 'NUT ALLERGY' });
    await (await as('admin')).save(terrace, patch((await as('director')).user, { active: false }));
    const client = await as('coordinator');
    await client.save(...party, menuLine(party[0], hotel.cake, 2), patch(room, when(`${DAY} 19:00-23:00`)));
    await client.save(patch(calledOff[0], { status: 'cancelled' }));
    await Promise.all(phones.map((phone) => phone.hears()));
    const before = await stateOf(client);

    await server.stop('SIGKILL');
    rmSync(data, { recursive: true });
    mkdirSync(data);
    copyFileSync(join(backups, made().sort().at(-1)), join(data, 'banquet.db'));
    server = await serveAgain();
    expect(server.output).toContain('More > Recovery');
    const resold = booking(hotel.ballroom, `${DAY} 10:00-11:00`, { name: 'Press call' });
    await (await as('coordinator')).save(...resold);
    for (const phone of phones) {
      await expect(phone.page).toHaveURL(/sign-in/, { timeout: 45_000 });
      await phone.sees('This device keeps newer work');
      await phone.doesNotSee('Garden party');
    }
    for (const phone of [sales, admin]) {
      await signIn(phone);
      await phone.sees('This device holds newer work on 6 items');
      await phone.follow('Recover');
      await phone.sees('NUT ALLERGY');
    }
    await sales.sees('Your role cannot send this');
    await admin.tap('Send all');

    await admin.sees('nothing left to recover');
    await sales.hears();
    await sales.sees('nothing left to recover');
    const after = await stateOf(await as('admin'));
    const christening = Object.keys(before).find((id) => before[id].name === 'Christening');
    expect(after).toEqual({
      ...before,
      [christening]: { ...before[christening], status: 'tentative', reversion: expect.anything() },
      ...Object.fromEntries(resold.map(({ id, fields }) => [id, expect.objectContaining(fields)])),
    });
    await sales.page.goto('/events');
    await sales.sees('“Christening” was saved as definite but is now tentative');
    await signIn(coordinator);
    await coordinator.tab('Events');
    await coordinator.sees('Agree with Sam Sales who gets the room');
    await coordinator.openEvent('Garden party');
    await coordinator.follow('History');
    await coordinator.sees('Recovered');
    await coordinator.doesNotSee('holds newer work');
    const login = { email: hotel.email('director'), password: PASSWORD };
    expect((await client.request('POST', '/auth/login', login)).body.error).toBe('inactive');

    await admin.tap('End recovery for the hotel');
    await admin.answer('End recovery');
    await admin.page.goto('/more');
    await admin.sees('backup');
    await admin.doesNotSee('Recovery');
  } finally {
    await server.stop();
    rmSync(folder, { recursive: true });
  }
});
