// The events behind a figure, each with what it adds, and their sum.
import { sum } from '../../../rules/money/money';
import { amountOf, eventsOf, shareOf, tally } from '../../../rules/overview/figures';
import { GROUP_KEYS } from '../../../rules/overview/month-end';
import { eventsIn } from '../../../rules/overview/period';
import { eventsUsing, roomUse } from '../../../rules/overview/room-use';
import type { EventBrief } from '../../../rules/overview/summary';
import { ascending, byStart } from '../../../rules/records/records';
import { type Message, message } from '../../../words/message';
import type { Speaker } from '../../../words/speaker';
import type { Behind } from './behind';
import type { NamedBooks } from './books';
import { groupName, shareText, venueName } from './comparison';

export interface Listed {
  event: EventBrief;
  amount?: bigint;
  /** In place of an amount. */
  count?: Message;
  /** The start of its first function in the venue. */
  dated?: string;
  group?: string;
}

export interface Listing {
  totals: { label: string; note: string; text: string }[];
  rows: Listed[];
}

function ofVenue(venueId: string, behind: Behind, books: NamedBooks, speaker: Speaker): Listing {
  const use = roomUse(eventsOf(books.events, 'definite'), books, behind).get(venueId);
  if (!use) return { totals: [], rows: [] };
  const rows = [...eventsUsing(venueId, books.events, books.venues, behind)].map(([event, dates]) => ({
    event,
    dated: event.blocks.find(({ localStart }) => dates.has(localStart.slice(0, 10)))?.start ?? event.start,
    count: message('monthEnd.rooms.dayCount', { count: dates.size }),
  }));
  const note = speaker.t('monthEnd.rooms.days', { used: use.usedDays, open: use.openDays });
  return {
    totals: [{ label: venueName(venueId, books, speaker), note, text: shareText(use.share, speaker) }],
    rows: rows.sort((a, b) => ascending(a.dated, b.dated)),
  };
}

/** Both sides of Won, each with its share by count and by value. */
function ofDecided(events: EventBrief[], speaker: Speaker): Listing {
  const { t, money, list } = speaker;
  const whole = tally(events, 'decided');
  const sides = (['definite', 'lost'] as const).map((measure) => ({
    ...tally(events, measure),
    label: t(measure === 'lost' ? 'monthEnd.measure.lost' : 'monthEnd.measure.decided'),
    events: eventsOf(events, measure),
  }));
  return {
    totals: sides.map(({ label, count, total }) => {
      const [byCount, byValue] = [shareOf(count, whole.count), shareOf(total, whole.total)];
      const shares = t('monthEnd.won.shares', {
        byCount: shareText(byCount, speaker),
        byValue: shareText(byValue, speaker),
      });
      return { label, note: list([t('diary.forecast.events', { count }), shares], 'dots'), text: money(total) };
    }),
    rows: sides.flatMap((side) => side.events.map((event) => ({ event, amount: event.total, group: side.label }))),
  };
}

export function listBehind(behind: Behind, books: NamedBooks, speaker: Speaker): Listing {
  const { measure, category, by, key = '', venue, shows } = behind;
  if (venue) return ofVenue(venue, behind, books, speaker);
  const events = eventsOf(eventsIn(books.events, behind), measure)
    .filter((event) => !by || GROUP_KEYS[by](event) === key)
    .sort(byStart);
  if (measure === 'decided') return ofDecided(events, speaker);

  const { t, list, money, number } = speaker;
  const rows = events
    .map((event) => ({ event, amount: amountOf(event, measure, books.currency, category) }))
    .filter(({ amount }) => !category || amount !== 0n);
  const { guests } = tally(events, measure);
  const eventCount = t('diary.forecast.events', { count: rows.length });
  if (shows === 'guests')
    return {
      totals: [{ label: t('monthEnd.guests'), note: eventCount, text: number(guests) }],
      rows: events.map((event) => ({ event, count: message('monthEnd.guestCount', { count: event.guests }) })),
    };
  // A client has no name but its events', so one with none in this period has none.
  const group = by && (by !== 'client' || events.length > 0) ? groupName(by, key, events, books, speaker) : '';
  const total = {
    label: list([t(`monthEnd.measure.${measure}`), category ? t(`terms.category.${category}`) : group], 'dots'),
    note: list([eventCount, category ? '' : t('monthEnd.guestCount', { count: guests })], 'dots'),
    text: money(sum(rows.map(({ amount }) => amount))),
  };
  return { totals: [total], rows };
}
