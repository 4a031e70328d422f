import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { isClosed, isOption, shownStatus } from '../../rules/booking/event-status';
import { sum } from '../../rules/money/money';
import { clientKey } from '../../rules/overview/clients';
import type { EventStatus } from '../../rules/records/vocabulary';
import { isUpcoming } from '../../rules/time/property-time';
import { message } from '../../words/message';
import { routedEvent } from '../booking/routed-event';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { EventRow } from '../ui/event-row';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { Total } from '../ui/total';
import { periodIn, upcomingThenPast } from '../ui/upcoming';

const GROUPS = ['completed', 'definite', 'option', 'closed'] as const;

const groupOf = (status: EventStatus) => (isClosed(status) ? 'closed' : isOption(status) ? 'option' : status);

/** Every event of one event's client. */
@Component({
  selector: 'app-client-page',
  imports: [EventRow, Page, PagedList, Total],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="words.t('events.detail.client')" [back]="routed.url" [loading]="!hotel.events()">
      @if (name()) {
        <div class="column">
          <h2 class="title" dir="auto">{{ name() }}</h2>
          @for (total of totals(); track $index) {
            <app-total [label]="total.label" [note]="total.note" [amount]="total.amount" />
          }
          <app-paged-list [items]="rows()" [groupOf]="periods()">
            <ng-template let-row><app-event-row [event]="row.event" [amount]="row.event.total" /></ng-template>
          </app-paged-list>
        </div>
      } @else {
        <p class="empty">{{ words.t('sales.client.none') }}</p>
      }
    </app-page>
  `,
  styles: `
    app-total:not(:last-of-type) {
      border-bottom: 1px solid var(--hairline);
    }
  `,
})
export class ClientPage {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  protected readonly routed = routedEvent();

  protected readonly name = computed(() => this.routed.file()?.event?.clientName ?? '');
  private readonly events = computed(() => {
    const key = clientKey(this.name());
    return this.hotel.events()?.filter(({ clientName }) => clientKey(clientName) === key) ?? [];
  });
  protected readonly rows = computed(() =>
    this.events()
      .map((event) => ({ event, start: event.start, upcoming: isUpcoming(event, this.hotel.today()) }))
      .sort(upcomingThenPast),
  );
  protected readonly periods = computed(() => periodIn(this.hotel.speaker()));
  protected readonly totals = computed(() =>
    GROUPS.flatMap((group) => {
      const events = this.events().filter((event) => groupOf(shownStatus(event, this.hotel.today())) === group);
      if (events.length === 0) return [];
      return {
        label: message(`sales.client.${group}`),
        note: message('sales.client.events', { count: events.length }),
        amount: sum(events.map(({ total }) => total)),
      };
    }),
  );
}
