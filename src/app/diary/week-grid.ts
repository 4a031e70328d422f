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
  readonly openDay = output<string>();

  protected readonly words = inject(Language);
  protected readonly today = inject(Hotel).today;
  /** A finger cannot pick one of several marks in a cell, so the whole cell leads to its day. */
  private readonly byFinger = matchMedia('(pointer: coarse)').matches;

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
        const marks = eventsOn(blocks, date).map((block) => this.markOf(block, date));
        return {
          date,
          marks,
          free: marks.length === 0 && venue.active && t('diary.book', { venue: venue.name, day }),
          crowded:
            marks.length > 1 && this.byFinger && t('diary.crowded', { day, bookings: marks.map(({ label }) => label) }),
        };
      }),
    }));
  });

  private markOf(block: DiaryBlock, date: string) {
    const { title, pax, label, look } = blockWords(block, date, this.words.speaker());
    const overnight = startsBefore(block, date);
    const evening = block.localStart >= `${date}T${EVENING}`;
    return {
      eventId: block.eventId,
      title,
      slimTitle: block.through ? `↳${block.through}` : title,
      label,
      time: overnight ? `–${this.words.time(block.localEnd)}` : this.words.time(block.localStart),
      pax,
      look: look + (evening ? ' evening' : '') + (block.expired ? ' expired' : ''),
    };
  }
}
