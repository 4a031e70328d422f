import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { closedDays } from '../../rules/booking/closure-words';
import { availabilityOf, type Candidate, type RankedLock, type RoomSearch } from '../../rules/booking/find-room';
import { placeInWords } from '../../rules/booking/rank-words';
import { setupFit } from '../../rules/booking/rooms';
import { localSpanOf } from '../../rules/time/property-time';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';

const STAMPS = {
  free: { look: 'good', label: 'diary.find.state.free' },
  optioned: { look: 'caution', label: 'diary.find.state.optioned' },
  taken: { look: 'danger', label: 'diary.find.state.taken' },
  closed: { look: 'danger', label: 'closures.stamp' },
} as const;

/** One venue on one date, as a link to its booking. */
@Component({
  selector: 'app-found-room',
  imports: [RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let found = availability();
    <a class="row wraps" routerLink="/book" [queryParams]="booking()">
      <span class="grow">
        <span>
          <strong>{{ candidate().venue.name }}</strong>
          &ngsp;
          <span class="muted amount">{{ size() }}</span>
        </span>
        @for (reason of found.reasons; track $index) {
          <span class="muted">{{ reason }}</span>
        }
      </span>
      @if (found.stamp; as stamp) {
        <span class="stamp" [class]="stamp.look">{{ words.t(stamp.label) }}</span>
      }
    </a>
  `,
})
export class FoundRoom {
  readonly candidate = input.required<Candidate>();
  readonly search = input.required<RoomSearch>();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);

  protected readonly size = computed(() => {
    const { venue, capacity } = this.candidate();
    const general = setupFit(venue, this.search().setup) === 'general';
    return this.words.t(general ? 'forms.venue.holdsInGeneral' : 'diary.find.holds', { capacity });
  });

  protected readonly availability = computed(() => {
    const found = availabilityOf(this.hotel.view().records, this.candidate(), this.search(), this.hotel.zone());
    if ('problem' in found) return { stamp: undefined, reasons: [this.words.say(found.problem)] };
    const ifHeld =
      found.state === 'optioned' ? [this.words.t('ranks.ifHeld', { rank: placeInWords(found.place) })] : [];
    return { stamp: STAMPS[found.state], reasons: [...found.locks.map((lock) => this.describe(lock)), ...ifHeld] };
  });

  protected readonly booking = computed(() => {
    const { venue, date } = this.candidate();
    const { startTime, endTime, pax, setup } = this.search();
    return { venue: venue.id, date, start: startTime, end: endTime, pax, setup: setup || undefined };
  });

  private describe(lock: RankedLock): string {
    const { t, list, hours } = this.words;
    const own = lock.venueId === this.candidate().venue.id;
    const through = own ? '' : t('diary.via', { venue: this.hotel.nameOf(lock.venueId) });
    if (lock.holder.entity === 'VenueClosure')
      return list([lock.holder.name, closedDays(lock.holder), through], 'dots');
    const when = hours(localSpanOf(lock, this.hotel.zone()));
    const rank = lock.rank ? placeInWords(lock.rank) : '';
    return list([lock.holder.name, t(`terms.status.${lock.status}`), rank, when, through], 'dots');
  }
}
