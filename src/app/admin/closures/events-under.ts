import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { locksUnder } from '../../../rules/booking/conflicts';
import type { Closure } from '../../../rules/records/locks';
import { localSpanOf } from '../../../rules/time/property-time';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';

const GROUPS = [
  { definite: true, look: 'danger', sentence: 'closures.definites' },
  { definite: false, look: 'caution', sentence: 'closures.options' },
] as const;

/** The events that a closure would cover, each with the first of its functions that it does. */
@Component({
  selector: 'app-events-under',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (group of groups(); track group.look) {
      <section>
        <p class="message" role="status" [class]="group.look">{{ words.t(group.sentence) }}</p>
        @for (event of group.events; track event.id) {
          <div class="row">
            <span class="grow">
              <strong>{{ event.name }}</strong>
              <span class="muted">{{ event.where }}</span>
            </span>
            <span class="stamp" [class]="event.status">{{ event.stamp }}</span>
          </div>
        }
      </section>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class EventsUnder {
  readonly closure = input.required<Closure>();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);

  protected readonly groups = computed(() => {
    const { t, list, span } = this.words.speaker();
    const zone = this.hotel.zone();
    const events = locksUnder(this.hotel.view().records, this.closure(), zone).map((first) => ({
      ...first.holder,
      status: first.status,
      stamp: t(`terms.status.${first.status}`),
      where: list([this.hotel.nameOf(first.venueId), span(localSpanOf(first, zone))], 'dots'),
    }));
    return GROUPS.map((group) => ({
      ...group,
      events: events.filter(({ status }) => (status === 'definite') === group.definite),
    })).filter((group) => group.events.length > 0);
  });
}
