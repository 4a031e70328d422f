import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { finalBillOf } from '../../../rules/billing/final-bill';
import { currentBill, type EventFile } from '../../../rules/records/event-file';
import type { Row } from '../../../rules/records/records';
import type { PlainKey } from '../../../words/catalogue';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { finalBillLines } from '../../ui/bill-lines';
import { BillView } from '../../ui/bill-view';
import { Total } from '../../ui/total';
import { EventActions } from './event-actions';

@Component({
  selector: 'app-event-revenue',
  imports: [IonButton, RouterLink, BillView, Total],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let url = actions.routed.url;
    <div class="heading">
      <h3>{{ words.t('events.detail.revenue') }}</h3>
      @if (!billed()) {
        @if (event().rates) {
          <ion-button fill="clear" [routerLink]="url + '/rates'">{{ words.t('events.rates.edit') }}</ion-button>
        } @else if (hotel.property()?.rates) {
          <ion-button fill="clear" (click)="actions.takeHotelRates()">
            {{ words.t('events.rates.useHotels') }}
          </ion-button>
        }
      }
    </div>
    @if (billed(); as bill) {
      @for (line of bill.lines; track $index) {
        <p class="row charge">
          <span class="grow">{{ words.say(line.label) }}</span>
          <span class="amount">{{ words.say(line.value) }}</span>
        </p>
      }
      <app-total
        [label]="words.t('terms.field.payable')"
        [note]="words.t('bill.detail.asBilled')"
        [amount]="bill.payable"
      />
    } @else {
      <app-bill
        [parts]="file()"
        [rates]="event().rates"
        [note]="actions.closed() ? words.t('bill.detail.calledOff') : ''"
      />
      @if (minimum(); as minimum) {
        <a class="row wraps" [routerLink]="url + '/minimum'">
          <span class="grow">
            {{ words.t('terms.field.minimumSpend') }}
            @if (minimum.shortfall !== '0.00') {
              <span class="muted">{{ words.t('bill.minimum.short', { shortfall: minimum.shortfall }) }}</span>
            }
          </span>
          <span class="amount">{{ words.amount(minimum.amount) }}</span>
        </a>
      }
      @for (adjustment of file().adjustments; track adjustment.id) {
        <a class="row wraps" [routerLink]="url + '/close'">
          <span class="grow">{{ words.t('bill.detail.toCome', { name: adjustment.name }) }}</span>
          <span class="amount">{{ words.amount(adjustment.amount) }}</span>
        </a>
      }
      <p class="cluster">
        @if (!minimum() && !actions.closed()) {
          <ion-button fill="clear" [routerLink]="url + '/minimum'">{{ words.t('bill.minimum.set') }}</ion-button>
        }
        @if (wayToClosing(); as label) {
          <ion-button fill="clear" [routerLink]="url + '/close'">{{ words.t(label) }}</ion-button>
        }
      </p>
    }
  `,
  styleUrl: './section.css',
  styles: `
    .cluster {
      justify-content: end;
      gap: 0 1rem;
    }
    .muted {
      display: block;
    }
  `,
})
export class EventRevenue {
  readonly event = input.required<Row<'Event'>>();
  readonly file = input.required<EventFile>();

  protected readonly words = inject(Language);
  protected readonly actions = inject(EventActions);
  protected readonly hotel = inject(Hotel);

  protected readonly billed = computed(() => {
    const bill = currentBill(this.file())?.snapshot;
    return bill && { lines: finalBillLines(bill), payable: bill.payable };
  });
  protected readonly minimum = computed(() => {
    const [event, property] = [this.event(), this.hotel.property()];
    if (event.minimumSpend === null || !property || this.actions.closed()) return undefined;
    const { shortfall } = finalBillOf(this.hotel.view().records, property, { ...this.file(), event });
    return { amount: event.minimumSpend, shortfall };
  });
  /** Where the main button does not lead there yet. An event's figures can be typed from its first day. */
  protected readonly wayToClosing = computed((): PlainKey | undefined => {
    if (this.actions.nextStep()?.to === 'close') return undefined;
    if (this.actions.closed()) return this.event().status === 'cancelled' ? 'bill.detail.fee' : undefined;
    const hasBegun = this.file().blocks.some(({ localStart }) => localStart.slice(0, 10) <= this.hotel.today().date);
    return this.event().status === 'definite' && hasBegun ? 'bill.detail.actuals' : undefined;
  });
}
