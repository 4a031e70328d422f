// What a package is made of. A menu line holds its own copy.
import * as z from 'zod/mini';
import { message } from '../../words/message';
import { CATEGORIES, MENU_CATEGORIES } from '../money/categories';
import * as is from './field-rules';
import { LIMITS } from './limits';
import { type Department, DEPARTMENTS } from './vocabulary';

export const COMPONENT_RULES = {
  name: is.name,
  category: is.oneOf(CATEGORIES),
  value: is.price,
  time: z.nullish(is.clockTime),
  department: z.nullish(is.oneOf(DEPARTMENTS)),
};

const component = z.strictObject(COMPONENT_RULES);

export type Component = z.output<typeof component>;

export const COMPONENTS = is
  .listOf(component, LIMITS.components)
  .check(
    z.refine(
      (list) => list.length === 0 || list.some(({ value }) => value !== '0.00'),
      is.says(message('rules.line.worthless')),
    ),
  );

/** Food and beverage are served to each guest. Anything else is provided once. */
export const isServed = ({ category }: Pick<Component, 'category'>): boolean =>
  MENU_CATEGORIES.some((served) => served === category);

/** Kitchen has all that is served, even if another department has a hand in it. */
export function departmentsOf(component: Component): [Department, ...Department[]] {
  const department = component.department ?? 'none';
  if (!isServed(component)) return [department];
  return department === 'none' || department === 'kitchen' ? ['kitchen'] : ['kitchen', department];
}
