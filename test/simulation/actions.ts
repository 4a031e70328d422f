// What a user might do next, given what their screen shows. Few rooms and days, so that they collide often.
import { randomUUID } from 'node:crypto';
import { copyChanges } from '../../src/rules/booking/copy';
import { moveChanges, shiftedTo } from '../../src/rules/booking/move';
import { whatSenderSees } from '../../src/rules/orders/outdating';
import { eventFile } from '../../src/rules/records/event-file';
import { acknowledgement, block, booking, create, menuLine, patch, when, ZONE } from '../support/changes';
import { closureChange } from './closures';

export const ACTIONS = [
  ...['book', 'book', 'edit', 'place', 'status', 'move', 'copy', 'divide', 'addFunction', 'serve', 'dropFunction'],
  ...['divide', 'divide', 'addFunction', 'dropFunction'],
  ...['close', 'close', 'close'],
  ...Array(10).fill('order'),
];

const among = (items, choice) => items[choice % items.length];
const time = (choice) =>
  `2027-03-${20 + (choice % 2)} ${among(['10:00-19:00', '18:00-02:00', '01:00-11:00'], choice >> 1)}`;

/** `label` is unique to the save, so that history tells how often it was applied. */
export async function nextSave({ store, view }, { action, choice }, { hotel, label }) {
  const venue = among([hotel.ballroom, hotel.salon, hotel.suite, hotel.terrace], choice >> 3);
  const { summaries, catalogue, me } = await view();
  if (me.role === 'operations') {
    const order = among(
      summaries
        .flatMap(({ orders }) => orders)
        .sort((a, b) => a.number.localeCompare(b.number) || b.revision - a.revision),
      choice,
    );
    return order && { eventId: order.eventId, changes: [acknowledgement(order)] };
  }
  if (action === 'close') return { changes: [closureChange(catalogue, venue, { choice, label })] };
  if (action === 'divide' && me.role === 'admin') {
    const parts = among(
      [[], [hotel.ballroom, hotel.salon], [hotel.salon, hotel.terrace], [hotel.terrace, hotel.ballroom]],
      choice,
    );
    return { changes: [patch(hotel.suite, { partIds: parts.map(({ id }) => id) })] };
  }
  const known = summaries.flatMap(({ event }) => event ?? []).sort((a, b) => a.clientName.localeCompare(b.clientName));
  if (action === 'book' || action === 'divide' || known.length === 0) {
    const [event, room] = booking(venue, time(choice), {
      name: label,
      clientName: label,
      status: among(['definite', 'definite', 'tentative'], choice >> 5),
    });
    return { eventId: event.id, changes: [event, room, menuLine(event, hotel.dinner, 200)] };
  }

  const event = { entity: 'Event', id: among(known.slice(0, 3), choice >> 6).id };
  await store.open(event.id);
  const { records } = await view();
  const file = eventFile(records.ofEvent(event.id));
  if (!file.event) return undefined;
  const someBlock = { entity: 'VenueBlock', ...among(file.blocks, choice >> 2) };
  const dinnerIn = ({ id }) => create('EventMenuLine', { ...menuLine(event, hotel.dinner, 30).fields, blockId: id });
  const shifted = () => shiftedTo(file.blocks, `2027-03-${20 + (choice % 3)}`, ZONE).blocks;
  const renamed = patch(event, { name: label });
  const changes = {
    edit: () => [patch(event, { name: label, pax: 100 + (choice % 3) }), menuLine(event, hotel.cake, 1)],
    place: () => [renamed, patch(someBlock, among([{ venueId: venue.id }, when(time(choice))], choice >> 5))],
    status: () => [patch(event, { name: label, status: among(['definite', 'definite', 'hold', 'cancelled'], choice) })],
    move: () => [renamed, ...moveChanges(shifted() ?? [])],
    copy: () =>
      copyChanges(
        records,
        { ...file, event: { ...file.event, name: label, clientName: label }, blocks: shifted() ?? [] },
        randomUUID,
      ),
    addFunction() {
      const added = block(event, venue, time(choice), { pax: 30 });
      return [renamed, added, dinnerIn(added)];
    },
    serve: () => [renamed, dinnerIn(someBlock)],
    dropFunction() {
      const heir = file.blocks.find(({ id }) => id !== someBlock.id);
      const fate = heir && choice % 2 ? { blockId: heir.id } : { deleted: true };
      const lines = file.menu.filter(({ blockId }) => blockId === someBlock.id);
      return [
        renamed,
        patch(someBlock, { deleted: true }),
        ...lines.map(({ id }) => patch({ entity: 'EventMenuLine', id }, fate)),
      ];
    },
    order: () => nextOrderStep(file, choice),
  }[action]();
  return { eventId: event.id, changes };
}

function nextOrderStep(file, choice) {
  const latest = file.orders.at(-1);
  const order = { entity: 'EventOrder', id: latest?.id };
  if (latest?.status === 'draft' && !latest.outdated) return [patch(order, { status: 'submitted' })];
  if (latest?.status === 'submitted' && !latest.outdated)
    return [patch(order, choice % 7 ? { status: 'approved' } : { status: 'rejected', comment: 'No' })];
  const next = create('EventOrder', { eventId: file.event.id, seen: whatSenderSees(file) });
  return choice % 2 ? [next] : [next, patch(next, { status: 'submitted' })];
}
