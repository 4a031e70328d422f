import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { optionExpired, shownStatus } from '../../rules/booking/event-status';
import type { EventBrief } from '../../rules/records/summary';
import { EVENT_STATUSES } from '../../rules/words/vocabulary';
import { Hotel } from '../data/hotel';

@Component({
  selector: 'app-event-stamps',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <span class="stamp" [class]="status()">{{ labels[status()] }}</span>
    @if (expired()) {
      <span class="stamp danger">Option expired</span>
    }
    @if (hotel.isPending(event().id)) {
      <span class="stamp caution">Pending sync</span>
    }
  `,
})
export class EventStamps {
  readonly event = input.required<Pick<EventBrief, 'id' | 'status' | 'end' | 'optionDate'>>();

  protected readonly hotel = inject(Hotel);
  protected readonly labels = EVENT_STATUSES;
  protected readonly status = computed(() => shownStatus(this.event(), this.hotel.today()));
  protected readonly expired = computed(() => optionExpired(this.event(), this.hotel.today()));
}
