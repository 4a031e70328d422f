// A catalogue row as the fields of its entry. A column that the file lacks gives no field, and an empty cell the default.
import type { FieldsToSend } from '../../rules/records/changes';
import type { Row } from '../../rules/records/records';
import { nameKey } from '../../rules/records/twins';
import type { Values } from '../columns';

const orElse = <Value>(cell: Value | null | undefined, empty: Value): Value | undefined =>
  cell === null ? empty : cell;

/** Setups that have no column stay as they are. */
function setupFields(setups: NonNullable<Values<'venues'>['setups']>, held: Row<'Venue'> | undefined) {
  const spelling = (styles: string[], style: string) => styles.find((known) => nameKey(known) === nameKey(style));
  const setupStyles = new Set(held?.setupStyles);
  const capacities = new Map(Object.entries(held?.capacities ?? {}));
  for (const [header, cell] of Object.entries(setups)) {
    const style = spelling([...setupStyles], header) ?? header;
    const sized = spelling([...capacities.keys()], header) ?? style;
    if (cell) setupStyles.add(style);
    else setupStyles.delete(style);
    if (typeof cell === 'number') capacities.set(sized, cell);
    else capacities.delete(sized);
  }
  return { setupStyles: [...setupStyles], capacities: Object.fromEntries(capacities) };
}

export const venueFields = (values: Values<'venues'>, held: Row<'Venue'> | undefined): FieldsToSend<'Venue'> => ({
  capacity: values.capacity,
  ...(values.setups && setupFields(values.setups, held)),
  rentalPrice: orElse(values.rentalPrice, '0.00'),
  turnaroundMinutes: orElse(values.turnaroundMinutes, 0),
});

export const menuFields = (values: Values<'menu'>, held: Row<'MenuItem'> | undefined): FieldsToSend<'MenuItem'> => ({
  unitPrice: values.unitPrice,
  kind: values.kind ?? held?.kind ?? 'item',
  perPerson: orElse(values.perPerson, false),
  onConsumption: orElse(values.onConsumption, false),
  category: values.category ?? held?.category ?? 'food',
  description: orElse(values.description, ''),
});

export const requirementFields = (values: Values<'requirements'>): FieldsToSend<'RequirementItem'> => ({
  unitPrice: values.unitPrice,
  department: orElse(values.department, 'none'),
});
