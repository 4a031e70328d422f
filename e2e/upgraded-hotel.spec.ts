// A hotel as 0.2.0 left it, with rates, earlier orders and its own staff, served by this release.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { storedBy } from '../test/fixtures/released';
import { serve } from '../test/support/command-line';
import { DAY, expect, test } from './support/fixtures';

test('a hotel that 0.2.0 created runs the main job, from booking to fully acknowledged', async ({
  newPhone,
}, testInfo) => {
  const { device, copyServerTo } = storedBy('0.2.0', 'kitchen');
  const data = testInfo.outputPath('data');
  mkdirSync(data, { recursive: true });
  copyServerTo(join(data, 'banquet.db'));
  const server = await serve(data);
  const phoneOf = async (login) => {
    const phone = await newPhone({ baseURL: server.url });
    await phone.signIn(device.signIn.user.email.replace('kitchen', login));
    return phone;
  };
  try {
    const sales = await phoneOf('sales');
    await sales.startBooking({ 'Event name': 'Jubilee', Status: 'Definite', Date: DAY, Start: '18:00', End: '22:00' });
    await sales.submit({});
    await sales.follow('Edit menu');
    await sales.tap(/^Add Gala dinner/);
    await sales.submit({});
    await sales.follow('Edit requirements');
    await sales.tap(/^Add Projector/);
    await sales.submit({});
    await sales.tap('Generate event order');
    await sales.sees(/EO-\d{4}-\d{4}/);
    await sales.tap('Submit for approval');
    await sales.synced();

    const approver = await phoneOf('approver');
    await approver.openOrder('Jubilee');
    // 10,300.00, with the hotel's 18.5% service and 7% tax on the food.
    await approver.sees(/12,850\.00/);
    await approver.tap('Approve');
    await approver.sees('dispatched to Kitchen, AV.');

    for (const [login, work] of [
      ['kitchen', /200\s*Gala dinner/],
      ['av', /1\s*Projector/],
    ]) {
      await approver.doesNotSee('Fully acknowledged');
      const department = await phoneOf(login);
      await department.openOrder('Jubilee');
      await expect(department.page.getByRole('table')).toContainText([work]);
      await department.doesNotSee(/\d\.00/);
      await department.tap('Acknowledge');
      await department.synced();
    }
    await approver.sees('Fully acknowledged');
    await sales.sees('Fully acknowledged');
  } finally {
    await server.stop();
  }
});
