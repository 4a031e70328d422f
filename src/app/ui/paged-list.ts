import { NgTemplateOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  contentChild,
  effect,
  type ElementRef,
  input,
  linkedSignal,
  TemplateRef,
  viewChild,
} from '@angular/core';

const FIRST_ROWS = 14;
const MORE_ROWS = 40;

/** Draws a screenful of a long list, and more as its end comes into sight. */
@Component({
  selector: 'app-paged-list',
  imports: [NgTemplateOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ul>
      @for (item of shown(); track $index) {
        <li><ng-container *ngTemplateOutlet="row(); context: { $implicit: item }" /></li>
      }
    </ul>
    @if (items().length - shown().length; as rest) {
      <button #more class="action" type="button" (click)="showMore()">Show more ({{ rest }})</button>
    }
  `,
})
export class PagedList {
  readonly items = input.required<readonly unknown[]>();
  /** The list starts short again whenever this changes, as it does for a new search. */
  readonly query = input<unknown>();
  /** Off for a list that has more of the page below it, which endless rows would put out of reach. */
  readonly endless = input(true);

  protected readonly row = contentChild.required(TemplateRef);
  private readonly more = viewChild<ElementRef<HTMLElement>>('more');
  private readonly limit = linkedSignal({ source: this.query, computation: () => FIRST_ROWS });
  protected readonly shown = computed(() => this.items().slice(0, this.limit()));

  constructor() {
    effect((onCleanup) => {
      const more = this.more()?.nativeElement;
      if (!more || !this.endless()) return;
      const observer = new IntersectionObserver(
        (entries) => entries.some((entry) => entry.isIntersecting) && this.showMore(),
      );
      observer.observe(more);
      onCleanup(() => observer.disconnect());
    });
  }

  protected showMore(): void {
    this.limit.update((limit) => limit + MORE_ROWS);
  }
}
