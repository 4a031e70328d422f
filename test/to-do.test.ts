// To do and the reminders, as a synced device works them out. Today is Tuesday 5 January 2027.
import { beforeEach, describe, expect, test } from 'vitest';
import { comingReminders } from '../src/rules/notices/coming-reminders';
import { noticesFor } from '../src/rules/notices/notices';
import { surveyOf } from '../src/rules/overview/survey';
import { toDo } from '../src/rules/overview/to-do';
import { findRow } from '../src/rules/records/record-source';
import { todayAt } from '../src/rules/time/property-time';
import { ENGLISH } from '../src/words/speaker';
import { booking, create, menuLine, patch, ZONE } from './support/changes';
import { openTab, signInOf } from './support/device';
import { startServer } from './support/server';

const server = await startServer();
let hotel, sales, booked;

beforeEach(async () => {
  hotel = await server.openHotel();
  sales = await hotel.as('sales');
  booked = 0;
});

async function book(name, date, fields = {}) {
  const hour = 10 + booked++;
  const [event, room] = booking(hotel.ballroom, `${date} ${hour}:00-${hour}:30`, { name, ...fields });
  await sales.save(event, room);
  return { ...event, room };
}

const payment = (event, fields) => create('Payment', { eventId: event.id, amount: '500.00', ...fields });
const wantGuarantees = async () => (await hotel.as('admin')).save(patch(hotel.property, { guaranteeDays: 3 }));

async function deviceOf(client, now = server.clock.now) {
  const tab = await openTab(signInOf(client));
  await tab.sync.run();
  const { me, summaries, records } = await tab.view();
  const property = findRow(records, 'Property', me.propertyId);
  const around = { source: records, zone: ZONE, today: todayAt(now, ZONE) };
  const events = summaries.flatMap(({ event }) => event ?? []);
  return {
    tasks: toDo(surveyOf(summaries, around.today), property, { today: around.today, now }),
    notices: noticesFor(me, surveyOf(summaries, around.today).open, around),
    coming: comingReminders(events, property, around),
  };
}

async function listed(kind?, now?) {
  const { tasks } = await deviceOf(sales, now);
  return tasks.filter((task) => !kind || task.kind === kind).map(({ event, date }) => `${event.name} ${date}`);
}

describe('To do', () => {
  test('lists options that have expired or expire within three days, most overdue first', async () => {
    await book('Soon', '2027-03-01', { status: 'tentative', optionDate: '2027-01-08' });
    await book('Later', '2027-03-01', { status: 'hold', optionDate: '2027-01-09' });
    await book('Expired', '2027-03-02', { status: 'hold', optionDate: '2026-12-01' });
    await book('Sold', '2027-03-01', { optionDate: '2027-01-05' });
    await book('Lost', '2027-03-01', { status: 'lost', optionDate: '2027-01-05' });
    await book('Over', '2027-01-04', { status: 'hold', optionDate: '2027-01-01' });
    expect(await listed()).toEqual(['Expired 2026-12-01', 'Soon 2027-01-08']);
  });

  test('only a follow-up outlasts a loss, and only a payment its event', async () => {
    for (const [name, date, status] of [
      ['Ahead', '2027-03-01', 'definite'],
      ['Over', '2026-12-20', 'definite'],
      ['Lost', '2027-03-01', 'lost'],
      ['Long cancelled', '2026-06-01', 'cancelled'],
    ]) {
      const event = await book(name, date, { status, followUpDate: '2027-01-08' });
      await sales.save(
        payment(event, { dueDate: '2027-01-02' }),
        payment(event, { dueDate: '2027-01-09' }),
        payment(event, { dueDate: '2027-01-01', receivedDate: '2027-01-01' }),
      );
    }
    await book('Not yet', '2027-03-01', { followUpDate: '2027-01-09' });
    expect(await listed('followUp')).toEqual(['Long cancelled 2027-01-08', 'Ahead 2027-01-08', 'Lost 2027-01-08']);
    expect(await listed('payment')).toEqual(['Over 2027-01-02', 'Ahead 2027-01-02']);
  });

  test('lists a guarantee once the hotel names a day, until it is given', async () => {
    const [soon, later] = [await book('Soon', '2027-01-13'), await book('Later', '2027-01-14')];
    await book('No menu', '2027-01-13');
    await sales.save(menuLine(soon, hotel.dinner, 200), menuLine(later, hotel.dinner, 200));
    expect(await listed('guarantee')).toEqual([]);
    await wantGuarantees();
    expect(await listed('guarantee')).toEqual(['Soon 2027-01-08']);
    await sales.save(patch(soon.room, { guaranteed: 180 }));
    expect(await listed('guarantee')).toEqual([]);
  });

  test('lists the guarantee of an event six weeks off, for a hotel that asks 30 working days ahead', async () => {
    await (await hotel.as('admin')).save(patch(hotel.property, { guaranteeDays: 30 }));
    await sales.save(menuLine(await book('Far', '2027-02-19'), hotel.dinner, 200));
    expect(await listed('guarantee')).toEqual(['Far 2027-01-08']);
  });

  test('lists a definite within 14 days while it has no current dispatched order', async () => {
    const event = await book('Gala', '2027-01-19');
    await book('Later', '2027-01-20');
    await book('Held', '2027-01-19', { status: 'hold' });
    const paths = async () => (await deviceOf(sales)).tasks.map(({ path }) => path);
    expect(await paths()).toEqual([`/event/${event.id}`]);
    const order = await hotel.submitted(event);
    expect(await paths()).toEqual([`/order/${event.id}/${order.id}`]);
    await (await hotel.as('approver')).save(patch(order, { status: 'approved' }));
    expect(await paths()).toEqual([]);
    await sales.save(patch(event, { pax: 150 }));
    expect(await paths()).toEqual([`/event/${event.id}`]);
  });

  test('asks to close only what ended in the last 30 days, and after the hotel’s first bill', async () => {
    const first = await book('First billed', '2027-01-02');
    await book('Before', '2027-01-04');
    const after = await book('After', '2027-01-06');
    await book('Cancelled', '2027-01-06', { status: 'cancelled' });
    const week = '2027-01-12T12:00:00.000Z';
    expect(await listed('closing', week)).toEqual([]);
    await sales.save(create('FinalBill', { eventId: first.id }));
    expect(await listed('closing')).toEqual([]);
    expect(await listed('closing', week)).toEqual(['After 2027-01-06']);
    expect(await listed('closing', '2027-02-05T12:00:00.000Z')).toEqual(['After 2027-01-06']);
    expect(await listed('closing', '2027-02-06T12:00:00.000Z')).toEqual([]);
    server.clock.now = '2027-01-06T20:00:00.000Z';
    await sales.save(create('FinalBill', { eventId: after.id }));
    expect(await listed(undefined, week)).toEqual([]);
  });
});

describe('reminders', () => {
  beforeEach(async () => {
    await wantGuarantees();
    const event = await book('Gala', '2027-01-13', { followUpDate: '2027-01-06', followUpNote: 'Ring Anna' });
    await sales.save(menuLine(event, hotel.dinner, 200), payment(event, { dueDate: '2027-01-07' }));
  });

  test('each is a notice for the owner from its day on, with no price or note for a lock screen', async () => {
    const on = async (day, client = sales) => (await deviceOf(client, `2027-01-0${day}T00:30:00.000Z`)).notices;
    const kinds = await Promise.all([5, 6, 7, 8].map(async (day) => (await on(day)).map(({ kind }) => kind).sort()));
    expect(kinds).toEqual([[], ['followUp'], ['followUp', 'payment'], ['followUp', 'guarantee', 'payment']]);
    expect(await on(8, await hotel.as('coordinator'))).toEqual([]);
    for (const { headline, subject } of await on(8))
      expect(ENGLISH.say(headline) + ENGLISH.say(subject)).toMatch(/^[A-Za-z -]+Gala · Wed 13 Jan$/);
  });

  test('a phone schedules them for 08:00 hotel time, this morning’s too, unless the event will be over', async () => {
    await book('Summer', '2027-08-01', { status: 'hold', optionDate: '2027-06-30' });
    await book('Expired today', '2027-08-01', { status: 'hold', optionDate: '2027-01-04' });
    await book('Long expired', '2027-08-01', { status: 'hold', optionDate: '2027-01-03' });
    await book('Over by then', '2027-08-01', { status: 'hold', optionDate: '2027-08-01', followUpDate: '2027-08-02' });
    const { coming } = await deviceOf(sales);
    expect(coming.map(([at, notices]) => `${at} ${notices.map(({ kind }) => kind)}`)).toEqual([
      '2027-01-05T07:00:00.000Z expired',
      '2027-01-06T07:00:00.000Z followUp',
      '2027-01-07T07:00:00.000Z payment',
      '2027-01-08T07:00:00.000Z guarantee',
      '2027-07-01T06:00:00.000Z expired',
    ]);
  });
});

test('reinstating clears the reason for a loss, and History keeps it', async () => {
  const event = await book('Gala', '2027-03-01');
  const reason = { lostReason: 'price', lostNote: 'Ten per cent less next door' };
  const saved = async (fields) => (await sales.save(patch(event, fields))).find(({ id }) => id === event.id).fields;
  expect(await saved({ status: 'lost', ...reason })).toMatchObject(reason);
  expect(await saved({ pax: 100 })).toMatchObject(reason);
  expect(await saved({ status: 'hold' })).toMatchObject({ lostReason: null, lostNote: '' });
  const history = (await sales.all('HistoryEntry')).map(({ fields }) => fields);
  expect(history).toContainEqual(expect.objectContaining({ field: 'lostReason', oldValue: 'price', newValue: '' }));
  expect(await sales.attempt(patch(event, { lostReason: 'weather' }))).toBe('422 invalid');
});

test('a billed event’s payment still reminds, and follows the event to a new owner', async () => {
  const [event, coordinator] = [
    await book('Gala', '2027-01-02', { followUpDate: '2027-01-01' }),
    await hotel.as('coordinator'),
  ];
  await sales.save(payment(event, { dueDate: '2027-01-05' }), create('FinalBill', { eventId: event.id }));
  await sales.save(patch(event, { ownerId: coordinator.user.id, followUpDate: null, followUpNote: '' }));
  expect((await deviceOf(sales)).notices).toEqual([]);
  expect((await deviceOf(coordinator)).notices).toMatchObject([
    { kind: 'payment', path: `/event/${event.id}/payments` },
  ]);
});
