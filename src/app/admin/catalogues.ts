// What an admin can list and edit, declared once for the list screen and the entry form.
import { computed } from '@angular/core';
import { setupCapacity } from '../../rules/booking/rooms';
import { MENU_CATEGORIES } from '../../rules/money/categories';
import { emailTaken, INPUTS } from '../../rules/records/inputs';
import { mayAcknowledge } from '../../rules/records/permissions';
import type { Row } from '../../rules/records/records';
import { nameTaken, twinOf } from '../../rules/records/twins';
import { MENU_KINDS, ROLES } from '../../rules/records/vocabulary';
import { retiredTwinOf } from '../../rules/save/save-venues';
import { eventTypeSheet, menuSheet, requirementSheet, venueSheet } from '../../sheets/export/catalogue-sheets';
import type { Sheet } from '../../sheets/export/sheet';
import { formatted, message, type Words } from '../../words/message';
import type { CatalogueEntity, Hotel } from '../data/hotel';
import { DEPARTMENT_CHOICES } from '../ui/department-choices';
import { amountField, countField, exactField, type Field, flagField, listField, textField } from '../ui/field';
import { type Choice, choicesOf, type FieldKind } from '../ui/field-input';
import { aboutMenuItem, aboutRequirementItem } from '../ui/item-words';
import { PackageComponents } from './package-components';
import { type Parts, partsField } from './parts-input';
import { SetupCapacities } from './setup-capacities';

interface PlainInput {
  field: Field | Field<boolean, boolean>;
  kind?: FieldKind;
  label?: Words;
  hint?: Words;
  choices?: Choice[];
  autocomplete?: 'new-password';
}

export type EntryInput = (
  | PlainInput
  | ({ kind: 'parts' } & Parts)
  | { kind: 'capacities'; field: SetupCapacities }
  | { kind: 'components'; field: PackageComponents }
) & {
  /** A hidden input is neither checked nor sent. */
  hidden?: () => boolean;
  /** Goes behind the disclosure. */
  further?: true;
  /** An inactive entry that the user may have meant, which the form offers to reactivate. */
  retired?: () => Named | undefined;
};

export interface Catalogue<E extends CatalogueEntity = CatalogueEntity> {
  entity: E;
  rows(hotel: Hotel): Row<E>[];
  about(row: Row<E>, hotel: Hotel): Words;
  /** `held` gives the entry as it now stands, which untouched inputs follow. */
  inputs(held: () => Row<E> | undefined, entry: EntryContext): Record<string, EntryInput>;
  /** The disclosure, which starts open where its inputs are in use. */
  further?: { label: Words; inUse(held: Row<E> | undefined, hotel: Hotel): boolean };
  sheet?: (hotel: Hotel) => Sheet;
}

/** What an entry's checks need beside its own inputs. */
export interface EntryContext {
  hotel: Hotel;
  /** A new entry has its id too: a save whose reply was lost can come back while its form is open. */
  id: string;
  active: () => boolean;
  now: () => string;
}

type Named = Row<Exclude<CatalogueEntity, 'User'>>;

function nameInput(rows: () => Named[], held: () => Named | undefined, { hotel, id, active, now }: EntryContext) {
  const field = textField(INPUTS.Venue.name, () => held()?.name);
  const twins = computed(() => {
    const latest = rows().find((row) => row.id === id);
    const name = latest && !field.changed() ? latest.name : (field.value() ?? '');
    const entry = { id, name, active: active() };
    const twin = twinOf(entry, latest, rows());
    // Only a venue has bookings, so no other entry is ever retired in this sense.
    return {
      twin,
      retired: twin ? undefined : retiredTwinOf(entry, latest, rows(), { source: hotel.view().records, now: now() }),
    };
  });
  field.alsoCheck = () => {
    const { twin, retired } = twins();
    return twin ? nameTaken(twin.name) : retired && message('events.property.retired', { name: retired.name });
  };
  return { field, retired: () => twins().retired };
}

const venues: Catalogue<'Venue'> = {
  entity: 'Venue',
  rows: (hotel) => hotel.venues(),
  about: ({ capacity, partIds, setupStyles, capacities }, hotel) =>
    formatted('dots', [
      message('terms.pax', { count: capacity }),
      partIds.map((id) => hotel.nameOf(id)).join(' + '),
      ...setupStyles.map((style) => {
        const pax = setupCapacity({ capacity, capacities }, style);
        return pax === undefined ? style : message('admin.venue.setup', { style, pax });
      }),
    ]),
  inputs(held, entry) {
    const name = nameInput(entry.hotel.venues, held, entry);
    const setupStyles = listField(INPUTS.Venue.setupStyles, () => held()?.setupStyles);
    const rentalPrice = () => (held()?.rentalPrice === '0.00' ? '' : held()?.rentalPrice);
    return {
      name,
      capacity: { field: countField(INPUTS.Venue.capacity, () => held()?.capacity), kind: 'count' },
      setupStyles: { field: setupStyles, kind: 'note', hint: message('admin.venue.stylesHint') },
      capacities: { field: new SetupCapacities(setupStyles, held), kind: 'capacities', further: true },
      rentalPrice: {
        field: amountField(INPUTS.Venue.rentalPrice, entry.hotel.speaker(), rentalPrice),
        kind: 'amount',
        label: message('admin.venue.rental'),
        hint: message('admin.venue.rentalHint'),
        further: true,
      },
      turnaroundMinutes: {
        field: countField(INPUTS.Venue.turnaroundMinutes, () => held()?.turnaroundMinutes || null),
        kind: 'count',
        hint: message('admin.venue.turnaroundHint'),
        further: true,
      },
      partIds: {
        field: partsField(entry.hotel, entry.id, name.field.typed, () => held()?.partIds ?? []),
        venueId: entry.id,
        kind: 'parts',
        further: true,
      },
    };
  },
  further: {
    label: message('admin.venue.further'),
    inUse: (held) =>
      !!held &&
      (held.partIds.length + Object.keys(held.capacities).length + held.turnaroundMinutes > 0 ||
        held.rentalPrice !== '0.00'),
  },
  sheet: (hotel) => venueSheet(hotel.venues(), hotel.view().records),
};

const menuItems: Catalogue<'MenuItem'> = {
  entity: 'MenuItem',
  rows: (hotel) => hotel.menuItems(),
  about: aboutMenuItem,
  inputs(held, entry) {
    const kind = textField(INPUTS.MenuItem.kind, () => held()?.kind ?? 'package');
    const unitPrice = amountField(INPUTS.MenuItem.unitPrice, entry.hotel.speaker(), () => held()?.unitPrice);
    const components = new PackageComponents(() => held()?.components, unitPrice.value, entry.hotel.speaker());
    const hasComponents = () => components.rows().length > 0;
    return {
      name: nameInput(entry.hotel.menuItems, held, entry),
      kind: {
        field: kind,
        kind: 'segments',
        choices: choicesOf(MENU_KINDS, (value) => message(`terms.menuKind.${value}`)),
      },
      unitPrice: {
        field: unitPrice,
        kind: 'amount',
        hint: message('admin.item.priceHint'),
      },
      perPerson: {
        field: flagField(() => held()?.perPerson ?? true),
        kind: 'flag',
        hint: message('admin.item.perPersonHint'),
      },
      components: {
        field: components,
        kind: 'components',
        hidden: () => kind.value() !== 'package' && !hasComponents() && !components.changed(),
      },
      category: {
        field: textField(INPUTS.MenuItem.category, () => held()?.category ?? 'food'),
        kind: 'segments',
        choices: choicesOf(MENU_CATEGORIES, (category) => message(`terms.category.${category}`)),
        hint: message('admin.item.categoryHint'),
        hidden: hasComponents,
        further: true,
      },
      description: {
        field: textField(INPUTS.MenuItem.description, () => held()?.description),
        kind: 'note',
        hint: message('admin.item.descriptionHint'),
        further: true,
      },
      onConsumption: {
        field: flagField(() => held()?.onConsumption ?? false),
        kind: 'flag',
        hint: message('bill.onConsumptionHint'),
        further: true,
      },
    };
  },
  further: {
    label: message('admin.item.further'),
    // Where rates are set, a drink that is left as food is taxed wrongly.
    inUse: (_held, hotel) =>
      !!hotel.property()?.rates ||
      hotel.menuItems().some((item) => item.category !== 'food' || item.description !== '' || item.onConsumption),
  },
  sheet: (hotel) => menuSheet(hotel.menuItems()),
};

const requirementItems: Catalogue<'RequirementItem'> = {
  entity: 'RequirementItem',
  rows: (hotel) => hotel.requirementItems(),
  about: aboutRequirementItem,
  inputs: (held, entry) => ({
    name: nameInput(entry.hotel.requirementItems, held, entry),
    unitPrice: {
      field: amountField(INPUTS.RequirementItem.unitPrice, entry.hotel.speaker(), () => held()?.unitPrice),
      kind: 'amount',
    },
    department: {
      field: textField(INPUTS.RequirementItem.department, () => held()?.department ?? 'none'),
      kind: 'select',
      choices: DEPARTMENT_CHOICES,
      hint: message('admin.item.departmentHint'),
    },
  }),
  sheet: (hotel) => requirementSheet(hotel.requirementItems()),
};

const eventTypes: Catalogue<'EventType'> = {
  entity: 'EventType',
  rows: (hotel) => hotel.eventTypes(),
  about: () => '',
  inputs: (held, entry) => ({ name: nameInput(entry.hotel.eventTypes, held, entry) }),
  sheet: (hotel) => eventTypeSheet(hotel.eventTypes()),
};

const users: Catalogue<'User'> = {
  entity: 'User',
  rows: (hotel) => hotel.users(),
  about: ({ role, department, email }) =>
    formatted('dots', [message(mayAcknowledge(role) ? `terms.department.${department}` : `terms.role.${role}`), email]),
  inputs(held, { hotel, id }) {
    const email = textField(INPUTS.User.email, () => held()?.email);
    email.alsoCheck = () => {
      const other = hotel.users().find((user) => user.id !== id && user.email === email.value());
      return other && emailTaken(other.email);
    };
    const role = textField(INPUTS.User.role, () => held()?.role ?? 'sales');
    const department = textField(INPUTS.User.department, () => held()?.department ?? 'none');
    department.alsoCheck = () => (department.value() === 'none' ? message('rules.hotel.needsDepartment') : undefined);
    const password = exactField(INPUTS.User.password, { optional: held() !== undefined });
    return {
      displayName: { field: textField(INPUTS.User.displayName, () => held()?.displayName) },
      email: { field: email, kind: 'email' },
      role: {
        field: role,
        kind: 'select',
        choices: choicesOf(ROLES, (value) => message(`terms.role.${value}`)),
      },
      department: {
        field: department,
        kind: 'select',
        choices: DEPARTMENT_CHOICES,
        hidden: () => role.value() !== 'operations',
      },
      password: {
        field: password,
        kind: 'password',
        label: message(held() ? 'shell.password.new' : 'terms.field.password'),
        hint: message(held() ? 'admin.user.keepPassword' : 'admin.user.firstPassword'),
        autocomplete: 'new-password',
        // One's own is changed under More, which asks for the current one.
        hidden: () => held()?.id === hotel.me().id,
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
