import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import type { Row } from '../../rules/records/records';
import { isSupportedDate } from '../../rules/time/property-time';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { atDesk } from '../ui/at-desk';
import { blockWords, lookOf } from './block-words';
import type { Slot, VenueRow } from './diary-layout';
import { type MonthDay, type MonthMark, monthMarks, weekInWords, weeksOf } from './month-layout';
import { VenueLabel } from './venue-label';

type HeldDay = MonthDay & { marks: MonthMark[] };

/** A day is too narrow for a finger, so each button is a week of one venue. A desk's pointer can pick a day in it. */
@Component({
  selector: 'app-month-grid',
  imports: [VenueLabel],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[style.--weeks]': 'weeks().length' },
  templateUrl: './month-grid.html',
  styleUrls: ['./grid.css', './month-grid.css'],
})
export class MonthGrid {
  readonly date = input.required<string>();
  readonly rows = input.required<VenueRow[]>();
  readonly book = output<Slot>();
  readonly openDay = output<{ date: string; venue?: string }>();
  readonly openWeek = output<{ date: string; venue?: string }>();

  protected readonly words = inject(Language);
  protected readonly today = inject(Hotel).today;
  protected readonly atDesk = atDesk();
  protected readonly lookOf = lookOf;

  protected readonly weeks = computed(() => weeksOf(this.date()));

  protected readonly lines = computed(() =>
    this.rows().map(({ venue, isPart, blocks }) => ({
      venue,
      isPart,
      weeks: this.weeks().map((week) => {
        const days = week.map((day) => ({ ...day, marks: monthMarks(blocks, day.date) }));
        const spoken = days.filter(({ marks }) => venue.active || marks.length > 0);
        return { days, label: weekInWords(spoken, this.words.speaker()) };
      }),
    })),
  );

  protected tooltip(venue: Row<'Venue'>, { date, marks }: HeldDay): string {
    const speaker = this.words.speaker();
    const day = speaker.date(date, 'day');
    if (marks.length === 0 && venue.active) return speaker.t('diary.book', { venue: venue.name, day });
    return [day, ...marks.map(({ block }) => blockWords(block, date, speaker).label)].join('\n');
  }

  protected follow({ target }: Event, days: (MonthDay | HeldDay)[], venue?: Row<'Venue'>): void {
    const pointed = (target as Element).closest('.day');
    const day = pointed && days[[...(pointed.parentElement?.children ?? [])].indexOf(pointed)];
    if (day && isSupportedDate(day.date) && this.atDesk() && !matchMedia('(pointer: coarse)').matches) {
      if (venue?.active && 'marks' in day && day.marks.length === 0)
        this.book.emit({ venue: venue.id, date: day.date });
      else this.openDay.emit({ venue: venue?.id, date: day.date });
    } else {
      // A day of this month, so that the way back leads to it.
      const { date } = days.find(({ inMonth }) => inMonth) as MonthDay;
      this.openWeek.emit({ venue: venue?.id, date });
    }
  }
}
