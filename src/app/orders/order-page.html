@let view = shown();
<app-page heading="Event order" back="/approvals" [problem]="attempt.problem()">
  <!-- Pinned, so that someone reading far down the order sees it become outdated. -->
  @if (view && view.sheet.caution) {
    <p pinned class="message" [class]="view.order.outdated || view.state === 'rejected' ? 'danger' : 'caution'">
      {{ view.sheet.caution }}.
      @if (view.newer; as newer) {
        <a class="action" [routerLink]="['/order', newer.eventId, newer.id]" [replaceUrl]="true">
          Open revision {{ newer.revision }}
        </a>
      }
    </p>
  }
  @if (view) {
    <div class="column stack">
      <div class="cluster" role="status">
        <app-order-stamps [orderId]="view.order.id" [state]="view.state" />
        <span class="grow"></span>
        @if (books()) {
          <a class="action" [routerLink]="['/event', view.order.eventId]">Open event</a>
        }
      </div>
      @if (view.order.comment) {
        <p class="message">
          <span class="grow as-typed">“{{ view.order.comment }}”</span>
        </p>
      }
      @if (connection.offline() && !view.sheet.caution) {
        <p class="message caution">Offline: this order may have changed since this device last synced.</p>
      }
      @if (view.receipts.length > 0) {
        <app-facts role="group" aria-label="Acknowledgements" [facts]="view.receipts" />
      }
      <app-sheet-view [sheet]="view.sheet" />
      @if (step() === 'decide' && !ownSubmission()) {
        <app-field label="Comment" kind="note" hint="Needed to reject: say what must change." [field]="comment" />
      }
    </div>
  } @else {
    <app-not-held noun="order" />
  }
  @if (view) {
    <div footer class="stack">
      @if (step() === 'decide' && ownSubmission()) {
        <p class="muted">{{ ownOrder }}</p>
      }
      <div class="cluster">
        <button class="button outline" type="button" [class.grow]="!step()" (click)="share(view.sheet)">
          Share PDF
        </button>
        @switch (step()) {
          @case ('submit') {
            <button class="button grow" type="button" (click)="submit(view.order)">Submit for approval</button>
          }
          @case ('decide') {
            <button
              class="button outline grow danger"
              type="button"
              [disabled]="ownSubmission()"
              (click)="reject(view.order)"
            >
              Reject
            </button>
            <button class="button grow" type="button" [disabled]="ownSubmission()" (click)="approve(view.order)">
              Approve
            </button>
          }
          @case ('acknowledge') {
            <button class="button grow" type="button" (click)="acknowledge(view.order)">Acknowledge</button>
          }
        }
      </div>
    </div>
  }
</app-page>
