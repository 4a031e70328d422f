import { NgTemplateOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  contentChild,
  input,
  linkedSignal,
  TemplateRef,
} from '@angular/core';
import { WhenSeen } from './when-seen';

const FIRST_ROWS = 10;
const MORE_ROWS = 20;

/** Draws a screenful of a long list, and more as its end comes into sight. */
@Component({
  selector: 'app-paged-list',
  imports: [NgTemplateOutlet, WhenSeen],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ul>
      @for (item of shown(); track $index) {
        <li><ng-container *ngTemplateOutlet="row(); context: { $implicit: item }" /></li>
      }
    </ul>
    @if (items().length - shown().length; as rest) {
      <button class="action" type="button" [appWhenSeen]="shown().length" (seen)="showMore()" (click)="showMore()">
        Show more ({{ rest }})
      </button>
    }
  `,
})
export class PagedList {
  readonly items = input.required<readonly unknown[]>();
  /** The list starts short again whenever this changes, as it does for a new search. */
  readonly query = input<unknown>();

  protected readonly row = contentChild.required(TemplateRef);
  private readonly limit = linkedSignal({ source: this.query, computation: () => FIRST_ROWS });
  protected readonly shown = computed(() => this.items().slice(0, this.limit()));

  protected showMore(): void {
    this.limit.update((limit) => limit + MORE_ROWS);
  }
}
