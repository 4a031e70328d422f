@let several = schedule().several();
@for (day of days(); track day.date) {
  <div class="heading">
    @if (!several) {
      <h2>{{ words.t('terms.field.block') }}</h2>
    } @else if (day.valid) {
      <h2>{{ words.date(day.date) }}</h2>
      <button class="action" type="button" (click)="repeatDay(day.date)">{{ words.t('forms.repeat.day') }}</button>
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
        <app-block-fields [block]="block" [schedule]="schedule()">
          <app-block-warnings [block]="block" [schedule]="schedule()" [saving]="saving()" />
          <div class="cluster">
            <button class="action" type="button" (click)="duplicate(block)">
              {{ words.t('forms.schedule.duplicate') }}
            </button>
            <button class="action" type="button" (click)="repeat([block])">
              {{ words.t('forms.repeat.function') }}
            </button>
            @if (several) {
              <button class="action" type="button" (click)="remove(block)">{{ words.t('terms.button.remove') }}</button>
            }
          </div>
        </app-block-fields>
      } @else {
        <app-block-warnings [block]="block" [schedule]="schedule()" [saving]="saving()" />
      }
    </div>
  }
}
<ng-content />
<button class="button outline wide" type="button" (click)="addBlank()">{{ words.t('forms.schedule.add') }}</button>
