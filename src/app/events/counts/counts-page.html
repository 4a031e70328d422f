<app-form-page [heading]="words.t('counts.heading')" [screen]="this">
  <div>
    <h2 class="title" dir="auto">{{ hotel.nameOf(routed.id) }}</h2>
    <p class="muted">{{ words.t('counts.about') }}</p>
  </div>
  @if (closed(); as caution) {
    <p class="message caution" role="status">{{ words.say(caution) }}</p>
  }
  <app-paged-list [items]="rows()" [firstRows]="3" [groupOf]="dayOf">
    <ng-template let-row>
      <div class="function stack" role="group" [attr.aria-label]="row.label">
        @if (row.counts; as counts) {
          <p class="cluster">
            <span class="grow">
              <strong dir="auto">{{ row.name }}</strong>
              <span class="muted">{{ row.about }}</span>
            </span>
            @if (row.due) {
              <span class="stamp caution">{{ words.t('counts.dueOn', { date: row.due }) }}</span>
            }
          </p>
          <div class="pair">
            <app-field kind="count" [label]="words.t('counts.expected')" [field]="counts.expected" />
            <app-field kind="count" [label]="words.t('terms.field.guaranteed')" [field]="counts.guaranteed" />
            <app-field kind="count" [label]="words.t('terms.field.setFor')" [field]="counts.setFor" />
          </div>
        }
        @for (warning of row.warnings; track $index) {
          <p class="message caution" role="status">{{ words.say(warning) }}</p>
        }
        @if (row.following) {
          <p class="muted">{{ words.say(row.following) }}</p>
        }
        @if (row.loose.length > 0) {
          <p class="muted">{{ words.t('counts.notFollowing') }}</p>
          <div class="pair lines">
            @for (loose of row.loose; track loose.id) {
              <app-field kind="count" [label]="loose.label" [field]="loose.quantity" />
            }
          </div>
        }
      </div>
    </ng-template>
  </app-paged-list>
  @if (needsRevision()) {
    <ion-button beside-save class="grow" fill="outline" (mousedown)="$event.preventDefault()" (click)="revise()">
      {{ words.t('counts.revise') }}
    </ion-button>
  }
</app-form-page>
