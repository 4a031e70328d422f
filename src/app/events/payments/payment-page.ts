import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { accountOf } from '../../../rules/billing/account';
import { paymentState } from '../../../rules/booking/payment-words';
import {
  duePayments,
  isRefund,
  paymentChange,
  paymentValues,
  type PaymentValues,
  receiptChanges,
  restOf,
  stillDueOf,
} from '../../../rules/booking/payments';
import { formatAmount } from '../../../rules/money/money';
import { hasMinus } from '../../../rules/money/typed-numbers';
import { changeTo } from '../../../rules/records/changes';
import { REQUIRED } from '../../../rules/records/field-rules';
import { findRow } from '../../../rules/records/record-source';
import { type Change, sameValue } from '../../../rules/records/records';
import { message, type Words } from '../../../words/message';
import { editedEvent } from '../../booking/routed-event';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import type { AnyField } from '../../ui/field';
import { type Choice, FieldInput } from '../../ui/field-input';
import { FormPage } from '../../ui/form-page';
import { FormScreen } from '../../ui/form-screen';
import { newTarget } from '../../ui/new-target';
import { previewUntil } from '../dates/preview';
import { PaymentDraft } from './payment-draft';

type Task = 'schedule' | 'record' | 'receive' | 'edit';

const BLANK: PaymentValues = { amount: '', dueDate: null, receivedDate: null, reference: '' };

/** Unlike other forms it does not follow a colleague's change unasked, since money could then be counted twice. */
@Component({
  selector: 'app-payment-page',
  imports: [IonButton, FieldInput, FormPage],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './payment-page.html',
  styles: `
    .cluster {
      justify-content: space-between;
      row-gap: 0;
      margin-block: -0.75rem -0.5rem;
    }
  `,
})
export class PaymentPage extends FormScreen {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly route = inject(ActivatedRoute).snapshot;
  protected readonly routed = editedEvent();
  readonly back = `${this.routed.url}/payments`;

  protected readonly task = this.route.url[1]?.path as Task;
  private readonly added = newTarget();
  private readonly file = previewUntil(() => this.isSaving(), this.routed.file);
  private readonly seen = findRow(this.hotel.view().records, 'Payment', this.route.paramMap.get('paymentId'));
  protected readonly held = computed(() => this.file().payments.find(({ id }) => id === this.seen?.id));
  protected readonly changedMeanwhile = computed(() => {
    const held = this.held();
    return !!this.seen && !sameValue(paymentValues(this.seen), held && paymentValues(held));
  });
  /** The row that is being marked as received, unless someone has done that. */
  protected readonly due = this.task === 'receive' && !this.seen?.receivedDate ? this.seen : undefined;
  private readonly account = computed(() => {
    const { event, ...file } = this.file();
    return event && accountOf({ ...file, event }, this.hotel.currency());
  });

  protected readonly draft = new PaymentDraft(
    () => {
      const given = this.seen ?? BLANK;
      return this.task === 'record' || this.due ? { ...given, receivedDate: this.hotel.today().date } : given;
    },
    () => this.account()?.payable ?? 0n,
    this.words.speaker(),
  );

  protected readonly directions: Choice[] = [
    { value: 'payment', label: message('terms.field.payment') },
    { value: 'refund', label: message('payments.refund') },
  ];
  protected readonly state = paymentState;
  protected readonly heading = message(
    `payments.action.${this.due ? (isRefund(this.due) ? 'refund' : 'receive') : this.seen ? 'edit' : this.task}`,
  );
  protected readonly asksDueDate = this.task !== 'record' && !this.due;
  protected readonly asksReceivedDate = !this.asksDueDate || !!this.seen?.receivedDate;
  protected readonly mayBeScheduled = computed(() => this.task === 'record' && stillDueOf(this.file().payments) > 0n);
  protected readonly amountHint = computed(() => {
    const [due, amount] = [this.due, this.draft.amount()];
    const rest = due && amount ? restOf(due, amount) : 0n;
    const staysDue = rest === 0n ? '' : this.words.t('payments.form.restStaysDue', { amount: formatAmount(rest) });
    const hints = [this.words.say(this.draft.share() ?? ''), staysDue];
    return hints.join(' ').trim() || message('payments.form.amountHint');
  });
  /** What would settle the event: beside the other due rows when one is scheduled, and else at once. */
  protected readonly settling = computed(() => {
    const { due } = this;
    const isLastDue = due && this.file().payments.every(({ id, receivedDate }) => receivedDate || id === due.id);
    if (this.seen && !isLastDue) return undefined;
    const balance = this.account()?.balance ?? 0n;
    const scheduled =
      this.task === 'schedule' && duePayments(this.file()).length > 0 ? stillDueOf(this.file().payments) : 0n;
    const amount = balance - scheduled;
    // Too much scheduled is no reason for a refund.
    const runsOtherWay = amount < 0n !== (due ? isRefund(due) : balance < 0n);
    if (amount === 0n || runsOtherWay || formatAmount(amount) === this.draft.amount()) return undefined;
    const label = message(`payments.form.${scheduled === 0n ? 'useBalance' : 'useRest'}`, {
      amount: formatAmount(amount),
    });
    return { amount, label };
  });

  constructor() {
    super();
    const { size, dueDate, receivedDate } = this.draft;
    size.alsoCheck = () => {
      const { due } = this;
      return due && isRefund(due) !== this.draft.isRefund() ? message('payments.form.otherWay') : undefined;
    };
    dueDate.alsoCheck = () => (this.asksDueDate && !dueDate.value() && !receivedDate.value() ? REQUIRED : undefined);
    receivedDate.alsoCheck = () => this.receivedDateProblem();
    // The control that would turn it back is not shown for a row whose direction is settled.
    size.control.valueChanges.subscribe((typed) => {
      const { due } = this;
      if (due && !isRefund(due) && !hasMinus(typed)) this.draft.direction.control.setValue('payment');
    });
  }

  private receivedDateProblem(): Words | undefined {
    const { receivedDate } = this.draft;
    const date = receivedDate.value();
    if (!date) return this.asksDueDate ? undefined : REQUIRED;
    return receivedDate.changed() && date > this.hotel.today().date ? message('payments.form.future') : undefined;
  }

  protected fields(): AnyField[] {
    return this.draft.fields();
  }

  /** What was typed was meant for the payment as it was. */
  protected async close(): Promise<void> {
    this.saved = true;
    await this.leave();
  }

  protected override mayProceed(): Promise<boolean> {
    const { amount, receivedDate: date } = this.draft.values();
    const hasTwin = this.file().payments.some((other) => other.amount === amount && other.receivedDate === date);
    if (this.task !== 'record' || !date || !hasTwin) return Promise.resolve(true);
    return this.dialogs.confirm({
      header: message('payments.form.twin.header'),
      message: message('payments.form.twin.message', { amount, date }),
      confirm: message('payments.form.twin.confirm'),
      decline: message('terms.button.cancel'),
    });
  }

  protected async save(): Promise<void> {
    const [seen, due, values] = [this.seen, this.due, this.draft.values()];
    if (due) return this.send(this.heading, receiptChanges(due, values, this.added));
    if (!seen) return this.send(this.heading, changeTo('Payment', this.added, { eventId: this.routed.id, ...values }));
    if (this.changed()) await this.send(this.heading, paymentChange(seen, values));
  }

  protected async remove(): Promise<void> {
    const { seen } = this;
    const confirmed = await this.dialogs.confirm({
      header: message('payments.form.remove.header'),
      message: message('payments.form.remove.message'),
      confirm: message('terms.button.remove'),
      decline: message('terms.button.cancel'),
    });
    if (!seen || !confirmed || this.saved) return;
    await this.attempt.run(async () => {
      await this.send(message('payments.action.remove'), paymentChange(seen, { deleted: true }));
      await this.close();
    });
  }

  private async send(action: Words, changes: Change[]): Promise<void> {
    const eventId = this.routed.id;
    const title = message('payments.title', { action, name: this.hotel.nameOf(eventId) });
    await this.connection.save({ eventId, title, changes });
  }
}
