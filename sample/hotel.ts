// Fills a database with an invented hotel, through the real rules and in the order in which its staff would have worked.
import { addDays, DAY_MS, readSpan, type Span, todayAt } from '../src/rules/time/property-time';
import { type Actor, type Change, rowsOf } from '../src/rules/records/records';
import { writeChanges } from '../src/server/commit';
import type { Database } from '../src/server/database/database';
import { hashPassword } from '../src/server/passwords';
import { addProperty } from '../src/server/properties';
import { EVENT_KINDS, MENU, PROPERTY, REQUIREMENTS, SETUP_STYLES, STAFF, VENUES } from './catalogue';
import { create, patch } from './changes';
import { Dice } from './dice';

export interface SampleOptions {
  venues: number;
  events: number;
  /** Each event's day, counted from today. */
  dayOf(dice: Dice): number;
  /** Whether an event gets an order. */
  hasOrder(event: { day: number; definite: boolean }, dice: Dice): boolean;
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
    for (let count = 0; count < options.events; count++) hotel.planEvent();
    hotel.work();
  });
}

class SampleHotel {
  private readonly now = new Date();
  private readonly today = todayAt(this.now.toISOString(), ZONE).date;
  private readonly dice;
  private readonly venues;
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
        VENUES.map(({ name, capacity, rental }) => ({
          capacity,
          rental,
          change: create('Venue', { name: name + wing, capacity, setupStyles: SETUP_STYLES }),
        })),
      )
      .slice(0, options.venues);
  }

  open(passwordHash: string): void {
    const users = STAFF.map(({ login, ...user }) =>
      create('User', { ...user, email: emailOf(login), password: this.options.password }),
    );
    const catalogue = [
      ...this.venues.map(({ change }) => change),
      ...this.types.values(),
      ...this.menu,
      ...this.requirements.map(({ change }) => change),
    ];
    this.staff = rowsOf(writeChanges(this.database, this.admin, [...users, ...catalogue], this.now), 'User');
    for (const { id } of this.staff) this.database.accounts.setPassword(id, passwordHash);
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
    const blocks = kind.hours.map(([startTime, endTime, setupStyle], index) =>
      create('VenueBlock', {
        eventId: event.id,
        venueId: rooms[index]?.change.id,
        ...span(date, startTime, endTime),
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
    step(0.2, this.lines(event.id, kind, pax));
    if (dice.chance(0.3)) step(0.4, [patch(event, { pax: pax + 5 })]);
    if (definite) step(0.5, [patch(event, { status: 'definite' })]);
    if (this.options.hasOrder({ day, definite }, dice)) this.planOrder(event.id, day, kind, step);
    if (!definite && day < 0) step(0.999, [patch(event, { status: dice.pick(['lost', 'cancelled']) })]);
  }

  private lines(eventId: string, kind: (typeof EVENT_KINDS)[number], pax: number): Change[] {
    const among = <T>(items: T[], positions: readonly number[]) =>
      items.filter((_, index) => positions.includes(index));
    return [
      ...among(this.menu, kind.menu).map(({ id, fields }) =>
        create('EventMenuLine', {
          eventId,
          menuItemId: id,
          quantity: fields['perPerson'] ? pax : Math.ceil(pax / 12),
          unitPrice: fields['unitPrice'],
        }),
      ),
      ...among(this.requirements, kind.requirements).map(({ note, change: { id, fields } }) =>
        create('EventRequirement', {
          eventId,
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

/** An end that a clock change skips moves an hour earlier. */
function span(date: string, startTime: string, endTime: string): Span {
  const read = readSpan({ date, startTime, endTime }, ZONE);
  return 'start' in read ? read : span(date, startTime, '01:00');
}
