import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { Language } from '../../data/language';
import type { Field } from '../../ui/field';
import { FieldInput } from '../../ui/field-input';
import { Disclosure } from '../disclosure';

/** Out of sight until it is asked for, or the event has one. */
@Component({
  selector: 'app-dietary-note',
  imports: [Disclosure, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-disclosure
      #note
      [label]="words.t('forms.menu.diets')"
      [fields]="[field()]"
      [filled]="field().typed() !== ''"
    />
    @if (note.open()) {
      <app-field
        kind="note"
        [label]="words.t('terms.field.dietaryNote')"
        [field]="field()"
        [hint]="words.t('forms.menu.dietaryHint')"
      />
    }
  `,
})
export class DietaryNote {
  readonly field = input.required<Field<string>>();

  protected readonly words = inject(Language);
}
