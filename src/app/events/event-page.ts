import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { changeTo } from '../../rules/records/changes';
import { bookingWarnings } from '../../rules/booking/conflicts';
import { wholeSpan } from '../../rules/records/event-file';
import { isClosed, isOption, nextStatuses, shownStatus } from '../../rules/booking/event-status';
import { replacedMoveText, reversionText } from '../../rules/booking/notices';
import { lineAmount } from '../../rules/money/money';
import { NUMBER_PENDING, orderState } from '../../rules/orders/orders';
import { awaitingApproval, whatSenderSees } from '../../rules/orders/outdating';
import { billOf } from '../../rules/money/rates';
import { formatDate, formatDayOf, formatLocalSpan } from '../../rules/time/property-time';
import { lineName } from '../../rules/records/record-source';
import type { Order, Row } from '../../rules/records/records';
import { DEPARTMENTS, joined, type StoredStatus } from '../../rules/words/vocabulary';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { AmountPipe } from '../ui/amount';
import { Attempt } from '../ui/attempt';
import { BillView } from '../ui/bill-view';
import { newTarget } from '../ui/new-target';
import { Dialogs } from '../ui/dialogs';
import { isolated } from '../ui/direction';
import { PiecesPipe, SentencePipe } from '../ui/direction-pipes';
import { EventStamps } from '../ui/event-stamps';
import { Facts, filledIn } from '../ui/facts';
import { NotHeld } from '../ui/not-held';
import { OrderStamps } from '../ui/order-stamps';
import { Page } from '../ui/page';
import { routedEvent } from './routed-event';
import { SaveNotes } from './save-notes';

const MOVES: Record<StoredStatus, string> = {
  hold: 'Make hold',
  tentative: 'Make tentative',
  definite: 'Make definite',
  cancelled: 'Cancel event',
  lost: 'Mark lost',
};

@Component({
  selector: 'app-event-page',
  imports: [Page, RouterLink, AmountPipe, EventStamps, OrderStamps, Facts, NotHeld, BillView, PiecesPipe, SentencePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './event-page.html',
})
export class EventPage {
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly dialogs = inject(Dialogs);
  private readonly router = inject(Router);
  private readonly saveNotes = inject(SaveNotes).latest;
  protected readonly routed = routedEvent();
  protected readonly file = this.routed.file;
  protected readonly attempt = new Attempt();
  protected readonly words = { DEPARTMENTS, NUMBER_PENDING };
  protected readonly lineAmount = lineAmount;
  protected readonly joined = joined;
  protected readonly formatLocalSpan = formatLocalSpan;

  protected readonly event = computed(() => {
    const { event, blocks } = this.file();
    return event && { ...event, ...wholeSpan(blocks) };
  });
  protected readonly closed = computed(() => isClosed(this.event()?.status ?? 'hold'));
  protected readonly bill = computed(() => billOf(this.file(), this.event()?.rates ?? null, this.hotel.currency()));
  protected readonly notes = computed(() =>
    this.saveNotes().eventId === this.routed.id ? this.saveNotes().notes : [],
  );

  protected readonly reversion = computed(() => {
    const { event, blocks } = this.file();
    return event?.reversion && reversionText(this.hotel.view().records, { ...event, blocks }, this.hotel.zone());
  });

  protected readonly warnings = computed(() => {
    const [{ event, blocks }, { records }] = [this.file(), this.hotel.view()];
    if (!event) return [];
    return [
      ...blocks.flatMap(({ replacedMove }) =>
        replacedMove ? replacedMoveText(records, event.name, replacedMove) : [],
      ),
      ...bookingWarnings(records, { ...event, blocks }, this.hotel.zone()),
    ];
  });

  protected readonly facts = computed(() => {
    const event = this.event();
    if (!event) return [];
    return filledIn([
      { label: 'Date', value: event.start && formatDayOf(event.start, this.hotel.zone()) },
      { label: 'Client', value: event.clientName },
      { label: 'Contact', value: event.clientNote },
      { label: 'Type', value: this.hotel.nameOf(event.typeId) },
      { label: 'Pax', value: String(event.pax) },
      { label: 'Option date', value: event.optionDate && isOption(event.status) ? formatDate(event.optionDate) : '' },
      { label: 'Owner', value: this.hotel.nameOf(event.ownerId) },
      { label: 'Billing', value: event.billingNote },
    ]);
  });

  protected readonly moves = computed(() => {
    const event = this.event();
    return event ? nextStatuses(shownStatus(event, this.hotel.today())) : [];
  });

  protected readonly orders = computed(() => {
    const { orders, acknowledgements } = this.file();
    return orders.map((order) => ({ ...order, state: orderState(order, acknowledgements) })).reverse();
  });
  protected readonly currentOrder = computed(() =>
    this.orders().find((order) => !order.outdated && order.status !== 'rejected'),
  );
  /** The departments are still holding an order that no longer describes the event. */
  protected readonly needsRevision = computed(
    () => !this.closed() && this.orders().find((order) => order.status === 'dispatched')?.outdated,
  );

  protected requirementName(line: Row<'EventRequirement'>): string {
    return lineName(this.hotel.view().records, line);
  }

  ionViewDidLeave(): void {
    if (this.notes().length > 0) this.saveNotes.set({ eventId: '', notes: [] });
    this.attempt.problem.set('');
  }

  protected changeStatus(event: Row<'Event'>, to?: StoredStatus): Promise<void> {
    return this.attempt.run(async () => {
      const status = to ?? (this.closed() ? 'hold' : await this.chooseStatus());
      if (!status) return;
      await this.connection.save({
        eventId: event.id,
        title: `${MOVES[status]}: “${event.name}”`,
        changes: changeTo('Event', event, { status }),
      });
    });
  }

  private async chooseStatus(): Promise<StoredStatus | undefined> {
    const options = this.moves().map((value) => ({ value, text: MOVES[value], destructive: isClosed(value) }));
    const status = await this.dialogs.choose('Change status', options);
    if (!status || !isClosed(status)) return status;
    const confirmed = await this.dialogs.confirm({
      header: status === 'lost' ? 'Mark this event as lost?' : 'Cancel this event?',
      message: 'Its venues are released, and every department that has its order sees it as cancelled.',
      confirm: MOVES[status],
      decline: 'Keep event',
    });
    return confirmed ? status : undefined;
  }

  protected generateOrder({ id: eventId, name }: Row<'Event'>): Promise<void> {
    return this.attempt.run(async () => {
      const file = this.file();
      const awaiting = awaitingApproval(file);
      if (awaiting && !(await this.mayWithdraw(awaiting))) return;
      const order = newTarget();
      await this.connection.save({
        eventId,
        title: `Generate an order for “${name}”`,
        changes: changeTo('EventOrder', order, { eventId, seen: whatSenderSees(file) }),
      });
      await this.openOrder(order.id);
    });
  }

  private mayWithdraw({ revision, submittedBy }: Order): Promise<boolean> {
    const sender = submittedBy === this.hotel.me().id ? 'you' : isolated(this.hotel.nameOf(submittedBy));
    return this.dialogs.confirm({
      header: `Withdraw revision ${revision}?`,
      message: `It was submitted by ${sender} and is waiting for approval. A new revision replaces it, and must be submitted again.`,
      confirm: 'Withdraw it',
      decline: 'Keep it',
    });
  }

  protected openOrder(orderId: string): Promise<boolean> {
    return this.router.navigate(['/order', this.routed.id, orderId]);
  }
}
