import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  model,
  signal,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronBackSharp, chevronForwardSharp } from 'ionicons/icons';
import { addDays, addMonths, FIRST_DATE, isSupportedDate, LAST_DATE, mondayOf } from '../../rules/time/property-time';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';

/** Steps through days, weeks or months. Its label turns into a date input when tapped: that is too slow to build at launch. */
@Component({
  selector: 'app-date-stepper',
  imports: [IonIcon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './date-stepper.html',
  styleUrl: './date-stepper.css',
})
export class DateStepper {
  /** A model, so that quick taps within one frame each step from the last. */
  readonly date = model.required<string>();
  readonly unit = input.required<'day' | 'week' | 'month'>();

  protected readonly words = inject(Language);
  protected readonly today = inject(Hotel).today;
  protected readonly limits = { FIRST_DATE, LAST_DATE };
  protected readonly icons = { chevronBackSharp, chevronForwardSharp };
  protected readonly asked = signal(false);
  private readonly picker = viewChild<ElementRef<HTMLInputElement>>('picker');

  protected readonly label = computed(() => {
    if (this.unit() === 'day') return this.words.date(this.date());
    if (this.unit() === 'month') return this.words.date(this.date(), 'monthYear');
    const monday = mondayOf(this.date());
    const [first, last] = [this.words.date(monday, 'monthYear'), this.words.date(addDays(monday, 6), 'monthYear')];
    return first === last ? first : this.words.t('diary.months', { first, last });
  });

  constructor() {
    afterRenderEffect(() => {
      const picker = this.picker()?.nativeElement;
      picker?.focus();
      picker?.showPicker();
    });
  }

  protected step(direction: 1 | -1): void {
    if (this.unit() === 'month') this.choose(addMonths(`${this.date().slice(0, 8)}01`, direction));
    else this.choose(addDays(this.date(), direction * (this.unit() === 'week' ? 7 : 1)));
  }

  protected choose(date: string): void {
    // A date input reports every half-typed year.
    if (isSupportedDate(date)) this.date.set(date);
  }
}
