import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { TOTAL_NOTE } from '../../rules/money/money';
import { Hotel } from '../data/hotel';
import { AmountPipe } from './amount';

@Component({
  selector: 'app-total',
  imports: [AmountPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'total' },
  template: `
    <span>
      <b>{{ label() }}</b>
      <br />
      <span class="muted">{{ weighted() ? 'weighted, ' : '' }}{{ note }}</span>
    </span>
    <span class="amount">{{ amount() | amount }} {{ currency() }}</span>
  `,
})
export class Total {
  readonly label = input.required<string>();
  readonly amount = input.required<bigint>();
  readonly weighted = input(false);

  protected readonly currency = inject(Hotel).currency;
  protected readonly note = TOTAL_NOTE;
}
