// What a revision's list compares, and whom each change concerns, by the fields' declarations.
import type { Concern, ValueKind } from '../records/declarations';
import { contentFields } from '../records/declared';
import type { ContentEntity } from '../records/entities';
import type { ChangedField, Edit, OrderChange } from '../records/order-fields';
import type { Department } from '../records/vocabulary';
import { isWorkOf } from './snapshot';

/** `label` is the field that it is named after. */
type Compared = ValueKind & { label: string; concerns: Concern };

/** Any other follows, as it is declared. */
const READ_FIRST: ChangedField[] = [
  'status',
  'when',
  'quantity',
  'guaranteed',
  'pax',
  'setFor',
  'time',
  'venueName',
  'setupStyle',
  'name',
  'clientName',
  'clientNote',
  'typeName',
  'description',
  'note',
];

const rank = (field: ChangedField) => (READ_FIRST.includes(field) ? READ_FIRST.indexOf(field) : READ_FIRST.length);

function compared(
  entities: ContentEntity[],
  derived: Partial<Record<ChangedField, Compared>>,
): Map<ChangedField, Compared> {
  const declared = entities.flatMap(contentFields).flatMap(([label, field]): [string, Compared][] => {
    const { prints, concerns } = field;
    return prints && concerns ? [[prints === true ? label : prints, { ...field, label, concerns }]] : [];
  });
  const all = [...declared, ...Object.entries(derived)] as [ChangedField, Compared][];
  return new Map(all.sort(([a], [b]) => rank(a) - rank(b)));
}

const sum = (label: string): Compared => ({ kind: 'money', label, concerns: 'billing' });

/** Under the names that a snapshot has for them, in the order in which they are listed. */
export const COMPARED = {
  event: compared(['Event'], {
    total: sum('total'),
    service: sum('service'),
    tax: sum('tax'),
    payable: sum('payable'),
  }),
  block: compared(['VenueBlock'], { when: { kind: 'localTime', label: 'date', concerns: 'all' } }),
  line: compared(['EventMenuLine', 'EventRequirement'], {
    name: { kind: 'text', label: 'name', concerns: 'all' },
    description: { kind: 'note', label: 'description', concerns: 'all' },
    function: { kind: 'text', label: 'blockId', concerns: 'all' },
  }),
};

export const factsOf = ({ field, line, place }: OrderChange & Edit): Compared =>
  COMPARED[line ? 'line' : place ? 'block' : 'event'].get(field) as Compared;

const concernOf = (change: OrderChange): Concern => (change.step === 'changed' ? factsOf(change).concerns : 'all');

export const isAboutMoney = (change: OrderChange): boolean => concernOf(change) === 'billing';

/** Whether it alters anyone's work. */
export const altersWork = (change: OrderChange): boolean => !isAboutMoney(change) && concernOf(change) !== 'office';

export function concerns(department: Department, change: OrderChange): boolean {
  const concern = concernOf(change);
  if (typeof concern !== 'string') return concern.includes(department);
  return concern === 'all' && (!change.line || isWorkOf(department, change.line));
}
