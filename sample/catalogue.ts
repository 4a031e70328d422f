// An invented hotel: its rooms, staff, price lists and the kinds of event that it sells.
import type { Department, Role } from '../src/rules/words/vocabulary';

export const PROPERTY = { name: 'Hotel Lindenhof', currency: 'EUR', timezone: 'Europe/Berlin' };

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

export const SETUP_STYLES = ['Banquet', 'Theatre', 'Classroom', 'Boardroom', 'Reception'];

export const MENU = [
  { name: 'Day delegate package', unitPrice: '68.00', kind: 'package', perPerson: true },
  { name: 'Gala dinner, four courses', unitPrice: '94.00', kind: 'package', perPerson: true },
  { name: 'Wedding banquet', unitPrice: '118.00', kind: 'package', perPerson: true },
  { name: 'Drinks package, four hours', unitPrice: '42.00', kind: 'package', perPerson: true },
  { name: 'Working lunch buffet', unitPrice: '34.50', kind: 'package', perPerson: true },
  { name: 'Coffee and pastries', unitPrice: '9.50', kind: 'item', perPerson: true },
  { name: 'Canapés, six pieces', unitPrice: '21.00', kind: 'item', perPerson: true },
  { name: 'Midnight snack', unitPrice: '12.00', kind: 'item', perPerson: true },
  { name: 'Fruit platter', unitPrice: '38.00', kind: 'item', perPerson: false },
  { name: 'Crémant, bottle', unitPrice: '46.00', kind: 'item', perPerson: false },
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

/** `menu` and `requirements` are positions in the lists above; `hours` are the two blocks of the day. */
export const EVENT_KINDS = [
  {
    type: 'Conference',
    clients: COMPANIES,
    titles: ['summit', 'sales kick-off', 'partner forum'],
    evening: false,
    hours: [
      ['08:30', '12:30', 'Theatre'],
      ['12:30', '16:30', 'Classroom'],
    ],
    menu: [0, 5, 6, 8],
    requirements: [0, 1, 2, 6],
  },
  {
    type: 'Meeting',
    clients: COMPANIES,
    titles: ['board meeting', 'workshop', 'training day'],
    evening: false,
    hours: [
      ['09:00', '13:00', 'Boardroom'],
      ['13:00', '15:00', 'Reception'],
    ],
    menu: [4, 5, 8, 9],
    requirements: [0, 1, 5, 6],
  },
  {
    type: 'Wedding',
    clients: COUPLES,
    titles: ['wedding'],
    evening: true,
    hours: [
      ['17:00', '19:00', 'Reception'],
      ['19:00', '02:00', 'Banquet'],
    ],
    menu: [2, 3, 7, 9],
    requirements: [1, 3, 4, 6],
  },
  {
    type: 'Gala dinner',
    clients: COMPANIES,
    titles: ['awards night', 'anniversary dinner'],
    evening: true,
    hours: [
      ['18:00', '19:30', 'Reception'],
      ['19:30', '23:30', 'Banquet'],
    ],
    menu: [1, 3, 6, 9],
    requirements: [0, 1, 2, 4],
  },
] as const;
