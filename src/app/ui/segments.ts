import { ChangeDetectionStrategy, Component, input, model, inject } from '@angular/core';
import type { Words } from '../../rules/words/message';
import { Language } from './language';

let instances = 0;

/** A row of radio buttons that looks like one control. Give it an `aria-label` or `aria-labelledby`. */
@Component({
  selector: 'app-segments',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'segments', role: 'radiogroup' },
  template: `
    @for (choice of choices(); track choice.value) {
      <label>
        <input type="radio" [name]="name" [checked]="choice.value === value()" (change)="value.set(choice.value)" />
        {{ words.say(choice.label) }}
      </label>
    }
  `,
})
export class Segments<Value> {
  protected readonly words = inject(Language);
  readonly choices = input.required<readonly { value: Value; label: Words }[]>();
  readonly value = model.required<Value>();

  protected readonly name = `segments-${++instances}`;
}
