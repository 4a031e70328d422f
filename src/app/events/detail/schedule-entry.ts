// The words of a function's or a line's row.
import { headCounts } from '../../../rules/booking/functions';
import { placeInWords } from '../../../rules/booking/rank-words';
import { Ranking } from '../../../rules/booking/ranks';
import { lineAmount } from '../../../rules/money/money';
import { blockLock } from '../../../rules/records/locks';
import { lineName, nameOf, type RecordSource } from '../../../rules/records/record-source';
import type { Line, Row } from '../../../rules/records/records';
import type { Speaker } from '../../../words/speaker';
import { countsInWords } from '../../ui/count-words';
import { componentsInBrief } from '../../ui/item-words';

type ScheduleEntry = Record<'title' | 'about' | 'place' | 'note' | 'amount', string>;

export function functionEntry(
  block: Row<'VenueBlock'>,
  { event, alone }: { event: Row<'Event'>; alone: boolean },
  source: RecordSource,
  words: Speaker,
): ScheduleEntry {
  const room = words.list([nameOf(source, block.venueId), block.setupStyle], 'dots');
  // The only function's head count is in the summary, unless it has its own.
  const pax =
    alone && (block.pax ?? block.guaranteed ?? block.setFor) === null ? '' : countsInWords(headCounts(block, event));
  const rank = new Ranking(source).rankOf(blockLock(event, block));
  return {
    title: block.name || room,
    about: words.list([alone ? words.span(block) : words.hours(block), pax, rank ? placeInWords(rank) : ''], 'dots'),
    place: block.name && room,
    note: block.note,
    amount: alone || block.rentalPrice !== '0.00' ? words.amount(block.rentalPrice) : '',
  };
}

export const lineEntry = (line: Line, source: RecordSource, words: Speaker): ScheduleEntry => ({
  title: lineName(source, line),
  about: words.list(
    [
      line.time ? words.time(line.time) : '',
      words.t('rules.history.priced', { quantity: line.quantity, price: line.unitPrice }),
      'onConsumption' in line && line.onConsumption ? words.t('bill.estimate') : '',
      'department' in line ? words.t(`terms.department.${line.department}`) : '',
    ],
    'dots',
  ),
  place: 'components' in line ? words.say(componentsInBrief(line.components)) : '',
  note: line.note,
  amount: words.amount(lineAmount(line)),
});
