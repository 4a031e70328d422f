import { ENGLISH } from '../../rules/words/speaker';
import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { departmentNames, NUMBER_PENDING } from '../../rules/orders/orders';
import { mayAcknowledge } from '../../rules/records/permissions';
import type { OrderBrief } from '../../rules/orders/order-brief';
import { Hotel } from '../data/hotel';
import { DateMark } from '../ui/date-mark';
import { isolated } from '../ui/direction';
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
        <span class="muted">
          {{ brief.number ?? numberPending }} · Revision {{ brief.revision }} · {{ brief.pax }} pax
        </span>
        <span class="muted marks">
          <app-order-stamps [orderId]="brief.id" [state]="brief.state" [reworded]="inboxStamp()" />
          {{ remark() }}
        </span>
      </span>
    </a>
  `,
})
export class OrderRow {
  readonly order = input.required<OrderBrief>();

  protected readonly hotel = inject(Hotel);
  protected readonly numberPending = ENGLISH.say(NUMBER_PENDING);
  /** A department reads an order's state as what it has to do. */
  protected readonly inboxStamp = computed(() => {
    const [{ role, department }, { state, awaited }] = [this.hotel.me(), this.order()];
    if (!mayAcknowledge(role)) return undefined;
    if (state === 'outdated') return { text: 'Outdated: changes pending', tone: 'danger' };
    if (state !== 'dispatched') return undefined;
    return awaited.includes(department)
      ? { text: 'To acknowledge', tone: 'caution' }
      : { text: 'Acknowledged', tone: 'good' };
  });
  protected readonly remark = computed(() => {
    const { state, awaited, submittedBy, comment } = this.order();
    if (state === 'submitted') return `by ${isolated(this.hotel.nameOf(submittedBy))}`;
    if (state === 'rejected') return isolated(comment ?? '');
    return state === 'dispatched' ? `Waiting for ${departmentNames(awaited)}` : '';
  });
}
