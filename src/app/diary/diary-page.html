<app-page [heading]="words.t('shell.tab.diary')" [fills]="true">
  <app-segments beside-heading [attr.aria-label]="words.t('diary.shows')" [choices]="views" [(value)]="view" />

  @if (hotel.venues().length === 0) {
    <div class="empty">
      <h2>{{ words.t('diary.empty.heading') }}</h2>
      @if (hotel.isAdmin()) {
        <p>{{ words.t('diary.empty.admin') }}</p>
        <a class="button" routerLink="/admin/venues/new">{{ words.t('diary.empty.add') }}</a>
        <a class="button outline" routerLink="/admin/import">{{ words.t('shell.more.import') }}</a>
      } @else {
        <p>{{ words.t('diary.empty.others') }}</p>
      }
    </div>
  } @else {
    <div class="diary" [style.--longest-word]="longestWord()">
      <div class="controls">
        <app-date-stepper [date]="date()" [unit]="unit()" (dateChange)="jumpTo($event)" />
        <a class="button outline find" routerLink="/find" [attr.aria-label]="words.t('diary.find.heading')">
          <svg viewBox="0 0 16 16" aria-hidden="true">
            <path d="M10.5 10.5 15 15M12 6.5a5.5 5.5 0 1 0-11 0 5.5 5.5 0 0 0 11 0" />
          </svg>
          <span>{{ words.t('diary.find.heading') }}</span>
        </a>
      </div>

      <div class="scroller">
        @if (view() === 'sheet') {
          <div class="column">
            @defer (on immediate) {
              <app-day-sheet [date]="date()" [(span)]="sheetSpan" />
            } @error {
              <p class="empty">{{ words.t('shell.sync.unreachable') }}</p>
            }
          </div>
        } @else if (loading()) {
          <p class="empty">{{ words.t('shell.loading') }}</p>
        } @else {
          @if (view() === 'week') {
            <app-week-grid
              [monday]="monday()"
              [rows]="drawnRows()"
              (book)="book($event)"
              (openEvent)="openEvent($event)"
              (openDay)="showDay($event)"
            />
          } @else {
            <app-day-grid
              [date]="date()"
              [rows]="rows()"
              [drawn]="drawn()"
              [(opensAt)]="askedVenue"
              (book)="book($event)"
              (openEvent)="openEvent($event)"
            />
          }
          @if (rows().length > drawn()) {
            <button
              class="action more"
              type="button"
              [appWhenSeen]="drawn()"
              (seen)="drawMoreVenues()"
              (click)="drawMoreVenues()"
            >
              {{ words.t('diary.moreVenues') }}
            </button>
          }
        }
      </div>

      @if (view() !== 'sheet') {
        <ul class="legend" [attr.aria-label]="words.t('diary.legend')">
          @for (status of statuses; track status) {
            <li class="stamp" [class]="status">{{ words.t(`terms.status.${status}`) }}</li>
          }
          @if (divisible()) {
            <li class="stamp shade definite">{{ words.t('diary.shared') }}</li>
          }
        </ul>
      }
    </div>
  }
</app-page>
