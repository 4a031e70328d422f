import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { SentencePipe } from './direction-pipes';
import type { FormScreen } from './form-screen';
import { Page } from './page';

@Component({
  selector: 'app-form-page',
  imports: [Page, IonButton, SentencePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'ion-page' },
  template: `
    <app-page [heading]="heading()" [back]="screen().back" [problem]="screen().attempt.problem() | sentence">
      <form class="column stack" novalidate (submit)="$event.preventDefault(); screen().submit()">
        <ng-content />
        <!-- Lets Enter save from any field. -->
        <button type="submit" hidden>Save</button>
      </form>
      <div footer class="cluster">
        <ng-content select="[beside-save]" />
        <!-- Keeping focus in the field stops its problem from appearing, and moving the button, mid-tap. -->
        <ion-button class="grow" (mousedown)="$event.preventDefault()" (click)="screen().submit()">
          {{ screen().attempt.busy() ? 'Saving…' : 'Save' }}
        </ion-button>
      </div>
    </app-page>
  `,
})
export class FormPage {
  readonly heading = input.required<string>();
  readonly screen = input.required<FormScreen>();
}
