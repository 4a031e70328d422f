import { NgTemplateOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  contentChild,
  input,
  linkedSignal,
  TemplateRef,
  inject,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Language } from '../data/language';
import { hasBeenPainted } from './first-paint';
import type { Rows } from './rows';
import { WhenSeen } from './when-seen';

/** Draws a screenful of a long list, and more as its end comes into sight. */
@Component({
  selector: 'app-paged-list',
  imports: [IonButton, NgTemplateOutlet, WhenSeen],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { style: 'display: block' },
  template: `
    <ul>
      @for (item of shown(); track $index) {
        <li>
          @if (dividers()[$index]; as divider) {
            <h2 class="divider">{{ divider }}</h2>
          }
          <ng-container *ngTemplateOutlet="row(); context: { $implicit: item }" />
        </li>
      }
    </ul>
    @if (painted() && items().length - shown().length; as rest) {
      <ion-button mode="ios" fill="clear" [appWhenSeen]="shown().length" (seen)="showMore()" (click)="showMore()">
        {{ words.t('shell.showMore', { rest }) }}
      </ion-button>
    }
  `,
})
export class PagedList<Item> {
  protected readonly words = inject(Language);
  readonly items = input.required<Rows<Item>>();
  /** The list starts short again whenever this changes, as it does for a new search. */
  readonly query = input<unknown>();
  /** How many make a screenful. Twice as many are added at a time. */
  readonly firstRows = input(10);
  /** Names an item's group, which gets a divider where it starts. */
  readonly groupOf = input<(item: Item) => string>(() => '');

  protected readonly painted = hasBeenPainted();
  protected readonly row = contentChild.required(TemplateRef);
  private readonly limit = linkedSignal({ source: this.query, computation: () => this.firstRows() });
  protected readonly shown = computed(() => this.items().slice(0, this.limit()));
  protected readonly dividers = computed(() =>
    this.shown()
      .map(this.groupOf())
      .map((group, index, groups) => (group === groups[index - 1] ? '' : group)),
  );

  protected showMore(): void {
    this.limit.update((limit) => limit + 2 * this.firstRows());
  }
}
