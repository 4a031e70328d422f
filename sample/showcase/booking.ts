// What a client of the demo's hotel asks for: who they are, the rooms, and the lines of each function.
import type { Change } from '../../src/rules/records/records';
import { REQUIREMENTS } from '../catalogue';
import { create, timesOn } from '../changes';
import type { Dice } from '../dice';
import type { Catalogue } from './catalogue';
import { COMPANIES, DIETARY_NOTES, FIRST_NAMES, isSummer, type Kind, type PlannedFunction, SURNAMES } from './kinds';

export interface Booking {
  kind: Kind;
  date: string;
  pax: number;
  event: Change;
  blocks: Change[];
  lines: Change[];
}

/** Prices were this much lower for each year back. */
const YEARLY_RISE = 1.04;
/** So many other companies book before one comes again. */
const BETWEEN_VISITS = 8;

export const monthOf = (date: string): number => Number(date.slice(5, 7));

function contactNote(person: string, domain: string): string {
  const plain = (name: string) => name.normalize('NFD').toLowerCase().replace(/\W/g, '');
  const extension = 2000 + (parseInt(plain(person).slice(0, 8), 36) % 8000);
  const [user, host] = [person, domain].map((name) => plain(name.replace(/ .*/, '')));
  return `${person}, +49 30 5550 ${extension}, ${user}@${host}.example`;
}

export class Bookings {
  /** Each is a room's id and a date. */
  private readonly taken = new Set<string>();
  private readonly companies: string[] = [];

  constructor(
    private readonly catalogue: Catalogue,
    private readonly dice: Dice,
    private readonly today: string,
  ) {}

  take(venue: string, date: string): void {
    for (const id of this.catalogue.roomsOf(venue)) this.taken.add(`${id} ${date}`);
  }

  /** Undefined if no room is free. */
  book(kind: Kind, date: string): Booking | undefined {
    const step = kind.pax[0] < 50 ? 2 : 10;
    const pax = Math.round(this.dice.between(...kind.pax) / step) * step;
    const venues = kind.functions.flatMap((planned) => this.venueFor(planned, pax, date) ?? []);
    if (venues.length < kind.functions.length) return undefined;
    for (const venue of venues) this.take(venue, date);
    return this.bookIn(venues, { kind, date, pax });
  }

  /** Whether or not the venues, one for each function, are free. */
  bookIn(venues: readonly string[], { kind, date, pax }: Pick<Booking, 'kind' | 'date' | 'pax'>): Booking {
    const { named } = this.catalogue;
    const event = create('Event', {
      ...this.clientOf(kind),
      typeId: named(kind.type).id,
      pax,
      dietaryNote: this.dice.chance(kind.minimumPerGuest ? 1 : 0.4) ? this.dice.pick(DIETARY_NOTES) : '',
      minimumSpend: kind.minimumPerGuest ? `${Math.round((pax * kind.minimumPerGuest) / 500) * 500}.00` : null,
    });
    const booking: Booking = { kind, date, pax, event, blocks: [], lines: [] };
    kind.functions.forEach((planned, index) => {
      this.addFunction(booking, planned, named(venues[index] as string));
    });
    return booking;
  }

  private venueFor({ venues, setup }: PlannedFunction, pax: number, date: string): string | undefined {
    return venues.find(
      (venue) =>
        this.catalogue.seats(venue, setup) >= pax &&
        (venue !== 'Roof Terrace' || isSummer(monthOf(date))) &&
        this.catalogue.roomsOf(venue).every((id) => !this.taken.has(`${id} ${date}`)),
    );
  }

  private clientOf({ titles, occasions }: Kind): Change['fields'] {
    const { dice } = this;
    if (titles) {
      const others = COMPANIES.filter(([company]) => !this.companies.slice(-BETWEEN_VISITS).includes(company));
      const [company, contact] = dice.pick(others.slice(0, dice.between(4, others.length)));
      this.companies.push(company);
      return {
        name: `${company} ${dice.pick(titles)}`,
        clientName: company,
        clientNote: contactNote(contact, company),
        billingNote: `Bill the company, quoting order ${dice.between(1000, 9999)}.`,
      };
    }
    const surname = dice.pick(SURNAMES);
    const host = `${dice.pick(FIRST_NAMES)} ${surname}`;
    const partner = dice.pick(SURNAMES.filter((other) => other !== surname));
    const name = occasions ? `${surname} ${dice.pick(occasions)}` : `${surname}–${partner} wedding`;
    return { name, clientName: host, clientNote: contactNote(host, 'mail') };
  }

  private addFunction({ event, date, pax, blocks, lines }: Booking, planned: PlannedFunction, venue: Change): void {
    const yearsAgo = Math.max(0, parseInt(this.today) - parseInt(date));
    const thatYear = (price: unknown, nearest: number) =>
      (Math.round(Number(price) / YEARLY_RISE ** yearsAgo / nearest) * nearest).toFixed(2);
    const block = create('VenueBlock', {
      eventId: event.id,
      venueId: venue.id,
      ...timesOn(date, ...planned.hours),
      name: planned.name,
      setupStyle: planned.setup,
      note: planned.setup === 'Banquet' ? 'Rounds of 10.' : '',
      rentalPrice: planned.rentFree ? '0.00' : thatYear(venue.fields['rentalPrice'], 10),
    });
    blocks.push(block);
    const inBlock = { eventId: event.id, blockId: block.id };
    for (const [item, time, serves = 1] of planned.menu) {
      const { id, fields } = this.catalogue.named(item);
      const [quantity, unitPrice] = [Math.ceil(pax / serves), thatYear(fields['unitPrice'], 0.5)];
      lines.push(create('EventMenuLine', { ...inBlock, menuItemId: id, time, quantity, unitPrice }));
    }
    for (const [item, quantity] of planned.requirements) {
      const { id, fields } = this.catalogue.named(item);
      lines.push(
        create('EventRequirement', {
          ...inBlock,
          requirementItemId: id,
          quantity,
          unitPrice: thatYear(fields['unitPrice'], 1),
          department: fields['department'],
          note: REQUIREMENTS.find(({ name }) => name === item)?.note,
        }),
      );
    }
  }
}
