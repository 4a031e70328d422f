import { rivalLocks } from '../../../rules/booking/conflicts';
import { stateOf } from '../../../rules/booking/find-room';
import { capacityFor } from '../../../rules/booking/rooms';
import { formatted, message, type Words } from '../../../rules/words/message';
import type { Hotel } from '../../data/hotel';
import type { Choice } from '../../ui/field-input';
import { pickable } from '../choices';
import type { BlockDraft } from './block-draft';

/** Each venue, with whether other events have it at the block's times and whether it holds that many in its setup. */
export function venueChoices(hotel: Hotel, block: BlockDraft, eventId: string, pax: number): Choice[] {
  const when = block.when();

  function standing(venueId: string): Words {
    // Until the events of that day are on the device, no room can be called free.
    if (!when || !hotel.covers(when)) return '';
    const rivals = rivalLocks(hotel.view().records, eventId, [{ start: when.start, end: when.end, venueId }]);
    return message(`forms.venue.${stateOf(rivals)}`);
  }

  const venues = pickable(hotel.venues(), [block.opened?.venueId, block.fields.venueId.typed()]).map((venue) => {
    const capacity = capacityFor(venue, block.fields.setupStyle.typed());
    const size = message(pax > capacity ? 'forms.venue.tooSmall' : 'forms.venue.holds', { capacity });
    return { value: venue.id, label: formatted('dots', [venue.name, standing(venue.id), size]) };
  });
  return [{ value: '', label: message('shell.choose') }, ...venues];
}
