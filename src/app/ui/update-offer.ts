import { ChangeDetectionStrategy, Component, inject, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Language } from '../data/language';
import { NewVersion } from '../data/new-version';
import { inNativeShell } from '../device/shell';

@Component({
  selector: 'app-update-offer',
  imports: [IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (version.needed() || version.ready()) {
      <p class="message" [class.caution]="version.needed()">
        {{
          words.t(
            !version.needed() ? 'shell.update.ready' : fromStore ? 'shell.update.fromStore' : 'shell.update.needed'
          )
        }}
        @if (version.ready()) {
          <ion-button fill="clear" (click)="reload.emit()">{{ words.t('shell.update.reload') }}</ion-button>
        }
      </p>
    }
  `,
  styles: `
    :host:not(:has(*)) {
      display: none;
    }
  `,
})
export class UpdateOffer {
  protected readonly words = inject(Language);
  readonly reload = output();

  protected readonly version = inject(NewVersion);
  protected readonly fromStore = inNativeShell();
}
