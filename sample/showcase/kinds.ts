// The kinds of event that the demo's hotel sells, and to whom.
export type Range = readonly [least: number, most: number];

export interface PlannedFunction {
  name: string;
  hours: readonly [string, string];
  setup: string;
  /** The first that is free and large enough is booked. */
  venues: readonly string[];
  /** Each item with its time and, unless it is per person, the guests that one serves. */
  menu: readonly (readonly [item: string, time: string | null, serves?: number])[];
  requirements: readonly (readonly [item: string, quantity: number])[];
  /** Its room is part of a package, or comes with the main one. */
  rentFree?: boolean;
}

export interface Kind {
  type: string;
  /** What a company calls it. Null for a private host. */
  titles: readonly string[] | null;
  /** What a private host calls it, unless it is a wedding. */
  occasions?: readonly string[];
  /** The chance of an enquiry for each day of the week, from Monday. */
  weekdays: readonly number[];
  /** The months in which there are three times as many. */
  season: readonly number[];
  pax: Range;
  /** The days from enquiry to event. */
  lead: Range;
  takesDeposit: boolean;
  minimumPerGuest?: number;
  functions: readonly PlannedFunction[];
}

const WORKING_MONTHS = [1, 2, 3, 4, 5, 6, 9, 10, 11];
const SUMMER = [5, 6, 7, 8, 9];

export const KINDS = {
  meeting: {
    type: 'Meeting',
    titles: ['board meeting', 'strategy day', 'quarterly review'],
    weekdays: [0.1, 0.14, 0.14, 0.14, 0.08, 0, 0],
    season: WORKING_MONTHS,
    pax: [8, 22],
    lead: [25, 80],
    takesDeposit: false,
    functions: [
      {
        name: 'Meeting',
        hours: ['09:00', '14:00'],
        setup: 'Boardroom',
        venues: ['Library', 'Salon Mozart'],
        menu: [
          ['Coffee and pastries', '09:00'],
          ['Working lunch buffet', '12:30'],
        ],
        requirements: [['Flip chart', 1]],
      },
    ],
  },
  seminar: {
    type: 'Seminar',
    titles: ['training day', 'workshop', 'leadership seminar'],
    weekdays: [0.07, 0.11, 0.11, 0.11, 0.04, 0, 0],
    season: WORKING_MONTHS,
    pax: [24, 56],
    lead: [40, 130],
    takesDeposit: false,
    functions: [
      {
        name: 'Seminar',
        hours: ['09:00', '17:00'],
        setup: 'Classroom',
        venues: ['Salon Mozart', 'Orangery', 'Ballroom West'],
        menu: [['Day delegate package', null]],
        requirements: [
          ['Projector and screen', 1],
          ['Flip chart', 2],
        ],
        rentFree: true,
      },
    ],
  },
  conference: {
    type: 'Conference',
    titles: ['summit', 'sales conference', 'partner forum'],
    weekdays: [0, 0.05, 0.05, 0.07, 0, 0, 0],
    season: WORKING_MONTHS,
    pax: [80, 140],
    lead: [120, 380],
    takesDeposit: true,
    functions: [
      {
        name: 'Plenary',
        hours: ['08:30', '17:00'],
        setup: 'Theatre',
        venues: ['Linden Hall', 'Ballroom East'],
        menu: [
          ['Coffee and pastries', '10:30'],
          ['Working lunch buffet', '12:30'],
          ['Fruit platter', '15:00', 20],
        ],
        requirements: [
          ['Projector and screen', 1],
          ['Wireless microphone', 3],
          ['Welcome desk', 1],
        ],
      },
      {
        name: 'Networking drinks',
        hours: ['17:00', '19:00'],
        setup: 'Reception',
        venues: ['Orangery', 'Ballroom West'],
        menu: [
          ['Canapés, six pieces', '17:15'],
          ['House wine, bottle', '17:00', 4],
        ],
        requirements: [],
        rentFree: true,
      },
    ],
  },
  wedding: {
    type: 'Wedding',
    titles: null,
    weekdays: [0, 0, 0, 0, 0.04, 0.25, 0],
    season: SUMMER,
    pax: [60, 130],
    lead: [220, 480],
    takesDeposit: true,
    minimumPerGuest: 150,
    functions: [
      {
        name: 'Aperitif',
        hours: ['16:30', '18:30'],
        setup: 'Reception',
        venues: ['Orangery', 'Ballroom West'],
        menu: [
          ['Crémant, bottle', '16:30', 4],
          ['Canapés, six pieces', '17:00'],
        ],
        requirements: [],
        rentFree: true,
      },
      {
        name: 'Dinner and dance',
        hours: ['18:30', '01:30'],
        setup: 'Banquet',
        venues: ['Linden Hall', 'Ballroom East'],
        menu: [
          ['Drinks package, four hours', '18:30'],
          ['Wedding banquet', '19:00'],
          ['Midnight snack', '00:00'],
        ],
        requirements: [
          ['Dance floor', 1],
          ['Table flowers', 10],
          ['Wireless microphone', 1],
        ],
      },
    ],
  },
  gala: {
    type: 'Gala dinner',
    titles: ['awards night', 'charity gala', 'annual dinner'],
    weekdays: [0, 0, 0, 0.06, 0.1, 0.05, 0],
    season: [11, 12],
    pax: [160, 260],
    lead: [180, 440],
    takesDeposit: true,
    minimumPerGuest: 120,
    functions: [
      {
        name: 'Dinner',
        hours: ['19:00', '23:30'],
        setup: 'Banquet',
        venues: ['Grand Ballroom'],
        menu: [
          ['Crémant, bottle', '19:00', 6],
          ['Drinks package, four hours', '19:30'],
          ['Gala dinner, four courses', '20:00'],
        ],
        requirements: [
          ['Stage, 6 × 4 m', 1],
          ['Wireless microphone', 2],
          ['Table flowers', 20],
          ['Welcome desk', 1],
        ],
      },
    ],
  },
  party: {
    type: 'Private dinner',
    titles: null,
    occasions: ['birthday dinner', 'family dinner', 'anniversary dinner'],
    weekdays: [0, 0, 0, 0, 0.15, 0.25, 0.1],
    season: [12],
    pax: [16, 44],
    lead: [30, 110],
    takesDeposit: false,
    functions: [
      {
        name: 'Dinner',
        hours: ['18:30', '23:00'],
        setup: 'Banquet',
        venues: ['Library', 'Salon Mozart'],
        menu: [
          ['House wine, bottle', '18:30', 2],
          ['Beef fillet menu', '19:15'],
        ],
        requirements: [['Table flowers', 3]],
      },
    ],
  },
  reception: {
    type: 'Reception',
    titles: ['client evening', 'product launch', 'staff party'],
    weekdays: [0, 0, 0.03, 0.08, 0.05, 0, 0],
    season: SUMMER,
    pax: [50, 110],
    lead: [45, 150],
    takesDeposit: true,
    functions: [
      {
        name: 'Reception',
        hours: ['18:00', '22:00'],
        setup: 'Reception',
        venues: ['Roof Terrace', 'Orangery'],
        menu: [
          ['Drinks package, four hours', '18:00'],
          ['Canapés, six pieces', '18:30'],
        ],
        requirements: [
          ['Wireless microphone', 1],
          ['Welcome desk', 1],
        ],
      },
    ],
  },
} as const satisfies Record<string, Kind>;

/** The Roof Terrace is sold only then. */
export const isSummer = (month: number): boolean => SUMMER.includes(month);

/** Each with its contact. The first ones come most often. */
export const COMPANIES = Object.entries({
  'Meridian Bank': 'Katrin Vogel',
  'Nordwind Energy': 'Ole Petersen',
  'Aurora Pharma': 'Priya Nair',
  'Kestrel Software': 'Tom Ellery',
  'Brückner & Söhne': 'Anja Brückner',
  'Halden Insurance': 'Ingrid Moe',
  'Vela Logistics': 'Marco Bassi',
  'Orbis Medical': 'Helen Achterberg',
  'Altstadt Chamber': 'Paul Richter',
  'Société Lumen': 'Élodie Faure',
  'Tanaka Optics': 'Kenji Mori',
  'Spree Architects': 'Nina Albers',
  'Falk & Partner': 'Robert Falk',
  'Havel Foods': 'Selin Kaya',
  'Corvus Publishing': 'Miriam Stein',
  'Tessera Consulting': 'David Owusu',
  'Borealis Rail': 'Freya Holm',
  'Quint Robotics': 'Wei Zhang',
  'Alder Foundation': 'Ruth Adler',
  'Pavo Textiles': 'Inês Duarte',
});

export const FIRST_NAMES = 'Anna Ben Clara Emil Hana Jakob Leila Mateo Noor Oskar Paula Samir'.split(' ');

export const SURNAMES = [
  ...'Weber Rossi Kowalski Chen Haddad Lind Müller Osei García Novak Jansen Patel Becker Silva'.split(' '),
  ...'Hartmann Yilmaz Moreau Berg Petrov Santos Krause Ito Walsh Engel Costa Nguyen Roth Farah'.split(' '),
];

export const DIETARY_NOTES = [
  '3 vegetarians, 1 vegan.',
  '1 severe nut allergy: no nuts in any dish.',
  '2 gluten-free, plated apart. No pork.',
  '4 vegetarians, 1 lactose-free, 1 shellfish allergy.',
];
