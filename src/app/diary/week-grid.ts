import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { addDays } from '../../rules/time/property-time';
import type { Speaker } from '../../rules/words/speaker';
import { Hotel } from '../data/hotel';
import { Language } from '../ui/language';
import { blockWords } from './block-words';
import { type DiaryBlock, eventsOn, type Slot, startsBefore, type VenueRow } from './diary-layout';
import { VenueLabel } from './venue-label';
import { type Cell, type CellTap, type Mark, WeekCells } from './week-cells';

const EVENING = '16:00';
/** A finger cannot pick one of several marks in a cell, so the whole cell leads to its day. */
const byFinger = matchMedia('(pointer: coarse)').matches;

function marksOn(blocks: readonly DiaryBlock[], date: string, speaker: Speaker): Mark[] {
  const events = eventsOn(blocks, date);
  const evening = events.find(({ localStart }) => localStart >= `${date}T${EVENING}`);
  const lone = events.length === 1;
  return events.map((block) => {
    const { title, pax, label, look } = blockWords(block, date, speaker);
    return {
      eventId: block.eventId,
      title: (block.expired ? '! ' : '') + (block.through && !lone ? `› ${block.through}` : title),
      attributes: {
        class: look + (lone ? ' lone' : '') + (block === evening ? ' first-of-evening' : ''),
        'aria-label': label,
        title: byFinger ? '' : label,
        'data-time': startsBefore(block, date) ? `–${speaker.time(block.localEnd)}` : speaker.time(block.localStart),
        'data-pax': pax,
      },
    };
  });
}

@Component({
  selector: 'app-week-grid',
  imports: [VenueLabel, WeekCells],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './week-grid.html',
  styleUrls: ['./grid.css', './week-grid.css'],
})
export class WeekGrid {
  readonly monday = input.required<string>();
  readonly rows = input.required<VenueRow[]>();
  readonly book = output<Slot>();
  readonly openEvent = output<string>();
  readonly openDay = output<{ date: string; venue?: string }>();

  protected readonly words = inject(Language);
  protected readonly today = inject(Hotel).today;

  protected readonly days = computed(() =>
    Array.from({ length: 7 }, (_, index) => addDays(this.monday(), index)).map((date) => ({
      date,
      weekday: this.words.date(date, 'weekday'),
      label: this.words.date(date, 'day'),
    })),
  );

  protected readonly lines = computed(() => {
    const speaker = this.words.speaker();
    return this.rows().map(({ venue, isPart, blocks }) => ({
      venue,
      isPart,
      cells: this.days().map(({ date, label: day }): Cell => {
        const marks = marksOn(blocks, date, speaker);
        const isFree = marks.length === 0 && venue.active;
        return { date, marks, label: isFree ? speaker.t('diary.book', { venue: venue.name, day }) : '' };
      }),
    }));
  });

  protected follow(venue: string, { cell: { date, marks }, mark }: CellTap): void {
    const meant = marks.length === 1 ? marks[0] : !byFinger && mark;
    if (meant) this.openEvent.emit(meant.eventId);
    else (marks.length > 0 ? this.openDay : this.book).emit({ venue, date });
  }
}
