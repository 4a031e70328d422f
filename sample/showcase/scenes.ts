// What the demo shows on any day, and so does not leave to chance.
import type { Change } from '../../src/rules/records/records';
import { addDays, weekdayOf } from '../../src/rules/time/property-time';
import { create } from '../changes';
import { congress } from '../congress';
import type { Dice } from '../dice';
import type { Hotel } from '../hotel';
import type { Booking, Bookings } from './booking';
import type { Catalogue } from './catalogue';
import { type Kind, KINDS } from './kinds';
import { Sale } from './sale';
import { Story, workday } from './story';

interface Stage {
  hotel: Hotel;
  catalogue: Catalogue;
  bookings: Bookings;
  dice: Dice;
}

const CONGRESS_DAYS = 3;
const [MONDAY, THURSDAY] = [0, 3];

const next = (weekday: number, from: string): string => addDays(from, (weekday - weekdayOf(from) + 7) % 7);

/** Call it first, while every room is free. */
export function stageScenes(stage: Stage): void {
  congressToday(stage);
  closure(stage);
  rivalOptions(stage);
  looseEnds(stage);
}

/** Its second revision awaits the departments. */
function congressToday({ hotel, catalogue, bookings, dice }: Stage): void {
  const { today } = hotel;
  const { booking, revision } = congress('Orbis Medical congress', today, CONGRESS_DAYS, catalogue.named);
  for (let day = 0; day < CONGRESS_DAYS; day++) bookings.take('Grand Ballroom', addDays(today, day));
  for (const venue of ['Salon Mozart', 'Library']) bookings.take(venue, today);
  const [event, ...parts] = booking as [Change, ...Change[]];
  // Equipment that is timed ahead of its function would be warned of.
  for (const { entity, fields } of [...parts, ...revision]) if (entity === 'EventRequirement') fields['time'] = null;
  const desk = catalogue.named('Welcome desk');
  const { unitPrice, department } = desk.fields;
  const line = { eventId: event.id, requirementItemId: desk.id, quantity: CONGRESS_DAYS, unitPrice, department };
  parts.push(create('EventRequirement', { ...line, note: 'In the lobby from 07:30, each day.' }));
  const story = new Story(hotel, dice, hotel.user('sales'), event);
  const signed = workday(today, -200);
  story.enquire(signed, parts, { dietaryNote: '24 vegetarians, 6 halal. 2 nut allergies: label every buffet dish.' });
  story.askForDeposit(signed, { paidAfter: 9 });
  story.submit(workday(today, -16));
  story.approve(workday(today, -15));
  story.acknowledge(workday(today, -14));
  const counted = workday(today, -5);
  for (const [name, guaranteed] of [
    ['Plenary', 205],
    ['Gala', 180],
  ] as const) {
    const functions = parts.filter(({ fields }) => fields['name'] === name);
    story.guarantee(counted, functions, guaranteed);
  }
  story.submit(workday(today, -1), revision);
  story.approve(workday(today, -1));
}

function closure({ hotel, catalogue, bookings }: Stage): void {
  const from = next(MONDAY, addDays(hotel.today, 3));
  const days = [0, 1, 2].map((day) => addDays(from, day));
  for (const date of days) bookings.take('Linden Hall', date);
  const venueId = catalogue.named('Linden Hall').id;
  hotel.setUp([create('VenueClosure', { venueId, from, until: days.at(-1), reason: 'Parquet resealed' })]);
}

/** The first has the room until tomorrow, and two others wait. */
function rivalOptions({ hotel, bookings, dice }: Stage): void {
  const { today } = hotel;
  const date = next(THURSDAY, addDays(today, 10));
  bookings.take('Orangery', date);
  ['sales', 'coordinator', 'sales'].forEach((owner, place) => {
    const booking = bookings.bookIn(['Orangery'], { kind: KINDS.reception, date, pax: 90 - place * 10 });
    new Sale(hotel, dice, owner, booking).offer(workday(today, place * 4 - 12), {
      status: place === 0 ? 'tentative' : 'hold',
      optionDate: addDays(today, place === 0 ? 1 : 5),
    });
  });
}

/** One of each thing that waits for somebody. */
function looseEnds({ hotel, bookings, dice }: Stage): void {
  const { today } = hotel;
  const saleOf = (owner: string, kind: Kind, days: number) => {
    const day = addDays(today, days);
    const date = next(kind.weekdays.indexOf(Math.max(...kind.weekdays)), day);
    return new Sale(hotel, dice, owner, bookings.book(kind, date) as Booking);
  };
  const sold = (owner: string, kind: Kind, days: number) => {
    const sale = saleOf(owner, kind, days);
    sale.offer(workday(today, -130), { status: 'tentative' });
    sale.win(workday(today, -115));
    return sale;
  };

  saleOf('coordinator', KINDS.conference, 70).offer(workday(today, -20), {
    status: 'tentative',
    optionDate: workday(today, -1),
  });
  saleOf('sales', KINDS.wedding, 230).offer(workday(today, -9), {
    status: 'tentative',
    optionDate: workday(today, 12),
    followUpDate: today,
    followUpNote: 'Agree a date for the tasting.',
  });

  sold('sales', KINDS.party, 6).story.submit(workday(today, -1));

  const recounted = sold('coordinator', KINDS.seminar, 3);
  recounted.dispatch(workday(today, -10));
  recounted.story.guarantee(workday(today, -1), recounted.booking.blocks, recounted.booking.pax - 3);

  const unpaid = sold('coordinator', KINDS.gala, -32);
  unpaid.prepare();
  unpaid.settle(60);

  sold('sales', KINDS.conference, -20).story.cancel(workday(today, -45), {
    lostReason: 'calledOff',
    lostNote: 'Travel freeze. They will ask again next year.',
  });
}
