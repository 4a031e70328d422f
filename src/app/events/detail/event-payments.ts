import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { paymentState } from '../../../rules/booking/payment-words';
import { duePayments } from '../../../rules/booking/payments';
import { currentBill, type EventFile } from '../../../rules/records/event-file';
import type { Row } from '../../../rules/records/records';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { AccountView } from '../payments/account-view';

/** It shows no figure until the event has a payment or a bill. */
@Component({
  selector: 'app-event-payments',
  imports: [IonButton, RouterLink, AccountView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let link = ['/event', event().id, 'payments'];
    <div class="heading">
      <h3>{{ words.t('payments.heading') }}</h3>
      <ion-button fill="clear" [routerLink]="link">
        {{ words.t(file().payments.length > 0 ? 'payments.action.open' : 'payments.action.add') }}
      </ion-button>
    </div>
    @if (inUse(); as file) {
      <app-account [file]="file" />
    } @else {
      <p class="row muted">{{ words.t('payments.noneYet') }}</p>
    }
    @if (nextDue(); as due) {
      <a class="row wraps" [routerLink]="link">
        <span class="grow">{{ words.say(due.state) }}</span>
        @if (due.isOverdue) {
          <span class="stamp danger">{{ words.t('payments.overdue') }}</span>
        }
        <span class="amount">{{ words.amount(due.amount) }}</span>
      </a>
    }
  `,
  styleUrl: './section.css',
})
export class EventPayments {
  readonly event = input.required<Row<'Event'>>();
  readonly file = input.required<EventFile>();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  protected readonly inUse = computed(() => {
    const file = { ...this.file(), event: this.event() };
    return file.payments.length > 0 || currentBill(file) ? file : undefined;
  });
  protected readonly nextDue = computed(() => {
    const [due] = duePayments(this.file());
    return (
      due && {
        amount: due.amount,
        state: paymentState({ ...due, receivedDate: null }),
        isOverdue: due.dueDate < this.hotel.today().date,
      }
    );
  });
}
