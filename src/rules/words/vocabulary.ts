// The values that travel on the wire. The catalogues' `terms` have the word for each.
import { terms } from './en/terms';
import type { Words } from './message';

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

export const MENU_CATEGORIES = ['food', 'beverage'] as const;
export const CATEGORIES = ['rental', ...MENU_CATEGORIES, 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const fieldLabel = (field: string): Words => (Object.hasOwn(terms.field, field) ? { key: `terms.field.${field}` } : field);

export const joined = (...parts: string[]): string => parts.filter((part) => part !== '').join(' · ');

export const counted = (count: number, one: string, many = `${one}s`): string => `${count} ${count === 1 ? one : many}`;

export const keysOf = <T extends object>(words: T) => Object.keys(words) as (keyof T & string)[];
