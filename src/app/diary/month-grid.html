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
          [attr.data-initial]="initials()[$index]"
          [attr.data-day]="day.number"
        ></span>
      }
    </button>
  }
</div>
<div [appMonthRows]="lines()" (tapped)="followInRow($event)" (pointed)="describe($event)"></div>
<svg class="patterns" aria-hidden="true">
  <pattern id="month-stripes" width="4" height="4" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
    <path class="amber" d="M0 0h4v4h-4z" />
    <path class="stripe" d="M0 0h1.5v4h-1.5z" />
  </pattern>
</svg>
