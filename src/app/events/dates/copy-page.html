<app-form-page [heading]="words.t('events.copy.heading')" [screen]="this">
  <div class="heading">
    <h2>{{ hotel.nameOf(routed.id) }}</h2>
  </div>
  @if (obstacle(); as obstacle) {
    <p class="message danger">{{ words.say(obstacle) }}</p>
  } @else {
    <p class="muted">{{ words.t('events.copy.about') }}</p>
    @for (remark of remarks(); track $index) {
      <p class="message caution">{{ words.say(remark) }}</p>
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
      <app-copy-list [copies]="plan.copies()" (toggled)="toggle($event)" />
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
