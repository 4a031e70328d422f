// The month end that a device works out, against an audit of the API's records.
import { beforeAll, describe, expect, test } from 'vitest';
import { listBehind } from '../src/app/forecast/month-end/listing';
import { Report } from '../src/app/forecast/month-end/report';
import { sum } from '../src/rules/money/money';
import { amountOf, eventsOf, netBy, tally, tallyBy } from '../src/rules/overview/figures';
import { GROUP_KEYS, GROUPINGS, monthEnd, REVENUES } from '../src/rules/overview/month-end';
import { Months } from '../src/rules/overview/months';
import { yearBefore } from '../src/rules/overview/period';
import { eventsUsing } from '../src/rules/overview/room-use';
import { liveRows } from '../src/rules/records/event-file';
import { groupBy } from '../src/rules/records/group-by';
import { rowsOf } from '../src/rules/records/records';
import { speakerFor } from '../src/words/speaker';
import { Audit, FIGURE_NAMES, yearEarlier } from './month-end/audit';
import { seedBooks } from './month-end/seeded-books';
import { openTab, signInOf } from './support/device';
import { startServer } from './support/server';

const server = await startServer();

/** `clockChanges` are the evenings before one. Santiago's clocks change at midnight, and its peso has no cents. */
const HOTELS = [
  {
    seed: 1,
    currency: 'EUR',
    decimals: 2,
    timezone: 'Europe/Berlin',
    taxIncluded: true,
    clockChanges: ['2026-03-28', '2026-10-24'],
  },
  {
    seed: 2,
    currency: 'CLP',
    decimals: 0,
    timezone: 'America/Santiago',
    taxIncluded: false,
    clockChanges: ['2026-04-04', '2026-09-05'],
  },
  {
    seed: 3,
    currency: 'NZD',
    decimals: 2,
    timezone: 'Pacific/Auckland',
    taxIncluded: false,
    clockChanges: ['2026-04-04', '2026-09-26'],
  },
];

const monthsOf2026 = (first, last) => ({ first: `2026-${first}`, last: `2026-${last}` });
const PERIODS = [
  ...Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0')).map((month) =>
    monthsOf2026(month, month),
  ),
  ...[
    ['01', '03'],
    ['04', '06'],
    ['07', '09'],
    ['10', '12'],
    ['01', '12'],
  ].map(([first, last]) => monthsOf2026(first, last)),
  { first: '2026-11', last: '2027-02' },
  { first: '2027-01', last: '2027-12' },
  { first: '2025-03', last: '2027-06' },
  // The year before is empty, and has a leap day.
  { first: '2025-02', last: '2025-02' },
];

const mapped = (entries, change) => Object.fromEntries([...entries].map(([key, value]) => [key, change(value, key)]));

/** The product's answers, in the audit's shape. */
function reported(books, period) {
  const { currency } = books;
  const report = monthEnd(books, period);
  const figuresOf = (events, stated = {}) =>
    Object.fromEntries(
      FIGURE_NAMES.map((name) => {
        const net = name === 'lost' ? {} : netBy(events, name, currency);
        const behind = eventsOf(events, name).map((event) => [
          event.id,
          {
            total: amountOf(event, name, currency),
            ...mapped(Object.entries(net), (_, category) => amountOf(event, name, currency, category)),
          },
        ]);
        return [name, { net, ...(stated[name] ?? tally(events, name)), behind: Object.fromEntries(behind) }];
      }),
    );
  const groups = (grouping) =>
    [...groupBy(report.events, GROUP_KEYS[grouping])].map(([key, events]) => [
      grouping === 'client' ? events.map(({ id }) => id).sort()[0] : key,
      figuresOf(events),
    ]);
  return {
    figures: figuresOf(report.events, { ...report.revenue, lost: report.lost }),
    groups: Object.fromEntries(['month', 'owner', 'type', 'client'].map((by) => [by, Object.fromEntries(groups(by))])),
    lostByReason: mapped(tallyBy(report.among.lost, 'lost', GROUP_KEYS.reason), (group) => group.tally),
    won: report.won,
    rooms: mapped(report.rooms, (use, venueId) => ({
      ...use,
      behind: Object.fromEntries(
        [...eventsUsing(venueId, books.events, books.venues, period)].map(([{ id }, dates]) => [id, dates]),
      ),
    })),
  };
}

describe.each(HOTELS)('a hotel in $timezone that sells in $currency', (settings) => {
  let audit;
  let books;

  beforeAll(async () => {
    const hotel = await server.openHotel();
    await seedBooks(hotel, settings);
    const client = await hotel.as('approver');
    audit = new Audit(await client.all());
    const device = await openTab(signInOf(client));
    await device.sync.run();
    const { summaries, catalogue } = await device.view();
    books = {
      events: summaries.flatMap(({ event }) => event ?? []),
      venues: rowsOf(catalogue, 'Venue'),
      closures: liveRows(catalogue, 'VenueClosure'),
      currency: settings.currency,
      nameOf: (id) => id,
    };
  }, 120_000);

  test('has every kind of event that could be counted wrongly', () => {
    const billsOf = (event) => audit.all('FinalBill', event);
    const lasts = (from, to) => Date.parse(to) - Date.parse(from);
    const isWhole = (id) => audit.venues.some((venue) => venue.id === id && venue.partIds.length > 0);
    const isPart = (id) => audit.venues.some(({ partIds }) => partIds.includes(id));
    const definite = (is) => (event) => event.status === 'definite' && event.functions.some((one) => is(one, event));
    const kinds = {
      'goes on in the next month': definite(({ date }, { month }) => !date.startsWith(month)),
      'runs past a month’s last midnight': definite(({ date, localEnd }) => localEnd.slice(0, 7) !== date.slice(0, 7)),
      'begins in another month than in UTC': ({ functions, month }) =>
        !functions
          .map(({ start }) => start)
          .sort()[0]
          .startsWith(month),
      'crosses a clock change': definite(
        (one) => lasts(one.start, one.end) !== lasts(`${one.localStart}Z`, `${one.localEnd}Z`),
      ),
      'is in a whole': definite(({ venueId }) => isWhole(venueId)),
      'is in a part': definite(({ venueId }) => isPart(venueId)),
      'has an actual count': definite(({ actual }) => actual !== null),
      'is billed at rates': (event) => event.status === 'definite' && event.bill && event.rates,
      'is billed a shortfall': (event) =>
        billsOf(event).some((bill) => !bill.reopened && Number(bill.snapshot.shortfall) > 0),
      'is reopened': (event) => billsOf(event).length > 0 && !event.bill,
      'is billed again': (event) => billsOf(event).length > 1 && event.bill,
      'has an adjustment and no bill': (event) => audit.all('Adjustment', event).length > 0 && !event.bill,
      'is cancelled for a fee': ({ status, bill }) => status === 'cancelled' && bill,
      'is cancelled for nothing': ({ status, bill }) => status === 'cancelled' && !bill,
      'is lost': ({ status }) => status === 'lost',
      'is a hold': ({ status }) => status === 'hold',
      'is tentative': ({ status }) => status === 'tentative',
      'has a package': (event) =>
        !event.bill && audit.all('EventMenuLine', event).some(({ components }) => components.length > 0),
    };
    expect(Object.keys(kinds).filter((kind) => !audit.events.some(kinds[kind]))).toEqual([]);
    for (const isOfKind of [isWhole, isPart])
      expect(audit.closures.some(({ venueId }) => isOfKind(venueId))).toBe(true);
    expect(Object.values(audit.of(monthsOf2026('08', '08')).rooms).map(({ share }) => share)).toContain(null);
  });

  test('has every figure of every period, and of its year before, as audited', () => {
    for (const period of PERIODS) {
      const name = `${period.first} to ${period.last}`;
      expect(reported(books, period), name).toEqual(audit.of(period));
      expect(reported(books, yearBefore(period)), `the year before ${name}`).toEqual(audit.of(yearEarlier(period)));
    }
  });

  test.each([monthsOf2026('10', '10'), { first: '2026-11', last: '2027-02' }])(
    'opens, for each figure from $first to $last, the events that add up to it',
    (period) => {
      const speaker = speakerFor('en', 'en-GB', settings.currency);
      const report = new Report(books, new Months(books.events), period, speaker);
      const figuresIn = (...lists) => lists.flatMap(({ lines }) => lines.flatMap(({ now, before }) => [now, before]));
      const addedUp = (behind) => sum(listBehind(behind, books, speaker).rows.map(({ amount }) => amount));
      const amounts = figuresIn(
        report.revenueLines(),
        report.groupLines('reason', 'lost'),
        ...REVENUES.flatMap((measure) => [
          report.categoryLines(measure),
          ...GROUPINGS.map((by) => report.groupLines(by, measure)),
        ]),
      );
      for (const { text, behind } of amounts)
        expect(speaker.amount(addedUp(behind)), JSON.stringify(behind)).toBe(text);
      for (const { text, note, behind } of figuresIn(report.roomLines()))
        expect(listBehind(behind, books, speaker).totals).toMatchObject([{ text, note }]);
      for (const { title, now, before } of report.chart().columns) {
        expect(title.now).toContain(speaker.money(addedUp(now.behind)));
        expect(title.before).toContain(speaker.money(addedUp(before.behind)));
      }
    },
  );

  test('has groups that add up to their total, when the smaller ones share a line', () => {
    const report = new Report(books, new Months(books.events), monthsOf2026('01', '12'), speakerFor('en', 'en-GB'));
    const { lines, rest } = report.groupLines('client', 'definite', 1);
    expect([lines.length, rest > 1]).toEqual([3, true]);
    for (const year of ['now', 'before']) {
      const [largest, others, total] = lines.map((line) => BigInt(line[year].text.replace(/\D/g, '')));
      expect(largest + others).toBe(total);
    }
  });
});
