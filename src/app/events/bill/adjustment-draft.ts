import { computed } from '@angular/core';
import { formatAmount, toHundredths } from '../../../rules/money/money';
import { hasMinus, readAmount, withoutMinus } from '../../../rules/money/typed-numbers';
import type { Target } from '../../../rules/records/changes';
import { price } from '../../../rules/records/field-rules';
import { INPUTS, type Values } from '../../../rules/records/inputs';
import type { Row } from '../../../rules/records/records';
import { message } from '../../../words/message';
import type { Speaker } from '../../../words/speaker';
import type { Draft } from '../../booking/draft-list';
import { fieldsToSend, groupMarkOf, numberField, requiredField, textField } from '../../ui/field';

type Adjusted = Pick<Values<'Adjustment'>, 'name' | 'category' | 'amount'>;

/** A phone's number pad has no minus, so the sign is a choice of its own. A minus that is typed makes that choice. */
export class AdjustmentDraft implements Draft {
  readonly id: string;
  readonly version: number;
  readonly fields;

  /** Undefined until it has a category and an amount. */
  readonly value = computed((): Adjusted | undefined => {
    const [category, amount] = [this.fields.category.value(), this.amount()];
    return category && amount ? { name: this.fields.name.value() ?? '', category, amount } : undefined;
  });

  private readonly amount = computed((): string | undefined => {
    const size = this.fields.size.value();
    return size && this.fields.sign.typed() === 'allowance' ? formatAmount(-toHundredths(size)) : size;
  });

  constructor(
    { id, version }: Target,
    private readonly held: () => Row<'Adjustment'> | undefined,
    speaker: Speaker,
  ) {
    this.id = id;
    this.version = version;
    const heldSize = () => {
      const amount = held()?.amount;
      return amount ? speaker.typedAmount(withoutMinus(amount)) : '';
    };
    const size = numberField(price, heldSize, (typed) =>
      readAmount(withoutMinus(typed), speaker.currency, groupMarkOf(speaker)),
    );
    const sign = requiredField(() =>
      hasMinus(size.typed()) || hasMinus(held()?.amount ?? '') ? 'allowance' : 'charge',
    );
    size.alsoCheck = () =>
      hasMinus(size.typed()) && sign.typed() === 'charge' ? message('rules.number.negative') : undefined;
    this.fields = {
      name: textField(INPUTS.Adjustment.name, () => held()?.name),
      sign,
      size,
      category: textField(INPUTS.Adjustment.category, () => held()?.category ?? 'other'),
    };
  }

  toSend() {
    const { name, category } = this.fields;
    return {
      ...fieldsToSend({ name, category }, this.version === 0),
      ...(this.amount() !== this.held()?.amount && { amount: this.amount() }),
    };
  }
}
