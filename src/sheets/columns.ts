// The columns of each kind of table, for reading and for writing.
import type { PlainKey } from '../words/catalogue';
import { type Message, message } from '../words/message';

/** Each choice with its label, and then any other words that people type for it. */
export const CHOICES = {
  flag: { yes: ['terms.yes', 'sheets.alsoTyped.yes'], no: ['terms.no', 'sheets.alsoTyped.no'] },
  menuKind: { package: ['terms.menuKind.package'], item: ['terms.menuKind.item'] },
  category: {
    food: ['terms.category.food', 'sheets.alsoTyped.food'],
    beverage: ['terms.category.beverage', 'sheets.alsoTyped.beverage'],
  },
  department: {
    kitchen: ['terms.department.kitchen'],
    setup: ['terms.department.setup'],
    av: ['terms.department.av', 'sheets.alsoTyped.av'],
    frontOffice: ['terms.department.frontOffice'],
    none: ['terms.department.none'],
  },
  status: {
    hold: ['terms.status.hold'],
    tentative: ['terms.status.tentative', 'sheets.alsoTyped.tentative'],
    definite: ['terms.status.definite', 'sheets.alsoTyped.definite'],
    completed: ['terms.status.completed'],
    cancelled: ['terms.status.cancelled', 'sheets.alsoTyped.cancelled'],
    lost: ['terms.status.lost'],
  },
} as const satisfies Record<string, Record<string, readonly PlainKey[]>>;
export type ChoiceType = keyof typeof CHOICES;

type Choices = { [Type in Exclude<ChoiceType, 'flag'>]: keyof (typeof CHOICES)[Type] };

export interface ValueOf extends Choices {
  line: string;
  /** Text that keeps its line breaks. */
  note: string;
  names: string[];
  count: number;
  /** Such as "50.00". */
  amount: string;
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
  flag: boolean;
  /** A setup's own capacity, true if it is offered without one, and false if it is not offered. */
  setup: number | boolean;
}
export type ValueType = keyof ValueOf;

export const FIELD_TYPES = {
  name: 'line',
  capacity: 'count',
  parts: 'names',
  rentalPrice: 'amount',
  turnaroundMinutes: 'count',
  unitPrice: 'amount',
  kind: 'menuKind',
  perPerson: 'flag',
  onConsumption: 'flag',
  category: 'category',
  description: 'note',
  department: 'department',
  active: 'flag',
  reference: 'line',
  event: 'line',
  clientName: 'line',
  clientNote: 'note',
  type: 'line',
  status: 'status',
  pax: 'count',
  optionDate: 'date',
  owner: 'line',
  venue: 'line',
  date: 'date',
  startTime: 'time',
  endTime: 'time',
  functionName: 'line',
  functionPax: 'count',
  setupStyle: 'line',
} as const satisfies Record<string, ValueType>;
export type Field = keyof typeof FIELD_TYPES;

const COLUMNS = {
  venues: {
    all: ['name', 'capacity', 'parts', 'rentalPrice', 'turnaroundMinutes', 'active'],
    needed: ['name', 'capacity'],
  },
  menu: {
    all: ['name', 'unitPrice', 'kind', 'perPerson', 'category', 'description', 'active', 'onConsumption'],
    needed: ['name', 'unitPrice'],
  },
  requirements: { all: ['name', 'unitPrice', 'department', 'active'], needed: ['name', 'unitPrice'] },
  bookings: {
    all: [
      'reference',
      'event',
      'clientName',
      'clientNote',
      'type',
      'status',
      'pax',
      'optionDate',
      'owner',
      'venue',
      'date',
      'startTime',
      'endTime',
      'functionName',
      'functionPax',
      'setupStyle',
      'rentalPrice',
    ],
    needed: ['event', 'pax', 'venue', 'date', 'startTime', 'endTime'],
  },
} as const satisfies Record<string, { all: Field[]; needed: Field[] }>;
export type Kind = keyof typeof COLUMNS;
export const KINDS = Object.keys(COLUMNS) as Kind[];

export const fieldsOf = (kind: Kind): readonly Field[] => COLUMNS[kind].all;
export const neededBy = (kind: Kind): readonly Field[] => COLUMNS[kind].needed;

type Value<F extends Field> = ValueOf[(typeof FIELD_TYPES)[F]];
type Needed<K extends Kind> = (typeof COLUMNS)[K]['needed'][number];

/** A row's values. One is null if its cell is empty, and left out if the file has no such column. */
export type Values<K extends Kind> = { [F in Needed<K>]: Value<F> } & {
  [F in Exclude<(typeof COLUMNS)[K]['all'][number], Needed<K>>]?: Value<F> | null;
} & (K extends 'venues' ? { setups?: Record<string, ValueOf['setup'] | null> } : unknown);

/** Venues also take a column for each setup style. */
export type Column = Field | `setup:${string}`;

export const setupStyleOf = (column: Column): string | undefined =>
  column.startsWith('setup:') ? column.slice('setup:'.length) : undefined;

export const typeOf = (column: Column): ValueType =>
  column.startsWith('setup:') ? 'setup' : FIELD_TYPES[column as Field];

export function titleOf(column: Column): Message {
  const style = setupStyleOf(column);
  return style === undefined
    ? message(`sheets.column.${column as Field}`)
    : message('sheets.setupColumn', { setup: message('sheets.column.setupStyle'), style });
}
