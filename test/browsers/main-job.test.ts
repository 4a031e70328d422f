import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Database } from '../../src/server/database/database';
import { PASSWORD } from '../support/changes';
import { openHotel } from '../support/hotel';
import { running, scratchFolder } from '../support/server';
import { DRIVERS, openBrowser } from './webdriver';

const folder = scratchFolder();

test.each(Object.keys(DRIVERS))('the main job runs in %s, from booking to “Fully acknowledged”', async (name) => {
  const { url } = await running(folder);
  const database = new Database(join(folder, 'banquet.db'));
  const hotel = await openHotel(database, url);
  database.close();
  async function browserOf(login) {
    const browser = await openBrowser(name, url);
    await browser.type('Email', hotel.email(login));
    await browser.type('Password', PASSWORD);
    await browser.tap('Sign in');
    return browser;
  }

  const sales = await browserOf('sales');
  await sales.tap('Events');
  await sales.tap('New booking');
  await sales.type('Event name', 'Spring gala');
  await sales.type('Pax', '200');
  for (const [label, text] of Object.entries({ Venue: 'Ballroom A', Date: '2039-03-19', Start: '18:00', End: '22:00' }))
    await sales.pick(label, text);
  await sales.tap('Save');
  await sales.tap('Edit menu');
  await sales.tap('Add.*Gala dinner');
  await sales.tap('Save');
  await sales.tap('Generate event order');
  await sales.sees(/EO-\d{4}-0001/);
  await sales.tap('Submit for approval');

  const approver = await browserOf('approver');
  await approver.tap('Approvals');
  await approver.tap('.*Spring gala');
  await approver.tap('Approve$');

  const kitchen = await browserOf('kitchen');
  await kitchen.tap('.*Spring gala');
  await kitchen.sees(/(18:00–22:00|6:00\sPM–10:00\sPM).*200\s+Gala dinner/s);
  await kitchen.tap('Acknowledge');
  await approver.sees(/Fully acknowledged/i);
  expect(await (await hotel.as('sales')).all('EventOrder')).toMatchObject([
    { fields: { snapshot: { total: '10000.00', blocks: [{ start: '2039-03-19T17:00:00.000Z' }] } } },
  ]);
});
