@let view = hotel.view();
<ion-header class="ion-no-border">
  <ion-toolbar>
    <div class="bar" [class.wide]="fills()">
      @if (back(); as href) {
        <ion-button
          class="back"
          fill="clear"
          mode="ios"
          [attr.aria-label]="words.t('terms.button.back')"
          (click)="goBack(href)"
        >
          <ion-icon slot="icon-only" aria-hidden="true" [sanitize]="false" [icon]="backIcon" />
        </ion-button>
      }
      <div class="named">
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
      </div>
      @if (hotel.property()) {
        <ng-content select="[beside-heading]" />
      }
    </div>
  </ion-toolbar>
  <div role="status" class="banners">
    <app-sync-banners />
    <ng-content select="[pinned]" />
  </div>
</ion-header>
<ion-content [scrollY]="!fills()">
  @if (ready()) {
    <ng-content />
  } @else {
    <p class="empty">{{ words.t('shell.loading') }}</p>
  }
</ion-content>
@if (!fills()) {
  <ion-footer class="ion-no-border">
    <ion-toolbar>
      <div class="foot">
        @if (problem()) {
          <p class="message danger problem" role="alert" tabindex="0">{{ words.say(problem()) }}</p>
        }
        @if (ready()) {
          <ng-content select="[footer]" />
        }
      </div>
    </ion-toolbar>
  </ion-footer>
}
