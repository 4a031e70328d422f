@let view = shown();
<app-page [heading]="words.t('terms.entity.EventOrder')" back="/approvals" [problem]="attempt.problem()">
  <!-- Pinned, so that someone reading far down the order sees it become outdated. -->
  @if (view && view.caution) {
    <p pinned class="message" [class]="view.caution.tone">
      {{ view.caution.text }}
      @if (view.newer; as newer) {
        <ion-button fill="clear" [routerLink]="['/order', newer.eventId, newer.id]" [replaceUrl]="true">
          {{ words.t('orders.openRevision', { revision: newer.revision }) }}
        </ion-button>
      }
    </p>
  }
  @if (outcome(); as done) {
    <p pinned class="message good">{{ words.say(done) }}</p>
  }
  @if (view) {
    <div class="column stack">
      <div class="cluster">
        <span class="cluster" role="status">
          <app-order-stamps [orderId]="view.order.id" [state]="view.state" [reworded]="view.duty" />
          @if (view.allInThoughOutdated) {
            <span class="stamp acknowledged">{{ words.t('terms.orderState.acknowledged') }}</span>
          }
        </span>
        @if (department()) {
          <app-segments [attr.aria-label]="words.t('orders.shows')" [choices]="extents()" [(value)]="ownWork" />
        } @else {
          <ion-button fill="clear" [routerLink]="['/event', view.order.eventId]">
            {{ words.t('orders.openEvent') }}
          </ion-button>
        }
      </div>
      @if (isStopped()) {
        <p class="message">{{ words.t('bill.orderStops') }}</p>
      }
      @if (view.forInformation) {
        <p class="message">{{ words.t('orders.forInformation') }}</p>
      }
      @if (view.order.comment) {
        <p class="message">
          <q class="grow as-typed">{{ view.order.comment }}</q>
        </p>
      }
      @if (connection.offline() && view.caution?.tone !== 'danger' && view.order.status === 'dispatched') {
        <p class="message caution">{{ words.t('orders.offlineOrder') }}</p>
      }
      @if (view.receipts.length > 0 && !department()) {
        <app-facts role="group" [attr.aria-label]="words.t('orders.acknowledgements')" [facts]="view.receipts" />
      }
      <app-sheet-view [sheet]="view.sheet" />
      <!-- A department's work comes first. -->
      @if (department()) {
        <app-facts role="group" [attr.aria-label]="words.t('orders.acknowledgements')" [facts]="view.receipts" />
      }
      @if (view.earlier.length > 0) {
        <nav [attr.aria-label]="words.t('orders.earlierRevisions')">
          <div class="heading">
            <h2>{{ words.t('orders.earlierRevisions') }}</h2>
          </div>
          @for (earlier of view.earlier; track earlier.id) {
            <a class="row" [routerLink]="['/order', earlier.eventId, earlier.id]" [replaceUrl]="true">
              <span class="grow">{{ words.t('orders.openRevision', { revision: earlier.revision }) }}</span>
            </a>
          }
        </nav>
      }
      @if ((step() === 'decide' && !ownSubmission()) || commentOvertaken()) {
        <app-field
          [label]="words.t('terms.field.comment')"
          kind="note"
          [hint]="words.t(commentOvertaken() ? 'orders.commentOvertaken' : 'orders.commentHint')"
          [field]="comment"
        />
      }
    </div>
  } @else {
    <app-not-held kind="order" />
  }
  @if (view) {
    <div footer class="stack">
      @if (step() === 'decide' && ownSubmission()) {
        <p class="muted">{{ words.t('rules.order.own') }}</p>
      }
      <div class="cluster">
        <ion-button class="share" fill="outline" (click)="share(view.sheet)">
          {{ words.t('terms.button.sharePdf') }}
        </ion-button>
        @switch (step()) {
          @case ('submit') {
            <ion-button class="grow" (click)="submit(view.order)">
              {{ words.t('orders.submit') }}
            </ion-button>
          }
          @case ('decide') {
            <ion-button class="grow danger" fill="outline" [disabled]="ownSubmission()" (click)="reject(view.order)">
              {{ words.t('terms.button.reject') }}
            </ion-button>
            <ion-button class="grow" [disabled]="ownSubmission()" (click)="approve(view.order)">
              {{ words.t('terms.button.approve') }}
            </ion-button>
          }
          @case ('acknowledge') {
            <ion-button class="grow" (click)="acknowledge(view.order)">
              {{ words.t('terms.button.acknowledge') }}
            </ion-button>
          }
        }
      </div>
    </div>
  }
</app-page>
