import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { clashesOf, clashMessage } from '../../../rules/booking/conflicts';
import { isClosed } from '../../../rules/booking/event-status';
import { hasGuarantee } from '../../../rules/booking/guarantees';
import { blocksSeen } from '../../../rules/booking/left-behind';
import { dateWarnings, firstDate, moveChanges, shiftedTo } from '../../../rules/booking/move';
import { dueAfterEvent } from '../../../rules/booking/payment-words';
import { changeTo } from '../../../rules/records/changes';
import type { EventFile } from '../../../rules/records/event-file';
import { sameValue } from '../../../rules/records/records';
import { message } from '../../../words/message';
import { editedEvent } from '../../booking/routed-event';
import { SaveNotes } from '../../booking/save-notes';
import { closedCaution, currentOrderOf, REDATING_QUESTION, statusOf } from '../../booking/standing';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { type AnyField, flagField, requiredField } from '../../ui/field';
import { FieldInput } from '../../ui/field-input';
import { FormPage } from '../../ui/form-page';
import { FormScreen } from '../../ui/form-screen';
import { dropStaleRefusal } from '../drop-stale-refusal';
import { NewDates } from './new-dates';
import { previewUntil } from './preview';

const placesOf = ({ blocks }: EventFile) =>
  blocks.map(({ venueId, localStart, localEnd }) => [venueId, localStart, localEnd]);

/** Moves the event as the device holds it now, so a function that a colleague has just added goes too. */
@Component({
  selector: 'app-move-page',
  imports: [FormPage, FieldInput, NewDates],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let move = preview();
    <app-form-page [heading]="words.t('events.move.heading')" [screen]="this">
      <div class="heading">
        <h2>{{ hotel.nameOf(routed.id) }}</h2>
      </div>
      <app-field kind="date" [label]="words.t('events.move.date')" [hint]="move.hint" [field]="date" />
      @if (guaranteed()) {
        <app-field
          kind="flag"
          [label]="words.t('counts.clear.action')"
          [hint]="words.t('counts.clear.hint')"
          [field]="clearGuarantees"
        />
      }
      @if (move.closed; as caution) {
        <p class="message caution" role="status">{{ words.say(caution) }}</p>
      }
      @if (move.changedMeanwhile) {
        <p class="message caution" role="status">{{ words.t('events.move.changedMeanwhile') }}</p>
      }
      @if (move.outcome; as to) {
        <app-new-dates [blocks]="to.blocks" [clash]="to.clash" [warnings]="to.warnings" [holdsRooms]="to.holdsRooms" />
        @if (to.outdatesOrder) {
          <p class="message">{{ words.t('events.order.willOutdate') }}</p>
        }
      }
    </app-form-page>
  `,
})
export class MovePage extends FormScreen {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly saveNotes = inject(SaveNotes);
  protected readonly routed = editedEvent();
  private readonly opened = this.routed.file();
  readonly back = this.routed.url;

  protected readonly date = requiredField(firstDate(this.opened.blocks));
  protected readonly guaranteed = computed(() => this.routed.file().blocks.some(hasGuarantee));
  protected readonly clearGuarantees = flagField(false);

  protected readonly preview = previewUntil(
    () => this.isSaving(),
    () => {
      const file = this.routed.file();
      const from = firstDate(file.blocks);
      return {
        from,
        hint: message(file.blocks.length > 1 ? 'events.move.hintMany' : 'events.move.hint', { date: from }),
        closed: closedCaution(file),
        changedMeanwhile: !sameValue(placesOf(file), placesOf(this.opened)),
        ...this.judge(file),
      };
    },
  );

  constructor() {
    super();
    this.date.alsoCheck = () => this.preview().problem;
    dropStaleRefusal(this.attempt, () => [this.preview().outcome?.clash, placesOf(this.routed.file())]);
  }

  private judge(file: EventFile) {
    const { event, blocks } = file;
    if (!event) return { problem: message('shell.notHeld.event') };
    if (this.date.typed() === firstDate(blocks)) return { problem: message('events.move.sameDate') };
    const [{ records }, zone] = [this.hotel.view(), this.hotel.zone()];
    const shifted = shiftedTo(blocks, this.date.typed(), zone);
    if ('problem' in shifted) return { problem: shifted.problem };
    const clashes = clashesOf(records, { ...event, ...shifted });
    const outcome = {
      ...shifted,
      clash: clashes.length > 0 ? clashMessage(records, clashes, zone) : '',
      warnings: [
        ...dateWarnings(records, event, shifted.blocks, { today: this.hotel.today(), zone }),
        ...dueAfterEvent({ ...file, ...shifted }),
      ],
      holdsRooms: !isClosed(event.status),
      outdatesOrder: !!currentOrderOf(file),
    };
    return { outcome };
  }

  protected fields(): AnyField[] {
    return [this.date, this.clearGuarantees];
  }

  protected override async mayProceed(): Promise<boolean> {
    if (statusOf(this.routed.file(), this.hotel.today()) !== 'completed') return true;
    // The event may have changed while the question was open.
    return (await this.dialogs.confirm(REDATING_QUESTION)) && !this.showProblems();
  }

  protected async save(): Promise<void> {
    const { from, outcome } = this.preview();
    const [eventId, to] = [this.routed.id, this.date.typed()];
    const { event, blocks } = this.routed.file();
    const seen = event ? changeTo('Event', event, { seenBlocks: blocksSeen(blocks) }) : [];
    const notes = await this.connection.save({
      eventId,
      title: message('events.move.title', { name: this.hotel.nameOf(eventId), date: to }),
      changes: [...seen, ...moveChanges(outcome?.blocks ?? [], { clearGuarantees: this.clearGuarantees.typed() })],
    });
    const { file } = this.routed;
    this.saveNotes.tell(eventId, [message('events.move.done', { from, to }), ...notes], () => firstDate(file().blocks));
  }
}
