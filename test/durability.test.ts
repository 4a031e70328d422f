// The built server as a real process: raced, killed and restored.
import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { addDays } from '../src/rules/time/property-time';
import { Database } from '../src/server/database/database';
import { booking, gala, orderFor, patch } from './support/changes';
import { banquet } from './support/command-line';
import { byId, openTab, signInOf } from './support/device';
import { openHotel } from './support/hotel';
import { running, scratchFolder } from './support/server';

const folder = scratchFolder();
const slot = (index) => `${addDays('2039-01-01', index % 700)} 18:00-22:00`;
const sixteen = (work) => Promise.all(Array.from({ length: 16 }, work));

async function start(name) {
  const server = await running(join(folder, name));
  const database = new Database(join(folder, name, 'banquet.db'));
  const hotel = await openHotel(database, server.url);
  database.close();
  return { server, hotel, sales: await hotel.as('sales') };
}

test('16 simultaneous definite saves leave exactly one definite, on 100 slots of 100', async () => {
  const { hotel, sales } = await start('race');
  for (let index = 0; index < 100; index++)
    await sixteen(() => sales.save(...booking(hotel.ballroom, slot(index), { name: `Slot ${index}` })));
  const events = (await sales.all('Event')).map(({ fields }) => fields);
  expect(events).toHaveLength(1600);
  expect(
    events
      .filter(({ status }) => status === 'definite')
      .map(({ name }) => name)
      .sort(),
  ).toEqual(Array.from({ length: 100 }, (_, index) => `Slot ${index}`).sort());
});

test('killing the server mid-load loses no confirmed save and leaves none in part', async () => {
  const { hotel, sales, server: first } = await start('kill');
  const saves = [];
  let server = first;
  for (const killAfter of [50, 120, 200]) {
    let confirmed = 0;
    await sixteen(async () => {
      for (let turn = 0; turn < 500; turn++) {
        const save = { changes: gala(hotel, slot(saves.length)), confirmed: false };
        saves.push(save);
        const reply = await sales.send(save.changes).catch(() => undefined);
        if (!reply) return;
        save.confirmed = reply.status === 200;
        if (++confirmed === killAfter) await server.stop('SIGKILL');
      }
    });
    server = await running(join(folder, 'kill'), { port: server.port });
  }
  const held = byId(await sales.all());
  const kept = ({ changes }) => changes.filter(({ id }) => held[id]).length;
  expect(saves.filter(({ confirmed }) => confirmed).length).toBeGreaterThanOrEqual(370);
  expect(saves.filter(({ confirmed }) => !confirmed).length).toBeGreaterThan(0);
  expect(saves.filter((save) => (save.confirmed ? kept(save) !== 4 : kept(save) % 4 !== 0))).toEqual([]);
});

test('after a restore, devices converge on the restored data and still send their unsent work', async () => {
  const { server, hotel, sales } = await start('before');
  const [phone, tablet] = [await openTab(signInOf(sales)), await openTab(signInOf(await hotel.as('coordinator')))];
  const [kept, lost, unsent] = [0, 1, 2].map((index) => booking(hotel.ballroom, slot(index)));
  const firstOrder = orderFor(kept[0]);
  await sales.save(...kept, firstOrder);
  const backup = join(folder, 'backup.db');
  expect(banquet(['backup', '--data', join(folder, 'before'), '--to', backup]).status).toBe(0);
  await sales.save(...lost, orderFor(lost[0]));
  for (const name of ['Lost once', 'Lost twice']) await sales.save(patch(kept[0], { name }));
  await Promise.all([phone.sync.run(), tablet.sync.run()]);
  await server.stop();

  const laterOrder = orderFor(unsent[0]);
  await phone.save(unsent[0], ...unsent, laterOrder);
  await phone.save(kept[0], patch(kept[0], { pax: 77 }));
  await tablet.save(lost[0], patch(lost[0], { pax: 88 }));
  mkdirSync(join(folder, 'after'));
  copyFileSync(backup, join(folder, 'after', 'banquet.db'));
  const restored = await running(join(folder, 'after'), { port: server.port });
  expect(restored.output).toContain('Restored from a backup');
  for (const device of [phone, tablet, phone]) await device.sync.run();

  const records = byId(await sales.all());
  expect(byId(await phone.records())).toEqual(records);
  expect(byId(await tablet.records())).toEqual(records);
  expect(records[kept[0].id].fields).toMatchObject({ name: 'Spring gala', pax: 77 });
  expect(records[lost[0].id]).toBeUndefined();
  expect([firstOrder, laterOrder].map(({ id }) => records[id].fields.number.slice(-4))).toEqual(['0001', '1002']);
  expect((await tablet.view()).refused).toMatchObject([
    { details: ['Pax: 88'], message: 'That event does not exist in this property.' },
  ]);

  await restored.stop();
  expect((await running(join(folder, 'after'))).output).not.toContain('Restored');
});
