<div class="line top">
  <div class="venue">{{ words.t('terms.entity.Venue') }}</div>
  @for (day of days(); track $index) {
    <button
      class="head"
      type="button"
      [id]="'week-day-' + $index"
      [attr.aria-label]="day.label"
      [attr.aria-current]="day.date === today().date ? 'date' : null"
      [attr.data-weekday]="day.weekday"
      [attr.data-day]="+day.date.slice(8)"
      (click)="openDay.emit({ date: day.date })"
    ></button>
  }
</div>
@for (line of lines(); track line.venue.id) {
  <div
    class="line"
    role="group"
    [attr.aria-label]="line.venue.name"
    [style.--depth]="line.depth"
    [appWeekCells]="line.cells"
    (tapped)="follow(line.venue.id, $event)"
  >
    <div [appVenueLabel]="line.venue" [isPart]="line.isPart"></div>
  </div>
}
