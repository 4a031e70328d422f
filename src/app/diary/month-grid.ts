import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { atDesk } from '../ui/at-desk';
import { blockWords } from './block-words';
import type { Slot, VenueRow } from './diary-layout';
import { heldWeek, isToBeHad, type MonthDay, SATURDAY, weeksOf } from './month-layout';
import { DESK_SCALE, pathsOf, PHONE_SCALE, viewBoxOf } from './month-paths';
import { type InWeek, type MonthRow, MonthRows } from './month-rows';
import { weekWording } from './month-words';

/** A row grows where a day has more marks than fit. */
const ROW_REM = 1.75;
const MARK_REM = 0.5;

/** A day is too narrow for a finger, so each button is a week of one venue. A desk's pointer can pick a day in it. */
@Component({
  selector: 'app-month-grid',
  imports: [MonthRows],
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
  private readonly atDesk = atDesk();

  protected readonly weeks = computed(() => weeksOf(this.date()));
  protected readonly initials = computed(() =>
    (this.weeks()[0] ?? []).map(({ date }) => this.words.date(date, 'initial')),
  );
  private readonly scale = computed(() => (this.atDesk() ? DESK_SCALE : PHONE_SCALE));

  protected readonly lines = computed((): MonthRow[] => {
    const inWords = weekWording(this.words.speaker());
    const viewBox = viewBoxOf(this.weeks().length, this.scale());
    return this.rows().map(({ venue, isPart, blocks }) => {
      const weeks = this.weeks().map((week) => {
        const days = heldWeek(blocks, week);
        const saturday = days[SATURDAY];
        return {
          days,
          label: inWords(venue.active ? days : days.filter(({ marks }) => marks.length > 0)),
          freeSaturday: venue.active && saturday && isToBeHad(saturday) ? String(saturday.day.number) : '',
        };
      });
      const depth = Math.max(...weeks.flatMap(({ days }) => days.map(({ marks }) => marks.length)));
      const paths = pathsOf(
        weeks.map(({ days }) => days),
        this.scale(),
      );
      return { venue, isPart, weeks, viewBox, paths, height: Math.max(ROW_REM, depth * MARK_REM) };
    });
  });

  protected describe({ event, button, venue, days }: InWeek): void {
    const weekday = this.weekdayAt(event);
    const held = days[weekday];
    if (!held) return;
    const speaker = this.words.speaker();
    const day = speaker.date(held.day.date, 'day');
    const marks = held.marks.map(({ block }) => blockWords(block, held.day.date, speaker).label);
    const isFree = marks.length === 0 && venue.active;
    button.title = isFree ? speaker.t('diary.book', { venue: venue.name, day }) : [day, ...marks].join('\n');
    button.style.setProperty('--pointed', String(weekday));
  }

  protected followInRow({ event, venue, days }: InWeek): void {
    const held = days[this.weekdayAt(event)];
    if (held?.marks.length === 0 && venue.active) return this.book.emit({ venue: venue.id, date: held.day.date });
    const week = days.map(({ day }) => day);
    this.follow(event, week, venue.id);
  }

  protected follow(event: MouseEvent, week: MonthDay[], venue?: string): void {
    const day = week[this.weekdayAt(event)];
    // The week is opened at a day of this month, so that Month leads back here.
    const date = (day ?? week.find(({ inMonth }) => inMonth))?.date ?? this.date();
    (day ? this.openDay : this.openWeek).emit({ venue, date });
  }

  /** -1 for a finger, for the keyboard, whose click has no count, and where days are too narrow to pick. */
  private weekdayAt({ type, detail, clientX, target }: MouseEvent): number {
    const button = (target as Element).closest('button');
    if (!button || !this.atDesk() || matchMedia('(pointer: coarse)').matches || (type === 'click' && detail === 0))
      return -1;
    const { left, width } = button.getBoundingClientRect();
    return Math.floor(((clientX - left) / width) * 7);
  }
}
