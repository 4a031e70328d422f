// What a user might do next, given what their screen shows. Few rooms and days, so that they collide often.
import { eventFile } from '../../src/rules/records/event-file';
import { acknowledgement, booking, menuLine, orderFor, patch, when } from '../support/changes';

export const ACTIONS = ['book', 'book', 'edit', 'move', 'status', 'order', 'order', 'order', 'order', 'order'];

const among = (items, choice) => items[choice % items.length];
const time = (choice) =>
  `2027-03-${20 + (choice % 2)} ${among(['10:00-19:00', '18:00-02:00', '01:00-11:00'], choice >> 1)}`;

/** `label` is unique to the save, so that history tells how often it was applied. */
export async function nextSave({ store, view }, { action, choice }, { hotel, label }) {
  const venue = among([hotel.ballroom, hotel.salon], choice >> 4);
  const { summaries, me } = await view();
  if (me.role === 'operations') {
    const order = among(
      summaries
        .flatMap(({ orders }) => orders)
        .sort((a, b) => a.number.localeCompare(b.number) || b.revision - a.revision),
      choice,
    );
    return order && { eventId: order.eventId, changes: [acknowledgement(order)] };
  }
  const known = summaries.flatMap(({ event }) => event ?? []).sort((a, b) => a.clientName.localeCompare(b.clientName));
  if (action === 'book' || known.length === 0) {
    const [event, room] = booking(venue, time(choice), {
      name: label,
      clientName: label,
      status: among(['definite', 'definite', 'tentative'], choice >> 5),
    });
    return { eventId: event.id, changes: [event, room, menuLine(event, hotel.dinner, 200)] };
  }

  const event = { entity: 'Event', id: among(known.slice(0, 3), choice >> 6).id };
  await store.open(event.id);
  const { blocks, orders } = eventFile((await view()).records.ofEvent(event.id));
  const changes = {
    edit: () => [patch(event, { name: label, pax: 100 + (choice % 3) }), menuLine(event, hotel.cake, 1)],
    move: () => [
      patch(event, { name: label }),
      patch({ entity: 'VenueBlock', id: blocks[0].id }, { venueId: venue.id, ...when(time(choice)) }),
    ],
    status: () => [patch(event, { name: label, status: among(['definite', 'definite', 'hold', 'cancelled'], choice) })],
    order: () => nextOrderStep(event, orders.at(-1), choice),
  }[action]();
  return { eventId: event.id, changes };
}

function nextOrderStep(event, latest, choice) {
  const order = { entity: 'EventOrder', id: latest?.id };
  if (latest?.status === 'draft' && !latest.outdated) return [patch(order, { status: 'submitted' })];
  if (latest?.status === 'submitted' && !latest.outdated)
    return [patch(order, choice % 7 ? { status: 'approved' } : { status: 'rejected', comment: 'No' })];
  const next = orderFor(event);
  return choice % 2 ? [next] : [next, patch(next, { status: 'submitted' })];
}
