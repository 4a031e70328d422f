import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Bill } from '../../rules/money/rates';
import { billLines } from './bill-lines';
import { Language } from './language';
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
    <app-total [label]="shown().due.label" [note]="shown().due.note" [amount]="shown().due.amount" />
  `,
})
export class BillView {
  readonly bill = input.required<Bill>();
  readonly hasRates = input.required<boolean>();

  protected readonly words = inject(Language);
  protected readonly shown = computed(() => billLines(this.bill(), this.hasRates()));
}
