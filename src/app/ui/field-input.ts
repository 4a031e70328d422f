import { ChangeDetectionStrategy, Component, computed, effect, input, inject } from '@angular/core';
import { COMPOSITION_BUFFER_MODE, type FormControl, ReactiveFormsModule } from '@angular/forms';
import type { Words } from '../../rules/words/message';
import type { Field } from './field';
import { Language } from './language';
import { Segments } from './segments';

export interface Choice {
  value: string;
  label: Words;
}

export const choicesOf = <Value extends string>(values: readonly Value[], labelOf: (value: Value) => Words): Choice[] =>
  values.map((value) => ({ value, label: labelOf(value) }));

const LINE_INPUTS = {
  text: { type: 'text', mode: null },
  email: { type: 'text', mode: 'email' },
  url: { type: 'text', mode: 'url' },
  password: { type: 'password', mode: null },
  // Numbers are typed as text, because a number input drops the decimal mark that the device's locale does not use.
  count: { type: 'text', mode: 'numeric' },
  amount: { type: 'text', mode: 'decimal' },
  date: { type: 'date', mode: null },
  time: { type: 'time', mode: null },
};

export type FieldKind = keyof typeof LINE_INPUTS | 'note' | 'select' | 'segments' | 'flag';

let instances = 0;

/** A labelled input with its problem beside it. Native controls bring the platform's own pickers and draw quickly. */
@Component({
  selector: 'app-field',
  imports: [ReactiveFormsModule, Segments],
  // Angular would hold back a word that a keyboard is still composing, and Save would miss it.
  providers: [{ provide: COMPOSITION_BUFFER_MODE, useValue: false }],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './field-input.html',
  styleUrl: './field-input.css',
})
export class FieldInput {
  protected readonly words = inject(Language);
  readonly label = input.required<Words>();
  readonly field = input.required<Field | Field<boolean, boolean>>();
  readonly kind = input<FieldKind>('text');
  readonly choices = input<Choice[]>([]);
  readonly suggestions = input<string[]>([]);
  readonly hint = input<Words>('');
  readonly autocomplete = input('off');

  protected readonly id = `field-${++instances}`;
  protected readonly control = computed((): FormControl<unknown> => this.field().control);
  protected readonly line = computed(() => LINE_INPUTS[this.kind() as keyof typeof LINE_INPUTS]);

  constructor() {
    // Shows a value that the field has followed, without it counting as input.
    effect(() => {
      const typed = this.field().typed();
      if (this.control().value === typed) return;
      this.control().setValue(typed, { emitEvent: false });
      this.field().incomplete.set(false);
    });
  }
}
