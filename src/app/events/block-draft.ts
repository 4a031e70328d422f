import { computed } from '@angular/core';
import { INPUTS } from '../../rules/records/inputs';
import {
  clockAt,
  endsNextDay,
  readSpan,
  type Span,
  type SpanProblem,
  type TypedSpan,
} from '../../rules/time/property-time';
import type { Row } from '../../rules/records/records';
import type { Hotel } from '../data/hotel';
import { newTarget } from '../ui/changes';
import { amountField, fieldsToSend, requiredField, textField } from '../ui/field';
import type { Draft } from './draft-list';

export type BlockStart = TypedSpan & { venueId: string };

export class BlockDraft implements Draft {
  readonly id: string;
  readonly version: number;
  readonly fields;

  readonly typed = computed((): BlockStart => {
    const { venueId, date, startTime, endTime } = this.fields;
    return { venueId: venueId.typed(), date: date.typed(), startTime: startTime.typed(), endTime: endTime.typed() };
  });

  readonly nextDay = computed(() => endsNextDay(this.typed()));

  private readonly span = computed((): Span | SpanProblem => {
    const { date, startTime, endTime } = this.fields;
    // Untouched times stay exactly as they are, even those that a form could not have produced.
    const untouched = ![date, startTime, endTime].some((field) => field.changed());
    return this.held && untouched
      ? { start: this.held.start, end: this.held.end }
      : readSpan(this.typed(), this.hotel.zone());
  });

  /** Undefined until a venue and valid times have been given. */
  readonly placement = computed(() => {
    const [span, { venueId }] = [this.span(), this.typed()];
    return venueId !== '' && 'start' in span ? { venueId, ...span } : undefined;
  });

  constructor(
    start: BlockStart,
    private readonly hotel: Pick<Hotel, 'zone' | 'currency'>,
    readonly held?: Row<'VenueBlock'>,
  ) {
    ({ id: this.id, version: this.version } = held ?? newTarget());
    this.fields = {
      venueId: requiredField(start.venueId),
      date: requiredField(start.date),
      startTime: requiredField(start.startTime),
      endTime: requiredField(start.endTime),
      setupStyle: textField(INPUTS.VenueBlock.setupStyle, held?.setupStyle),
      rentalPrice: amountField(INPUTS.VenueBlock.rentalPrice, hotel.currency(), held?.rentalPrice),
    };
    for (const name of ['date', 'startTime', 'endTime'] as const) {
      this.fields[name].alsoCheck = () => {
        const span = this.span();
        return 'field' in span && span.field === name ? span.message : undefined;
      };
    }
  }

  static of(block: Row<'VenueBlock'>, hotel: Hotel): BlockDraft {
    const zone = hotel.zone();
    const [start, end] = [clockAt(block.start, zone), clockAt(block.end, zone)];
    return new BlockDraft(
      { venueId: block.venueId, date: start.date, startTime: start.time, endTime: end.time },
      hotel,
      block,
    );
  }

  toSend(): Record<string, unknown> {
    const { setupStyle, rentalPrice, ...place } = this.fields;
    const moved = !this.held || Object.values(place).some((field) => field.changed());
    return { ...(moved && this.placement()), ...fieldsToSend({ setupStyle, rentalPrice }, !this.held) };
  }
}
