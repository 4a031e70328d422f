import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { Language } from '../../data/language';
import { EventRow } from '../../ui/event-row';
import { Page } from '../../ui/page';
import { PagedList } from '../../ui/paged-list';
import { readBehind } from './behind';
import { hotelBooks } from './books';
import { type Listed, listBehind } from './listing';
import { periodName } from './period-name';

/** The events that add up to one figure of the month end. */
@Component({
  selector: 'app-figure-page',
  imports: [EventRow, Page, PagedList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/month-end" [heading]="heading()" [loading]="!books()">
      <div class="column">
        @if (listing(); as listing) {
          @for (total of listing.totals; track $index) {
            <p class="total">
              <span>
                <b>{{ total.label }}</b>
                <br />
                <span class="muted">{{ total.note }}</span>
              </span>
              <span class="amount">{{ total.text }}</span>
            </p>
          }
          <app-paged-list [items]="listing.rows" [groupOf]="groupOf">
            <ng-template let-row>
              <app-event-row [event]="row.event" [amount]="row.amount" [dated]="row.dated">
                @if (row.count) {
                  <span class="amount">{{ words.say(row.count) }}</span>
                }
              </app-event-row>
            </ng-template>
          </app-paged-list>
        }
        @if (!listing()?.rows?.length) {
          <p class="empty">{{ words.t('monthEnd.none') }}</p>
        }
      </div>
    </app-page>
  `,
  styles: `
    .total:not(:last-of-type) {
      border-bottom: 1px solid var(--hairline);
    }
  `,
})
export class FigurePage {
  protected readonly words = inject(Language);
  protected readonly books = hotelBooks();
  private readonly behind = readBehind(inject(ActivatedRoute).snapshot.queryParams);

  protected readonly groupOf = ({ group = '' }: Listed) => group;
  protected readonly heading = computed(() =>
    this.behind ? periodName(this.behind, this.words.speaker()) : this.words.t('monthEnd.title'),
  );
  protected readonly listing = computed(() => {
    const books = this.books();
    return books && this.behind && listBehind(this.behind, books, this.words.speaker());
  });
}
