import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
  Injector,
  signal,
  untracked,
} from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { searchSharp } from 'ionicons/icons';
import { Ranking } from '../../rules/booking/ranks';
import { mayManage } from '../../rules/records/permissions';
import { OPEN_STATUSES } from '../../rules/records/vocabulary';
import { mondayOf, overlaps } from '../../rules/time/property-time';
import { message } from '../../words/message';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { DaySheetView } from '../orders/day-sheet-view';
import { atDesk } from '../ui/at-desk';
import { DateStepper } from '../ui/date-stepper';
import { hasBeenPainted } from '../ui/first-paint';
import { Page } from '../ui/page';
import { Segments } from '../ui/segments';
import { WhenSeen } from '../ui/when-seen';
import { DayGrid } from './day-grid';
import {
  closureBlocks,
  daySpan,
  type HeldSlot,
  listVenues,
  monthSpan,
  seasonOf,
  seasonSpan,
  type Slot,
  venueRows,
  weekSpan,
} from './diary-layout';
import { longestWord } from './longest-word';
import { MonthGrid } from './month-grid';
import { WeekGrid } from './week-grid';

const VIEWS = ['day', 'week', 'month', 'sheet'] as const;
const MORE_VENUES = 16;

/** About as many rows as fit between the controls and the tabs. If more do, the end of the list is seen and they follow. */
const screenful = (atDesk: boolean, isMonth: boolean): number =>
  Math.max(1, Math.ceil((innerHeight - (atDesk ? 150 : 240)) / (isMonth && !atDesk ? 48 : 44)));

@Component({
  selector: 'app-diary-page',
  imports: [
    IonIcon,
    IonButton,
    Page,
    WhenSeen,
    RouterLink,
    Segments,
    DateStepper,
    WeekGrid,
    DayGrid,
    MonthGrid,
    DaySheetView,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './diary-page.html',
  styleUrl: './diary-page.css',
})
export class DiaryPage {
  protected readonly words = inject(Language);
  protected readonly findIcon = searchSharp;
  protected readonly hotel = inject(Hotel);
  private readonly router = inject(Router);
  private readonly injector = inject(Injector);
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly atDesk = atDesk();
  protected readonly painted = hasBeenPainted();

  protected readonly views = VIEWS.map((value) => ({ value, label: message(`diary.view.${value}`) }));
  protected readonly statuses = OPEN_STATUSES;

  protected readonly view = signal<(typeof VIEWS)[number]>('week');
  protected readonly sheetSpan = signal<'day' | 'week'>('day');
  protected readonly unit = computed(() => {
    const view = this.view();
    return view === 'sheet' ? this.sheetSpan() : view;
  });

  /** Undefined while the Diary follows today. */
  private readonly chosenDate = signal<string | undefined>(undefined);
  protected readonly date = computed(() => this.chosenDate() ?? this.hotel.today().date);
  protected readonly monday = computed(() => mondayOf(this.date()));

  private readonly span = computed(() => {
    const [unit, zone] = [this.unit(), this.hotel.zone()];
    if (unit === 'week') return weekSpan(this.monday(), zone);
    return (unit === 'day' ? daySpan : monthSpan)(this.date(), zone);
  });
  private readonly events = computed(() => this.hotel.eventsAround(this.span()));
  protected readonly loading = computed(() => !this.events());
  private readonly venues = computed(() => listVenues(this.hotel.venues()));
  protected readonly divisible = computed(() => this.venues().some(({ isPart }) => isPart));
  private readonly season = computed(() => seasonOf(this.date()));
  /** Spares most turns of the week a pass over all of the hotel's events. */
  private readonly nearby = computed(() => {
    const span = seasonSpan(this.season());
    return this.events()?.filter((event) => overlaps(event, span)) ?? [];
  });
  private readonly closures = computed(() => closureBlocks(this.hotel.closures(), this.span(), this.hotel.zone()));
  protected readonly mayClose = computed(() => mayManage(this.hotel.me().role));
  protected readonly rows = computed(() => {
    // A month has no room for ranks. Whatever changes one renews the events too, and opening an event redraws nothing.
    const ranking = this.view() === 'month' ? undefined : new Ranking(untracked(this.hotel.view).records);
    return venueRows(this.venues(), this.nearby(), this.span(), this.hotel.today(), ranking, this.closures());
  });
  protected readonly showsRanks = computed(
    () => this.view() === 'week' && this.rows().some(({ blocks }) => blocks.some(({ rank }) => rank)),
  );
  protected readonly showsClosures = computed(() => this.view() === 'month' && this.closures().length > 0);

  protected readonly longestWord = computed(() =>
    Math.max(...this.hotel.venues().map(({ name }) => longestWord(name))),
  );

  /** Venues are drawn as they are scrolled to, so that a large hotel's week turns as quickly as a small one's. */
  protected readonly drawn = computed(() => screenful(this.atDesk(), this.view() === 'month') + this.scrolledTo());
  private readonly scrolledTo = signal(0);
  protected readonly drawnRows = computed(() => this.rows().slice(0, this.drawn()));

  protected drawMoreVenues(): void {
    this.scrolledTo.update((count) => count + MORE_VENUES);
  }

  protected jumpTo(date: string): void {
    this.chosenDate.set(date === this.hotel.today().date ? undefined : date);
  }

  protected zoomIn(view: 'day' | 'week', { date, venue }: { date: string; venue?: string }): void {
    this.jumpTo(date);
    this.view.set(view);
    afterNextRender(() => this.focusRow(venue), { injector: this.injector });
  }

  private focusRow(venueId: string | undefined): void {
    const index = this.rows().findIndex(({ venue }) => venue.id === venueId);
    const row = this.host.querySelectorAll<HTMLElement>('.line[role=group]')[index];
    if (!row) return;
    row.tabIndex = -1;
    row.focus({ preventScroll: true });
    row.scrollIntoView({ block: 'center' });
  }

  /** Whoever cannot edit a closure can still hold its room, and the form says for how long it is closed. */
  protected openHolder({ holderId, ...slot }: HeldSlot): void {
    const isClosure = this.closures().some((closure) => closure.holderId === holderId);
    if (isClosure && !this.mayClose()) this.book(slot);
    else void this.router.navigate([isClosure ? '/closure' : '/event', holderId]);
  }

  protected book(slot: Slot): void {
    void this.router.navigate(['/book'], { queryParams: slot });
  }
}
