@let view = hotel.view();
<ion-header class="ion-no-border" role="none">
  <div class="bar" [class.wide]="fills()">
    @if (back(); as href) {
      <ion-back-button [defaultHref]="href" [attr.aria-label]="words.t('terms.button.back')" />
    }
    <h1>{{ words.say(heading()) }}</h1>
    @if (view.outbox.length > 0 || connection.offline()) {
      <a class="sync" routerLink="/unsent" [class.expected]="!connection.trouble()">
        @if (view.outbox.length > 0) {
          <span class="stamp caution">{{ words.t('shell.sync.pending', { saves: view.outbox.length }) }}</span>
        } @else {
          <span class="stamp">{{ words.t('shell.sync.offline') }}</span>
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
    <p class="empty">{{ words.t('shell.loading') }}</p>
  }
</ion-content>
<footer>
  @if (problem()) {
    <p class="message danger" role="alert">{{ words.say(problem()) }}</p>
  }
  <ng-content select="[footer]" />
</footer>
