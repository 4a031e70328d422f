<app-form-page [heading]="words.t('counts.heading')" [screen]="this">
  <div>
    <h2 class="title" dir="auto">{{ hotel.nameOf(routed.id) }}</h2>
    <p class="muted">{{ words.t('counts.about') }}</p>
  </div>
  @if (closed(); as caution) {
    <p class="message caution" role="status">{{ words.say(caution) }}</p>
  }
  <app-paged-list [items]="rows()" [firstRows]="3" [groupOf]="dayOf">
    <ng-template let-entry>
      @let row = entry.worded();
      <div class="function stack" role="group" [class.goes-on]="row.goesOn" [attr.aria-label]="row.label">
        @if (row.head; as head) {
          @if (head.counts; as counts) {
            <p class="cluster">
              <span class="grow">
                <strong dir="auto">{{ head.name }}</strong>
                <span class="muted">{{ head.about }}</span>
              </span>
              @if (head.due) {
                <span class="stamp caution">{{ words.t('counts.dueOn', { date: head.due }) }}</span>
              }
            </p>
            @if (entry.startsInSight || painted()) {
              <div class="pair">
                <app-field kind="count" [label]="words.t('counts.expected')" [field]="counts.expected" />
                <app-field kind="count" [label]="words.t('terms.field.guaranteed')" [field]="counts.guaranteed" />
                <app-field kind="count" [label]="words.t('terms.field.setFor')" [field]="counts.setFor" />
              </div>
            }
          }
          @for (warning of head.warnings; track $index) {
            <p class="message caution" role="status">{{ words.say(warning) }}</p>
          }
          @if (head.following) {
            <p class="muted">{{ words.say(head.following) }}</p>
          }
          @if (row.loose.length > 0) {
            <p class="muted">{{ words.t('counts.notFollowing') }}</p>
          }
        }
        @if (row.loose.length > 0) {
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
