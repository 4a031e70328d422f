// Every entity that can be saved, and each of its fields, declared once. A field that a later release adds needs a
// default: records stored before it then read as if they had it.
import * as z from 'zod/mini';
import { DEPARTMENTS, MENU_CATEGORIES, MENU_KINDS, ORDER_STATUSES, ROLES, STORED_STATUSES } from '../words/vocabulary';
import * as is from './field-rules';
import { LIMITS } from './limits';

export type CatalogueEntity = 'Venue' | 'EventType' | 'MenuItem' | 'RequirementItem';
/** The records that make up a booking, and so the content of its orders. */
export type BookingEntity = 'Event' | 'VenueBlock' | 'EventMenuLine' | 'EventRequirement';
export type WritableEntity = 'Property' | 'User' | CatalogueEntity | BookingEntity | 'EventOrder' | 'Acknowledgement';

export type Writer = 'admins' | 'bookers' | 'operations';

/** The kinds of change that outdate an event's orders. */
export type ChangeKind = 'time' | 'room' | 'pax' | 'menu' | 'requirements' | 'status' | 'notes' | 'billing';

export interface FieldDeclaration {
  rule: is.FieldRule;
  refers?: WritableEntity;
  /** Null for a field of a booking whose change leaves orders as they are. */
  outdates?: ChangeKind | null;
}

export interface EntityDeclaration {
  writers: Writer;
  fields: Record<string, FieldDeclaration>;
  /** What a field starts as if the rules set it, or take it from another record when a create leaves it out. */
  initial?: Record<string, unknown>;
  /** What it changes to add or remove one. */
  outdates?: ChangeKind[];
}

type Stating<Facts extends keyof FieldDeclaration> = FieldDeclaration & Required<Pick<FieldDeclaration, Facts>>;

/** A field named as an id has to say what it refers to, and each field of a booking what it outdates. */
type Complete<E extends WritableEntity> = Omit<EntityDeclaration, 'fields'> & {
  fields: Record<string, Stating<E extends BookingEntity ? 'outdates' : never>> &
    Record<`${string}Id`, Stating<'refers'>>;
};

const name = { rule: is.name };
const active = { rule: z._default(is.flag, true) };
const department = { rule: z._default(is.oneOf(DEPARTMENTS), 'none') };
const pax = is.count(10_000);
const partOfEvent = {
  eventId: { rule: is.id, refers: 'Event', outdates: null },
  deleted: { rule: z.optional(is.flag), outdates: null },
} as const;

const line = <Kind extends ChangeKind>(outdates: Kind) =>
  ({
    ...partOfEvent,
    blockId: { rule: is.orNull(is.id), refers: 'VenueBlock', outdates },
    time: { rule: is.orNull(is.clockTime), outdates },
    quantity: { rule: is.count(99_999), outdates },
    unitPrice: { rule: is.price, outdates: 'billing' },
    note: { rule: is.orEmpty(is.note), outdates },
  }) as const;

/** Each entity follows those that it refers to, and a save's changes are applied in this order. */
export const ENTITIES = {
  Property: {
    writers: 'admins',
    fields: {
      name,
      currency: { rule: is.currency },
      timezone: { rule: is.timezone },
      rates: { rule: is.orNull(is.rates) },
    },
  },
  User: {
    writers: 'admins',
    fields: {
      email: { rule: is.email },
      displayName: name,
      role: { rule: is.oneOf(ROLES) },
      department,
      active,
      password: { rule: is.password },
      currentPassword: { rule: z.optional(is.string) },
    },
  },
  Venue: {
    writers: 'admins',
    fields: {
      name,
      capacity: { rule: is.count(99_999) },
      setupStyles: { rule: z._default(is.listOf(is.name, LIMITS.setupStyles), () => []) },
      partIds: { rule: z._default(is.listOf(is.id, LIMITS.parts), () => []) },
      capacities: { rule: z._default(is.byName(is.count(99_999), LIMITS.setupStyles), () => ({})) },
      rentalPrice: { rule: z._default(is.price, '0.00') },
      turnaroundMinutes: { rule: z._default(is.count(LIMITS.turnaroundMinutes, 0), 0) },
      active,
    },
  },
  EventType: { writers: 'admins', fields: { name, active } },
  MenuItem: {
    writers: 'admins',
    fields: {
      name,
      kind: { rule: is.oneOf(MENU_KINDS) },
      unitPrice: { rule: is.price },
      perPerson: { rule: z._default(is.flag, false) },
      category: { rule: z._default(is.oneOf(MENU_CATEGORIES), 'food') },
      description: { rule: is.orEmpty(is.note) },
      active,
    },
  },
  RequirementItem: { writers: 'admins', fields: { name, unitPrice: { rule: is.price }, department, active } },
  Event: {
    writers: 'bookers',
    fields: {
      name: { ...name, outdates: 'notes' },
      clientName: { rule: is.orEmpty(is.shortText), outdates: 'notes' },
      clientNote: { rule: is.orEmpty(is.note), outdates: 'notes' },
      billingNote: { rule: is.orEmpty(is.note), outdates: 'billing' },
      internalNote: { rule: is.orEmpty(is.note), outdates: null },
      reference: { rule: is.orEmpty(is.shortText), outdates: null },
      rates: { rule: z.optional(z.nullable(is.rates)), outdates: 'billing' },
      typeId: { rule: is.orNull(is.id), refers: 'EventType', outdates: 'notes' },
      pax: { rule: pax, outdates: 'pax' },
      status: { rule: is.oneOf(STORED_STATUSES), outdates: 'status' },
      optionDate: { rule: is.orNull(is.date), outdates: null },
      ownerId: { rule: is.id, refers: 'User', outdates: null },
      seenBlocks: {
        rule: z.optional(is.listOf(z.object({ id: is.id, date: is.date }), LIMITS.blocks)),
        outdates: null,
      },
      seenStatus: { rule: z.optional(is.oneOf(STORED_STATUSES)), outdates: null },
    },
    initial: { reversion: null, rates: null },
  },
  VenueBlock: {
    writers: 'bookers',
    fields: {
      ...partOfEvent,
      venueId: { rule: is.id, refers: 'Venue', outdates: 'room' },
      // The clock time is what was agreed. The instants follow from it, and move when a zone's rules do.
      start: { rule: is.instant, outdates: null },
      end: { rule: is.instant, outdates: null },
      localStart: { rule: z.optional(is.localTime), outdates: 'time' },
      localEnd: { rule: z.optional(is.localTime), outdates: 'time' },
      name: { rule: is.orEmpty(is.shortText), outdates: 'notes' },
      pax: { rule: is.orNull(pax), outdates: 'pax' },
      setupStyle: { rule: is.orEmpty(is.shortText), outdates: 'room' },
      note: { rule: is.orEmpty(is.note), outdates: 'room' },
      rentalPrice: { rule: z._default(is.price, '0.00'), outdates: 'billing' },
    },
    initial: { lastMoves: {}, replacedMove: null },
    outdates: ['time', 'room'],
  },
  EventMenuLine: {
    writers: 'bookers',
    fields: {
      ...line('menu'),
      menuItemId: { rule: is.id, refers: 'MenuItem', outdates: 'menu' },
      category: { rule: z.optional(is.oneOf(MENU_CATEGORIES)), outdates: 'billing' },
    },
    initial: { category: 'food' },
    outdates: ['menu'],
  },
  EventRequirement: {
    writers: 'bookers',
    fields: {
      ...line('requirements'),
      requirementItemId: { rule: is.orNull(is.id), refers: 'RequirementItem', outdates: 'requirements' },
      customName: { rule: is.orNull(is.name), outdates: 'requirements' },
      department: { ...department, outdates: 'requirements' },
    },
    outdates: ['requirements'],
  },
  EventOrder: {
    writers: 'bookers',
    fields: {
      eventId: { rule: is.id, refers: 'Event' },
      seen: { rule: z.optional(z.object({ content: is.id, latest: z.nullable(is.id), awaiting: is.flag })) },
      status: { rule: z.optional(is.oneOf(ORDER_STATUSES)) },
      comment: { rule: z.optional(z.nullable(is.note)) },
    },
    initial: { markedAt: null, outdatedByUser: null },
  },
  Acknowledgement: { writers: 'operations', fields: { eventOrderId: { rule: is.id, refers: 'EventOrder' } } },
} as const satisfies { [E in WritableEntity]: Complete<E> };

export const declarationOf = (entity: WritableEntity): EntityDeclaration => ENTITIES[entity];

export const isWritable = (entity: string): entity is WritableEntity => Object.hasOwn(ENTITIES, entity);
