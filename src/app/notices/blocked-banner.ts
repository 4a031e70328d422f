import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { Language } from '../data/language';
import { NotificationSettings } from './notification-settings';

@Component({
  selector: 'app-blocked-banner',
  imports: [IonButton, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (settings.suggestsEnabling()) {
      <p class="message">
        <a routerLink="/more">{{ words.t('notices.blocked') }}</a>
        <ion-button fill="clear" (click)="settings.change({ bannerDismissed: true })">
          {{ words.t('notices.notNow') }}
        </ion-button>
      </p>
    }
  `,
  styleUrl: './notice.css',
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class BlockedBanner {
  protected readonly words = inject(Language);
  protected readonly settings = inject(NotificationSettings);
}
