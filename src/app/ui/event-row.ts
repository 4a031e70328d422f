import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { EventBrief } from '../../rules/records/summary';
import { joined } from '../../rules/words/vocabulary';
import { Hotel } from '../data/hotel';
import { AmountPipe } from './amount';
import { DateMark } from './date-mark';
import { PiecesPipe } from './direction-pipes';
import { EventStamps } from './event-stamps';

@Component({
  selector: 'app-event-row',
  imports: [RouterLink, AmountPipe, DateMark, EventStamps, PiecesPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <a class="row" [routerLink]="['/event', event().id]">
      <app-date-mark [instant]="dated() ?? event().start" />
      <span class="grow">
        <strong>{{ event().name }}</strong>
        <span class="muted">{{ about() | pieces }}</span>
        <span class="marks">
          <app-event-stamps [event]="event()" />
          <span class="amount">{{ amount() | amount }}</span>
        </span>
      </span>
    </a>
  `,
})
export class EventRow {
  readonly event = input.required<EventBrief>();
  readonly amount = input.required<bigint>();
  /** The start of the block that the row stands for, if not the first. */
  readonly dated = input<string>();

  private readonly hotel = inject(Hotel);
  protected readonly about = computed(() => {
    const { clientName, typeId, pax } = this.event();
    return joined(clientName, this.hotel.nameOf(typeId), `${pax} pax`);
  });
}
