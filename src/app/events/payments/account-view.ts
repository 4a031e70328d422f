import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { accountOf, billMayDiffer } from '../../../rules/billing/account';
import { isClosed } from '../../../rules/booking/event-status';
import type { BookedFile } from '../../../rules/records/event-file';
import { message } from '../../../words/message';
import { Hotel } from '../../data/hotel';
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
        @if (isClosed(file().event.status)) {
          <span class="muted">{{ words.t('payments.onlyAdjustments') }}</span>
        } @else if (mayDiffer()) {
          <span class="muted">{{ words.t('bill.detail.mayDiffer') }}</span>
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
  readonly file = input.required<BookedFile>();

  protected readonly isClosed = isClosed;
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  protected readonly account = computed(() => accountOf(this.file(), this.hotel.currency()));
  protected readonly mayDiffer = computed(() => billMayDiffer(this.file()));
  protected readonly note = computed(() => {
    const { balance, payable } = this.account();
    if (balance < 0n) return message('payments.inClientsFavour');
    return balance === 0n && payable > 0n && !this.mayDiffer() ? message('payments.settled') : '';
  });
}
