// The values that travel on the wire, each with the word that people see for it.

export const ROLES = {
  sales: 'Sales manager',
  coordinator: 'Banquet coordinator',
  approver: 'Approver',
  operations: 'Operations',
  admin: 'Admin',
} as const;
export type Role = keyof typeof ROLES;

export const DEPARTMENTS = {
  kitchen: 'Kitchen',
  setup: 'Setup',
  av: 'AV',
  frontOffice: 'Front office',
  none: 'No department',
} as const;
export type Department = keyof typeof DEPARTMENTS;

export const OPEN_STATUSES = { hold: 'Hold', tentative: 'Tentative', definite: 'Definite' } as const;

export const STORED_STATUSES = { ...OPEN_STATUSES, cancelled: 'Cancelled', lost: 'Lost' } as const;
export type StoredStatus = keyof typeof STORED_STATUSES;

export const EVENT_STATUSES = { ...OPEN_STATUSES, completed: 'Completed', ...STORED_STATUSES } as const;
export type EventStatus = keyof typeof EVENT_STATUSES;

export const ORDER_STATUSES = {
  draft: 'Draft',
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
  dispatched: 'Dispatched',
} as const;
export type OrderStatus = keyof typeof ORDER_STATUSES;

export const MENU_KINDS = { package: 'Package', item: 'Item' } as const;

const FIELD_LABELS: Record<string, string> = {
  active: 'Active',
  billingNote: 'Billing note',
  block: 'Venue block',
  capacity: 'Capacity',
  clientName: 'Client name',
  clientNote: 'Client contact note',
  comment: 'Comment',
  currency: 'Currency',
  currentPassword: 'Current password',
  customName: 'Item name',
  department: 'Department',
  displayName: 'Name',
  email: 'Email',
  end: 'End',
  event: 'Event',
  eventId: 'Event',
  eventOrderId: 'Event order',
  kind: 'Kind',
  menu: 'Menu',
  menuItemId: 'Menu item',
  name: 'Name',
  note: 'Note',
  optionDate: 'Option date',
  order: 'Event order',
  ownerId: 'Owner',
  password: 'Password',
  pax: 'Pax',
  perPerson: 'Priced per person',
  quantity: 'Quantity',
  rentalPrice: 'Rental price',
  requirement: 'Requirement',
  requirementItemId: 'Requirement item',
  role: 'Role',
  setupStyle: 'Setup style',
  setupStyles: 'Setup styles',
  start: 'Start',
  status: 'Status',
  timezone: 'Time zone',
  typeId: 'Event type',
  unitPrice: 'Unit price',
  venueId: 'Venue',
};

export const fieldLabel = (field: string): string => FIELD_LABELS[field] ?? field;

export const joined = (...parts: string[]): string => parts.filter((part) => part !== '').join(' · ');

export const counted = (count: number, one: string, many = `${one}s`): string => `${count} ${count === 1 ? one : many}`;

export const keysOf = <T extends object>(words: T) => Object.keys(words) as (keyof T & string)[];
