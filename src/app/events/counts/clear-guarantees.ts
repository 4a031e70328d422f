// A guarantee was given for the event as it then stood, so Move and reinstating offer to clear it.
import { hasGuarantee } from '../../../rules/booking/guarantees';
import { changeTo } from '../../../rules/records/changes';
import type { EventFile } from '../../../rules/records/event-file';
import type { Change } from '../../../rules/records/records';
import { message } from '../../../words/message';
import type { Dialogs } from '../../ui/dialogs';

/** What reinstating also saves, or undefined if its user backs out. */
export async function offerToClearGuarantees(
  dialogs: Dialogs,
  file: EventFile | undefined,
): Promise<Change[] | undefined> {
  const guaranteed = file?.blocks.filter(hasGuarantee) ?? [];
  if (guaranteed.length === 0) return [];
  return dialogs.choose(message('counts.clear.header'), [
    { text: message('counts.clear.keep'), value: [] },
    {
      text: message('counts.clear.action'),
      value: guaranteed.flatMap((block) => changeTo('VenueBlock', block, { guaranteed: null })),
      destructive: true,
    },
  ]);
}
