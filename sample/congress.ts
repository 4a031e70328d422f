// A congress of several days, with all that functions and their lines can say.
import type { Change } from '../src/rules/records/records';
import { addDays } from '../src/rules/time/property-time';
import { create, patch, timesOn } from './changes';

const PAX = 220;

/** `named` gives the change that created a venue or a catalogue entry. */
export function congress(name: string, firstDate: string, days: number, named: (name: string) => Change) {
  const event = create('Event', {
    name,
    clientName: 'Orbis Medical',
    clientNote: 'Congress office on site from 07:30: +49 30 5550 4410',
    internalNote: 'They compared us with two other hotels. Offer the same dates for next year.',
    billingNote: 'One invoice after the event, quoting order 4471.',
    typeId: named('Conference').id,
    pax: PAX,
    status: 'definite',
  });
  const parts: Change[] = [];
  const add = (entity: string, fields: Change['fields']) => {
    const change = create(entity, { eventId: event.id, ...fields });
    parts.push(change);
    return change;
  };
  const book = (venue: string, day: number, hours: [string, string], fields: Change['fields']) =>
    add('VenueBlock', {
      venueId: named(venue).id,
      rentalPrice: named(venue).fields['rentalPrice'],
      ...timesOn(addDays(firstDate, day), ...hours),
      ...fields,
    });
  const serve = (block: Change, item: string, quantity: number, time: string, note = '') => {
    const { id, fields } = named(item);
    return add('EventMenuLine', {
      blockId: block.id,
      menuItemId: id,
      unitPrice: fields['unitPrice'],
      quantity,
      time,
      note,
    });
  };
  const equip = (block: Change, item: string, quantity: number, time: string | null = null) => {
    const { unitPrice, department } = named(item).fields;
    return add('EventRequirement', {
      blockId: block.id,
      requirementItemId: named(item).id,
      unitPrice,
      department,
      quantity,
      time,
    });
  };

  for (let day = 0; day < days; day++) {
    const plenary = book('Ballroom East', day, ['09:00', '17:00'], {
      name: 'Plenary',
      setupStyle: 'Theatre',
      note: 'Centre aisle, lectern on the left.',
    });
    for (const time of ['10:30', '15:00']) serve(plenary, 'Coffee and pastries', PAX, time);
    serve(plenary, 'Working lunch buffet', PAX, '12:30');
    equip(plenary, 'Projector and screen', 1, '08:00');
  }
  for (const [venue, title] of [
    ['Salon Mozart', 'Breakout A'],
    ['Library', 'Breakout B'],
  ] as const)
    equip(book(venue, 0, ['14:00', '16:00'], { name: title, pax: 30, setupStyle: 'Classroom' }), 'Flip chart', 2);
  const gala = book('Grand Ballroom', 1, ['19:00', '02:00'], {
    name: 'Gala',
    pax: 180,
    setupStyle: 'Banquet',
    note: '18 rounds of 10.',
  });
  serve(gala, 'Beef fillet menu', 156, '19:45');
  serve(gala, 'Vegetarian menu', 24, '19:45', '2 nut allergies, table 4');
  serve(gala, 'Drinks package, four hours', 180, '19:00');
  const snack = serve(gala, 'Midnight snack', 180, '00:30');
  equip(gala, 'Dance floor', 1);

  const booking = [event, ...parts];
  const revision = [
    patch(event, { pax: 205 }),
    patch(snack, { deleted: true }),
    equip(gala, 'Wireless microphone', 1, '18:30'),
  ];
  return { eventId: event.id, booking, revision };
}
