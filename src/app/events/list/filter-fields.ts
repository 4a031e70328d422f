import { ChangeDetectionStrategy, Component, computed, inject, model } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { mayBook } from '../../../rules/records/permissions';
import { EVENT_STATUSES } from '../../../rules/records/vocabulary';
import { message } from '../../../words/message';
import { choiceOf } from '../../booking/choices';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { Field } from '../../ui/field';
import { type Choice, choicesOf, FieldInput } from '../../ui/field-input';
import { type EventFilter, NO_FILTER } from './event-filter';

const orAny = (choices: Choice[]): Choice[] => [{ value: '', label: message('events.list.any') }, ...choices];

@Component({
  selector: 'app-filter-fields',
  imports: [IonButton, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'pair' },
  template: `
    <app-field kind="select" [label]="words.t('terms.field.status')" [field]="fields.status" [choices]="statuses" />
    <app-field kind="select" [label]="words.t('terms.field.typeId')" [field]="fields.typeId" [choices]="types()" />
    <app-field kind="date" [label]="words.t('events.list.from')" [field]="fields.from" />
    <app-field kind="date" [label]="words.t('events.list.to')" [field]="fields.to" />
    <app-field kind="select" [label]="words.t('terms.field.ownerId')" [field]="fields.ownerId" [choices]="owners()" />
    <ion-button class="at-foot" fill="clear" (click)="clear()">{{ words.t('events.list.clear') }}</ion-button>
  `,
})
export class FilterFields {
  readonly filter = model(NO_FILTER);

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  protected readonly fields = {
    status: this.fieldFor('status'),
    typeId: this.fieldFor('typeId'),
    ownerId: this.fieldFor('ownerId'),
    from: this.fieldFor('from'),
    to: this.fieldFor('to'),
  };

  protected readonly statuses = orAny(choicesOf(EVENT_STATUSES, (status) => message(`terms.status.${status}`)));
  protected readonly types = computed(() => orAny(this.hotel.eventTypes().map(choiceOf)));
  protected readonly owners = computed(() => {
    const owning = new Set(this.hotel.eventsSoFar().map(({ ownerId }) => ownerId));
    const users = this.hotel.users().filter(({ id, active, role }) => owning.has(id) || (active && mayBook(role)));
    return orAny(users.map(choiceOf));
  });

  protected clear(): void {
    for (const { control } of Object.values(this.fields)) control.reset('');
  }

  private fieldFor(name: keyof EventFilter): Field {
    const field = new Field<string>(
      () => this.filter()[name],
      (value) => ({ value }),
    );
    field.control.valueChanges.subscribe((value) => this.filter.update((filter) => ({ ...filter, [name]: value })));
    return field;
  }
}
