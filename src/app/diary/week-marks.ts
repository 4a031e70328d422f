// How a day's bookings of one venue read in the week.
import type { Speaker } from '../../words/speaker';
import { blockWords } from './block-words';
import { type DiaryBlock, eventsOn, startsBefore } from './diary-layout';

export const EVENING = '16:00';

export interface Mark {
  holderId: string;
  look: string;
  label: string;
  /** A phone's mark is one piece of text, which draws much faster. A desk's is its time, name and head count. */
  text: string | string[];
}

export function marksOn(blocks: readonly DiaryBlock[], date: string, speaker: Speaker, atDesk: boolean): Mark[] {
  const events = eventsOn(blocks, date);
  const evening = events.find(({ localStart }) => localStart >= `${date}T${EVENING}`);
  const lone = events.length === 1;
  return events.map((block) => {
    const { title, when, pax, status, label, look } = blockWords(block, date, speaker);
    if (block.status === 'closure') {
      const onPhone = lone ? `${status}\n${title}` : status;
      const text = atDesk && title ? [status, title, when] : onPhone;
      return { holderId: block.holderId, look: look + (lone ? ' lone' : ''), label, text };
    }
    // Plain signs only: one that the system's font lacks makes a launch look for another font.
    const signs = (block.rank ? `#${block.rank}` : '') + (block.expired ? '!' : '');
    const name = (signs && `${signs} `) + (block.through && !lone ? `› ${block.through}` : title);
    const time = startsBefore(block, date) ? `–${speaker.time(block.localEnd)}` : speaker.time(block.localStart);
    // A lone mark has room for its time, but which room it is held through matters more.
    const onPhone = lone && !block.through ? `${time}\n${name}` : name;
    return {
      holderId: block.holderId,
      look: look + (lone ? ' lone' : '') + (block === evening ? ' first-of-evening' : ''),
      label,
      text: atDesk ? [time, name, pax] : onPhone,
    };
  });
}
