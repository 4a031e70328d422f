import { gala } from '../../test/support/changes';
import { EVENING } from './fixtures';

export async function bookGala(hotel, fields?) {
  const parts = gala(hotel, EVENING, fields);
  await (await hotel.as('sales')).save(...parts);
  return parts[0];
}

/** Each event's status on the server, by name. */
export async function statuses(hotel) {
  const events = await (await hotel.as('sales')).all('Event');
  return Object.fromEntries(events.map(({ fields }) => [fields.name, fields.status]));
}
