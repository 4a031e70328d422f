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
        <div>
          <app-event-revenue [event]="event" [file]="file" />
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
      </div>
    </div>
  } @else {
    <app-not-held kind="event" />
  }
  @if (event) {
    <div footer class="cluster">
      @if (actions.nextStatuses().length > 0) {
        <ion-button fill="outline" (click)="actions.changeStatus(event)">
          {{ words.t(actions.closed() ? 'events.status.reinstate' : 'events.status.change') }}
        </ion-button>
      }
      @if (actions.currentOrder(); as order) {
        <ion-button (click)="actions.openOrder(order.id)">
          {{ words.t('events.order.open') }}
        </ion-button>
      } @else if (!actions.closed()) {
        <ion-button (click)="actions.generateOrder(event)">
          {{ words.t('events.order.generate') }}
        </ion-button>
      }
    </div>
  }
</app-page>
