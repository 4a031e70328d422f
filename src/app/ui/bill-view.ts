import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { billOf, type Rates } from '../../rules/money/rates';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { billLines } from './bill-lines';
import { Total } from './total';

@Component({
  selector: 'app-bill',
  imports: [Total],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (line of shown().lines; track $index) {
      <p class="row charge">
        <span class="grow">{{ words.say(line.label) }}</span>
        <span class="amount">{{ words.say(line.value) }}</span>
      </p>
    }
    <app-total
      [label]="shown().due.label"
      [note]="words.list([note(), shown().due.note], 'commas')"
      [amount]="shown().due.amount"
    />
  `,
})
export class BillView {
  readonly parts = input.required<Parameters<typeof billOf>[0]>();
  readonly rates = input.required<Rates | null>();
  readonly note = input('');

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  protected readonly shown = computed(() => {
    const [rates, currency] = [this.rates(), this.hotel.currency()];
    return billLines(billOf(this.parts(), rates, currency), { rates, currency, menu: this.parts().menu });
  });
}
