<div class="line top">
  <div class="venue">{{ words.t('terms.entity.Venue') }}</div>
  @for (days of weeks(); track $index) {
    <button
      class="week"
      type="button"
      [attr.aria-label]="words.t('diary.weekOf', { day: words.date(days[0]!.date, 'day') })"
      [attr.data-days]="days[0]!.number + '–' + days[6]!.number"
      (click)="follow($event, days)"
    >
      @for (day of days; track $index) {
        <span
          class="day"
          [class.outside]="!day.inMonth"
          [class.today]="day.date === today().date"
          [attr.data-initial]="words.date(day.date, 'initial')"
          [attr.data-day]="day.number"
        ></span>
      }
    </button>
  }
</div>
@for (line of lines(); track line.venue.id) {
  <div class="line" role="group" [attr.aria-label]="line.venue.name" [class.inactive]="!line.venue.active">
    <app-venue-label [venue]="line.venue" [isPart]="line.isPart" />
    @for (week of line.weeks; track $index) {
      <button
        class="week"
        type="button"
        [attr.aria-label]="week.label"
        [attr.aria-hidden]="week.label ? null : true"
        [disabled]="!week.label"
        (click)="follow($event, week.days, line.venue)"
      >
        @for (day of week.days; track $index) {
          <span class="day" [attr.data-day]="day.number" [attr.title]="atDesk() ? tooltip(line.venue, day) : null">
            @for (mark of day.marks; track $index) {
              <span [class]="lookOf(mark.block) + ' ' + mark.part"></span>
            }
          </span>
        }
      </button>
    }
  </div>
}
