import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { add } from 'ionicons/icons';
import { mayBook } from '../../rules/records/permissions';
import { counted, EVENT_STATUSES } from '../../rules/words/vocabulary';
import { Hotel } from '../data/hotel';
import { EventRow } from '../ui/event-row';
import { Field } from '../ui/field';
import { type Choice, FieldInput } from '../ui/field-input';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { periodsAround, upcomingThenPast } from '../ui/upcoming';
import { eventsBetween, eventTest, isBackwards } from './event-filter';
import { NoticeList } from '../notices/notice-list';

const filterField = () => new Field('', (value) => ({ value }));
const orAny = (choices: Choice[]): Choice[] => [{ value: '', label: 'Any' }, ...choices];

@Component({
  selector: 'app-events-page',
  imports: [Page, PagedList, EventRow, FieldInput, NoticeList, RouterLink, IonIcon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './events-page.html',
  styles: `
    .new {
      background: var(--ink);
      color: var(--ground);
    }
  `,
})
export class EventsPage {
  protected readonly hotel = inject(Hotel);
  protected readonly addIcon = add;
  protected readonly counted = counted;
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

  protected readonly statuses = orAny(Object.entries(EVENT_STATUSES).map(([value, label]) => ({ value, label })));
  protected readonly types = computed(() =>
    orAny(this.hotel.eventTypes().map(({ id, name }) => ({ value: id, label: name }))),
  );
  protected readonly owners = computed(() =>
    orAny(
      this.hotel
        .users()
        .filter(({ role }) => mayBook(role))
        .map(({ id, displayName }) => ({ value: id, label: displayName })),
    ),
  );

  private readonly test = computed(() => {
    const { status, typeId, ownerId } = this.filters;
    const filter = { status: status.typed(), typeId: typeId.typed(), ownerId: ownerId.typed() };
    return eventTest(this.query(), filter, this.hotel.today());
  });
  private readonly dates = computed(() => ({ from: this.filters.from.typed(), to: this.filters.to.typed() }));
  protected readonly backwards = computed(() => isBackwards(this.dates().from, this.dates().to));
  protected readonly criteria = computed(() => [this.test(), this.dates()]);

  // Sorted apart from the search, so that a keystroke only filters.
  private readonly sorted = computed(() => {
    const clock = { zone: this.hotel.zone(), today: this.hotel.today() };
    return upcomingThenPast(eventsBetween(this.hotel.events(), this.dates(), clock), clock.today);
  });
  protected readonly found = computed(() => this.sorted().filter(this.test()));
  protected readonly periods = computed(() => periodsAround(this.hotel.today(), this.hotel.speaker()));

  protected clearFilters(): void {
    for (const field of Object.values(this.filters)) field.control.reset();
  }
}
