import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { mayAcknowledge, mayApprove } from '../../rules/records/permissions';
import { DEPARTMENTS } from '../../rules/words/vocabulary';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { Segments } from '../ui/segments';
import { datingBlock, periodsAround, upcomingThenPast } from '../ui/upcoming';
import { dispatchedOrders, submissionsOf, waitingFor } from './order-lists';
import { OrderRow } from './order-row';

const LISTS = {
  waiting: { label: 'To approve', empty: 'No orders are waiting for your approval.' },
  submitted: {
    label: 'Sent by me',
    empty: 'Orders that you submit for approval appear here. Generate one from its event.',
  },
  dispatched: { label: 'Dispatched', empty: 'No orders have been dispatched yet. Approved orders appear here.' },
};
type List = keyof typeof LISTS;

@Component({
  selector: 'app-approvals-page',
  imports: [Page, PagedList, OrderRow, Segments],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page heading="Approvals" [loading]="!hotel.complete()">
      <div class="column stack">
        @if (offered().length > 1) {
          <app-segments
            aria-label="Orders shown"
            [choices]="choices()"
            [value]="list()"
            (valueChange)="chosen.set($event)"
          />
        } @else {
          <p class="muted">Orders for {{ departments[hotel.me().department] }}</p>
          @if (offline()) {
            <p class="message caution">Offline: these orders may have changed since this device last synced.</p>
          }
        }
        <app-paged-list [items]="orders()" [query]="list()" [groupOf]="periods()">
          <ng-template let-order>
            <app-order-row [order]="order" />
          </ng-template>
        </app-paged-list>
        @if (orders().length === 0) {
          <p class="empty">{{ lists[list()].empty }}</p>
        }
      </div>
    </app-page>
  `,
})
export class ApprovalsPage {
  protected readonly hotel = inject(Hotel);
  protected readonly offline = inject(Connection).offline;
  protected readonly lists = LISTS;
  protected readonly departments = DEPARTMENTS;
  protected readonly chosen = signal<List | undefined>(undefined);

  protected readonly offered = computed((): [List, ...List[]] => {
    const { role } = this.hotel.me();
    if (mayAcknowledge(role)) return ['dispatched'];
    return mayApprove(role) ? ['waiting', 'submitted', 'dispatched'] : ['submitted', 'dispatched'];
  });
  protected readonly choices = computed(() => this.offered().map((value) => ({ value, label: LISTS[value].label })));
  protected readonly list = computed(() => this.offered().find((list) => list === this.chosen()) ?? this.offered()[0]);

  protected readonly orders = computed(() => {
    const [me, { summaries }, today] = [this.hotel.me(), this.hotel.view(), this.hotel.today()];
    const pick = {
      waiting: () => waitingFor(me, summaries, today),
      submitted: () => submissionsOf(me, summaries),
      dispatched: () => dispatchedOrders(summaries),
    };
    const dated = pick[this.list()]().map((order) => Object.assign({}, order, datingBlock(order.blocks, today)));
    return upcomingThenPast(dated, today);
  });
  protected readonly periods = computed(() => periodsAround(this.hotel.today(), this.hotel.speaker()));
}
