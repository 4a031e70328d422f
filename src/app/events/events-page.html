<app-page heading="Events" [loading]="!hotel.complete()">
  <a beside-heading class="action new" routerLink="/book" aria-label="New booking">
    <ion-icon [icon]="addIcon" aria-hidden="true" />
  </a>
  <div class="column stack">
    @if (hotel.notices().length > 0) {
      <app-notice-list />
    }
    @if (hotel.events().length === 0) {
      <p class="empty">No events. Tap + to create one.</p>
    } @else {
      <div class="cluster">
        <input
          #search
          class="input grow"
          type="search"
          aria-label="Search events"
          placeholder="Event, client or order number"
          dir="auto"
          [attr.value]="query()"
          (input)="query.set(search.value)"
        />
        <button
          class="action"
          type="button"
          [attr.aria-expanded]="filtersOpen()"
          (click)="filtersOpen.set(!filtersOpen())"
        >
          Filters{{ filtersInUse() ? ' (' + filtersInUse() + ')' : '' }}
        </button>
      </div>
      @if (filtersOpen()) {
        <div class="pair">
          <app-field label="Status" kind="select" [field]="filters.status" [choices]="statuses" />
          <app-field label="Event type" kind="select" [field]="filters.typeId" [choices]="types()" />
          <app-field label="From" kind="date" [field]="filters.from" />
          <app-field label="To" kind="date" [field]="filters.to" />
          <app-field label="Owner" kind="select" [field]="filters.ownerId" [choices]="owners()" />
          <button class="action at-foot" type="button" (click)="clearFilters()">Clear filters</button>
        </div>
      }
      <div>
        <p role="status" [class]="backwards() ? 'message danger' : 'muted'">
          @if (backwards()) {
            The From date is after the To date. Change one of them.
          } @else if (found().length > 0) {
            {{ counted(found().length, 'event') }} · expected revenue in
            {{ hotel.currency() }}
          } @else {
            No events match. Change the search or clear the filters.
          }
        </p>
        <app-paged-list [items]="found()" [query]="criteria()" [groupOf]="periods()">
          <ng-template let-row>
            <app-event-row [event]="row.event" [amount]="row.event.total" [dated]="row.start" />
          </ng-template>
        </app-paged-list>
      </div>
    }
  </div>
</app-page>
