<button
  class="action step back"
  type="button"
  [attr.aria-label]="words.t(`diary.previous.${unit()}`)"
  (click)="step(-1)"
></button>
@if (asked()) {
  <input
    #picker
    class="input date"
    type="date"
    [attr.aria-label]="words.t('diary.goTo')"
    [value]="date()"
    [min]="limits.FIRST_DATE"
    [max]="limits.LAST_DATE"
    (change)="choose(picker.value)"
    (blur)="asked.set(false)"
  />
} @else {
  <button
    class="action date"
    type="button"
    [attr.aria-label]="words.t('diary.goToFrom', { shown: label() })"
    (click)="asked.set(true)"
  >
    {{ label() }}
  </button>
}
<button
  class="action step"
  type="button"
  [attr.aria-label]="words.t(`diary.next.${unit()}`)"
  (click)="step(1)"
></button>
<button class="action" type="button" (click)="choose(today().date)">{{ words.t('diary.today') }}</button>
