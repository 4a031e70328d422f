<app-page [heading]="words.t('shell.tab.diary')" [fills]="true">
  <app-segments
    #switcher
    beside-heading
    [attr.aria-label]="words.t('diary.shows')"
    [choices]="views"
    [(value)]="view"
  />

  @if (hotel.venues().length === 0) {
    <div class="empty">
      <h2>{{ words.t('diary.empty.heading') }}</h2>
      @if (hotel.isAdmin()) {
        <p>{{ words.t('diary.empty.admin') }}</p>
        <ion-button routerLink="/admin/venues/new">{{ words.t('diary.empty.add') }}</ion-button>
        <ion-button fill="outline" routerLink="/admin/import">{{ words.t('shell.more.import') }}</ion-button>
      } @else {
        <p>{{ words.t('diary.empty.others') }}</p>
      }
    </div>
  } @else {
    <div class="diary" [style.--longest-word]="longestWord()">
      <div class="controls">
        <app-date-stepper [date]="date()" [unit]="unit()" (dateChange)="jumpTo($event)" />
        <ion-button
          class="find"
          fill="outline"
          mode="ios"
          routerLink="/find"
          [attr.aria-label]="words.t('diary.find.heading')"
        >
          <ion-icon aria-hidden="true" [sanitize]="false" [icon]="findIcon" />
          <span>{{ words.t('diary.find.heading') }}</span>
        </ion-button>
      </div>

      <div class="scroller ion-content-scroll-host">
        <!-- Asked for at the tap itself, so that no empty frame comes first. -->
        @defer (when view() === 'month' || view() === 'sheet'; prefetch on interaction(switcher)) {
          @if (view() === 'sheet') {
            <div class="column"><app-day-sheet [date]="date()" [(span)]="sheetSpan" /></div>
          } @else if (view() === 'month' && !loading()) {
            <app-month-grid
              [date]="date()"
              [rows]="drawnRows()"
              (book)="book($event)"
              (openDay)="zoomIn('day', $event)"
              (openWeek)="zoomIn('week', $event)"
            />
          }
        } @error {
          @if (view() === 'month' || view() === 'sheet') {
            <p class="empty">{{ words.t('shell.sync.unreachable') }}</p>
          }
        }
        @if (view() !== 'sheet' && loading()) {
          <p class="empty">{{ words.t('shell.loading') }}</p>
        } @else if (view() !== 'sheet') {
          @if (view() === 'week') {
            <app-week-grid
              [monday]="monday()"
              [rows]="drawnRows()"
              (book)="book($event)"
              (openHolder)="openHolder($event)"
              (openDay)="zoomIn('day', $event)"
            />
          } @else if (view() === 'day') {
            <app-day-grid
              [date]="date()"
              [rows]="rows()"
              [drawn]="drawn()"
              (book)="book($event)"
              (openHolder)="openHolder($event)"
            />
          }
          @if (painted() && rows().length > drawn()) {
            <ion-button
              class="more"
              fill="clear"
              mode="ios"
              [appWhenSeen]="drawn()"
              (seen)="drawMoreVenues()"
              (click)="drawMoreVenues()"
            >
              {{ words.t('diary.moreVenues') }}
            </ion-button>
          } @else if (painted() && mayClose()) {
            <ion-button class="more" fill="clear" mode="ios" routerLink="/closure/new" [queryParams]="{ date: date() }">
              {{ words.t('closures.new') }}
            </ion-button>
          }
        }
      </div>

      @if (view() !== 'sheet') {
        <ul class="legend" [attr.aria-label]="words.t('diary.legend')">
          @for (status of statuses; track status) {
            <li class="stamp" [class]="status">{{ words.t(`terms.status.${status}`) }}</li>
          }
          @if (showsRanks()) {
            <li class="stamp">{{ words.t('ranks.legend') }}</li>
          }
          @if (showsClosures()) {
            <li class="stamp closure">{{ words.t('closures.stamp') }}</li>
          }
          @if (divisible()) {
            <li class="stamp shade definite">{{ words.t('diary.shared') }}</li>
          }
        </ul>
      }
    </div>
  }
</app-page>
