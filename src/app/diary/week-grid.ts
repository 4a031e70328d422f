import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { addDays } from '../../rules/time/property-time';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { atDesk } from '../ui/at-desk';
import type { HeldSlot, Slot, VenueRow } from './diary-layout';
import { VenueLabel } from './venue-label';
import { type Cell, type CellTap, WeekCells } from './week-cells';
import { marksOn } from './week-marks';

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
  readonly openHolder = output<HeldSlot>();
  readonly openDay = output<{ date: string; venue?: string }>();

  protected readonly words = inject(Language);
  protected readonly today = inject(Hotel).today;
  private readonly atDesk = atDesk();

  protected readonly days = computed(() =>
    Array.from({ length: 7 }, (_, index) => addDays(this.monday(), index)).map((date) => ({
      date,
      weekday: this.words.date(date, 'weekday'),
      label: this.words.date(date, 'day'),
    })),
  );

  protected readonly lines = computed(() => {
    const [speaker, wide] = [this.words.speaker(), this.atDesk()];
    return this.rows().map(({ venue, isPart, blocks }) => {
      const cells = this.days().map(({ date, label: day }): Cell => {
        const marks = marksOn(blocks, date, speaker, wide);
        const isFree = marks.length === 0 && venue.active;
        return { date, marks, label: isFree ? speaker.t('diary.book', { venue: venue.name, day }) : '' };
      });
      return { venue, isPart, cells, depth: wide ? Math.max(1, ...cells.map(({ marks }) => marks.length)) : null };
    });
  });

  protected follow(venue: string, { cell: { date, marks }, mark }: CellTap): void {
    // A finger cannot pick one of several marks, so for it the whole cell leads to its day.
    const meant = marks.length === 1 ? marks[0] : !matchMedia('(pointer: coarse)').matches && mark;
    if (meant) this.openHolder.emit({ holderId: meant.holderId, venue, date });
    else (marks.length > 0 ? this.openDay : this.book).emit({ venue, date });
  }
}
