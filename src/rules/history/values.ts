// What a history entry keeps of a block, a line or a step of an order, and how each reads.
import { formatted, type Message, message, type Words } from '../../words/message';
import { lineTime } from '../booking/functions';
import { orderTitle } from '../orders/orders';
import { findRow, lineName, nameOf, type RecordSource } from '../records/record-source';
import type { FieldsOf, Order } from '../records/records';
import type { Department, StoredStatus } from '../records/vocabulary';
import type { LocalSpan } from '../time/property-time';

export interface EventValues {
  name: string;
  status: StoredStatus;
  pax: number;
}

export interface BlockValues extends LocalSpan {
  venue: string;
  rentalPrice: string;
  name?: string;
  setupStyle?: string;
  pax?: number;
  note?: string;
}

export interface LineValues {
  name: string;
  quantity: number;
  unitPrice: string;
  beverage?: true;
  department?: Department;
  /** Its function. The end decides on which day a time falls, and entries from before 0.2.1 have none. */
  block?: { name: string; localStart: string; localEnd?: string };
  time?: string;
  note?: string;
}

export type OrderStep =
  | { step: 'generated' | 'submitted' | 'restored' }
  | { step: 'rejected'; comment: string }
  | { step: 'dispatched'; departments: Department[] }
  | { step: 'acknowledged'; department: Department };

export type OrderValues = Pick<Order, 'number' | 'revision'> & OrderStep;

export interface BillValues {
  step: 'closed' | 'reopened';
  revision: number;
  payable: string;
}

/** By the entry's `field`. An entry for one field of the event needs none: its two values are as they were held. */
export interface ValuesOf {
  event: EventValues;
  block: BlockValues;
  menu: LineValues;
  requirement: LineValues;
  order: OrderValues;
  bill: BillValues;
}

// History is nearly half of a hotel's records, so what is empty is left out.
export const blockValues = (source: RecordSource, block: FieldsOf['VenueBlock']): BlockValues => ({
  venue: nameOf(source, block.venueId),
  localStart: block.localStart,
  localEnd: block.localEnd,
  rentalPrice: block.rentalPrice,
  ...(block.name && { name: block.name }),
  ...(block.setupStyle && { setupStyle: block.setupStyle }),
  ...(block.pax !== null && { pax: block.pax }),
  ...(block.note && { note: block.note }),
});

export function lineValues(source: RecordSource, line: FieldsOf['EventMenuLine' | 'EventRequirement']): LineValues {
  const block = findRow(source, 'VenueBlock', line.blockId);
  return {
    name: lineName(source, line),
    quantity: line.quantity,
    unitPrice: line.unitPrice,
    ...('department' in line ? { department: line.department } : line.category === 'beverage' && { beverage: true }),
    ...(block && {
      block: {
        name: block.name || nameOf(source, block.venueId),
        localStart: block.localStart,
        ...(line.time && { localEnd: block.localEnd }),
      },
    }),
    ...(line.time && { time: line.time }),
    ...(line.note && { note: line.note }),
  };
}

const dotted = (...parts: (Words | false | undefined)[]): Message =>
  formatted(
    'dots',
    parts.filter((part): part is Words => !!part),
  );

const describeLine = ({ name, quantity, unitPrice, beverage, department, block, time, note }: LineValues): Message =>
  dotted(
    name,
    message('rules.history.priced', { quantity, price: unitPrice }),
    beverage && message('terms.category.beverage'),
    department && message(`terms.department.${department}`),
    block?.name,
    block &&
      (time
        ? formatted('day', lineTime(time, { localEnd: block.localStart, ...block }))
        : formatted('dateTime', block.localStart)),
    time && formatted('time', time),
    note,
  );

function describeStep(values: OrderValues): Message {
  const order = orderTitle(values);
  switch (values.step) {
    case 'rejected':
      return message('rules.history.step.rejected', { order, comment: values.comment });
    case 'dispatched':
      return message('rules.history.step.dispatched', {
        order,
        departments: values.departments.map((department) => message(`terms.department.${department}`)),
      });
    case 'acknowledged':
      return message('rules.history.step.acknowledged', {
        order,
        department: message(`terms.department.${values.department}`),
      });
    default:
      return message(`rules.history.step.${values.step}`, { order });
  }
}

export const DESCRIBE: { [Field in keyof ValuesOf]: (values: ValuesOf[Field]) => Message } = {
  event: ({ name, status, pax }) =>
    dotted(name, message(`terms.status.${status}`), message('terms.pax', { count: pax })),
  block: ({ name, venue, localStart, localEnd, setupStyle, pax, note, rentalPrice }) =>
    dotted(
      name,
      venue,
      formatted('span', { localStart, localEnd }),
      setupStyle,
      pax !== undefined && message('terms.pax', { count: pax }),
      note,
      message('rules.history.rental', { price: rentalPrice }),
    ),
  menu: describeLine,
  requirement: describeLine,
  order: describeStep,
  bill: ({ step, revision, payable }) =>
    step === 'closed'
      ? message('bill.history.closed', { revision, payable })
      : message('bill.history.reopened', { revision }),
};
