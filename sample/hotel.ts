// Fills a database with an invented hotel, through the real rules and in the order in which its staff would have worked.
import { type Actor, type Change, rowsOf } from '../src/rules/records/records';
import { addDays, DAY_MS, todayAt } from '../src/rules/time/property-time';
import { hashPassword } from '../src/server/access/passwords';
import { writeChanges } from '../src/server/commit';
import type { Database } from '../src/server/database/database';
import { addProperty } from '../src/server/properties';
import {
  BALLROOM_PARTS,
  EVENT_KINDS,
  MENU,
  PROPERTY,
  RATES,
  REQUIREMENTS,
  SETUP_STYLES,
  STAFF,
  VENUES,
} from './catalogue';
import { create, patch, timesOn } from './changes';
import { congress } from './congress';
import { Dice } from './dice';

export interface SampleOptions {
  venues: number;
  events: number;
  /** Each event's day, counted from today. */
  dayOf(dice: Dice): number;
  /** Whether an event gets an order. */
  hasOrder(event: { day: number; definite: boolean }, dice: Dice): boolean;
  /** Each congress is dispatched, changed and dispatched again. `day` is counted from today. */
  congresses: { name: string; day: number; days: number }[];
  password: string;
  seed: number;
}

const ZONE = PROPERTY.timezone;

export const emailOf = (login: string): string => `${login}@lindenhof.example`;

export async function fillSampleHotel(database: Database, options: SampleOptions): Promise<void> {
  const admin = await addProperty(database, PROPERTY, { email: emailOf('admin'), password: options.password });
  const hotel = new SampleHotel(database, admin, options);
  const hash = await hashPassword(options.password);
  database.transaction(() => {
    hotel.open(hash);
    for (const { name, day, days } of options.congresses) hotel.planCongress(name, day, days);
    for (let count = 0; count < options.events; count++) hotel.planEvent();
    hotel.work();
  });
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

class SampleHotel {
  private readonly now = new Date();
  private readonly today = todayAt(this.now.toISOString(), ZONE).date;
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
  private readonly steps: { at: number; actor: Actor; changes: Change[] }[] = [];
  private staff: Actor[] = [];

  constructor(
    private readonly database: Database,
    private readonly admin: Actor,
    private readonly options: SampleOptions,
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

  open(passwordHash: string): void {
    const users = STAFF.map(({ login, ...user }) =>
      create('User', { ...user, email: emailOf(login), password: this.options.password }),
    );
    const rates = patch({ entity: 'Property', id: this.admin.propertyId }, { rates: RATES });
    this.staff = rowsOf(
      writeChanges(this.database, this.admin, [rates, ...users, ...this.catalogue()], this.now),
      'User',
    );
    for (const { id } of this.staff) this.database.accounts.setPassword(id, passwordHash);
  }

  private catalogue(): Change[] {
    return [
      ...this.ballroomParts,
      ...this.venues.map(({ change }) => change),
      ...this.types.values(),
      ...this.menu,
      ...this.requirements.map(({ change }) => change),
    ];
  }

  planCongress(name: string, day: number, days: number): void {
    const firstDate = addDays(this.today, day);
    const named = (wanted: string) => this.catalogue().find(({ fields }) => fields['name'] === wanted) as Change;
    const { eventId, booking, revision } = congress(name, firstDate, days, named);
    for (const venue of ['Grand Ballroom', 'Salon Mozart', 'Library']) {
      for (let later = 0; later < days; later++)
        for (const evening of [false, true])
          this.taken.add(`${named(venue).id} ${addDays(firstDate, later)} ${evening}`);
    }
    const [sales, approver] = ['sales', 'approver'].map(
      (role) => this.staff.find((user) => user.role === role) as Actor,
    ) as [Actor, Actor];
    for (const [daysAgo, changes] of [
      [12, booking],
      [2, revision],
    ] as const) {
      const at = inOfficeHours(Date.parse(this.today) - (daysAgo - 0.2) * DAY_MS);
      const order = create('EventOrder', { eventId });
      this.steps.push(
        { at, actor: sales, changes: [...changes, order, patch(order, { status: 'submitted' })] },
        { at: at + 3_600_000, actor: approver, changes: [patch(order, { status: 'approved' })] },
      );
    }
  }

  planEvent(): void {
    const { dice } = this;
    const kind = dice.pick(EVENT_KINDS);
    const day = this.options.dayOf(dice);
    const date = addDays(this.today, day);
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
    const last = Math.min(Date.parse(date), Date.parse(this.today)) - DAY_MS;
    const lead = dice.between(20, 150) * DAY_MS;
    const owner = dice.pick(this.staff.filter(({ role }) => role === 'sales' || role === 'coordinator'));
    const step = (progress: number, changes: Change[], actor = owner) =>
      this.steps.push({ at: inOfficeHours(last - lead * (1 - progress)), actor, changes });
    step(0, [event, ...blocks]);
    step(0.2, this.lines(event.id, blocks, kind, pax));
    if (dice.chance(0.3)) step(0.4, [patch(event, { pax: pax + 5 })]);
    if (definite) step(0.5, [patch(event, { status: 'definite' })]);
    if (this.options.hasOrder({ day, definite }, dice)) this.planOrder(event.id, day, kind, step);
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
      this.dice.pick(this.staff.filter(({ role }) => role === 'approver')),
    );
    const recipients = ['kitchen', ...kind.requirements.map((index) => REQUIREMENTS[index]?.department)];
    for (const user of this.staff.filter(({ department }) => recipients.includes(department))) {
      if (day < 0 || this.dice.chance(0.6)) step(0.98, [create('Acknowledgement', { eventOrderId: order.id })], user);
    }
  }

  work(): void {
    for (const { at, actor, changes } of this.steps.sort((a, b) => a.at - b.at))
      writeChanges(this.database, actor, changes, new Date(at));
  }
}

/** Squeezes each day into its working hours, which keeps steps in their order. */
const inOfficeHours = (time: number): number => time - (time % DAY_MS) * 0.625 + DAY_MS * 0.3;
