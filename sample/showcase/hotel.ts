// The demo's hotel: a steady trade from the year before last to the year ahead, whatever today is.
import { addDays, weekdayOf } from '../../src/rules/time/property-time';
import type { Database } from '../../src/server/database/database';
import { Dice } from '../dice';
import { Hotel } from '../hotel';
import { Bookings, monthOf } from './booking';
import { Catalogue } from './catalogue';
import { KINDS, type Kind } from './kinds';
import { Sale } from './sale';
import { stageScenes } from './scenes';

const DAYS_AHEAD = 365;
const HOLIDAYS = ['12-24', '12-25', '12-26', '01-01'];

/** `firstDate` is that of the earliest events. By default last year can stand beside the one before. */
export async function fillShowcase(database: Database, password: string, firstDate?: string): Promise<void> {
  const hotel = await Hotel.open(database, password);
  const catalogue = new Catalogue();
  hotel.setUp(catalogue.changes(hotel.admin.propertyId));
  const dice = new Dice(7);
  const bookings = new Bookings(catalogue, dice, hotel.today);
  stageScenes({ hotel, catalogue, bookings, dice });

  const lastDate = addDays(hotel.today, DAYS_AHEAD);
  for (let date = firstDate ?? `${parseInt(hotel.today) - 2}-01-01`; date <= lastDate; date = addDays(date, 1)) {
    if (HOLIDAYS.includes(date.slice(5))) continue;
    for (const kind of Object.values<Kind>(KINDS)) {
      const demand = (kind.weekdays[weekdayOf(date)] ?? 0) * (kind.season.includes(monthOf(date)) ? 3 : 1);
      const booking = dice.chance(demand) && bookings.book(kind, date);
      if (booking) new Sale(hotel, dice, dice.pick(['sales', 'coordinator']), booking).runItsCourse();
    }
  }
  hotel.work();
}
