import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { addDays } from '../../rules/time/property-time';
import { Hotel } from '../data/hotel';
import { Language } from '../ui/language';
import { blockWords } from './block-words';
import { type DiaryBlock, eventsOn, type Slot, startsBefore, type VenueRow } from './diary-layout';
import { VenueLabel } from './venue-label';

const EVENING = '16:00';

@Component({
  selector: 'app-week-grid',
  imports: [VenueLabel],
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
  /** A finger cannot pick one of several marks in a cell, so the whole cell leads to its day. */
  protected readonly byFinger = matchMedia('(pointer: coarse)').matches;

  protected readonly days = computed(() =>
    Array.from({ length: 7 }, (_, index) => addDays(this.monday(), index)).map((date) => ({
      date,
      weekday: this.words.date(date, 'weekday'),
      label: this.words.date(date, 'day'),
    })),
  );

  protected readonly lines = computed(() => {
    const { t } = this.words.speaker();
    return this.rows().map(({ venue, isPart, blocks }) => ({
      venue,
      isPart,
      cells: this.days().map(({ date, label: day }) => {
        const events = eventsOn(blocks, date);
        const evening = events.find(({ localStart }) => localStart >= `${date}T${EVENING}`);
        const marks = events.map((block) => this.markOf(block, date, events.length === 1, block === evening));
        if (marks.length === 0)
          return {
            date,
            marks,
            crowded: false,
            label: venue.active ? t('diary.book', { venue: venue.name, day }) : null,
          };
        const crowded = marks.length > 1 && this.byFinger;
        const label = crowded ? t('diary.crowded', { day, bookings: marks.map((mark) => mark.label) }) : null;
        return { date, marks, crowded, label };
      }),
    }));
  });

  private markOf(block: DiaryBlock, date: string, lone: boolean, evening: boolean) {
    const { title, pax, label, look } = blockWords(block, date, this.words.speaker());
    const overnight = startsBefore(block, date);
    return {
      eventId: block.eventId,
      title: block.through && !lone ? `↳${block.through}` : title,
      label,
      time: overnight ? `–${this.words.time(block.localEnd)}` : this.words.time(block.localStart),
      pax,
      look: [look, lone && 'lone', evening && 'first-of-evening', block.expired && 'expired'].filter(Boolean).join(' '),
    };
  }
}
