// Why an order is not one to work from, and what it asks of a department if it is.
import { isOption } from '../../rules/booking/event-status';
import { hasNewCount, type OrderState } from '../../rules/orders/orders';
import { mayCarryOn } from '../../rules/orders/outdating';
import { hasFewerDates } from '../../rules/orders/standing';
import type { ChangeKind } from '../../rules/records/declarations';
import type { OutdatingCause } from '../../rules/records/order-fields';
import type { Order } from '../../rules/records/records';
import type { Department, StoredStatus } from '../../rules/records/vocabulary';
import { message, type Words } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { datesInWords, type Stamp, type Tone } from './sheet';

const KINDS: ChangeKind[] = [
  'time',
  'room',
  'pax',
  'counts',
  'diet',
  'menu',
  'requirements',
  'status',
  'notes',
  'billing',
];
const OTHER_CAUSES = ['reinstated', 'restore', 'revision', 'unknown'] as const satisfies OutdatingCause[];

/** Undefined only for an order that is dispatched and current. `unsent` says that this device has a step of it to send. */
export function cautionFor(order: Order, unsent: boolean, { t }: Speaker): Stamp | undefined {
  const caution = (text: string, tone: Tone = 'caution') => ({ text, tone });
  if (order.cancelled) return caution(t('orders.caution.cancelled'), 'danger');
  if (hasNewCount(order)) return caution(t('counts.order.caution'));
  if (order.outdated) {
    return order.status === 'dispatched' && mayCarryOn(order)
      ? caution(t('orders.caution.carryOn'))
      : caution(t('orders.caution.outdated'), 'danger');
  }
  if (order.status === 'dispatched') return unsent ? caution(t('orders.caution.unsent')) : undefined;
  if (order.status === 'rejected') return caution(t('orders.caution.rejected'), 'danger');
  return caution(t(order.status === 'draft' ? 'orders.caution.draft' : 'orders.caution.submitted'));
}

/** A department reads a current order's state as what it has to do. */
export function dutyOf(
  department: Department,
  { departments, awaited }: Record<'departments' | 'awaited', readonly Department[]>,
): { text: Words; tone: Tone } {
  if (!departments.includes(department)) return { text: message('orders.inbox.forInformation'), tone: 'plain' };
  return awaited.includes(department)
    ? { text: message('orders.inbox.toAcknowledge'), tone: 'caution' }
    : { text: message('orders.inbox.acknowledged'), tone: 'good' };
}

/** A hold or tentative is not yet firm work. */
export const optionStamps = (status: StoredStatus, { t }: Speaker): Stamp[] =>
  isOption(status) ? [{ text: t(`terms.status.${status}`), tone: 'caution' }] : [];

export function newDatesInWords(newDates: readonly string[], areFewer: boolean, speaker: Speaker): string {
  const dates = datesInWords(newDates, speaker, 'date');
  return areFewer
    ? speaker.t('orders.why.fewerDates', { dates })
    : speaker.t('orders.why.newDates', { count: newDates.length, dates });
}

/** A sentence to a line. */
export function whyOutdated(order: Order, speaker: Speaker): string {
  const { outdatedBy, newDates, cancelled } = order;
  if (cancelled)
    return newDates.length > 0
      ? speaker.t('orders.why.lastDates', { dates: datesInWords(newDates, speaker, 'date') })
      : '';
  const kinds = KINDS.filter((kind) => outdatedBy.includes(kind)).map((kind) => message(`orders.why.kind.${kind}`));
  return [
    ...(newDates.length > 0 ? [newDatesInWords(newDates, hasFewerDates(order), speaker)] : []),
    ...(kinds.length > 0 ? [speaker.t('orders.why.changed', { kinds })] : []),
    ...OTHER_CAUSES.filter((cause) => outdatedBy.includes(cause)).map((cause) => speaker.t(`orders.why.${cause}`)),
  ].join('\n');
}

export const STATE_TONES: Record<OrderState, Tone> = {
  draft: 'plain',
  submitted: 'caution',
  approved: 'plain',
  rejected: 'danger',
  dispatched: 'good',
  acknowledged: 'good',
  newCount: 'caution',
  outdated: 'danger',
  cancelled: 'danger',
};
