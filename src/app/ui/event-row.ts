import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Hotel, type ListedEvent } from '../data/hotel';
import { Language } from '../data/language';
import { DateMark } from './date-mark';
import { EventStamps } from './event-stamps';
import { RowLink } from './row-link';

@Component({
  selector: 'app-event-row',
  imports: [RowLink, DateMark, EventStamps],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { style: 'display: block' },
  template: `
    <a class="row wraps" [appRowLink]="'/event/' + event().id">
      <app-date-mark [instant]="dated() ?? event().start" />
      <span class="grow">
        <strong>{{ event().name }}</strong>
        <span class="muted">{{ about() }}</span>
        <span class="marks">
          <app-event-stamps [event]="event()" />
          @let total = amount();
          @if (total !== undefined) {
            <span class="amount">{{ words.amount(total) }}</span>
          }
          <ng-content />
        </span>
      </span>
    </a>
  `,
})
export class EventRow {
  protected readonly words = inject(Language);
  readonly event = input.required<ListedEvent>();
  readonly amount = input.required<bigint | undefined>();
  /** The start of the block that the row stands for, if not the first. */
  readonly dated = input<string>();

  private readonly hotel = inject(Hotel);
  protected readonly about = computed(() => {
    const { clientName, typeId, pax } = this.event();
    return this.words.list([clientName, this.hotel.nameOf(typeId), this.words.t('terms.pax', { count: pax })], 'dots');
  });
}
