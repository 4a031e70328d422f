import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { weightedAmount } from '../../rules/overview/forecast';
import { byStart } from '../../rules/records/records';
import { Language } from '../data/language';
import { EventRow } from '../ui/event-row';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { Total } from '../ui/total';
import { Forecast } from './forecast';

@Component({
  selector: 'app-month-page',
  imports: [Page, PagedList, EventRow, Total],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="month()?.name ?? words.t('shell.tab.forecast')" back="/forecast" [loading]="!forecast.year()">
      @if (month(); as month) {
        <div class="column">
          <app-total
            [label]="words.t('diary.forecast.month')"
            [note]="words.t('diary.forecast.weighted')"
            [amount]="month.total"
          />
          <app-paged-list [items]="events()">
            <ng-template let-event><app-event-row [event]="event" [amount]="weightedAmount(event)" /></ng-template>
          </app-paged-list>
          @if (events().length === 0) {
            <p class="empty">{{ words.t('diary.forecast.noneInMonth') }}</p>
          }
        </div>
      } @else {
        <p class="empty">{{ words.t('diary.forecast.reach') }}</p>
      }
    </app-page>
  `,
})
export class MonthPage {
  protected readonly words = inject(Language);
  protected readonly forecast = inject(Forecast);
  private readonly url = `/month/${inject(ActivatedRoute).snapshot.paramMap.get('month')}`;
  protected readonly weightedAmount = weightedAmount;

  protected readonly month = computed(() => this.forecast.year()?.months.find(({ url }) => url === this.url));
  protected readonly events = computed(() => this.month()?.events.toSorted(byStart) ?? []);
}
