import { expect, test } from './support/fixtures';

test('More tells admins, and nobody else, how the backups stand', async ({ hotel, phoneOf }) => {
  const client = await hotel.as('admin');
  await expect.poll(async () => (await client.request('GET', '/backups')).body.lastAt).not.toBeNull();
  const [admin, sales] = [await phoneOf('admin'), await phoneOf('sales')];
  for (const phone of [admin, sales]) await phone.tab('More');
  await admin.sees('Last backup: ');
  await admin.sees('on the same disk as the database');
  await sales.doesNotSee('backup');

  await admin.page.route('**/backups', async (route) => {
    const json = { automatic: true, lastAt: '2027-01-05T10:00:00Z', problem: 'noRoom', sharesDisk: true };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await admin.page.reload();
  await admin.sees('their disk is nearly full');
  await expect(admin.page.getByText(/Last backup: .*5 Jan 2027, 11:00/)).toBeVisible();
  await admin.page.unrouteAll({ behavior: 'ignoreErrors' });
});
