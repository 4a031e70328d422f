import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { isClosed, isOption } from '../../../rules/booking/event-status';
import { guaranteeDueIn } from '../../../rules/booking/guarantees';
import { firstDate } from '../../../rules/booking/move';
import type { Row } from '../../../rules/records/records';
import { formatted, message, type Words } from '../../../words/message';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { Facts, filledIn } from '../../ui/facts';
import { EventActions } from './event-actions';

const reasonOf = ({ lostReason, lostNote }: Row<'Event'>): Words =>
  lostReason ? formatted('dots', [message(`terms.lostReason.${lostReason}`), lostNote]) : lostNote;

@Component({
  selector: 'app-event-summary',
  imports: [IonButton, RouterLink, Facts],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let url = actions.routed.url;
    <div class="heading">
      <h3>{{ words.t('events.detail.summary') }}</h3>
      <ion-button mode="ios" fill="clear" [routerLink]="url + '/edit'">
        {{ words.t('events.detail.editBooking') }}
      </ion-button>
    </div>
    <app-facts [facts]="facts()" />
    <p class="cluster">
      @if (!event().followUpDate) {
        <ion-button mode="ios" fill="clear" [routerLink]="url + '/follow-up'">
          {{ words.t('sales.followUp.add') }}
        </ion-button>
      }
      @if (!actions.closed() && !actions.billed()) {
        <ion-button mode="ios" fill="clear" [routerLink]="url + '/counts'">{{ words.t('counts.heading') }}</ion-button>
      }
      @if (!actions.billed()) {
        <ion-button mode="ios" fill="clear" [routerLink]="url + '/move'">
          {{ words.t('events.move.action') }}
        </ion-button>
      }
      <ion-button mode="ios" fill="clear" [routerLink]="url + '/copy'">{{ words.t('events.copy.action') }}</ion-button>
      @if (!actions.closed() && !actions.billed() && actions.nextStep()?.to !== 'quote') {
        <ion-button mode="ios" fill="clear" (click)="actions.shareQuote()">
          {{ words.t('events.detail.shareQuote') }}
        </ion-button>
      }
    </p>
  `,
  styleUrl: './section.css',
  styles: `
    .cluster {
      justify-content: end;
      gap: 0 0.25rem;
    }
  `,
})
export class EventSummary {
  readonly event = input.required<Row<'Event'>>();
  readonly blocks = input.required<Row<'VenueBlock'>[]>();

  protected readonly words = inject(Language);
  protected readonly actions = inject(EventActions);
  private readonly hotel = inject(Hotel);

  protected readonly facts = computed(() => {
    const event = this.event();
    const [first, last] = [firstDate(this.blocks()), firstDate(this.blocks().slice(-1))];
    const file = this.actions.routed.file();
    const due = file && guaranteeDueIn(file, this.hotel.property(), this.hotel.today());
    return filledIn([
      {
        label: message('terms.field.date'),
        value: first === last ? formatted('date', first) : message('events.detail.dates', { first, last }),
      },
      {
        label: message('sales.lost.reason'),
        value: isClosed(event.status) ? reasonOf(event) : '',
      },
      { label: message('events.detail.client'), value: event.clientName, path: `${this.actions.routed.url}/client` },
      { label: message('events.detail.contact'), value: event.clientNote, isContact: true },
      { label: message('events.detail.type'), value: this.hotel.nameOf(event.typeId) },
      { label: message('terms.field.pax'), value: this.words.number(event.pax) },
      { label: message('counts.due'), value: due ? formatted('date', due) : '' },
      {
        label: message('terms.field.optionDate'),
        value: event.optionDate && isOption(event.status) ? formatted('date', event.optionDate) : '',
      },
      { label: message('terms.field.ownerId'), value: this.hotel.nameOf(event.ownerId) },
      { label: message('terms.field.reference'), value: event.reference },
      { label: message('terms.field.dietaryNote'), value: event.dietaryNote },
      { label: message('events.detail.billing'), value: event.billingNote },
      { label: message('events.detail.internal'), value: event.internalNote },
    ]);
  });
}
