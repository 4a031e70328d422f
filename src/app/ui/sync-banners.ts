import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { counted } from '../../rules/words/vocabulary';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { inNativeShell } from '../device/shell';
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
        {{ trouble.message }}
        @if (trouble.kind === 'storage') {
          <button class="action" type="button" (click)="connection.reload()">Reload</button>
        }
      </p>
    }
    @if (safekeeping.cleared(); as cleared) {
      <p class="message" [class.danger]="cleared.lost > 0">
        @if (cleared.lost > 0) {
          The browser cleared this app’s storage, and
          {{ counted(cleared.lost, 'unsent change was', 'unsent changes were') }} lost. Check your latest work, and
          enter it again.
        } @else {
          The browser cleared this app’s storage. Your unsent work was put back.
        }
        <button class="action" type="button" (click)="safekeeping.acknowledgeClearing()">Dismiss</button>
      </p>
    }
    @if (view.refused.length; as count) {
      <p class="message danger">
        {{ counted(count, 'change was', 'changes were') }} not saved.
        <a class="action" routerLink="/unsent">See why</a>
      </p>
    }
    @if (atRisk()) {
      <p class="message caution">This browser may clear unsent work. Keep the app open until it is sent.</p>
    }
    <app-update-offer (reload)="connection.reload()" />
    @if (view.downloaded !== null && (view.downloaded > 0 || connection.offline())) {
      <p class="message caution">
        {{ connection.offline() ? 'Connect to finish downloading' : 'Downloading' }} the hotel’s records:
        {{ view.downloaded }} so far.
      </p>
    }
  `,
})
export class SyncBanners {
  protected readonly hotel = inject(Hotel);
  protected readonly connection = inject(Connection);
  protected readonly safekeeping = this.connection.safekeeping;
  protected readonly counted = counted;

  /** A phone build's storage is the app's own, and is not evicted as a website's is. */
  protected readonly atRisk = computed(
    () =>
      !!this.connection.trouble() &&
      this.hotel.view().outbox.length > 0 &&
      !this.safekeeping.persistent() &&
      !inNativeShell(),
  );
}
