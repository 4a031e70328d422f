import { computed, inject, Injectable } from '@angular/core';
import { shownStatus } from '../../rules/booking/event-status';
import { forecastMonths, splitBy, WEIGHT_PERCENT, weightedTotal } from '../../rules/money/forecast';
import { sum } from '../../rules/money/money';
import { formatDate } from '../../rules/time/property-time';
import { counted, EVENT_STATUSES } from '../../rules/words/vocabulary';
import { Hotel } from '../data/hotel';

/** The figures of the Forecast and of its months' screens. */
@Injectable({ providedIn: 'root' })
export class Forecast {
  private readonly hotel = inject(Hotel);

  readonly months = computed(() =>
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
  readonly total = computed(() => sum(this.months().map(({ total }) => total)));

  readonly byStatus = computed(() => {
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

  readonly byType = computed(() =>
    [...splitBy(this.events(), ({ typeId }) => typeId)]
      .map(([typeId, total]) => ({ typeId, label: this.hotel.nameOf(typeId) || 'No type', total }))
      .sort((a, b) => Number(b.total - a.total)),
  );
}
