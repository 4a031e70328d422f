import { computed } from '@angular/core';
import type { FieldsToSend } from '../../rules/records/changes';
import { INPUTS } from '../../rules/records/inputs';
import { findRow } from '../../rules/records/record-source';
import type { Row } from '../../rules/records/records';
import {
  clockOf,
  endsNextDay,
  readSpan,
  type SpanProblem,
  type Times,
  type TypedSpan,
} from '../../rules/time/property-time';
import type { Hotel } from '../data/hotel';
import { newTarget } from '../ui/new-target';
import { amountField, fieldsToSend, requiredField, textField } from '../ui/field';
import type { Draft } from './draft-list';

export type Place = TypedSpan & { venueId: string };

const TIME_PARTS = ['date', 'startTime', 'endTime'] as const;
const PARTS = ['venueId', ...TIME_PARTS] as const;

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

  /** Undefined until a venue and valid times have been given. */
  readonly placement = computed(() => {
    const [times, { venueId }] = [this.times(), this.place()];
    return venueId !== '' && 'start' in times
      ? { ...times, venueId, redated: this.changedHere().includes('date') }
      : undefined;
  });

  constructor(
    private readonly start: Place,
    private readonly hotel: Hotel,
    readonly opened?: Row<'VenueBlock'>,
  ) {
    this.id = (opened ?? newTarget()).id;
    this.fields = {
      venueId: requiredField(start.venueId),
      date: requiredField(start.date),
      startTime: requiredField(start.startTime),
      endTime: requiredField(start.endTime),
      setupStyle: textField(INPUTS.VenueBlock.setupStyle, opened?.setupStyle),
      rentalPrice: amountField(INPUTS.VenueBlock.rentalPrice, hotel.speaker(), opened?.rentalPrice),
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

  /** An older version tells the server that this replaces a part that a colleague set after the form was opened. */
  get version(): number {
    const replaces = this.changedElsewhere().some((part) => this.changedHere().includes(part));
    return (replaces ? this.opened : this.latest())?.version ?? 0;
  }

  toSend(): FieldsToSend<'VenueBlock'> {
    const { venueId, setupStyle, rentalPrice } = this.fields;
    return {
      ...fieldsToSend({ venueId, setupStyle, rentalPrice }, !this.opened),
      ...(this.retimed() && this.times()),
    };
  }
}
