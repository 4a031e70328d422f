import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Row } from '../../../rules/records/records';
import { Language } from '../../data/language';

/** The revisions of an event's final bill, newest first. */
@Component({
  selector: 'app-event-final-bill',
  imports: [RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="heading">
      <h3>{{ words.t('terms.entity.FinalBill') }}</h3>
    </div>
    @for (bill of newestFirst(); track bill.id) {
      <a class="row" [routerLink]="['/event', bill.eventId, 'bill', bill.id]">
        <span class="grow">
          <strong>{{ words.t('rules.order.unnumbered', { revision: bill.revision }) }}</strong>
          <span class="marks">
            <span class="muted">{{ words.date(bill.signatures.closed.at) }}</span>
            @if (bill.reopened) {
              <span class="stamp">{{ words.t('bill.detail.replaced') }}</span>
            }
          </span>
        </span>
        <span class="amount">{{ words.amount(bill.snapshot.payable) }}</span>
      </a>
    }
  `,
})
export class EventFinalBill {
  readonly bills = input.required<Row<'FinalBill'>[]>();

  protected readonly words = inject(Language);
  protected readonly newestFirst = computed(() => [...this.bills()].reverse());
}
