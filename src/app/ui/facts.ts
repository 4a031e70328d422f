import { ChangeDetectionStrategy, Component, input, inject } from '@angular/core';
import type { Words } from '../../words/message';
import { Language } from '../data/language';

export interface Fact {
  label: Words;
  value: Words;
}

export const filledIn = (facts: Fact[]): Fact[] => facts.filter(({ value }) => value !== '');

@Component({
  selector: 'app-facts',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <dl class="facts">
      @for (fact of facts(); track $index) {
        <dt>{{ words.say(fact.label) }}</dt>
        <dd>{{ words.say(fact.value) }}</dd>
      }
    </dl>
  `,
  styles: `
    :host {
      display: block;
      container-type: inline-size;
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
