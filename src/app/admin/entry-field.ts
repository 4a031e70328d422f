import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { fieldLabel } from '../../words/field-label';
import { Language } from '../data/language';
import { FieldInput } from '../ui/field-input';
import type { EntryInput } from './catalogues';
import { ComponentsInput } from './components-input';
import { PartsInput } from './parts-input';

@Component({
  selector: 'app-entry-field',
  imports: [FieldInput, PartsInput, ComponentsInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let shown = input();
    @if (shown.kind === 'parts') {
      <app-parts-input [field]="shown.field" [venueId]="shown.venueId" />
    } @else if (shown.kind === 'components') {
      <app-components-input [field]="shown.field" />
    } @else if (shown.kind === 'capacities') {
      <div class="capacities">
        @for (setup of shown.field.setups(); track setup.field) {
          <app-field
            kind="count"
            [label]="words.t('admin.venue.capacityAs', { style: setup.style })"
            [field]="setup.field"
          />
        } @empty {
          <p class="muted">{{ words.t('admin.venue.noStyles') }}</p>
        }
      </div>
    } @else {
      <app-field
        [label]="shown.label ?? fieldLabel(name())"
        [field]="shown.field"
        [kind]="shown.kind ?? 'text'"
        [choices]="shown.choices ?? []"
        [hint]="shown.hint ?? ''"
        [autocomplete]="shown.autocomplete ?? 'off'"
      />
    }
  `,
  styles: `
    .capacities {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
      gap: 0.75rem;
    }
  `,
})
export class EntryField {
  protected readonly words = inject(Language);
  readonly name = input.required<string>();
  readonly input = input.required<EntryInput>();

  protected readonly fieldLabel = fieldLabel;
}
