import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { copyChanges, copyProblem, deactivatedIn } from '../../../rules/booking/copy';
import { firstDate } from '../../../rules/booking/move';
import { sameValue } from '../../../rules/records/records';
import { Refusal } from '../../../rules/records/refusal';
import { message } from '../../../rules/words/message';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { newId } from '../../data/ids';
import type { AnyField } from '../../ui/field';
import { choicesOf, FieldInput } from '../../ui/field-input';
import { FormPage } from '../../ui/form-page';
import { FormScreen } from '../../ui/form-screen';
import { Language } from '../../ui/language';
import { routedEvent } from '../routed-event';
import { SaveNotes } from '../save-notes';
import { CopyList } from './copy-list';
import { CopyPlan } from './copy-plan';
import { NewDates } from './new-dates';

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
  protected readonly routed = routedEvent();
  readonly back = this.routed.url;
  /** A single copy is opened once it is saved. */
  private onlyCopyId: string | undefined;

  protected readonly repeats = choicesOf(['once', 'weekly'], (repeat) => message(`events.copy.${repeat}`));
  protected readonly plan = new CopyPlan(this.routed.file, this.hotel, () => this.attempt.busy() || this.saved);
  protected readonly wanted = computed(() => this.plan.copies().filter(({ wanted }) => wanted));
  protected readonly warned = computed(() => this.wanted().filter(({ warnings }) => warnings.length > 0).length);

  private readonly original = computed(() => {
    const file = this.routed.file();
    return file.event && { ...file, event: file.event };
  });

  protected readonly obstacle = computed(() => {
    const original = this.original();
    return original ? copyProblem(this.hotel.view().records, original) : message('shell.notHeld.event');
  });

  protected readonly remarks = computed(() => {
    const original = this.original();
    if (!original) return [];
    const [names, { rates }] = [deactivatedIn(this.hotel.view().records, original), original.event];
    return [
      ...(names.length > 0 ? [message('events.copy.deactivated', { names })] : []),
      ...(rates && !sameValue(rates, this.hotel.property()?.rates) ? [message('events.copy.otherRates')] : []),
    ];
  });

  protected toggle(date: string): void {
    this.plan.toggle(date);
    this.attempt.problem.set('');
  }

  protected fields(): AnyField[] {
    return this.plan.fields();
  }

  protected async save(): Promise<void> {
    const [original, obstacle, copies] = [this.original(), this.obstacle(), this.wanted()];
    const [first, last] = [copies[0], copies.at(-1)];
    if (!original || obstacle || !first || !last)
      throw new Refusal('invalid', obstacle ?? message('events.copy.noneTicked'));
    const saves = copies.map(({ date, blocks }) => ({
      title: message('events.copy.title', { name: original.event.name, date }),
      changes: copyChanges(this.hotel.view().records, { ...original, blocks }, newId),
    }));
    await this.connection.save(...saves);
    this.onlyCopyId = first === last ? saves[0]?.changes[0].id : undefined;
    const done = this.onlyCopyId
      ? message('events.copy.doneOne', { date: firstDate(original.blocks) })
      : message('events.copy.doneMany', { copies: copies.length, first: first.date, last: last.date });
    this.saveNotes.latest.set({ eventId: this.onlyCopyId ?? this.routed.id, notes: [done] });
  }

  protected override leave(): Promise<unknown> {
    return this.onlyCopyId
      ? this.navigation.navigateForward(['/event', this.onlyCopyId], { replaceUrl: true })
      : super.leave();
  }
}
