// The notices that a date sets off. They show from the hotel's midnight, and notify in its morning.
import { formatted, type Message, message } from '../../words/message';
import { isRefund } from '../booking/payments';
import { type Due, duesOf, type Terms } from '../overview/dues';
import type { EventBrief } from '../overview/summary';
import { addDays, instantAt, isUpcoming, startOfDay } from '../time/property-time';
import type { Around, Notice } from './notice';

export const morningOf = (date: string, zone: string): string => instantAt(date, '08:00', zone);

/** An option holds through its date. */
export const remindsOn = ({ kind, date }: Due): string => (kind === 'option' ? addDays(date, 1) : date);

function textOf(due: Due, name: string): Message {
  const { date } = due;
  if (due.kind === 'option') return message('rules.optionExpired', { name, date });
  if (due.kind !== 'payment') return message(`sales.reminder.${due.kind}`, { name, date });
  const { amount } = due.payment;
  const what = isRefund(due.payment) ? 'refund' : 'payment';
  return message(`sales.reminder.${what}`, { name, date, amount: amount.replace('-', '') });
}

/** Only an import gives an event a version 5 UUID. */
const wasImported = ({ id }: EventBrief): boolean => id[14] === '5';

/** For the event's owner. What was due already when it was imported is no news, and is left to To do. */
export function reminders(event: EventBrief, terms: Terms, { today, zone }: Pick<Around, 'today' | 'zone'>): Notice[] {
  return duesOf(event, terms, today).flatMap((due) => {
    const day = remindsOn(due);
    if (day > today.date || (wasImported(event) && startOfDay(day, zone) <= event.createdAt)) return [];
    const kind = due.kind === 'option' ? 'expired' : due.kind;
    const next = event.blocks.find((block) => isUpcoming(block, today)) ?? event.blocks[0];
    return {
      key: `${due.kind === 'payment' ? due.payment.id : event.id} ${kind} ${due.date}`,
      kind,
      eventId: event.id,
      path: due.path,
      start: next?.start ?? '',
      text: textOf(due, event.name),
      headline: message(`notices.headline.${kind}`),
      subject: formatted('dots', [event.name, formatted('day', next?.localStart ?? '')]),
      notifiesAt: morningOf(day, zone),
    };
  });
}
