import { ChangeDetectionStrategy, Component, ElementRef, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { CATEGORIES } from '../../rules/money/categories';
import { formatAmount } from '../../rules/money/money';
import { isServed } from '../../rules/records/components';
import { LIMITS } from '../../rules/records/limits';
import { message, type Words } from '../../words/message';
import { Language } from '../data/language';
import { afterPaint } from '../ui/after-paint';
import { DEPARTMENT_CHOICES } from '../ui/department-choices';
import { choicesOf, FieldInput } from '../ui/field-input';
import type { ComponentFields, PackageComponents } from './package-components';

@Component({
  selector: 'app-components-input',
  imports: [IonButton, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @let rows = field().rows();
    @for (row of rows; track row) {
      @let title = words.t('forms.package.nth', { number: $index + 1 });
      <div role="group" [attr.aria-label]="title">
        <div class="heading">
          <h2>{{ title }}</h2>
          <ion-button
            fill="clear"
            [attr.aria-label]="words.t('forms.package.remove', { number: $index + 1 })"
            (click)="field().remove(row)"
          >
            {{ words.t('terms.button.remove') }}
          </ion-button>
        </div>
        <div class="pair">
          <app-field [label]="words.t('terms.field.name')" [field]="row.name" />
          <app-field
            kind="select"
            [label]="words.t('terms.field.category')"
            [field]="row.category"
            [choices]="categories"
          />
          <app-field
            kind="amount"
            [label]="words.t('forms.package.value')"
            [field]="row.value"
            [hint]="share($index)"
          />
          <app-field kind="time" [label]="words.t('terms.field.time')" [field]="row.time" />
          @if (asksDepartment(row)) {
            <app-field
              kind="select"
              [label]="words.t('terms.field.department')"
              [field]="row.department"
              [choices]="departments"
            />
          }
        </div>
      </div>
    }
    @if (rows.length < most) {
      <ion-button fill="outline" (click)="add()">{{ words.t('forms.package.add') }}</ion-button>
    }
    <p class="muted">{{ words.t(rows.length > 0 ? 'forms.package.valueHint' : 'forms.package.hint') }}</p>
  `,
  styles: `
    .pair {
      margin-top: 0.5rem;
    }
  `,
})
export class ComponentsInput {
  readonly field = input.required<PackageComponents>();

  protected readonly words = inject(Language);
  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  protected readonly categories = choicesOf(CATEGORIES, (category) => message(`terms.category.${category}`));
  protected readonly departments = DEPARTMENT_CHOICES;
  protected readonly most = LIMITS.components;

  protected share(index: number): Words {
    const share = this.field().shares()[index];
    return share === undefined ? '' : message('forms.package.share', { amount: formatAmount(share) });
  }

  /** What is served goes to Kitchen without asking. */
  protected asksDepartment({ category, department }: ComponentFields): boolean {
    return !isServed({ category: category.value() ?? 'food' }) || department.value() !== 'none';
  }

  protected add(): void {
    this.field().add();
    afterPaint(() => this.element.querySelector<HTMLElement>('[role="group"]:last-of-type input')?.focus());
  }
}
