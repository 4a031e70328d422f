import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { mayAcknowledge } from '../../rules/records/permissions';
import { formatted, message } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { RecoveryLink } from '../recovery/recovery-link';
import { Dialogs } from '../ui/dialogs';
import { Facts } from '../ui/facts';
import { LanguagePicker } from '../ui/language-picker';
import { Page } from '../ui/page';
import { BackupLine } from './backup-line';
import { NotificationSwitches } from './notification-switches';

@Component({
  selector: 'app-more-page',
  imports: [IonButton, BackupLine, LanguagePicker, NotificationSwitches, Page, RecoveryLink, RouterLink, Facts],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="words.t('shell.tab.more')" [needsProperty]="false">
      <div class="column">
        <div class="heading">
          <h2>{{ words.t('shell.more.profile') }}</h2>
        </div>
        <app-facts [facts]="profile()" />
        @if (hotel.property()) {
          <a class="row" routerLink="/password">
            <span class="grow">{{ words.t('shell.password.heading') }}</span>
          </a>
        }
        <app-recovery-link />
        <a class="row" routerLink="/calendar">
          <span class="grow">{{ words.t('calendar.heading') }}</span>
        </a>
        <app-language-picker />
        <app-notification-switches />

        @if (hotel.isAdmin() && hotel.property()) {
          <div class="heading">
            <h2>{{ words.t('shell.more.setUp') }}</h2>
          </div>
          <a class="row" routerLink="/admin/property">
            <span class="grow">{{ words.t('terms.entity.Property') }}</span>
          </a>
          @for (entry of catalogues; track entry[0]) {
            <a class="row" [routerLink]="['/admin', entry[0]]">
              <span class="grow">{{ words.t(entry[1]) }}</span>
            </a>
          }
          <a class="row" routerLink="/admin/import">
            <span class="grow">{{ words.t('shell.more.import') }}</span>
          </a>
          <app-backup-line />
        }
        <ion-button fill="outline" expand="block" (click)="signOut()">
          {{ words.t('shell.more.signOut') }}
        </ion-button>
      </div>
    </app-page>
  `,
  styles: `
    .column ion-button {
      margin-top: 2rem;
    }
  `,
})
export class MorePage {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly dialogs = inject(Dialogs);
  protected readonly catalogues = [
    ['venues', 'terms.entities.Venue'],
    ['menu-items', 'terms.entities.MenuItem'],
    ['requirement-items', 'terms.entities.RequirementItem'],
    ['event-types', 'terms.entities.EventType'],
    ['users', 'terms.entities.User'],
  ] as const;
  protected readonly profile = computed(() => {
    const { displayName, email, role, department } = this.hotel.me();
    return [
      { label: message('terms.field.name'), value: displayName },
      { label: message('terms.field.email'), value: email },
      {
        label: message('terms.field.role'),
        value: formatted('commas', [
          message(`terms.role.${role}`),
          mayAcknowledge(role) ? message(`terms.department.${department}`) : '',
        ]),
      },
      { label: message('shell.more.hotel'), value: this.hotel.property()?.name ?? '' },
    ];
  });

  protected async signOut(): Promise<void> {
    const { outbox, refused } = this.hotel.view();
    const unsent = outbox.length + refused.length;
    const offline = this.connection.offline() || !navigator.onLine;
    const question = {
      header: unsent > 0 ? message('shell.more.unsent', { count: unsent }) : message('shell.more.offline'),
      message: message(unsent > 0 ? 'shell.more.unsentStays' : 'shell.more.noWayBack'),
      confirm: message('shell.more.signOut'),
      decline: message('shell.more.stay'),
    };
    if ((unsent === 0 && !offline) || (await this.dialogs.confirm(question))) await this.connection.signOut();
  }
}
