import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { OrderState } from '../../rules/orders/orders';
import { message, type Words } from '../../words/message';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';

@Component({
  selector: 'app-order-stamps',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <span class="stamp" [class]="reworded()?.tone ?? shown()">{{ words.say(label()) }}</span>
    @if (pending()) {
      <span class="stamp caution">{{ words.t('terms.pendingSync') }}</span>
    }
  `,
})
export class OrderStamps {
  protected readonly words = inject(Language);
  readonly orderId = input.required<string>();
  readonly state = input.required<OrderState>();
  readonly reworded = input<{ text: Words; tone: string }>();

  private readonly hotel = inject(Hotel);
  protected readonly label = computed(() => this.reworded()?.text ?? message(`terms.orderState.${this.shown()}`));
  protected readonly pending = computed(
    () => this.hotel.isPending(this.orderId()) || this.hotel.acknowledging().has(this.orderId()),
  );
  /** Nothing is dispatched until the approval has reached the server. */
  protected readonly shown = computed(() =>
    this.hotel.isPending(this.orderId()) && this.state() === 'dispatched' ? 'approved' : this.state(),
  );
}
