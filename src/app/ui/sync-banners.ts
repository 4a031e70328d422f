import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { inNativeShell } from '../device/shell';
import { UpdateOffer } from './update-offer';

/** Whatever stands between this device's work and the server. */
@Component({
  selector: 'app-sync-banners',
  imports: [IonButton, RouterLink, UpdateOffer],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let view = hotel.view();
    @let trouble = connection.trouble();
    @if (trouble && (trouble.kind === 'storage' || trouble.kind === 'server')) {
      <p class="message danger">
        {{ words.say(trouble.problem) }}
        @if (trouble.kind === 'storage') {
          <ion-button fill="clear" (click)="connection.reload()">
            {{ words.t('shell.update.reload') }}
          </ion-button>
        }
      </p>
    }
    @if (safekeeping.cleared(); as cleared) {
      <p class="message" [class.danger]="cleared.lost > 0">
        {{
          cleared.lost > 0 ? words.t('shell.storage.lost', { count: cleared.lost }) : words.t('shell.storage.putBack')
        }}
        <ion-button fill="clear" (click)="safekeeping.acknowledgeClearing()">
          {{ words.t('terms.button.dismiss') }}
        </ion-button>
      </p>
    }
    @if (toRecover(); as count) {
      <p class="message caution">
        {{ words.t('recovery.banner', { count }) }}
        <ion-button fill="clear" routerLink="/recover">{{ words.t('recovery.review') }}</ion-button>
      </p>
    }
    @if (view.refused.length; as count) {
      <p class="message danger">
        {{ words.t('shell.sync.refused', { count }) }}
        @if (!onUnsentWork) {
          <ion-button fill="clear" routerLink="/unsent">{{ words.t('shell.sync.seeWhy') }}</ion-button>
        }
      </p>
    }
    @if (atRisk()) {
      <p class="message caution">{{ words.t('shell.storage.atRisk') }}</p>
    }
    <app-update-offer (reload)="connection.reload()" />
    @if (view.downloaded !== null && (view.downloaded > 0 || connection.offline())) {
      <p class="message caution">
        {{
          words.t(connection.offline() ? 'shell.sync.connectToDownload' : 'shell.sync.downloading', {
            records: view.downloaded,
          })
        }}
      </p>
    }
  `,
})
export class SyncBanners {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  protected readonly connection = inject(Connection);
  private readonly path = inject(ActivatedRoute).routeConfig?.path;
  protected readonly onUnsentWork = this.path === 'unsent';
  protected readonly safekeeping = this.connection.safekeeping;

  protected readonly toRecover = computed(() => this.path !== 'recover' && this.connection.recoverable()?.length);

  /** A phone build's storage is the app's own, and is not evicted as a website's is. */
  protected readonly atRisk = computed(
    () =>
      !!this.connection.trouble() &&
      this.hotel.view().outbox.length > 0 &&
      !this.safekeeping.persistent() &&
      !inNativeShell(),
  );
}
