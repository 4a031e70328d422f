import { formatted, type Message, message, type Words } from '../../words/message';
import type { OrderBrief } from '../orders/order-brief';
import { orderTitle } from '../orders/orders';
import type { EventSummary } from '../overview/summary';
import { hasOrder, mayAcknowledge, mayApprove } from '../records/permissions';
import type { Actor } from '../records/records';
import type { Department } from '../records/vocabulary';
import { clockAt, DAY_MS, isUpcoming, type Span } from '../time/property-time';
import type { Around, Notice, NoticeKind } from './notice';

/** How long an order that awaits approval goes on badging its approvers once it is over. */
const APPROVAL_GRACE_DAYS = 7;
const MOST_DATES_NAMED = 4;

/** What is to be told about an order. */
interface News {
  order: OrderBrief;
  kind: NoticeKind;
  /** For what can happen to one order more than once. */
  occurrence?: string;
  headline?: Message;
  forInformation?: boolean;
  text?: (about: { name: string; date: string; dates: Words[] }) => Message;
}

export function orderNotices(me: Actor, { event, orders }: EventSummary, { today, zone }: Around): Notice[] {
  const news = mayAcknowledge(me.role)
    ? [forDepartment(me.department, orders, zone)]
    : event?.billed
      ? []
      : [forApprover(me, orders), forSender(me.id, orders)];
  const isAhead = (span: Span) => isUpcoming(span, today);
  return news.flatMap((item) => {
    if (!item) return [];
    const { order, kind, occurrence, forInformation, headline, text } = item;
    const present: Span[] = event?.blocks ?? order.present ?? order.blocks;
    const grace = kind === 'submitted' ? APPROVAL_GRACE_DAYS * DAY_MS : 0;
    const stands = ({ end }: Span) => Date.parse(end) + grace > Date.parse(today.start);
    if (!stands(order) && !present.some(stands)) return [];

    const named = present.some(isAhead) ? present.filter(isAhead) : present.slice(-1);
    const { start } = named[0] ?? order;
    const date = clockAt(start, zone).date;
    const dates = [...new Set([date, ...named.map((block) => clockAt(block.start, zone).date)])];
    const few = dates.slice(0, MOST_DATES_NAMED).map((day) => formatted('day', day));
    return {
      key: occurrence ? `${order.id} ${kind} ${occurrence}` : `${order.id} ${kind}`,
      kind,
      eventId: order.eventId,
      path: `/order/${order.eventId}/${order.id}`,
      start,
      text: text?.({ name: order.eventName, date, dates: dates.length > few.length ? [...few, '…'] : few }),
      headline: headline ?? message(`notices.headline.${kind}`),
      forInformation,
      subject: formatted('dots', [order.eventName, formatted('day', date), orderTitle(order)]),
    };
  });
}

function forApprover({ id, role }: Actor, orders: readonly OrderBrief[]): News | undefined {
  const order =
    mayApprove(role) && orders.find(({ state, submittedBy }) => state === 'submitted' && submittedBy !== id);
  return order ? { order, kind: 'submitted' } : undefined;
}

function forSender(userId: string, orders: readonly OrderBrief[]): News | undefined {
  const order = orders.findLast(({ submittedBy }) => submittedBy === userId);
  if (order?.state === 'rejected' && order === orders.at(-1)) {
    const comment = order.comment ?? '';
    return { order, kind: 'rejected', text: (about) => message('notices.text.rejected', { ...about, comment }) };
  }
  if (order?.status !== 'submitted' || order.state === 'submitted') return undefined;
  // Without a mark, nobody knows whose act it was.
  if (order.outdatedByUser === userId || order.markedAt === null) return undefined;
  const later = orders.filter(({ revision }) => revision > order.revision);
  if (later.some(({ status }) => status === 'dispatched')) return undefined;
  const why = order.state === 'cancelled' ? 'withdrawnCancelled' : later.length > 0 ? 'withdrawnReplaced' : 'withdrawn';
  return { order, kind: 'withdrawn', text: (about) => message(`notices.text.${why}`, about) };
}

function whatBecameOf({ state, reinstated, newDates, fewerDates, present }: OrderBrief, zone: string) {
  if (state === 'cancelled' || state === 'newCount') return state;
  if (reinstated) return 'reinstated';
  const dateOf = ({ start }: Span) => clockAt(start, zone).date;
  const hasMoved =
    (newDates && !fewerDates) || present?.some((block) => block.ordered && dateOf(block.ordered) !== dateOf(block));
  return hasMoved ? 'moved' : 'outdated';
}

function forDepartment(department: Department, orders: readonly OrderBrief[], zone: string): News | undefined {
  const order = orders.findLast((order) => order.status === 'dispatched' && hasOrder(department, order));
  if (!order) return undefined;
  if (!order.carryOn) {
    const said = whatBecameOf(order, zone);
    return {
      order,
      kind: said === 'cancelled' ? 'cancelled' : 'outdated',
      occurrence: order.markedAt ?? 'unmarked',
      headline: message(`notices.headline.${said}`),
      text: (about) => message(`notices.text.${said}`, about),
    };
  }
  if (order.awaited.includes(department)) return { order, kind: 'dispatched' };
  if (order.departments.includes(department)) return undefined;
  const headline = message('notices.headline.copy');
  return {
    order,
    kind: 'dispatched',
    headline,
    forInformation: true,
    text: (about) => message('notices.text.copy', about),
  };
}
