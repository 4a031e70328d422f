import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { inNativeShell } from '../device/shell';
import { Language } from './language';
import { UpdateOffer } from './update-offer';

/** Whatever stands between this device's work and the server. */
@Component({
  selector: 'app-sync-banners',
  imports: [RouterLink, UpdateOffer],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let view = hotel.view();
    @let trouble = connection.trouble();
    @if (trouble && (trouble.kind === 'storage' || trouble.kind === 'server')) {
      <p class="message danger">
        {{ words.say(trouble.problem) }}
        @if (trouble.kind === 'storage') {
          <button class="action" type="button" (click)="connection.reload()">
            {{ words.t('shell.update.reload') }}
          </button>
        }
      </p>
    }
    @if (safekeeping.cleared(); as cleared) {
      <p class="message" [class.danger]="cleared.lost > 0">
        {{
          cleared.lost > 0 ? words.t('shell.storage.lost', { count: cleared.lost }) : words.t('shell.storage.putBack')
        }}
        <button class="action" type="button" (click)="safekeeping.acknowledgeClearing()">
          {{ words.t('terms.button.dismiss') }}
        </button>
      </p>
    }
    @if (view.refused.length; as count) {
      <p class="message danger">
        {{ words.t('shell.sync.refused', { count }) }}
        @if (!onUnsentWork) {
          <a class="action" routerLink="/unsent">{{ words.t('shell.sync.seeWhy') }}</a>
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
  protected readonly onUnsentWork = inject(ActivatedRoute).routeConfig?.path === 'unsent';
  protected readonly safekeeping = this.connection.safekeeping;

  /** A phone build's storage is the app's own, and is not evicted as a website's is. */
  protected readonly atRisk = computed(
    () =>
      !!this.connection.trouble() &&
      this.hotel.view().outbox.length > 0 &&
      !this.safekeeping.persistent() &&
      !inNativeShell(),
  );
}
