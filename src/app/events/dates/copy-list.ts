import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { wholeSpan } from '../../../rules/records/event-file';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import type { PlannedCopy } from './copy-plan';

/** The dates of weekly copies, to tick or untick. One that a definite has taken starts unticked. */
@Component({
  selector: 'app-copy-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (copy of copies(); track copy.date) {
      <label class="row">
        <input type="checkbox" [checked]="copy.wanted" [disabled]="!!copy.problem" (change)="toggled.emit(copy)" />
        <span class="grow">
          <strong>{{ words.date(copy.date) }}</strong>
          @if (copy.problem; as problem) {
            <span class="muted problem">{{ words.say(problem) }}</span>
          } @else {
            @for (warning of copy.warnings; track $index) {
              <span class="muted warning">{{ words.say(warning) }}</span>
            } @empty {
              <span class="muted">{{ words.t(isChecked(copy) ? 'events.dates.free' : 'events.dates.unchecked') }}</span>
            }
          }
        </span>
      </label>
    }
  `,
  styles: `
    .problem {
      color: var(--danger);
    }
    .warning {
      margin-top: 0.25rem;
      padding: 0.25rem 0.5rem;
      background: var(--caution-wash);
      color: var(--caution);
    }
  `,
})
export class CopyList {
  readonly copies = input.required<PlannedCopy[]>();
  readonly toggled = output<PlannedCopy>();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);

  protected isChecked({ blocks }: PlannedCopy): boolean {
    return !!this.hotel.locksIn(wholeSpan(blocks));
  }
}
