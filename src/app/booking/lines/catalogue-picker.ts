import { NgTemplateOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  output,
  signal,
  type TemplateRef,
} from '@angular/core';
import { matcher, searchKey } from '../../../words/search';
import { Language } from '../../data/language';
import { PagedList } from '../../ui/paged-list';
import { SearchBox } from '../../ui/search-box';
import type { Offer } from './line-kinds';
import { placeKeeper } from './place-keeper';

const SEARCHED_FROM = 8;

@Component({
  selector: 'app-catalogue-picker',
  imports: [NgTemplateOutlet, PagedList, SearchBox],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="heading">
      <h2>{{ words.t('forms.catalogue.heading') }}</h2>
    </div>
    @if (searchable()) {
      <app-search-box [label]="words.t('forms.catalogue.search')" [(query)]="query" (queryChange)="searched.emit()" />
    }
    <app-paged-list [items]="found()" [query]="query()">
      <ng-template let-offer>
        @let times = timesChosen(offer.id);
        @let asked = offer.id === askedAbout();
        <button #row class="row" type="button" [id]="offer.id" (click)="keepInPlace(row); picked.emit(offer)">
          <span class="row-action">
            {{ words.t(asked ? 'terms.button.close' : times ? 'forms.catalogue.again' : 'terms.button.add') }}
          </span>
          &ngsp;
          <span class="grow">
            <strong>{{ offer.name }}</strong>
            &ngsp;
            <span class="muted">{{ words.say(offer.about) }}</span>
            @if (offer.description) {
              &ngsp;
              <span class="muted as-typed">{{ offer.description }}</span>
            }
            @if (times) {
              <span class="marks">
                <span class="stamp good">
                  {{ times > 1 ? words.t('forms.catalogue.times', { times }) : words.t('forms.catalogue.once') }}
                </span>
              </span>
            }
          </span>
        </button>
        @if (asked) {
          <ng-container [ngTemplateOutlet]="question()" />
        }
      </ng-template>
    </app-paged-list>
    @if (found().length === 0) {
      <p class="row muted">{{ words.t(offers().length > 0 ? 'forms.catalogue.noMatch' : 'forms.catalogue.empty') }}</p>
    }
  `,
  styles: `
    .row {
      flex-wrap: wrap;
      row-gap: 0;
    }
    .grow {
      flex-basis: 9rem;
    }
    .row-action {
      order: 1;
    }
    app-search-box {
      margin-top: 0.75rem;
    }
  `,
})
export class CataloguePicker {
  readonly offers = input.required<Offer[]>();
  /** The item of each of the event's lines. */
  readonly chosen = input.required<(string | null)[]>();
  /** The offer that has `question` drawn under it. */
  readonly askedAbout = input<string | null>();
  readonly question = input.required<TemplateRef<unknown>>();
  readonly picked = output<Offer>();
  readonly searched = output();

  protected readonly words = inject(Language);
  protected readonly keepInPlace = placeKeeper();
  protected readonly query = signal('');
  protected readonly searchable = computed(() => this.offers().length >= SEARCHED_FROM);
  protected readonly found = computed(() => {
    const matches = matcher(this.query());
    return this.offers().filter(({ name }) => matches(searchKey(name)));
  });

  protected timesChosen(id: string): number {
    return this.chosen().filter((chosen) => chosen === id).length;
  }
}
