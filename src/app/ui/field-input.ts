import { ChangeDetectionStrategy, Component, computed, effect, input, inject } from '@angular/core';
import { type FormControl, ReactiveFormsModule } from '@angular/forms';
import { IonInput } from '@ionic/angular/ion-input';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import type { Words } from '../../words/message';
import { Language } from '../data/language';
import type { Field } from './field';
import { NativeInput } from './native-input';
import { Segments } from './segments';

export interface Choice {
  value: string;
  label: Words;
}

export const choicesOf = <Value extends string>(values: readonly Value[], labelOf: (value: Value) => Words): Choice[] =>
  values.map((value) => ({ value, label: labelOf(value) }));

/** Numbers are typed as text, because a number input drops the decimal mark that the device's locale does not use. */
const KEYPADS = {
  text: 'text',
  password: 'text',
  email: 'email',
  url: 'url',
  count: 'numeric',
  amount: 'decimal',
} as const;

export type FieldKind = keyof typeof KEYPADS | 'date' | 'time' | 'note' | 'select' | 'segments' | 'flag';

let instances = 0;

/** A labelled input with its problem beside it. Dates, times and lists keep the platform's own pickers. */
@Component({
  selector: 'app-field',
  imports: [IonInput, IonTextarea, NativeInput, ReactiveFormsModule, Segments],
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
  readonly autocomplete = input<IonInput['autocomplete']>('off');
  /** For an input that is a part of a larger control. */
  readonly aria = input<Record<string, string | null>>({});

  protected readonly id = `field-${++instances}`;
  protected readonly control = computed((): FormControl<unknown> => this.field().control);
  protected readonly widget = computed(() => (['date', 'time'].includes(this.kind()) ? 'picker' : this.kind()));
  protected readonly keypad = computed(() => KEYPADS[this.kind() as keyof typeof KEYPADS]);
  protected readonly describedBy = computed(() =>
    this.field().shownProblem() || this.hint() ? `${this.id}-about` : null,
  );
  protected readonly attributes = computed(() => ({
    'aria-labelledby': this.id,
    'aria-describedby': this.describedBy(),
    'aria-invalid': String(!!this.field().shownProblem()),
    dir: ['text', 'note'].includes(this.kind()) ? 'auto' : null,
    list: this.suggestions().length > 0 ? `${this.id}-list` : null,
    ...this.aria(),
  }));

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
