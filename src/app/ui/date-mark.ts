import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { clockAt } from '../../rules/time/property-time';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';

/** The date in the margin of a ledger row. */
@Component({
  selector: 'app-date-mark',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    {{ words.date(date(), 'weekday') }}
    <b>{{ +date().slice(8) }}</b>
    {{ words.date(date(), 'monthYear') }}
  `,
  styles: `
    :host {
      flex: none;
      width: 3.75rem;
      color: var(--muted);
      font-size: 0.6875rem;
      line-height: 1.2;
      text-align: center;
      white-space: nowrap;
    }
    b {
      display: block;
      color: var(--ink);
      font: 600 1.375rem/1.1 var(--serif);
    }
  `,
})
export class DateMark {
  protected readonly words = inject(Language);
  readonly instant = input.required<string>();

  private readonly zone = inject(Hotel).zone;
  protected readonly date = computed(() => clockAt(this.instant(), this.zone()).date);
}
