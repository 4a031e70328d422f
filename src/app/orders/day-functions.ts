// How a function reads on anyone's day sheet, and which day it is on.
import type { Outline, Standing } from '../../rules/orders/standing';
import { ascending, sameValue } from '../../rules/records/records';
import { addDays } from '../../rules/time/property-time';
import type { Speaker } from '../../words/speaker';
import { type CountReader, countsInWords } from '../ui/count-words';
import type { SheetFunction } from './sheet';

export const whereAndHowMany = (block: Outline, { list }: Speaker, reader?: CountReader): string =>
  list([block.venueName, block.setupStyle, countsInWords(block, reader)], 'dots');

/** Whether a reader would see the same twice, as AV does when only the set differs. */
export const readsAsOrdered = (standing: Standing, speaker: Speaker, reader: CountReader): boolean => {
  const [then, now] = [standing.ordered, standing.present].map(
    (block) => block && [block.localStart, block.localEnd, block.name, whereAndHowMany(block, speaker, reader)],
  );
  return sameValue(then, now);
};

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
