import { ChangeDetectionStrategy, Component, inject, input, model } from '@angular/core';
import { addDays, FIRST_DATE, isSupportedDate, LAST_DATE } from '../../rules/time/property-time';
import { Hotel } from '../data/hotel';
import { Language } from '../ui/language';

/** Steps through days or weeks. */
@Component({
  selector: 'app-day-picker',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <button class="action" type="button" [attr.aria-label]="words.t('orders.daySheet.earlier')" (click)="step(-1)">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m15 5-7 7 7 7" /></svg>
    </button>
    <input
      #picker
      class="input"
      type="date"
      [attr.aria-label]="words.t('terms.field.date')"
      [value]="date()"
      [min]="limits.FIRST_DATE"
      [max]="limits.LAST_DATE"
      (change)="goTo(picker.value)"
    />
    <button class="action" type="button" [attr.aria-label]="words.t('orders.daySheet.later')" (click)="step(1)">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m9 5 7 7-7 7" /></svg>
    </button>
    <button class="action" type="button" (click)="goTo(today().date)">{{ words.t('orders.inbox.today') }}</button>
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
    }
    input {
      flex: 1 1 8rem;
      width: auto;
    }
    svg {
      width: 1.375rem;
      fill: none;
      stroke: currentColor;
      stroke-width: 2;
    }
  `,
})
export class DayPicker {
  readonly date = model.required<string>();
  readonly span = input.required<'day' | 'week'>();

  protected readonly words = inject(Language);
  protected readonly today = inject(Hotel).today;
  protected readonly limits = { FIRST_DATE, LAST_DATE };

  protected step(direction: number): void {
    this.goTo(addDays(this.date(), direction * (this.span() === 'day' ? 1 : 7)));
  }

  protected goTo(date: string): void {
    if (isSupportedDate(date)) this.date.set(date);
  }
}
