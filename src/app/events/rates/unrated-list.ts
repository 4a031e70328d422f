import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { StoredStatus } from '../../../rules/records/vocabulary';
import { type Message, message } from '../../../words/message';
import { Language } from '../../data/language';
import { PagedList } from '../../ui/paged-list';
import type { UnratedEvents } from './unrated-events';

@Component({
  selector: 'app-unrated-list',
  imports: [PagedList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let rows = unrated().rows();
    @if (!rows) {
      <p class="message" role="status">{{ words.t('shell.loading') }}</p>
    } @else if (rows.length > 0) {
      @let count = unrated().ticked().length;
      <div class="heading">
        <h2>{{ words.t('events.rates.without') }}</h2>
      </div>
      <p class="row muted">{{ words.t('events.rates.withoutHint') }}</p>
      <label class="row">
        <input
          #all
          type="checkbox"
          [checked]="count === rows.length"
          [indeterminate]="count > 0 && count < rows.length"
          (change)="unrated().tick(rows, all.checked)"
        />
        <span class="grow">{{ words.t('events.rates.all') }}</span>
      </label>
      <app-paged-list [items]="rows">
        <ng-template let-row>
          <label class="row">
            <input type="checkbox" [checked]="row.ticked" (change)="unrated().tick([row], !row.ticked)" />
            <span class="grow">
              <strong>{{ row.event.name }}</strong>
              <span class="muted">
                {{
                  words.list(
                    [
                      words.date(row.date),
                      statusName(row.event.status),
                      row.hasOrder ? words.t('events.rates.hasOrder') : '',
                    ],
                    'dots'
                  )
                }}
              </span>
            </span>
          </label>
        </ng-template>
      </app-paged-list>
    }
  `,
})
export class UnratedList {
  readonly unrated = input.required<UnratedEvents>();

  protected readonly words = inject(Language);

  protected statusName(status: StoredStatus): Message {
    return message(`terms.status.${status}`);
  }
}
