// Two people at work on one event, and the slips that one can make alone.
import { addDays } from '../src/rules/time/property-time';
import { booking, patch, when } from '../test/support/changes';
import { bookGala, statuses } from './support/events';
import { DAY, EVENING, expect, test, TODAY } from './support/fixtures';

test('a form changes only its user’s parts of a block, and tells when it replaced a move', async ({
  hotel,
  phoneOf,
}) => {
  const [event, room] = booking(hotel.ballroom, `${DAY} 07:00-17:00`);
  const [api, later] = [await hotel.as('coordinator'), addDays(DAY, 7)];
  await api.save(event, room);
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.follow('Edit booking');
  await sales.fill({ End: '18:00' });
  await api.save(patch(room, when(`${later} 07:00-17:00`)));
  await sales.sees(/Saving puts it in “Ballroom A” on \w+,? 17 .*, 07:00–18:00\./);
  await sales.submit({});
  await sales.synced();
  expect(await api.read(room)).toMatchObject({ ...when(`${later} 07:00-18:00`), replacedMove: null });

  await sales.goOffline();
  await sales.follow('Edit booking');
  await sales.submit({ Start: '00:00', End: '00:00' });
  await api.save(patch(room, { venueId: hotel.salon.id }));
  await sales.goOnline();
  await sales.sees(/Salon B\s*.*00:00–00:00 next day/);
  await sales.doesNotSee('had not seen');

  await sales.follow('Edit booking');
  await sales.fill({ Date: DAY });
  await api.save(patch(room, when(`${addDays(DAY, 1)} 00:00-00:00`)));
  await sales.sees('Someone has moved this block');
  await sales.submit({});
  await sales.sees(/Cleo Coordinator had moved .* Sam Sales had not seen that/);
  await sales.synced();
  expect(await api.read(room)).toMatchObject({ localStart: `${DAY}T00:00`, venueId: hotel.salon.id });
});

test('the form shows every clash and likely slip, and asks before re-dating a completed event', async ({
  hotel,
  phoneOf,
}) => {
  const [api, past] = [await hotel.as('sales'), addDays(TODAY, -9)];
  await api.save(
    ...booking(hotel.ballroom, `${DAY} 08:00-10:00`, { name: 'Breakfast' }),
    ...booking(hotel.ballroom, `${DAY} 12:00-14:00`, { name: 'Lunch' }),
    ...booking(hotel.salon, `${past} 12:00-14:00`, { name: 'Over' }),
  );
  const sales = await phoneOf('sales');
  await sales.startBooking({ 'Event name': 'All day', Status: 'Definite', Date: DAY });
  for (const rival of ['Breakfast', 'Lunch']) await sales.sees(new RegExp(`Venue already booked: .*“${rival}” has`));
  await sales.fill({ Status: 'Hold', Date: past, 'Option date': past });
  await sales.tap('Add another venue or day');
  await sales.fill({ Venue: 'Ballroom A' }, sales.group('New function'));
  const slips = ['is in the past', /option date.* has passed/, 'has Ballroom A twice'];
  for (const slip of slips) await sales.sees(slip);
  await sales.submit({});
  for (const slip of slips) await sales.sees(slip);

  await sales.back('Events');
  await sales.openEvent('Over');
  await sales.follow('Edit booking');
  await sales.submit({ End: '15:00' });
  await sales.follow('Edit booking');
  await sales.fill({ Date: DAY });
  await sales.tap('Save');
  await sales.answer('Keep editing');
  await sales.tap('Save');
  await sales.answer('Change date');
  await sales.isOn('Event');
  await sales.sees(/^Definite$/);
});

test('a new revision asks before it withdraws a colleague’s, and holds only what its sender saw', async ({
  hotel,
  phoneOf,
}) => {
  const event = await bookGala(hotel);
  const [api, theirs] = [await hotel.as('coordinator'), await hotel.submitted(event, 'coordinator')];
  const sales = await phoneOf('sales');
  await sales.openEvent('Spring gala');
  await sales.tap('New revision');
  await sales.sees('submitted by Cleo Coordinator');
  await sales.answer('Keep it');
  await sales.synced();
  expect(await api.read(theirs)).toMatchObject({ outdated: false });

  await sales.tap('Open event order');
  await sales.back('Event');
  await sales.goOffline();
  await sales.tap('New revision');
  await sales.answer('Withdraw it');
  await sales.tap('Submit for approval');
  await api.save(patch(event, { pax: 20 }));
  await sales.goOnline();
  await sales.follow('See why');
  await sales.sees('changed after you previewed it');
  expect(await api.all('EventOrder')).toHaveLength(1);
});

test('an event that a clash made tentative offers “Make definite” once the room is free', async ({
  hotel,
  phoneOf,
}) => {
  const [api, first] = [await hotel.as('sales'), await bookGala(hotel)];
  await api.save(...booking(hotel.ballroom, EVENING, { name: 'Late party' }));
  const sales = await phoneOf('sales');
  await sales.openEvent('Late party');
  await sales.sees(/now tentative\. Venue already booked: “Spring gala”/);
  await expect(sales.button('Make definite')).toBeHidden();
  await api.save(patch(first, { status: 'cancelled' }));
  await sales.tap('Make definite');
  await sales.doesNotSee('now tentative');
  await expect.poll(() => statuses(hotel)).toMatchObject({ 'Late party': 'definite' });
});
