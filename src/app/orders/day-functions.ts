// How a function reads on anyone's day sheet, and which day it is on.
import type { Outline } from '../../rules/orders/standing';
import { ascending } from '../../rules/records/records';
import { addDays } from '../../rules/time/property-time';
import type { Speaker } from '../../words/speaker';
import { type CountReader, countsInWords } from '../ui/count-words';
import type { SheetFunction } from './sheet';

export const whereAndHowMany = (block: Outline, { list }: Speaker, reader?: CountReader): string =>
  list([block.venueName, block.setupStyle, countsInWords(block, reader)], 'dots');

/**
 * What the order says, only where the function now differs, so that nobody has to hunt for the change. Empty if this
 * reader would see none, as AV does when only the set differs.
 */
export function orderedInstead(ordered: Outline, present: Outline, speaker: Speaker, reader: CountReader): string {
  const { t, say, list, hours, span } = speaker;
  const isSameDay = ordered.localStart.startsWith(present.localStart.slice(0, 10));
  const isRenamed = ordered.name !== present.name;
  const factsOf = (block: Outline) => [
    isSameDay ? hours(block) : span(block),
    list([isRenamed ? block.name : '', block.venueName, block.setupStyle], 'dots'),
    say(countsInWords(block, reader)),
  ];
  const now = factsOf(present);
  const facts = factsOf(ordered).filter((fact, index) => fact !== now[index]);
  return facts.length > 0 ? t('orders.onOrder', { facts }) : '';
}

/** Under any date but its own, it is a function that began the night before. */
export function functionOn(
  date: string,
  eventName: string,
  block: Outline,
  speaker: Speaker,
  reader?: CountReader,
): Omit<SheetFunction, 'stamps'> {
  const { t, hours, list } = speaker;
  return {
    kind: 'function',
    hours: block.localStart.startsWith(date)
      ? hours(block)
      : t('orders.daySheet.sinceLastNight', { end: block.localEnd }),
    title: list([eventName, block.name], 'dots'),
    details: [whereAndHowMany(block, speaker, reader)],
  };
}

export const startingOn = <Entry extends { block: Outline }>(date: string, entries: readonly Entry[]): Entry[] =>
  entries
    .filter(({ block }) => block.localStart.startsWith(date))
    .sort(
      (a, b) =>
        ascending(a.block.localStart, b.block.localStart) ||
        ascending(a.block.name || a.block.venueName, b.block.name || b.block.venueName),
    );

export const nightBefore = <Entry extends { block: Outline }>(date: string, entries: readonly Entry[]): Entry[] =>
  startingOn(addDays(date, -1), entries);

export const runsInto = (date: string, { localEnd }: Pick<Outline, 'localEnd'>): boolean => localEnd > `${date}T00:00`;
