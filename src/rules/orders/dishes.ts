// An order freezes a dish's description, but a corrected one may be about an allergy, so readers are shown both.
import type { OrderSnapshot } from '../records/order-fields';
import { type Row, rowsOf, type Stored } from '../records/records';
import { departmentLines } from './department-lines';
import type { WorkLine } from './snapshot';

/** The present description of a line's dish, if it is held. */
export type Descriptions = (line: WorkLine) => string | undefined;

/** An order from before 0.2.1 has only its dishes' names, which no two active items share. */
export function descriptionsIn(catalogue: readonly Stored[]): Descriptions {
  const dishes: Row<'Dish'>[] = [...rowsOf(catalogue, 'MenuItem'), ...rowsOf(catalogue, 'Dish')];
  const byId = new Map(dishes.map(({ id, description }) => [id, description]));
  const byName = new Map(dishes.filter(({ active }) => active).map(({ name, description }) => [name, description]));
  return ({ menuItemId, name }) => (menuItemId ? byId.get(menuItemId) : byName.get(name));
}

/** An order's lines, with `corrected` on each dish whose description is no longer the frozen one. */
export const correctedLines = (snapshot: OrderSnapshot, descriptionOf: Descriptions): WorkLine[] =>
  departmentLines(snapshot).map((line) => {
    const corrected = line.kind === 'menu' && line.menuItemId !== null ? descriptionOf(line) : undefined;
    return corrected === undefined || corrected === line.description ? line : Object.assign(line, { corrected });
  });
