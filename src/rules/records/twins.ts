import { type Message, message } from '../../words/message';

interface Entry {
  id: string;
  name: string;
  active: boolean;
}

/** Names that differ only in case or spacing have one key. */
export const nameKey = (name: string): string =>
  name
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '');

/**
 * The other active entry whose name this one would take. Two venues with one name would be a way to sell a room twice.
 * An entry that already had the name, as `was` tells, may keep it.
 */
export function twinOf<Other extends Entry>(
  entry: Entry,
  was: Entry | undefined,
  all: readonly Other[],
): Other | undefined {
  const key = nameKey(entry.name);
  if (!entry.active || (was?.active && nameKey(was.name) === key)) return undefined;
  return all.find((other) => other.active && other.id !== entry.id && nameKey(other.name) === key);
}

export const nameTaken = (name: string): Message => message('rules.hotel.nameTaken', { name });
