import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { against, INPUTS } from '../../rules/records/inputs';
import { partsProblem } from '../../rules/save/save-venues';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { Field } from '../ui/field';

export interface Parts {
  field: Field<string[], string[]>;
  /** The venue that is made of them. */
  venueId: string;
}

export function partsField(hotel: Hotel, id: string, name: () => string, held: () => string[]): Parts['field'] {
  const field = new Field(held, (ids) => against(INPUTS.Venue.partIds, ids));
  field.alsoCheck = () => partsProblem(hotel.view().records, { id, name: name(), partIds: field.typed() });
  return field;
}

@Component({
  selector: 'app-parts-input',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let problem = field().shownProblem();
    <fieldset>
      <legend>{{ words.t('terms.field.partIds') }}</legend>
      <p id="parts-about" [class.problem]="problem" aria-live="polite">
        {{
          problem ? words.say(problem) : words.t(offered().length > 1 ? 'admin.venue.partsHint' : 'admin.venue.noParts')
        }}
      </p>
      <div class="columns">
        @for (venue of offered(); track venue.id) {
          <label class="tick">
            <input
              #box
              type="checkbox"
              aria-describedby="parts-about"
              [attr.aria-invalid]="!!problem"
              [checked]="field().typed().includes(venue.id)"
              (change)="choose(venue.id, box.checked)"
            />
            {{ venue.name }}
          </label>
        }
      </div>
    </fieldset>
  `,
  styleUrl: './ticks.css',
  styles: `
    p {
      color: var(--muted);
      font-size: 0.8125rem;
    }

    .problem {
      color: var(--danger);
      font-weight: 600;
    }
  `,
})
export class PartsInput {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  readonly field = input.required<Parts['field']>();
  readonly venueId = input.required<string>();

  protected readonly offered = computed(() =>
    this.hotel
      .venues()
      .filter(
        ({ id, active, partIds }) =>
          this.field().typed().includes(id) ||
          this.field().over().includes(id) ||
          (id !== this.venueId() && active && partIds.length === 0),
      ),
  );

  protected choose(id: string, chosen: boolean): void {
    const ids = this.field().typed();
    const inListOrder = this.offered().map((venue) => venue.id);
    this.field().control.setValue(inListOrder.filter((other) => (other === id ? chosen : ids.includes(other))));
  }
}
