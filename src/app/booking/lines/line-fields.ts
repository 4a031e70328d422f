import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { lineTime } from '../../../rules/booking/functions';
import { timedOutside } from '../../../rules/booking/slips';
import { formatAmount } from '../../../rules/money/money';
import { findRow } from '../../../rules/records/record-source';
import { clockOf } from '../../../rules/time/property-time';
import { formatted, message } from '../../../words/message';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { type Choice, FieldInput } from '../../ui/field-input';
import { componentsInBrief } from '../../ui/item-words';
import { Disclosure } from '../disclosure';
import { type LineDraft, MENU_CATEGORY_CHOICES } from './line-draft';

/** One line's inputs. In a plain booking, a requirement or a custom item shows its terms and note; the rest open on demand. */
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
  protected readonly categories = MENU_CATEGORY_CHOICES;

  protected readonly title = computed(() => this.line().fields.customName?.value() ?? this.line().name);
  protected readonly description = computed(
    () => findRow(this.hotel.view().records, 'MenuItem', this.line().itemId)?.description,
  );
  protected readonly priced = computed(() => {
    const { unitPrice, onConsumption } = this.line().fields;
    const price = unitPrice.value();
    return formatted('dots', [
      price ? message('forms.line.priced', { price, amount: formatAmount(this.line().amount()) }) : '',
      onConsumption?.value() ? message('bill.estimate') : '',
    ]);
  });

  protected readonly spelledOut = computed(() => {
    const { department, customName } = this.line().fields;
    return !!(department ?? customName) && !this.several();
  });
  protected readonly moreLabel = computed(() => {
    if (this.line().hasComponents()) return 'forms.package.times';
    if (this.several()) return 'forms.line.details';
    if (!this.spelledOut()) return 'forms.menu.more';
    return this.line().fields.department ? 'forms.requirements.more' : 'forms.line.details';
  });
  protected readonly components = computed(() => componentsInBrief(this.line().fields.components?.value() ?? []));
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

  protected readonly warnings = computed(() => {
    const { time, components } = this.line().fields;
    const timed = [{ name: this.title(), time: time.value() }, ...(components?.value() ?? [])];
    return timed.flatMap(({ name, time }) => timedOutside(name, time, this.line().block()));
  });
  /** A line's own time serves only the components that have none. */
  protected readonly hasOwnTime = computed(() => {
    const { time } = this.line().fields;
    return !this.line().hasComponents() || time.typed() !== '' || time.entered();
  });
  protected readonly timeHint = computed(() => {
    const [time, block] = [this.line().fields.time.value(), this.line().block()];
    if (!time || !block) return '';
    const { date } = clockOf(lineTime(time, block));
    return date === clockOf(block.localStart).date ? '' : message('forms.line.nextDay', { date });
  });
}
