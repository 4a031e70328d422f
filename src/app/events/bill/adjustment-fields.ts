import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { CATEGORIES } from '../../../rules/money/categories';
import { message } from '../../../words/message';
import { Language } from '../../data/language';
import { choicesOf, FieldInput } from '../../ui/field-input';
import type { AdjustmentDraft } from './adjustment-draft';

@Component({
  selector: 'app-adjustment-fields',
  imports: [IonButton, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    class: 'stack',
    role: 'group',
    '[attr.data-id]': 'draft().id',
    '[attr.aria-label]': 'draft().fields.name.value() ?? words.t("terms.field.adjustment")',
  },
  template: `
    @let fields = draft().fields;
    <app-field [label]="words.t('bill.adjustments.name')" [field]="fields.name" />
    <app-field kind="segments" [label]="words.t('terms.field.kind')" [field]="fields.sign" [choices]="signs" />
    <div class="pair">
      <app-field kind="amount" [label]="words.t('terms.field.amount')" [field]="fields.size" />
      <app-field
        kind="select"
        [label]="words.t('terms.field.category')"
        [field]="fields.category"
        [choices]="categories"
      />
    </div>
    <ion-button fill="clear" (click)="removed.emit()">{{ words.t('terms.button.remove') }}</ion-button>
  `,
  styles: `
    :host {
      row-gap: 0.625rem;
      border-bottom: 1px solid var(--hairline);
    }
    ion-button {
      justify-self: end;
      margin-top: -0.5rem;
    }
  `,
})
export class AdjustmentFields {
  readonly draft = input.required<AdjustmentDraft>();
  readonly removed = output();

  protected readonly words = inject(Language);
  protected readonly categories = choicesOf(CATEGORIES, (category) => message(`terms.category.${category}`));
  protected readonly signs = choicesOf(['charge', 'allowance'], (sign) => message(`bill.adjustments.${sign}`));
}
