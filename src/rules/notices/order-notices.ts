import type { OrderBrief } from '../orders/order-brief';
import { orderTitle } from '../orders/orders';
import { hasOrder, mayAcknowledge, mayApprove } from '../records/permissions';
import type { Actor } from '../records/records';
import { clockAt } from '../time/property-time';
import { formatted, type Message, message } from '../words/message';
import type { Department } from '../words/vocabulary';
import type { Around, Notice, NoticeKind } from './notice';

/** What is to be told about an order. */
interface News {
  order: OrderBrief;
  kind: NoticeKind;
  /** For what can happen to one order more than once. */
  occurrence?: string;
  headline?: Message;
  forInformation?: boolean;
  text?: (about: { name: string; date: string }) => Message;
}

/** `orders` are one event's, oldest revision first. */
export function orderNotices(me: Actor, orders: readonly OrderBrief[], { today, zone }: Around): Notice[] {
  const news = mayAcknowledge(me.role)
    ? [forDepartment(me.department, orders)]
    : [forApprover(me, orders), forSender(me.id, orders)];
  return news.flatMap((item) => {
    if (!item || item.order.end <= today.start) return [];
    const { order, kind, occurrence, forInformation, headline = message(`notices.headline.${kind}`), text } = item;
    const { start } = order.blocks.find(({ end }) => end > today.start) ?? order;
    const about = { name: order.eventName, date: clockAt(start, zone).date };
    return {
      key: occurrence ? `${order.id} ${kind} ${occurrence}` : `${order.id} ${kind}`,
      kind,
      eventId: order.eventId,
      path: `/order/${order.eventId}/${order.id}`,
      start,
      text: text?.(about),
      headline,
      forInformation,
      subject: formatted('dots', [about.name, formatted('day', about.date), orderTitle(order)]),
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

function forDepartment(department: Department, orders: readonly OrderBrief[]): News | undefined {
  const order = orders.findLast((order) => order.status === 'dispatched' && hasOrder(department, order));
  if (!order) return undefined;
  if (order.state === 'cancelled' || order.state === 'outdated') {
    const said = order.carryOn ? 'carryOn' : order.state;
    return {
      order,
      kind: order.state,
      forInformation: order.carryOn,
      occurrence: `${order.markedAt ?? 'unmarked'}${order.carryOn ? ' billing' : ''}`,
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
