import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { closedDays } from '../../../rules/booking/closure-words';
import { venuesSharing } from '../../../rules/booking/rooms';
import { changeTo, type FieldsToSend } from '../../../rules/records/changes';
import { against, INPUTS, REQUIRED } from '../../../rules/records/inputs';
import type { Closure } from '../../../rules/records/locks';
import { findRow } from '../../../rules/records/record-source';
import { daysProblem } from '../../../rules/save/save-closures';
import { formatted, message } from '../../../words/message';
import { choiceOf, pickable } from '../../booking/choices';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { type AnyField, Field, fieldsToSend, requiredField, textField } from '../../ui/field';
import { FieldInput } from '../../ui/field-input';
import { FormPage } from '../../ui/form-page';
import { FormScreen } from '../../ui/form-screen';
import { newTarget } from '../../ui/new-target';
import { EventsUnder } from './events-under';

const dayField = (given: () => string) =>
  new Field<string>(given, (typed) =>
    typed === '' ? { problem: REQUIRED } : against(INPUTS.VenueClosure.from, typed),
  );

@Component({
  selector: 'app-closure-page',
  imports: [IonButton, EventsUnder, FieldInput, FormPage],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page [heading]="heading" [screen]="this">
      @if (latest()?.deleted && !attempt.busy() && !saved) {
        <p class="message caution" role="status">{{ words.t('closures.removed') }}</p>
      }
      <app-field
        kind="select"
        [label]="words.t('terms.field.venueId')"
        [field]="inputs.venueId"
        [choices]="venues()"
        [hint]="sharing()"
      />
      <div class="pair">
        <app-field kind="date" [label]="words.t('terms.field.from')" [field]="inputs.from" />
        <app-field kind="date" [label]="words.t('terms.field.until')" [field]="inputs.until" />
      </div>
      <app-field
        [label]="words.t('terms.field.reason')"
        [field]="inputs.reason"
        [hint]="words.t('closures.reasonHint')"
      />
      @if (typed(); as closure) {
        <app-events-under [closure]="closure" />
      }
      @if (held) {
        <ion-button beside-save class="danger" fill="outline" (click)="remove(held)">
          {{ words.t('terms.button.remove') }}
        </ion-button>
      }
    </app-form-page>
  `,
})
export class ClosurePage extends FormScreen {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly address = inject(ActivatedRoute).snapshot;
  protected readonly latest = computed(() =>
    findRow(this.hotel.view().records, 'VenueClosure', this.address.paramMap.get('id')),
  );
  protected readonly held = this.latest();
  private readonly target = this.held ?? newTarget();
  readonly back = '/diary';
  protected readonly heading = message(this.held ? 'terms.entity.VenueClosure' : 'closures.new');

  private readonly askedVenue = this.hotel.venues().find(({ id }) => id === this.address.queryParamMap.get('venue'));
  private readonly askedDate = this.address.queryParamMap.get('date') ?? this.hotel.today().date;
  private readonly from = dayField(() => this.latest()?.from ?? this.askedDate);
  protected readonly inputs = {
    venueId: requiredField(() => this.latest()?.venueId ?? this.askedVenue?.id ?? ''),
    from: this.from,
    until: dayField(() => this.latest()?.until ?? this.from.typed()),
    reason: textField(INPUTS.VenueClosure.reason, () => this.latest()?.reason),
  };

  protected readonly venues = computed(() => [
    { value: '', label: message('shell.choose') },
    ...pickable(this.hotel.venues(), [this.held?.venueId, this.inputs.venueId.typed()]).map(choiceOf),
  ]);

  protected readonly sharing = computed(() => {
    const wholes = this.hotel.venues().filter(({ partIds }) => partIds.length > 0);
    const [, ...others] = venuesSharing(this.inputs.venueId.typed(), wholes);
    return others.length > 0
      ? message('closures.alsoCloses', { venues: others.map((id) => this.hotel.nameOf(id)) })
      : '';
  });

  /** The closure, once the form says where and when. */
  protected readonly typed = computed((): Closure | undefined => {
    const [venueId, from, until] = [this.inputs.venueId.value(), this.from.value(), this.inputs.until.value()];
    if (!venueId || !from || !until || daysProblem({ from, until })) return undefined;
    return { id: this.target.id, venueId, from, until, reason: '' };
  });

  constructor() {
    super();
    const { from, until } = this.inputs;
    // A last day that was typed stays, even if it was the first day at the time.
    until.entryStands = !this.held;
    until.alsoCheck = () => daysProblem({ from: from.value() ?? '', until: until.typed() });
  }

  protected fields(): AnyField[] {
    return Object.values(this.inputs);
  }

  protected save(): Promise<unknown> {
    return this.send(fieldsToSend(this.inputs, !this.held), this.typed());
  }

  protected async remove(closure: Closure): Promise<void> {
    const question = {
      header: message('closures.remove.header'),
      message: message('closures.remove.message', { venue: this.hotel.nameOf(closure.venueId) }),
      confirm: message('terms.button.remove'),
      decline: message('terms.button.cancel'),
    };
    if (this.saved || !(await this.dialogs.confirm(question))) return;
    await this.attempt.run(async () => {
      await this.send({ deleted: true }, closure);
      this.saved = true;
      await this.leave();
    });
  }

  private send(fields: FieldsToSend<'VenueClosure'>, closure: Closure | undefined): Promise<unknown> {
    const about = closure ? [this.hotel.nameOf(closure.venueId), closedDays(closure)] : [];
    return this.connection.save({
      title: formatted('dots', [message('terms.entity.VenueClosure'), ...about]),
      changes: changeTo('VenueClosure', this.target, fields),
    });
  }
}
