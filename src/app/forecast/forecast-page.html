<app-page heading="Forecast" [loading]="!hotel.complete()">
  <div class="column">
    <div class="stack">
      <app-total label="Next 12 months" [amount]="forecast.total()" />
      <app-forecast-chart [bars]="forecast.months()" (picked)="openMonth($event)" />
    </div>

    <div class="heading"><h2>By status</h2></div>
    @for (part of forecast.byStatus(); track part.status) {
      <p class="row">
        <span class="stamp" [class]="part.status">{{ part.label }}</span>
        <span class="grow muted">counted at {{ part.weight }}%</span>
        <span class="amount">{{ part.total | amount }}</span>
      </p>
    }

    <div class="heading"><h2>By month</h2></div>
    @for (month of forecast.months(); track month.url) {
      <a class="row" [routerLink]="month.url">
        <span class="grow">{{ month.name }}</span>
        <span class="muted">{{ month.count }}</span>
        <span class="amount in-column">{{ month.total | amount }}</span>
      </a>
    }

    <div class="heading"><h2>By event type</h2></div>
    @for (part of forecast.byType(); track part.typeId) {
      <p class="row">
        <span class="grow">{{ part.label }}</span>
        <span class="amount">{{ part.total | amount }}</span>
      </p>
    } @empty {
      <p class="row muted">No events in these months yet. Bookings appear here as they are made.</p>
    }
  </div>
</app-page>
