import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { orderState } from '../../../rules/orders/orders';
import type { EventFile } from '../../../rules/records/event-file';
import type { Row } from '../../../rules/records/records';
import { Language } from '../../data/language';
import { OrderStamps } from '../../ui/order-stamps';
import { EventActions } from './event-actions';

/** The revisions of an event's order, newest first. */
@Component({
  selector: 'app-event-orders',
  imports: [IonButton, RouterLink, OrderStamps],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="heading">
      <h3>{{ words.t('terms.entity.EventOrder') }}</h3>
      @if (!actions.closed() && !actions.billed() && actions.nextStep()?.to !== 'generate') {
        <ion-button fill="clear" (click)="actions.generateOrder(event())">
          {{ words.t(actions.currentOrder() ? 'events.order.revise' : 'events.order.generate') }}
        </ion-button>
      }
    </div>
    @for (order of orders(); track order.id) {
      <a class="row" [routerLink]="['/order', event().id, order.id]">
        <span class="grow">
          <strong>{{ order.number ?? words.t('rules.order.numberPending') }}</strong>
          <span class="marks">
            <span class="muted">{{ words.t('rules.order.unnumbered', { revision: order.revision }) }}</span>
            <app-order-stamps [orderId]="order.id" [state]="order.state" />
          </span>
        </span>
      </a>
    } @empty {
      <p class="row muted">{{ words.t('events.order.none') }}</p>
    }
  `,
  styleUrl: './section.css',
})
export class EventOrders {
  readonly event = input.required<Row<'Event'>>();
  readonly file = input.required<EventFile>();

  protected readonly words = inject(Language);
  protected readonly actions = inject(EventActions);
  protected readonly orders = computed(() => {
    const { orders, acknowledgements } = this.file();
    return orders.map((order) => ({ ...order, state: orderState(order, acknowledgements) })).reverse();
  });
}
