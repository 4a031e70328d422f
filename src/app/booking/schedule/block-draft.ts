import { computed } from '@angular/core';
import type { FieldsToSend } from '../../../rules/records/changes';
import { copiedValues, fieldOf } from '../../../rules/records/declared';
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
import { message, type Words } from '../../../words/message';
import type { Hotel } from '../../data/hotel';
import { amountField, countField, fieldsToSend, requiredField, textField } from '../../ui/field';
import { newTarget } from '../../ui/new-target';
import { minutesOf, timeAfter } from '../clock-sums';
import type { Draft } from '../draft-list';

export type Place = TypedSpan & { venueId: string };

/** What a block starts from. Without a rental, it has its venue's usual one. */
type Start = Place & Partial<Row<'VenueBlock'>>;

const TIME_PARTS = ['date', 'startTime', 'endTime'] as const;
const PARTS = ['venueId', ...TIME_PARTS] as const;

function placeOf({ venueId, localStart, localEnd }: Row<'VenueBlock'>): Place {
  const [start, end] = [clockOf(localStart), clockOf(localEnd)];
  return { venueId, date: start.date, startTime: start.time, endTime: end.time };
}

/** A block in the booking form. Only what the user changed is applied, and the rest follows a colleague's change. */
export class BlockDraft implements Draft {
  readonly id: string;
  readonly fields;

  /** The block as the device holds it now. */
  private readonly latest = computed(
    () => this.opened && (findRow(this.hotel.view().records, 'VenueBlock', this.id) ?? this.opened),
  );
  private readonly given = computed((): Start => {
    const latest = this.latest();
    return latest ? { ...latest, ...placeOf(latest) } : this.start;
  });
  /** When it starts as stored, which only a colleague can change. */
  readonly storedStart = computed(() => this.latest()?.localStart);
  readonly removedMeanwhile = computed((): boolean => !!this.latest()?.deleted);
  private readonly changedHere = computed(() => PARTS.filter((part) => !this.opened || this.fields[part].changed()));
  readonly movedElsewhere = computed((): boolean => PARTS.some((part) => this.given()[part] !== this.start[part]));
  private readonly retimed = computed(() => TIME_PARTS.some((part) => this.changedHere().includes(part)));

  /** Where saving would put it. */
  readonly place = computed((): Place => {
    const { venueId, date, startTime, endTime } = this.fields;
    return { venueId: venueId.typed(), date: date.typed(), startTime: startTime.typed(), endTime: endTime.typed() };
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
  readonly pax = computed((): number | null => this.fields.pax.value() ?? null);
  /** Given on the Counts screen, and stands over the pax. */
  readonly guaranteed = computed((): number | null => this.latest()?.guaranteed ?? null);

  /** Undefined until it also has a venue. */
  readonly placement = computed(() => {
    const [when, { venueId }] = [this.when(), this.place()];
    if (!when || venueId === '') return undefined;
    const { start, end, localStart, localEnd } = when;
    const setupStyle: string = this.fields.setupStyle.value() ?? '';
    const redated = this.changedHere().includes('date');
    return {
      start,
      end,
      localStart,
      localEnd,
      venueId,
      setupStyle,
      pax: this.pax(),
      guaranteed: this.guaranteed(),
      redated,
      position: this.opened?.position,
    };
  });

  readonly name = computed((): string => this.fields.name.typed().trim());
  readonly venueName = computed(() => this.hotel.nameOf(this.place().venueId));
  readonly title = computed((): Words => this.name() || this.venueName() || message('forms.schedule.untitled'));
  readonly hoursChanged = computed((): boolean => this.fields.startTime.changed() || this.fields.endTime.changed());

  /** The venue's usual rental, if it has one and the block's differs. */
  readonly otherRental = computed((): string => {
    const usual = this.usualRental(this.place().venueId);
    return usual === this.fields.rentalPrice.value() ? '' : usual;
  });

  constructor(
    private readonly start: Start,
    private readonly hotel: Hotel,
    readonly opened?: Row<'VenueBlock'>,
  ) {
    const rules = INPUTS.VenueBlock;
    const given =
      <Name extends keyof Start>(name: Name) =>
      () =>
        this.given()[name];
    const venueId = requiredField(given('venueId'));
    this.id = (opened ?? newTarget()).id;
    this.fields = {
      venueId,
      date: requiredField(given('date')),
      startTime: requiredField(given('startTime')),
      endTime: requiredField(given('endTime')),
      name: textField(rules.name, given('name')),
      pax: countField(rules.pax, given('pax')),
      setupStyle: textField(rules.setupStyle, given('setupStyle')),
      note: textField(rules.note, given('note')),
      rentalPrice: amountField(rules.rentalPrice, hotel.speaker(), () => this.rentalIn(venueId.typed())),
    };
    for (const part of TIME_PARTS) {
      this.fields[part].alsoCheck = () => {
        const times = this.times();
        return 'field' in times && times.field === part ? times.message : undefined;
      };
    }
  }

  static of(block: Row<'VenueBlock'>, hotel: Hotel): BlockDraft {
    return new BlockDraft(placeOf(block), hotel, block);
  }

  /** An older version tells the server that this replaces a part that a colleague set after the user had. */
  get version(): number {
    const replaces = PARTS.some((part) => this.fields[part].overtaken());
    return (replaces ? this.opened : this.latest())?.version ?? 0;
  }

  copyOn(date: string): BlockDraft {
    // Text comes along as it was typed, even if it is too long to save.
    const shown = Object.entries(this.fields).map(([name, field]) => {
      const kind = fieldOf('VenueBlock', name)?.kind;
      return [name, kind === 'text' || kind === 'note' ? field.typed() : field.value()] as const;
    });
    const copy = new BlockDraft(
      { ...copiedValues('VenueBlock', Object.fromEntries(shown)), ...this.place(), date },
      this.hotel,
    );
    copy.keepLength();
    return copy;
  }

  toSend(): FieldsToSend<'VenueBlock'> {
    const { date: _date, startTime: _startTime, endTime: _endTime, ...others } = this.fields;
    // A rental that came with a new venue was not typed, and is a change all the same.
    const rentalPrice = others.rentalPrice.value();
    return {
      ...fieldsToSend(others, !this.opened),
      ...(this.retimed() && this.times()),
      ...(rentalPrice !== this.latest()?.rentalPrice && { rentalPrice }),
    };
  }

  /** Empty if the venue has none. */
  private usualRental(venueId: string): string {
    const rental = findRow(this.hotel.view().records, 'Venue', venueId)?.rentalPrice ?? '0.00';
    return rental === '0.00' ? '' : rental;
  }

  /** A rental that stood at its venue's usual one takes the next venue's. An agreed one stays. */
  private rentalIn(venueId: string): string {
    const { venueId: from, rentalPrice } = this.given();
    if (rentalPrice === undefined) return this.usualRental(venueId);
    const stoodAtUsual = rentalPrice === (this.usualRental(from) || '0.00');
    return stoodAtUsual && venueId !== from ? this.usualRental(venueId) : rentalPrice;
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
