import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { mayAcknowledge, mayApprove } from '../../rules/permissions';
import { DEPARTMENTS } from '../../rules/vocabulary';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { upcomingThenPast } from '../ui/upcoming';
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
  imports: [Page, PagedList, OrderRow],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page heading="Approvals" [loading]="!hotel.complete()">
      <div class="column stack">
        @if (offered().length > 1) {
          <div class="segments" role="radiogroup" aria-label="Orders shown">
            @for (name of offered(); track name) {
              <label>
                <input type="radio" name="order-list" [checked]="list() === name" (change)="chosen.set(name)" />
                {{ lists[name].label }}
              </label>
            }
          </div>
        } @else {
          <p class="muted">Orders for {{ departments[hotel.me().department] }}</p>
          @if (offline()) {
            <p class="message caution">Offline: these orders may have changed since this device last synced.</p>
          }
        }
        <app-paged-list [items]="rows()" [query]="list()">
          <ng-template let-order>
            @if (order === orders().upcoming[0] || order === orders().past[0]) {
              <h2 class="divider">{{ order === orders().past[0] ? 'Past' : 'Upcoming' }}</h2>
            }
            <app-order-row [order]="order" />
          </ng-template>
        </app-paged-list>
        @if (rows().length === 0) {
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
  protected readonly list = computed(() => this.offered().find((list) => list === this.chosen()) ?? this.offered()[0]);

  protected readonly orders = computed(() => {
    const [me, { summaries }, today] = [this.hotel.me(), this.hotel.view(), this.hotel.today()];
    const pick = {
      waiting: () => waitingFor(me, summaries, today),
      submitted: () => submissionsOf(me, summaries),
      dispatched: () => dispatchedOrders(summaries),
    };
    return upcomingThenPast(pick[this.list()](), today);
  });
  protected readonly rows = computed(() => this.orders().upcoming.concat(this.orders().past));
}
