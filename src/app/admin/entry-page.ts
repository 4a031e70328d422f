import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { changeTo } from '../../rules/records/changes';
import { fieldLabel } from '../../rules/words/vocabulary';
import { Connection } from '../data/connection';
import { entryName, Hotel } from '../data/hotel';
import { newTarget } from '../ui/new-target';
import { type AnyField, fieldsToSend, flagField } from '../ui/field';
import { FieldInput } from '../ui/field-input';
import { FormPage } from '../ui/form-page';
import { FormScreen } from '../ui/form-screen';
import type { EntryInput } from './catalogues';
import { routedCatalogue } from './routed-catalogue';

@Component({
  selector: 'app-entry-page',
  imports: [FormPage, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page [heading]="heading" [screen]="this">
      @for (input of shown(); track input.name) {
        <app-field
          [label]="input.label ?? fieldLabel(input.name)"
          [field]="input.field"
          [kind]="input.kind ?? 'text'"
          [choices]="input.choices ?? []"
          [hint]="input.hint ?? ''"
          [autocomplete]="input.autocomplete ?? 'off'"
        />
      }
    </app-form-page>
  `,
})
export class EntryPage extends FormScreen {
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly catalogue = routedCatalogue();
  private readonly id = inject(ActivatedRoute).snapshot.paramMap.get('id');
  private readonly held = this.catalogue.rows(this.hotel).find(({ id }) => id === this.id);
  private readonly target = this.held ?? newTarget();
  readonly back = this.catalogue.url;
  protected readonly heading = `${this.held ? 'Edit' : 'New'} ${this.catalogue.noun}`;
  protected readonly fieldLabel = fieldLabel;

  private readonly active = flagField(this.held?.active ?? true);
  private readonly inputs: Record<string, EntryInput> = {
    ...this.catalogue.inputs(this.held, { hotel: this.hotel, id: this.target.id, active: this.active.typed }),
    active: {
      field: this.active,
      kind: 'flag',
      hint:
        this.catalogue.entity === 'User'
          ? 'An inactive user cannot sign in.'
          : 'An inactive entry leaves the pickers. Events that use it keep it.',
      hidden: () => !this.held,
    },
  };
  protected readonly shown = computed(() =>
    Object.entries(this.inputs).flatMap(([name, input]) => (input.hidden?.() ? [] : { ...input, name })),
  );

  protected fields(): AnyField[] {
    return this.shown().map(({ field }) => field);
  }

  protected save(): Promise<unknown> {
    const fields = fieldsToSend(Object.fromEntries(this.shown().map(({ name, field }) => [name, field])), !this.held);
    // A new entry is already there if an earlier try was saved and only its reply was lost.
    const target = this.held ?? this.hotel.view().records.get(this.target.id) ?? this.target;
    const changes = changeTo(this.catalogue.entity, target, fields);
    if ('password' in fields) return this.connection.saveDirectly(changes);
    return this.connection.save({
      title: this.held ? `${this.heading} “${entryName(this.held)}”` : this.heading,
      changes,
    });
  }
}
