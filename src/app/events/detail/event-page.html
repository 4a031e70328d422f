@let event = actions.event();
@let file = actions.routed.file();
<app-page back="/events" [heading]="words.t('terms.entity.Event')" [wide]="true" [problem]="actions.attempt.problem()">
  @if (event && file) {
    <div class="column">
      <div class="stack">
        <h2 class="title" dir="auto">{{ event.name }}</h2>
        <p class="cluster"><app-event-stamps [event]="event" /></p>
        <app-event-messages [event]="event" [file]="file" />
        <app-follow-up-row [event]="event" />
      </div>
      <div class="sections">
        <app-event-summary [event]="event" [blocks]="file.blocks" />
        <app-event-schedule [event]="event" [file]="file" />
        @if (atDesk() || painted()) {
          <div>
            <app-event-revenue [event]="event" [file]="file" />
            @if (file.bills.length > 0) {
              <app-event-final-bill [bills]="file.bills" />
            }
            <app-event-payments [event]="event" [file]="file" />
            <app-event-orders [event]="event" [file]="file" />
            <div>
              <div class="heading">
                <h3>{{ words.t('events.history.section') }}</h3>
              </div>
              <a class="row" [routerLink]="actions.routed.url + '/history'">
                <span class="grow">{{ words.t('events.history.heading') }}</span>
              </a>
            </div>
          </div>
        }
      </div>
    </div>
  } @else {
    <app-not-held kind="event" />
  }
  @if (event) {
    <div footer class="cluster">
      @if (actions.nextStatuses().length > 0) {
        <ion-button mode="ios" fill="outline" (click)="actions.changeStatus(event)">
          {{ words.t(actions.closed() ? 'events.status.reinstate' : 'events.status.change') }}
        </ion-button>
      }
      @if (actions.nextStep(); as step) {
        @switch (step.to) {
          @case ('quote') {
            <ion-button mode="ios" (click)="actions.shareQuote()">{{ words.t('events.detail.shareQuote') }}</ion-button>
          }
          @case ('generate') {
            <ion-button mode="ios" (click)="actions.generateOrder(event)">
              {{ words.t('events.order.generate') }}
            </ion-button>
          }
          @case ('order') {
            <ion-button mode="ios" (click)="actions.openOrder(step.id)">{{ words.t('events.order.open') }}</ion-button>
          }
          @case ('close') {
            <ion-button mode="ios" (click)="actions.open('close')">{{ words.t('bill.close.action') }}</ion-button>
          }
          @case ('bill') {
            <ion-button mode="ios" (click)="actions.open('bill', step.id)">
              {{ words.t('bill.detail.open') }}
            </ion-button>
          }
        }
      }
    </div>
  }
</app-page>
