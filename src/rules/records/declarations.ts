// The questions that every entity and every field has to answer. `entities.ts` has the answers.
import type { terms } from '../../words/en/terms';
import type { FieldRule } from './field-rules';
import type { Entity } from './records';
import type { Department } from './vocabulary';

type Terms = typeof terms;

/** What a value is, or each value of a list. It decides the wording, and whether the currency or time zone matters. */
export type ValueKind =
  | { kind: 'text' | 'note' | 'count' | 'flag' | 'money' | 'percent' | 'rates' | 'table' | 'picture' }
  | { kind: 'component' }
  | { kind: 'date' | 'time' | 'localTime' | 'instant' }
  | { kind: 'id'; refers: Entity }
  | { kind: 'term'; terms: keyof Terms };

interface OnceBilled {
  /** A billed event refuses every change, unless its field or its entity says this. */
  takenOnceBilled?: true;
}

export type Field = ValueKind & OnceBilled & { rule: FieldRule };

/** The kinds of change that outdate an event's orders. */
export type ChangeKind =
  'time' | 'room' | 'pax' | 'counts' | 'diet' | 'menu' | 'requirements' | 'status' | 'notes' | 'billing';

/**
 * Whom a change concerns in a revision's list. `all` is every department, or for a line the one whose work it is.
 * `office` alters nobody's work, and `billing` is also left out wherever prices are.
 */
export type Concern = 'all' | readonly Department[] | 'office' | 'billing';

interface Unprinted {
  prints: false;
  outdates: null;
  concerns: null;
  operations: 'never';
}

interface Printed {
  /** Orders freeze it under its own name, or freeze the name of what it refers to under this one. */
  prints: true | 'name' | `${string}Name`;
  outdates: ChangeKind | null;
  /** Null if the list has no row for it alone. */
  concerns: Concern | null;
  /** Operations receive whole orders. What they have `asItStands` is in the event's schedule too. */
  operations: 'asOrdered' | 'asItStands';
}

/** A field of what orders are made from. `copied` is for Copy, Duplicate and Repeat. */
export type ContentField = Field & (Printed | Unprinted) & { copied: boolean };

/** A schedule has no lines. */
export type LineField = ContentField & { operations: 'never' | 'asOrdered' };

export type DishField = Field & { operations: 'never' | 'asItStands' };

/** `managers` are admins and approvers. */
export type Writer = 'admins' | 'managers' | 'bookers' | 'operations';

/** The keys of `LIMITS` that an entity's records can count towards. */
export type CountLimit =
  | 'newOrders'
  | 'venues'
  | 'closures'
  | 'users'
  | 'catalogueEntries'
  | 'blocks'
  | 'lines'
  | 'payments'
  | 'revisions'
  | 'adjustments'
  | 'bills'
  | 'everAdded';

/** A field that is named as an id has to be one. */
type Fields<Each> = Record<string, Each> & Record<`${string}Id`, Each & { kind: 'id' }>;

interface Answers extends OnceBilled {
  /** `server` is for what only the rules write, and `nobody` for what is made as it is sent. */
  writers: Writer | 'server' | 'nobody';
  unique: 'name' | 'email' | null;
  limits: readonly (CountLimit | 'notesLength')[];
  /** Fields that hold an object or null, which no save changes once the record exists. The server keeps them apart. */
  frozen: readonly string[];
  /** What a change may send beside its fields. A command is acted on and never stored. */
  commands?: Record<string, FieldRule>;
  /** What a field starts as if the rules set it, or take it from another record when a create leaves it out. */
  initial?: Record<string, unknown>;
}

/** `recipients` are bookers and the departments that have the order. */
type Readers = 'everyone' | 'bookers' | 'recipients' | 'operations';

/** An entry for each changed field, or one for the whole record under this label. */
type History = 'byField' | keyof Terms['field'];

type OfProperty = { scope: 'property'; history: null; onOrders: null } & (
  { readers: Readers; fields: Fields<Field> } | { readers: 'bookersElseAsDish'; fields: Fields<DishField> }
);

/** Nothing of it prints, outdates an order or is copied. */
interface BesideOrders {
  scope: 'event';
  readers: Readers;
  history: History | null;
  onOrders: null;
  fields: Fields<Field>;
}

interface OrderContent {
  scope: 'event';
  readers: 'bookers';
  history: History;
  /** What it changes to add or remove one. */
  onOrders: readonly ChangeKind[];
  fields: Fields<ContentField>;
}

export type EntityDeclaration = Answers & (OfProperty | BesideOrders | OrderContent);
