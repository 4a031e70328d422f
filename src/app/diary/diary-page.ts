import { NgTemplateOutlet } from '@angular/common';
import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronBack, chevronForward } from 'ionicons/icons';
import {
  addDays,
  FIRST_DATE,
  formatDate,
  isSupportedDate,
  LAST_DATE,
  mondayOf,
  timeAtHour,
} from '../../rules/time/property-time';
import { OPEN_STATUSES } from '../../rules/words/vocabulary';
import { Hotel } from '../data/hotel';
import { Page } from '../ui/page';
import { Segments } from '../ui/segments';
import { WhenSeen } from '../ui/when-seen';
import { blocksOn, daySpan, HOURS_SHOWN, placeInLanes, venueRows, weekSpan } from './diary-layout';

const FIRST_HOUR_IN_SIGHT = 8;
const VENUES_AT_A_TIME = 6;

@Component({
  selector: 'app-diary-page',
  imports: [Page, WhenSeen, RouterLink, IonIcon, Segments, NgTemplateOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './diary-page.html',
  styleUrl: './diary-page.css',
})
export class DiaryPage {
  protected readonly hotel = inject(Hotel);
  private readonly router = inject(Router);
  private readonly scroller = viewChild<ElementRef<HTMLElement>>('scroller');

  protected readonly icons = { chevronBack, chevronForward };
  protected readonly limits = { FIRST_DATE, LAST_DATE };
  protected readonly modes = [
    { value: 'day', label: 'Day' },
    { value: 'week', label: 'Week' },
  ] as const;
  protected readonly legend = Object.entries(OPEN_STATUSES);
  protected readonly hours = Array.from({ length: HOURS_SHOWN }, (_, hour) => timeAtHour(hour));

  protected readonly mode = signal<'day' | 'week'>('week');
  private readonly chosenDate = signal<string | undefined>(undefined);
  protected readonly date = computed(() => this.chosenDate() ?? this.hotel.today().date);
  protected readonly dayLabel = computed(() => formatDate(this.date(), 'ddd D MMM'));

  private readonly monday = computed(() => mondayOf(this.date()));
  private readonly span = computed(() =>
    this.mode() === 'week' ? weekSpan(this.monday(), this.hotel.zone()) : daySpan(this.date(), this.hotel.zone()),
  );
  protected readonly loading = computed(() => !this.hotel.covers(this.span()));
  private readonly allRows = computed(() =>
    venueRows(this.hotel.venues(), this.hotel.events(), this.span(), {
      zone: this.hotel.zone(),
      today: this.hotel.today(),
    }),
  );

  /** Scripts without spaces break anywhere, so only alphabets count. */
  protected readonly longestWord = computed(() =>
    this.hotel
      .venues()
      .flatMap(({ name }) => name.match(/[\p{LC}\p{sc=Arabic}\p{sc=Hebrew}]+/gu) ?? [])
      .reduce((longest, word) => Math.max(longest, word.length), 0),
  );

  /** Venues are drawn as they are scrolled to, so that a large hotel's week turns as quickly as a small one's. */
  protected readonly venuesDrawn = signal(VENUES_AT_A_TIME);
  private readonly rows = computed(() => this.allRows().slice(0, this.venuesDrawn()));
  protected readonly moreVenues = computed(() => this.allRows().length > this.venuesDrawn());

  protected readonly days = computed(() =>
    Array.from({ length: 7 }, (_, index) => addDays(this.monday(), index)).map((date) => ({
      date,
      label: formatDate(date, 'ddd D MMM'),
    })),
  );
  protected readonly week = computed(() =>
    this.rows().map(({ venue, blocks }) => ({
      venue,
      cells: this.days().map((day) => ({ day, blocks: blocksOn(blocks, day.date) })),
    })),
  );
  protected readonly day = computed(() =>
    this.rows().map(({ venue, blocks }) => {
      const placed = placeInLanes(blocks, this.date());
      return { venue, placed, lanes: Math.max(0, ...placed.map(({ lane }) => lane)) + 1 };
    }),
  );

  /** Counts the times that the user has asked to see a particular day. */
  private readonly jumps = signal(0);

  constructor() {
    afterRenderEffect(() => {
      const scroller = this.scroller()?.nativeElement;
      this.jumps();
      const column =
        this.mode() === 'day'
          ? FIRST_HOUR_IN_SIGHT
          : untracked(() => this.days().findIndex(({ date }) => date === this.date()));
      // Ionic attaches a page's content a frame after Angular has drawn it.
      requestAnimationFrame(() => {
        const headers = scroller?.querySelectorAll<HTMLElement>('.head');
        scroller?.scrollTo({ left: (headers?.[column]?.offsetLeft ?? 0) - (headers?.[0]?.offsetLeft ?? 0) });
      });
    });
  }

  protected drawMoreVenues(): void {
    this.venuesDrawn.update((count) => count + VENUES_AT_A_TIME);
  }

  protected step(direction: 1 | -1): void {
    const date = addDays(this.date(), direction * (this.mode() === 'week' ? 7 : 1));
    if (isSupportedDate(date)) this.chosenDate.set(date);
  }

  protected jumpTo(date: string): void {
    // A date input reports every half-typed year.
    if (!isSupportedDate(date)) return;
    this.chosenDate.set(date === this.hotel.today().date ? undefined : date);
    this.jumps.update((count) => count + 1);
  }

  protected showDay(date: string): void {
    this.jumpTo(date);
    this.mode.set('day');
  }

  protected openEvent(eventId: string): void {
    void this.router.navigate(['/event', eventId]);
  }

  protected book(venue: string, date: string, start?: string): void {
    void this.router.navigate(['/book'], { queryParams: { venue, date, start } });
  }

  /** A click from the keyboard has no position, and takes the form's usual start. */
  protected bookAtPointer(venueId: string, { detail, offsetX, currentTarget }: MouseEvent): void {
    if (detail === 0) return this.book(venueId, this.date());
    const hour = Math.floor((offsetX / (currentTarget as HTMLElement).offsetWidth) * HOURS_SHOWN);
    this.book(venueId, addDays(this.date(), Math.floor(hour / 24)), timeAtHour(hour));
  }
}
