import { ChangeDetectionStrategy, Component, input } from '@angular/core';

export interface Fact {
  label: string;
  value: string;
}

export const filledIn = (facts: Fact[]): Fact[] => facts.filter(({ value }) => value !== '');

@Component({
  selector: 'app-facts',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <dl class="facts">
      @for (fact of facts(); track fact.label) {
        <dt>{{ fact.label }}</dt>
        <dd>{{ fact.value }}</dd>
      }
    </dl>
  `,
})
export class Facts {
  readonly facts = input.required<Fact[]>();
}
