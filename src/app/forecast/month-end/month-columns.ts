import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { Language } from '../../data/language';
import type { Behind } from './behind';
import type { Report } from './report';

/** Plain elements, which are drawn with the figures. The list by month has the same for keyboards and screen readers. */
@Component({
  selector: 'app-month-columns',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="plot" role="img" [attr.aria-label]="words.t('monthEnd.chart')">
      <div class="ticks">
        @for (tick of chart().ticks; track $index) {
          <span>{{ tick }}</span>
        }
      </div>
      <div class="columns">
        @for (column of chart().columns; track $index) {
          <div class="month" [class.outside]="!column.isInPeriod" [attr.data-label]="column.label">
            <!-- eslint-disable @angular-eslint/template/click-events-have-key-events, @angular-eslint/template/interactive-supports-focus -->
            @for (year of years; track year) {
              <i
                [class]="year"
                [title]="column.title[year]"
                [style.--definite-share]="column[year].definite"
                [style.--weighted-share]="column[year].weighted"
                (click)="opened.emit(column[year].behind)"
              ></i>
            }
          </div>
        }
      </div>
    </div>
    <p class="legend">
      <span class="of-definite">{{ words.t('terms.status.definite') }}</span>
      <span class="of-weighted">{{ words.t('monthEnd.measure.weighted') }}</span>
      <span class="of-before">{{ words.t('monthEnd.yearBefore') }}</span>
    </p>
  `,
  styleUrl: './month-columns.css',
})
export class MonthColumns {
  readonly chart = input.required<ReturnType<Report['chart']>>();
  readonly opened = output<Behind>();

  protected readonly words = inject(Language);
  protected readonly years = ['before', 'now'] as const;
}
