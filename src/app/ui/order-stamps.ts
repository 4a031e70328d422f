import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { ORDER_STATES, type OrderState } from '../../rules/orders/orders';
import { Hotel } from '../data/hotel';

@Component({
  selector: 'app-order-stamps',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <span class="stamp" [class]="reworded()?.tone ?? shown()">{{ reworded()?.text ?? labels[shown()] }}</span>
    @if (pending()) {
      <span class="stamp caution">Pending sync</span>
    }
  `,
})
export class OrderStamps {
  readonly orderId = input.required<string>();
  readonly state = input.required<OrderState>();
  readonly reworded = input<{ text: string; tone: string }>();

  private readonly hotel = inject(Hotel);
  protected readonly labels = ORDER_STATES;
  protected readonly pending = computed(
    () => this.hotel.isPending(this.orderId()) || this.hotel.acknowledging().has(this.orderId()),
  );
  /** Nothing is dispatched until the approval has reached the server. */
  protected readonly shown = computed(() =>
    this.hotel.isPending(this.orderId()) && this.state() === 'dispatched' ? 'approved' : this.state(),
  );
}
