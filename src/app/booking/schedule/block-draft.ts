import { computed } from '@angular/core';
import type { FieldsToSend } from '../../../rules/records/changes';
import { INPUTS } from '../../../rules/records/inputs';
import { findRow } from '../../../rules/records/record-source';
import { ascending, type Row } from '../../../rules/records/records';
import {
  clockOf,
  endsNextDay,
  readSpan,
  type SpanProblem,
  type Times,
  type TypedSpan,
} from '../../../rules/time/property-time';
import { message, type Words } from '../../../rules/words/message';
import type { Hotel } from '../../data/hotel';
import { amountField, countField, fieldsToSend, requiredField, textField } from '../../ui/field';
import { newTarget } from '../../ui/new-target';
import { minutesOf, timeAfter } from '../clock-sums';
import type { Draft } from '../draft-list';

export type Place = TypedSpan & { venueId: string };

const TIME_PARTS = ['date', 'startTime', 'endTime'] as const;
const PARTS = ['venueId', ...TIME_PARTS] as const;
const DETAILS = ['name', 'pax', 'setupStyle', 'note', 'rentalPrice'] as const;

function placeOf({ venueId, localStart, localEnd }: Row<'VenueBlock'>): Place {
  const [start, end] = [clockOf(localStart), clockOf(localEnd)];
  return { venueId, date: start.date, startTime: start.time, endTime: end.time };
}

/** A block in the booking form. Only the parts that the user changed are applied, so a colleague's move stands. */
export class BlockDraft implements Draft {
  readonly id: string;
  readonly fields;

  /** The block as the device holds it now. */
  private readonly latest = computed(
    () => this.opened && (findRow(this.hotel.view().records, 'VenueBlock', this.id) ?? this.opened),
  );
  private readonly changedHere = computed(() => PARTS.filter((part) => !this.opened || this.fields[part].changed()));
  readonly changedElsewhere = computed(() => {
    const latest = this.latest();
    return latest ? PARTS.filter((part) => placeOf(latest)[part] !== this.start[part]) : [];
  });
  private readonly retimed = computed(() => TIME_PARTS.some((part) => this.changedHere().includes(part)));

  /** Where saving would put it. */
  readonly place = computed((): Place => {
    const latest = this.latest();
    const place = latest ? placeOf(latest) : { ...this.start };
    for (const part of this.changedHere()) place[part] = this.fields[part].typed();
    return place;
  });

  readonly nextDay = computed(() => endsNextDay(this.place()));

  // Untouched times stay exactly as they are, even those that a form could not have produced.
  private readonly times = computed(
    (): Times | SpanProblem => (!this.retimed() && this.latest()) || readSpan(this.place(), this.hotel.zone()),
  );

  /** Undefined until valid times have been given. */
  readonly when = computed(() => {
    const times = this.times();
    return 'start' in times ? times : undefined;
  });

  /** Null if it goes by the event's. */
  readonly pax = computed((): number | null => {
    const latest = this.latest();
    return latest && !this.fields.pax.changed() ? latest.pax : (this.fields.pax.value() ?? null);
  });

  /** Undefined until it also has a venue. */
  readonly placement = computed(() => {
    const [when, { venueId }] = [this.when(), this.place()];
    if (!when || venueId === '') return undefined;
    const { start, end, localStart, localEnd } = when;
    const setupStyle: string = this.fields.setupStyle.value() ?? '';
    const redated = this.changedHere().includes('date');
    return { start, end, localStart, localEnd, venueId, setupStyle, pax: this.pax(), redated };
  });

  readonly name = computed((): string => this.fields.name.typed().trim());
  readonly venueName = computed(() => this.hotel.nameOf(this.place().venueId));
  readonly title = computed((): Words => this.name() || this.venueName() || message('forms.schedule.untitled'));
  readonly hoursChanged = computed((): boolean => this.fields.startTime.changed() || this.fields.endTime.changed());

  constructor(
    private readonly start: Place & { setupStyle?: string },
    private readonly hotel: Hotel,
    readonly opened?: Row<'VenueBlock'>,
  ) {
    const rules = INPUTS.VenueBlock;
    this.id = (opened ?? newTarget()).id;
    this.fields = {
      venueId: requiredField(start.venueId),
      date: requiredField(start.date),
      startTime: requiredField(start.startTime),
      endTime: requiredField(start.endTime),
      name: textField(rules.name, opened?.name),
      pax: countField(rules.pax, opened?.pax),
      setupStyle: textField(rules.setupStyle, opened?.setupStyle ?? start.setupStyle),
      note: textField(rules.note, opened?.note),
      rentalPrice: amountField(
        rules.rentalPrice,
        hotel.speaker(),
        opened?.rentalPrice ?? this.usualRental(start.venueId),
      ),
    };
    for (const part of TIME_PARTS) {
      this.fields[part].alsoCheck = () => {
        const times = this.times();
        return 'field' in times && times.field === part ? times.message : undefined;
      };
    }
    if (!opened) this.fields.venueId.control.valueChanges.subscribe((venueId) => this.fillRental(venueId));
  }

  static of(block: Row<'VenueBlock'>, hotel: Hotel): BlockDraft {
    return new BlockDraft(placeOf(block), hotel, block);
  }

  /** An older version tells the server that this replaces a part that a colleague set after the form was opened. */
  get version(): number {
    const replaces = this.changedElsewhere().some((part) => this.changedHere().includes(part));
    return (replaces ? this.opened : this.latest())?.version ?? 0;
  }

  copyOn(date: string): BlockDraft {
    const place = { ...this.place(), date };
    const copy = new BlockDraft(place, this.hotel);
    for (const detail of DETAILS) copy.fields[detail].control.setValue(this.fields[detail].typed());
    // An agreed rental counts as typed, and so outlasts a change of venue.
    if (this.fields.rentalPrice.value() !== (this.usualRental(place.venueId) || '0.00'))
      copy.fields.rentalPrice.control.markAsDirty();
    copy.keepLength();
    return copy;
  }

  toSend(): FieldsToSend<'VenueBlock'> {
    const { date: _date, startTime: _startTime, endTime: _endTime, ...others } = this.fields;
    return { ...fieldsToSend(others, !this.opened), ...(this.retimed() && this.times()) };
  }

  /** Empty if the venue has none. */
  private usualRental(venueId: string): string {
    const rental = findRow(this.hotel.view().records, 'Venue', venueId)?.rentalPrice ?? '0.00';
    return rental === '0.00' ? '' : rental;
  }

  private fillRental(venueId: string): void {
    const [{ control }, usual] = [this.fields.rentalPrice, this.usualRental(venueId)];
    if (control.pristine) control.setValue(usual && this.hotel.speaker().typedAmount(usual));
  }

  /** The end follows the start, until an end is typed. */
  private keepLength(): void {
    const { startTime, endTime } = this.start;
    const end = this.fields.endTime.control;
    this.fields.startTime.control.valueChanges.subscribe((time) => {
      if (time && end.pristine) end.setValue(timeAfter(time, minutesOf(endTime) - minutesOf(startTime)));
    });
  }
}

const startOf = (block: BlockDraft): string => `${block.place().date}T${block.place().startTime}`;

/** Those that start together stay in the order in which they were added. */
export const inTimeOrder = (blocks: BlockDraft[]): BlockDraft[] =>
  blocks.toSorted((a, b) => ascending(startOf(a), startOf(b)));
