import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { Language } from '../../data/language';
import type { Behind } from './behind';
import type { Headline } from './report';

@Component({
  selector: 'app-headlines',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (headline of headlines(); track $index) {
      <div>
        <button type="button" (click)="opened.emit(headline.now.behind!)">
          <span class="label">{{ headline.label }}</span>
          <b>{{ headline.now.text }}</b>
          <span class="change" [class.up]="headline.trend > 0" [class.down]="headline.trend < 0">
            {{ headline.change }}
          </span>
        </button>
        <button class="before" type="button" (click)="opened.emit(headline.before.behind!)">
          {{ words.t('monthEnd.was', { period: yearBefore(), figure: headline.before.text }) }}
        </button>
      </div>
    }
  `,
  styleUrl: './headlines.css',
})
export class Headlines {
  readonly headlines = input.required<Headline[]>();
  readonly yearBefore = input.required<string>();
  readonly opened = output<Behind>();

  protected readonly words = inject(Language);
}
