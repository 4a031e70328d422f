import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';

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
        {{ choice.label }}
      </label>
    }
  `,
})
export class Segments<Value> {
  readonly choices = input.required<readonly { value: Value; label: string }[]>();
  readonly value = model.required<Value>();

  protected readonly name = `segments-${++instances}`;
}
