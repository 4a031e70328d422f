// Small builders for the changes that tests save.
import { create, patch } from '../../sample/changes';
import { readSpan } from '../../src/rules/time/property-time';

export const ZONE = 'Europe/Berlin';
export const PASSWORD = 'correct horse';

export { create, patch };

/** '2027-03-20 18:00-22:00' on the hotel's clock. */
export function when(text) {
  const [date, startTime, endTime] = text.split(/ |(?<=:\d\d)-/);
  const span = readSpan({ date, startTime, endTime }, ZONE);
  if ('message' in span) throw new Error(span.message.key);
  return { start: span.start, end: span.end };
}

export const block = (event, venue, time, fields = {}) =>
  create('VenueBlock', { eventId: event.id, venueId: venue.id, ...when(time), ...fields });

/** An event and its one block. */
export function booking(venue, time, { rentalPrice = '0.00', ...fields } = {}) {
  const event = create('Event', { name: 'Spring gala', pax: 200, status: 'definite', ...fields });
  return [event, block(event, venue, time, { rentalPrice })];
}

export const catalogue = () => ({
  ballroom: create('Venue', { name: 'Ballroom A', capacity: 300, setupStyles: ['Banquet', 'Theatre'] }),
  salon: create('Venue', { name: 'Salon B', capacity: 60 }),
  dinner: create('MenuItem', { name: 'Gala dinner', kind: 'package', unitPrice: '50.00', perPerson: true }),
  cake: create('MenuItem', { name: 'Cake', kind: 'item', unitPrice: '75.00' }),
  projector: create('RequirementItem', { name: 'Projector', unitPrice: '300.00', department: 'av' }),
  wedding: create('EventType', { name: 'Wedding' }),
});

export const menuLine = (event, item, quantity) =>
  create('EventMenuLine', { eventId: event.id, menuItemId: item.id, quantity, unitPrice: item.fields.unitPrice });

export const requirement = (event, fields = {}) =>
  create('EventRequirement', { eventId: event.id, customName: 'Stage', quantity: 1, unitPrice: '0.00', ...fields });

/** A room, a dinner for 200 and a projector: 12300.00 in all. */
export function gala({ ballroom, dinner, projector }, time, fields = {}) {
  const [event, room] = booking(ballroom, time, { rentalPrice: '2000.00', ...fields });
  const beamer = requirement(event, {
    customName: null,
    requirementItemId: projector.id,
    unitPrice: '300.00',
    department: 'av',
  });
  return [event, room, menuLine(event, dinner, 200), beamer];
}

export const orderFor = (event) => create('EventOrder', { eventId: event.id });
export const acknowledgement = (order) => create('Acknowledgement', { eventOrderId: order.id });
