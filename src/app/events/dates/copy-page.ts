import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { copyChanges, copyProblem, deactivatedIn, type Original } from '../../../rules/booking/copy';
import { isClosed } from '../../../rules/booking/event-status';
import { atExpectedCounts } from '../../../rules/booking/guarantees';
import { firstDate } from '../../../rules/booking/move';
import { underRates } from '../../../rules/booking/under-rates';
import { billOf } from '../../../rules/money/rates';
import { sameValue } from '../../../rules/records/records';
import { Refusal } from '../../../rules/records/refusal';
import { message } from '../../../words/message';
import { editedEvent } from '../../booking/routed-event';
import { SaveNotes } from '../../booking/save-notes';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { newId } from '../../data/ids';
import { Language } from '../../data/language';
import { type AnyField, Field } from '../../ui/field';
import { choicesOf, FieldInput } from '../../ui/field-input';
import { FormPage } from '../../ui/form-page';
import { FormScreen } from '../../ui/form-screen';
import { dropStaleRefusal } from '../drop-stale-refusal';
import { CopyList } from './copy-list';
import { CopyPlan } from './copy-plan';
import { NewDates } from './new-dates';

const WHOSE_RATES = ['own', 'hotels'] as const;

@Component({
  selector: 'app-copy-page',
  imports: [FormPage, FieldInput, NewDates, CopyList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './copy-page.html',
})
export class CopyPage extends FormScreen {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly saveNotes = inject(SaveNotes);
  protected readonly routed = editedEvent();
  readonly back = this.routed.url;
  /** A single copy is opened once it is saved. */
  private onlyCopyId: string | undefined;

  protected readonly repeats = choicesOf(['once', 'weekly'], (repeat) => message(`events.copy.${repeat}`));
  protected readonly plan = new CopyPlan(this.routed.file, this.hotel, () => this.isSaving());
  protected readonly wanted = computed(() => this.plan.copies().filter(({ wanted }) => wanted));
  protected readonly warned = computed(() => this.wanted().filter(({ warnings }) => warnings.length > 0).length);

  private readonly original = computed(() => {
    const file = this.routed.file();
    return file.event && atExpectedCounts({ ...file, event: file.event });
  });

  protected readonly obstacle = computed(() => {
    const original = this.original();
    return original ? copyProblem(this.hotel.view().records, original) : message('shell.notHeld.event');
  });

  protected readonly deactivated = computed(() => {
    const original = this.original();
    return original ? deactivatedIn(this.hotel.view().records, original) : [];
  });

  private readonly hotelRates = computed(() => this.hotel.property()?.rates ?? null);
  protected readonly ratesDiffer = computed(() => !sameValue(this.original()?.event.rates, this.hotelRates()));
  /** It starts unanswered, because either answer could misprice the copy. */
  protected readonly whoseRates = new Field<string>('', (value) =>
    value ? { value } : { problem: message('events.copy.ratesDiffer') },
  );
  protected readonly rateChoices = choicesOf(WHOSE_RATES, (whose) => message(`events.copy.${whose}`));
  protected readonly payables = computed(() =>
    WHOSE_RATES.flatMap((whose) => {
      const copy = this.originalAt(whose);
      if (!copy) return [];
      const { payable } = billOf(copy, copy.event.rates, this.hotel.currency());
      return { label: message(`events.copy.${whose}Payable`), amount: payable };
    }),
  );

  constructor() {
    super();
    dropStaleRefusal(this.attempt, () => [this.obstacle(), this.wanted().map(({ date }) => date)]);
  }

  private originalAt(whose: string): Original | undefined {
    const original = this.original();
    return original && whose === 'hotels'
      ? underRates(this.hotel.view().records, original, this.hotelRates())
      : original;
  }

  protected fields(): AnyField[] {
    return [...(this.ratesDiffer() && !this.obstacle() ? [this.whoseRates] : []), ...this.plan.fields()];
  }

  protected async save(): Promise<void> {
    const [original, obstacle, copies] = [this.originalAt(this.whoseRates.typed()), this.obstacle(), this.wanted()];
    const [first, last] = [copies[0], copies.at(-1)];
    if (!original || obstacle || !first || !last)
      throw new Refusal('invalid', obstacle ?? message('events.copy.noneTicked'));
    const saves = copies.map(({ date, blocks }) => ({
      title: message('events.copy.title', { name: original.event.name, date }),
      changes: copyChanges(this.hotel.view().records, { ...original, blocks }, newId),
    }));
    await this.connection.save(...saves);
    const ids = saves.map(({ changes }) => changes[0].id);
    this.onlyCopyId = first === last ? ids[0] : undefined;
    const { hotel, routed } = this;
    const live = () => hotel.eventsSoFar().filter(({ status }) => !isClosed(status));
    if (this.onlyCopyId) {
      const done = message('events.copy.doneOne', { date: firstDate(original.blocks) });
      this.saveNotes.tell(this.onlyCopyId, [done], () => live().find(({ id }) => id === routed.id)?.start);
    } else {
      const done = message('events.copy.doneMany', { copies: copies.length, first: first.date, last: last.date });
      this.saveNotes.tell(routed.id, [done], () => live().filter(({ id }) => ids.includes(id)).length);
    }
  }

  protected override leave(): Promise<unknown> {
    return this.onlyCopyId
      ? this.navigation.navigateForward(['/event', this.onlyCopyId], { replaceUrl: true })
      : super.leave();
  }
}
