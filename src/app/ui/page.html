@let view = hotel.view();
<ion-header class="ion-no-border" role="none">
  <div class="bar" [class.wide]="fills()">
    @if (back(); as href) {
      <ion-back-button [defaultHref]="href" aria-label="Back" />
    }
    <h1>{{ heading() }}</h1>
    @if (view.outbox.length > 0 || connection.offline()) {
      <a class="sync" routerLink="/unsent" [class.expected]="!connection.trouble()">
        @if (view.outbox.length > 0) {
          <span class="stamp caution">Pending sync: {{ view.outbox.length }}</span>
        } @else {
          <span class="stamp">Offline</span>
        }
      </a>
    }
    <ng-content select="[beside-heading]" />
  </div>
  <div role="status">
    <app-sync-banners />
    <ng-content select="[pinned]" />
  </div>
</ion-header>
<ion-content [scrollY]="!fills()">
  @if ((hotel.property() || !needsProperty()) && !loading()) {
    <ng-content />
  } @else {
    <p class="empty">Loading…</p>
  }
</ion-content>
<footer>
  @if (problem()) {
    <p class="message danger" role="alert">{{ problem() }}</p>
  }
  <ng-content select="[footer]" />
</footer>
