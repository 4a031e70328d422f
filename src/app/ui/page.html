@let view = hotel.view();
<header role="none">
  <div class="bar" [class.wide]="fills()">
    @if (back(); as href) {
      <button class="action back" type="button" [attr.aria-label]="words.t('terms.button.back')" (click)="goBack(href)">
        <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M20 12H5m6-7-7 7 7 7" /></svg>
      </button>
    }
    <h1 tabindex="-1">{{ words.say(heading()) }}</h1>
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
</header>
<div class="content" [class.fills]="fills()">
  @if (ready()) {
    <ng-content />
  } @else {
    <p class="empty">{{ words.t('shell.loading') }}</p>
  }
</div>
<footer>
  @if (problem()) {
    <p class="message danger" role="alert">{{ words.say(problem()) }}</p>
  }
  @if (ready()) {
    <ng-content select="[footer]" />
  }
</footer>
