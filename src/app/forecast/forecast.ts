import { computed, inject, Injectable } from '@angular/core';
import { shownStatus } from '../../rules/booking/event-status';
import { sum } from '../../rules/money/money';
import { forecastMonths, splitBy, WEIGHT_PERCENT, weightedTotal } from '../../rules/overview/forecast';
import type { EventBrief } from '../../rules/overview/summary';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';

/** The figures of the Forecast and of its months' screens. */
@Injectable({ providedIn: 'root' })
export class Forecast {
  private readonly hotel = inject(Hotel);
  private readonly words = inject(Language);

  /** Undefined until the device holds every event. */
  readonly year = computed(() => {
    const all = this.hotel.events();
    if (!all) return undefined;
    const months = this.monthsOf(all);
    const events = months.flatMap((month) => month.events);
    const total = sum(months.map((month) => month.total));
    return { months, total, byStatus: this.byStatus(events), byType: this.byType(events) };
  });

  private monthsOf(all: readonly EventBrief[]) {
    return forecastMonths(all, this.hotel.today(), this.hotel.zone()).map(({ date, events }) => ({
      events,
      byStatus: splitBy(events, ({ status }) => status),
      total: weightedTotal(events),
      url: `/month/${date.slice(0, 7)}`,
      name: this.words.date(date, 'fullMonthYear'),
      label: this.words.date(date, 'month'),
    }));
  }

  private byStatus(events: readonly EventBrief[]) {
    const today = this.hotel.today();
    const totals = splitBy(events, (event) => shownStatus(event, today));
    return (['completed', 'definite', 'tentative', 'hold'] as const)
      .filter((status) => status !== 'completed' || totals.has(status))
      .map((status) => ({
        status,
        weight: String(WEIGHT_PERCENT[status === 'completed' ? 'definite' : status]),
        total: totals.get(status) ?? 0n,
      }));
  }

  private byType(events: readonly EventBrief[]) {
    return [...splitBy(events, ({ typeId }) => typeId)]
      .map(([typeId, total]) => ({
        typeId,
        label: this.hotel.nameOf(typeId) || this.words.t('diary.forecast.noType'),
        total,
      }))
      .sort((a, b) => Number(b.total - a.total));
  }
}
