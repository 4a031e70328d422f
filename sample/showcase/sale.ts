// The usual course of a sale, from the enquiry to the settled bill or the loss.
import type { Change } from '../../src/rules/records/records';
import { addDays } from '../../src/rules/time/property-time';
import type { Dice } from '../dice';
import type { Hotel } from '../hotel';
import type { Booking } from './booking';
import { Story, workday } from './story';

/** Older events have no orders, which would take most of the time that filling does. */
const DAYS_WITH_ORDERS = 45;

const LOSSES = [
  { lostReason: 'price', lostNote: 'Over their budget, even without the rental.' },
  { lostReason: 'price' },
  { lostReason: 'elsewhere', lostNote: 'Chose a hotel nearer the station.' },
  { lostReason: 'dates' },
  { lostReason: 'space', lostNote: 'Needed more breakout rooms than we had free.' },
  { lostReason: 'noReply' },
];

const EXTRAS = [
  { name: 'Extra hour', category: 'rental', amount: '150.00' },
  { name: 'Goodwill: food served late', category: 'food', amount: '-80.00' },
  { name: 'Parking', category: 'other', amount: '96.00' },
];

const DECIDED = { optionDate: null, followUpDate: null, followUpNote: '' };

export class Sale {
  readonly story;
  private readonly guaranteed;

  constructor(
    private readonly hotel: Hotel,
    private readonly dice: Dice,
    owner: string,
    readonly booking: Booking,
  ) {
    this.story = new Story(hotel, dice, hotel.user(owner), booking.event);
    this.guaranteed = booking.pax - dice.between(1, Math.ceil(booking.pax / 15));
  }

  runItsCourse(): void {
    const { dice, story } = this;
    const { kind, date } = this.booking;
    const lead = dice.between(...kind.lead);
    const enquired = workday(date, -lead);
    const decided = workday(enquired, Math.min(dice.between(20, 75), Math.floor(lead / 3)));
    this.offer(enquired, {
      status: dice.chance(0.7) ? 'tentative' : 'hold',
      optionDate: workday(decided, dice.between(3, 7)),
      ...(kind.takesDeposit && {
        followUpDate: workday(decided, 2),
        followUpNote: 'Ask what they think of the quote.',
      }),
    });
    if (dice.chance(0.2)) {
      story.change(decided, { status: 'lost', ...DECIDED, ...dice.pick(LOSSES) });
      return;
    }
    this.win(decided);
    if (dice.chance(0.05)) {
      story.cancel(workday(decided, Math.floor(lead / 3)), { lostReason: 'calledOff' });
      return;
    }
    this.prepare();
    this.settle(dice.between(3, 11));
  }

  offer(date: string, fields: Change['fields']): void {
    this.story.enquire(date, [...this.booking.blocks, ...this.booking.lines], fields);
  }

  win(date: string): void {
    this.story.change(date, { status: 'definite', ...DECIDED });
    if (this.booking.kind.takesDeposit) this.story.askForDeposit(date, { paidAfter: this.dice.between(3, 10) });
  }

  /** An order a fortnight ahead, and its revision once the guarantee is in. */
  prepare(): void {
    const { date, blocks } = this.booking;
    const hasOrders = date > addDays(this.hotel.today, -DAYS_WITH_ORDERS);
    if (hasOrders) this.dispatch(workday(date, -this.dice.between(14, 16)));
    const counted = workday(date, -this.dice.between(6, 8));
    this.story.guarantee(counted, blocks, this.guaranteed);
    if (hasOrders) this.dispatch(counted);
  }

  dispatch(date: string): void {
    this.story.submit(date);
    this.story.approve(date);
    this.story.acknowledge(this.dice.chance(0.8) ? date : workday(date, 1));
  }

  settle(paidAfter: number): void {
    const { dice, guaranteed } = this;
    const closed = workday(this.booking.date, dice.between(1, 3));
    const spread = Math.ceil(guaranteed / 20);
    this.story.close(closed, guaranteed + dice.between(-spread, spread), dice.chance(0.15) ? [dice.pick(EXTRAS)] : []);
    this.story.askForBalance(closed, { paidAfter });
  }
}
