import { expect, test } from 'vitest';
import { CATALOGUE } from '../src/app/data/stored-files';
import { letterheadId } from '../src/rules/records/letterhead';
import { create, patch } from './support/changes';
import { Mishap } from './support/mishap';
import { scratchFolder } from './support/server';

const folder = scratchFolder();
const LOGO = `data:image/png;base64,iVBORw0KGgo${'A'.repeat(1001)}`;

async function begin() {
  const mishap = await new Mishap(folder).open();
  const id = letterheadId(mishap.hotel.property.id);
  return { mishap, id, letterhead: (fields) => ({ ...create('Letterhead', fields), id }) };
}

test('only an admin sets the one letterhead, and its logo is a small PNG or JPEG', async () => {
  const { mishap, letterhead } = await begin();
  const [admin, sales] = [await mishap.client('admin'), await mishap.client('sales')];
  await expect(sales.save(letterhead({ terms: 'None' }))).rejects.toThrow('403');
  await expect(admin.save(create('Letterhead', { terms: 'None' }))).rejects.toThrow('one letterhead');
  for (const logo of ['https://example.com/logo.png', 'data:image/svg+xml;base64,PHN2Zy8+', LOGO + 'A'.repeat(150_000)])
    await expect(admin.save(letterhead({ logo }))).rejects.toThrow('PNG or JPEG');
  await admin.save(letterhead({ logo: LOGO }));
  expect(await sales.read(letterhead({}))).toMatchObject({ logo: LOGO, address: '', contactLine: '', terms: '' });
});

test('a device keeps it out of what launch reads, and operations do not get it', async () => {
  const { mishap, id, letterhead } = await begin();
  await (await mishap.client('admin')).save(letterhead({ logo: LOGO, terms: 'Pay in 14 days' }));
  const [sales, kitchen] = [await mishap.device('sales'), await mishap.device('kitchen')];
  for (const device of [sales, kitchen]) await device.sync();
  expect(await sales.tab.database.files.get(CATALOGUE)).not.toMatch(/iVBOR|14 days/);
  expect((await sales.tab.view()).records.get(id)).toBeUndefined();
  await sales.tab.store.open(id);
  expect((await sales.tab.view()).records.get(id).fields.terms).toBe('Pay in 14 days');
  expect(JSON.stringify(await kitchen.tab.records())).not.toMatch(/iVBOR|14 days/);
});

test('a backup carries it, and an admin’s device gives back what a restore has lost of it', async () => {
  const { mishap, id, letterhead } = await begin();
  const admin = await mishap.device('admin');
  await admin.save({ id }, letterhead({ address: 'Lake Road 1' }));
  const backup = await mishap.copy({ asBackup: true });
  await admin.save({ id }, patch(letterhead({}), { logo: LOGO, terms: 'Pay in 14 days' }));
  await mishap.goBackTo(backup);
  const onServer = async () => (await mishap.client('sales')).read(letterhead({}));
  expect(await onServer()).toMatchObject({ address: 'Lake Road 1', logo: null });
  await admin.comeBack();
  await admin.recovery.sendAll();
  expect(await onServer()).toMatchObject({ address: 'Lake Road 1', logo: LOGO, terms: 'Pay in 14 days' });
});
