import { ChangeDetectionStrategy, Component, effect, inject, signal, untracked } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Clock } from '../data/clock';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';

/** Shows while this device holds lost work and, for an admin, while other devices may. */
@Component({
  selector: 'app-recovery-link',
  imports: [RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (connection.recoverable()?.length || (hotel.isAdmin() && isUnderWay())) {
      <a class="row" routerLink="/recover">
        <span class="grow">{{ words.t('recovery.heading') }}</span>
      </a>
    }
  `,
})
export class RecoveryLink {
  protected readonly words = inject(Language);
  protected readonly connection = inject(Connection);
  protected readonly hotel = inject(Hotel);
  protected readonly isUnderWay = signal(false);

  constructor() {
    const { connection, hotel } = this;
    const clock = inject(Clock);
    effect(() => {
      // Ending recovery gives the property a new version.
      hotel.property();
      clock.ticks();
      if (!hotel.isAdmin() || connection.trouble()) return;
      untracked(
        () => void connection.api.recoveryStatus().then(({ since }) => this.isUnderWay.set(!!since), console.warn),
      );
    });
  }
}
