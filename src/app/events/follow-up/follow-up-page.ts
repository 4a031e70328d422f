import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { isClosed } from '../../../rules/booking/event-status';
import { wholeSpan } from '../../../rules/records/event-file';
import { INPUTS, REQUIRED } from '../../../rules/records/inputs';
import { addDays, startOfDay } from '../../../rules/time/property-time';
import { message } from '../../../words/message';
import { editedEvent } from '../../booking/routed-event';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { Facts, filledIn } from '../../ui/facts';
import { type AnyField, optionalField, textField } from '../../ui/field';
import { FieldInput } from '../../ui/field-input';
import { FormPage } from '../../ui/form-page';
import { FormScreen } from '../../ui/form-screen';
import { followUpSave, NO_FOLLOW_UP } from './follow-up-save';

/** Plans a follow-up, and has what is needed to make it: the contact, Done, and then the next. */
@Component({
  selector: 'app-follow-up-page',
  imports: [IonButton, Facts, FieldInput, FormPage],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page [heading]="words.t('sales.followUp.heading')" [screen]="this">
      <app-facts [facts]="facts()" />
      @if (event()?.followUpDate; as planned) {
        <p class="message">
          {{ words.t('sales.followUp.on', { date: planned }) }}
          <ion-button fill="outline" (click)="finish()">{{ words.t('sales.followUp.markDone') }}</ion-button>
        </p>
      } @else if (offersNext()) {
        <p class="message" role="status">{{ words.t('sales.followUp.done') }}</p>
        <div class="heading">
          <h2>{{ words.t('sales.followUp.next') }}</h2>
        </div>
      }
      <app-field
        kind="date"
        [label]="words.t('terms.field.followUpDate')"
        [field]="date"
        [hint]="isAfterEvent() ? '' : words.t('sales.followUp.hint')"
      />
      @if (isAfterEvent()) {
        <p class="message caution" role="status">{{ words.t('sales.followUp.afterEvent') }}</p>
      }
      <div class="pair">
        <ion-button fill="outline" (click)="dateIn(1)">{{ words.t('sales.followUp.tomorrow') }}</ion-button>
        <ion-button fill="outline" (click)="dateIn(7)">{{ words.t('sales.followUp.inAWeek') }}</ion-button>
      </div>
      <app-field kind="note" [label]="words.t('terms.field.followUpNote')" [field]="note" />
      @if (offersNext()) {
        <ion-button beside-save class="grow" fill="outline" (click)="leave()">
          {{ words.t('sales.followUp.noNext') }}
        </ion-button>
      }
    </app-form-page>
  `,
})
export class FollowUpPage extends FormScreen {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly routed = editedEvent();
  readonly back = this.routed.url;

  protected readonly event = computed(() => this.routed.file().event);
  protected readonly date = optionalField(INPUTS.Event.followUpDate, () => this.event()?.followUpDate);
  protected readonly note = textField(INPUTS.Event.followUpNote, () => this.event()?.followUpNote);
  private readonly finished = signal(false);
  protected readonly offersNext = computed(() => this.finished() && !this.event()?.followUpDate);

  protected readonly facts = computed(() => {
    const { name = '', clientName = '', clientNote = '' } = this.event() ?? {};
    return filledIn([
      { label: message('terms.field.event'), value: name, path: this.routed.url },
      { label: message('events.detail.client'), value: clientName },
      { label: message('events.detail.contact'), value: clientNote, isContact: true },
    ]);
  });
  protected readonly isAfterEvent = computed(() => {
    const [date, { event, blocks }] = [this.date.value(), this.routed.file()];
    return !!date && !!event && !isClosed(event.status) && wholeSpan(blocks).end <= startOfDay(date, this.hotel.zone());
  });

  constructor() {
    super();
    this.date.alsoCheck = () => (this.date.value() === null && this.note.value() ? REQUIRED : undefined);
  }

  protected fields(): AnyField[] {
    return [this.date, this.note];
  }

  protected dateIn(days: number): void {
    this.date.incomplete.set(false);
    this.date.control.setValue(addDays(this.hotel.today().date, days));
  }

  /** Whatever was typed before Done stays in the form, as the start of the next. */
  protected finish(): Promise<void> {
    return this.attempt.run(async () => {
      const event = this.event();
      if (event) await this.connection.save(followUpSave(event, NO_FOLLOW_UP));
      this.finished.set(true);
    });
  }

  protected async save(): Promise<void> {
    const event = this.event();
    if (!event || !this.changed()) return;
    const followUp = { followUpDate: this.date.value() ?? null, followUpNote: this.note.value() ?? '' };
    await this.connection.save(followUpSave(event, followUp));
  }
}
