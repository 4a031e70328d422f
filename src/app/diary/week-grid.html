<div class="line top">
  <div class="venue">{{ words.t('terms.entity.Venue') }}</div>
  @for (day of days(); track $index) {
    <button
      class="head"
      type="button"
      [attr.aria-label]="day.label"
      [attr.aria-current]="day.date === today().date ? 'date' : null"
      (click)="openDay.emit(day.date)"
    >
      {{ day.weekday }}
      <b>{{ +day.date.slice(8) }}</b>
    </button>
  }
</div>
@for (line of lines(); track line.venue.id) {
  <div class="line" role="group" [attr.aria-label]="line.venue.name">
    <app-venue-label [venue]="line.venue" [isPart]="line.isPart" />
    @for (cell of line.cells; track $index) {
      @if (cell.free) {
        <button
          class="cell free"
          type="button"
          [attr.aria-label]="cell.free"
          (click)="book.emit({ venue: line.venue.id, date: cell.date })"
        ></button>
      } @else if (cell.crowded) {
        <button class="cell" type="button" [attr.aria-label]="cell.crowded" (click)="openDay.emit(cell.date)">
          @for (mark of cell.marks; track $index) {
            <span [class]="mark.look" [attr.data-time]="mark.time" [attr.data-pax]="mark.pax">
              <b>{{ mark.slimTitle }}</b>
            </span>
          }
        </button>
      } @else {
        <div class="cell">
          @for (mark of cell.marks; track $index) {
            <button
              type="button"
              [class]="mark.look"
              [title]="mark.label"
              [attr.aria-label]="mark.label"
              [attr.data-time]="mark.time"
              [attr.data-pax]="mark.pax"
              (click)="openEvent.emit(mark.eventId)"
            >
              <b>{{ mark.title }}</b>
            </button>
          }
        </div>
      }
    }
  </div>
}
