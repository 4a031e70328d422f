import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Row } from '../../rules/records/records';
import { Language } from '../data/language';
import { longestWord } from './longest-word';

@Component({
  selector: 'app-venue-label',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'venue', '[class.part]': 'isPart()', '[style.--word]': 'longestWord()' },
  template: `
    <b>{{ venue().name }}</b>
    {{ venue().active ? words.t('terms.pax', { count: venue().capacity }) : words.t('diary.inactive') }}
  `,
  styles: `
    :host {
      color: var(--muted);
      font-size: 0.6875rem;
      line-height: 1.1;
      overflow-wrap: anywhere;
    }
    :host(.part) {
      box-shadow: inset 3px 0 var(--edge);
    }
    b {
      color: var(--ink);
      font: 600 1em / 1.05 var(--serif);
      /* A word that the column cannot be widened for is set smaller before it is broken. */
      font-size: clamp(0.625rem, (var(--venue) - 0.75rem) / var(--word), var(--venue-size));
      text-align: left;
      unicode-bidi: plaintext;
    }
  `,
})
export class VenueLabel {
  protected readonly words = inject(Language);
  readonly venue = input.required<Row<'Venue'>>();
  readonly isPart = input.required<boolean>();

  protected readonly longestWord = computed(() => longestWord(this.venue().name));
}
