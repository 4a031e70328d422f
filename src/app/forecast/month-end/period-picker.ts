import { ChangeDetectionStrategy, Component, computed, inject, input, model, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronBackSharp, chevronForwardSharp } from 'ionicons/icons';
import { isPeriod, monthsIn, type Period, periodAround, shifted } from '../../../rules/overview/period';
import { keysOf } from '../../../rules/records/vocabulary';
import { message } from '../../../words/message';
import { Language } from '../../data/language';
import { Segments } from '../../ui/segments';
import { periodName } from './period-name';

/** How many months each takes. A range is picked a month at a time. */
const MONTHS = { month: 1, quarter: 3, year: 12, range: 1 };
type Unit = keyof typeof MONTHS;

@Component({
  selector: 'app-period-picker',
  imports: [IonButton, IonIcon, Segments],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-segments
      [attr.aria-label]="words.t('monthEnd.period.length')"
      [choices]="units"
      [value]="unit()"
      (valueChange)="chooseUnit($event)"
    />
    <div class="which">
      @if (unit() === 'range') {
        @for (end of ends; track end.name) {
          <select
            #list
            class="input"
            [attr.aria-label]="words.say(end.label)"
            (change)="chooseEnd(end.name, list.value)"
          >
            @for (choice of choices(); track choice.first) {
              <option [value]="choice.first" [selected]="choice.first === period()[end.name]">{{ choice.name }}</option>
            }
          </select>
        }
      } @else {
        <ion-button fill="clear" [attr.aria-label]="words.t('monthEnd.period.earlier')" (click)="step(-1)">
          <ion-icon slot="icon-only" aria-hidden="true" [icon]="icons.chevronBackSharp" />
        </ion-button>
        <!-- Each unit has a list of its own, because taking dozens of options out of one is slow. -->
        @for (each of units; track each.value) {
          @if (each.value === unit()) {
            <select
              #list
              class="input"
              [attr.aria-label]="words.t('monthEnd.period.label')"
              (change)="goTo(list.value)"
            >
              @for (choice of choices(); track choice.first) {
                <option [value]="choice.first" [selected]="choice.first === period().first">{{ choice.name }}</option>
              }
            </select>
          }
        }
        <ion-button fill="clear" [attr.aria-label]="words.t('monthEnd.period.later')" (click)="step(1)">
          <ion-icon slot="icon-only" aria-hidden="true" [icon]="icons.chevronForwardSharp" />
        </ion-button>
      }
    </div>
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      gap: 0.5rem 1rem;
    }
    :host > * {
      flex: 1 1 19rem;
      min-width: 0;
    }
    .which {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 0.5rem;
    }
    .which select {
      flex: 1 1 8rem;
      width: 0;
      font: 600 max(1.125rem, 16px) var(--serif);
      text-align: center;
    }
    .which ion-button + select {
      flex-basis: 0;
      /* Any larger, and the year would be cut off. */
      font-size: max(16px, min(1.125rem, 5.5vw));
      padding-inline: 0;
    }
  `,
})
export class PeriodPicker {
  readonly period = model.required<Period>();
  /** The months that the lists offer at least. The arrows go beyond them. */
  readonly offered = input.required<Period>();

  protected readonly words = inject(Language);
  protected readonly icons = { chevronBackSharp, chevronForwardSharp };
  protected readonly ends = (['first', 'last'] as const).map((name) => ({
    name,
    label: message(`monthEnd.period.${name}`),
  }));
  protected readonly units = keysOf(MONTHS).map((value) => ({ value, label: message(`monthEnd.unit.${value}`) }));
  protected readonly unit = signal<Unit>('month');
  /** The month that was last picked, so that going from Month to Year and back returns to it. */
  private anchor = '';

  protected readonly choices = computed(() => {
    const [offered, period] = [this.offered(), this.period()];
    const first = periodAround(period.first < offered.first ? period.first : offered.first, 12).first;
    const last = periodAround(period.last > offered.last ? period.last : offered.last, 12).last;
    const [length, style] = [MONTHS[this.unit()], this.unit() === 'range' ? 'short' : 'full'] as const;
    return monthsIn({ first, last })
      .filter((_, index) => index % length === 0)
      .map((month) => ({ first: month, name: periodName(periodAround(month, length), this.words.speaker(), style) }));
  });

  protected chooseUnit(unit: Unit): void {
    const { first, last } = this.period();
    if (this.anchor < first || this.anchor > last) this.anchor = first;
    this.unit.set(unit);
    if (unit !== 'range') this.goTo(this.anchor);
  }

  protected goTo(month: string): void {
    this.period.set(periodAround(month, MONTHS[this.unit()]));
  }

  protected step(direction: 1 | -1): void {
    const period = shifted(this.period(), direction * MONTHS[this.unit()]);
    if (isPeriod(period)) this.period.set(period);
  }

  /** An end that passes the other takes it along. */
  protected chooseEnd(end: keyof Period, month: string): void {
    const period = { ...this.period(), [end]: month };
    this.period.set(period.first <= period.last ? period : { first: month, last: month });
  }
}
