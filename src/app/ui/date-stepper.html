<ion-button fill="clear" mode="ios" [attr.aria-label]="words.t(`diary.previous.${unit()}`)" (click)="step(-1)">
  <ion-icon slot="icon-only" aria-hidden="true" [sanitize]="false" [icon]="icons.chevronBackSharp" />
</ion-button>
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
  <ion-button
    class="date"
    fill="clear"
    mode="ios"
    [attr.aria-label]="words.t('diary.goToFrom', { shown: label() })"
    (click)="asked.set(true)"
  >
    {{ label() }}
  </ion-button>
}
<ion-button fill="clear" mode="ios" [attr.aria-label]="words.t(`diary.next.${unit()}`)" (click)="step(1)">
  <ion-icon slot="icon-only" aria-hidden="true" [sanitize]="false" [icon]="icons.chevronForwardSharp" />
</ion-button>
<ion-button fill="clear" mode="ios" (click)="choose(today().date)">{{ words.t('diary.today') }}</ion-button>
