@let fields = line().fields;
<div class="row">
  <span class="grow">
    <strong>{{ words.say(title()) }}</strong>
    <span class="muted">{{ words.say(priced()) }}</span>
    @if (line().hasComponents()) {
      <span class="muted">{{ words.say(components()) }}</span>
    }
    @if (several() && inBrief()) {
      <span class="as-typed">{{ inBrief() }}</span>
    } @else if (!several() && description()) {
      <span class="muted as-typed">{{ description() }}</span>
    }
  </span>
  <app-field kind="count" [label]="words.t('terms.field.quantity')" [field]="fields.quantity" />
</div>
@if (line().removedMeanwhile()) {
  <p class="message caution" role="status">{{ words.t('forms.line.removedMeanwhile') }}</p>
}
<ng-template #rental>
  @if (line().rentedTwice(); as block) {
    <app-field
      class="whole rental"
      kind="flag"
      [label]="words.t('forms.package.clearRental', { amount: block.rentalPrice })"
      [field]="line().clearsRental"
      [hint]="words.t('forms.package.includesRental')"
    />
  }
</ng-template>
<ng-container [ngTemplateOutlet]="line().version === 0 ? rental : null" />
<ng-template #terms>
  @if (fields.customName) {
    <app-field class="whole name" [label]="words.t('terms.field.customName')" [field]="fields.customName" />
  }
  <app-field kind="amount" [label]="words.t('terms.field.unitPrice')" [field]="fields.unitPrice" />
  @if (fields.department) {
    <app-field
      kind="select"
      [label]="words.t('terms.field.department')"
      [field]="fields.department"
      [choices]="line().departments()"
    />
  }
  @if (fields.category && (fields.perPerson || line().categoryMatters())) {
    <app-field
      kind="select"
      [label]="words.t('terms.field.category')"
      [field]="fields.category"
      [choices]="categories"
    />
  }
  @if (fields.perPerson) {
    <app-field class="whole" kind="flag" [label]="words.t('terms.field.perPerson')" [field]="fields.perPerson" />
  }
</ng-template>
<ng-template #note>
  <app-field
    class="whole"
    kind="note"
    [label]="words.t('terms.field.note')"
    [field]="fields.note"
    [hint]="words.t('forms.notes.prints')"
  />
</ng-template>
@if (spelledOut()) {
  <div class="pair">
    <ng-container [ngTemplateOutlet]="terms" />
    <ng-container [ngTemplateOutlet]="note" />
  </div>
}
<div class="cluster">
  <app-disclosure #more [label]="words.t(moreLabel())" [fields]="tucked()" [filled]="filled()" />
  <ion-button fill="clear" (click)="removed.emit()">{{ words.t('terms.button.remove') }}</ion-button>
</div>
@if (more.open()) {
  <div class="pair">
    @if (several() || fields.blockId.problem()) {
      <app-field
        class="whole"
        kind="select"
        [label]="words.t('terms.field.blockId')"
        [field]="fields.blockId"
        [choices]="functions()"
        (change)="moved.emit()"
      />
    }
    <ng-container [ngTemplateOutlet]="spelledOut() ? null : terms" />
    @if (hasOwnTime()) {
      <app-field kind="time" [label]="words.t('terms.field.time')" [field]="fields.time" [hint]="timeHint()" />
    }
    @for (row of fields.components?.rows(); track $index) {
      <app-field kind="time" [label]="words.t('forms.block.timeOf', { item: row.component.name })" [field]="row.time" />
    }
    <ng-container [ngTemplateOutlet]="line().version > 0 ? rental : null" />
    <ng-container [ngTemplateOutlet]="spelledOut() ? null : note" />
    @if (fields.onConsumption) {
      <app-field
        class="whole"
        kind="flag"
        [label]="words.t('terms.field.onConsumption')"
        [field]="fields.onConsumption"
        [hint]="fields.onConsumption.value() ? words.t('bill.onConsumptionHint') : ''"
      />
    }
  </div>
}
@for (warning of warnings(); track $index) {
  <p class="message caution" role="status">{{ words.say(warning) }}</p>
}
