import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { formatDayOf } from '../../rules/time/property-time';
import { Hotel } from '../data/hotel';

/** The date in the margin of a ledger row. */
@Component({
  selector: 'app-date-mark',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    {{ parts()[0] }}
    <b>{{ parts()[1] }}</b>
    {{ parts()[2] }}
  `,
  styles: `
    :host {
      flex: none;
      width: 3.5rem;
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
  readonly instant = input.required<string>();

  private readonly zone = inject(Hotel).zone;
  protected readonly parts = computed(() => formatDayOf(this.instant(), this.zone(), 'ddd|D|MMM YYYY').split('|'));
}
