// An invented hotel: its rooms, staff and price lists.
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
