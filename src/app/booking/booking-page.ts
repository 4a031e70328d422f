import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { isOption } from '../../rules/booking/event-status';
import { blocksSeen } from '../../rules/booking/left-behind';
import { bookingSlips, otherMonth, pastDates } from '../../rules/booking/slips';
import { datesOf } from '../../rules/orders/orders';
import { changeTo } from '../../rules/records/changes';
import { INPUTS } from '../../rules/records/inputs';
import { mayBook } from '../../rules/records/permissions';
import { sameValue } from '../../rules/records/records';
import type { LocalSpan } from '../../rules/time/property-time';
import { message } from '../../rules/words/message';
import { OPEN_STATUSES } from '../../rules/words/vocabulary';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { routedEvent } from '../events/routed-event';
import { SaveNotes } from '../events/save-notes';
import { REDATING_QUESTION, statusOf } from '../events/standing';
import { type AnyField, countField, fieldsToSend, optionalField, textField } from '../ui/field';
import { choicesOf, FieldInput } from '../ui/field-input';
import { FormPage } from '../ui/form-page';
import { FormScreen } from '../ui/form-screen';
import { Language } from '../ui/language';
import { newTarget } from '../ui/new-target';
import { Page } from '../ui/page';
import { askedSlot } from './asked-slot';
import { choiceOf, pickable } from './choices';
import { Disclosure } from './disclosure';
import { BlockDraft } from './schedule/block-draft';
import { ScheduleDraft, type TypedEvent } from './schedule/schedule-draft';
import { ScheduleEditor } from './schedule/schedule-editor';
import { settleLines } from './schedule/settle-lines';

const daysOf = (blocks: LocalSpan[]): string => datesOf(blocks).sort().join();

@Component({
  selector: 'app-booking-page',
  imports: [Page, FormPage, FieldInput, Disclosure, ScheduleEditor, RouterLink],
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
  private readonly saveNotes = inject(SaveNotes);

  private readonly file = routedEvent().file;
  // Taken once, so that a change that arrives from another device does not wipe what is being typed.
  private readonly opened = this.file();
  protected readonly held = this.opened.event;
  private readonly target = this.held ?? newTarget();
  readonly back = this.held ? `/event/${this.held.id}` : '/diary';

  protected readonly venueIds = computed(() => pickable(this.hotel.venues()).map(({ id }) => id));
  private readonly slot = askedSlot(
    inject(ActivatedRoute).snapshot.queryParamMap,
    this.venueIds(),
    this.hotel.today().date,
  );

  protected readonly form = {
    name: textField(INPUTS.Event.name, this.held?.name),
    clientName: textField(INPUTS.Event.clientName, this.held?.clientName),
    clientNote: textField(INPUTS.Event.clientNote, this.held?.clientNote),
    billingNote: textField(INPUTS.Event.billingNote, this.held?.billingNote),
    internalNote: textField(INPUTS.Event.internalNote, this.held?.internalNote),
    typeId: optionalField(INPUTS.Event.typeId, this.held?.typeId),
    pax: countField(INPUTS.Event.pax, this.held?.pax ?? this.slot.pax),
    status: textField(INPUTS.Event.status, this.held?.status ?? 'hold'),
    optionDate: optionalField(INPUTS.Event.optionDate, this.held?.optionDate),
    ownerId: textField(INPUTS.Event.ownerId, this.held?.ownerId ?? this.hotel.me().id),
  };

  protected readonly types = computed(() => [
    { value: '', label: message('shell.none') },
    ...pickable(this.hotel.eventTypes(), [this.held?.typeId]).map(choiceOf),
  ]);
  protected readonly owners = computed(() =>
    pickable(this.hotel.users(), [this.held?.ownerId])
      .filter(({ id, role }) => mayBook(role) || id === this.held?.ownerId)
      .map(choiceOf),
  );
  protected readonly statuses = choicesOf(OPEN_STATUSES, (status) => message(`terms.status.${status}`));
  protected readonly statusIsOpen = OPEN_STATUSES.some(
    (status) => status === statusOf(this.opened, this.hotel.today()),
  );
  protected readonly takesOption = computed(() => isOption(this.form.status.value() ?? 'hold'));

  private readonly event = computed(
    (): TypedEvent => {
      const { event } = this.file();
      const { status, pax } = this.form;
      return {
        id: this.target.id,
        status: (event && !status.changed() ? event.status : status.value()) ?? 'hold',
        pax: (event && !pax.changed() ? event.pax : pax.value()) ?? 0,
      };
    },
    { equal: sameValue },
  );

  protected readonly schedule = new ScheduleDraft(
    this.event,
    this.file,
    this.held
      ? this.opened.blocks.map((block) => BlockDraft.of(block, this.hotel))
      : [new BlockDraft(this.slot, this.hotel)],
    this.hotel,
  );

  protected readonly slips = computed(() => [
    ...bookingSlips(
      this.hotel.view().records,
      { ...this.event(), optionDate: this.form.optionDate.value() ?? null, blocks: this.schedule.placements() },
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

  private eventFields() {
    const { optionDate, ...always } = this.form;
    return this.takesOption() ? { ...always, optionDate } : always;
  }

  protected fields(): AnyField[] {
    return [...Object.values(this.eventFields()), ...this.schedule.fields()];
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
    return !this.redatesCompleted() || this.dialogs.confirm(REDATING_QUESTION);
  }

  private redatesCompleted(): boolean {
    const [file, placements] = [this.file(), this.schedule.placements()];
    const redated = this.schedule.blocks.addedOrRemoved() || placements.some((block) => block.redated);
    return redated && statusOf(file, this.hotel.today()) === 'completed' && daysOf(file.blocks) !== daysOf(placements);
  }

  protected async save(): Promise<void> {
    const { schedule, target } = this;
    // These may have been out of sight, and the event's screen cannot work them out: they rest on what was changed.
    const warnings = [
      ...pastDates(schedule.placements(), this.hotel.today()),
      ...schedule.blocks.drafts().flatMap((block) => schedule.timesToCheck(block)),
    ];
    const setsDates = this.held && schedule.placements().some(({ redated }) => redated);
    const fields = {
      ...fieldsToSend(this.eventFields(), !this.held),
      ...(this.held && this.form.status.changed() && { seenStatus: this.held.status }),
      ...(setsDates && { seenBlocks: blocksSeen(this.file().blocks) }),
    };
    const notes = await this.connection.save({
      eventId: target.id,
      title: message(this.held ? 'forms.booking.saveEdit' : 'forms.booking.saveNew', {
        name: this.form.name.value() ?? '',
      }),
      changes: [...changeTo('Event', target, fields), ...schedule.changes()],
    });
    this.saveNotes.tell(target.id, [...warnings, ...notes]);
  }

  protected override leave(): Promise<unknown> {
    return this.held
      ? super.leave()
      : this.navigation.navigateForward(['/event', this.target.id], { replaceUrl: true });
  }
}
