// Events at the limits, for the tests and the benchmark of what a save costs.
import { LIMITS } from '../../src/rules/records/limits';
import { acknowledgement, booking, menuLine, patch } from './changes';

/** A hold with as many per-person lines as asked for. */
export async function eventOfLines(hotel, count, { name = 'Congress', note = '' } = {}) {
  const sales = await hotel.as('sales');
  const [event, room] = booking(hotel.ballroom, '2039-03-20 18:00-22:00', { name, status: 'hold' });
  await sales.save(event, room);
  const lines = Array.from({ length: count }, () => menuLine(event, hotel.dinner, 200));
  for (const line of lines) line.fields.note = note;
  const perSave = Math.min(LIMITS.changes, Math.floor(200_000 / (note.length + 1)));
  for (let from = 0; from < count; from += perSave) await sales.save(...lines.slice(from, from + perSave));
  return { event, room, lines };
}

/** Dispatches revisions, which the kitchen acknowledges. */
export async function revise(hotel, event, count) {
  const orders = [];
  while (orders.length < count) {
    orders.push(await hotel.dispatched(event));
    await (await hotel.as('kitchen')).save(acknowledgement(orders.at(-1)));
  }
  return orders;
}

export const cancel = ({ event }) => patch(event, { status: 'cancelled' });
