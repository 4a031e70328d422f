import type { Rates } from '../../../rules/money/rates';
import { changeTo } from '../../../rules/records/changes';
import type { Row } from '../../../rules/records/records';
import { message } from '../../../rules/words/message';
import type { SaveRequest } from '../../data/save-request';

export const ratesSave = (event: Row<'Event'>, rates: Rates | null): SaveRequest => ({
  title: message('events.rates.title', { name: event.name }),
  changes: changeTo('Event', event, { rates }),
});
