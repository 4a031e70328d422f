import { ChangeDetectionStrategy, Component, input, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Words } from '../../words/message';
import { Language } from '../data/language';
import { ContactText } from './contact-text';

export interface Fact {
  label: Words;
  value: Words;
  /** Where a tap on it leads. */
  path?: string;
  /** Its phone numbers and emails can be tapped. */
  isContact?: boolean;
}

export const filledIn = (facts: Fact[]): Fact[] => facts.filter(({ value }) => value !== '');

@Component({
  selector: 'app-facts',
  imports: [ContactText, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <dl class="facts">
      @for (fact of facts(); track $index) {
        <dt>{{ words.say(fact.label) }}</dt>
        @if (fact.path) {
          <dd class="leads">
            <a [routerLink]="fact.path">{{ words.say(fact.value) }}</a>
          </dd>
        } @else if (fact.isContact) {
          <dd><app-contact-text [text]="words.say(fact.value)" /></dd>
        } @else {
          <dd>{{ words.say(fact.value) }}</dd>
        }
      }
    </dl>
  `,
  styles: `
    :host {
      display: block;
      container-type: inline-size;
    }
    .facts .leads {
      padding: 0;
    }
    .leads a {
      display: block;
      min-height: var(--target);
      padding-block: 0.5rem;
      color: inherit;
    }
    .leads a:active {
      background: var(--pressed);
    }
    @container (width < 16rem) {
      .facts {
        display: block;
      }
      .facts dt {
        padding-bottom: 0;
        border: 0;
      }
      .facts dd {
        padding-top: 0;
      }
    }
  `,
})
export class Facts {
  protected readonly words = inject(Language);
  readonly facts = input.required<Fact[]>();
}
