import { ChangeDetectionStrategy, Component, computed, effect, inject, signal, untracked } from '@angular/core';
import { IonNote } from '@ionic/angular/ion-note';
import type { BackupStatus } from '../../rules/records/backup-status';
import { localTimeAt } from '../../rules/time/property-time';
import { Clock } from '../data/clock';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';

/** How the server's backups stand, for admins. */
@Component({
  selector: 'app-backup-line',
  imports: [IonNote],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (status(); as status) {
      <ion-note [class]="status.problem ? 'message danger' : 'muted'">{{ line() }}</ion-note>
    }
  `,
  styles: `
    ion-note {
      display: block;
      margin-top: 0.75rem;
    }
  `,
})
export class BackupLine {
  private readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  protected readonly status = signal<BackupStatus | undefined>(undefined);

  protected readonly line = computed(() => {
    const { words } = this;
    const status = this.status();
    if (!status?.automatic) return words.t('shell.backups.off');
    const { lastAt, problem, sharesDisk } = status;
    const last = lastAt
      ? words.t('shell.backups.last', { when: localTimeAt(lastAt, this.hotel.zone()) })
      : words.t('shell.backups.none');
    if (problem) return `${words.t(`shell.backups.${problem}`)} ${last}`;
    return sharesDisk ? `${last} ${words.t('shell.backups.sharedDisk')}` : last;
  });

  constructor() {
    const connection = inject(Connection);
    const clock = inject(Clock);
    effect(() => {
      clock.ticks();
      if (connection.trouble()) return;
      // With no answer, what was last heard stays; the header says that the server is out of reach.
      untracked(() => void connection.api.backups().then((status) => this.status.set(status), console.warn));
    });
  }
}
