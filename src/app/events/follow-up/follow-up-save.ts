import { changeTo } from '../../../rules/records/changes';
import type { Row } from '../../../rules/records/records';
import { message } from '../../../words/message';
import type { SaveRequest } from '../../data/save-request';

type FollowUp = Pick<Row<'Event'>, 'followUpDate' | 'followUpNote'>;

export const NO_FOLLOW_UP: FollowUp = { followUpDate: null, followUpNote: '' };

/** The date and the note always travel together, so that two people's follow-ups never mix. */
export const followUpSave = (event: Row<'Event'>, followUp: FollowUp): SaveRequest => ({
  title: message('sales.followUp.title', { name: event.name }),
  changes: changeTo('Event', event, followUp),
});
