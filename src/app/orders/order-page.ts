import { ENGLISH } from '../../rules/words/speaker';
import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { changeTo } from '../../rules/records/changes';
import { INPUTS } from '../../rules/records/inputs';
import {
  acknowledgementBy,
  awaitedDepartments,
  orderState,
  orderTitle,
  OWN_ORDER,
  REJECTION_NEEDS_COMMENT,
} from '../../rules/orders/orders';
import { mayAcknowledge, mayApprove, mayBook } from '../../rules/records/permissions';
import type { Change, Order } from '../../rules/records/records';
import { localTimeAt } from '../../rules/time/property-time';
import { DEPARTMENTS } from '../../rules/words/vocabulary';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { buzzApproved } from '../device/haptics';
import { newTarget } from '../ui/new-target';
import { Facts } from '../ui/facts';
import { type AnyField, textField } from '../ui/field';
import { FieldInput } from '../ui/field-input';
import { InputScreen } from '../ui/input-screen';
import { NotHeld } from '../ui/not-held';
import { OrderStamps } from '../ui/order-stamps';
import { Page } from '../ui/page';
import { type OrderSheet, orderSheet, signed } from './order-sheet';
import { SheetView } from './sheet-view';

@Component({
  selector: 'app-order-page',
  imports: [Page, SheetView, OrderStamps, FieldInput, RouterLink, Facts, NotHeld],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './order-page.html',
})
export class OrderPage extends InputScreen {
  private readonly hotel = inject(Hotel);
  protected readonly connection = inject(Connection);
  private readonly address = inject(ActivatedRoute).snapshot.paramMap;
  private readonly file = this.hotel.file(this.address.get('eventId') ?? '');
  protected readonly comment = textField(INPUTS.EventOrder.comment);
  protected readonly ownOrder = ENGLISH.say(OWN_ORDER);
  private readonly rejecting = signal(false);

  protected readonly shown = computed(() => {
    const { orders, acknowledgements } = this.file();
    const order = orders.find(({ id }) => id === this.address.get('orderId'));
    if (!order) return undefined;
    const receipts = order.departments.map((department) => {
      const given = acknowledgementBy(department, order, acknowledgements);
      const signature = given && {
        name: this.hotel.nameOf(given.userId),
        at: localTimeAt(given.at, this.hotel.zone()),
      };
      return { label: DEPARTMENTS[department], value: signed(signature) || 'Not yet acknowledged' };
    });
    return {
      order,
      receipts,
      awaited: awaitedDepartments(order, acknowledgements),
      state: orderState(order, acknowledgements),
      sheet: orderSheet(order, this.hotel.isPending(order.id)),
      newer: orders.findLast(({ revision }) => revision > order.revision),
    };
  });

  protected readonly books = computed(() => mayBook(this.hotel.me().role));
  protected readonly ownSubmission = computed(() => this.shown()?.order.submittedBy === this.hotel.me().id);

  /** The step that this user can take now, if any. */
  protected readonly step = computed(() => {
    const { role, department } = this.hotel.me();
    const { state, awaited } = this.shown() ?? {};
    if (state === 'draft' && mayBook(role)) return 'submit';
    if (state === 'submitted' && mayApprove(role)) return 'decide';
    return state === 'dispatched' && mayAcknowledge(role) && awaited?.includes(department) ? 'acknowledge' : undefined;
  });

  constructor() {
    super();
    this.comment.alsoCheck = () => (this.rejecting() && !this.comment.value() ? REJECTION_NEEDS_COMMENT : undefined);
  }

  protected fields(): AnyField[] {
    return this.step() === 'decide' ? [this.comment] : [];
  }

  protected submit(order: Order): Promise<void> {
    return this.attempt.run(() => this.send('Submit', order, changeTo('EventOrder', order, { status: 'submitted' })));
  }

  protected approve(order: Order): Promise<void> {
    return this.attempt.run(async () => {
      const question = {
        header: 'Approve without your comment?',
        message: 'Only a rejection carries a comment.',
        confirm: 'Approve',
        decline: 'Go back',
      };
      if (this.comment.changed() && !(await this.dialogs.confirm(question))) return;
      await this.send('Approve', order, changeTo('EventOrder', order, { status: 'approved' }));
      buzzApproved();
    });
  }

  protected async reject(order: Order): Promise<void> {
    this.rejecting.set(true);
    if (this.showProblems()) return;
    await this.attempt.run(() =>
      this.send('Reject', order, changeTo('EventOrder', order, { status: 'rejected', comment: this.comment.value() })),
    );
  }

  protected acknowledge(order: Order): Promise<void> {
    return this.attempt.run(() =>
      this.send('Acknowledge', order, changeTo('Acknowledgement', newTarget(), { eventOrderId: order.id })),
    );
  }

  protected share(sheet: OrderSheet): Promise<void> {
    return this.attempt.run(async () => {
      const [{ orderPdf }, { shareFile }] = await Promise.all([import('./order-pdf'), import('../device/share')]);
      await shareFile(orderPdf(sheet));
    }, 'The PDF could not be shared.');
  }

  private send(verb: string, order: Order, changes: Change[]): Promise<unknown> {
    return this.connection.save({
      eventId: order.eventId,
      title: `${verb} ${ENGLISH.say(orderTitle(order))} of “${order.snapshot.name}”`,
      changes,
    });
  }
}
