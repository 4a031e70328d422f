@let event = shown();
@let url = routed.url + '/payments';
<app-page [back]="routed.url" [heading]="words.t('payments.heading')">
  @if (event) {
    <div class="column stack">
      <div>
        <div class="heading">
          <h2>{{ event.name }}</h2>
        </div>
        <app-account [file]="event.file" />
      </div>
      @if (event.excess) {
        <p class="message caution" role="status">{{ words.t('payments.overScheduled', { amount: event.excess }) }}</p>
      }
      @if (event.rows.length > 0) {
        <ul>
          @for (row of event.rows; track row.id) {
            <li>
              <a class="row wraps" [routerLink]="[url, 'edit', row.id]">
                <span class="grow">
                  <strong>{{ words.say(row.state) }}</strong>
                  @if (row.reference) {
                    <span class="muted as-typed">{{ row.reference }}</span>
                  }
                  @if (row.isOverdue || hotel.isPending(row.id)) {
                    <span class="marks">
                      @if (row.isOverdue) {
                        <span class="stamp danger">{{ words.t('payments.overdue') }}</span>
                      }
                      @if (hotel.isPending(row.id)) {
                        <span class="stamp caution">{{ words.t('terms.pendingSync') }}</span>
                      }
                    </span>
                  }
                </span>
                <span class="amount">{{ words.amount(row.amount) }}</span>
              </a>
              @if (!row.receivedDate) {
                <ion-button fill="outline" [routerLink]="[url, 'receive', row.id]">
                  {{ words.t(row.isRefund ? 'payments.action.refund' : 'payments.action.receive') }}
                </ion-button>
              }
            </li>
          }
        </ul>
      } @else {
        <p class="empty">{{ words.t('payments.none') }}</p>
      }
    </div>
  } @else {
    <app-not-held kind="event" />
  }
  @if (event) {
    <div footer class="cluster">
      <ion-button class="grow" fill="outline" [routerLink]="[url, 'schedule']">
        {{ words.t('payments.action.schedule') }}
      </ion-button>
      <ion-button class="grow" [routerLink]="[url, 'record']">{{ words.t('payments.action.record') }}</ion-button>
    </div>
  }
</app-page>
