import { underRates } from '../../../rules/booking/under-rates';
import type { Rates } from '../../../rules/money/rates';
import { changeTo } from '../../../rules/records/changes';
import type { EventFile } from '../../../rules/records/event-file';
import type { RecordSource } from '../../../rules/records/record-source';
import { message } from '../../../words/message';
import { inSaves, type SaveRequest } from '../../data/save-request';

/** One save, unless more lines change their category than a save holds. */
export function ratesSaves(source: RecordSource, file: EventFile, rates: Rates | null): SaveRequest[] {
  const { event, menu } = file;
  if (!event) return [];
  const changes = [
    ...underRates(source, file, rates).menu.flatMap(({ category, ...line }, index) =>
      category === menu[index]?.category ? [] : changeTo('EventMenuLine', line, { category }),
    ),
    ...changeTo('Event', event, { rates }),
  ];
  return inSaves({ eventId: event.id, title: message('events.rates.title', { name: event.name }), changes });
}
