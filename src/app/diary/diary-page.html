<app-page heading="Diary" [fills]="true">
  <app-segments beside-heading aria-label="Diary shows" [choices]="modes" [(value)]="mode" />

  @if (hotel.venues().length === 0) {
    <div class="empty">
      <h2>No venues yet</h2>
      @if (hotel.isAdmin()) {
        <p>Each room that you sell gets a row in the Diary.</p>
        <a class="button" routerLink="/admin/venues/new">Add venue</a>
      } @else {
        <p>Ask an admin to add the hotel’s rooms.</p>
      }
    </div>
  } @else {
    <div class="diary" [style.--longest-word]="longestWord()">
      <div class="controls">
        <button class="action" type="button" [attr.aria-label]="'Previous ' + mode()" (click)="step(-1)">
          <ion-icon [icon]="icons.chevronBack" aria-hidden="true" />
        </button>
        <input
          #picker
          class="input"
          type="date"
          aria-label="Go to date"
          [value]="date()"
          [min]="limits.FIRST_DATE"
          [max]="limits.LAST_DATE"
          (change)="jumpTo(picker.value)"
        />
        <button class="action" type="button" [attr.aria-label]="'Next ' + mode()" (click)="step(1)">
          <ion-icon [icon]="icons.chevronForward" aria-hidden="true" />
        </button>
        <button class="action" type="button" (click)="jumpTo(hotel.today().date)">Today</button>
      </div>

      <div #scroller class="scroller">
        @if (loading()) {
          <p class="empty">Loading…</p>
        } @else if (mode() === 'week') {
          <div class="line top week">
            <div class="venue">Venue</div>
            @for (day of days(); track $index) {
              <button
                class="head"
                type="button"
                [class.today]="day.date === hotel.today().date"
                (click)="showDay(day.date)"
              >
                {{ day.label }}
              </button>
            }
          </div>
          @for (row of week(); track row.venue.id) {
            <div class="line week" role="group" [attr.aria-label]="row.venue.name">
              <ng-container *ngTemplateOutlet="venueCell; context: row" />
              @for (cell of row.cells; track $index) {
                <div class="cell">
                  @for (block of cell.blocks; track $index) {
                    <button type="button" [class]="'block ' + block.status" (click)="openEvent(block.eventId)">
                      <b>{{ block.name }}</b>
                      {{ block.hours }}
                      <i>{{ block.label }}</i>
                    </button>
                  }
                  @if (row.venue.active) {
                    <button
                      class="add"
                      type="button"
                      [attr.aria-label]="'Book ' + row.venue.name + ' on ' + cell.day.label"
                      (click)="book(row.venue.id, cell.day.date)"
                    >
                      +
                    </button>
                  }
                </div>
              }
            </div>
          }
        } @else {
          <div class="line top day">
            <div class="venue">{{ dayLabel() }}</div>
            @for (hour of hours; track $index) {
              <div class="head" [class.next-day]="$index >= 24">{{ hour }}</div>
            }
          </div>
          @for (row of day(); track row.venue.id) {
            <div class="line day" role="group" [attr.aria-label]="row.venue.name">
              <ng-container *ngTemplateOutlet="venueCell; context: row" />
              <div class="track" [style.--lanes]="row.lanes" [class.occupied]="row.placed.length > 0">
                @if (row.venue.active) {
                  <button
                    class="free"
                    type="button"
                    [attr.aria-label]="'Book ' + row.venue.name + ' on ' + dayLabel()"
                    (click)="bookAtPointer(row.venue.id, $event)"
                  ></button>
                }
                @for (placed of row.placed; track $index) {
                  <button
                    type="button"
                    [class]="'block ' + placed.block.status"
                    [style.--lane]="placed.lane"
                    [style.--from]="placed.from"
                    [style.--to]="placed.to"
                    (click)="openEvent(placed.block.eventId)"
                  >
                    <span>
                      <b>{{ placed.block.name }}</b>
                      {{ placed.block.hours }}
                      <i>{{ placed.block.label }}</i>
                    </span>
                  </button>
                }
              </div>
            </div>
          }
        }
        @if (moreVenues() && !loading()) {
          <button
            class="action more"
            type="button"
            [appWhenSeen]="venuesDrawn()"
            (seen)="drawMoreVenues()"
            (click)="drawMoreVenues()"
          >
            More venues
          </button>
        }
      </div>

      <ul class="legend" aria-label="Legend">
        @for (entry of legend; track entry[0]) {
          <li class="stamp" [class]="entry[0]">{{ entry[1] }}</li>
        }
      </ul>
    </div>
  }
</app-page>

<ng-template #venueCell let-venue="venue">
  <div class="venue">
    <b>{{ venue.name }}</b>
    {{ venue.active ? venue.capacity + ' pax' : 'Inactive' }}
  </div>
</ng-template>
