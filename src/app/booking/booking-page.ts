import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { changeTo } from '../../rules/records/changes';
import { bookingWarnings, clashesOf, clashMessage } from '../../rules/booking/conflicts';
import { bookingSlips } from '../../rules/booking/slips';
import { type EventFile, wholeSpan } from '../../rules/records/event-file';
import { isOption, shownStatus } from '../../rules/booking/event-status';
import { INPUTS } from '../../rules/records/inputs';
import { mayBook } from '../../rules/records/permissions';
import { clockOf, formatLocalSpan, type LocalSpan, timeAtHour } from '../../rules/time/property-time';
import type { Row } from '../../rules/records/records';
import { type EventStatus, OPEN_STATUSES } from '../../rules/words/vocabulary';
import { Connection } from '../data/connection';
import { type CatalogueEntity, entryName, Hotel } from '../data/hotel';
import { newTarget } from '../ui/new-target';
import { SentencePipe } from '../ui/direction-pipes';
import { type AnyField, countField, fieldsToSend, optionalField, textField } from '../ui/field';
import { type Choice, FieldInput } from '../ui/field-input';
import { FormPage } from '../ui/form-page';
import { FormScreen } from '../ui/form-screen';
import { Page } from '../ui/page';
import { BlockDraft, type Place } from './block-draft';
import { DraftList } from './draft-list';
import { routedEvent } from '../events/routed-event';
import { SaveNotes } from '../events/save-notes';

/** A deactivated entry leaves the picker, unless the field already has it. */
const pickable = (rows: Row<CatalogueEntity>[], inUse: (string | null | undefined)[]): Choice[] =>
  rows.filter((row) => row.active || inUse.includes(row.id)).map((row) => ({ value: row.id, label: entryName(row) }));

const datesOf = (blocks: LocalSpan[]): string =>
  [...new Set(blocks.map(({ localStart }) => clockOf(localStart).date))].sort().join();

@Component({
  selector: 'app-booking-page',
  imports: [Page, FormPage, FieldInput, RouterLink, SentencePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './booking-page.html',
})
export class BookingPage extends FormScreen {
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly saveNotes = inject(SaveNotes);
  private readonly slot = inject(ActivatedRoute).snapshot.queryParamMap;

  private readonly file = routedEvent().file;
  // Taken once, so that a change that arrives from another device does not wipe what is being typed.
  private readonly opened = this.file();
  protected readonly held = this.opened.event;
  private readonly target = this.held ?? newTarget();
  readonly back = this.held ? `/event/${this.held.id}` : '/diary';

  protected readonly form = {
    name: textField(INPUTS.Event.name, this.held?.name),
    clientName: textField(INPUTS.Event.clientName, this.held?.clientName),
    clientNote: textField(INPUTS.Event.clientNote, this.held?.clientNote),
    billingNote: textField(INPUTS.Event.billingNote, this.held?.billingNote),
    typeId: optionalField(INPUTS.Event.typeId, this.held?.typeId),
    pax: countField(INPUTS.Event.pax, this.held?.pax),
    status: textField(INPUTS.Event.status, this.held?.status ?? 'hold'),
    optionDate: optionalField(INPUTS.Event.optionDate, this.held?.optionDate),
    ownerId: textField(INPUTS.Event.ownerId, this.held?.ownerId ?? this.hotel.me().id),
  };

  protected readonly venues = computed(() => pickable(this.hotel.venues(), []));
  protected readonly types = computed(() => [
    { value: '', label: 'None' },
    ...pickable(this.hotel.eventTypes(), [this.held?.typeId]),
  ]);
  protected readonly owners = computed(() =>
    pickable(
      this.hotel.users().filter(({ id, role }) => mayBook(role) || id === this.held?.ownerId),
      [this.held?.ownerId],
    ),
  );
  protected readonly statuses = Object.entries(OPEN_STATUSES).map(([value, label]) => ({ value, label }));
  protected readonly statusIsOpen = this.statusOf(this.opened) in OPEN_STATUSES;
  protected readonly takesOption = computed(() => isOption(this.form.status.value() ?? 'hold'));

  protected readonly blocks = new DraftList(
    'VenueBlock',
    this.held
      ? this.opened.blocks.map((block) => BlockDraft.of(block, this.hotel))
      : [new BlockDraft(this.tappedSlot(), this.hotel)],
  );

  /** The booking as saving would leave it. */
  private readonly booking = computed(() => {
    const { event } = this.file();
    const { status, pax, optionDate } = this.form;
    return {
      id: this.target.id,
      status: (event && !status.changed() ? event.status : status.value()) ?? 'hold',
      pax: pax.value() ?? 0,
      optionDate: optionDate.value() ?? null,
      blocks: this.blocks.drafts().flatMap((draft) => draft.placement() ?? []),
    };
  });
  protected readonly clash = computed(() => {
    const { records } = this.hotel.view();
    const clashes = clashesOf(records, this.booking());
    return clashes.length > 0 ? clashMessage(records, clashes, this.hotel.zone()) : '';
  });
  private readonly slips = computed(() => bookingSlips(this.hotel.view().records, this.booking(), this.hotel.today()));
  protected readonly warnings = computed(() => [
    ...this.slips(),
    ...bookingWarnings(
      this.hotel.view().records,
      { ...this.booking(), blocks: this.booking().blocks.map((block) => ({ ...block, pax: null, setupStyle: '' })) },
      this.hotel.zone(),
    ),
  ]);

  private statusOf({ event, blocks }: EventFile): EventStatus {
    return event ? shownStatus({ ...event, ...wholeSpan(blocks) }, this.hotel.today()) : 'hold';
  }

  /** The inputs keep what they opened with, so a colleague's move has to be told. */
  protected colleaguesMove(block: BlockDraft): string {
    if (block.changedElsewhere().length === 0 || this.attempt.busy() || this.saved) return '';
    const placement = block.placement();
    const outcome = placement
      ? ` Saving puts it in “${this.hotel.nameOf(placement.venueId)}” on ${formatLocalSpan(placement)}.`
      : '';
    return `Someone has moved this block since you opened the form. Only what you change is applied.${outcome}`;
  }

  private tappedSlot(): Place {
    const venues = this.venues().map(({ value }) => value);
    const hour = /^\d\d(?=:00$)/.exec(this.slot.get('start') ?? '')?.[0];
    return {
      venueId: venues.find((id) => id === this.slot.get('venue') || venues.length === 1) ?? '',
      date: this.slot.get('date') ?? this.hotel.today().date,
      startTime: `${hour ?? '09'}:00`,
      endTime: hour ? timeAtHour(Number(hour) + 2) : '17:00',
    };
  }

  protected venueChoices(block: BlockDraft): Choice[] {
    const inUse = [block.opened?.venueId, block.fields.venueId.typed()];
    return [{ value: '', label: 'Choose…' }, ...pickable(this.hotel.venues(), inUse)];
  }

  protected setupStyles(block: BlockDraft): string[] {
    return this.hotel.venues().find(({ id }) => id === block.place().venueId)?.setupStyles ?? [];
  }

  protected addBlock(): void {
    const block = new BlockDraft(this.blocks.drafts().at(-1)?.place() ?? this.tappedSlot(), this.hotel);
    // The same venue at the same time would only charge the rental twice.
    block.fields.venueId.control.setValue('');
    this.blocks.add(block);
    this.focus(`[id="${block.id}"] select`);
  }

  private eventFields() {
    const { optionDate, ...always } = this.form;
    return this.takesOption() ? { ...always, optionDate } : always;
  }

  protected fields(): AnyField[] {
    return [...Object.values(this.eventFields()), ...this.blocks.fields()];
  }

  protected override changed(): boolean {
    return super.changed() || this.blocks.addedOrRemoved();
  }

  protected override async mayProceed(): Promise<boolean> {
    const file = this.file();
    const redated = this.blocks.addedOrRemoved() || this.booking().blocks.some((block) => block.redated);
    if (!redated || this.statusOf(file) !== 'completed' || datesOf(file.blocks) === datesOf(this.booking().blocks))
      return true;
    return this.dialogs.confirm({
      header: 'Change the date of a completed event?',
      message: 'It has already taken place, and its revenue goes with its date. To repeat it, make a new booking.',
      confirm: 'Change date',
      decline: 'Keep editing',
    });
  }

  protected async save(): Promise<void> {
    const eventId = this.target.id;
    const notes = await this.connection.save({
      eventId,
      title: `${this.held ? 'Edit' : 'Book'} “${this.form.name.value()}”`,
      changes: [
        ...changeTo('Event', this.target, fieldsToSend(this.eventFields(), !this.held)),
        ...this.blocks.changes(eventId),
      ],
    });
    // The form's own warnings may have been out of sight.
    this.saveNotes.latest.set({ eventId, notes: [...this.slips(), ...notes] });
  }

  protected override leave(): Promise<unknown> {
    return this.held
      ? super.leave()
      : this.navigation.navigateForward(['/event', this.target.id], { replaceUrl: true });
  }
}
