// Every entity, and each field that a client can send, declared once. A field that a later release adds needs a
// default: records stored before it then read as if they had it.
import * as z from 'zod/mini';
import { CATEGORIES, MENU_CATEGORIES } from '../money/categories';
import {
  BLOCK_FIELDS,
  DEPARTMENT,
  EVENT_FIELDS,
  MENU_LINE_FIELDS,
  PART_OF_EVENT,
  REQUIREMENT_FIELDS,
} from './booking-fields';
import { COMPONENTS } from './components';
import type { EntityDeclaration, Writer } from './declarations';
import * as is from './field-rules';
import { LIMITS } from './limits';
import { PAYMENT_FIELDS, PAYMENT_SEEN } from './payment-fields';
import type { Entity } from './records';
import { keysOf, MENU_KINDS, ORDER_STATUSES, ROLES, STORED_STATUSES } from './vocabulary';

const name = { rule: is.name, kind: 'text' } as const;
const active = { rule: z._default(is.flag, true), kind: 'flag' } as const;
const unitPrice = { rule: is.price, kind: 'money' } as const;

const OF_PROPERTY = { scope: 'property', history: null, onOrders: null, frozen: [] } as const;
const CATALOGUE = { ...OF_PROPERTY, readers: 'bookers', writers: 'admins', unique: 'name' } as const;
const OF_BOOKING = { scope: 'event', readers: 'bookers', writers: 'bookers', unique: null, frozen: [] } as const;
/** Each step of an order leaves an entry of its own, so these have no history by their fields. */
const ABOUT_EVENT = { scope: 'event', history: null, onOrders: null, unique: null } as const;

/** Each entity follows those that it refers to, and a save's changes are applied in this order. */
export const ENTITIES = {
  Property: {
    ...OF_PROPERTY,
    readers: 'everyone',
    writers: 'admins',
    unique: null,
    limits: [],
    fields: {
      name,
      currency: { rule: is.currency, kind: 'text' },
      timezone: { rule: is.timezone, kind: 'text' },
      rates: { rule: is.orNull(is.rates), kind: 'rates' },
      guaranteeDays: { rule: is.orNull(is.count(30, 0)), kind: 'count' },
      oversetPercent: { rule: z._default(is.percent, '0'), kind: 'percent' },
    },
  },
  Letterhead: {
    ...OF_PROPERTY,
    readers: 'bookers',
    writers: 'admins',
    unique: null,
    limits: [],
    fields: {
      logo: { rule: is.orNull(is.picture), kind: 'picture' },
      address: { rule: is.orEmpty(is.textUpTo(LIMITS.addressLength)), kind: 'note' },
      contactLine: { rule: is.orEmpty(is.shortText), kind: 'text' },
      terms: { rule: is.orEmpty(is.textUpTo(LIMITS.termsLength)), kind: 'note' },
    },
  },
  User: {
    ...OF_PROPERTY,
    readers: 'everyone',
    writers: 'admins',
    unique: 'email',
    limits: ['users'],
    fields: {
      email: { rule: is.email, kind: 'text' },
      displayName: name,
      role: { rule: is.oneOf(ROLES), kind: 'term', terms: 'role' },
      department: DEPARTMENT,
      active,
    },
    commands: { password: is.password, currentPassword: z.optional(is.string) },
  },
  Venue: {
    ...CATALOGUE,
    limits: ['venues'],
    fields: {
      name,
      capacity: { rule: is.count(99_999), kind: 'count' },
      setupStyles: { rule: z._default(is.listOf(is.name, LIMITS.setupStyles), () => []), kind: 'text' },
      partIds: { rule: z._default(is.listOf(is.id, LIMITS.parts), () => []), kind: 'id', refers: 'Venue' },
      capacities: { rule: z._default(is.byName(is.count(99_999), LIMITS.setupStyles), () => ({})), kind: 'table' },
      rentalPrice: { rule: z._default(is.price, '0.00'), kind: 'money' },
      turnaroundMinutes: { rule: z._default(is.count(LIMITS.turnaroundMinutes, 0), 0), kind: 'count' },
      active,
    },
  },
  VenueClosure: {
    ...OF_PROPERTY,
    readers: 'bookers',
    writers: 'managers',
    unique: null,
    limits: ['closures'],
    fields: {
      venueId: { rule: is.id, kind: 'id', refers: 'Venue' },
      from: { rule: is.date, kind: 'date' },
      until: { rule: is.date, kind: 'date' },
      reason: { rule: is.orEmpty(is.shortText), kind: 'text' },
      deleted: { rule: z.optional(is.flag), kind: 'flag' },
    },
  },
  EventType: { ...CATALOGUE, limits: ['catalogueEntries'], fields: { name, active } },
  MenuItem: {
    ...CATALOGUE,
    readers: 'bookersElseAsDish',
    limits: ['catalogueEntries'],
    fields: {
      name: { ...name, operations: 'asItStands' },
      kind: { rule: is.oneOf(MENU_KINDS), kind: 'term', terms: 'menuKind', operations: 'never' },
      unitPrice: { ...unitPrice, operations: 'never' },
      perPerson: { rule: z._default(is.flag, false), kind: 'flag', operations: 'never' },
      onConsumption: { rule: z._default(is.flag, false), kind: 'flag', operations: 'never' },
      category: {
        rule: z._default(is.oneOf(MENU_CATEGORIES), 'food'),
        kind: 'term',
        terms: 'category',
        operations: 'never',
      },
      components: { rule: z._default(COMPONENTS, () => []), kind: 'component', operations: 'never' },
      description: { rule: is.orEmpty(is.note), kind: 'note', operations: 'asItStands' },
      active: { ...active, operations: 'asItStands' },
    },
  },
  Dish: { ...OF_PROPERTY, readers: 'operations', writers: 'nobody', unique: null, limits: [], fields: {} },
  RequirementItem: {
    ...CATALOGUE,
    limits: ['catalogueEntries'],
    fields: { name, unitPrice, department: DEPARTMENT, active },
  },
  Event: {
    ...OF_BOOKING,
    history: 'byField',
    onOrders: [],
    limits: [],
    fields: EVENT_FIELDS,
    commands: {
      seenBlocks: z.optional(is.listOf(z.object({ id: is.id, date: is.date }), LIMITS.blocks)),
      seenStatus: z.optional(is.oneOf(STORED_STATUSES)),
      imported: z.optional(is.flag),
    },
    initial: { reversion: null, precedence: {}, rates: null },
  },
  VenueBlock: {
    ...OF_BOOKING,
    history: 'block',
    onOrders: ['time', 'room'],
    limits: ['blocks', 'everAdded', 'notesLength'],
    fields: BLOCK_FIELDS,
    initial: { lastMoves: {}, replacedMove: null },
  },
  EventMenuLine: {
    ...OF_BOOKING,
    history: 'menu',
    onOrders: ['menu'],
    limits: ['lines', 'everAdded', 'notesLength'],
    fields: MENU_LINE_FIELDS,
    initial: { perPerson: false, onConsumption: false, category: 'food', components: [] },
  },
  EventRequirement: {
    ...OF_BOOKING,
    history: 'requirement',
    onOrders: ['requirements'],
    limits: ['lines', 'everAdded', 'notesLength'],
    fields: REQUIREMENT_FIELDS,
  },
  Payment: {
    ...OF_BOOKING,
    history: 'payment',
    takenOnceBilled: true,
    onOrders: null,
    limits: ['payments'],
    fields: PAYMENT_FIELDS,
    commands: { seen: PAYMENT_SEEN },
  },
  Adjustment: {
    ...OF_BOOKING,
    history: 'adjustment',
    onOrders: null,
    limits: ['adjustments', 'everAdded'],
    fields: {
      ...PART_OF_EVENT,
      name,
      category: { rule: is.oneOf(CATEGORIES), kind: 'term', terms: 'category' },
      amount: { rule: is.signedAmount, kind: 'money' },
    },
  },
  EventOrder: {
    ...ABOUT_EVENT,
    readers: 'recipients',
    writers: 'bookers',
    limits: ['newOrders', 'revisions'],
    frozen: ['snapshot', 'changes'],
    fields: {
      eventId: { rule: is.id, kind: 'id', refers: 'Event' },
      status: { rule: z.optional(is.oneOf(ORDER_STATUSES)), kind: 'term', terms: 'orderState' },
      comment: { rule: z.optional(z.nullable(is.note)), kind: 'note' },
    },
    commands: { seen: z.optional(z.object({ content: is.id, latest: z.nullable(is.id), awaiting: is.flag })) },
    initial: { markedAt: null, outdatedByUser: null },
  },
  Acknowledgement: {
    ...ABOUT_EVENT,
    readers: 'recipients',
    writers: 'operations',
    takenOnceBilled: true,
    limits: [],
    frozen: [],
    fields: { eventOrderId: { rule: is.id, kind: 'id', refers: 'EventOrder' } },
  },
  FinalBill: {
    ...ABOUT_EVENT,
    readers: 'bookers',
    writers: 'bookers',
    limits: ['bills'],
    frozen: ['snapshot'],
    fields: {
      eventId: { rule: is.id, kind: 'id', refers: 'Event' },
      reopened: { rule: z.optional(is.flag), kind: 'flag', takenOnceBilled: true },
    },
    commands: { seen: z.optional(is.id) },
  },
  EventSchedule: { ...ABOUT_EVENT, readers: 'operations', writers: 'server', limits: [], frozen: [], fields: {} },
  RankNews: { ...ABOUT_EVENT, readers: 'bookers', writers: 'server', limits: [], frozen: [], fields: {} },
  HistoryEntry: { ...ABOUT_EVENT, readers: 'bookers', writers: 'server', limits: [], frozen: [], fields: {} },
} as const satisfies Record<Entity, EntityDeclaration>;

export type Declared = typeof ENTITIES;

/** The entities that have given this answer. */
export type EntityThat<Answer> = { [E in Entity]: Declared[E] extends Answer ? E : never }[Entity];

export type WritableEntity = EntityThat<{ writers: Writer }>;
export type HistoryEntity = EntityThat<{ history: string }>;
/** What orders are made from, and a copy carries. */
export type ContentEntity = EntityThat<{ onOrders: object }>;

export const declarationOf = (entity: Entity): EntityDeclaration => ENTITIES[entity];

export const entitiesThat = <E extends Entity = Entity>(answers: (declaration: EntityDeclaration) => unknown): E[] =>
  keysOf(ENTITIES).filter((entity): entity is E => !!answers(ENTITIES[entity]));

export const WRITABLE = entitiesThat<WritableEntity>(({ writers }) => writers !== 'server' && writers !== 'nobody');

export const isWritable = (entity: string): entity is WritableEntity => (WRITABLE as string[]).includes(entity);
