<app-page [heading]="words.t('shell.tab.events')" [wide]="atDesk()" [loading]="loading()">
  <a beside-heading class="action new" routerLink="/book" [attr.aria-label]="words.t('events.list.new')">
    <svg viewBox="0 0 20 20" width="20" height="20" aria-hidden="true">
      <path d="M10 3v14M3 10h14" stroke="currentColor" stroke-width="2" />
    </svg>
  </a>
  <div class="column stack">
    <app-notice-list />
    @if (hotel.events().length === 0) {
      <p class="empty">{{ words.t('events.list.empty') }}</p>
    } @else {
      <div class="cluster">
        <input
          #search
          class="input grow"
          type="search"
          dir="auto"
          [attr.aria-label]="words.t('events.list.search')"
          [placeholder]="words.t('events.list.searchHint')"
          [attr.value]="query()"
          (input)="query.set(search.value)"
        />
        <button
          class="action"
          type="button"
          [attr.aria-expanded]="filtersOpen()"
          (click)="filtersOpen.set(!filtersOpen())"
        >
          {{
            filtersInUse()
              ? words.t('events.list.filtersInUse', { used: filtersInUse() })
              : words.t('events.list.filters')
          }}
        </button>
      </div>
      @if (filtersOpen()) {
        <div class="pair">
          <app-field
            kind="select"
            [label]="words.t('terms.field.status')"
            [field]="filters.status"
            [choices]="statuses"
          />
          <app-field
            kind="select"
            [label]="words.t('terms.field.typeId')"
            [field]="filters.typeId"
            [choices]="types()"
          />
          <app-field kind="date" [label]="words.t('events.list.from')" [field]="filters.from" />
          <app-field kind="date" [label]="words.t('events.list.to')" [field]="filters.to" />
          <app-field
            kind="select"
            [label]="words.t('terms.field.ownerId')"
            [field]="filters.ownerId"
            [choices]="owners()"
          />
          <button class="action at-foot" type="button" (click)="clearFilters()">
            {{ words.t('events.list.clear') }}
          </button>
        </div>
      }
      <div>
        <div class="cluster">
          <div class="tally" role="status" [class]="backwards() ? 'message danger' : 'muted'">
            @for (line of tally(); track $index) {
              <p>{{ words.say(line) }}</p>
            }
          </div>
          <app-export-events [events]="listed()" />
        </div>
        @if (!atDesk()) {
          <app-paged-list [items]="found()" [query]="criteria()" [groupOf]="periods()">
            <ng-template let-row>
              <app-event-row [event]="row.event" [amount]="row.event.total" [dated]="row.start" />
            </ng-template>
          </app-paged-list>
        } @else if (found().length > 0) {
          <app-event-table [rows]="found()" [query]="criteria()" [(sorting)]="sorting" />
        }
      </div>
    }
  </div>
</app-page>
