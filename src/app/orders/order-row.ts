import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { departmentNames, NUMBER_PENDING } from '../../rules/orders';
import { mayAcknowledge } from '../../rules/permissions';
import type { OrderBrief } from '../../rules/summary';
import { Hotel } from '../data/hotel';
import { DateMark } from '../ui/date-mark';
import { OrderStamps } from '../ui/order-stamps';

@Component({
  selector: 'app-order-row',
  imports: [RouterLink, DateMark, OrderStamps],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let brief = order();
    <a class="row" [routerLink]="['/order', brief.eventId, brief.id]">
      <app-date-mark [instant]="brief.start" />
      <span class="grow">
        <strong>{{ brief.eventName }}</strong>
        <span class="muted"
          >{{ brief.number ?? numberPending }} · Revision {{ brief.revision }} · {{ brief.pax }} pax</span
        >
        <span class="muted marks">
          @if (inbox() && brief.state === 'outdated') {
            <span class="stamp outdated">Outdated: changes pending</span>
          } @else if (inbox() && brief.state === 'dispatched' && brief.awaited.includes(hotel.me().department)) {
            <span class="stamp caution">To acknowledge</span>
          } @else {
            <app-order-stamps [orderId]="brief.id" [state]="brief.state" />
          }
          {{ remark() }}
        </span>
      </span>
    </a>
  `,
})
export class OrderRow {
  readonly order = input.required<OrderBrief>();

  protected readonly hotel = inject(Hotel);
  protected readonly numberPending = NUMBER_PENDING;
  protected readonly inbox = computed(() => mayAcknowledge(this.hotel.me().role));
  protected readonly remark = computed(() => {
    const { state, awaited, submittedBy, comment } = this.order();
    if (state === 'submitted') return `by ${this.hotel.nameOf(submittedBy)}`;
    if (state === 'rejected') return comment;
    return state === 'dispatched' ? `Waiting for ${departmentNames(awaited)}` : '';
  });
}
