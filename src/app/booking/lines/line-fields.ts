import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { lineTime } from '../../../rules/booking/functions';
import { timedOutside } from '../../../rules/booking/slips';
import { MENU_CATEGORIES } from '../../../rules/money/categories';
import { formatAmount } from '../../../rules/money/money';
import { findRow } from '../../../rules/records/record-source';
import { clockOf } from '../../../rules/time/property-time';
import { message } from '../../../words/message';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { type Choice, choicesOf, FieldInput } from '../../ui/field-input';
import { Disclosure } from '../disclosure';
import type { LineDraft } from './line-draft';

/** One line's inputs. A requirement of a plain booking shows its price, department and note; the rest open on demand. */
@Component({
  selector: 'app-line-fields',
  imports: [IonButton, FieldInput, Disclosure, NgTemplateOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'group', '[id]': 'line().id', '[attr.aria-label]': 'words.say(title())' },
  templateUrl: './line-fields.html',
  styleUrls: ['./line-fields.css', '../wide-selects.css'],
})
export class LineFields {
  readonly line = input.required<LineDraft>();
  readonly functions = input.required<Choice[]>();
  readonly several = input.required<boolean>();
  readonly removed = output();
  readonly moved = output();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  protected readonly categories = choicesOf(MENU_CATEGORIES, (category) => message(`terms.category.${category}`));

  protected readonly title = computed(() => this.line().fields.customName?.value() ?? this.line().name);
  protected readonly description = computed(
    () => findRow(this.hotel.view().records, 'MenuItem', this.line().itemId)?.description,
  );
  protected readonly priced = computed(() => {
    const price = this.line().fields.unitPrice.value();
    return price ? message('forms.line.priced', { price, amount: formatAmount(this.line().amount()) }) : '';
  });

  protected readonly spelledOut = computed(() => !!this.line().fields.department && !this.several());
  protected readonly tucked = computed(() => {
    const { quantity: _quantity, ...others } = this.line().fields;
    return this.spelledOut() ? [others.time, others.blockId] : Object.values(others);
  });
  /** Among many lines, a time and note are told in words, which keeps the list short. */
  protected readonly filled = computed(() => {
    const { time, note } = this.line().fields;
    return !this.several() && (time.typed() !== '' || (!this.spelledOut() && note.typed() !== ''));
  });
  protected readonly inBrief = computed(() => {
    const { time, department, note } = this.line().fields;
    const [at, by] = [time.value(), department?.value()];
    return this.words.list(
      [at ? this.words.time(at) : '', by ? message(`terms.department.${by}`) : '', note.typed().trim()],
      'dots',
    );
  });

  protected readonly warnings = computed(() =>
    timedOutside(this.title(), this.line().fields.time.value(), this.line().block()),
  );
  protected readonly timeHint = computed(() => {
    const [time, block] = [this.line().fields.time.value(), this.line().block()];
    if (!time || !block) return '';
    const { date } = clockOf(lineTime(time, block));
    return date === clockOf(block.localStart).date ? '' : message('forms.line.nextDay', { date });
  });
}
