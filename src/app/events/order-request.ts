import { whatSenderSees } from '../../rules/orders/outdating';
import { changeTo, type Target } from '../../rules/records/changes';
import type { EventFile } from '../../rules/records/event-file';
import type { Row } from '../../rules/records/records';
import { message } from '../../words/message';
import type { SaveRequest } from '../data/save-request';

/** Generates an order of the event as this device holds it. */
export const orderRequest = (order: Target, { id: eventId, name }: Row<'Event'>, file: EventFile): SaveRequest => ({
  eventId,
  title: message('events.order.title', { name }),
  changes: changeTo('EventOrder', order, { eventId, seen: whatSenderSees(file) }),
});
