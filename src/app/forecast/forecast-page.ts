import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { shownStatus } from '../../rules/event-status';
import { forecastMonths, splitBy, WEIGHT_PERCENT, weightedTotal } from '../../rules/forecast';
import { sum } from '../../rules/money';
import { formatDate } from '../../rules/property-time';
import { counted, EVENT_STATUSES } from '../../rules/vocabulary';
import { Hotel } from '../data/hotel';
import { AmountPipe } from '../ui/amount';
import { Page } from '../ui/page';
import { Total } from '../ui/total';
import { ForecastChart } from './forecast-chart';

@Component({
  selector: 'app-forecast-page',
  imports: [Page, ForecastChart, RouterLink, AmountPipe, Total],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './forecast-page.html',
  styles: `
    .in-column {
      min-width: 5.75rem;
      text-align: end;
    }
  `,
})
export class ForecastPage {
  protected readonly hotel = inject(Hotel);
  private readonly router = inject(Router);

  protected readonly months = computed(() =>
    forecastMonths(this.hotel.events(), this.hotel.today(), this.hotel.zone()).map(({ date, events }) => ({
      events,
      byStatus: splitBy(events, ({ status }) => status),
      count: counted(events.length, 'event'),
      total: weightedTotal(events),
      url: `/month/${date.slice(0, 7)}`,
      name: formatDate(date, 'MMMM YYYY'),
      label: formatDate(date, 'MMM'),
    })),
  );
  private readonly events = computed(() => this.months().flatMap(({ events }) => events));
  protected readonly total = computed(() => sum(this.months().map(({ total }) => total)));

  protected readonly byStatus = computed(() => {
    const today = this.hotel.today();
    const totals = splitBy(this.events(), (event) => shownStatus(event, today));
    return (['completed', 'definite', 'tentative', 'hold'] as const)
      .filter((status) => status !== 'completed' || totals.has(status))
      .map((status) => ({
        status,
        label: EVENT_STATUSES[status],
        weight: WEIGHT_PERCENT[status === 'completed' ? 'definite' : status],
        total: totals.get(status) ?? 0n,
      }));
  });

  protected readonly byType = computed(() =>
    [...splitBy(this.events(), ({ typeId }) => typeId)]
      .map(([typeId, total]) => ({ typeId, label: this.hotel.nameOf(typeId) || 'No type', total }))
      .sort((a, b) => Number(b.total - a.total)),
  );

  protected openMonth(index: number): void {
    void this.router.navigate([this.months()[index]?.url]);
  }
}
