// A catalogue's names are looked up in an index, which has to follow every change.
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { storedBy, WRITTEN_AT } from '../../test/fixtures/released';
import { create, patch } from '../../test/support/changes';
import { newHotel } from '../../test/support/importing';
import { scratchFolder } from '../../test/support/server';
import { rowsOf } from '../rules/records/records';
import { writeChanges } from './commit';
import { Database } from './database/database';
import { RecordStore } from './database/record-store';

const folder = scratchFolder();
const item = (name) => create('RequirementItem', { name, unitPrice: '1.00' });

test('a renamed entry holds its new name, and frees its old one', async () => {
  const hotel = await newHotel('');
  const stage = item('Stage');
  hotel.save(stage);
  expect(() => hotel.save(item('Podium'), item('podium'))).toThrow(/podium/i);
  hotel.save(patch(stage, { name: 'Dance floor' }), item('STAGE'));
  expect(() => hotel.save(item('dancefloor'))).toThrow('Dance floor');
});

test('the names that an earlier release stored are still taken', () => {
  const file = join(folder, 'banquet.db');
  storedBy('0.2.0').copyServerTo(file);
  const database = new Database(file);
  const store = database.records(database.propertyIds()[0]);
  const admin = rowsOf(store.entries('User'), 'User').find(({ role }) => role === 'admin');
  const { name } = rowsOf(store.entries('RequirementItem'), 'RequirementItem').find(({ active }) => active);
  const save = () => writeChanges(database, admin, [item(name.toUpperCase())], new Date(WRITTEN_AT));
  expect(() => database.transaction(save)).toThrow(name);
  database.close();
});

test('an import reads its whole catalogue once, however many saves it takes, and stops at the limit', async () => {
  const hotel = await newHotel('');
  const list = (count) => ['Name,Capacity', ...Array.from({ length: count }, (_, at) => `Room ${at},9`)].join('\n');
  const reads = vi.spyOn(RecordStore.prototype, 'entries');
  await hotel.take('requirements', list(200).replace('Capacity', 'Price'));
  expect(reads).toHaveBeenCalledOnce();
  reads.mockRestore();
  await hotel.take('venues', list(300));
  expect((await hotel.preview('venues', list(501))).problems).toEqual([
    expect.stringMatching(/^Row 502.*at most 500 venues/),
  ]);
});
