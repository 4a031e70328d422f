import { computed, inject, Injectable } from '@angular/core';
import { Router } from '@angular/router';
import { clashesOf } from '../../../rules/booking/conflicts';
import { isClosed, nextStatuses, shownStatus } from '../../../rules/booking/event-status';
import { awaitingApproval } from '../../../rules/orders/outdating';
import { changeTo } from '../../../rules/records/changes';
import { currentBill, wholeSpan } from '../../../rules/records/event-file';
import type { Order, Row } from '../../../rules/records/records';
import type { StoredStatus } from '../../../rules/records/vocabulary';
import { message } from '../../../words/message';
import { routedEvent } from '../../booking/routed-event';
import { currentOrderOf } from '../../booking/standing';
import { Clock } from '../../data/clock';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Quotes } from '../../orders/quotes';
import { Attempt } from '../../ui/attempt';
import { Dialogs } from '../../ui/dialogs';
import { JumpQuestion } from '../../ui/jump-question';
import { newTarget } from '../../ui/new-target';
import { offerToClearGuarantees } from '../counts/clear-guarantees';
import { dropStaleRefusal } from '../drop-stale-refusal';
import { orderRequest } from '../order-request';
import { ratesSaves } from '../rates/rates-save';
import { nextStepOf } from './next-step';
import { ReasonQuestion } from './reason-dialog';

/** What can be done on an event's screen. Its parts share one, so that one action runs at a time. */
@Injectable()
export class EventActions {
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly dialogs = inject(Dialogs);
  private readonly jumpQuestion = inject(JumpQuestion);
  private readonly quotes = inject(Quotes);
  private readonly reasonQuestion = inject(ReasonQuestion);
  private readonly now = inject(Clock).ticks;
  private readonly router = inject(Router);
  readonly routed = routedEvent();
  readonly attempt = new Attempt();

  readonly event = computed(() => {
    const file = this.routed.file();
    return file?.event && { ...file.event, ...wholeSpan(file.blocks), billed: !!currentBill(file) };
  });
  readonly closed = computed(() => isClosed(this.event()?.status ?? 'hold'));
  readonly billed = computed(() => !!this.event()?.billed);
  readonly nextStep = computed(() => {
    const file = this.routed.file();
    return file && nextStepOf(file, this.now().toISOString());
  });
  readonly nextStatuses = computed(() => {
    const event = this.event();
    return event && !event.billed ? nextStatuses(shownStatus(event, this.hotel.today())) : [];
  });
  readonly currentOrder = computed(() => {
    const file = this.routed.file();
    return file && currentOrderOf(file);
  });

  constructor() {
    dropStaleRefusal(this.attempt, () => {
      const { event, blocks = [], orders = [] } = this.routed.file() ?? {};
      const clashes = clashesOf(this.hotel.view().records, { id: this.routed.id, status: 'definite', blocks });
      return [event?.status, clashes, orders.length];
    });
  }

  changeStatus(event: Row<'Event'>, to?: StoredStatus): Promise<void> {
    return this.attempt.run(async () => {
      const status = to ?? (this.closed() ? 'hold' : await this.chooseStatus());
      if (!status) return;
      const blocks = this.routed.file()?.blocks ?? [];
      if (!(await this.jumpQuestion.allows({ id: event.id, status, blocks }))) return;
      const reason = status === 'cancelled' || status === 'lost' ? await this.reasonQuestion.ask(status) : {};
      if (!reason) return;
      const cleared = this.closed() ? await offerToClearGuarantees(this.dialogs, this.routed.file()) : [];
      if (!cleared) return;
      await this.connection.save({
        eventId: event.id,
        title: message('events.status.title', { action: message(`events.status.make.${status}`), name: event.name }),
        changes: [...changeTo('Event', event, { status, ...reason, seenStatus: event.status }), ...cleared],
      });
    });
  }

  takeHotelRates(): Promise<void> {
    const file = this.routed.file();
    const saves = file ? ratesSaves(this.hotel.view().records, file, this.hotel.property()?.rates ?? null) : [];
    return this.attempt.run(() => this.connection.save(...saves));
  }

  shareQuote(): Promise<void> {
    return this.attempt.run(() => this.quotes.share(this.routed.id), message('orders.shareFailed'));
  }

  generateOrder(event: Row<'Event'>): Promise<void> {
    return this.attempt.run(async () => {
      const file = this.routed.file();
      if (!file) return;
      const awaiting = awaitingApproval(file);
      if (awaiting && !(await this.mayWithdraw(awaiting))) return;
      const order = newTarget();
      await this.connection.save(orderRequest(order, event, file));
      await this.openOrder(order.id);
    });
  }

  open(...path: string[]): Promise<boolean> {
    return this.router.navigate([this.routed.url, ...path]);
  }

  openOrder(orderId: string): Promise<boolean> {
    return this.router.navigate(['/order', this.routed.id, orderId]);
  }

  private chooseStatus(): Promise<StoredStatus | undefined> {
    return this.dialogs.choose(
      message('events.status.change'),
      this.nextStatuses().map((value) => ({
        value,
        text: message(`events.status.make.${value}`),
        destructive: isClosed(value),
      })),
    );
  }

  private mayWithdraw({ revision, submittedBy }: Order): Promise<boolean> {
    return this.dialogs.confirm({
      header: message('events.order.withdraw.header', { revision }),
      message:
        submittedBy === this.hotel.me().id
          ? message('events.order.withdraw.yours')
          : message('events.order.withdraw.theirs', { sender: this.hotel.nameOf(submittedBy) }),
      confirm: message('events.order.withdraw.confirm'),
      decline: message('events.order.withdraw.decline'),
    });
  }
}
