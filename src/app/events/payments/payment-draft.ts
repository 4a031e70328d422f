// A payment as it is typed. A phone's decimal keypad has neither a minus nor a per cent sign, so each has a control too.
import { computed } from '@angular/core';
import { isRefund, type PaymentValues } from '../../../rules/booking/payments';
import { formatAmount, toHundredths } from '../../../rules/money/money';
import { percentOf } from '../../../rules/money/rates';
import {
  hasMinus,
  isPercentage,
  readAmount,
  type Reading,
  readPercent,
  withoutMinus,
} from '../../../rules/money/typed-numbers';
import * as is from '../../../rules/records/field-rules';
import { against, INPUTS } from '../../../rules/records/inputs';
import { message, type Words } from '../../../words/message';
import type { Speaker } from '../../../words/speaker';
import { type AnyField, Field, groupMarkOf, optionalField, requiredField, textField } from '../../ui/field';

const RULES = INPUTS.Payment;

const rateIn = (typed: string): Reading<string> => {
  const reading = readPercent(withoutMinus(typed));
  return 'value' in reading ? against(is.percent, reading.value) : reading;
};

export class PaymentDraft {
  readonly direction: Field<string>;
  /** Its value has no sign. */
  readonly size: Field<string>;
  readonly dueDate: Field<string | null>;
  readonly receivedDate: Field<string | null>;
  readonly reference: Field<string>;

  readonly isRefund = computed(() => this.direction.typed() === 'refund');
  readonly isShare = computed(() => isPercentage(this.size.typed()));
  readonly amount = computed(() => this.size.value() && `${this.isRefund() ? '-' : ''}${this.size.value()}`);
  readonly share = computed((): Words | undefined => {
    const [rate, amount] = [rateIn(this.size.typed()), this.size.value()];
    if (!this.isShare() || !amount || 'problem' in rate) return undefined;
    return message('payments.form.share', { rate: rate.value, payable: formatAmount(this.payable()), amount });
  });

  constructor(
    given: () => PaymentValues,
    private readonly payable: () => bigint,
    private readonly speaker: Speaker,
  ) {
    this.direction = requiredField(() => (isRefund(given()) ? 'refund' : 'payment'));
    this.size = new Field<string>(
      () => given().amount && speaker.typedAmount(given().amount.replace('-', '')),
      (typed) => this.read(typed),
    );
    this.dueDate = optionalField(RULES.dueDate, () => given().dueDate);
    this.receivedDate = optionalField(RULES.receivedDate, () => given().receivedDate);
    this.reference = textField(RULES.reference, () => given().reference);

    this.size.control.valueChanges.subscribe((typed) => {
      if (hasMinus(typed)) this.direction.control.setValue('refund');
    });
    this.direction.control.valueChanges.subscribe((direction) => {
      const typed = this.size.typed();
      if (direction === 'payment' && hasMinus(typed)) this.size.control.setValue(withoutMinus(typed));
    });
  }

  fields(): AnyField[] {
    return [this.direction, this.size, this.dueDate, this.receivedDate, this.reference];
  }

  values(): PaymentValues {
    return {
      amount: this.amount() ?? '',
      dueDate: this.dueDate.value() ?? null,
      receivedDate: this.receivedDate.value() ?? null,
      reference: this.reference.value() ?? '',
    };
  }

  fillIn(amount: bigint): void {
    this.size.control.setValue(this.speaker.typedAmount(amount < 0n ? -amount : amount));
    this.direction.control.setValue(amount < 0n ? 'refund' : 'payment');
  }

  toggleShare(): void {
    const typed = this.size.typed();
    this.size.control.setValue(this.isShare() ? typed.replace(/[%٪％]/g, '').trim() : `${typed}%`);
  }

  private read(typed: string): Reading<string> {
    if (typed.trim() === '') return { problem: is.REQUIRED };
    const reading = isPercentage(typed)
      ? this.readShare(typed)
      : readAmount(withoutMinus(typed), this.speaker.currency, groupMarkOf(this.speaker));
    if ('problem' in reading) return reading;
    return toHundredths(reading.value) === 0n
      ? { problem: message('payments.form.zero') }
      : against(RULES.amount, reading.value);
  }

  private readShare(typed: string): Reading<string> {
    const rate = rateIn(typed);
    if ('problem' in rate) return rate;
    return this.payable() > 0n
      ? { value: formatAmount(percentOf(this.payable(), rate.value, this.speaker.currency)) }
      : { problem: message('payments.form.nothingPayable') };
  }
}
