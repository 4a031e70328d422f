import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Category } from '../../../rules/money/categories';
import { totalOf } from '../../../rules/money/money';
import type { EventFile } from '../../../rules/records/event-file';
import { message, type Words } from '../../../words/message';
import { Language } from '../../data/language';
import { BillView } from '../../ui/bill-view';
import { FieldInput } from '../../ui/field-input';
import type { RatesDraft } from './rates-draft';

const EXAMPLE = {
  blocks: [{ rentalPrice: '1000.00' }],
  menu: [
    { category: 'food', quantity: 1, unitPrice: '4000.00' },
    { category: 'beverage', quantity: 1, unitPrice: '2000.00' },
  ],
  requirements: [{ quantity: 1, unitPrice: '500.00' }],
} as const;

/** The inputs for service charge and tax, over a bill that follows the typing. */
@Component({
  selector: 'app-rates-editor',
  imports: [FieldInput, BillView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <app-field kind="flag" [label]="words.t('events.rates.charged')" [hint]="hint()" [field]="draft().charged" />
    @if (draft().charged.typed()) {
      <div class="stack">
        @for (row of draft().levies; track row.category) {
          @let name = words.say(nameOf(row.category));
          <div class="levies" role="group" [attr.aria-label]="name">
            <b aria-hidden="true">{{ name }}</b>
            <div class="pair">
              <app-field kind="amount" [label]="words.t('events.rates.service')" [field]="row.service" />
              <app-field kind="amount" [label]="words.t('events.rates.tax')" [field]="row.tax" />
            </div>
          </div>
        }
        <div>
          <app-field kind="flag" [label]="words.t('terms.field.serviceTaxed')" [field]="draft().serviceTaxed" />
          <app-field kind="flag" [label]="words.t('terms.field.taxIncluded')" [field]="draft().taxIncluded" />
        </div>
      </div>
    }
    @if (draft().charged.typed() || priced()) {
      <div>
        <div class="heading">
          <h2>{{ words.t(priced() ? 'events.rates.thisEvent' : 'events.rates.example') }}</h2>
        </div>
        @let rates = draft().value();
        @if (rates !== undefined) {
          <app-bill [parts]="priced() ?? example" [rates]="rates" />
        } @else {
          <p class="row muted">{{ words.t('events.rates.unreadable') }}</p>
        }
      </div>
    }
  `,
  styles: `
    @media (min-width: 46rem) {
      :host {
        grid-template-columns: repeat(auto-fit, minmax(20rem, 1fr));
        column-gap: 2rem;
        align-items: start;
      }
      :host > app-field {
        grid-column: 1 / -1;
      }
    }
    .levies {
      display: flex;
      flex-wrap: wrap;
      column-gap: 0.5rem;
    }
    b {
      flex: 1 1 8rem;
      align-self: center;
      font-weight: 600;
    }
    .levies > .pair {
      flex: 4 1 10rem;
      grid-template-columns: 1fr 1fr;
      align-items: end;
      gap: 0.5rem;
    }
  `,
})
export class RatesEditor {
  readonly draft = input.required<RatesDraft>();
  readonly hint = input.required<Words>();
  /** The event whose own figures are the example, once it has any. */
  readonly file = input<EventFile>();

  protected readonly words = inject(Language);
  protected readonly nameOf = (category: Category) => message(`terms.category.${category}`);
  protected readonly example = EXAMPLE;

  protected readonly priced = computed(() => {
    const file = this.file();
    return file && totalOf(file) > 0n ? file : undefined;
  });
}
