// What the staff do about one event, each step on its date. A step whose date has not passed is left undone, so the
// demo finds every event as far on as it would be today.
import { accountOf } from '../../src/rules/billing/account';
import { usualSet } from '../../src/rules/booking/guarantees';
import type { Actor, Change } from '../../src/rules/records/records';
import { formatAmount } from '../../src/rules/money/money';
import { addDays, instantAt, MINUTE_MS, weekdayOf } from '../../src/rules/time/property-time';
import { PROPERTY } from '../catalogue';
import { create, patch } from '../changes';
import type { Dice } from '../dice';
import type { Hotel, Planned } from '../hotel';
import { TERMS } from './catalogue';

const SATURDAY = 5;
const DAYS_TO_PAY = 14;

const timeOn = (date: string, time: string): number => Date.parse(instantAt(date, time, PROPERTY.timezone));

/** So many days from the date, and on in that direction to a working day. */
export function workday(date: string, days: number): string {
  const day = addDays(date, days);
  return weekdayOf(day) < SATURDAY ? day : workday(day, days > 0 ? 1 : -1);
}

export class Story {
  private at = 0;
  private order?: Change;

  constructor(
    private readonly hotel: Hotel,
    private readonly dice: Dice,
    private readonly owner: Actor,
    private readonly event: Change,
  ) {}

  /** Steps are told in the order in which they happen. */
  save(date: string, changes: Planned, actor = this.owner): void {
    this.at = Math.max(this.at, timeOn(date, '09:00')) + this.dice.between(5, 55) * MINUTE_MS;
    if (this.at < timeOn(this.hotel.today, '00:00')) this.hotel.plan(this.at, actor, changes);
  }

  change(date: string, fields: Change['fields']): void {
    this.save(date, [patch(this.event, fields)]);
  }

  enquire(date: string, parts: Change[], fields: Change['fields']): void {
    this.save(date, [{ ...this.event, fields: { ...this.event.fields, ...fields } }, ...parts]);
  }

  /** Asks for about 30% of the payable. */
  askForDeposit(date: string, { paidAfter }: { paidAfter: number }): void {
    const deposit = () => formatAmount(((this.account().payable * 3n) / 100_000n) * 10_000n);
    this.ask(date, 'Deposit', deposit, paidAfter);
  }

  submit(date: string, changes: Change[] = []): void {
    this.order = create('EventOrder', { eventId: this.event.id });
    this.save(date, [...changes, this.order, patch(this.order, { status: 'submitted' })]);
  }

  approve(date: string): void {
    const approver = this.hotel.user(this.dice.pick(['approver', 'approver2']));
    this.save(date, [patch(this.order as Change, { status: 'approved' })], approver);
  }

  acknowledge(date: string): void {
    const { id } = this.order as Change;
    for (const user of this.hotel.staff.filter(({ role }) => role === 'operations')) {
      const isRecipient = () => this.file().orders.at(-1)?.departments.includes(user.department);
      this.save(date, () => (isRecipient() ? [create('Acknowledgement', { eventOrderId: id })] : []), user);
    }
  }

  guarantee(date: string, blocks: Change[], guaranteed: number): void {
    const counts = { guaranteed, setFor: usualSet(guaranteed, TERMS) };
    this.save(
      date,
      blocks.map((block) => patch(block, counts)),
    );
  }

  /** With what was drunk, near its estimate. */
  close(date: string, actual: number, extras: Change['fields'][] = []): void {
    const share = this.dice.between(75, 125) / 100;
    this.save(date, () => {
      const { blocks, menu } = this.file();
      return [
        ...blocks.map(({ id }) => patch({ entity: 'VenueBlock', id }, { actual })),
        ...menu
          .filter(({ onConsumption }) => onConsumption)
          .map(({ id, quantity }) =>
            patch({ entity: 'EventMenuLine', id }, { billedQuantity: Math.round(quantity * share) }),
          ),
        ...this.bill(extras),
      ];
    });
  }

  /** The hotel keeps the deposit, as its fee. */
  cancel(date: string, fields: Change['fields']): void {
    this.change(date, { status: 'cancelled', ...fields });
    this.save(date, () => {
      const { received } = this.account();
      const fee = { name: 'Cancellation fee', category: 'rental', amount: formatAmount(received) };
      return received > 0n ? this.bill([fee]) : [];
    });
  }

  askForBalance(date: string, { paidAfter }: { paidAfter: number }): void {
    this.ask(date, 'Balance', () => formatAmount(this.account().balance), paidAfter);
  }

  private ask(date: string, reference: string, amount: () => string, paidAfter: number): void {
    const payment = create('Payment', { eventId: this.event.id, reference, dueDate: workday(date, DAYS_TO_PAY) });
    this.save(date, () => [{ ...payment, fields: { ...payment.fields, amount: amount() } }]);
    const receivedDate = workday(date, paidAfter);
    this.save(receivedDate, [patch(payment, { receivedDate })]);
  }

  private bill(adjustments: Change['fields'][]): Change[] {
    const eventId = this.event.id;
    return [
      ...adjustments.map((fields) => create('Adjustment', { eventId, ...fields })),
      create('FinalBill', { eventId }),
    ];
  }

  private file() {
    return this.hotel.file(this.event.id);
  }

  private account() {
    return accountOf(this.file(), PROPERTY.currency);
  }
}
