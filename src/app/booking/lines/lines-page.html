<app-form-page [heading]="kind.heading" [screen]="this">
  <ng-template #question>
    @if (batch(); as batch) {
      <app-batch-panel [batch]="batch" [file]="file()" (toggled)="toggle(batch, $event)" (done)="finish(batch)" />
    }
  </ng-template>
  <div>
    @for (group of groups(); track group.id) {
      <div class="heading">
        <h2>
          {{ words.say(group.title) }}
          <span class="muted">{{ words.say(group.about) }}</span>
        </h2>
      </div>
      @for (line of group.lines; track line.id) {
        <app-line-fields
          [line]="line"
          [functions]="functions()"
          [several]="several()"
          (removed)="lines.remove(line)"
          (moved)="follow(line)"
        />
      }
    } @empty {
      <p class="muted">{{ words.t(part === 'menu' ? 'forms.menu.empty' : 'forms.requirements.empty') }}</p>
    }
  </div>
  @if (part === 'menu') {
    <app-dietary-note [field]="dietaryNote" />
  }
  <ion-button id="add-custom" fill="outline" (click)="add(kind.custom, null)">
    {{ words.t('forms.line.addCustom') }}
  </ion-button>
  @if (batch()?.pattern?.itemId === null) {
    <ng-container [ngTemplateOutlet]="question" />
  }
  <app-catalogue-picker
    [offers]="offers()"
    [chosen]="chosen()"
    [askedAbout]="batch()?.pattern?.itemId"
    [question]="question"
    (picked)="add($event.item, $event.id)"
    (searched)="batch.set(undefined)"
  />
  <p beside-save class="subtotal" role="status">
    <span class="muted">{{ words.say(kind.subtotal) }}</span>
    <b class="amount">{{ words.money(subtotal()) }}</b>
  </p>
</app-form-page>
