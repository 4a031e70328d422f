// The benchmark's hotel, of any size. What it holds stays the same from release to release, so that timings compare.
import type { Actor, Change } from '../../src/rules/records/records';
import { addDays, DAY_MS } from '../../src/rules/time/property-time';
import type { Database } from '../../src/server/database/database';
import { BALLROOM_PARTS, MENU, REQUIREMENTS, VENUES } from '../catalogue';
import { create, patch, timesOn } from '../changes';
import { congress } from '../congress';
import { Dice } from '../dice';
import { Hotel } from '../hotel';
import { EVENT_KINDS, SETUP_STYLES } from './kinds';

/** Each is dispatched, changed and dispatched again. `day` is counted from today. The second has 200 lines. */
const CONGRESSES = [
  { name: 'Orbis Medical congress', day: 0, days: 3 },
  { name: 'Long academy', day: 400, days: 48 },
];

interface ReferenceOptions {
  venues: number;
  events: number;
  password: string;
  seed: number;
}

export async function fillReferenceHotel(database: Database, options: ReferenceOptions): Promise<void> {
  const hotel = await Hotel.open(database, options.password);
  const planner = new Planner(hotel, options);
  hotel.setUp(planner.catalogue());
  for (const { name, day, days } of CONGRESSES) planner.planCongress(name, day, days);
  for (let count = 0; count < options.events; count++) planner.planEvent();
  hotel.work();
}

const venueOf = ({ name, capacity, rental }: (typeof VENUES)[number], partIds: string[] = []): Change =>
  create('Venue', {
    name,
    capacity,
    partIds,
    setupStyles: Object.keys(SETUP_STYLES),
    capacities: Object.fromEntries(
      Object.entries(SETUP_STYLES).flatMap(([style, share]) =>
        share < 1 ? [[style, Math.round(capacity * share)]] : [],
      ),
    ),
    rentalPrice: `${rental}.00`,
    turnaroundMinutes: capacity > 200 ? 30 : 0,
  });

class Planner {
  private readonly dice;
  private readonly venues;
  private readonly ballroomParts = BALLROOM_PARTS.map((part) => venueOf(part));
  private readonly types = new Map(EVENT_KINDS.map(({ type }) => [type, create('EventType', { name: type })]));
  private readonly menu = MENU.map((item) => create('MenuItem', item));
  private readonly requirements = REQUIREMENTS.map(({ note, ...item }) => ({
    note,
    change: create('RequirementItem', item),
  }));
  private readonly taken = new Set<string>();

  constructor(
    private readonly hotel: Hotel,
    options: ReferenceOptions,
  ) {
    this.dice = new Dice(options.seed);
    const wings = Array.from({ length: Math.ceil(options.venues / VENUES.length) }, (_, wing) =>
      wing === 0 ? '' : ` ${wing + 1}`,
    );
    this.venues = wings
      .flatMap((wing) =>
        VENUES.map(({ name, capacity, rental }, index) => ({
          capacity,
          rental,
          change: venueOf(
            { name: name + wing, capacity, rental },
            index === 0 && !wing ? this.ballroomParts.map(({ id }) => id) : [],
          ),
        })),
      )
      .slice(0, options.venues);
  }

  catalogue(): Change[] {
    return [
      ...this.ballroomParts,
      ...this.venues.map(({ change }) => change),
      ...this.types.values(),
      ...this.menu,
      ...this.requirements.map(({ change }) => change),
    ];
  }

  planCongress(name: string, day: number, days: number): void {
    const firstDate = addDays(this.hotel.today, day);
    const named = (wanted: string) => this.catalogue().find(({ fields }) => fields['name'] === wanted) as Change;
    const { eventId, booking, revision } = congress(name, firstDate, days, named);
    for (const venue of ['Grand Ballroom', 'Salon Mozart', 'Library']) {
      for (let later = 0; later < days; later++)
        for (const evening of [false, true])
          this.taken.add(`${named(venue).id} ${addDays(firstDate, later)} ${evening}`);
    }
    for (const [daysAgo, changes] of [
      [12, booking],
      [2, revision],
    ] as const) {
      const at = inOfficeHours(Date.parse(this.hotel.today) - (daysAgo - 0.2) * DAY_MS);
      const order = create('EventOrder', { eventId });
      this.hotel.plan(at, this.hotel.user('sales'), [...changes, order, patch(order, { status: 'submitted' })]);
      this.hotel.plan(at + 3_600_000, this.hotel.user('approver'), [patch(order, { status: 'approved' })]);
    }
  }

  planEvent(): void {
    const { dice } = this;
    const kind = dice.pick(EVENT_KINDS);
    const day = dice.between(-730, 365);
    const date = addDays(this.hotel.today, day);
    const suitable = this.venues.filter(({ capacity }) => !kind.evening || capacity > 100);
    const rooms = kind.hours.map(() => dice.pick(suitable));
    const slots = rooms.map(({ change }) => `${change.id} ${date} ${kind.evening}`);
    const free = slots.every((slot) => !this.taken.has(slot));
    const definite = free && dice.chance(day < 21 ? 0.85 : 0.4);
    if (definite) for (const slot of slots) this.taken.add(slot);

    const client = dice.pick(kind.clients);
    const pax = Math.round((Math.min(...rooms.map(({ capacity }) => capacity)) * dice.between(50, 90)) / 500) * 5;
    const event = create('Event', {
      name: `${client} ${dice.pick(kind.titles)}`,
      clientName: client,
      clientNote: `Call before noon: +49 30 5550 ${dice.between(1000, 9999)}`,
      billingNote: 'Deposit of 30% on signing. Invoice the balance after the event.',
      typeId: this.types.get(kind.type)?.id,
      pax,
      status: definite || dice.chance(0.6) ? 'tentative' : 'hold',
      optionDate: addDays(date, -dice.between(1, 4)),
    });
    const blocks = kind.hours.map(([startTime, endTime, setupStyle, name], index) =>
      create('VenueBlock', {
        eventId: event.id,
        venueId: rooms[index]?.change.id,
        ...timesOn(date, startTime, endTime),
        name,
        setupStyle,
        rentalPrice: `${rooms[index]?.rental}.00`,
      }),
    );

    // The steps fall between the enquiry and the event, or the present if that comes first.
    const last = Math.min(Date.parse(date), Date.parse(this.hotel.today)) - DAY_MS;
    const lead = dice.between(20, 150) * DAY_MS;
    const owner = dice.pick(this.hotel.staff.filter(({ role }) => role === 'sales' || role === 'coordinator'));
    const step = (progress: number, changes: Change[], actor: Actor = owner) =>
      this.hotel.plan(inOfficeHours(last - lead * (1 - progress)), actor, changes);
    step(0, [event, ...blocks]);
    step(0.2, this.lines(event.id, blocks, kind, pax));
    if (dice.chance(0.3)) step(0.4, [patch(event, { pax: pax + 5 })]);
    if (definite) step(0.5, [patch(event, { status: 'definite' })]);
    if (dice.chance(0.5)) this.planOrder(event.id, day, kind, step);
    if (!definite && day < 0) step(0.999, [patch(event, { status: dice.pick(['lost', 'cancelled']) })]);
  }

  private lines(eventId: string, blocks: Change[], kind: (typeof EVENT_KINDS)[number], pax: number): Change[] {
    const among = <T>(items: T[], positions: readonly number[]) =>
      items.filter((_, index) => positions.includes(index));
    const main = blocks[kind.evening ? 1 : 0]?.id;
    return [
      ...among(this.menu, kind.menu).map(({ id, fields }, index) =>
        create('EventMenuLine', {
          eventId,
          blockId: blocks[kind.served[index]?.[0] ?? 0]?.id,
          time: kind.served[index]?.[1],
          menuItemId: id,
          quantity: fields['perPerson'] ? pax : Math.ceil(pax / 12),
          unitPrice: fields['unitPrice'],
        }),
      ),
      ...among(this.requirements, kind.requirements).map(({ note, change: { id, fields } }) =>
        create('EventRequirement', {
          eventId,
          blockId: main,
          requirementItemId: id,
          quantity: this.dice.between(1, 2),
          unitPrice: fields['unitPrice'],
          department: fields['department'],
          note,
        }),
      ),
    ];
  }

  private planOrder(
    eventId: string,
    day: number,
    kind: (typeof EVENT_KINDS)[number],
    step: (progress: number, changes: Change[], actor?: Actor) => void,
  ): void {
    const order = create('EventOrder', { eventId });
    step(0.94, [order]);
    step(0.95, [patch(order, { status: 'submitted' })]);
    if (day > 3 && this.dice.chance(0.5)) return;
    step(
      0.97,
      [patch(order, { status: 'approved' })],
      this.dice.pick(this.hotel.staff.filter(({ role }) => role === 'approver')),
    );
    const recipients = ['kitchen', ...kind.requirements.map((index) => REQUIREMENTS[index]?.department)];
    for (const user of this.hotel.staff.filter(({ department }) => recipients.includes(department))) {
      if (day < 0 || this.dice.chance(0.6)) step(0.98, [create('Acknowledgement', { eventOrderId: order.id })], user);
    }
  }
}

/** Squeezes each day into its working hours, which keeps steps in their order. */
const inOfficeHours = (time: number): number => time - (time % DAY_MS) * 0.625 + DAY_MS * 0.3;
