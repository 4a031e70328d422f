// An invented hotel: its rooms, staff, price lists and the kinds of event that it sells.
import type { Department, Role } from '../src/rules/records/vocabulary';

export const PROPERTY = { name: 'Hotel Lindenhof', currency: 'EUR', timezone: 'Europe/Berlin' };

export const RATES = {
  rental: { service: '0', tax: '19' },
  food: { service: '10', tax: '7' },
  beverage: { service: '10', tax: '19' },
  other: { service: '0', tax: '19' },
  serviceTaxed: true,
  taxIncluded: false,
};

export const STAFF: { login: string; displayName: string; role: Role; department?: Department }[] = [
  { login: 'sales', displayName: 'Sofia Marin', role: 'sales' },
  { login: 'coordinator', displayName: 'Jonas Keller', role: 'coordinator' },
  { login: 'approver', displayName: 'Amara Okafor', role: 'approver' },
  { login: 'approver2', displayName: 'Henrik Dahl', role: 'approver' },
  { login: 'kitchen', displayName: 'Luca Ferri', role: 'operations', department: 'kitchen' },
  { login: 'setup', displayName: 'Marta Nowak', role: 'operations', department: 'setup' },
  { login: 'av', displayName: 'Deniz Aydın', role: 'operations', department: 'av' },
  { login: 'frontoffice', displayName: 'Claire Dubois', role: 'operations', department: 'frontOffice' },
];

export const VENUES = [
  { name: 'Grand Ballroom', capacity: 400, rental: 4500 },
  { name: 'Linden Hall', capacity: 220, rental: 2400 },
  { name: 'Orangery', capacity: 140, rental: 1800 },
  { name: 'Roof Terrace', capacity: 120, rental: 1500 },
  { name: 'Salon Mozart', capacity: 80, rental: 850 },
  { name: 'Library', capacity: 40, rental: 450 },
];

/** The halves of the first venue. */
export const BALLROOM_PARTS = [
  { name: 'Ballroom East', capacity: 240, rental: 2600 },
  { name: 'Ballroom West', capacity: 160, rental: 2100 },
];

/** Each setup, with the share of a venue's capacity that it seats. */
export const SETUP_STYLES = { Banquet: 0.9, Theatre: 1, Classroom: 0.9, Boardroom: 0.9, Reception: 1 };

export const MENU = [
  {
    name: 'Day delegate package',
    unitPrice: '68.00',
    kind: 'package',
    perPerson: true,
    description: 'Two coffee breaks, lunch buffet, water and juices',
  },
  {
    name: 'Gala dinner, four courses',
    unitPrice: '94.00',
    kind: 'package',
    perPerson: true,
    description: 'Cured char, chestnut soup, saddle of venison, quince tart',
  },
  { name: 'Wedding banquet', unitPrice: '118.00', kind: 'package', perPerson: true },
  { name: 'Drinks package, four hours', unitPrice: '42.00', kind: 'package', perPerson: true, category: 'beverage' },
  { name: 'Working lunch buffet', unitPrice: '34.50', kind: 'package', perPerson: true },
  { name: 'Coffee and pastries', unitPrice: '9.50', kind: 'item', perPerson: true },
  { name: 'Canapés, six pieces', unitPrice: '21.00', kind: 'item', perPerson: true },
  { name: 'Midnight snack', unitPrice: '12.00', kind: 'item', perPerson: true },
  { name: 'Fruit platter', unitPrice: '38.00', kind: 'item', perPerson: false },
  { name: 'Crémant, bottle', unitPrice: '46.00', kind: 'item', perPerson: false, category: 'beverage' },
  {
    name: 'Beef fillet menu',
    unitPrice: '88.00',
    kind: 'package',
    perPerson: true,
    description: 'Beetroot tartare, beef fillet with celeriac, chocolate délice',
  },
  {
    name: 'Vegetarian menu',
    unitPrice: '72.00',
    kind: 'package',
    perPerson: true,
    description: 'Beetroot tartare, wild mushroom ravioli, chocolate délice',
  },
];

export const REQUIREMENTS = [
  { name: 'Projector and screen', unitPrice: '300.00', department: 'av', note: 'HDMI and USB-C at the lectern.' },
  { name: 'Wireless microphone', unitPrice: '55.00', department: 'av', note: 'Sound check an hour before.' },
  { name: 'Stage, 6 × 4 m', unitPrice: '650.00', department: 'setup', note: 'Steps on the left, with a ramp.' },
  { name: 'Dance floor', unitPrice: '480.00', department: 'setup', note: '' },
  { name: 'Table flowers', unitPrice: '45.00', department: 'setup', note: 'White and green.' },
  { name: 'Flip chart', unitPrice: '20.00', department: 'setup', note: '' },
  { name: 'Welcome desk', unitPrice: '120.00', department: 'frontOffice', note: 'Guest list arrives the day before.' },
];

const COMPANIES = [
  'Nordwind Energy',
  'Aurora Pharma',
  'Brückner & Söhne',
  'Meridian Bank',
  'Kestrel Software',
  'Altstadt Chamber',
  'Vela Logistics',
  'Halden Insurance',
  'Société Lumen',
  'Orbis Medical',
  'Tanaka Optics',
];
const COUPLES = [
  'Weber–Rossi',
  'Kowalski–Chen',
  'Haddad–Lind',
  'Müller–Osei',
  'García–Novak',
  'Jansen–Patel',
  'Becker–Silva',
];

/** `menu` and `requirements` are positions in the lists above; `hours` are the two blocks, and `served` each menu line's block and time. */
export const EVENT_KINDS = [
  {
    type: 'Conference',
    clients: COMPANIES,
    titles: ['summit', 'sales kick-off', 'partner forum'],
    evening: false,
    hours: [
      ['08:30', '12:30', 'Theatre', 'Keynotes'],
      ['12:30', '16:30', 'Classroom', 'Workshops'],
    ],
    menu: [0, 5, 6, 8],
    served: [
      [0, '12:00'],
      [0, '10:15'],
      [1, '16:00'],
      [1, '14:30'],
    ],
    requirements: [0, 1, 2, 6],
  },
  {
    type: 'Meeting',
    clients: COMPANIES,
    titles: ['board meeting', 'workshop', 'training day'],
    evening: false,
    hours: [
      ['09:00', '13:00', 'Boardroom', 'Meeting'],
      ['13:00', '15:00', 'Reception', 'Lunch'],
    ],
    menu: [4, 5, 8, 9],
    served: [
      [1, '13:00'],
      [0, '10:30'],
      [0, '09:00'],
      [1, '13:00'],
    ],
    requirements: [0, 1, 5, 6],
  },
  {
    type: 'Wedding',
    clients: COUPLES,
    titles: ['wedding'],
    evening: true,
    hours: [
      ['17:00', '19:00', 'Reception', 'Aperitif'],
      ['19:00', '02:00', 'Banquet', 'Dinner and dance'],
    ],
    menu: [2, 3, 7, 9],
    served: [
      [1, '19:30'],
      [1, '19:00'],
      [1, '00:00'],
      [0, '17:00'],
    ],
    requirements: [1, 3, 4, 6],
  },
  {
    type: 'Gala dinner',
    clients: COMPANIES,
    titles: ['awards night', 'anniversary dinner'],
    evening: true,
    hours: [
      ['18:00', '19:30', 'Reception', 'Welcome drinks'],
      ['19:30', '23:30', 'Banquet', 'Dinner'],
    ],
    menu: [1, 3, 6, 9],
    served: [
      [1, '20:00'],
      [1, '19:30'],
      [0, '18:15'],
      [0, '18:00'],
    ],
    requirements: [0, 1, 2, 4],
  },
] as const;
