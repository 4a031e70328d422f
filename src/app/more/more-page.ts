import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { mayAcknowledge } from '../../rules/records/permissions';
import { counted, DEPARTMENTS, ROLES } from '../../rules/words/vocabulary';
import { CATALOGUES } from '../admin/catalogues';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Dialogs } from '../ui/dialogs';
import { Facts } from '../ui/facts';
import { Page } from '../ui/page';

@Component({
  selector: 'app-more-page',
  imports: [Page, RouterLink, IonButton, Facts],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page heading="More" [needsProperty]="false">
      <div class="column">
        <div class="heading"><h2>Profile</h2></div>
        <app-facts [facts]="profile()" />
        <a class="row" routerLink="/password"><span class="grow">Change password</span></a>

        @if (hotel.isAdmin()) {
          <div class="heading"><h2>Hotel set-up</h2></div>
          <a class="row" routerLink="/admin/property"><span class="grow">Property</span></a>
          @for (entry of catalogues; track entry[0]) {
            <a class="row" [routerLink]="['/admin', entry[0]]">
              <span class="grow">{{ entry[1].title }}</span>
            </a>
          }
        }
        <ion-button expand="block" fill="outline" (click)="signOut()">Sign out</ion-button>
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
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly dialogs = inject(Dialogs);
  protected readonly catalogues = Object.entries(CATALOGUES);
  protected readonly profile = computed(() => {
    const { displayName, email, role, department } = this.hotel.me();
    return [
      { label: 'Name', value: displayName },
      { label: 'Email', value: email },
      { label: 'Role', value: mayAcknowledge(role) ? `${ROLES[role]}, ${DEPARTMENTS[department]}` : ROLES[role] },
      { label: 'Hotel', value: this.hotel.property()?.name ?? '' },
    ];
  });

  protected async signOut(): Promise<void> {
    const { outbox, refused } = this.hotel.view();
    const unsent = outbox.length + refused.length;
    const question = {
      header: `${counted(unsent, 'change has', 'changes have')} not reached the server`,
      message: 'Unsent work stays on this device until you sign in here again. Nobody else will see it before then.',
      confirm: 'Sign out',
      decline: 'Stay signed in',
    };
    if (unsent === 0 || (await this.dialogs.confirm(question))) await this.connection.signOut();
  }
}
