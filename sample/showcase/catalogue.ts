// What the admin of the demo's hotel has set up.
import { letterheadId } from '../../src/rules/records/letterhead';
import type { Change } from '../../src/rules/records/records';
import { BALLROOM_PARTS, MENU, REQUIREMENTS, VENUES } from '../catalogue';
import { create, patch } from '../changes';
import { KINDS } from './kinds';

export const TERMS = { guaranteeDays: 3, oversetPercent: '5' };

const LETTERHEAD = {
  address: 'Lindenallee 12\n10115 Berlin',
  contactLine: '+49 30 5550 1200 · events@lindenhof.example',
  terms: [
    'An option holds the rooms until its date. The booking is definite once this quote is signed.',
    'The guaranteed number of guests is due three working days before the event, and is the least that we bill.',
    'Any deposit is kept if the event is cancelled. The balance is due 14 days after the final bill.',
  ].join('\n'),
};

const SEATS: Record<string, Record<string, number>> = {
  'Grand Ballroom': { Banquet: 300, Classroom: 220, Theatre: 380, Reception: 400 },
  'Ballroom East': { Banquet: 170, Classroom: 130, Theatre: 230, Reception: 240 },
  'Ballroom West': { Banquet: 110, Classroom: 80, Theatre: 150, Reception: 160 },
  'Linden Hall': { Banquet: 150, Classroom: 110, Theatre: 200, Reception: 220 },
  Orangery: { Banquet: 100, Classroom: 60, Theatre: 110, Reception: 140 },
  'Roof Terrace': { Banquet: 70, Reception: 120 },
  'Salon Mozart': { Boardroom: 26, Banquet: 50, Classroom: 42, Theatre: 70, Reception: 80 },
  Library: { Boardroom: 18, Banquet: 24, Classroom: 30, Theatre: 36, Reception: 40 },
};

/** What the demo adds to the entries of the price list. */
const DETAILS: Record<string, Change['fields']> = {
  'Day delegate package': {
    description: 'The room, two coffee breaks, a lunch buffet, water and juices',
    components: [
      { name: 'Meeting room', category: 'rental', value: '18.00' },
      { name: 'Water and juices', category: 'beverage', value: '6.00', time: '09:00' },
      { name: 'Morning coffee', category: 'food', value: '7.00', time: '10:30' },
      { name: 'Lunch buffet', category: 'food', value: '29.00', time: '12:30' },
      { name: 'Afternoon tea', category: 'food', value: '8.00', time: '15:00' },
    ],
  },
  'Wedding banquet': { description: 'Burrata and peach, consommé, guinea fowl with morels, wedding cake' },
  'Working lunch buffet': { description: 'Soup, three salads, two hot dishes, fruit' },
  'Crémant, bottle': { onConsumption: true },
};

const WINE = {
  name: 'House wine, bottle',
  unitPrice: '34.00',
  kind: 'item',
  category: 'beverage',
  onConsumption: true,
};

function venueOf({ name, capacity, rental }: (typeof VENUES)[number], partIds: string[] = []): Change {
  const capacities = SEATS[name] ?? {};
  return create('Venue', {
    name,
    capacity,
    partIds,
    setupStyles: Object.keys(capacities),
    capacities,
    rentalPrice: `${rental}.00`,
    turnaroundMinutes: capacity > 200 ? 60 : 30,
  });
}

export class Catalogue {
  private readonly halves = BALLROOM_PARTS.map((part) => venueOf(part));
  private readonly entries = [
    ...this.halves,
    ...VENUES.map((venue, index) => venueOf(venue, index === 0 ? this.halves.map(({ id }) => id) : [])),
    ...[...new Set(Object.values(KINDS).map(({ type }) => type))].map((name) => create('EventType', { name })),
    ...[...MENU, WINE].map((item) => create('MenuItem', { ...item, ...DETAILS[item.name] })),
    ...REQUIREMENTS.map(({ name, unitPrice, department }) =>
      create('RequirementItem', { name, unitPrice, department }),
    ),
  ];

  changes(propertyId: string): Change[] {
    return [
      patch({ entity: 'Property', id: propertyId }, TERMS),
      { ...create('Letterhead', LETTERHEAD), id: letterheadId(propertyId) },
      ...this.entries,
    ];
  }

  readonly named = (name: string): Change => this.entries.find(({ fields }) => fields['name'] === name) as Change;

  seats(venue: string, setup: string): number {
    return SEATS[venue]?.[setup] ?? 0;
  }

  /** The ids of the rooms that a booking of the venue takes. */
  roomsOf(venue: string): string[] {
    const { id, fields } = this.named(venue);
    return [id, ...(fields['partIds'] as string[])];
  }
}
