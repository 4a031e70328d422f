<app-page [heading]="words.t('diary.find.heading')" back="/diary" [wide]="true">
  <div class="column">
    <div class="stack" role="search">
      <div class="pair lead">
        <app-field kind="count" [label]="words.t('terms.field.pax')" [field]="form.pax" />
        <app-field kind="select" [label]="words.t('diary.find.dates')" [field]="form.dates" [choices]="dates()" />
      </div>
      @if (form.dates.typed() === 'other') {
        <div class="pair">
          <app-field kind="date" [label]="words.t('diary.find.from')" [field]="form.from" />
          <app-field kind="date" [label]="words.t('diary.find.to')" [field]="form.to" />
        </div>
      }
      @if (setups().length > 1) {
        <app-field
          kind="segments"
          [label]="words.t('terms.field.setupStyle')"
          [field]="form.setup"
          [choices]="setups()"
        />
      }
      <fieldset>
        <legend>{{ words.t('diary.find.weekdays') }}</legend>
        <div class="weekdays">
          @for (weekday of weekdays(); track $index) {
            <label>
              <input type="checkbox" (change)="form.toggleWeekday($index)" />
              {{ weekday }}
            </label>
          }
        </div>
      </fieldset>
      <app-field
        kind="segments"
        [label]="words.t('diary.find.hours')"
        [field]="form.dayPart"
        [choices]="dayParts"
        [hint]="hoursHint()"
      />
      @if (form.dayPart.typed() === 'other') {
        <div class="pair">
          <app-field kind="time" [label]="words.t('terms.field.start')" [field]="form.start" />
          <app-field kind="time" [label]="words.t('terms.field.end')" [field]="form.end" />
        </div>
      }
    </div>

    <div>
      <p class="message" role="status">{{ words.say(outcome()) }}</p>
      @if (judged(); as search) {
        <app-paged-list [items]="candidates()" [query]="search" [groupOf]="dateOf">
          <ng-template let-candidate><app-found-room [candidate]="candidate" [search]="search" /></ng-template>
        </app-paged-list>
      }
    </div>
  </div>
</app-page>
