// The app stays as short as it began for a hotel that uses nothing more.
import { booking, PASSWORD, patch } from '../test/support/changes';
import { EVENING, expect, test, withServer } from './support/fixtures';

const MORE = 'Owner, billing and internal notes';
const PLAIN_FIELDS = [
  'Event name',
  'Client name',
  'Event type',
  'Pax',
  'Status',
  'Option date',
  'Date',
  'Setup style',
  'Start',
  'End',
  'Venue',
  'Rental price (EUR)',
  'Client contact note',
];

const labelsOn = ({ page }) => page.locator('app-booking-page app-field .label');

test('a new hotel has five tabs, and books from an empty cell in five taps and two typed values', ({ newPhone }) =>
  withServer(async ({ url }) => {
    const admin = await newPhone({ baseURL: url });
    await admin.signIn('admin@example.com', { password: PASSWORD });
    await admin.isOn('Set up your hotel');
    await admin.submit({ 'Hotel name': 'Hotel Aurora', Currency: 'EUR · Euro', 'Time zone': 'Europe/Berlin' }, 'Diary');
    await admin.follow('Add venue');
    await admin.submit({ Name: 'Ballroom A', Capacity: '300' }, 'Diary');
    await expect(admin.page.locator('ion-tab-button')).toHaveText(['Diary', 'Events', 'Approvals', 'Forecast', 'More']);

    await admin.page.evaluate(() => {
      window.taps = 0;
      addEventListener('pointerdown', () => window.taps++, { capture: true });
    });
    await admin.tap(/^Book Ballroom A on Sun/);
    await expect(labelsOn(admin)).toHaveText(PLAIN_FIELDS);
    for (const [label, typed] of Object.entries({ 'Event name': 'Spring gala', Pax: '200' })) {
      await admin.press(admin.field(label));
      await admin.page.keyboard.type(typed);
    }
    await admin.press(admin.segment('Definite'));
    await admin.tap('Save');
    await admin.isOn('Event');
    for (const shown of ['Spring gala', /^Definite$/, /Pax\s*200/, 'Ballroom A']) await admin.sees(shown);
    expect(await admin.page.evaluate(() => window.taps)).toBe(5);
  }));

test('the owner and further notes show once they are used or wrong, and folding them loses nothing', async ({
  hotel,
  phoneOf,
}) => {
  const [api, [event, room]] = [await hotel.as('sales'), booking(hotel.ballroom, EVENING, { status: 'hold' })];
  await api.save(event, room);
  const [sales, coordinator] = [await phoneOf('sales'), await phoneOf('coordinator')];
  for (const phone of [sales, coordinator]) {
    await phone.openEvent('Spring gala');
    await phone.follow('Edit booking');
  }
  await expect(labelsOn(coordinator)).toHaveText([...PLAIN_FIELDS, 'Owner', 'Billing note', 'Internal note']);
  await expect(labelsOn(sales)).toHaveText(PLAIN_FIELDS);
  await sales.tap(MORE);
  await expect(sales.field('Owner')).toBeInViewport({ ratio: 1 });
  await sales.tap(MORE);

  await sales.hears(api.save(patch(event, { billingNote: 'PO 4471' })));
  await expect(sales.field('Billing note')).toHaveValue('PO 4471');
  await sales.fill({ 'Internal note': 'x'.repeat(20_000) });
  await sales.tap(MORE);
  await expect(sales.field('Internal note')).toHaveAccessibleDescription(/at most/);
  await sales.fill({ 'Internal note': 'Pays late' });
  await sales.tap(MORE);
  await expect(labelsOn(sales)).toHaveText(PLAIN_FIELDS);
  await sales.submit({});
  await expect.poll(() => api.read(event)).toMatchObject({ billingNote: 'PO 4471', internalNote: 'Pays late' });
});
