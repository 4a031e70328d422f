import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import type { EventFile } from '../../../rules/records/event-file';
import type { Row } from '../../../rules/records/records';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { BillView } from '../../ui/bill-view';
import { EventActions } from './event-actions';

@Component({
  selector: 'app-event-revenue',
  imports: [IonButton, RouterLink, BillView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="heading">
      <h3>{{ words.t('events.detail.revenue') }}</h3>
      @if (event().rates) {
        <ion-button fill="clear" [routerLink]="actions.routed.url + '/rates'">
          {{ words.t('events.rates.edit') }}
        </ion-button>
      } @else if (hotel.property()?.rates) {
        <ion-button fill="clear" (click)="actions.takeHotelRates()">
          {{ words.t('events.rates.useHotels') }}
        </ion-button>
      }
    </div>
    <app-bill [parts]="file()" [rates]="event().rates" />
  `,
  styleUrl: './section.css',
})
export class EventRevenue {
  readonly event = input.required<Row<'Event'>>();
  readonly file = input.required<EventFile>();

  protected readonly words = inject(Language);
  protected readonly actions = inject(EventActions);
  protected readonly hotel = inject(Hotel);
}
