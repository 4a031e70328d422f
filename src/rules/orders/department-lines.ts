// An order's lines as the departments have them: a package gives way to its components.
import { type Component, departmentsOf, isServed } from '../records/components';
import type { OrderSnapshot } from '../records/order-fields';
import type { Order } from '../records/records';
import { type Department, DEPARTMENTS } from '../records/vocabulary';
import { type WorkLine, workLines } from './snapshot';

/** A component has no price. Its id goes by its name, so that it is recognised when others come and go. */
function componentLines(line: WorkLine, components: readonly Component[]): WorkLine[] {
  const firstServed = components.find(isServed);
  return components.flatMap((component, index) => {
    const { name } = component;
    const namesakes = components.slice(0, index).filter((earlier) => earlier.name === name).length;
    return departmentsOf(component).map((department): WorkLine => {
      const served = isServed(component);
      // The package's description is told once, where Kitchen reads it.
      const described = component === firstServed && department === 'kitchen';
      return {
        ...line,
        id: `${line.id} ${department} ${namesakes} ${name}`,
        kind: served && department === 'kitchen' ? 'menu' : 'requirements',
        department,
        name,
        partOf: line.name,
        time: component.time ?? line.time,
        quantity: served ? line.quantity : 1,
        onConsumption: served && line.onConsumption,
        unitPrice: '0.00',
        amount: '0.00',
        description: described ? line.description : '',
        menuItemId: described ? line.menuItemId : null,
      };
    });
  });
}

export const departmentLines = (snapshot: OrderSnapshot): WorkLine[] =>
  workLines(snapshot).flatMap((line) => (line.components?.length ? componentLines(line, line.components) : line));

/** A department that had an earlier revision gets this one too, or it would go on working from the old one. */
export function recipientsOf(snapshot: OrderSnapshot, revisions: readonly Order[]): Department[] {
  const concerned = new Set([
    ...departmentLines(snapshot).map((line) => line.department),
    ...revisions.flatMap((order) => order.departments),
  ]);
  if (snapshot.dietaryNote) concerned.add('kitchen');
  const recipients = DEPARTMENTS.filter((department) => department !== 'none' && concerned.has(department));
  return recipients.length > 0 ? recipients : ['setup'];
}
