<app-form-page [heading]="heading" [screen]="this">
  <div class="heading">
    <h2>{{ hotel.nameOf(routed.id) }}</h2>
  </div>
  @if (changedMeanwhile()) {
    <p class="message caution" role="status">
      {{ words.t(held() ? 'payments.form.changedMeanwhile' : 'payments.refused.removed') }}
      @if (held()) {
        <ion-button fill="clear" (click)="close()">{{ words.t('payments.form.takeChange') }}</ion-button>
      }
    </p>
  }
  @if (mayBeScheduled()) {
    <p class="message">{{ words.t('payments.form.someAreDue') }}</p>
  }
  @if (due; as row) {
    <p class="row charge">
      <span class="grow">{{ words.say(state(row)) }}</span>
      <span class="amount">{{ words.amount(row.amount) }}</span>
    </p>
  } @else {
    <app-field kind="segments" [label]="words.t('terms.field.kind')" [choices]="directions" [field]="draft.direction" />
  }
  <app-field kind="amount" [label]="words.t('terms.field.amount')" [hint]="amountHint()" [field]="draft.size" />
  <div class="cluster">
    <ion-button fill="clear" (mousedown)="$event.preventDefault()" (click)="draft.toggleShare()">
      {{ words.t('payments.form.inUnit', { unit: draft.isShare() ? hotel.currency() : '%' }) }}
    </ion-button>
    @if (settling(); as offer) {
      <ion-button fill="clear" (mousedown)="$event.preventDefault()" (click)="draft.fillIn(offer.amount)">
        {{ words.say(offer.label) }}
      </ion-button>
    }
  </div>
  @if (asksDueDate) {
    <app-field kind="date" [label]="words.t('terms.field.dueDate')" [field]="draft.dueDate" />
  }
  @if (asksReceivedDate) {
    <app-field
      kind="date"
      [label]="words.t(draft.isRefund() ? 'payments.form.refundedOn' : 'terms.field.receivedDate')"
      [field]="draft.receivedDate"
    />
  }
  <app-field
    [label]="words.t('terms.field.reference')"
    [hint]="words.t('payments.form.referenceHint')"
    [field]="draft.reference"
  />
  @if (held() && !due) {
    <ion-button class="danger" fill="outline" (click)="remove()">{{ words.t('payments.action.remove') }}</ion-button>
  }
</app-form-page>
