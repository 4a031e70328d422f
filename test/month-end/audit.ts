// Month-end figures, worked out from the API's records as an outside auditor would. It imports nothing, and takes
// dates from the instants and currencies' units from Intl, so that it shares no mistake with the product.

const CATEGORIES = ['rental', 'food', 'beverage', 'other'];
const WEIGHTS = { hold: 10n, tentative: 50n };

const cents = (amount) => BigInt(amount.replace('.', ''));
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0n);
const totalOf = (net) => sum(Object.values(net));
const byCategory = (amountIn) => Object.fromEntries(CATEGORIES.map((category) => [category, amountIn(category)]));

/** Rounds each fraction down, and hands what is then missing from the whole to the largest remainders, one each. */
function apportion(whole, numerators, denominator) {
  const shares = numerators.map((numerator) => numerator / denominator);
  const remainders = numerators.map((numerator) => Number(numerator % denominator));
  while (sum(shares) < whole) {
    const largest = remainders.indexOf(Math.max(...remainders));
    shares[largest] += 1n;
    remainders[largest] = -1;
  }
  return shares;
}

function weighted(net, percent) {
  const whole = (totalOf(net) * percent + 50n) / 100n;
  const shares = apportion(
    whole,
    CATEGORIES.map((category) => net[category] * percent),
    100n,
  );
  return byCategory((category) => shares[CATEGORIES.indexOf(category)]);
}

function guestsAt(event, functions) {
  const [largest] = functions
    .map(({ guaranteed, pax, actual }) => ({ heads: guaranteed ?? pax ?? event.pax, actual }))
    .sort((a, b) => b.heads - a.heads || (b.actual ?? -1) - (a.actual ?? -1));
  return largest.actual ?? largest.heads;
}

/** What an event adds to each figure, by category, or nothing if it is not in that figure. */
const FIGURES = {
  billed: ({ status, bill }) => status === 'definite' && bill,
  unbilled: ({ status, bill, booked }) => status === 'definite' && !bill && booked,
  definite: (event) => FIGURES.billed(event) || FIGURES.unbilled(event),
  options: ({ status, booked }) => status in WEIGHTS && booked,
  weighted: ({ status, booked }) => status in WEIGHTS && weighted(booked, WEIGHTS[status]),
  expected: (event) => FIGURES.definite(event) || FIGURES.weighted(event),
  fees: ({ status, bill }) => status === 'cancelled' && bill && totalOf(bill) > 0n && bill,
  lost: ({ status, booked }) => (status === 'cancelled' || status === 'lost') && booked,
};

export const FIGURE_NAMES = Object.keys(FIGURES);

function figureOf(events, name) {
  const counted = events.filter(FIGURES[name]);
  const nets = counted.map(FIGURES[name]);
  // Lost business has a count and a total, and no categories.
  const ifSplit = (net) => (name === 'lost' ? {} : net);
  return {
    count: counted.length,
    guests: counted.reduce((all, { guests }) => all + guests, 0),
    total: sum(nets.map(totalOf)),
    net: ifSplit(byCategory((category) => sum(nets.map((net) => net[category])))),
    behind: Object.fromEntries(
      counted.map(({ id }, index) => [id, { total: totalOf(nets[index]), ...ifSplit(nets[index]) }]),
    ),
  };
}

const figuresOf = (events) => Object.fromEntries(FIGURE_NAMES.map((name) => [name, figureOf(events, name)]));

const split = (events, keyOf) =>
  [...new Set(events.map(keyOf))].map((key) => [key, events.filter((event) => keyOf(event) === key)]);

const GROUPINGS = {
  month: ({ month }) => month,
  owner: ({ ownerId }) => ownerId,
  type: ({ typeId }) => typeId ?? '',
  client: ({ clientName }) =>
    clientName
      .normalize('NFD')
      .replace(/[\p{M}\s]/gu, '')
      .toLowerCase(),
};

const ratio = (part, whole) => (Number(whole) === 0 ? null : Number(part) / Number(whole));

function daysOf({ first, last }) {
  const days = [];
  for (const day = new Date(`${first}-01`); day.toISOString().slice(0, 7) <= last; day.setUTCDate(day.getUTCDate() + 1))
    days.push(day.toISOString().slice(0, 10));
  return days;
}

export const yearEarlier = ({ first, last }) => ({
  first: `${first.slice(0, 4) - 1}${first.slice(4)}`,
  last: `${last.slice(0, 4) - 1}${last.slice(4)}`,
});

export class Audit {
  readonly events;
  readonly venues;
  readonly closures;
  private readonly rows;

  constructor(records) {
    this.rows = records
      .filter(({ fields }) => !fields.deleted)
      .map(({ entity, id, fields }) => ({ ...fields, entity, id }));
    this.venues = this.all('Venue');
    this.closures = this.all('VenueClosure');
    const [{ timezone, currency }] = this.all('Property');
    const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone: timezone, dateStyle: 'short' });
    const decimals = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
      .maximumFractionDigits;
    this.events = this.all('Event').map((event) => {
      const functions = this.all('VenueBlock', event).map((block) => ({
        ...block,
        date: calendar.format(new Date(block.start)),
      }));
      const bill = this.all('FinalBill', event).find(({ reopened }) => !reopened);
      return {
        ...event,
        functions,
        month: functions
          .map(({ date }) => date)
          .sort()[0]
          .slice(0, 7),
        guests: guestsAt(event, functions),
        booked: this.asBooked(event, decimals === 0 ? 100n : 1n),
        bill:
          bill &&
          byCategory((category) => sum(bill.snapshot.lines.map((line) => cents(line.byCategory[category] ?? '0')))),
      };
    });
  }

  all(entity, event?) {
    return this.rows.filter((row) => row.entity === entity && (!event || row.eventId === event.id));
  }

  private asBooked(event, unit) {
    const net = byCategory(() => 0n);
    for (const { rentalPrice } of this.all('VenueBlock', event)) net.rental += cents(rentalPrice);
    for (const { unitPrice, quantity } of this.all('EventRequirement', event))
      net.other += cents(unitPrice) * BigInt(quantity);
    for (const { unitPrice, quantity, category, components } of this.all('EventMenuLine', event)) {
      const parts = components.length > 0 ? components : [{ category, value: '1.00' }];
      const [units, values] = [cents(unitPrice) / unit, parts.map(({ value }) => cents(value))];
      apportion(
        units,
        values.map((value) => value * units),
        sum(values),
      ).forEach((share, index) => (net[parts[index].category] += share * unit * BigInt(quantity)));
    }
    return net;
  }

  private roomUse(venue, days) {
    const floorOf = (id) => [id, ...this.venues.find((other) => other.id === id).partIds];
    const closures = this.closures.filter(({ venueId }) =>
      floorOf(venueId).some((id) => floorOf(venue.id).includes(id)),
    );
    const behind = {};
    for (const { id, functions } of this.events.filter(({ status }) => status === 'definite')) {
      const here = functions.filter(({ venueId, date }) => floorOf(venueId).includes(venue.id) && days.includes(date));
      if (here.length > 0) behind[id] = new Set(here.map(({ date }) => date));
    }
    const usedDays = days.filter((day) => Object.values(behind).some((dates) => dates.has(day))).length;
    const openDays = days.filter((day) => !closures.some(({ from, until }) => from <= day && day <= until)).length;
    return { usedDays, openDays, share: ratio(usedDays, openDays), behind };
  }

  of(period) {
    const events = this.events.filter(({ month }) => period.first <= month && month <= period.last);
    const figures = figuresOf(events);
    const { definite, lost } = figures;
    const days = daysOf(period);
    return {
      figures,
      // A group is known by its events, since the product's key for a client is its own affair.
      groups: Object.fromEntries(
        Object.entries(GROUPINGS).map(([grouping, keyOf]) => [
          grouping,
          Object.fromEntries(
            split(events, keyOf).map(([key, some]) => [
              grouping === 'client' ? some.map(({ id }) => id).sort()[0] : key,
              figuresOf(some),
            ]),
          ),
        ]),
      ),
      lostByReason: Object.fromEntries(
        split(events.filter(FIGURES.lost), ({ lostReason }) => lostReason ?? '').map(([reason, some]) => {
          const { count, guests, total } = figureOf(some, 'lost');
          return [reason, { count, guests, total }];
        }),
      ),
      won: {
        byCount: ratio(definite.count, definite.count + lost.count),
        byValue: ratio(definite.total, definite.total + lost.total),
      },
      rooms: Object.fromEntries(this.venues.map((venue) => [venue.id, this.roomUse(venue, days)])),
    };
  }
}
