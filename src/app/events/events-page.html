<app-page [heading]="words.t('shell.tab.events')" [wide]="atDesk()" [loading]="loading()">
  <ion-button beside-heading mode="ios" routerLink="/book" [attr.aria-label]="words.t('events.list.new')">
    <ion-icon slot="icon-only" aria-hidden="true" [sanitize]="false" [icon]="addIcon" />
  </ion-button>
  <div class="column stack">
    <app-to-do-line />
    <app-notice-list />
    @if (hotel.eventsSoFar().length === 0) {
      <p class="empty">{{ words.t('events.list.empty') }}</p>
    } @else {
      <div class="cluster">
        <app-search-box
          class="grow"
          [label]="words.t('events.list.search')"
          [hint]="words.t('events.list.searchHint')"
          [(query)]="query"
        />
        <ion-button
          mode="ios"
          fill="clear"
          [attr.aria-expanded]="filtersOpen()"
          (click)="filtersOpen.set(!filtersOpen())"
        >
          {{
            filtersInUse()
              ? words.t('events.list.filtersInUse', { used: filtersInUse() })
              : words.t('events.list.filters')
          }}
        </ion-button>
      </div>
      @if (filtersOpen()) {
        <app-filter-fields [(filter)]="filter" />
      }
      <div>
        <div class="cluster">
          <div class="tally" role="status" [class]="backwards() ? 'message danger' : 'muted'">
            @for (line of tally(); track $index) {
              <p>{{ words.say(line) }}</p>
            }
          </div>
          <app-export-events [rows]="exported()" />
        </div>
        @if (!atDesk()) {
          <app-paged-list [items]="rows()" [firstRows]="8" [query]="criteria()" [groupOf]="periods()">
            <ng-template let-row>
              <app-event-row [event]="row.event" [amount]="row.event.total" [dated]="row.start" />
            </ng-template>
          </app-paged-list>
        } @else if (rows().length > 0) {
          <app-event-table [rows]="rows()" [query]="criteria()" [(sorting)]="sorting" />
        }
      </div>
    }
  </div>
</app-page>
