@if (venueIds().length === 0 && !held) {
  <app-page [heading]="words.t('forms.booking.new')" [back]="back">
    <div class="empty">
      <h2>{{ words.t('forms.noVenue.heading') }}</h2>
      @if (hotel.isAdmin()) {
        <p>{{ words.t('forms.noVenue.admin') }}</p>
        <ion-button routerLink="/admin/venues/new">{{ words.t('forms.noVenue.add') }}</ion-button>
      } @else {
        <p>{{ words.t('forms.noVenue.others') }}</p>
      }
    </div>
  </app-page>
} @else {
  <app-form-page [heading]="words.t(held ? 'forms.booking.edit' : 'forms.booking.new')" [screen]="this">
    <app-field [label]="words.t('forms.booking.name')" [field]="form.name" />
    <app-client-field [name]="form.clientName" [contact]="form.clientNote" />
    <div class="pair">
      <app-field kind="select" [label]="words.t('terms.field.typeId')" [field]="form.typeId" [choices]="types()" />
      <app-field
        kind="count"
        [label]="words.t('terms.field.pax')"
        [field]="form.pax"
        [hint]="draft.schedule.paxHint()"
      />
    </div>
    @if (draft.statusIsOpen()) {
      <app-field kind="segments" [label]="words.t('terms.field.status')" [field]="form.status" [choices]="statuses" />
    } @else if (closed(); as caution) {
      <p class="message caution" role="status">{{ words.say(caution) }}</p>
    }
    @if (draft.takesOption()) {
      <app-field kind="date" [label]="words.t('terms.field.optionDate')" [field]="form.optionDate" />
    }

    <app-schedule-editor [schedule]="schedule" [saving]="isSaving()" [whole]="painted()" (focusWanted)="focus($event)">
      @for (slip of slips(); track $index) {
        <p class="message caution" role="status">{{ words.say(slip) }}</p>
      }
    </app-schedule-editor>

    @if (painted()) {
      <div class="heading">
        <h2>{{ words.t('forms.notes.heading') }}</h2>
      </div>
      <app-field
        kind="note"
        [label]="words.t('terms.field.clientNote')"
        [field]="form.clientNote"
        [hint]="words.t('forms.notes.prints')"
      />
      <app-disclosure #more [label]="words.t('forms.notes.more')" [fields]="folded" [filled]="usesFolded()" />
      @if (more.open()) {
        <app-field kind="select" [label]="words.t('terms.field.ownerId')" [field]="form.ownerId" [choices]="owners()" />
        <app-field
          kind="note"
          [label]="words.t('terms.field.billingNote')"
          [field]="form.billingNote"
          [hint]="words.t('forms.notes.printsOnQuote')"
        />
        <app-field
          kind="note"
          [label]="words.t('terms.field.internalNote')"
          [field]="form.internalNote"
          [hint]="words.t('forms.notes.private')"
        />
      }
    }
  </app-form-page>
}
