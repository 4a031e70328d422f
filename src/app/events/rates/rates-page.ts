import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { underRates } from '../../../rules/booking/under-rates';
import { sameValue } from '../../../rules/records/records';
import { editedEvent } from '../../booking/routed-event';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import type { AnyField } from '../../ui/field';
import { FormPage } from '../../ui/form-page';
import { FormScreen } from '../../ui/form-screen';
import { RatesDraft } from './rates-draft';
import { RatesEditor } from './rates-editor';
import { ratesSaves } from './rates-save';

/** One event's own rates, as for a client who is exempt from tax. */
@Component({
  selector: 'app-rates-page',
  imports: [IonButton, FormPage, RatesEditor],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page [heading]="words.t('events.rates.heading')" [screen]="this">
      <div class="heading">
        <h2>{{ hotel.nameOf(routed.id) }}</h2>
      </div>
      <app-rates-editor [draft]="draft" [hint]="words.t('events.rates.eventHint')" [file]="preview()" />
      @if (hotelsIfOther(); as rates) {
        <ion-button fill="outline" (click)="draft.fillIn(rates)">
          {{ words.t('events.rates.useHotels') }}
        </ion-button>
      }
    </app-form-page>
  `,
})
export class RatesPage extends FormScreen {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  protected readonly routed = editedEvent();
  readonly back = this.routed.url;

  protected readonly draft = new RatesDraft(() => this.routed.file().event?.rates, this.words.speaker());
  protected readonly preview = computed(() =>
    underRates(this.hotel.view().records, this.routed.file(), this.draft.value() ?? null),
  );
  protected readonly hotelsIfOther = computed(() => {
    const rates = this.hotel.property()?.rates;
    return sameValue(rates, this.draft.value()) ? undefined : rates;
  });

  protected fields(): AnyField[] {
    return this.draft.fields();
  }

  protected async save(): Promise<void> {
    if (!this.draft.changed()) return;
    await this.connection.save(
      ...ratesSaves(this.hotel.view().records, this.routed.file(), this.draft.value() ?? null),
    );
  }
}
