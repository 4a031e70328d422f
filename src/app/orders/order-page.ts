import { ChangeDetectionStrategy, Component, computed, inject, linkedSignal, signal } from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { recipientsOf } from '../../rules/orders/department-lines';
import { descriptionsIn } from '../../rules/orders/dishes';
import { missedChanges } from '../../rules/orders/missed-changes';
import {
  acknowledgementBy,
  awaitedDepartments,
  orderState,
  orderTitle,
  REJECTION_NEEDS_COMMENT,
} from '../../rules/orders/orders';
import { takesAcknowledgements } from '../../rules/orders/outdating';
import { scheduleBeside } from '../../rules/orders/standing';
import { changeTo } from '../../rules/records/changes';
import { currentBill } from '../../rules/records/event-file';
import { INPUTS } from '../../rules/records/inputs';
import { mayAcknowledge, mayApprove, mayBook } from '../../rules/records/permissions';
import type { Change, Order } from '../../rules/records/records';
import { localTimeAt } from '../../rules/time/property-time';
import { message } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { buzzApproved } from '../device/haptics';
import { Facts } from '../ui/facts';
import { type AnyField, textField } from '../ui/field';
import { FieldInput } from '../ui/field-input';
import { InputScreen } from '../ui/input-screen';
import { newTarget } from '../ui/new-target';
import { NotHeld } from '../ui/not-held';
import { OrderStamps } from '../ui/order-stamps';
import { Page } from '../ui/page';
import { Segments } from '../ui/segments';
import { cautionFor, dutyOf } from './order-caution';
import { readingDepartment } from './order-lists';
import { orderSheet, signed } from './order-sheet';
import { shareSheet } from './share-sheet';
import { departmentList, departmentName, type Sheet } from './sheet';
import { SheetView } from './sheet-view';

@Component({
  selector: 'app-order-page',
  imports: [IonButton, Page, SheetView, OrderStamps, FieldInput, RouterLink, Facts, NotHeld, Segments],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './order-page.html',
  styles: `
    [role='status'] {
      margin-right: auto;
    }
    /* It fills only a line that it has to itself. */
    .share {
      flex: auto;
    }
    .share ~ .grow {
      flex-grow: 1000;
    }
  `,
})
export class OrderPage extends InputScreen {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  protected readonly connection = inject(Connection);
  private readonly address = inject(ActivatedRoute).snapshot.paramMap;
  private readonly file = this.hotel.file(this.address.get('eventId') ?? '');
  protected readonly comment = textField(INPUTS.EventOrder.comment);
  private readonly rejecting = signal(false);

  /** Only for operations, who open on their own work. */
  protected readonly department = computed(() => readingDepartment(this.hotel.me()));
  protected readonly ownWork = signal(true);
  protected readonly extents = computed(() => [
    { value: true, label: departmentName(this.hotel.me().department) },
    { value: false, label: message('orders.wholeOrder') },
  ]);

  private readonly catalogue = computed(() => this.hotel.view().catalogue);
  private readonly descriptions = computed(() => descriptionsIn(this.catalogue()));

  protected readonly shown = computed(() => {
    const file = this.file();
    if (!file) return undefined;
    const { orders, acknowledgements } = file;
    const order = orders.find(({ id }) => id === this.address.get('orderId'));
    if (!order) return undefined;
    const [speaker, unsent, own] = [this.words.speaker(), this.hotel.isPending(order.id), this.department()];
    const onItsWay = !order.outdated && (order.status === 'draft' || order.status === 'submitted');
    const recipients = onItsWay ? recipientsOf(order.snapshot, orders) : [];
    const receipts = order.departments.map((department) => {
      const given = acknowledgementBy(department, order, acknowledgements);
      const signature = given && {
        name: this.hotel.nameOf(given.userId),
        at: localTimeAt(given.at, this.hotel.zone()),
      };
      return {
        label: departmentName(department),
        value: signed(signature, speaker) || message('orders.notAcknowledged'),
      };
    });
    const awaited = awaitedDepartments(order, acknowledgements);
    const inForce = takesAcknowledgements(order);
    // A billing change asks nothing of a department, so its stamp stays what it was.
    const state = orderState(own && inForce ? { ...order, outdated: false } : order, acknowledgements);
    return {
      order,
      receipts,
      awaited,
      state,
      inForce,
      allInThoughOutdated: inForce && state === 'outdated' && awaited.length === 0,
      duty: own && state === 'dispatched' ? dutyOf(own, { departments: order.departments, awaited }) : undefined,
      caution: cautionFor(order, unsent, speaker),
      forInformation: own !== undefined && !order.departments.includes(own),
      sheet: orderSheet(order, speaker, {
        unsent,
        recipients,
        department: own,
        ownWork: this.ownWork(),
        changes: own && missedChanges(own, order, file),
        descriptions: this.descriptions(),
        schedule: scheduleBeside(order, file),
      }),
      earlier: own ? orders.filter(({ revision }) => revision < order.revision).reverse() : [],
      newer: orders.findLast(({ revision }) => revision > order.revision),
    };
  });

  protected readonly ownSubmission = computed(() => this.shown()?.order.submittedBy === this.hotel.me().id);

  /** A billed event takes no further submission or decision. */
  protected readonly isStopped = computed(() => {
    const [file, state] = [this.file(), this.shown()?.state];
    return !!file && !!currentBill(file) && (state === 'draft' || state === 'submitted');
  });

  /** The step that this user can take now, if any. */
  protected readonly step = computed(() => {
    const { role, department } = this.hotel.me();
    const { state, awaited, inForce } = this.shown() ?? {};
    if (this.isStopped()) return undefined;
    if (state === 'draft' && mayBook(role)) return 'submit';
    if (state === 'submitted' && mayApprove(role)) return 'decide';
    return inForce && mayAcknowledge(role) && awaited?.includes(department) ? 'acknowledge' : undefined;
  });

  private readonly hadStep = linkedSignal<unknown, boolean>({
    source: this.step,
    computation: (step, previous) => !!step || !!previous?.value,
  });

  /** What became of the step that this screen offered, whoever took it. A caution says it if it went another way. */
  protected readonly outcome = computed(() => {
    const [hadStep, { order, caution, inForce } = {}, department] = [this.hadStep(), this.shown(), this.department()];
    if (!hadStep || this.isStopped() || this.step() || !order || (caution && !(department && inForce))) return '';
    if (!department) {
      const departments = departmentList(order.departments);
      return message('orders.done.dispatched', { name: order.signatures.approved?.name ?? '', departments });
    }
    const { userId = null } = acknowledgementBy(department, order, this.file()?.acknowledgements ?? []) ?? {};
    return message('orders.done.acknowledged', {
      name: this.hotel.nameOf(userId),
      department: departmentName(department),
    });
  });

  /** A colleague's decision or edit can close the order while a comment is being typed. */
  protected readonly commentOvertaken = computed(
    () => this.step() !== 'decide' && this.comment.changed() && this.comment.value() !== this.shown()?.order.comment,
  );

  constructor() {
    super();
    this.comment.alsoCheck = () => (this.rejecting() && !this.comment.value() ? REJECTION_NEEDS_COMMENT : undefined);
  }

  protected fields(): AnyField[] {
    return this.step() === 'decide' ? [this.comment] : [];
  }

  protected submit(order: Order): Promise<void> {
    return this.attempt.run(() => this.send('submit', order, changeTo('EventOrder', order, { status: 'submitted' })));
  }

  protected approve(order: Order): Promise<void> {
    return this.attempt.run(async () => {
      const question = {
        header: message('orders.dropComment.header'),
        message: message('orders.dropComment.message'),
        confirm: message('terms.button.approve'),
        decline: message('orders.dropComment.decline'),
      };
      if (this.comment.changed() && !(await this.dialogs.confirm(question))) return;
      await this.send('approve', order, changeTo('EventOrder', order, { status: 'approved' }));
      this.comment.control.reset();
      buzzApproved();
    });
  }

  protected async reject(order: Order): Promise<void> {
    this.rejecting.set(true);
    if (this.showProblems()) return;
    await this.attempt.run(() =>
      this.send('reject', order, changeTo('EventOrder', order, { status: 'rejected', comment: this.comment.value() })),
    );
  }

  protected acknowledge(order: Order): Promise<void> {
    return this.attempt.run(() =>
      this.send('acknowledge', order, changeTo('Acknowledgement', newTarget(), { eventOrderId: order.id })),
    );
  }

  protected share(sheet: Sheet): Promise<void> {
    return this.attempt.run(() => shareSheet(sheet, this.words.speaker()), message('orders.shareFailed'));
  }

  private send(
    verb: 'submit' | 'approve' | 'reject' | 'acknowledge',
    order: Order,
    changes: Change[],
  ): Promise<unknown> {
    return this.connection.save({
      eventId: order.eventId,
      title: message(`orders.save.${verb}`, { order: orderTitle(order), name: order.snapshot.name }),
      changes,
    });
  }
}
