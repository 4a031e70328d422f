import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  type ElementRef,
  inject,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { addDays, timeAtHour } from '../../rules/time/property-time';
import { Language } from '../data/language';
import { blockWords } from './block-words';
import { hoursShown, placeInLanes } from './day-layout';
import type { HeldSlot, Slot, VenueRow } from './diary-layout';
import { VenueLabel } from './venue-label';

const CAPTION_REM = 10;
const TICK_REM = 2.1;

/** The whole day across the screen, so that no booking is out of sight to the side. */
@Component({
  selector: 'app-day-grid',
  imports: [VenueLabel],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[style.--first]': 'shown().from', '[style.--hours]': 'hourCount()', '[style.--step]': 'step()' },
  templateUrl: './day-grid.html',
  styleUrls: ['./grid.css', './day-grid.css'],
})
export class DayGrid {
  readonly date = input.required<string>();
  readonly rows = input.required<VenueRow[]>();
  /** The hours go by all rows, so that they stay as they are when more are drawn. */
  readonly drawn = input.required<number>();
  readonly book = output<Slot>();
  readonly openHolder = output<HeldSlot>();

  protected readonly words = inject(Language);
  private readonly ruler = viewChild.required<ElementRef<HTMLElement>>('ruler');
  private readonly widthInRem = signal(CAPTION_REM * 2);

  protected readonly shown = computed(() =>
    hoursShown(
      this.rows().flatMap(({ blocks }) => blocks),
      this.date(),
    ),
  );
  protected readonly hourCount = computed(() => this.shown().to - this.shown().from);
  private readonly hoursPerRem = computed(() => this.hourCount() / this.widthInRem());
  protected readonly step = computed(() => [1, 3].find((hours) => hours >= TICK_REM * this.hoursPerRem()) ?? 6);
  protected readonly ticks = computed(() =>
    Array.from({ length: Math.floor(this.hourCount() / this.step()) }, (_, index) =>
      this.words.time(timeAtHour(this.shown().from + index * this.step())),
    ),
  );

  protected readonly lines = computed(() => {
    const [date, speaker] = [this.date(), this.words.speaker()];
    const captionHours = Math.max(CAPTION_REM * this.hoursPerRem(), this.hourCount() / 5);
    const day = speaker.date(date, 'day');
    return this.rows()
      .slice(0, this.drawn())
      .map(({ venue, isPart, blocks }) => {
        const placed = placeInLanes(blocks, date, this.shown(), captionHours);
        return {
          venue,
          isPart,
          free: speaker.t('diary.book', { venue: venue.name, day }),
          lanes: Math.max(0, ...placed.map(({ lane }) => lane + 1)),
          marks: placed.map((place) => ({ ...place, ...blockWords(place.block, date, speaker) })),
        };
      });
  });

  constructor() {
    effect((onCleanup) => {
      const ruler = this.ruler().nativeElement;
      const observer = new ResizeObserver(() => {
        const rem = parseFloat(getComputedStyle(document.documentElement).fontSize);
        // It has no width while another screen covers the Diary.
        if (ruler.offsetWidth > 0) this.widthInRem.set(ruler.offsetWidth / rem);
      });
      observer.observe(ruler);
      onCleanup(() => observer.disconnect());
    });
  }

  /** A tap on the venue's name, or a click from the keyboard, names no hour, and takes the form's usual start. */
  protected bookAtPointer(venue: string, { detail, clientX }: MouseEvent): void {
    const { left, width } = this.ruler().nativeElement.getBoundingClientRect();
    if (detail === 0 || clientX < left) return this.book.emit({ venue, date: this.date() });
    const hour = this.shown().from + Math.floor(((clientX - left) / width) * this.hourCount());
    this.book.emit({ venue, date: addDays(this.date(), Math.floor(hour / 24)), start: timeAtHour(hour) });
  }
}
