import type { Order } from './records';
import type { Department, Role } from './vocabulary';

export const mayBook = (role: Role): boolean => role !== 'operations';
export const mayApprove = (role: Role): boolean => role === 'approver';
export const mayAcknowledge = (role: Role): boolean => role === 'operations';
export const mayAdminister = (role: Role): boolean => role === 'admin';
export const mayManage = (role: Role): boolean => mayAdminister(role) || mayApprove(role);
export const mayReopen = mayManage;

/** Setup has every dispatched order: if not as a recipient, then for information. */
export const hasOrder = (department: Department, order: Pick<Order, 'status' | 'departments'>): boolean =>
  order.departments.includes(department) || (department === 'setup' && order.status === 'dispatched');
