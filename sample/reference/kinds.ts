/** Each setup, with the share of a venue's capacity that it seats. */
export const SETUP_STYLES = { Banquet: 0.9, Theatre: 1, Classroom: 0.9, Boardroom: 0.9, Reception: 1 };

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
