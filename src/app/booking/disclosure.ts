import { ChangeDetectionStrategy, Component, computed, inject, input, linkedSignal } from '@angular/core';
import type { Words } from '../../rules/words/message';
import type { AnyField } from '../ui/field';
import { Language } from '../ui/language';
import { anyProblem } from './draft-list';

/** The button for fields that most bookings leave alone. Its owner draws them while `open()`. */
@Component({
  selector: 'app-disclosure',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <button class="action" type="button" [attr.aria-expanded]="open()" (click)="open.set(!open() || faulty())">
      {{ words.say(label()) }}
    </button>
  `,
  styles: `
    button {
      max-width: 100%;
      gap: 0.625rem;
      padding-left: 0;
      text-align: start;
    }
    button::after {
      content: '';
      flex: none;
      width: 0.5rem;
      height: 0.5rem;
      border: solid var(--muted);
      border-width: 0 1.5px 1.5px 0;
      transform: translateY(-25%) rotate(45deg);
    }
    [aria-expanded='true']::after {
      transform: translateY(25%) rotate(225deg);
    }
  `,
})
export class Disclosure {
  readonly label = input.required<Words>();
  /** It stays open while one of these has a problem. */
  readonly fields = input.required<AnyField[]>();
  /** It opens by itself once there is a value to see. */
  readonly filled = input(false);

  protected readonly words = inject(Language);
  protected readonly faulty = computed(() => anyProblem(this.fields()));
  readonly open = linkedSignal<boolean[], boolean>({
    source: () => [this.filled(), this.faulty()],
    computation: (reasons, previous) => reasons.includes(true) || !!previous?.value,
  });
}
