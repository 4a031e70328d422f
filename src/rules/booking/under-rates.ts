import type { Rates } from '../money/rates';
import type { EventFile } from '../records/event-file';
import { findRow, type RecordSource } from '../records/record-source';

/**
 * An event as it would be at other rates. Categories cost nothing while it has none, so nobody will have checked them:
 * its first rates give its lines the categories that their items have now.
 */
export function underRates<File extends Pick<EventFile, 'event' | 'menu'>>(
  source: Pick<RecordSource, 'get'>,
  file: File,
  rates: Rates | null,
): File {
  const { event, menu } = file;
  const recategorised = (line: EventFile['menu'][number]) => ({
    ...line,
    category: findRow(source, 'MenuItem', line.menuItemId)?.category ?? line.category,
  });
  return {
    ...file,
    event: event && { ...event, rates },
    menu: rates && !event?.rates ? menu.map(recategorised) : menu,
  };
}
