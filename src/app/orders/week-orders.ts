// The orders behind a booker's day sheet, for the weekly meeting.
import { lastDispatched } from '../../rules/orders/orders';
import { scheduleBeside } from '../../rules/orders/standing';
import type { EventFile } from '../../rules/records/event-file';
import { ascending, type Order } from '../../rules/records/records';
import type { Speaker } from '../../words/speaker';
import { runsInto } from './day-functions';
import type { DaySheetRequest } from './day-sheet';
import { orderSheet } from './order-sheet';
import type { Sheet } from './sheet';

/** The departments' revision while it is current, or else the latest that was not rejected. */
function truestRevision(orders: readonly Order[]): Order | undefined {
  const dispatched = lastDispatched(orders);
  return dispatched && !dispatched.outdated ? dispatched : orders.findLast(({ status }) => status !== 'rejected');
}

/** One for each event that has any, as the events first appear on the sheet. */
export function ordersOn(dates: readonly string[], files: readonly EventFile[]): { order: Order; file: EventFile }[] {
  const [first = '', last = first] = [dates[0], dates.at(-1)];
  return files
    .flatMap((file) => {
      const order = truestRevision(file.orders);
      const block = file.blocks.find((one) => runsInto(first, one) && one.localStart.slice(0, 10) <= last);
      return order && block ? [{ order, file, start: block.localStart }] : [];
    })
    .sort((a, b) => ascending(a.start, b.start));
}

export const orderSheetsOn = (request: DaySheetRequest, speaker: Speaker): Sheet[] =>
  ordersOn(request.dates, request.files).map(({ order, file }) =>
    orderSheet(order, speaker, {
      unsent: request.isPending(order.id),
      descriptions: request.descriptionOf,
      schedule: scheduleBeside(order, file),
    }),
  );
