import { declarationOf } from './entities';
import type { Entity, Stored } from './records';
// What a record freezes is large, and most saves have no use for it. The server keeps it apart until it is looked into.

export const frozenFields = ({ entity }: Pick<Stored, 'entity'>): readonly string[] => declarationOf(entity).frozen;

const lengths = new WeakMap<object, number>();
const standIns = new WeakSet<object>();

/** Stands in for a frozen value, and loads it when it is first looked into. Copying its record loads nothing. */
export function deferred(length: number, load: () => object): object {
  let loaded: object | undefined;
  const value = () => (loaded ??= load());
  const standIn = new Proxy(
    {},
    {
      get: (_, key): unknown => Reflect.get(value(), key),
      has: (_, key) => Reflect.has(value(), key),
      ownKeys: () => Reflect.ownKeys(value()),
      getOwnPropertyDescriptor: (_, key) => Reflect.getOwnPropertyDescriptor(value(), key),
    },
  );
  lengths.set(standIn, length);
  standIns.add(standIn);
  return standIn;
}

export const isDeferred = (value: object): boolean => standIns.has(value);

function lengthOf(value: object): number {
  const length = lengths.get(value) ?? JSON.stringify(value).length;
  lengths.set(value, length);
  return length;
}

/** The length as JSON of what the rows have frozen, which loads none of it. */
export const frozenLength = (entity: Entity, rows: readonly object[]): number =>
  rows
    .flatMap((row) => frozenFields({ entity }).flatMap((field) => (row as Record<string, object | null>)[field] ?? []))
    .reduce((sum, value) => sum + lengthOf(value), 0);
