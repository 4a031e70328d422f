import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { accountOf } from '../../../rules/billing/account';
import { isClosed } from '../../../rules/booking/event-status';
import { paymentState } from '../../../rules/booking/payment-words';
import { duePayments, inDateOrder, isRefund, stillDueOf } from '../../../rules/booking/payments';
import { formatAmount } from '../../../rules/money/money';
import { routedEvent } from '../../booking/routed-event';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { NotHeld } from '../../ui/not-held';
import { Page } from '../../ui/page';
import { AccountView } from './account-view';

@Component({
  selector: 'app-payments-page',
  imports: [IonButton, RouterLink, AccountView, NotHeld, Page],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './payments-page.html',
  styles: `
    li {
      display: grid;
      border-bottom: 1px solid var(--hairline);
    }
    li .row {
      border: 0;
    }
    li ion-button {
      justify-self: start;
      margin-bottom: 0.625rem;
    }
    ul {
      margin: 0;
      padding: 0;
    }
  `,
})
export class PaymentsPage {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  protected readonly routed = routedEvent();

  protected readonly shown = computed(() => {
    const file = this.routed.file();
    if (!file?.event) return undefined;
    const booked = { ...file, event: file.event };
    const account = accountOf(booked, this.hotel.currency());
    const isOff = isClosed(file.event.status);
    const overdue = duePayments(file).filter(({ dueDate }) => dueDate < this.hotel.today().date);
    const stillDue = stillDueOf(file.payments);
    return {
      name: file.event.name,
      file: booked,
      excess: !isOff && stillDue > 0n && stillDue > account.balance ? formatAmount(stillDue - account.balance) : '',
      rows: inDateOrder(file.payments).map((payment) => ({
        ...payment,
        state: paymentState(payment),
        isRefund: isRefund(payment),
        isOverdue: overdue.some(({ id }) => id === payment.id),
      })),
    };
  });
}
