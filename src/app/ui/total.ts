import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { Words } from '../../words/message';
import { Language } from '../data/language';

@Component({
  selector: 'app-total',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'total' },
  template: `
    <span>
      <b>{{ words.say(label()) }}</b>
      @if (note()) {
        <br />
        <span class="muted">{{ words.say(note()) }}</span>
      }
    </span>
    <span class="amount">{{ words.money(amount()) }}</span>
  `,
})
export class Total {
  readonly label = input.required<Words>();
  readonly amount = input.required<bigint | string>();
  readonly note = input.required<Words>();

  protected readonly words = inject(Language);
}
