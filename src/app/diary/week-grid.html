<div class="line top">
  <div class="venue">{{ words.t('terms.entity.Venue') }}</div>
  @for (day of days(); track $index) {
    <button
      class="head"
      type="button"
      [attr.aria-label]="day.label"
      [attr.aria-current]="day.date === today().date ? 'date' : null"
      [attr.data-weekday]="day.weekday"
      [attr.data-day]="+day.date.slice(8)"
      (click)="openDay.emit({ date: day.date })"
    ></button>
  }
</div>
@for (line of lines(); track line.venue.id) {
  <div class="line" role="group" [attr.aria-label]="line.venue.name">
    <app-venue-label [venue]="line.venue" [isPart]="line.isPart" />
    @for (cell of line.cells; track $index) {
      <!-- A cell keeps its elements from week to week, because replacing them is most of the cost of a turn. -->
      <div class="cell" [class.held]="cell.marks.length > 0">
        <button
          class="free"
          type="button"
          [hidden]="!cell.label"
          [attr.aria-label]="cell.label"
          (click)="(cell.crowded ? openDay : book).emit({ venue: line.venue.id, date: cell.date })"
        ></button>
        @for (mark of cell.marks; track $index) {
          <button
            type="button"
            [attr.class]="mark.look"
            [disabled]="cell.crowded"
            [attr.aria-hidden]="cell.crowded || null"
            [attr.title]="byFinger ? null : mark.label"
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
  </div>
}
