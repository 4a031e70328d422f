import { rivalLocks } from '../../../rules/booking/conflicts';
import { stateOf } from '../../../rules/booking/find-room';
import { capacityFor, setupFit } from '../../../rules/booking/rooms';
import type { Row } from '../../../rules/records/records';
import { formatted, message, type Words } from '../../../words/message';
import type { Hotel } from '../../data/hotel';
import type { Choice } from '../../ui/field-input';
import type { BlockDraft } from './block-draft';

/** Each venue, with whether other events have it at the block's times and whether it holds that many in its setup. */
export function venueChoices(
  hotel: Hotel,
  venues: Row<'Venue'>[],
  block: BlockDraft,
  eventId: string,
  pax: number,
): Choice[] {
  const when = block.when();

  function standing(venueId: string): Words {
    // Until the events of that day are on the device, no room can be called free.
    const locks = when && hotel.locksIn(when);
    if (!locks) return '';
    const rivals = rivalLocks(locks, eventId, [{ start: when.start, end: when.end, venueId }]);
    const state = stateOf(rivals);
    return message(state === 'closed' ? 'closures.choice' : `forms.venue.${state}`);
  }

  function size(venue: Row<'Venue'>): Words {
    const setup = block.fields.setupStyle.typed().trim();
    const [fit, capacity] = [setupFit(venue, setup), capacityFor(venue, setup)];
    if (fit === 'unlisted') return message('forms.venue.unlisted', { setup });
    if (pax > capacity) return message('forms.venue.tooSmall', { capacity });
    return message(fit === 'general' ? 'forms.venue.holdsInGeneral' : 'forms.venue.holds', { capacity });
  }

  const choices = venues.map((venue) => ({
    value: venue.id,
    label: formatted('dots', [venue.name, standing(venue.id), size(venue)]),
  }));
  return [{ value: '', label: message('shell.choose') }, ...choices];
}
