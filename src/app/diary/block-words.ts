import { placeInWords } from '../../rules/booking/rank-words';
import type { Speaker } from '../../words/speaker';
import { type DiaryBlock, startsBefore } from './diary-layout';

/** How a block reads on one of its days. The label says in words all that colour and pattern show. */
export function blockWords(block: DiaryBlock, date: string, { t, say, hours, list }: Speaker) {
  const via = block.through ? t('diary.via', { venue: block.through }) : '';
  const look = `block ${block.through ? 'shade ' : ''}${block.status}`;
  if (block.status === 'closure') {
    const [status, when] = [t('closures.stamp'), t('closures.allDay')];
    const label = list([via, status, block.name, when], 'commas');
    return { title: via || block.name, when, pax: '', rank: '', status, label, look };
  }
  const when = startsBefore(block, date) ? t('diary.until', { time: block.localEnd }) : hours(block);
  const pax = t('terms.pax', { count: block.pax });
  const status = list([t(`terms.status.${block.status}`), block.expired ? t('terms.optionExpired') : ''], 'commas');
  const rank = block.rank ? say(placeInWords(block.rank)) : '';
  return {
    title: via || block.name,
    when,
    pax,
    status,
    rank,
    label: list([via, block.name, when, pax, status, rank], 'commas'),
    look,
  };
}
