<app-form-page [heading]="words.t('events.copy.heading')" [screen]="this">
  <div class="heading">
    <h2>{{ hotel.nameOf(routed.id) }}</h2>
  </div>
  @if (obstacle(); as obstacle) {
    <p class="message danger">{{ words.say(obstacle) }}</p>
  } @else {
    <p class="muted">{{ words.t('events.copy.about') }}</p>
    @if (deactivated().length > 0) {
      <p class="message caution">{{ words.t('events.copy.deactivated', { names: deactivated() }) }}</p>
    }
    @if (ratesDiffer()) {
      <app-field
        kind="segments"
        [label]="words.t('events.copy.whichRates')"
        [hint]="words.t('events.copy.ratesDiffer')"
        [field]="whoseRates"
        [choices]="rateChoices"
      />
      <div>
        @for (payable of payables(); track $index) {
          <p class="row charge">
            <span class="grow">{{ words.say(payable.label) }}</span>
            <span class="amount">{{ words.money(payable.amount) }}</span>
          </p>
        }
      </div>
    }
    <app-field kind="segments" [label]="words.t('events.copy.repeat')" [field]="plan.repeat" [choices]="repeats" />
    <div class="pair">
      <app-field
        kind="date"
        [label]="words.t(plan.weekly() ? 'events.copy.first' : 'terms.field.date')"
        [field]="plan.first"
      />
      @if (plan.weekly()) {
        <app-field kind="date" [label]="words.t('events.copy.until')" [field]="plan.until" />
      }
    </div>
    @if (plan.weekly()) {
      <app-copy-list [copies]="plan.copies()" (toggled)="plan.toggle($event)" />
    } @else if (wanted()[0]; as copy) {
      <app-new-dates [blocks]="copy.blocks" [warnings]="copy.warnings" />
    }
  }
  @if (plan.weekly()) {
    <p beside-save class="subtotal" role="status">
      <b>{{ words.t('events.copy.count', { count: wanted().length }) }}</b>
      @if (warned(); as count) {
        <span class="muted">{{ words.t('events.copy.toCheck', { count }) }}</span>
      }
    </p>
  }
</app-form-page>
