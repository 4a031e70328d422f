@let year = forecast.year();
<app-page [heading]="words.t('shell.tab.forecast')" [loading]="!year">
  <ion-button beside-heading fill="outline" routerLink="/month-end">{{ words.t('monthEnd.title') }}</ion-button>
  @if (year) {
    <div class="column">
      <div class="stack">
        <app-total
          [label]="words.t('diary.forecast.year')"
          [note]="words.t('diary.forecast.weighted')"
          [amount]="year.total"
        />
        <app-forecast-chart [bars]="year.months" (picked)="openMonth($event)" />
      </div>

      <div class="heading">
        <h2>{{ words.t('diary.forecast.byStatus') }}</h2>
      </div>
      @for (part of year.byStatus; track part.status) {
        <p class="row charge">
          <span class="stamp" [class]="part.status">{{ words.t(`terms.status.${part.status}`) }}</span>
          <span class="grow muted">{{ words.t('diary.forecast.countedAt', { weight: part.weight }) }}</span>
          <span class="amount">{{ words.amount(part.total) }}</span>
        </p>
      }

      <div class="heading">
        <h2>{{ words.t('diary.forecast.byMonth') }}</h2>
      </div>
      @for (month of year.months; track month.url) {
        <a class="row charge" [routerLink]="month.url">
          <span class="grow month">
            <span>{{ month.name }}</span>
            <span class="muted">{{ words.t('diary.forecast.events', { count: month.events.length }) }}</span>
          </span>
          <span class="amount in-column">{{ words.amount(month.total) }}</span>
        </a>
      }

      <div class="heading">
        <h2>{{ words.t('diary.forecast.byType') }}</h2>
      </div>
      @for (part of year.byType; track part.typeId) {
        <p class="row charge">
          <span class="grow">{{ part.label }}</span>
          <span class="amount">{{ words.amount(part.total) }}</span>
        </p>
      } @empty {
        <p class="row muted">{{ words.t('diary.forecast.none') }}</p>
      }
    </div>
  }
</app-page>
