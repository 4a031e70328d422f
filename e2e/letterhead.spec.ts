import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { encode } from 'fast-png';
import { extractText } from 'unpdf';
import { booking, create, menuLine } from '../test/support/changes';
import { DAY, EVENING, expect, test } from './support/fixtures';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 20"><circle cx="20" cy="10" r="9"/></svg>';
const NAMES = ['Żurek śląski', 'İçli köfte, ığdır', 'Μουσακάς με αρνί', 'Мʼясо по-київськи', 'Phở bò Đà Nẵng'];

const pick = (phone, name, mimeType, content) =>
  phone.page.locator('input[type=file]').setInputFiles({ name, mimeType, buffer: Buffer.from(content) });

test('a letterhead set offline prints on a quote at once, with names in three scripts as text', async ({
  hotel,
  phoneOf,
}) => {
  const dishes = NAMES.map((name) => create('MenuItem', { name, kind: 'item', unitPrice: '12.50' }));
  const name = 'Ślub / Γάμος μας';
  const [event, room] = booking(hotel.ballroom, EVENING, { name, status: 'tentative', clientName: 'Nguyễn Thị Hương' });
  const client = await hotel.as('admin');
  await client.save(...booking(hotel.ballroom, EVENING, { name: 'Secret rival', status: 'hold' }));
  await client.save(...dishes, event, room, ...dishes.map((dish) => menuLine(event, dish, 200)));

  const admin = await phoneOf('admin', { serviceWorkers: 'allow' });
  await admin.install();
  await admin.goOffline();
  await admin.page.goto('/admin/property');
  await admin.tap('Letterhead and terms');
  await pick(admin, 'huge.png', 'image/png', Buffer.alloc(6_000_000));
  await admin.sees('“huge.png” is larger than 5 MB');
  await pick(admin, 'notes.png', 'image/png', 'No picture');
  await admin.sees('“notes.png” could not be read as a picture');
  await pick(admin, 'mark.svg', 'image/svg+xml', SVG);
  const logo = admin.page.getByRole('img', { name: 'Logo' });
  await expect(logo).toHaveJSProperty('naturalWidth', 600);
  await pick(admin, 'noise.png', 'image/png', encode({ width: 1600, height: 600, data: randomBytes(1600 * 600 * 4) }));
  await expect(logo).toHaveAttribute('src', /^data:image\/jpeg/);
  await admin.submit(
    { Address: 'Lake Road 1\nZürich', 'Contact line': '+41 44 000', Terms: 'Pay in 14 days.' },
    'More',
  );

  await admin.openEvent(name);
  const [download] = await Promise.all([admin.page.waitForEvent('download'), admin.tap('Share quote')]);
  expect(download.suggestedFilename()).toBe(`Quote-${DAY}-Ślub-Γάμος-μας.pdf`);
  const bytes = readFileSync(await download.path());
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  const inOrder = ['Hotel Aurora', 'Lake Road 1 · Zürich', '41 44 000', name, 'Nguyễn Thị Hương'];
  inOrder.push('Another event is ahead of yours for Ballroom A', ...NAMES, 'Pay in 14 days', 'Date and signature');
  expect(text).toMatch(new RegExp(inOrder.join('.*'), 's'));
  expect(text).not.toMatch(/Secret rival|pax|\b0\.00/i);
  expect(bytes.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(1);

  await admin.goOnline();
  await admin.synced();
  const sales = await phoneOf('sales');
  await sales.openEvent(name);
  const [again] = await Promise.all([sales.page.waitForEvent('download'), sales.tap('Share quote')]);
  expect((await extractText(new Uint8Array(readFileSync(await again.path())))).text.join()).toContain('Pay in 14 days');
});
