import type { Words } from '../../rules/words/message';
import { PiecesPipe } from '../ui/direction-pipes';
import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  Injector,
  input,
  output,
  signal,
} from '@angular/core';
import { matcher, searchKey } from '../../rules/words/search';
import { PagedList } from '../ui/paged-list';

export interface Offer {
  id: string;
  name: string;
  about: Words;
}

const SEARCHED_FROM = 8;

@Component({
  selector: 'app-catalogue-picker',
  imports: [PiecesPipe, PagedList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="heading"><h2>Add from the catalogue</h2></div>
    @if (searchable()) {
      <input
        #search
        class="input"
        type="search"
        dir="auto"
        aria-label="Search the catalogue"
        placeholder="Search the catalogue"
        (input)="query.set(search.value)"
        (keydown.enter)="$event.preventDefault()"
      />
    }
    <app-paged-list [items]="found()" [query]="query()">
      <ng-template let-offer>
        @let times = timesChosen(offer.id);
        <button #row class="row" type="button" (click)="pick(offer.id, row)">
          <span class="action">{{ times ? 'Add again' : 'Add' }}</span>
          &ngsp;
          <span class="grow">
            <strong>{{ offer.name }}</strong>
            <span class="muted">{{ offer.about | pieces }}</span>
            @if (times) {
              <span class="marks">
                <span class="stamp good">On this event{{ times > 1 ? ' ' + times + ' times' : '' }}</span>
              </span>
            }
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
  /** The item of each of the event's lines. */
  readonly chosen = input.required<(string | null)[]>();
  readonly picked = output<string>();

  private readonly injector = inject(Injector);
  protected readonly query = signal('');
  protected readonly searchable = computed(() => this.offers().length >= SEARCHED_FROM);
  protected readonly found = computed(() => {
    const matches = matcher(this.query());
    return this.offers().filter(({ name }) => matches(searchKey(name)));
  });

  protected timesChosen(id: string): number {
    return this.chosen().filter((chosen) => chosen === id).length;
  }

  /** The new line appears above the catalogue, and would push the tapped row from under the finger. */
  protected pick(id: string, row: HTMLElement): void {
    const { top } = row.getBoundingClientRect();
    this.picked.emit(id);
    afterNextRender(() => void row.closest('ion-content')?.scrollByPoint(0, row.getBoundingClientRect().top - top, 0), {
      injector: this.injector,
    });
  }
}
