@let fields = block().fields;
@let guaranteed = block().guaranteed();
<ng-template #identity>
  <div class="pair">
    <app-field [label]="words.t('terms.field.functionName')" [field]="fields.name" />
    <app-field
      kind="count"
      [label]="words.t('terms.field.functionPax')"
      [field]="fields.pax"
      [hint]="guaranteed ? words.t('counts.overrides', { figure: guaranteed }) : words.t('forms.block.paxHint')"
    />
  </div>
</ng-template>

@if (schedule().several()) {
  <ng-container [ngTemplateOutlet]="identity" />
}
<div class="pair">
  <app-field kind="date" [label]="words.t('terms.field.date')" [field]="fields.date" />
  <app-field [label]="words.t('terms.field.setupStyle')" [field]="fields.setupStyle" [suggestions]="setupStyles()" />
</div>
<div class="pair">
  <app-field kind="time" [label]="words.t('terms.field.start')" [field]="fields.startTime" />
  <app-field
    kind="time"
    [label]="words.t('terms.field.end')"
    [field]="fields.endTime"
    [hint]="block().nextDay() ? words.t('forms.block.nextDay') : ''"
  />
</div>
<app-field kind="select" [label]="words.t('terms.field.venueId')" [field]="fields.venueId" [choices]="venues()" />
<ng-content select="app-block-warnings" />
@if (timedLines().length > 0) {
  <div class="pair">
    @for (line of timedLines(); track line.id) {
      <app-field kind="time" [label]="words.t('forms.block.timeOf', { item: line.name })" [field]="line.time" />
    }
  </div>
}
@if (whole()) {
  <div class="pair">
    <app-field
      kind="amount"
      [label]="words.t('forms.block.rental', { currency: hotel.currency() })"
      [field]="fields.rentalPrice"
      [hint]="block().otherRental() && words.t('forms.block.usualRental', { amount: block().otherRental() })"
    />
    <app-disclosure
      #more
      [hidden]="schedule().several()"
      [label]="words.t('forms.block.more')"
      [fields]="details()"
      [filled]="hasDetails()"
    />
  </div>
  @if (more.open() && !schedule().several()) {
    <ng-container [ngTemplateOutlet]="identity" />
  }
  @if (more.open() || schedule().several()) {
    <app-field
      kind="note"
      [label]="words.t('terms.field.setupNote')"
      [field]="fields.note"
      [hint]="words.t('forms.notes.prints')"
    />
    <ng-container [ngTemplateOutlet]="actions()" />
  }
}
