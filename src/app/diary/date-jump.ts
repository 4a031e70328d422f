import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  type ElementRef,
  inject,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { FIRST_DATE, isSupportedDate, LAST_DATE } from '../../rules/time/property-time';
import { Language } from '../ui/language';

/** Names what the Diary shows, and turns into a date input when tapped. That input is too slow to build at launch. */
@Component({
  selector: 'app-date-jump',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (asked()) {
      <input
        #picker
        class="input"
        type="date"
        [attr.aria-label]="words.t('diary.goTo')"
        [value]="date()"
        [min]="limits.FIRST_DATE"
        [max]="limits.LAST_DATE"
        (change)="choose(picker.value)"
        (blur)="asked.set(false)"
      />
    } @else {
      <button
        class="action"
        type="button"
        [attr.aria-label]="words.t('diary.goToFrom', { shown: label() })"
        (click)="asked.set(true)"
      >
        {{ label() }}
      </button>
    }
  `,
  styles: `
    .action {
      width: 100%;
      padding: 0;
      font: 600 1rem/1.1 var(--serif);
      text-decoration: underline dotted var(--edge);
    }
    .input {
      display: block;
      padding-inline: 2px;
    }
  `,
})
export class DateJump {
  readonly date = input.required<string>();
  readonly label = input.required<string>();
  readonly chosen = output<string>();

  protected readonly words = inject(Language);
  protected readonly limits = { FIRST_DATE, LAST_DATE };
  protected readonly asked = signal(false);
  private readonly picker = viewChild<ElementRef<HTMLInputElement>>('picker');

  constructor() {
    afterRenderEffect(() => {
      const picker = this.picker()?.nativeElement;
      picker?.focus();
      picker?.showPicker();
    });
  }

  protected choose(date: string): void {
    // A date input reports every half-typed year.
    if (isSupportedDate(date)) this.chosen.emit(date);
  }
}
