import { terms } from './en/terms';
import type { Words } from './message';

export const fieldLabel = (field: string): Words =>
  Object.hasOwn(terms.field, field) ? { key: `terms.field.${field}` } : field;
