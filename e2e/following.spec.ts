// What its user has not changed in an open form follows a colleague's save, and Save keeps both.
import { booking, patch } from '../test/support/changes';
import { EVENING, expect, test } from './support/fixtures';

const NONE = { service: '0', tax: '0' };
const rates = (food, more = {}) => ({
  rental: NONE,
  food: { ...NONE, ...food },
  beverage: NONE,
  other: NONE,
  serviceTaxed: false,
  taxIncluded: false,
  ...more,
});

/** Types a tax on food, while the colleague changes that, its service and a flag. Returns what Save should store. */
async function editRatesTogether(phone, colleagueSaves) {
  const food = phone.group('Food');
  await phone.fill({ 'Tax (%)': '9' }, food);
  await phone.hears(colleagueSaves(rates({ service: '12', tax: '8' }, { serviceTaxed: true })));
  await expect(phone.field('Service (%)', food)).toHaveValue('12');
  await expect(phone.field('Service charge is taxed')).toBeChecked();
  await expect(phone.field('Tax (%)', food)).toHaveValue('9');
  return rates({ service: '12', tax: '9' }, { serviceTaxed: true });
}

test('the property’s form and an event’s rates follow a colleague', async ({ hotel, phoneOf }) => {
  const colleague = await hotel.as('admin');
  const [event, room] = booking(hotel.ballroom, EVENING, { rates: rates({ service: '10', tax: '7' }) });
  await colleague.save(patch(hotel.property, { rates: event.fields.rates }), event, room);
  const admin = await phoneOf('admin');
  await admin.tab('More');
  await admin.follow('Property');
  const name = 'Hotel Boreal';
  const hotels = await editRatesTogether(admin, (rates) => colleague.save(patch(hotel.property, { name, rates })));
  await expect(admin.page.locator('form').getByRole('textbox').first()).toHaveValue(name);
  await admin.submit({}, 'More');
  await expect.poll(() => colleague.read(hotel.property)).toMatchObject({ name, rates: hotels });

  await admin.openEvent('Spring gala');
  await admin.follow('Edit rates');
  const events = await editRatesTogether(admin, (rates) => colleague.save(patch(event, { rates })));
  await admin.submit({});
  await expect.poll(() => colleague.read(event)).toMatchObject({ rates: events });
});

test('a venue’s form follows a colleague, down to each setup’s capacity', async ({ hotel, phoneOf }) => {
  const colleague = await hotel.as('admin');
  await colleague.save(patch(hotel.ballroom, { capacities: { Banquet: 200, Theatre: 280 } }));
  const admin = await phoneOf('admin');
  await admin.tab('More');
  await admin.follow('Venues');
  await admin.follow(/^Ballroom A/);
  await admin.fill({ Name: 'Grand Hall', 'Capacity as Banquet': '210' });

  const theirs = { capacity: 320, rentalPrice: '900.00', setupStyles: ['Banquet', 'Theatre', 'Cabaret'] };
  const capacities = { Banquet: 200, Theatre: 290, Cabaret: 120 };
  await admin.hears(colleague.save(patch(hotel.ballroom, { ...theirs, name: 'Great Hall', capacities })));
  for (const [label, value] of Object.entries({
    Capacity: '320',
    'Usual rental': '900.00',
    'Capacity as Theatre': '290',
    'Capacity as Cabaret': '120',
    Name: 'Grand Hall',
  }))
    await expect(admin.field(label)).toHaveValue(value);
  await admin.submit({}, 'Venues');
  await expect
    .poll(() => colleague.read(hotel.ballroom))
    .toMatchObject({ ...theirs, name: 'Grand Hall', capacities: { ...capacities, Banquet: 210 } });
});
