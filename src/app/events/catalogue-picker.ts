import { ChangeDetectionStrategy, Component, computed, input, output, signal } from '@angular/core';
import { matcher, searchKey } from '../../rules/words/search';
import { OneTap } from '../ui/one-tap';
import { PagedList } from '../ui/paged-list';

export interface Offer {
  id: string;
  name: string;
  about: string;
}

const SEARCHED_FROM = 8;

@Component({
  selector: 'app-catalogue-picker',
  imports: [PagedList, OneTap],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="heading"><h2>Add from the catalogue</h2></div>
    @if (searchable()) {
      <input
        #search
        class="input"
        type="search"
        aria-label="Search the catalogue"
        placeholder="Search the catalogue"
        (input)="query.set(search.value)"
        (keydown.enter)="$event.preventDefault()"
      />
    }
    <app-paged-list appOneTap [items]="found()" [query]="query()">
      <ng-template let-offer>
        <button class="row" type="button" (click)="picked.emit(offer.id)">
          <span class="action">Add</span>
          &ngsp;
          <span class="grow">
            <strong>{{ offer.name }}</strong>
            <span class="muted">{{ offer.about }}</span>
          </span>
        </button>
      </ng-template>
    </app-paged-list>
    @if (found().length === 0) {
      <p class="row muted">
        {{
          offers().length > 0 ? 'Nothing matches that search.' : 'The catalogue is empty. An admin fills it under More.'
        }}
      </p>
    }
  `,
  styles: `
    .action {
      order: 1;
    }
    .input {
      margin-top: 0.75rem;
    }
  `,
})
export class CataloguePicker {
  readonly offers = input.required<Offer[]>();
  readonly picked = output<string>();

  protected readonly query = signal('');
  protected readonly searchable = computed(() => this.offers().length >= SEARCHED_FROM);
  protected readonly found = computed(() => {
    const matches = matcher(this.query());
    return this.offers().filter(({ name }) => matches(searchKey(name)));
  });
}
