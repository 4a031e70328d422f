// Devices that close, reopen and pay for one event at once. Each save says what its author meant it to do to the money.
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { billDigest, finalBillOf } from '../../src/rules/billing/final-bill';
import { paymentChange, paymentValues, receiptChanges } from '../../src/rules/booking/payments';
import { currentBill, eventFile } from '../../src/rules/records/event-file';
import { findRow } from '../../src/rules/records/record-source';
import { writeChanges } from '../../src/server/commit';
import { booking, create, patch } from '../support/changes';
import { checkSave } from './invariants';
import { World } from './world';

const [DAY, RENTAL] = ['2027-01-04', 2000];
const ACTIONS = [
  'schedule',
  'pay',
  'receive',
  'receive',
  'receive',
  'correct',
  'remove',
  'adjust',
  'bill',
  'bill',
  'bill',
];

const money = (units) => units.toFixed(2);
const sumOf = (rows) => rows.reduce((sum, { amount }) => sum + Number(amount), 0);
const fieldsOf = (records, entity) =>
  records.filter((record) => record.entity === entity && !record.fields.deleted).map(({ fields }) => fields);

function ledgerOf(records) {
  const payments = fieldsOf(records, 'Payment');
  return {
    received: sumOf(payments.filter(({ receivedDate }) => receivedDate)),
    due: sumOf(payments.filter(({ receivedDate }) => !receivedDate)),
  };
}

function moneySave(action, choice, { event: { id: eventId }, payments }) {
  const units = 100 + choice;
  const added = (amount, dates) => [create('Payment', { eventId, amount: money(amount), ...dates })];
  const due = payments.find(({ receivedDate }) => !receivedDate);
  const some = payments[choice % Math.min(2, payments.length)];
  const side = some?.receivedDate ? 'received' : 'due';
  if (action === 'pay') {
    const amount = choice % 3 ? units : -units;
    return { changes: added(amount, { receivedDate: DAY }), meant: { received: amount }, isAlwaysTaken: true };
  }
  if (action === 'receive' && due) {
    const part = choice % 3 ? Math.ceil(Number(due.amount) / 2) : Number(due.amount);
    const receipt = { ...paymentValues(due), amount: money(part), receivedDate: DAY };
    return {
      changes: receiptChanges(due, receipt, { id: randomUUID(), version: 0 }),
      meant: { received: part, due: -part },
    };
  }
  if (action === 'correct' && some)
    return { changes: paymentChange(some, { amount: money(units) }), meant: { [side]: units - Number(some.amount) } };
  if (action === 'remove' && some)
    return {
      changes: paymentChange(some, { deleted: true }),
      meant: { [side]: -Number(some.amount) },
      removes: some.id,
    };
  return { changes: added(units, { dueDate: DAY }), meant: { due: units }, isAlwaysTaken: true };
}

function checkBills(records) {
  const bills = fieldsOf(records, 'FinalBill').sort((a, b) => a.revision - b.revision);
  expect(bills.map(({ revision }) => revision)).toEqual(bills.map((_, index) => index + 1));
  expect(
    bills.slice(0, -1).filter(({ reopened }) => !reopened),
    'billed twice',
  ).toEqual([]);
  if (bills.at(-1)?.reopened === false)
    expect(Number(bills.at(-1).snapshot.payable), 'the bill stands').toBe(
      RENTAL + sumOf(fieldsOf(records, 'Adjustment')),
    );
}

export class BillingWorld extends World {
  private readonly booked = booking(this.hotel.ballroom, `${DAY} 18:00-22:00`, { rentalPrice: money(RENTAL) });
  private readonly intents = new Map();
  private readonly ledger = { received: 0, due: 0 };

  protected async startServer() {
    await super.startServer();
    if (fieldsOf(this.records(), 'Event').length > 0) return;
    const { user } = this.database.accounts.byId(this.signIns[0].user.id);
    this.database.transaction(() => writeChanges(this.database, user, this.booked, new Date('2027-01-01')));
  }

  protected async nextSave({ store, view }, { choice }, label) {
    const [{ id: eventId }] = this.booked;
    await store.open(eventId);
    const { records, me } = await view();
    const file = eventFile(records.ofEvent(eventId));
    if (!file.event) return undefined;
    const [action, bill] = [ACTIONS[choice % ACTIONS.length], currentBill(file)];
    if (action === 'adjust')
      return { eventId, changes: [create('Adjustment', { eventId, name: label, category: 'other', amount: '50.00' })] };
    if (action === 'bill') {
      const seen = billDigest(finalBillOf(records, findRow(records, 'Property', me.propertyId), file));
      const reopening = bill && patch({ entity: 'FinalBill', id: bill.id }, { reopened: true });
      return { eventId, changes: [reopening ?? create('FinalBill', { eventId, seen })] };
    }
    const { changes, ...intent } = moneySave(action, choice >> 4, file);
    this.intents.set(label, intent);
    return { eventId, changes };
  }

  protected checkWrite(save, status, before, after) {
    super.checkWrite(save, status, before, after);
    const { label, answers } = this.saves.get(save.saveId);
    const { meant = {}, removes, isAlwaysTaken } = this.intents.get(label) ?? {};
    if (isAlwaysTaken) expect(status, `${label} is taken`).toBe(200);
    const wasGone = before.some(({ id, fields }) => id === removes && fields.deleted);
    if (status === 200 && answers.length === 1 && !wasGone) {
      for (const [side, amount] of Object.entries(meant)) this.ledger[side] += amount;
      if (meant.received && fieldsOf(before, 'FinalBill').some(({ reopened }) => !reopened))
        this.count('paid once billed');
    }
    if (status !== 200) this.count(this.intents.has(label) ? 'refused payments' : 'refused for a bill');
    expect(ledgerOf(after), `no payment is lost or doubled by ${label}`).toEqual(this.ledger);
    checkBills(after);
  }

  protected async checkEnd() {
    const [refused, records] = [await this.checkConverged(), this.records()];
    for (const [saveId, save] of this.saves) checkSave({ ...save, refused: refused.has(saveId) }, records);
    this.count('repeated saves', [...this.saves.values()].filter(({ answers }) => answers.length > 1).length);
    this.count('reopened bills', fieldsOf(records, 'FinalBill').filter(({ reopened }) => reopened).length);
  }
}
