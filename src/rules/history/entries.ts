// The history entries that a change leaves.
import type { Words } from '../../words/message';
import { ENGLISH } from '../../words/speaker';
import type { Difference } from '../records/differences';
import { ENTITIES } from '../records/entities';
import type { RecordSource } from '../records/record-source';
import type { Recorded } from '../records/records';
import { describePart, type Part, partValues } from './parts';
import { DESCRIBE, type ValuesOf } from './values';

function entry<Values extends object>(
  field: string,
  values: { was?: Values; is?: Values },
  describe: (side: Values) => Words,
): Recorded {
  const inEnglish = (side?: Values) => (side ? ENGLISH.say(describe(side)) : '');
  return { field, oldValue: inEnglish(values.was), newValue: inEnglish(values.is), values };
}

export const recorded = <Field extends keyof ValuesOf>(
  field: Field,
  values: { was?: ValuesOf[Field]; is?: ValuesOf[Field] },
): Recorded => entry(field, values, DESCRIBE[field]);

export const historyOf = (source: RecordSource, difference: Difference): Recorded[] =>
  difference.entity === 'Event' ? eventHistory(difference) : [partHistory(source, difference)];

function partHistory(source: RecordSource, { entity, was, is }: Difference<Part>): Recorded {
  const values = {
    ...(was && { was: partValues(source, entity, was) }),
    ...(is && { is: partValues(source, entity, is) }),
  };
  return entry(ENTITIES[entity].history, values, (side) => describePart(entity, side));
}

const asText = (value: unknown): string =>
  typeof value === 'string' ? value : value === null ? '' : JSON.stringify(value);

function eventHistory({ was, is, fields }: Difference<'Event'>): Recorded[] {
  if (!is) return [];
  if (!was) return [recorded('event', { is: { name: is.name, status: is.status, pax: is.pax } })];
  return (fields as (keyof typeof is)[]).map((field) => ({
    field,
    oldValue: asText(was[field]),
    newValue: asText(is[field]),
  }));
}
