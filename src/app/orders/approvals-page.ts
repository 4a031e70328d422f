import { ChangeDetectionStrategy, Component, computed, inject, linkedSignal, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { mayAcknowledge, mayApprove } from '../../rules/records/permissions';
import { message } from '../../words/message';
import { Clock } from '../data/clock';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { NoticeList } from '../notices/notice-list';
import { DateStepper } from '../ui/date-stepper';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { Segments } from '../ui/segments';
import { DaySheetView } from './day-sheet-view';
import { dayHeading, type InboxEntry, inboxOf } from './inbox';
import { dispatchedOrders, submissionsOf, waitingFor } from './order-lists';
import { OrderRow } from './order-row';
import { departmentName } from './sheet';

type List = 'waiting' | 'submitted' | 'dispatched' | 'inbox';
type Shown = List | 'daySheet';

@Component({
  selector: 'app-approvals-page',
  imports: [IonButton, Page, PagedList, OrderRow, Segments, DateStepper, DaySheetView, NoticeList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let list = shown();
    <app-page [heading]="words.t('shell.tab.approvals')" [loading]="!hotel.orders()">
      <div class="column stack">
        <app-notice-list tab="approvals" />
        <app-segments
          [attr.aria-label]="words.t('orders.listShown')"
          [choices]="choices()"
          [value]="list"
          (valueChange)="chosen.set($event)"
        />
        @if (forOperations() && offline()) {
          <p class="message caution">{{ words.t('orders.offlineInbox') }}</p>
        }
        @if (list === 'daySheet') {
          <app-date-stepper [(date)]="date" [unit]="span()" />
          <app-day-sheet [date]="date()" [(span)]="span" />
        } @else {
          @if (forOperations()) {
            <p class="muted">{{ words.t('orders.ordersFor', { department: department() }) }}</p>
          }
          <app-paged-list [items]="entries()" [firstRows]="8" [query]="list" [groupOf]="headings()">
            <ng-template let-entry>
              <app-order-row [entry]="entry" [dated]="entry.past || !byDay()" />
            </ng-template>
          </app-paged-list>
          @if (!hotel.orders()?.areAll) {
            <p class="empty">{{ words.t('shell.loading') }}</p>
          } @else if (entries().length === 0) {
            <div class="empty">
              <p>{{ words.t(emptyKeys[list], { department: department() }) }}</p>
              @if (forOperations()) {
                <ion-button fill="outline" (click)="chosen.set('daySheet')">
                  {{ words.t('orders.daySheet.open') }}
                </ion-button>
              }
            </div>
          } @else if (pastEndsAt(); as date) {
            <p class="muted">{{ words.t('orders.notHeldBefore', { date }) }}</p>
          }
        }
      </div>
    </app-page>
  `,
})
export class ApprovalsPage {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  protected readonly offline = inject(Connection).offline;
  private readonly now = inject(Clock).ticks;
  protected readonly emptyKeys = {
    waiting: 'orders.empty.waiting',
    submitted: 'orders.empty.submitted',
    dispatched: 'orders.empty.dispatched',
    inbox: 'orders.empty.inbox',
  } as const;

  protected readonly forOperations = computed(() => mayAcknowledge(this.hotel.me().role));
  protected readonly department = computed(() => departmentName(this.hotel.me().department));
  protected readonly chosen = signal<Shown | undefined>(undefined);
  /** A tablet that stays on in the kitchen turns to each new day. */
  protected readonly date = linkedSignal(() => this.hotel.today().date);
  protected readonly span = signal<'day' | 'week'>('day');

  private readonly offered = computed((): [Shown, ...Shown[]] => {
    if (this.forOperations()) return ['inbox', 'daySheet'];
    return mayApprove(this.hotel.me().role) ? ['waiting', 'submitted', 'dispatched'] : ['submitted', 'dispatched'];
  });
  protected readonly choices = computed(() =>
    this.offered().map((value) => ({
      value,
      label: message(value === 'daySheet' ? 'orders.daySheet.title' : `orders.list.${value}`),
    })),
  );
  protected readonly shown = computed(() => this.offered().find((list) => list === this.chosen()) ?? this.offered()[0]);
  protected readonly byDay = computed(() => this.shown() === 'inbox');

  private readonly orders = computed(() => {
    const [list, me, { ofEvents = [], ofOpenEvents = [] } = {}] = [this.shown(), this.hotel.me(), this.hotel.orders()];
    if (list === 'waiting') return waitingFor(me, ofOpenEvents);
    return list === 'submitted' ? submissionsOf(me, ofEvents) : dispatchedOrders(ofEvents);
  });
  protected readonly entries = computed(() => inboxOf(this.orders(), this.now().toISOString(), this.hotel.zone()));
  /** Only a list with a past says where that ends. */
  protected readonly pastEndsAt = computed(() => {
    const [from, { start }] = [this.hotel.ordersFrom(), this.hotel.today()];
    return from && this.orders().some(({ end }) => end < start) ? from : undefined;
  });
  protected readonly headings = computed(() => {
    const [byDay, today, speaker] = [this.byDay(), this.hotel.today().date, this.words.speaker()];
    return (entry: InboxEntry) =>
      byDay ? dayHeading(entry, today, speaker) : speaker.t(entry.past ? 'shell.past' : 'shell.upcoming');
  });
}
