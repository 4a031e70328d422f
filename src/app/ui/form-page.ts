import { ChangeDetectionStrategy, Component, input, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Words } from '../../words/message';
import { Language } from '../data/language';
import type { FormScreen } from './form-screen';
import { Page } from './page';

@Component({
  selector: 'app-form-page',
  imports: [IonButton, Page],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'ion-page' },
  template: `
    <app-page [heading]="heading()" [back]="screen().back" [problem]="screen().attempt.problem()">
      <form class="column stack" novalidate (submit)="$event.preventDefault(); screen().submit()">
        <ng-content />
        <!-- Lets Enter save from any field. -->
        <button type="submit" hidden>{{ words.t('terms.button.save') }}</button>
      </form>
      <div footer class="cluster">
        <ng-content select="[beside-save]" />
        <!-- Keeping focus in the field stops its problem from appearing, and moving the button, mid-tap. -->
        <ion-button mode="ios" class="grow" (mousedown)="$event.preventDefault()" (click)="screen().submit()">
          {{ words.t(screen().attempt.busy() ? 'shell.saving' : 'terms.button.save') }}
        </ion-button>
      </div>
    </app-page>
  `,
})
export class FormPage {
  protected readonly words = inject(Language);
  readonly heading = input.required<Words>();
  readonly screen = input.required<FormScreen>();
}
