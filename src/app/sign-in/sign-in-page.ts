import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { NavController } from '@ionic/angular/nav-controller';
import { counted } from '../../rules/words/vocabulary';
import { Unreachable } from '../data/api';
import { Session } from '../data/session';
import { waitingWork } from '../data/unsent-marks';
import { inNativeShell } from '../device/shell';
import { type AnyField, Field, requiredField } from '../ui/field';
import { FieldInput } from '../ui/field-input';
import { InputScreen } from '../ui/input-screen';
import { UpdateOffer } from '../ui/update-offer';
import { readServerAddress } from './server-address';

@Component({
  selector: 'app-sign-in-page',
  imports: [UpdateOffer, IonContent, IonButton, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-content>
      <form class="column stack" novalidate (submit)="$event.preventDefault(); signIn()">
        <header>
          <img src="icon.svg" alt="" width="64" height="64" />
          <h1>Banquet</h1>
          <p class="muted">Venue diary and event orders</p>
        </header>
        <app-update-offer (reload)="reload()" />
        @if (expired) {
          <p class="message caution">Your sign-in has ended. Sign in again.</p>
        }
        @for (work of waiting; track $index) {
          <p class="message">
            <span>
              <bdi>{{ work.name }}</bdi>
              has {{ counted(work.count, 'unsent change') }} on this device, waiting for their next sign-in.
            </span>
          </p>
        }
        @if (server) {
          <app-field
            label="Server address"
            kind="url"
            autocomplete="url"
            hint="Your hotel’s admin has it."
            [field]="server"
          />
        }
        <app-field label="Email" kind="email" autocomplete="username" [field]="email" />
        <app-field label="Password" kind="password" autocomplete="current-password" [field]="password" />
        @if (attempt.problem(); as problem) {
          <p class="message danger" role="alert">{{ problem }}</p>
        }
        <ion-button type="submit" (mousedown)="$event.preventDefault()">
          {{ attempt.busy() ? 'Signing in…' : 'Sign in' }}
        </ion-button>
      </form>
    </ion-content>
  `,
  styles: `
    form {
      max-width: 24rem;
      padding-top: calc(10vh + var(--ion-safe-area-top));
    }
    header {
      margin-bottom: 0.75rem;
      padding-bottom: 1.25rem;
      border-bottom: var(--double-rule);
      text-align: center;
    }
    h1 {
      margin-top: 0.5rem;
      font-size: 2.25rem;
    }
  `,
})
export class SignInPage extends InputScreen {
  private readonly session = inject(Session);
  private readonly navigation = inject(NavController);
  protected readonly expired = inject(ActivatedRoute).snapshot.queryParamMap.has('expired');
  protected readonly waiting = waitingWork();
  protected readonly counted = counted;

  /** In a browser the server is wherever the app came from. */
  protected readonly server = inNativeShell() ? new Field(this.session.lastServer, readServerAddress) : undefined;
  protected readonly email = requiredField();
  protected readonly password = requiredField();

  protected fields(): AnyField[] {
    return [...(this.server ? [this.server] : []), this.email, this.password];
  }

  /** Nothing here is worth a question on leaving. */
  protected override changed(): boolean {
    return false;
  }

  protected reload(): void {
    location.reload();
  }

  protected async signIn(): Promise<void> {
    if (this.showProblems()) return;
    await this.attempt.run(async () => {
      try {
        await this.session.begin(this.server?.value() ?? location.origin, {
          email: this.email.typed(),
          password: this.password.typed(),
        });
      } catch (error) {
        throw error instanceof Unreachable
          ? new Unreachable(this.server ? 'Connect to sign in, and check the server’s address.' : 'Connect to sign in')
          : error;
      }
      await this.navigation.navigateRoot('/', { replaceUrl: true });
    });
  }
}
