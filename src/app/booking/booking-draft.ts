import { computed, type Signal } from '@angular/core';
import { isOption } from '../../rules/booking/event-status';
import { blocksSeen } from '../../rules/booking/left-behind';
import { changeTo, type Target } from '../../rules/records/changes';
import type { EventFile } from '../../rules/records/event-file';
import { INPUTS } from '../../rules/records/inputs';
import { type Change, type Row, sameValue } from '../../rules/records/records';
import { OPEN_STATUSES, type StoredStatus } from '../../rules/records/vocabulary';
import type { Hotel } from '../data/hotel';
import { type AnyField, countField, fieldsToSend, optionalField, textField } from '../ui/field';
import { newTarget } from '../ui/new-target';
import type { Slot } from './asked-slot';
import { BlockDraft } from './schedule/block-draft';
import { ScheduleDraft, type TypedEvent } from './schedule/schedule-draft';
import { statusOf } from './standing';

/** An event and its functions while the booking form edits them. `slot` is what a new one starts with. */
export class BookingDraft {
  readonly target: Target;
  readonly form;
  readonly schedule: ScheduleDraft;

  readonly statusIsOpen = computed((): boolean =>
    OPEN_STATUSES.some((status) => status === statusOf(this.file(), this.hotel.today())),
  );
  readonly event = computed(
    (): TypedEvent => ({
      id: this.target.id,
      status: (this.statusIsOpen() ? this.form.status.value() : this.file().event?.status) ?? 'hold',
      pax: this.form.pax.value() ?? 0,
    }),
    { equal: sameValue },
  );
  readonly takesOption = computed((): boolean => isOption(this.event().status));

  constructor(
    private readonly file: Signal<EventFile>,
    slot: Slot,
    private readonly hotel: Hotel,
  ) {
    const rules = INPUTS.Event;
    const { event } = file();
    const blank: Partial<Row<'Event'>> = { pax: slot.pax, status: 'hold', ownerId: hotel.me().id };
    const given =
      <Name extends keyof Row<'Event'>>(name: Name) =>
      () =>
        (file().event ?? event ?? blank)[name];
    this.target = event ?? newTarget();
    this.form = {
      name: textField(rules.name, given('name')),
      clientName: textField(rules.clientName, given('clientName')),
      clientNote: textField(rules.clientNote, given('clientNote')),
      billingNote: textField(rules.billingNote, given('billingNote')),
      internalNote: textField(rules.internalNote, given('internalNote')),
      typeId: optionalField(rules.typeId, given('typeId')),
      pax: countField(rules.pax, given('pax')),
      status: textField(rules.status, given('status')),
      optionDate: optionalField(rules.optionDate, given('optionDate')),
      ownerId: textField(rules.ownerId, given('ownerId')),
    };
    // The slot's head count is the event's, and not the function's own.
    const blanks = event ? [] : [new BlockDraft({ ...slot, pax: null }, hotel)];
    this.schedule = new ScheduleDraft(this.event, file, blanks, hotel);
  }

  fields(): AnyField[] {
    return [...Object.values(this.shownFields()), ...this.schedule.fields()];
  }

  changes(): Change[] {
    const isNew = this.target.version === 0;
    const setsDates = !isNew && this.schedule.placements().some(({ redated }) => redated);
    const own = fieldsToSend(this.shownFields(), isNew);
    const fields = {
      ...own,
      ...(!isNew && own.status && { seenStatus: this.form.status.over() as StoredStatus }),
      ...(setsDates && { seenBlocks: blocksSeen(this.file().blocks) }),
    };
    return [...changeTo('Event', this.target, fields), ...this.schedule.changes()];
  }

  private shownFields() {
    const { status, optionDate, ...always } = this.form;
    return { ...always, ...(this.statusIsOpen() && { status }), ...(this.takesOption() && { optionDate }) };
  }
}
