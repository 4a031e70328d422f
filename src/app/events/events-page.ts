import { ChangeDetectionStrategy, Component, computed, inject, linkedSignal, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { addSharp } from 'ionicons/icons';
import { mayBook } from '../../rules/records/permissions';
import { EVENT_STATUSES } from '../../rules/records/vocabulary';
import { message } from '../../words/message';
import { choiceOf } from '../booking/choices';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { ExportEvents } from '../export/export-events';
import { NoticeList } from '../notices/notice-list';
import { atDesk } from '../ui/at-desk';
import { EventRow } from '../ui/event-row';
import { Field } from '../ui/field';
import { type Choice, choicesOf, FieldInput } from '../ui/field-input';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { SearchBox } from '../ui/search-box';
import { periodsAround, upcomingThenPast } from '../ui/upcoming';
import { sortedBy, type Sorting } from './list/event-columns';
import {
  type DatedEvent,
  eventsBetween,
  eventsFound,
  eventsMatching,
  isBackwards,
  type Search,
} from './list/event-filter';
import { EventTable } from './list/event-table';
import { listedTotal } from './list/listed-total';
import { ToDoLine } from './to-do/to-do-line';

const filterField = () => new Field('', (value) => ({ value }));
const orAny = (choices: Choice[]): Choice[] => [{ value: '', label: message('events.list.any') }, ...choices];

@Component({
  selector: 'app-events-page',
  imports: [
    IonIcon,
    IonButton,
    Page,
    PagedList,
    EventRow,
    FieldInput,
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
  protected readonly filters = {
    status: filterField(),
    typeId: filterField(),
    ownerId: filterField(),
    from: filterField(),
    to: filterField(),
  };
  protected readonly filtersInUse = computed(
    () => Object.values(this.filters).filter((field) => field.typed() !== '').length,
  );

  protected readonly statuses = orAny(choicesOf(EVENT_STATUSES, (status) => message(`terms.status.${status}`)));
  protected readonly types = computed(() => orAny(this.hotel.eventTypes().map(choiceOf)));
  protected readonly owners = computed(() => {
    const owning = new Set(this.hotel.eventsSoFar().map(({ ownerId }) => ownerId));
    const users = this.hotel.users().filter(({ id, active, role }) => owning.has(id) || (active && mayBook(role)));
    return orAny(users.map(choiceOf));
  });

  private readonly filter = computed(() => {
    const { status, typeId, ownerId } = this.filters;
    return { status: status.typed(), typeId: typeId.typed(), ownerId: ownerId.typed() };
  });
  private readonly dates = computed(() => ({ from: this.filters.from.typed(), to: this.filters.to.typed() }));
  protected readonly backwards = computed(() => isBackwards(this.dates().from, this.dates().to));
  protected readonly criteria = computed(() => [this.query(), this.filter(), this.dates()]);

  // Sorted apart from the search, so that a keystroke only filters.
  private readonly sorted = computed(() => {
    const clock = { zone: this.hotel.zone(), today: this.hotel.today() };
    const rows = upcomingThenPast(eventsBetween(this.hotel.eventsSoFar(), this.dates(), clock), clock.today);
    const sorting = this.atDesk() && this.sorting();
    if (!sorting) return rows;
    const nameOf = (id: string | null) => this.hotel.nameOf(id);
    return sortedBy(rows, sorting, { nameOf, today: clock.today, locale: this.words.speaker().locale });
  });
  private readonly filtered = computed(() => eventsMatching(this.sorted(), this.filter(), this.hotel.today()));
  protected readonly found = linkedSignal<Search, DatedEvent[]>({
    source: () => ({ rows: this.filtered(), query: this.query() }),
    computation: eventsFound,
  });
  protected readonly listed = computed(() => this.hotel.totalled(this.found().map(({ event }) => event)));
  protected readonly tally = computed(() => {
    const [count, listed] = [this.found().length, this.listed()];
    if (this.backwards()) return [message('events.list.backwards')];
    if (!listed) return [message('events.list.soFar', { count })];
    return count > 0 ? listedTotal(listed) : [message('events.list.noMatch')];
  });
  protected readonly periods = computed(() => periodsAround(this.hotel.today(), this.hotel.speaker()));

  protected clearFilters(): void {
    for (const field of Object.values(this.filters)) field.control.reset();
  }
}
