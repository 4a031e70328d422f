@let several = schedule().several();
@for (day of days(); track day.date) {
  <div class="heading">
    @if (!several) {
      <h2>{{ words.t('terms.field.block') }}</h2>
    } @else if (day.valid) {
      <h2>{{ words.date(day.date) }}</h2>
      <ion-button fill="clear" (click)="repeatDay(day.date)">{{ words.t('forms.repeat.day') }}</ion-button>
    } @else {
      <h2>{{ words.t('forms.schedule.undated') }}</h2>
    }
  </div>
  @for (block of day.blocks; track block.id) {
    @let open = !several || schedule().open() === block;
    <div
      role="group"
      [id]="block.id"
      [class.listed]="several"
      [class.open]="open"
      [attr.aria-label]="several ? words.say(block.title()) : words.t('terms.field.block')"
    >
      @if (several) {
        <app-block-row [block]="block" [schedule]="schedule()" [open]="open" (toggled)="toggle(block)" />
      }
      @if (open) {
        <app-block-fields [block]="block" [schedule]="schedule()" [whole]="whole()">
          <app-block-warnings [block]="block" [schedule]="schedule()" [saving]="saving()" />
          <ng-template>
            <div class="cluster">
              <ion-button fill="clear" (click)="duplicate(block)">
                {{ words.t('forms.schedule.duplicate') }}
              </ion-button>
              <ion-button fill="clear" (click)="repeat([block])">
                {{ words.t('forms.repeat.function') }}
              </ion-button>
              @if (several) {
                <ion-button fill="clear" (click)="remove(block)">{{ words.t('terms.button.remove') }}</ion-button>
              }
            </div>
          </ng-template>
        </app-block-fields>
      } @else {
        <app-block-warnings [block]="block" [schedule]="schedule()" [saving]="saving()" />
      }
    </div>
  }
}
<ng-content />
@if (whole()) {
  <ion-button fill="outline" expand="block" (click)="addBlank()">{{ words.t('forms.schedule.add') }}</ion-button>
}
