import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { optionExpired, shownStatus } from '../../rules/booking/event-status';
import type { EventBrief } from '../../rules/overview/summary';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';

@Component({
  selector: 'app-event-stamps',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <span [attr.class]="'stamp ' + status()">{{ label() }}</span>
    @if (event().billed) {
      <span class="stamp good">{{ words.t('bill.billed') }}</span>
    }
    @if (expired()) {
      <span class="stamp danger">{{ words.t('terms.optionExpired') }}</span>
    }
    @if (hotel.isPending(event().id)) {
      <span class="stamp caution">{{ words.t('terms.pendingSync') }}</span>
    }
  `,
  styles: `
    .stamp {
      white-space: normal;
    }
  `,
})
export class EventStamps {
  protected readonly words = inject(Language);
  readonly event = input.required<Pick<EventBrief, 'id' | 'status' | 'end' | 'optionDate' | 'billed'>>();

  protected readonly hotel = inject(Hotel);
  protected readonly status = computed(() => shownStatus(this.event(), this.hotel.today()));
  protected readonly label = computed(() => this.words.t(`terms.status.${this.status()}`));
  protected readonly expired = computed(() => optionExpired(this.event(), this.hotel.today()));
}
