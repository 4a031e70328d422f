// The history entries that a change leaves.
import type { Difference } from '../records/differences';
import type { Input } from '../records/inputs';
import type { RecordSource } from '../records/record-source';
import { ENGLISH } from '../words/speaker';
import { blockValues, DESCRIBE, lineValues, type ValuesOf } from './values';

export interface Recorded {
  field: string;
  /** In English, or for a field of the event as it was held. */
  oldValue: string;
  newValue: string;
  /** What a reader's own language is worded from. Releases before 0.2.0 stored none. */
  values?: { was?: ValuesOf[keyof ValuesOf]; is?: ValuesOf[keyof ValuesOf] };
}

export function recorded<Field extends keyof ValuesOf>(
  field: Field,
  values: { was?: ValuesOf[Field]; is?: ValuesOf[Field] },
): Recorded {
  const inEnglish = (side?: ValuesOf[Field]) => (side ? ENGLISH.say(DESCRIBE[field](side)) : '');
  return { field, oldValue: inEnglish(values.was), newValue: inEnglish(values.is), values };
}

export function historyOf(source: RecordSource, difference: Difference): Recorded[] {
  const sides = <Held, Values>(
    { was, is }: { was?: Held; is?: Held },
    valuesOf: (from: RecordSource, row: Held) => Values,
  ) => ({
    ...(was && { was: valuesOf(source, was) }),
    ...(is && { is: valuesOf(source, is) }),
  });
  switch (difference.entity) {
    case 'Event':
      return eventHistory(difference);
    case 'VenueBlock':
      return [recorded('block', sides(difference, blockValues))];
    case 'EventMenuLine':
      return [recorded('menu', sides(difference, lineValues))];
    case 'EventRequirement':
      return [recorded('requirement', sides(difference, lineValues))];
  }
}

const asText = (value: string | number | object | null): string =>
  typeof value === 'object' ? (value === null ? '' : JSON.stringify(value)) : String(value);

function eventHistory({ was, is, fields }: Difference<'Event'>): Recorded[] {
  if (!is) return [];
  if (!was) return [recorded('event', { is: { name: is.name, status: is.status, pax: is.pax } })];
  return (fields as (keyof Input<'Event'> & keyof typeof is)[]).map((field) => ({
    field,
    oldValue: asText(was[field]),
    newValue: asText(is[field]),
  }));
}
