import { ChangeDetectionStrategy, Component, computed, inject, linkedSignal, type Signal, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { addSharp } from 'ionicons/icons';
import { totalsOf } from '../../rules/overview/survey';
import { message } from '../../words/message';
import { Hotel, type ListedEvent } from '../data/hotel';
import { Language } from '../data/language';
import { ExportEvents } from '../export/export-events';
import { NoticeList } from '../notices/notice-list';
import { atDesk } from '../ui/at-desk';
import { EventRow } from '../ui/event-row';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { rowsInOrder, startingWith } from '../ui/rows';
import { SearchBox } from '../ui/search-box';
import { periodIn, upcomingThenPast } from '../ui/upcoming';
import { byColumn, type Sorting } from './list/event-columns';
import {
  betweenDates,
  datedEvent,
  eventsFound,
  eventsMatching,
  filtersInUse,
  isBackwards,
  NO_FILTER,
  type Search,
} from './list/event-filter';
import { EventTable } from './list/event-table';
import { FilterFields } from './list/filter-fields';
import { listedTotal } from './list/listed-total';
import { ToDoLine } from './to-do/to-do-line';

@Component({
  selector: 'app-events-page',
  imports: [
    IonIcon,
    IonButton,
    Page,
    PagedList,
    EventRow,
    FilterFields,
    NoticeList,
    RouterLink,
    EventTable,
    ExportEvents,
    SearchBox,
    ToDoLine,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './events-page.html',
  styles: `
    app-search-box {
      flex-basis: 9rem;
    }
    .tally {
      flex: 1 1 10rem;
    }
  `,
})
export class EventsPage {
  protected readonly hotel = inject(Hotel);
  protected readonly words = inject(Language);
  protected readonly addIcon = addSharp;
  protected readonly atDesk = atDesk();
  protected readonly sorting = signal<Sorting | undefined>(undefined);
  /** A first download can take a while, so its events are listed as they arrive. */
  protected readonly loading = computed(
    () => !this.hotel.events() && (this.hotel.view().downloaded === null || this.hotel.eventsSoFar().length === 0),
  );
  protected readonly query = signal('');
  protected readonly filtersOpen = signal(false);
  protected readonly filter = signal(NO_FILTER);
  protected readonly filtersInUse = computed(() => filtersInUse(this.filter()));
  protected readonly backwards = computed(() => isBackwards(this.filter()));
  protected readonly criteria = computed(() => [this.query(), this.filter()]);

  private readonly filtered = computed(() =>
    eventsMatching(this.hotel.eventsSoFar(), this.filter(), { today: this.hotel.today(), zone: this.hotel.zone() }),
  );
  private readonly found = this.searchOf(this.filtered);
  /** With no filter, what is known of the whole hotel spares going through its past. */
  private readonly survey = computed(() => (this.filtersInUse() === 0 ? this.hotel.survey() : undefined));
  private readonly foundSoon = this.searchOf(() => this.survey()?.soon ?? []);
  protected readonly rows = computed(() => {
    const [today, isBetween] = [this.hotel.today(), betweenDates(this.filter(), this.hotel.zone())];
    const rowOf = (event: ListedEvent) => datedEvent(event, today, isBetween);
    const sorting = this.atDesk() && this.sorting();
    if (!sorting) {
      const all = rowsInOrder(this.found(), rowOf, upcomingThenPast);
      return startingWith(rowsInOrder(this.foundSoon(), rowOf, upcomingThenPast), all);
    }
    const nameOf = (id: string | null) => this.hotel.nameOf(id);
    return rowsInOrder(this.found(), rowOf, byColumn(sorting, { nameOf, today, locale: this.words.speaker().locale }));
  });
  private readonly totalled = computed(() => this.hotel.totalled(this.found()));
  protected readonly exported = computed(() => (this.totalled() ? this.rows() : []));
  protected readonly tally = computed(() => {
    const [count, totalled] = [this.found().length, this.totalled()];
    if (this.backwards()) return [message('events.list.backwards')];
    if (!totalled) return [message('events.list.soFar', { count })];
    const known = this.query() === '' ? this.survey()?.totals : undefined;
    return count > 0 ? listedTotal(count, known ?? totalsOf(totalled)) : [message('events.list.noMatch')];
  });
  protected readonly periods = computed(() => periodIn(this.hotel.speaker()));

  private searchOf(events: () => readonly ListedEvent[]): Signal<readonly ListedEvent[]> {
    return linkedSignal<Search, readonly ListedEvent[]>({
      source: () => ({ events: events(), query: this.query() }),
      computation: eventsFound,
    });
  }
}
