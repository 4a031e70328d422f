import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Language } from '../../data/language';
import type { Behind } from './behind';
import type { Pair } from './comparison';
import type { Figure, Lines } from './report';

/** Lines of a label, its bars and two years' figures. They are buttons, because a hundred router links are slow to make. */
@Component({
  selector: 'app-figure-list',
  imports: [IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[style.--digits]': 'digits()', '[style.--lines]': 'lines().lines.length' },
  template: `
    @let list = lines();
    <div class="head">
      @if (heading()) {
        <h2>{{ heading() }}</h2>
      }
      <p>
        <span class="year now">{{ names().now }}</span>
        <span class="year before">{{ names().before }}</span>
      </p>
    </div>
    @for (line of list.lines; track $index) {
      <div class="line" [class.sum]="line.isTotal">
        <button class="now" type="button" (click)="open(line.now)">
          <span class="name">
            <bdi>{{ line.label }}</bdi>
            @if (line.now.size + line.before.size > 0) {
              <i [style.--now]="line.now.size / list.scale" [style.--before]="line.before.size / list.scale"></i>
            }
          </span>
          <span class="figure">
            {{ line.now.text }}
            <small>{{ line.now.note }}</small>
          </span>
        </button>
        <button
          class="before figure"
          type="button"
          [attr.aria-label]="
            line.label + ', ' + names().before + ': ' + line.before.text + ' ' + (line.before.note ?? '')
          "
          [attr.data-period]="names().before"
          (click)="open(line.before)"
        >
          {{ line.before.text }}
          <small>{{ line.before.note }}</small>
        </button>
      </div>
    }
    @if (list.rest > 0) {
      <ion-button fill="clear" (click)="more.emit()">{{ words.t('shell.showMore', { rest: list.rest }) }}</ion-button>
    }
  `,
  styleUrl: './figure-list.css',
})
export class FigureList {
  /** Empty for a list that carries on from the one beside it. */
  readonly heading = input.required<string>();
  readonly lines = input.required<Lines>();
  readonly names = input.required<Pair<string>>();
  readonly opened = output<Behind>();
  readonly more = output();

  protected readonly words = inject(Language);
  /** The longest figure sets both columns' width, so that the lines' bars share a scale. */
  protected readonly digits = computed(() =>
    Math.max(0, ...this.lines().lines.flatMap(({ now, before }) => [now.text.length, before.text.length])),
  );

  protected open({ behind }: Figure): void {
    if (behind) this.opened.emit(behind);
    else this.more.emit();
  }
}
