import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Account } from '../../../rules/billing/account';
import { isClosed } from '../../../rules/booking/event-status';
import type { StoredStatus } from '../../../rules/records/vocabulary';
import { message } from '../../../words/message';
import { Language } from '../../data/language';
import { Total } from '../../ui/total';

@Component({
  selector: 'app-account',
  imports: [Total],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <p class="row charge">
      <span class="grow">
        <span>{{ words.t('terms.field.payable') }}</span>
        @if (isClosed(status())) {
          <span class="muted">{{ words.t('payments.onlyAdjustments') }}</span>
        }
      </span>
      <span class="amount">{{ words.amount(account().payable) }}</span>
    </p>
    <p class="row charge">
      <span class="grow">{{ words.t('payments.received') }}</span>
      <span class="amount">{{ words.amount(account().received) }}</span>
    </p>
    <app-total [label]="words.t('payments.balance')" [note]="note()" [amount]="account().balance" />
  `,
})
export class AccountView {
  readonly account = input.required<Account>();
  readonly status = input.required<StoredStatus>();

  protected readonly isClosed = isClosed;
  protected readonly words = inject(Language);
  protected readonly note = computed(() => {
    const { balance, payable } = this.account();
    if (balance < 0n) return message('payments.inClientsFavour');
    return balance === 0n && payable > 0n ? message('payments.settled') : '';
  });
}
