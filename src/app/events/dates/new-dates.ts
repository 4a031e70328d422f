import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { wholeSpan } from '../../../rules/records/event-file';
import type { Row } from '../../../rules/records/records';
import type { Words } from '../../../words/message';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';

/** Where a move or a copy would put an event's functions, under whatever is in their way. */
@Component({
  selector: 'app-new-dates',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <div class="stack" role="status">
      @if (clash()) {
        <p class="message danger">{{ words.say(clash()) }}</p>
      }
      @for (warning of warnings(); track $index) {
        <p class="message caution">{{ words.say(warning) }}</p>
      }
      @if (!checked()) {
        <p class="message">{{ words.t('events.dates.unchecked') }}</p>
      } @else if (holdsRooms() && !clash() && warnings().length === 0) {
        <p class="message good">{{ words.t('events.dates.allFree') }}</p>
      }
    </div>
    <ul>
      @for (block of blocks(); track block.id) {
        <li class="row">
          <span class="grow">
            <strong>{{ words.list([block.name, hotel.nameOf(block.venueId)], 'dots') }}</strong>
            <span class="muted">{{ words.span(block) }}</span>
          </span>
        </li>
      }
    </ul>
  `,
})
export class NewDates {
  readonly blocks = input.required<Row<'VenueBlock'>[]>();
  readonly warnings = input.required<Words[]>();
  readonly clash = input<Words>('');
  /** A cancelled or lost event holds nothing, and so is checked against nothing. */
  readonly holdsRooms = input(true);

  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  protected readonly checked = computed(() => !!this.hotel.locksIn(wholeSpan(this.blocks())));
}
