import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { forecastMonths, weightedAmount, weightedTotal } from '../../rules/forecast';
import { formatDate } from '../../rules/property-time';
import { byStart } from '../../rules/records';
import { Hotel } from '../data/hotel';
import { EventRow } from '../ui/event-row';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { Total } from '../ui/total';

@Component({
  selector: 'app-month-page',
  imports: [Page, PagedList, EventRow, Total],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="name()" back="/forecast" [loading]="!hotel.complete()">
      @if (month()) {
        <div class="column">
          <app-total label="Month’s forecast" [amount]="total()" [weighted]="true" />
          <app-paged-list [items]="events()">
            <ng-template let-event><app-event-row [event]="event" [amount]="weightedAmount(event)" /></ng-template>
          </app-paged-list>
          @if (events().length === 0) {
            <p class="empty">Nothing is booked in this month yet.</p>
          }
        </div>
      } @else {
        <p class="empty">The forecast covers this month and the next eleven.</p>
      }
    </app-page>
  `,
})
export class MonthPage {
  protected readonly hotel = inject(Hotel);
  private readonly firstDate = `${inject(ActivatedRoute).snapshot.paramMap.get('month')}-01`;
  protected readonly weightedAmount = weightedAmount;

  protected readonly month = computed(() =>
    forecastMonths(this.hotel.events(), this.hotel.today(), this.hotel.zone()).find(
      ({ date }) => date === this.firstDate,
    ),
  );
  protected readonly name = computed(() => (this.month() ? formatDate(this.firstDate, 'MMMM YYYY') : 'Forecast'));
  protected readonly events = computed(() => [...(this.month()?.events ?? [])].sort(byStart));
  protected readonly total = computed(() => weightedTotal(this.events()));
}
