// A three-day congress of 220, with breakouts and a gala, and the changes that follow its first order.
import { addDays } from '../../src/rules/time/property-time';
import { block, create, patch, requirement } from './changes';

export async function bookCongress(hotel, first, fields = {}) {
  const item = (name, unitPrice, more = {}) =>
    create('MenuItem', { name, kind: 'item', unitPrice, perPerson: true, ...more });
  const menu = {
    coffee: item('Coffee break', '6.50', { category: 'beverage' }),
    lunch: item('Lunch buffet', '32.00', { description: 'Soup, two mains, salads and fruit' }),
    beef: item('Beef fillet', '68.00'),
    vegetarian: item('Vegetarian plate', '54.00'),
    snack: item('Late snack', '9.00'),
  };
  const foyer = create('Venue', { name: 'Foyer', capacity: 300 });
  await (await hotel.as('admin')).save(foyer, ...Object.values(menu));

  const event = create('Event', {
    name: 'Cardiology congress',
    clientName: 'Heart Society',
    pax: 220,
    status: 'definite',
    ...fields,
  });
  const line = (at, { id, fields }, quantity, time, note = '') =>
    create('EventMenuLine', {
      eventId: event.id,
      blockId: at.id,
      menuItemId: id,
      unitPrice: fields.unitPrice,
      quantity,
      time,
      note,
    });
  const days = [0, 1, 2].map((day) => addDays(first, day));
  const plenaries = days.map((day) =>
    block(event, hotel.ballroom, `${day} 09:00-17:00`, {
      name: 'Plenary',
      setupStyle: 'Theatre',
      rentalPrice: '2000.00',
    }),
  );
  const breakouts = [hotel.salon, foyer].map((venue, index) =>
    block(event, venue, `${days[1]} 14:00-16:00`, { name: `Breakout ${index + 1}`, pax: 30, setupStyle: 'Classroom' }),
  );
  const gala = block(event, hotel.ballroom, `${days[1]} 19:00-02:00`, {
    name: 'Gala',
    pax: 180,
    setupStyle: 'Banquet',
    note: '18 rounds of 10',
  });
  const snack = line(gala, menu.snack, 180, '00:30');
  const sales = await hotel.as('sales');
  await sales.save(
    event,
    ...plenaries,
    ...breakouts,
    gala,
    ...plenaries.flatMap((day) => [
      line(day, menu.coffee, 220, '10:30'),
      line(day, menu.coffee, 220, '15:00'),
      line(day, menu.lunch, 220, '12:30'),
    ]),
    snack,
    line(gala, menu.beef, 156, '19:45'),
    line(gala, menu.vegetarian, 24, '19:45', '2 nut allergies, table 4'),
    requirement(event, { customName: 'Projector', department: 'av', unitPrice: '300.00' }),
  );
  const revise = () =>
    sales.save(
      patch(event, { pax: 205 }),
      patch(snack, { deleted: true }),
      requirement(event, { blockId: gala.id, customName: 'Microphone', department: 'av', unitPrice: '40.00' }),
    );
  return { event, days, menu, plenaries, breakouts, gala, snack, revise };
}
