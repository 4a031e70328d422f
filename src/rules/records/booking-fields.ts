// The fields of an event, its blocks and its lines: what orders are made from.
import * as z from 'zod/mini';
import { MENU_CATEGORIES } from '../money/categories';
import { COMPONENTS } from './components';
import type { ChangeKind, Concern, ContentField, LineField } from './declarations';
import * as is from './field-rules';
import { LIMITS } from './limits';
import { DEPARTMENTS, LOST_REASONS, STORED_STATUSES } from './vocabulary';

const UNPRINTED = { prints: false, outdates: null, concerns: null, operations: 'never' } as const;

const printed = <const Whom extends Concern | null>(outdates: ChangeKind | null, concerns: Whom) =>
  ({ prints: true, outdates, concerns, operations: 'asOrdered' }) as const;

/** Printed, and in operations' schedule too. */
const scheduled = <const Whom extends Concern | null>(outdates: ChangeKind | null, concerns: Whom) =>
  ({ ...printed(outdates, concerns), operations: 'asItStands' }) as const;

const STILL_TAKEN = { takenOnceBilled: true } as const;

const text = { rule: is.orEmpty(is.shortText), kind: 'text' } as const;
const note = { rule: is.orEmpty(is.note), kind: 'note' } as const;
const pax = is.count(LIMITS.pax);

/** What every record of an event has that can be added and removed. */
export const PART_OF_EVENT = {
  eventId: { rule: is.id, kind: 'id', refers: 'Event', ...UNPRINTED, copied: false },
  deleted: { rule: z.optional(is.flag), kind: 'flag', ...UNPRINTED, copied: false },
} as const;

export const EVENT_FIELDS = {
  name: { rule: is.name, kind: 'text', ...scheduled('notes', 'all'), copied: true },
  clientName: { ...text, ...printed('notes', 'office'), copied: true },
  clientNote: { ...note, ...printed('notes', 'all'), copied: true },
  billingNote: { ...note, ...printed('billing', 'billing'), copied: true },
  dietaryNote: { ...note, ...printed('diet', ['kitchen']), copied: true },
  internalNote: { ...note, ...UNPRINTED, ...STILL_TAKEN, copied: true },
  reference: { ...text, ...UNPRINTED, copied: false },
  rates: { rule: z.optional(z.nullable(is.rates)), kind: 'rates', ...printed('billing', null), copied: true },
  minimumSpend: { rule: is.orNull(is.price), kind: 'money', ...UNPRINTED, copied: true },
  typeId: {
    rule: is.orNull(is.id),
    kind: 'id',
    refers: 'EventType',
    ...printed('notes', 'office'),
    prints: 'typeName',
    copied: true,
  },
  pax: { rule: pax, kind: 'count', ...printed('pax', 'all'), copied: true },
  status: {
    rule: is.oneOf(STORED_STATUSES),
    kind: 'term',
    terms: 'status',
    ...scheduled('status', 'all'),
    copied: false,
  },
  optionDate: { rule: is.orNull(is.date), kind: 'date', ...UNPRINTED, copied: false },
  followUpDate: { rule: is.orNull(is.date), kind: 'date', ...UNPRINTED, ...STILL_TAKEN, copied: false },
  followUpNote: { ...note, ...UNPRINTED, ...STILL_TAKEN, copied: false },
  lostReason: {
    rule: is.orNull(is.oneOf(LOST_REASONS)),
    kind: 'term',
    terms: 'lostReason',
    ...UNPRINTED,
    copied: false,
  },
  lostNote: { ...note, ...UNPRINTED, copied: false },
  ownerId: {
    rule: is.id,
    kind: 'id',
    refers: 'User',
    ...printed(null, null),
    prints: 'ownerName',
    ...STILL_TAKEN,
    copied: true,
  },
} as const satisfies Record<string, ContentField>;

export const BLOCK_FIELDS = {
  ...PART_OF_EVENT,
  venueId: { rule: is.id, kind: 'id', refers: 'Venue', ...scheduled('room', 'all'), prints: 'venueName', copied: true },
  // The clock time is what was agreed. The instants follow from it, and move when a zone's rules do.
  start: { rule: is.instant, kind: 'instant', ...scheduled(null, null), copied: true },
  end: { rule: is.instant, kind: 'instant', ...scheduled(null, null), copied: true },
  localStart: { rule: z.optional(is.localTime), kind: 'localTime', ...scheduled('time', null), copied: true },
  localEnd: { rule: z.optional(is.localTime), kind: 'localTime', ...scheduled('time', null), copied: true },
  name: { ...text, ...scheduled('notes', 'all'), copied: true },
  pax: { rule: is.orNull(pax), kind: 'count', ...scheduled('pax', 'all'), copied: true },
  guaranteed: { rule: is.orNull(pax), kind: 'count', ...scheduled('counts', 'all'), copied: false },
  setFor: { rule: is.orNull(pax), kind: 'count', ...scheduled('counts', ['kitchen', 'setup']), copied: false },
  actual: { rule: is.orNull(is.count(LIMITS.pax, 0)), kind: 'count', ...UNPRINTED, copied: false },
  setupStyle: { ...text, ...scheduled('room', 'all'), copied: true },
  note: { ...note, ...printed('room', ['setup']), copied: true },
  rentalPrice: { rule: z._default(is.price, '0.00'), kind: 'money', ...printed('billing', 'billing'), copied: true },
} as const satisfies Record<string, ContentField>;

const lineFields = (outdates: ChangeKind) =>
  ({
    ...PART_OF_EVENT,
    blockId: { rule: is.orNull(is.id), kind: 'id', refers: 'VenueBlock', ...printed(outdates, null), copied: true },
    time: { rule: is.orNull(is.clockTime), kind: 'time', ...printed(outdates, 'all'), copied: true },
    quantity: { rule: is.count(99_999), kind: 'count', ...printed(outdates, 'all'), copied: true },
    billedQuantity: { rule: is.orNull(is.count(99_999, 0)), kind: 'count', ...UNPRINTED, copied: false },
    unitPrice: { rule: is.price, kind: 'money', ...printed('billing', 'billing'), copied: true },
    note: { ...note, ...printed(outdates, 'all'), copied: true },
  }) as const;

const customName = (outdates: ChangeKind) =>
  ({ rule: is.orNull(is.name), kind: 'text', ...printed(outdates, 'all'), prints: 'name', copied: true }) as const;

export const MENU_LINE_FIELDS = {
  ...lineFields('menu'),
  // It has no default, or the orders that froze no item would be upgraded to custom lines.
  menuItemId: { rule: z.nullish(is.id), kind: 'id', refers: 'MenuItem', ...printed('menu', null), copied: true },
  customName: customName('menu'),
  // A revision's list has rows for each component, as if it were a line.
  components: { rule: z.optional(COMPONENTS), kind: 'component', ...printed('menu', null), copied: true },
  perPerson: { rule: z.optional(is.flag), kind: 'flag', ...UNPRINTED, copied: true },
  onConsumption: { rule: z.optional(is.flag), kind: 'flag', ...printed('menu', 'all'), copied: true },
  category: {
    rule: z.optional(is.oneOf(MENU_CATEGORIES)),
    kind: 'term',
    terms: 'category',
    ...printed('billing', null),
    copied: true,
  },
} as const satisfies Record<string, LineField>;

export const DEPARTMENT = {
  rule: z._default(is.oneOf(DEPARTMENTS), 'none'),
  kind: 'term',
  terms: 'department',
} as const;

export const REQUIREMENT_FIELDS = {
  ...lineFields('requirements'),
  requirementItemId: {
    rule: is.orNull(is.id),
    kind: 'id',
    refers: 'RequirementItem',
    ...printed('requirements', 'all'),
    prints: 'name',
    copied: true,
  },
  customName: customName('requirements'),
  department: { ...DEPARTMENT, ...printed('requirements', null), copied: true },
} as const satisfies Record<string, LineField>;
