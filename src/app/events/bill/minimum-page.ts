import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { changeTo } from '../../../rules/records/changes';
import { INPUTS } from '../../../rules/records/inputs';
import { message } from '../../../words/message';
import { editedEvent } from '../../booking/routed-event';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { amountField, type AnyField } from '../../ui/field';
import { FieldInput } from '../../ui/field-input';
import { FormPage } from '../../ui/form-page';
import { FormScreen } from '../../ui/form-screen';

@Component({
  selector: 'app-minimum-page',
  imports: [FormPage, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page [heading]="words.t('terms.field.minimumSpend')" [screen]="this">
      <div class="heading">
        <h2>{{ hotel.nameOf(routed.id) }}</h2>
      </div>
      <app-field
        kind="amount"
        [label]="words.t('bill.minimum.label')"
        [hint]="words.t('bill.minimum.hint')"
        [field]="minimum"
      />
    </app-form-page>
  `,
})
export class MinimumPage extends FormScreen {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  protected readonly routed = editedEvent();
  readonly back = this.routed.url;

  protected readonly minimum = amountField(
    INPUTS.Event.minimumSpend,
    this.words.speaker(),
    () => this.routed.file().event?.minimumSpend,
  );

  protected fields(): AnyField[] {
    return [this.minimum];
  }

  protected async save(): Promise<void> {
    const { event } = this.routed.file();
    if (!event || !this.minimum.changed()) return;
    await this.connection.save({
      eventId: event.id,
      title: message('bill.minimum.title', { name: event.name }),
      changes: changeTo('Event', event, { minimumSpend: this.minimum.value() }),
    });
  }
}
