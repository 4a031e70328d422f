import { addDays, mondayOf } from '../src/rules/time/property-time';
import { booking, create, patch } from '../test/support/changes';
import { DAY, expect, test } from './support/fixtures';

const MONDAY = mondayOf(DAY);
const [TUESDAY, WEDNESDAY, THURSDAY] = [1, 2, 3].map((days) => addDays(MONDAY, days));

const renovation = ({ ballroom }) =>
  create('VenueClosure', { venueId: ballroom.id, from: MONDAY, until: WEDNESDAY, reason: 'Renovation' });
const closedDays = (phone, venue) => phone.group(venue).getByRole('img', { name: /Closed, Renovation/ });

async function turnTo(phone, date) {
  await phone.tap(/^Go to date/);
  await phone.fill({ 'Go to date': date });
}

test('an approver closes a room from the Diary, sees what is in the way, and reopens it', async ({
  hotel,
  phoneOf,
}) => {
  const admin = await hotel.as('admin');
  await admin.save(
    create('Venue', { name: 'Suite', capacity: 360, partIds: [hotel.ballroom.id, hotel.salon.id] }),
    ...booking(hotel.ballroom, `${THURSDAY} 18:00-22:00`, { name: 'Ball' }),
    ...booking(hotel.ballroom, `${TUESDAY} 18:00-22:00`, { name: 'Maybe', status: 'hold' }),
  );
  const approver = await phoneOf('approver');
  await turnTo(approver, MONDAY);
  await approver.follow('Close a venue');
  await approver.fill({ Venue: 'Ballroom A', 'Last day': THURSDAY, Reason: 'Renovation' });
  await approver.sees('This also blocks Suite.');
  await approver.sees('These definite events are in the way.');
  await approver.sees('Maybe');
  await approver.tap('Save');
  await expect(approver.page.getByRole('alert')).toContainText(/cannot be closed over definite events: “Ball”/);
  await approver.submit({ 'Last day': WEDNESDAY }, 'Diary');
  await expect(closedDays(approver, 'Ballroom A')).toHaveCount(3);
  await expect(closedDays(approver, 'Suite')).toHaveCount(3);
  await expect(closedDays(approver, 'Salon B')).toHaveCount(0);

  await approver.press(closedDays(approver, 'Ballroom A').first());
  await approver.isOn('Closure');
  await approver.tap('Remove');
  await approver.answer('Remove');
  await approver.isOn('Diary');
  await expect(closedDays(approver, 'Ballroom A')).toHaveCount(0);
  await expect.poll(async () => (await admin.all('VenueClosure')).map(({ fields }) => fields.deleted)).toEqual([true]);
});

test('a refusal that lists thirty events leaves the form and its Save in reach', async ({ hotel, phoneOf }) => {
  const dates = Array.from({ length: 30 }, (_, days) => addDays(MONDAY, days));
  await (await hotel.as('sales')).save(...dates.flatMap((date) => booking(hotel.ballroom, `${date} 18:00-22:00`)));
  const approver = await phoneOf('approver');
  await approver.follow('Close a venue');
  await approver.fill({ Venue: 'Ballroom A', 'First day': MONDAY, 'Last day': dates.at(-1) });
  await approver.tap('Save');
  await expect(approver.page.getByRole('alert')).toContainText('cannot be closed');
  for (const control of [approver.field('Last day'), approver.button('Save')]) await expect(control).toBeInViewport();
});

test('sales can hold a closed room but not sell it, and Find a room says why', async ({ hotel, phoneOf }) => {
  await (await hotel.as('admin')).save(renovation(hotel));
  const sales = await phoneOf('sales');
  await turnTo(sales, MONDAY);
  await expect(closedDays(sales, 'Ballroom A')).toHaveCount(3);
  await sales.doesNotSee('Close a venue');
  await sales.follow('Find a room');
  await sales.fill({ Pax: '200', Dates: 'Other dates…', From: WEDNESDAY, To: THURSDAY });
  await expect(sales.page.locator('app-found-room')).toHaveText([/Renovation.*Closed/, /Free/]);
  await sales.back('Diary');

  await sales.press(closedDays(sales, 'Ballroom A').first());
  await sales.fill({ 'Event name': 'Wedding', Pax: '100' });
  await expect(sales.field('Venue')).toContainText('Ballroom A · closed');
  await sales.sees(/Ballroom A is closed \(.* · Renovation\), so this event cannot become definite/);
  await sales.fill({ Status: 'Definite' });
  await sales.tap('Save');
  await expect(sales.page.getByRole('alert')).toContainText('Ballroom A is closed');
  await sales.submit({ Status: 'Hold' });
  await sales.sees('so this event cannot become definite');
});

test('an admin keeps a venue’s closures in its editor, offline too', async ({ hotel, phoneOf }) => {
  const [server, closure] = [await hotel.as('approver'), renovation(hotel)];
  await server.save(closure);
  const admin = await phoneOf('admin');
  await admin.page.goto(`/admin/venues/${hotel.ballroom.id}`);
  await admin.follow(/Renovation/);
  await admin.fill({ 'Last day': addDays(MONDAY, -1) });
  await admin.tap('Save');
  await expect(admin.field('Last day')).toHaveAccessibleDescription(/cannot be before the first/);
  await admin.hears(server.save(patch(closure, { reason: 'New floor' })));
  await admin.submit({ 'Last day': TUESDAY }, 'Edit venue');
  await expect.poll(() => server.read(closure)).toMatchObject({ until: TUESDAY, reason: 'New floor' });

  await admin.goOffline();
  await admin.follow('Close for some days');
  await admin.submit({ 'First day': THURSDAY, Reason: 'Painting' }, 'Edit venue');
  await admin.sees('Painting');
  await server.save(...booking(hotel.ballroom, `${THURSDAY} 10:00-11:00`, { name: 'Board' }));
  await admin.goOnline();
  await admin.synced();
  await admin.doesNotSee('Painting');
  await admin.page.goto('/unsent');
  await admin.sees(/cannot be closed over definite events: “Board”/);
});
