import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { closedDays } from '../../../rules/booking/closure-words';
import { ascending } from '../../../rules/records/records';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';

/** A venue's closures that are not over, for its editor. Earlier ones can be opened from the Diary. */
@Component({
  selector: 'app-venue-closures',
  imports: [IonButton, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (closures().length > 0) {
      <div class="heading">
        <h2>{{ words.t('closures.heading') }}</h2>
      </div>
    }
    @for (closure of closures(); track closure.id) {
      <a class="row" [routerLink]="['/closure', closure.id]">
        <span class="grow">
          <strong>{{ words.say(closedDays(closure)) }}</strong>
          <span class="muted">{{ closure.reason }}</span>
        </span>
      </a>
    }
    <ion-button fill="outline" routerLink="/closure/new" [queryParams]="{ venue: venueId() }">
      {{ words.t('closures.add') }}
    </ion-button>
  `,
  styles: `
    .row + ion-button {
      margin-top: 0.875rem;
    }
  `,
})
export class VenueClosures {
  readonly venueId = input.required<string>();

  protected readonly words = inject(Language);
  protected readonly closedDays = closedDays;
  private readonly hotel = inject(Hotel);

  protected readonly closures = computed(() =>
    this.hotel
      .closures()
      .filter(({ venueId, until }) => venueId === this.venueId() && until >= this.hotel.today().date)
      .sort((a, b) => ascending(a.from, b.from)),
  );
}
