import { ChangeDetectionStrategy, Component, effect, inject, Injectable } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { ModalController } from '@ionic/angular/modal-controller';
import type { FieldsToSend } from '../../../rules/records/changes';
import { INPUTS } from '../../../rules/records/inputs';
import { LOST_REASONS } from '../../../rules/records/vocabulary';
import { message, type Words } from '../../../words/message';
import { Language } from '../../data/language';
import { Dialogs } from '../../ui/dialogs';
import { fieldsToSend, optionalField, textField } from '../../ui/field';
import { choicesOf, FieldInput } from '../../ui/field-input';

type Ending = 'cancelled' | 'lost';
type Reason = Pick<FieldsToSend<'Event'>, 'lostReason' | 'lostNote'>;

/** A modal, because an alert cannot hold both a choice and a note. */
@Component({
  selector: 'app-reason-dialog',
  imports: [IonButton, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="stack">
      <h2>{{ words.say(question) }}</h2>
      <p class="muted">{{ words.t('events.status.released') }}</p>
      <app-field kind="select" [label]="words.t('sales.lost.why')" [field]="form.lostReason" [choices]="reasons" />
      <app-field
        kind="note"
        [label]="words.t('sales.lost.note')"
        [field]="form.lostNote"
        [hint]="words.t('sales.lost.unprinted')"
      />
      <div class="cluster">
        <ion-button fill="outline" (click)="modal.dismiss()">{{ words.t('events.status.keep') }}</ion-button>
        <ion-button class="danger" fill="outline" (click)="confirm()">{{ words.say(action) }}</ion-button>
      </div>
    </div>
  `,
  styles: `
    .stack {
      padding: 1.25rem;
    }
    h2 {
      font-size: 1.375rem;
    }
    ion-button {
      flex: auto;
    }
  `,
})
export class ReasonDialog {
  // Ionic sets these three.
  modal!: HTMLIonModalElement;
  question!: Words;
  action!: Words;

  protected readonly words = inject(Language);
  protected readonly form = {
    lostReason: optionalField(INPUTS.Event.lostReason),
    lostNote: textField(INPUTS.Event.lostNote),
  };
  protected readonly reasons = [
    { value: '', label: message('sales.lost.unsaid') },
    ...choicesOf(LOST_REASONS, (reason) => message(`terms.lostReason.${reason}`)),
  ];

  constructor() {
    // A stray tap beside the dialog must not lose a note.
    effect(() => (this.modal.backdropDismiss = !this.form.lostNote.changed()));
  }

  /** Only what was given is sent, so that a colleague's reason for the same ending is not blanked. */
  protected confirm(): void {
    const { lostNote } = this.form;
    lostNote.control.markAsTouched();
    if (!lostNote.problem()) void this.modal.dismiss(fieldsToSend(this.form, false));
  }
}

@Injectable({ providedIn: 'root' })
export class ReasonQuestion {
  private readonly modals = inject(ModalController);
  private readonly dialogs = inject(Dialogs);
  private readonly words = inject(Language);

  /** Gives nothing if the event is to be kept. */
  async ask(status: Ending): Promise<Reason | undefined> {
    const question = message(`events.status.ask.${status}`);
    const modal = this.modals.create({
      component: ReasonDialog,
      componentProps: { question, action: message(`events.status.make.${status}`) },
      htmlAttributes: { 'aria-label': this.words.say(question) },
      cssClass: 'dialog',
      mode: 'md',
    });
    return (await this.dialogs.show<Reason>(modal))?.data;
  }
}
