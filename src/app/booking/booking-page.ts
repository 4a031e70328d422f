import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { bookingSlips, otherMonth, pastDates } from '../../rules/booking/slips';
import { datesOf } from '../../rules/orders/orders';
import { mayBook } from '../../rules/records/permissions';
import { OPEN_STATUSES } from '../../rules/records/vocabulary';
import type { LocalSpan } from '../../rules/time/property-time';
import { message } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import type { AnyField } from '../ui/field';
import { choicesOf, FieldInput } from '../ui/field-input';
import { hasBeenPainted } from '../ui/first-paint';
import { FormPage } from '../ui/form-page';
import { FormScreen } from '../ui/form-screen';
import { JumpQuestion } from '../ui/jump-question';
import { Page } from '../ui/page';
import { askedSlot } from './asked-slot';
import { BookingDraft } from './booking-draft';
import { choiceOf, pickable } from './choices';
import { ClientField } from './client-field';
import { Disclosure } from './disclosure';
import { lapseRefusals } from './lapsing-refusal';
import { editedEvent } from './routed-event';
import { SaveNotes } from './save-notes';
import type { BlockDraft } from './schedule/block-draft';
import { ScheduleEditor } from './schedule/schedule-editor';
import { settleLines } from './schedule/settle-lines';
import { closedCaution, REDATING_QUESTION, statusOf } from './standing';

const daysOf = (blocks: LocalSpan[]): string => datesOf(blocks).sort().join();

@Component({
  selector: 'app-booking-page',
  imports: [IonButton, Page, FormPage, FieldInput, ClientField, Disclosure, ScheduleEditor, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './booking-page.html',
  styleUrl: './wide-selects.css',
  styles: `
    .message {
      margin-top: 0.5rem;
    }
  `,
})
export class BookingPage extends FormScreen {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly jumpQuestion = inject(JumpQuestion);
  private readonly saveNotes = inject(SaveNotes);
  protected readonly painted = hasBeenPainted();

  private readonly file = editedEvent().file;
  protected readonly held = this.file().event;
  readonly back = this.held ? `/event/${this.held.id}` : '/diary';

  protected readonly venueIds = computed(() => pickable(this.hotel.venues()).map(({ id }) => id));
  private readonly slot = askedSlot(
    inject(ActivatedRoute).snapshot.queryParamMap,
    this.venueIds(),
    this.hotel.today().date,
  );

  protected readonly draft = new BookingDraft(this.file, this.slot, this.hotel);
  protected readonly form = this.draft.form;
  protected readonly schedule = this.draft.schedule;

  protected readonly types = computed(() => [
    { value: '', label: message('shell.none') },
    ...pickable(this.hotel.eventTypes(), [this.file().event?.typeId]).map(choiceOf),
  ]);
  protected readonly owners = computed(() =>
    pickable(this.hotel.users(), [this.file().event?.ownerId])
      .filter(({ id, role }) => mayBook(role) || id === this.file().event?.ownerId)
      .map(choiceOf),
  );
  protected readonly statuses = choicesOf(OPEN_STATUSES, (status) => message(`terms.status.${status}`));
  protected readonly closed = computed(() => closedCaution(this.file()));

  protected readonly folded = [this.form.ownerId, this.form.billingNote, this.form.internalNote];
  /** Every event has an owner, who is worth showing only if it is someone else. */
  protected readonly usesFolded = computed(() => {
    const { ownerId, billingNote, internalNote } = this.form;
    return ownerId.typed() !== this.hotel.me().id || billingNote.typed() !== '' || internalNote.typed() !== '';
  });

  protected readonly slips = computed(() => [
    ...bookingSlips(
      this.hotel.view().records,
      { ...this.draft.event(), optionDate: this.form.optionDate.value() ?? null, blocks: this.schedule.placements() },
      this.hotel.today(),
    ),
    ...otherMonth(this.placementsAsAdded()),
  ]);

  private placementsAsAdded(): LocalSpan[] {
    const positions = new Map(this.file().blocks.map(({ id, position }) => [id, position]));
    const positionOf = ({ id }: BlockDraft) => positions.get(id) ?? Number.MAX_SAFE_INTEGER;
    const drafts = this.schedule.blocks.drafts().toSorted((a, b) => positionOf(a) - positionOf(b));
    return drafts.flatMap((block) => block.placement() ?? []);
  }

  constructor() {
    super();
    lapseRefusals(this.attempt, this.hotel, () => this.draft.changes());
  }

  protected fields(): AnyField[] {
    return this.draft.fields();
  }

  protected override changed(): boolean {
    return super.changed() || this.schedule.blocks.addedOrRemoved();
  }

  protected override showProblems(): boolean {
    this.schedule.openFaulty();
    return super.showProblems();
  }

  protected override async mayProceed(): Promise<boolean> {
    // A colleague may have given a function a line since it was removed here.
    for (const block of this.schedule.blocks.removed())
      if (!(await settleLines(this.schedule, block, this.dialogs))) return false;
    if (!(await this.jumpQuestion.allows({ ...this.draft.event(), blocks: this.schedule.placements() }))) return false;
    return !this.redatesCompleted() || this.dialogs.confirm(REDATING_QUESTION);
  }

  private redatesCompleted(): boolean {
    const [file, placements] = [this.file(), this.schedule.placements()];
    const redated = this.schedule.blocks.addedOrRemoved() || placements.some((block) => block.redated);
    return redated && statusOf(file, this.hotel.today()) === 'completed' && daysOf(file.blocks) !== daysOf(placements);
  }

  protected async save(): Promise<void> {
    const { schedule, target } = this.draft;
    // These may have been out of sight, and the event's screen cannot work them out: they rest on what was changed.
    const warnings = [
      ...pastDates(schedule.placements(), this.hotel.today()),
      ...schedule.blocks.drafts().flatMap((block) => schedule.timesToCheck(block)),
    ];
    const notes = await this.connection.save({
      eventId: target.id,
      title: message(this.held ? 'forms.booking.saveEdit' : 'forms.booking.saveNew', {
        name: this.form.name.value() ?? '',
      }),
      changes: this.draft.changes(),
    });
    this.saveNotes.tell(target.id, [...warnings, ...notes]);
  }

  protected override leave(): Promise<unknown> {
    return this.held
      ? super.leave()
      : this.navigation.navigateForward(['/event', this.draft.target.id], { replaceUrl: true });
  }
}
