// The values that travel on the wire. The catalogues' `terms` have the word for each.

export const ROLES = ['sales', 'coordinator', 'approver', 'operations', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const DEPARTMENTS = ['kitchen', 'setup', 'av', 'frontOffice', 'none'] as const;
export type Department = (typeof DEPARTMENTS)[number];

export const OPEN_STATUSES = ['hold', 'tentative', 'definite'] as const;

export const STORED_STATUSES = [...OPEN_STATUSES, 'cancelled', 'lost'] as const;
export type StoredStatus = (typeof STORED_STATUSES)[number];

export const EVENT_STATUSES = [...OPEN_STATUSES, 'completed', 'cancelled', 'lost'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const LOST_REASONS = ['price', 'space', 'dates', 'elsewhere', 'calledOff', 'noReply', 'other'] as const;

export const ORDER_STATUSES = ['draft', 'submitted', 'approved', 'rejected', 'dispatched'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const MENU_KINDS = ['package', 'item'] as const;

export const keysOf = <T extends object>(words: T) => Object.keys(words) as (keyof T & string)[];
