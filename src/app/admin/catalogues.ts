// What an admin can list and edit, declared once for the list screen and the entry form.
import type { Words } from '../../rules/words/message';
import { emailTaken, INPUTS } from '../../rules/records/inputs';
import { mayAcknowledge } from '../../rules/records/permissions';
import type { Row } from '../../rules/records/records';
import { nameTaken, twinOf } from '../../rules/records/twins';
import { DEPARTMENTS, joined, MENU_KINDS, ROLES } from '../../rules/words/vocabulary';
import { type CatalogueEntity, type Hotel } from '../data/hotel';
import { amountField, countField, exactField, type Field, flagField, listField, textField } from '../ui/field';
import { type Choice, type FieldKind } from '../ui/field-input';
import { aboutMenuItem, aboutRequirementItem } from '../ui/item-words';

export interface EntryInput {
  field: Field | Field<boolean, boolean>;
  kind?: FieldKind;
  label?: string;
  hint?: string;
  choices?: Choice[];
  autocomplete?: string;
  /** A hidden input is neither checked nor sent. */
  hidden?: () => boolean;
}

export interface Catalogue<E extends CatalogueEntity = CatalogueEntity> {
  entity: E;
  title: string;
  noun: string;
  rows(hotel: Hotel): Row<E>[];
  about(row: Row<E>): Words;
  inputs(held: Row<E> | undefined, entry: EntryContext): Record<string, EntryInput>;
}

/** What an entry's checks need beside its own inputs. */
export interface EntryContext {
  hotel: Hotel;
  /** A new entry has its id too: a save whose reply was lost can come back while its form is open. */
  id: string;
  active: () => boolean;
}

type Named = Row<Exclude<CatalogueEntity, 'User'>>;

function nameInput(rows: () => Named[], held: Named | undefined, { id, active }: EntryContext): EntryInput {
  const field = textField(INPUTS.Venue.name, held?.name);
  field.alsoCheck = () => {
    const latest = rows().find((row) => row.id === id);
    const name = latest && !field.changed() ? latest.name : (field.value() ?? '');
    const twin = twinOf({ id, name, active: active() }, latest, rows());
    return twin && nameTaken(twin.name);
  };
  return { field };
}

const venues: Catalogue<'Venue'> = {
  entity: 'Venue',
  title: 'Venues',
  noun: 'venue',
  rows: (hotel) => hotel.venues(),
  about: ({ capacity, setupStyles }) => joined(`${capacity} pax`, ...setupStyles),
  inputs: (held, entry) => ({
    name: nameInput(entry.hotel.venues, held, entry),
    capacity: { field: countField(INPUTS.Venue.capacity, held?.capacity), kind: 'count' },
    setupStyles: {
      field: listField(INPUTS.Venue.setupStyles, held?.setupStyles),
      kind: 'note',
      hint: 'One a line, or with commas: Banquet, Theatre.',
    },
  }),
};

const menuItems: Catalogue<'MenuItem'> = {
  entity: 'MenuItem',
  title: 'Menu items',
  noun: 'menu item',
  rows: (hotel) => hotel.menuItems(),
  about: aboutMenuItem,
  inputs: (held, entry) => ({
    name: nameInput(entry.hotel.menuItems, held, entry),
    kind: {
      field: textField(INPUTS.MenuItem.kind, held?.kind ?? 'package'),
      kind: 'segments',
      choices: Object.entries(MENU_KINDS).map(([value, label]) => ({ value, label })),
    },
    unitPrice: {
      field: amountField(INPUTS.MenuItem.unitPrice, entry.hotel.speaker(), held?.unitPrice),
      kind: 'amount',
      hint: 'Events keep the price that they were given.',
    },
    perPerson: {
      field: flagField(held?.perPerson ?? true),
      kind: 'flag',
      hint: 'Its quantity follows the event’s pax.',
    },
  }),
};

const requirementItems: Catalogue<'RequirementItem'> = {
  entity: 'RequirementItem',
  title: 'Requirement items',
  noun: 'requirement item',
  rows: (hotel) => hotel.requirementItems(),
  about: aboutRequirementItem,
  inputs: (held, entry) => ({
    name: nameInput(entry.hotel.requirementItems, held, entry),
    unitPrice: {
      field: amountField(INPUTS.RequirementItem.unitPrice, entry.hotel.speaker(), held?.unitPrice),
      kind: 'amount',
    },
    department: {
      field: textField(INPUTS.RequirementItem.department, held?.department ?? 'none'),
      kind: 'select',
      choices: Object.entries(DEPARTMENTS).map(([value, label]) => ({ value, label })),
      hint: 'Orders with this item are dispatched to it.',
    },
  }),
};

const eventTypes: Catalogue<'EventType'> = {
  entity: 'EventType',
  title: 'Event types',
  noun: 'event type',
  rows: (hotel) => hotel.eventTypes(),
  about: () => '',
  inputs: (held, entry) => ({ name: nameInput(entry.hotel.eventTypes, held, entry) }),
};

const users: Catalogue<'User'> = {
  entity: 'User',
  title: 'Users',
  noun: 'user',
  rows: (hotel) => hotel.users(),
  about: ({ role, department, email }) => `${mayAcknowledge(role) ? DEPARTMENTS[department] : ROLES[role]} · ${email}`,
  inputs(held, { hotel, id }) {
    const email = textField(INPUTS.User.email, held?.email);
    email.alsoCheck = () => {
      const other = hotel.users().find((user) => user.id !== id && user.email === email.value());
      return other && emailTaken(other.email);
    };
    const role = textField(INPUTS.User.role, held?.role ?? 'sales');
    const department = textField(INPUTS.User.department, held?.department ?? 'none');
    department.alsoCheck = () =>
      department.value() === 'none' ? 'Operations staff receive the orders of one department. Choose it.' : undefined;
    const password = exactField(INPUTS.User.password, { optional: held !== undefined });
    return {
      displayName: { field: textField(INPUTS.User.displayName, held?.displayName) },
      email: { field: email, kind: 'email' },
      role: { field: role, kind: 'select', choices: Object.entries(ROLES).map(([value, label]) => ({ value, label })) },
      department: {
        field: department,
        kind: 'select',
        choices: Object.entries(DEPARTMENTS).map(([value, label]) => ({ value, label })),
        hidden: () => role.value() !== 'operations',
      },
      password: {
        field: password,
        kind: 'password',
        label: held ? 'New password' : 'Password',
        hint: `${held ? 'Leave it empty to keep the present one' : 'At least 8 characters'}. Setting one needs a connection.`,
        autocomplete: 'new-password',
        // One's own is changed under More, which asks for the current one.
        hidden: () => held?.id === hotel.me().id,
      },
    };
  },
};

/** By the last part of their address. */
export const CATALOGUES = {
  venues,
  'menu-items': menuItems,
  'requirement-items': requirementItems,
  'event-types': eventTypes,
  users,
};
