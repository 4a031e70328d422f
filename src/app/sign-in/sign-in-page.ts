import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { NavController } from '@ionic/angular/nav-controller';
import { message } from '../../words/message';
import { Unreachable } from '../data/api';
import { Language } from '../data/language';
import { Session } from '../data/session';
import { discardWork, type WaitingWork, waitingWork } from '../data/waiting-work';
import { inNativeShell } from '../device/shell';
import { type AnyField, Field, requiredField } from '../ui/field';
import { FieldInput } from '../ui/field-input';
import { InputScreen } from '../ui/input-screen';
import { LanguagePicker } from '../ui/language-picker';
import { UpdateOffer } from '../ui/update-offer';
import { readServerAddress } from './server-address';

@Component({
  selector: 'app-sign-in-page',
  imports: [IonContent, IonButton, LanguagePicker, UpdateOffer, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-content>
      <form class="column stack" novalidate (submit)="$event.preventDefault(); signIn()">
        <header>
          <img src="icon.svg" alt="" width="64" height="64" />
          <h1>{{ words.t('shell.app') }}</h1>
          <p class="muted">{{ words.t('shell.tagline') }}</p>
        </header>
        <app-update-offer (reload)="reload()" />
        @if (ending.has('deactivated')) {
          <p class="message caution">{{ words.t('rules.server.inactive') }}</p>
        } @else if (ending.has('expired')) {
          <p class="message caution">{{ words.t('shell.signIn.ended') }}</p>
        }
        @for (work of waiting(); track work.userId) {
          <p class="message">
            @if (work.kept) {
              {{ words.t('recovery.waiting', { name: work.name }) }}
            }
            @if (work.count) {
              {{ words.t('shell.signIn.waiting', { name: work.name, count: work.count }) }}
            }
            <ion-button fill="clear" (click)="discard(work)">{{ words.t('terms.button.discard') }}</ion-button>
          </p>
        }
        @if (server) {
          <app-field
            [label]="words.t('shell.signIn.server')"
            kind="url"
            autocomplete="url"
            [hint]="words.t('shell.signIn.serverHint')"
            [field]="server"
          />
        }
        <app-field [label]="words.t('terms.field.email')" kind="email" autocomplete="username" [field]="email" />
        <app-field
          [label]="words.t('terms.field.password')"
          kind="password"
          autocomplete="current-password"
          [field]="password"
        />
        @if (attempt.problem(); as problem) {
          <p class="message danger" role="alert">{{ words.say(problem) }}</p>
        }
        <ion-button type="submit" (mousedown)="$event.preventDefault()">
          {{ words.t(attempt.busy() ? 'shell.signIn.busy' : 'shell.signIn.action') }}
        </ion-button>
        <p class="muted">{{ words.t('shell.signIn.forgotten') }}</p>
        <app-language-picker />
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
  protected readonly words = inject(Language);
  private readonly session = inject(Session);
  private readonly navigation = inject(NavController);
  protected readonly ending = inject(ActivatedRoute).snapshot.queryParamMap;
  protected readonly waiting = signal(waitingWork());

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

  protected async discard(work: WaitingWork): Promise<void> {
    const { name, count, kept } = work;
    const question = {
      header: kept ? message('recovery.discardWaiting', { name }) : message('shell.signIn.discard', { name, count }),
      message: message(kept ? 'recovery.onlyCopy' : 'shell.signIn.onlyCopy'),
      confirm: message('terms.button.discard'),
      decline: message('shell.unsent.keep'),
    };
    if (!(await this.dialogs.confirm(question))) return;
    await this.attempt.run(() => discardWork(work, this.session.lastServer));
    this.waiting.set(waitingWork());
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
        this.waiting.set(waitingWork());
        throw error instanceof Unreachable
          ? new Unreachable(message(this.server ? 'shell.signIn.connectAndCheck' : 'shell.signIn.connect'))
          : error;
      }
      await this.navigation.navigateRoot('/', { replaceUrl: true });
    });
  }
}
