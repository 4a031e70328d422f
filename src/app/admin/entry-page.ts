import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { changeTo } from '../../rules/records/changes';
import { formatted, message } from '../../rules/words/message';
import { Connection } from '../data/connection';
import { entryName, Hotel } from '../data/hotel';
import { type AnyField, fieldsToSend, flagField } from '../ui/field';
import { FormPage } from '../ui/form-page';
import { FormScreen } from '../ui/form-screen';
import { Language } from '../ui/language';
import { newTarget } from '../ui/new-target';
import type { EntryInput } from './catalogues';
import { EntryField } from './entry-field';
import { routedCatalogue } from './routed-catalogue';

@Component({
  selector: 'app-entry-page',
  imports: [FormPage, EntryField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page [heading]="heading" [screen]="this">
      @for (input of shown(); track input.name) {
        @if (!input.further) {
          <app-entry-field [name]="input.name" [input]="input" />
        }
      }
      @if (catalogue.further; as further) {
        <details #details [open]="open()" (toggle)="open.set(details.open)">
          <summary>{{ words.say(further.label) }}</summary>
          <div class="stack">
            @for (input of shown(); track input.name) {
              @if (input.further) {
                <app-entry-field [name]="input.name" [input]="input" />
              }
            }
          </div>
        </details>
      }
    </app-form-page>
  `,
  styleUrl: './disclosure.css',
})
export class EntryPage extends FormScreen {
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  protected readonly words = inject(Language);
  protected readonly catalogue = routedCatalogue();
  private readonly id = inject(ActivatedRoute).snapshot.paramMap.get('id');
  private readonly held = this.catalogue.rows(this.hotel).find(({ id }) => id === this.id);
  private readonly target = this.held ?? newTarget();
  readonly back = this.catalogue.url;
  protected readonly heading = message(`admin.${this.held ? 'edit' : 'new'}.${this.catalogue.entity}`);
  protected readonly open = signal(this.catalogue.further?.inUse(this.held, this.hotel) ?? false);

  private readonly active = flagField(this.held?.active ?? true);
  private readonly inputs: Record<string, EntryInput> = {
    ...this.catalogue.inputs(this.held, { hotel: this.hotel, id: this.target.id, active: this.active.typed }),
    active: {
      field: this.active,
      kind: 'flag',
      hint: message(this.catalogue.entity === 'User' ? 'admin.user.activeHint' : 'admin.activeHint'),
      hidden: () => !this.held,
    },
  };
  protected readonly shown = computed(() =>
    Object.entries(this.inputs).flatMap(([name, input]) => (input.hidden?.() ? [] : { ...input, name })),
  );

  protected fields(): AnyField[] {
    return this.shown().map(({ field }) => field);
  }

  protected override showProblems(): boolean {
    if (this.shown().some(({ further, field }) => further && field.problem())) this.open.set(true);
    return super.showProblems();
  }

  protected save(): Promise<unknown> {
    const fields = fieldsToSend(Object.fromEntries(this.shown().map(({ name, field }) => [name, field])), !this.held);
    // A new entry is already there if an earlier try was saved and only its reply was lost.
    const target = this.held ?? this.hotel.view().records.get(this.target.id) ?? this.target;
    const changes = changeTo(this.catalogue.entity, target, fields);
    if ('password' in fields) return this.connection.saveDirectly(changes);
    return this.connection.save({
      title: this.held ? formatted('dots', [this.heading, entryName(this.held)]) : this.heading,
      changes,
    });
  }
}
